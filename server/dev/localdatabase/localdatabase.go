// Package localdatabase locates the PostgreSQL server that development and tests use.
package localdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// MaintenanceDatabase exists on every PostgreSQL server.
const MaintenanceDatabase = "postgres"

const (
	// With no host or user, the driver connects as psql does: by local socket, as the OS user.
	defaultURL          = "postgres:///daybraid_dev"
	connectTimeout      = 5 * time.Second
	codeUnknownDatabase = "3D000"
)

// GetURL returns DATABASE_URL, or the address of daybraid_dev on the local server.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	config, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	connection, err := connect(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); !ok || pgError.Code != codeUnknownDatabase {
		return err
	}
	return executeOnServer(ctx, databaseURL, "CREATE DATABASE %s")
}

// Drop deletes the database that databaseURL names, if it exists.
func Drop(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// RefuseConnections makes the database that databaseURL names refuse new connections.
func RefuseConnections(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "ALTER DATABASE %s ALLOW_CONNECTIONS false")
}

// TerminateConnections ends every connection to the database that databaseURL names, and waits up
// to five seconds for each to release its locks.
func TerminateConnections(ctx context.Context, databaseURL string) error {
	config, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	databaseName := config.Database
	config.Database = MaintenanceDatabase
	return execute(ctx, config, "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1", databaseName)
}

// Execute runs statement in the database that databaseURL names.
func Execute(ctx context.Context, databaseURL, statement string) error {
	config, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	return execute(ctx, config, statement)
}

// NewTemporaryURL returns the URL of a uniquely named database on GetURL's server.
func NewTemporaryURL() (string, error) {
	databaseURL, err := url.Parse(GetURL())
	if err != nil || databaseURL.Scheme == "" {
		return "", errors.New("DATABASE_URL must be a postgres:// URL")
	}
	databaseURL.Path = "/daybraid_temporary_" + strings.ToLower(rand.Text())
	// The dbname parameter would override the path.
	query := databaseURL.Query()
	query.Del("dbname")
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String(), nil
}

// executeOnServer runs statementFormat, with the name of databaseURL's database, from outside it.
func executeOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = MaintenanceDatabase
	return execute(ctx, config, statement)
}

func parseURL(databaseURL string) (*pgx.ConnConfig, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	return config, nil
}

func execute(ctx context.Context, config *pgx.ConnConfig, statement string, args ...any) error {
	connection, err := connect(ctx, config)
	if err != nil {
		return err
	}
	if _, err := connection.Exec(ctx, statement, args...); err != nil {
		return errors.Join(fmt.Errorf("%s: %w", statement, err), connection.Close(ctx))
	}
	return connection.Close(ctx)
}

func connect(ctx context.Context, config *pgx.ConnConfig) (*pgx.Conn, error) {
	config.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("cannot connect to PostgreSQL; start it or set DATABASE_URL (%w)", err)
	}
	return connection, nil
}

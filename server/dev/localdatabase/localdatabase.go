// Package localdatabase locates the PostgreSQL server that development and tests use.
package localdatabase

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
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
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	config.ConnectTimeout = connectTimeout

	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); !ok || pgError.Code != codeUnknownDatabase {
		return fmt.Errorf("cannot connect to PostgreSQL; start it or set DATABASE_URL (%w)", err)
	}

	name := config.Database
	config.Database = MaintenanceDatabase
	connection, err = pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("cannot create database %s: %w", name, err)
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
		return errors.Join(fmt.Errorf("cannot create database %s: %w", name, err), connection.Close(ctx))
	}
	return connection.Close(ctx)
}

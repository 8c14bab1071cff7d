// Package testdatabase gives each test its own migrated PostgreSQL database, on the server that
// DATABASE_URL names or the local one. The database is dropped when the test passes.
package testdatabase

import (
	"context"
	"database/sql"
	"errors"
	"net/url"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	_ "github.com/jackc/pgx/v5/stdlib" // Registers the "pgx" driver.
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/localdatabase"
	"daybraid/server/internal/store"
	"daybraid/server/migrations"
)

// CreateDatabase returns the URL of a new, migrated database.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	server, err := pgconn.ParseConfig(localdatabase.GetURL())
	require.NoError(t, err)
	// Query parameters can hold a socket directory and any password, which a URL's authority cannot.
	options := url.Values{"host": {server.Host}, "password": {server.Password}}
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		Port:       strconv.Itoa(int(server.Port)),
		User:       server.User,
		Database:   localdatabase.MaintenanceDatabase,
		Options:    options.Encode(),
		// Peer authentication admits only the developer's own role.
		TestRole:                  &pgtestdb.Role{Username: server.User},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// OpenStore returns a Store on a new database.
func OpenStore(t testing.TB) *store.Store {
	t.Helper()
	return OpenStoreAt(t, CreateDatabase(t))
}

// OpenStoreAt returns a Store on the database at databaseURL.
func OpenStoreAt(t testing.TB, databaseURL string) *store.Store {
	t.Helper()
	database, err := store.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	return database
}

// CountRows returns the number of rows in table.
func CountRows(t testing.TB, databaseURL, table string) int {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer func() { require.NoError(t, connection.Close(t.Context())) }()
	var rowCount int
	require.NoError(t, connection.QueryRow(t.Context(), "SELECT count(*) FROM "+pgx.Identifier{table}.Sanitize()).Scan(&rowCount))
	return rowCount
}

// CreateSession inserts a session that holds accountIDs, and returns its id.
func CreateSession(t testing.TB, database *store.Store, accountIDs ...string) string {
	t.Helper()
	session := store.Session{ID: uuid.NewString(), CreatedAt: time.Now(), ExpiresAt: time.Now().Add(time.Hour)}
	require.NoError(t, database.CreateSession(t.Context(), session))
	for _, accountID := range accountIDs {
		require.NoError(t, database.SaveSessionAccount(t.Context(), store.SessionAccount{
			SessionID:             session.ID,
			AccountID:             accountID,
			Account:               store.Account{ID: accountID, Email: accountID + "@example.com"},
			EncryptedRefreshToken: []byte(uuid.NewString()),
			Status:                store.AccountActive,
		}, len(accountIDs)))
	}
	return session.ID
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	database, err := store.Open(ctx, config.URL())
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx), database.Close())
}

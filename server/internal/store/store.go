// Package store holds every PostgreSQL query. It stores no event or task content.
package store

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"daybraid/server/migrations"
)

const (
	maxConnectionCount    = 20
	maxConnectionIdleTime = 5 * time.Minute
	connectTimeout        = 5 * time.Second
)

// ErrNotFound is returned by a query for one row that matches none.
var ErrNotFound = gorm.ErrRecordNotFound

// Store is a connection pool with the server's queries. It is safe for concurrent use.
type Store struct {
	db   *gorm.DB
	pool *sql.DB
}

// Open connects to the database at databaseURL and verifies that it is reachable.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	db, err := gorm.Open(postgres.Open(databaseURL), &gorm.Config{
		// GORM's logger prints query parameters. Errors are returned and logged with their request.
		Logger:                 logger.Discard,
		DisableAutomaticPing:   true,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(ctx); err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("connect to database: %w", err)
	}
	return &Store{db: db, pool: pool}, nil
}

// Migrate applies pending migrations. An advisory lock serializes replicas that start together.
func (s *Store) Migrate(ctx context.Context) error {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, s.pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// Ping verifies that the database is reachable.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.PingContext(ctx)
}

// Close closes the connection pool.
func (s *Store) Close() error {
	return s.pool.Close()
}

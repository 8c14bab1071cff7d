package store

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"fmt"
	"slices"
	"sync"
	"time"
)

const lockQueryTimeout = 5 * time.Second

// Locker takes named locks across replicas. They are PostgreSQL advisory locks, which end with
// their connection when the process dies. All locks of a Locker share one pooled connection.
type Locker struct {
	pool  *sql.DB
	mutex sync.Mutex
	// connection is nil while no lock is held.
	connection *sql.Conn
	// heldKeys excludes callers in this process, since a connection can take its own locks again.
	heldKeys map[string]bool
}

// NewLocker returns a Locker on the store's pool.
func (s *Store) NewLocker() *Locker {
	return &Locker{pool: s.pool, heldKeys: map[string]bool{}}
}

// TryLock locks those of keys that are free, without waiting, and returns them for Unlock.
func (l *Locker) TryLock(ctx context.Context, keys []string) ([]string, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	defer l.releaseIdleConnection()

	freeKeys := slices.DeleteFunc(slices.Clone(keys), func(key string) bool { return l.heldKeys[key] })
	lockedKeys, err := l.queryKeys(ctx,
		"SELECT key FROM unnest($1::text[]) AS key WHERE pg_try_advisory_lock(hashtextextended(key, 0))", freeKeys)
	if err != nil {
		return nil, fmt.Errorf("take advisory locks: %w", err)
	}
	for _, key := range lockedKeys {
		l.heldKeys[key] = true
	}
	return lockedKeys, nil
}

// Unlock releases keys. They are released even if it returns an error.
func (l *Locker) Unlock(ctx context.Context, keys []string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	defer l.releaseIdleConnection()

	for _, key := range keys {
		delete(l.heldKeys, key)
	}
	_, err := l.queryKeys(ctx,
		"SELECT key FROM unnest($1::text[]) AS key WHERE pg_advisory_unlock(hashtextextended(key, 0))", keys)
	if err != nil {
		return fmt.Errorf("release advisory locks: %w", err)
	}
	return nil
}

func (l *Locker) queryKeys(ctx context.Context, query string, keys []string) ([]string, error) {
	// Cancelling a query closes the connection, which would end the locks of other callers.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), lockQueryTimeout)
	defer cancel()
	if l.connection == nil {
		connection, err := l.pool.Conn(ctx)
		if err != nil {
			return nil, err
		}
		l.connection = connection
	}
	selectedKeys, err := selectStrings(ctx, l.connection, query, keys)
	if err != nil {
		// Its locks are now unknown. ErrBadConn closes the connection instead of pooling it.
		_ = l.connection.Raw(func(any) error { return driver.ErrBadConn })
		l.connection = nil
	}
	return selectedKeys, err
}

func (l *Locker) releaseIdleConnection() {
	if l.connection != nil && len(l.heldKeys) == 0 {
		_ = l.connection.Close()
		l.connection = nil
	}
}

func selectStrings(ctx context.Context, connection *sql.Conn, query string, args ...any) ([]string, error) {
	rows, err := connection.QueryContext(ctx, query, args...)
	if err != nil {
		return nil, err
	}
	defer func() { _ = rows.Close() }()
	var values []string
	for rows.Next() {
		var value string
		if err := rows.Scan(&value); err != nil {
			return nil, err
		}
		values = append(values, value)
	}
	return values, rows.Err()
}

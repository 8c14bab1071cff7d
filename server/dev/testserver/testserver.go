// Package testserver runs the real server for a test, on a new database, Redis namespace and
// fake Google. Redis is the one at REDIS_URL, or a miniredis.
package testserver

import (
	"bytes"
	"context"
	"log/slog"
	"maps"
	"net"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"daybraid/server/dev/devserver"
	"daybraid/server/dev/fakegoogle"
	"daybraid/server/dev/localredis"
	"daybraid/server/dev/testdatabase"
	"daybraid/server/dev/testgoogle"
	"daybraid/server/internal/logging"
	"daybraid/server/internal/server"
)

// Options change the server's settings and dependencies from those of development.
type Options struct {
	// Environment holds variables of package config.
	Environment map[string]string
	// EditDependencies may replace what the server is handed.
	EditDependencies func(*server.Dependencies)
	// UsesRedisProxy routes the server's connections to Redis through Server.RedisProxy.
	UsesRedisProxy bool
}

// Server is a running API. It stops when its test ends.
type Server struct {
	URL         string
	DatabaseURL string
	Google      *fakegoogle.Server
	// RedisProxy is set by Options.UsesRedisProxy.
	RedisProxy *Proxy
	// Logger writes to GetLogs.
	Logger *slog.Logger
	// Stop shuts the server down and waits for it.
	Stop func()

	t           *testing.T
	redis       localredis.Redis
	googleURL   *url.URL
	logs        logBuffer
	clockOffset atomic.Int64
}

// Start runs a server with the settings of development.
func Start(t *testing.T) *Server {
	t.Helper()
	return StartWithOptions(t, Options{})
}

// StartWithOptions runs a server with options applied.
func StartWithOptions(t *testing.T, options Options) *Server {
	t.Helper()
	google, googleURL := testgoogle.Start(t)
	databaseURL := testdatabase.CreateDatabase(t)
	redis, err := localredis.Open(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, redis.Close()) })

	s := &Server{Google: google, t: t, DatabaseURL: databaseURL, redis: redis, googleURL: googleURL}
	s.serve(options)
	return s
}

// StartReplica runs another server on the same database, Redis and fake Google.
func (s *Server) StartReplica(options Options) *Server {
	s.t.Helper()
	replica := &Server{Google: s.Google, t: s.t, DatabaseURL: s.DatabaseURL, redis: s.redis, googleURL: s.googleURL}
	replica.serve(options)
	return replica
}

func (s *Server) serve(options Options) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	s.URL = "http://" + listener.Addr().String()

	environment := map[string]string{
		"DATABASE_URL":    s.DatabaseURL,
		"REDIS_URL":       s.redis.URL,
		"REDIS_NAMESPACE": s.redis.Namespace,
		"PUBLIC_URL":      s.URL,
		// The fake Google answers 404 here, so a test that sets no AI service contacts none.
		"AI_BASE_URL": s.googleURL.String(),
		// With push, jobs add requests to the fake Google's log at any moment.
		"GOOGLE_PUSH_ENABLED": "false",
	}
	if options.UsesRedisProxy {
		s.RedisProxy, environment["REDIS_URL"] = startProxy(s.t, s.redis.URL)
	}
	maps.Copy(environment, options.Environment)
	settings, err := devserver.ParseSettings(environment)
	require.NoError(s.t, err)

	s.Logger = logging.NewLogger(slog.NewJSONHandler(&s.logs, nil))
	dependencies := devserver.NewDependencies(s.Logger, s.googleURL, "")
	dependencies.Now = func() time.Time { return time.Now().Add(time.Duration(s.clockOffset.Load())) }
	if options.EditDependencies != nil {
		options.EditDependencies(&dependencies)
	}
	apiServer, err := server.New(s.t.Context(), settings, dependencies)
	require.NoError(s.t, err)

	ctx, cancel := context.WithCancel(s.t.Context())
	serveErr := make(chan error, 1)
	go func() { serveErr <- apiServer.Serve(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		cancel()
		require.NoError(s.t, <-serveErr)
	})
	s.t.Cleanup(s.Stop)
}

// AdvanceClock moves the server's clock forward. The fake Google's stays.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

// GetLogs returns the log so far, as JSON lines.
func (s *Server) GetLogs() string {
	s.logs.mutex.Lock()
	defer s.logs.mutex.Unlock()
	return s.logs.buffer.String()
}

// ConnectToDatabase returns a connection to the server's database.
func (s *Server) ConnectToDatabase() *pgx.Conn {
	s.t.Helper()
	connection, err := pgx.Connect(s.t.Context(), s.DatabaseURL)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { require.NoError(s.t, connection.Close(context.Background())) })
	return connection
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	return testdatabase.CountRows(s.t, s.DatabaseURL, table)
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(record []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(record)
}

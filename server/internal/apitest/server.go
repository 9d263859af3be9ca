// Package apitest runs the real server on loopback, with a throwaway database, for HTTP tests.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/danielgtaylor/huma/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob/memblob"

	"highbeam/server/dev/fake"
	"highbeam/server/internal/app"
	"highbeam/server/internal/city"
	"highbeam/server/internal/database"
	"highbeam/server/internal/testdb"
)

const (
	testPoolSize     = 6
	taskPollInterval = 10 * time.Millisecond
	// rateLimitTimeout keeps a busy machine from looking like a Redis failure, which would lift the limits.
	rateLimitTimeout = 10 * time.Second
)

// loadSchemas returns the JSON schemas of the API. Deriving them is most of the work of building a node.
var loadSchemas = sync.OnceValue(func() huma.Registry {
	registry := app.New(app.Dependencies{Logger: slog.Default()}).API.GetOpenAPI().Components.Schemas
	// huma.NewAPI writes its configuration into a registry of its own type, which would race between nodes.
	return struct{ huma.Registry }{registry}
})

// Server is one running API node. Its task queue is stopped until StartTasks is called.
type Server struct {
	*app.App
	URL       string
	Clock     *Clock
	Outbox    *fake.Outbox
	Pushes    *fake.PushRecorder
	Miniredis *miniredis.Miniredis

	httpClient *http.Client
}

// Option changes the dependencies before the server is built.
type Option func(*app.Dependencies)

// NewServer starts a node on an empty database, and stops it when the test ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	// The first lookup parses the catalogue, which must not count against the deadline of a request.
	city.Get(Leeds)
	databaseURL, connector := testdb.CreateWithConnector(t)
	config, err := app.ParseConfig(map[string]string{
		"DATABASE_URL":     databaseURL,
		"PUBLIC_URL":       "https://highbeam.example",
		"AUTH_SECRET":      "highbeam-test-secret-of-32-characters",
		"OPERATOR_NAME":    "Example Operator",
		"SFU_PORT":         "0",
		"OPERATOR_CONTACT": "support@example.com",
	})
	require.NoError(t, err)
	config.Database.PoolSize = testPoolSize

	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	server := &Server{Clock: &Clock{}, Outbox: fake.NewOutbox(logger), Pushes: fake.NewPushRecorder(logger), Miniredis: miniredis.RunT(t)}
	db, err := database.OpenConnector(connector, config.Database.PoolSize, server.Clock, logger)
	require.NoError(t, err)
	redisClient := redis.NewClient(&redis.Options{Addr: server.Miniredis.Addr(), ContextTimeoutEnabled: true})
	t.Cleanup(func() {
		assert.NoError(t, database.Close(db))
		assert.NoError(t, redisClient.Close())
	})

	dependencies := app.Dependencies{
		Config:           config,
		Logger:           logger,
		Clock:            server.Clock,
		DB:               db,
		Redis:            redisClient,
		Bucket:           memblob.OpenBucket(nil),
		MailSender:       server.Outbox.MailSender(),
		SmsSender:        server.Outbox.SmsSender(),
		PushSender:       server.Pushes,
		TaskPollInterval: taskPollInterval,
		RateLimitTimeout: rateLimitTimeout,
		Schemas:          loadSchemas(),
	}
	for _, applyOption := range options {
		applyOption(&dependencies)
	}
	server.startNode(t, dependencies)
	return server
}

// AddNode starts another node on the same database, Redis and blob store.
func (s *Server) AddNode(t testing.TB) *Server {
	t.Helper()
	node := *s
	dependencies := s.Dependencies
	dependencies.MediaRoom = nil
	node.startNode(t, dependencies)
	return &node
}

// StartTasks starts the task queue and its timers.
func (s *Server) StartTasks(t testing.TB) {
	t.Helper()
	require.NoError(t, s.Tasks.Start())
}

func (s *Server) startNode(t testing.TB, dependencies app.Dependencies) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	s.URL = "http://" + listener.Addr().String()
	dependencies.Config.SFU.NodeURL = s.URL
	s.App = app.New(dependencies)
	// A test that needs compression sets Accept-Encoding.
	transport := &http.Transport{DisableCompression: true}
	s.httpClient = &http.Client{
		Transport:     transport,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	require.NoError(t, s.Start(context.WithoutCancel(t.Context())))

	serveResult := make(chan error, 1)
	go func() { serveResult <- s.Serve(listener) }()
	s.Anonymous().Get(t, "/healthz").RequireOK(t)
	t.Cleanup(func() {
		transport.CloseIdleConnections()
		assert.NoError(t, s.Stop())
		assert.NoError(t, <-serveResult)
		// Package testing keeps each finished test's cleanup functions, and with them every node.
		s.App = nil
	})
}

// CountRows returns the number of rows of table that match the SQL condition.
func (s *Server) CountRows(t testing.TB, table, condition string, arguments ...any) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, s.DB.Table(table).Where(condition, arguments...).Count(&rowCount).Error)
	return int(rowCount)
}

// Package testserver starts the production wiring for a test, on its own PostgreSQL schema and
// in-memory Redis, with a fake clock and fake senders.
package testserver

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/auth"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/database/databasetest"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

// StartTime is the fake clock's initial value: a Wednesday, noon in New York.
var StartTime = time.Date(2026, time.June, 10, 16, 0, 0, 0, time.UTC)

// Option changes the settings or the dependencies before the server starts.
type Option func(*config.Config, *app.Dependencies)

// Server is a running replica.
type Server struct {
	URL    string
	App    *app.App
	Config config.Config
	Clock  *clockwork.FakeClock
	Redis  *miniredis.Miniredis
	Mail   *fake.MailSender
	Pushes *fake.PushSender

	t          testing.TB
	httpClient *http.Client
}

// Start returns a server that stops when the test ends.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{
		URL:        "http://" + listener.Addr().String(),
		Clock:      clockwork.NewFakeClockAt(StartTime),
		Redis:      miniredis.RunT(t),
		Mail:       &fake.MailSender{},
		Pushes:     &fake.PushSender{},
		t:          t,
		httpClient: &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64}},
	}
	server.Config = config.Config{
		Database:        config.Database{DatabaseURL: databasetest.CreateSchema(t)},
		RedisURL:        "redis://" + server.Redis.Addr(),
		JWTSecret:       "test-secret-of-at-least-32-bytes",
		PublicURL:       server.URL,
		UploadDirectory: t.TempDir(),
	}
	dependencies := app.Dependencies{
		Clock:      server.Clock,
		Logger:     slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Hasher:     auth.Hasher{Cost: bcrypt.MinCost},
		MailSender: server.Mail,
		PushSender: server.Pushes,
	}
	for _, option := range options {
		option(&server.Config, &dependencies)
	}
	server.App, err = app.New(t.Context(), server.Config, dependencies)
	require.NoError(t, err)
	server.serveUntilCleanup(listener)
	return server
}

func (s *Server) serveUntilCleanup(listener net.Listener) {
	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error)
	go func() { serveResult <- s.App.Serve(ctx, listener) }()
	s.t.Cleanup(func() {
		s.httpClient.CloseIdleConnections()
		cancel()
		require.NoError(s.t, <-serveResult)
		require.NoError(s.t, s.App.Close())
	})
}

// AdvanceTime moves the clock and expires Redis keys accordingly.
func (s *Server) AdvanceTime(duration time.Duration) {
	s.Redis.FastForward(duration)
	s.Clock.Advance(duration)
}

// RunJob runs the scheduled job called name to completion.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.App.Jobs.RunJob(s.t.Context(), name))
}

// WaitUntil polls condition on the test's goroutine and fails the test after a timeout.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "the condition is still false after %s", waitTimeout)
	}
}

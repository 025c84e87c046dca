package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"sync"
	"sync/atomic"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/labstack/echo/v4"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/auth"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/database"
)

// A constant keeps the preview signed in across restarts.
const jwtSecret = "dev-server-secret-of-at-least-32-bytes"

type devServer struct {
	app    *app.App // Nil until every area's configure has run.
	clock  *offsetClock
	redis  *miniredis.Miniredis
	mail   fake.MailSender
	pushes fake.PushSender
	areas  []area

	// demoRegion is set before the first request. family is nil until it has been seeded.
	demoRegion atomic.Pointer[demoRegion]
	family     atomic.Pointer[demofamily.Family]
}

func runServer(ctx context.Context, settings options) error {
	listener, err := net.Listen("tcp", fmt.Sprintf("127.0.0.1:%d", settings.port))
	if err != nil {
		return err
	}
	defer listener.Close()
	serverURL := "http://" + listener.Addr().String()

	server := &devServer{clock: newOffsetClock()}
	server.areas = server.createAreas()
	if err := migrateDatabase(ctx, settings.databaseURL); err != nil {
		return err
	}
	if server.redis, err = miniredis.Run(); err != nil {
		return err
	}
	defer server.redis.Close()
	if server.app, err = server.createApp(ctx, settings, serverURL); err != nil {
		return err
	}
	defer server.app.Close()
	server.app.Handler = server.createHandler(server.app.Handler, settings.previewDirectory)
	regionChanges, err := server.watchDemoRegion(ctx)
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.app.Serve(ctx, listener) })
	group.Go(func() error { return server.expireRedisKeys(ctx) })
	// dev/start.ts and the e2e tests wait for this line.
	reportReady := func() { fmt.Println("Dev server listening on", serverURL) }
	if settings.hasDemoFamily {
		group.Go(func() error { return server.runFamily(ctx, regionChanges, sync.OnceFunc(reportReady)) })
	} else {
		reportReady()
	}
	return group.Wait()
}

func (s *devServer) createApp(ctx context.Context, settings options, serverURL string) (*app.App, error) {
	appConfig := config.Config{
		Database:        config.Database{DatabaseURL: settings.databaseURL},
		RedisURL:        cmp.Or(settings.redisURL, "redis://"+s.redis.Addr()),
		JWTSecret:       jwtSecret,
		PublicURL:       serverURL,
		UploadDirectory: settings.uploadDirectory,
	}
	dependencies := app.Dependencies{
		Clock:      s.clock,
		Logger:     slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Hasher:     auth.Hasher{Cost: bcrypt.MinCost},
		MailSender: &s.mail,
		PushSender: &s.pushes,
	}
	for _, area := range s.areas {
		if area.configure != nil {
			area.configure(&appConfig, &dependencies)
		}
	}
	return app.New(ctx, appConfig, dependencies)
}

func (s *devServer) createHandler(apiHandler http.Handler, previewDirectory string) http.Handler {
	router := echo.New()
	router.Debug = true // Responses then include the text of the error.
	group := router.Group("/dev")
	s.registerRoutes(group)
	for _, area := range s.areas {
		if area.registerRoutes != nil {
			area.registerRoutes(group)
		}
	}

	mux := http.NewServeMux()
	mux.Handle("/", apiHandler)
	mux.Handle("/dev/", router)
	mux.Handle(proxyPattern, newAPIProxy(apiHandler))
	if previewDirectory != "" {
		mux.Handle("/dev/preview/", http.StripPrefix("/dev/preview", http.FileServer(http.Dir(previewDirectory))))
	}
	return mux
}

// miniredis expires keys only when it is told that time has passed.
func (s *devServer) expireRedisKeys(ctx context.Context) error {
	for ticks := time.Tick(time.Second); ; {
		select {
		case <-ctx.Done():
			return nil
		case <-ticks:
			s.redis.FastForward(time.Second)
		}
	}
}

func migrateDatabase(ctx context.Context, databaseURL string) error {
	db, err := database.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer db.Close()
	return db.Migrate(ctx)
}

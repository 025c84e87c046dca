package app

import (
	"context"
	"errors"

	"github.com/redis/go-redis/v9"

	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/httpapi"
	"porchlight.app/server/internal/jobs"
	"porchlight.app/server/internal/metrics"
	"porchlight.app/server/internal/realtime"
)

// Infrastructure is what every domain builds on.
type Infrastructure struct {
	DB      *database.DB
	Redis   *redis.Client
	Hub     *realtime.Hub
	Jobs    *jobs.Runner
	Metrics *metrics.Registry
}

// Redis connects lazily, so a replica starts and accepts an SOS while Redis is down.
func openInfrastructure(ctx context.Context, settings config.Config, dependencies Dependencies) (Infrastructure, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, password included.
		return Infrastructure{}, errors.New("REDIS_URL must have the form redis[s]://user:password@host:port/database")
	}
	redisOptions.ContextTimeoutEnabled = true
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return Infrastructure{}, err
	}
	redisClient := redis.NewClient(redisOptions)
	registry := metrics.NewRegistry(db.GetPool())
	return Infrastructure{
		DB:      db,
		Redis:   redisClient,
		Hub:     realtime.NewHub(redisClient, dependencies.Logger),
		Jobs:    jobs.NewRunner(db, redisClient, registry, dependencies.Clock, dependencies.Logger),
		Metrics: registry,
	}, nil
}

// Close releases the PostgreSQL and Redis connections.
func (i Infrastructure) Close() error {
	return errors.Join(i.Redis.Close(), i.DB.Close())
}

func (a *App) wireInfrastructure(ctx context.Context) error {
	a.workers = append(a.workers, a.Hub.Run, a.Jobs.Run)
	a.handlers.HealthHandler = httpapi.HealthHandler{DB: a.DB}
	a.handlers.SocketHandler = httpapi.SocketHandler{Hub: a.Hub, Logger: a.Logger, FrameHandlers: map[string]httpapi.FrameHandler{}}
	return a.DB.CheckMigrations(ctx)
}

package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"porchlight.app/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	readBodyTimeout   = 2 * time.Minute // A 15 MB photo at 1 Mbit/s.
	idleTimeout       = 2 * time.Minute
	drainTimeout      = 15 * time.Second
)

func (a *App) wireHTTP(context.Context) (err error) {
	a.handlers.SocketHandler.Auth = a.Auth
	a.workers = append(a.workers, func(ctx context.Context) error { return a.Hub.RunReconciliation(ctx, a.Auth.CheckSessionsExist) })
	a.Handler, err = httpapi.NewServer(&a.handlers, httpapi.Options{
		Auth:           a.Auth,
		Plans:          a.Plans,
		Logger:         a.Logger,
		Metrics:        a.Metrics,
		TrustedProxies: a.config.TrustedProxies,
	})
	return err
}

// Serve runs Handler and the workers until ctx is canceled. The workers stop only after the
// requests in flight have finished, since those requests may enqueue work.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readBodyTimeout,
		IdleTimeout:       idleTimeout,
	}
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	defer stopWorkers()
	group, groupContext := errgroup.WithContext(ctx)

	for _, worker := range a.workers {
		group.Go(func() error { return worker(workerContext) })
	}
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-groupContext.Done()
		a.Logger.Info("draining")
		defer stopWorkers()
		drainContext, cancel := context.WithTimeout(workerContext, drainTimeout)
		defer cancel()
		if err := server.Shutdown(drainContext); err != nil {
			a.Logger.Warn("closing unfinished requests", "error", err)
			return server.Close()
		}
		return nil
	})
	return group.Wait()
}

// Package httpapi serves the OpenAPI contract on Echo. Handlers only convert the request, call a
// domain service and convert its result.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/netip"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/auth"
	"porchlight.app/server/internal/metrics"
	"porchlight.app/server/internal/plan"
)

// Options holds what the middleware needs.
type Options struct {
	Auth           *auth.Service
	Plans          *plan.Service
	Logger         *slog.Logger
	Metrics        *metrics.Registry
	TrustedProxies []netip.Prefix
}

// NewServer returns the HTTP handler of the whole API.
func NewServer(handlers *Handlers, options Options) (*echo.Echo, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI contract: %w", err)
	}
	server := echo.New()
	server.HTTPErrorHandler = newErrorHandler(options.Logger)
	server.IPExtractor = newIPExtractor(options.TrustedProxies)
	server.Use(
		middleware.RecoverWithConfig(middleware.RecoverConfig{LogErrorFunc: attachStackTrace}),
		middleware.Secure(),
		disableCaching,
		limitBodySize,
		newContractValidator(contract, options.Auth, options.Plans),
	)
	api.RegisterHandlers(server, api.NewStrictHandler(handlers, []api.StrictMiddlewareFunc{attachEchoContext}))
	server.Pre(newRequestObserver(options.Metrics, server.Routes()))
	return server, nil
}

func attachStackTrace(_ echo.Context, err error, stack []byte) error {
	return fmt.Errorf("panic: %w\n%s", err, stack)
}

// The phones' HTTP caches would write positions and messages to disk outside the app's encrypted
// storage. A handler of images overrides the header.
func disableCaching(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
		return next(c)
	}
}

// Package app wires the services together. The production command, the dev server and the tests
// all start the server through New and differ only in the Dependencies that they pass.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"

	"github.com/jonboulle/clockwork"

	"porchlight.app/server/internal/auth"
	"porchlight.app/server/internal/billing"
	"porchlight.app/server/internal/car"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/doorbell"
	"porchlight.app/server/internal/flight"
	"porchlight.app/server/internal/httpapi"
	"porchlight.app/server/internal/mail"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/weather"
)

// Dependencies are the external systems. A nil provider makes its feature report "not connected".
type Dependencies struct {
	Clock      clockwork.Clock
	Logger     *slog.Logger
	Hasher     auth.Hasher
	MailSender mail.Sender
	PushSender notification.PushSender

	WeatherProvider  weather.Provider
	FlightProvider   flight.Provider
	DoorbellProvider doorbell.Provider
	CarProvider      car.Provider
	BillingProvider  billing.Provider
}

// App is one replica of the server.
type App struct {
	Dependencies
	Infrastructure
	AccountServices
	NotificationServices
	HazardServices
	RegionServices
	LocationServices
	SOSServices
	RouteServices
	StormServices
	ChatServices
	CalendarServices
	PlaceServices
	TravelServices
	HistoryServices

	Handler http.Handler

	config   config.Config
	handlers httpapi.Handlers
	workers  []func(ctx context.Context) error // Each runs until ctx is canceled.
}

// New connects to PostgreSQL and loads the regions. The caller must call Close.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	infrastructure, err := openInfrastructure(ctx, settings, dependencies)
	if err != nil {
		return nil, err
	}
	app := &App{Dependencies: dependencies, Infrastructure: infrastructure, config: settings}

	// Each step may use the services of the steps before it.
	for _, wire := range []func(context.Context) error{
		app.wireInfrastructure,
		app.wireNotifications,
		app.wireAccounts,
		app.wireHazards,
		app.wireRegions,
		app.wireLocations,
		app.wireSOS,
		app.wireRoutes,
		app.wireStorms,
		app.wireChat,
		app.wireCalendar,
		app.wirePlaces,
		app.wireTravel,
		app.wireHistory,
		app.wireMetrics,
		app.wireHTTP,
	} {
		if err := wire(ctx); err != nil {
			return nil, errors.Join(err, app.Close())
		}
	}
	return app, nil
}

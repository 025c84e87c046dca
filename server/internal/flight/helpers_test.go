package flight_test

import (
	"testing"
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/flight"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/road/roadtest"
	"porchlight.app/server/internal/testserver"
)

var (
	grid = roadtest.NewGrid(geo.Point{Lat: 38.9, Lng: -77.03}, 10)
	// The drive from homePoint to airportPoint takes 314 s between noon and 2 PM.
	homePoint, airportPoint = grid.GetPoint(0, 5), grid.GetPoint(10, 5)

	testKey = flight.Key{Number: "UA123", Date: time.Date(2026, time.June, 10, 0, 0, 0, 0, time.UTC)}
)

// createReport returns a flight that is scheduled to land at 12:30 PM, 30 minutes after StartTime.
func createReport(status flight.Status, delay time.Duration) flight.Report {
	scheduledArrivalAt := testserver.StartTime.Add(30 * time.Minute)
	return flight.Report{
		Status:             status,
		Origin:             flight.Airport{Code: "ORD", Name: "Chicago O'Hare"},
		Destination:        flight.Airport{Code: "DCA", Name: "Reagan National", TimeZone: "America/New_York", Point: airportPoint},
		DepartureAt:        scheduledArrivalAt.Add(delay - 2*time.Hour),
		ScheduledArrivalAt: scheduledArrivalAt,
		ArrivalAt:          scheduledArrivalAt.Add(delay),
		Terminal:           "2",
	}
}

type fixture struct {
	*testserver.Server
	provider fake.FlightProvider
	user     *testserver.User
}

// startFixture returns a server whose provider lists testKey, and a user on Plus.
func startFixture(t *testing.T) *fixture {
	f := &fixture{}
	f.provider.SetReport(testKey, createReport(flight.Departed, 0))
	f.Server = testserver.Start(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.FlightProvider = &f.provider })
	f.user = createPlusUser(f.Server, "Dana")
	return f
}

func startWithFlight(t *testing.T) *fixture {
	f := startFixture(t)
	addFlight(f.user, "UA123").RequireSuccess()
	return f
}

func createPlusUser(server *testserver.Server, name string) *testserver.User {
	user := server.CreateUser(name)
	server.SetTier(user, plan.Plus)
	return user
}

func addFlight(user *testserver.User, number string) testserver.Response {
	return user.Post("/flights", testserver.JSON{"number": number, "date": "2026-06-10"})
}

func listFlights(user *testserver.User) []api.Flight {
	return testserver.Decode[api.FlightList](user.Get("/flights")).Flights
}

// publishReport advances the clock by 2 minutes, so that a refresh is due.
func (f *fixture) publishReport(status flight.Status, delay time.Duration) {
	f.provider.SetReport(testKey, createReport(status, delay))
	f.runJobsAfter(2 * time.Minute)
}

func (f *fixture) runJobsAfter(duration time.Duration) {
	f.AdvanceTime(duration)
	f.RunJob(flight.RefreshJob)
	f.RunJob(flight.PromptJob)
}

func (f *fixture) listPushTexts(pushType string) []string {
	return lo.Map(f.ListPushes(f.user, pushType), func(push notification.Push, _ int) string { return push.Title + ": " + push.Body })
}

package flight_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/flight"
	"porchlight.app/server/internal/testserver"
)

func TestEverySpellingOfANumberAddsOneFlight(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	for _, number := range []string{"ua 123", "UA123", "UA0123"} {
		addFlight(f.user, number).RequireSuccess()
	}

	flights := listFlights(f.user)
	require.Len(t, flights, 1)
	assert.Equal(t, "UA123", flights[0].Number)
	assert.Equal(t, "2026-06-10", flights[0].Date.String())
	assert.Equal(t, api.FlightStatusDeparted, flights[0].Status)
	assert.Equal(t, "2026-06-10T16:30:00Z", flights[0].ArrivalAt.Format(time.RFC3339))
}

func TestAddFlightNamesTheFieldAtFault(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	for _, testCase := range []struct {
		number, date                string
		expectedStatus              int
		expectedCode, expectedField string
	}{
		{"UA999", "2026-06-10", http.StatusNotFound, "unknown_flight", "number"},
		{"123", "2026-06-10", http.StatusBadRequest, "invalid_request", "number"},
		{"United 123", "2026-06-10", http.StatusBadRequest, "invalid_request", "number"},
		{"UA0", "2026-06-10", http.StatusBadRequest, "invalid_request", "number"},
		{"UA123", "2026-06-01", http.StatusBadRequest, "flight_date_out_of_range", "date"},
		{"UA123", "2027-06-11", http.StatusBadRequest, "flight_date_out_of_range", "date"},
	} {
		response := f.user.Post("/flights", testserver.JSON{"number": testCase.number, "date": testCase.date})

		assert.Equal(t, &testCase.expectedField, response.RequireError(testCase.expectedStatus, testCase.expectedCode).Field, "%+v", testCase)
	}
}

func TestProviderOutageIsNotReportedAsAnUnknownFlight(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.provider.IsOffline.Store(true)

	addFlight(f.user, "UA123").RequireError(http.StatusServiceUnavailable, "flight_provider_failed")
}

func TestServerWithoutProviderReportsNotConnected(t *testing.T) {
	t.Parallel()
	user := createPlusUser(testserver.Start(t), "Dana")

	assert.JSONEq(t, `{"isConnected": false, "flights": []}`, string(user.Get("/flights").Body))
	addFlight(user, "UA123").RequireError(http.StatusServiceUnavailable, "flights_not_connected")
}

func TestTwentyFirstFlightIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for index := range 20 {
		number := fmt.Sprint("AA", index+1)
		f.provider.SetReport(flight.Key{Number: number, Date: testKey.Date}, createReport(flight.Departed, 0))
		addFlight(f.user, number).RequireSuccess()
	}

	addFlight(f.user, "UA123").RequireError(http.StatusConflict, "too_many_flights")
}

func TestLandedFlightIsListedFirstForAnHourAndThenLast(t *testing.T) {
	t.Parallel()
	f := startWithFlight(t)
	for number, delay := range map[string]time.Duration{"AA1": -89 * time.Minute, "AA2": -90 * time.Minute} {
		f.provider.SetReport(flight.Key{Number: number, Date: testKey.Date}, createReport(flight.Landed, delay))
		addFlight(f.user, number).RequireSuccess()
	}

	actual := lo.Map(listFlights(f.user), func(listed api.Flight, _ int) string { return listed.Number })

	assert.Equal(t, []string{"AA1", "UA123", "AA2"}, actual)
}

func TestOnlyItsOwnerSeesOrDeletesAFlight(t *testing.T) {
	t.Parallel()
	f := startWithFlight(t)
	other, path := createPlusUser(f.Server, "Sam"), "/flights/"+listFlights(f.user)[0].ID.String()

	assert.Empty(t, listFlights(other))
	other.Delete(path).RequireSuccess()
	assert.Len(t, listFlights(f.user), 1)
	f.user.Delete(path).RequireSuccess()
	assert.Empty(t, listFlights(f.user))
}

func TestFlightIsDeletedThreeDaysAfterItsArrival(t *testing.T) {
	t.Parallel()
	f := startWithFlight(t)
	f.provider.SetReport(flight.Key{Number: "AA1", Date: testKey.Date}, createReport(flight.Landed, -73*time.Hour))
	addFlight(f.user, "AA1").RequireSuccess()

	f.RunJob(flight.ExpiryJob)

	flights := listFlights(f.user)
	require.Len(t, flights, 1)
	assert.Equal(t, "UA123", flights[0].Number)
}

package flight_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/flight"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

func TestEachChangeIsPushedOnce(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		status   flight.Status
		delay    time.Duration
		expected string
	}{
		"delay":         {flight.Departed, 45 * time.Minute, "UA 123 is delayed: It now lands Wed 1:15 PM EDT at DCA, Terminal 2."},
		"early arrival": {flight.Departed, -15 * time.Minute, "UA 123 has a new arrival time: It now lands Wed 12:15 PM EDT at DCA, Terminal 2."},
		"landing":       {flight.Landed, -28 * time.Minute, "UA 123 has landed: It arrived Wed 12:02 PM EDT at DCA, Terminal 2."},
		"cancellation":  {flight.Canceled, 0, "UA 123 was canceled: Check with the airline before you go to the airport."},
		"diversion":     {flight.Diverted, time.Hour, "UA 123 was diverted: Check with the airline before you go to the airport."},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithFlight(t)

			f.publishReport(testCase.status, testCase.delay)
			f.runJobsAfter(2 * time.Minute)

			assert.Equal(t, []string{testCase.expected}, f.listPushTexts("flight_change"))
		})
	}
}

func TestSmallDelaysArePushedOnceTheyTotalFifteenMinutes(t *testing.T) {
	t.Parallel()
	f := startWithFlight(t)

	for _, delay := range []time.Duration{5 * time.Minute, 10 * time.Minute, 15 * time.Minute, 20 * time.Minute} {
		f.publishReport(flight.Departed, delay)
	}

	assert.Equal(t, []string{"UA 123 is delayed: It now lands Wed 12:45 PM EDT at DCA, Terminal 2."}, f.listPushTexts("flight_change"))
}

func TestConcurrentRefreshesPushOnce(t *testing.T) {
	t.Parallel()
	f := startWithFlight(t)
	f.provider.SetReport(testKey, createReport(flight.Canceled, 0))

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.NoError(t, f.App.Flights.RefreshFlight(t.Context(), testKey)) })
	}
	group.Wait()

	assert.Len(t, f.listPushTexts("flight_change"), 1)
}

func TestFailingProviderKeepsTheLastDataAndReportsItsAge(t *testing.T) {
	t.Parallel()
	f := startWithFlight(t)
	f.provider.IsOffline.Store(true)

	f.runJobsAfter(5 * time.Minute)

	actual := listFlights(f.user)[0]
	assert.Equal(t, api.FlightStatusDeparted, actual.Status)
	assert.Equal(t, testserver.StartTime, actual.UpdatedAt)
	assert.True(t, actual.IsStale)
}

func TestRefreshIsRetriedAfterAFailure(t *testing.T) {
	t.Parallel()
	f := startWithFlight(t)
	f.provider.IsOffline.Store(true)
	f.runJobsAfter(5 * time.Minute)

	f.provider.IsOffline.Store(false)
	f.runJobsAfter(2 * time.Minute)

	assert.False(t, listFlights(f.user)[0].IsStale)
}

func TestIncompleteReportIsIgnored(t *testing.T) {
	t.Parallel()
	f := startWithFlight(t)
	f.provider.SetReport(testKey, flight.Report{Status: flight.Landed})

	f.runJobsAfter(2 * time.Minute)

	assert.Equal(t, api.FlightStatusDeparted, listFlights(f.user)[0].Status)
}

func TestOneProviderCallUpdatesEveryUserOfAFlight(t *testing.T) {
	t.Parallel()
	f := startWithFlight(t)
	other := createPlusUser(f.Server, "Sam")
	addFlight(other, "UA123").RequireSuccess()
	f.provider.RequestCount.Store(0)

	f.publishReport(flight.Departed, 45*time.Minute)

	assert.EqualValues(t, 1, f.provider.RequestCount.Load())
	assert.True(t, listFlights(f.user)[0].IsDelayed)
	assert.True(t, listFlights(other)[0].IsDelayed)
}

func TestLandedOrDistantFlightIsNotPolledWithinMinutes(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for number, report := range map[string]flight.Report{
		"AA1": createReport(flight.Landed, -time.Hour),
		"AA2": createReport(flight.Scheduled, 8*time.Hour),
	} {
		f.provider.SetReport(flight.Key{Number: number, Date: testKey.Date}, report)
		addFlight(f.user, number).RequireSuccess()
	}
	f.provider.RequestCount.Store(0)

	f.runJobsAfter(10 * time.Minute)

	assert.Zero(t, f.provider.RequestCount.Load())
}

func TestDowngradeSuspendsTrackingAndKeepsTheFlight(t *testing.T) {
	t.Parallel()
	f := startWithFlight(t)

	f.SetTier(f.user, plan.Core)
	f.publishReport(flight.Canceled, 0)
	assert.Empty(t, f.listPushTexts("flight_change"))

	f.SetTier(f.user, plan.Plus)
	f.runJobsAfter(2 * time.Minute)
	assert.Equal(t, api.FlightStatusCanceled, listFlights(f.user)[0].Status)
}

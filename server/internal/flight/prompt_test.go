package flight_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/flight"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/plan"
)

func startWithUserAt(t *testing.T, position geo.Point) *fixture {
	f := startFixture(t)
	f.ImportRoads(grid.Network)
	f.SendPing(f.user, position)
	addFlight(f.user, "UA123").RequireSuccess()
	return f
}

// A scheduled run can read the position before one step and the clock after it, so two steps must
// stay below location.StaleAge.
func (f *fixture) advanceTimeAt(position geo.Point, duration time.Duration) {
	const stepDuration = 5 * time.Minute
	for ; duration > 0; duration -= stepDuration {
		f.runJobsAfter(min(duration, stepDuration))
		f.SendPing(f.user, position)
	}
}

func TestLeaveByIsArrivalMinusDriveMinusTenMinutes(t *testing.T) {
	t.Parallel()
	f := startWithUserAt(t, homePoint)

	assert.Equal(t, "2026-06-10T16:14:46Z", listFlights(f.user)[0].LeaveBy.Format(time.RFC3339))
}

func TestPromptIsSentOnceAtTheLeaveByTime(t *testing.T) {
	t.Parallel()
	f := startWithUserAt(t, homePoint)

	f.advanceTimeAt(homePoint, 14*time.Minute)
	assert.Empty(t, f.listPushTexts("flight_pickup"))
	f.advanceTimeAt(homePoint, time.Minute)
	f.advanceTimeAt(homePoint, time.Minute)

	expected := "Time to leave for UA 123: It lands Wed 12:30 PM EDT at DCA, Terminal 2. The drive takes about 5 min."
	assert.Equal(t, []string{expected}, f.listPushTexts("flight_pickup"))
}

func TestPromptFollowsADelay(t *testing.T) {
	t.Parallel()
	f := startWithUserAt(t, homePoint)
	f.publishReport(flight.Departed, 20*time.Minute)

	f.advanceTimeAt(homePoint, 32*time.Minute)
	assert.Empty(t, f.listPushTexts("flight_pickup"))
	f.advanceTimeAt(homePoint, time.Minute)

	assert.Len(t, f.listPushTexts("flight_pickup"), 1)
}

func TestPromptIsRepeatedOnlyAfterADelayOfThirtyMinutes(t *testing.T) {
	t.Parallel()
	for delay, expectedCount := range map[time.Duration]int{29 * time.Minute: 1, 30 * time.Minute: 2} {
		t.Run(delay.String(), func(t *testing.T) {
			t.Parallel()
			f := startWithUserAt(t, homePoint)
			f.advanceTimeAt(homePoint, 15*time.Minute)

			f.publishReport(flight.Departed, delay)
			f.advanceTimeAt(homePoint, 30*time.Minute)

			assert.Len(t, f.listPushTexts("flight_pickup"), expectedCount)
		})
	}
}

func TestConcurrentRunsPromptOnce(t *testing.T) {
	t.Parallel()
	f := startWithFlight(t)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.NoError(t, f.App.Flights.SendPrompts(t.Context())) })
	}
	group.Wait()

	assert.Len(t, f.listPushTexts("flight_pickup"), 1)
}

func TestUserWithoutALocationIsRemindedAnHourBeforeTheArrival(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.provider.SetReport(testKey, createReport(flight.Departed, 32*time.Minute))
	addFlight(f.user, "UA123").RequireSuccess()

	f.runJobsAfter(time.Minute)
	assert.Empty(t, f.listPushTexts("flight_pickup"))
	f.runJobsAfter(time.Minute)

	assert.Equal(t, []string{"UA 123 lands soon: It lands Wed 1:02 PM EDT at DCA, Terminal 2."}, f.listPushTexts("flight_pickup"))
}

func TestPromptFromOldDataSaysSo(t *testing.T) {
	t.Parallel()
	f := startWithUserAt(t, homePoint)
	f.publishReport(flight.Departed, 10*time.Minute)
	f.provider.IsOffline.Store(true)

	f.advanceTimeAt(homePoint, 25*time.Minute)

	prompts := f.listPushTexts("flight_pickup")
	require.Len(t, prompts, 1)
	assert.Contains(t, prompts[0], "We can't get updates right now")
}

func TestCanceledFlightHasNoLeaveByTimeOrPrompt(t *testing.T) {
	t.Parallel()
	f := startWithUserAt(t, homePoint)

	f.publishReport(flight.Canceled, 0)
	f.advanceTimeAt(homePoint, 20*time.Minute)

	assert.Nil(t, listFlights(f.user)[0].LeaveByStatus)
	assert.Empty(t, f.listPushTexts("flight_pickup"))
}

func TestUserAtTheAirportGetsNoPrompt(t *testing.T) {
	t.Parallel()
	f := startWithUserAt(t, airportPoint)

	f.advanceTimeAt(airportPoint, 24*time.Minute)

	assert.Empty(t, f.listPushTexts("flight_pickup"))
}

func TestDowngradedUserGetsNoPrompt(t *testing.T) {
	t.Parallel()
	f := startWithUserAt(t, homePoint)
	f.SetTier(f.user, plan.Core)

	f.advanceTimeAt(homePoint, 20*time.Minute)

	assert.Empty(t, f.listPushTexts("flight_pickup"))
}

package plannedtrip_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/plannedtrip"
	"porchlight.app/server/internal/testserver"
)

var (
	home    = api.Waypoint{Name: "Home", Lat: 38.9, Lng: -77.03}
	library = api.Waypoint{Name: "Library", Lat: 38.91, Lng: -77.04}
)

func createPlusUser(server *testserver.Server, name string) *testserver.User {
	user := server.CreateUser(name)
	server.SetTier(user, plan.Plus)
	return user
}

func saveTrip(user *testserver.User, id uuid.UUID, timeToDeparture time.Duration) testserver.Response {
	return user.Put("/planned-trips/"+id.String(), api.PlannedTripDraft{Origin: &home, Destination: library, DepartAt: testserver.StartTime.Add(timeToDeparture)})
}

func createTrip(user *testserver.User, timeToDeparture time.Duration) uuid.UUID {
	id := uuid.New()
	saveTrip(user, id, timeToDeparture).RequireSuccess()
	return id
}

func listTrips(user *testserver.User) []api.PlannedTrip {
	return testserver.Decode[api.PlannedTripList](user.Get("/planned-trips")).Trips
}

func listTripIDs(user *testserver.User) []uuid.UUID {
	return lo.Map(listTrips(user), func(trip api.PlannedTrip, _ int) uuid.UUID { return trip.ID })
}

func TestTripsAreListedByDepartureTime(t *testing.T) {
	t.Parallel()
	user := createPlusUser(testserver.Start(t), "Dana")

	laterID, earlierID := createTrip(user, 2*time.Hour), createTrip(user, time.Hour)

	assert.Equal(t, []uuid.UUID{earlierID, laterID}, listTripIDs(user))
}

func TestSavingAgainReplacesTheTrip(t *testing.T) {
	t.Parallel()
	user := createPlusUser(testserver.Start(t), "Dana")
	id := createTrip(user, time.Hour)

	user.Put("/planned-trips/"+id.String(), api.PlannedTripDraft{Destination: home, DepartAt: testserver.StartTime}).RequireSuccess()

	assert.Equal(t, []api.PlannedTrip{{ID: id, Destination: home, DepartAt: testserver.StartTime}}, listTrips(user))
}

func TestDeletedTripIsNotListed(t *testing.T) {
	t.Parallel()
	user := createPlusUser(testserver.Start(t), "Dana")

	user.Delete("/planned-trips/" + createTrip(user, time.Hour).String()).RequireSuccess()

	assert.Empty(t, listTrips(user))
}

func TestAnotherUserCannotChangeOrDeleteATrip(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user, other := createPlusUser(server, "Dana"), createPlusUser(server, "Sam")
	id := createTrip(user, 0)

	saveTrip(other, id, time.Hour).RequireSuccess()
	other.Delete("/planned-trips/" + id.String()).RequireSuccess()

	assert.Empty(t, listTrips(other))
	assert.Equal(t, []api.PlannedTrip{{ID: id, Origin: &home, Destination: library, DepartAt: testserver.StartTime}}, listTrips(user))
}

func TestDepartureInThePastOrBeyondAYearIsRefused(t *testing.T) {
	t.Parallel()
	user := createPlusUser(testserver.Start(t), "Dana")

	for _, timeToDeparture := range []time.Duration{-3 * time.Minute, 366 * 24 * time.Hour} {
		saveTrip(user, uuid.New(), timeToDeparture).RequireError(http.StatusBadRequest, "departure_out_of_range")
	}
}

func TestLimitOfFiftyTripsRefusesOnlyNewOnes(t *testing.T) {
	t.Parallel()
	user := createPlusUser(testserver.Start(t), "Dana")
	ids := lo.Times(50, func(int) uuid.UUID { return createTrip(user, time.Hour) })

	saveTrip(user, uuid.New(), time.Hour).RequireError(http.StatusConflict, "too_many_planned_trips")
	saveTrip(user, ids[0], 2*time.Hour).RequireSuccess()
}

func TestDowngradeKeepsTheTrips(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := createPlusUser(server, "Dana")
	id := createTrip(user, time.Hour)

	server.SetTier(user, plan.Free)
	user.Get("/planned-trips").RequireError(http.StatusForbidden, "plan_required")
	server.SetTier(user, plan.Plus)

	assert.Equal(t, []uuid.UUID{id}, listTripIDs(user))
}

func TestTripIsDeletedADayAfterItsDeparture(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := createPlusUser(server, "Dana")
	createTrip(user, 0)
	keptID := createTrip(user, 2*time.Hour)
	require.NoError(t, server.App.DB.WithContext(t.Context()).Exec("UPDATE planned_trips SET depart_at = depart_at - interval '25 hours'").Error)

	server.RunJob(plannedtrip.ExpiryJob)

	assert.Equal(t, []uuid.UUID{keptID}, listTripIDs(user))
}

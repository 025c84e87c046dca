package trip_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/road/roadtest"
	"porchlight.app/server/internal/testserver"
	"porchlight.app/server/internal/trip"
)

var (
	mapOrigin = geo.Point{Lat: 38.9, Lng: -77.03}
	getPoint  = roadtest.NewMap(mapOrigin).GetPoint
)

func startServer(t *testing.T) (*testserver.Server, *testserver.User) {
	server := testserver.Start(t)
	server.ImportRoadGrid(mapOrigin)
	return server, server.CreateUser("Dana")
}

func postTrip(user *testserver.User, tripID uuid.UUID) testserver.Response {
	fields := testserver.JSON{"id": tripID, "kind": "safe", "destName": "Library"}
	return user.Post("/trips", lo.Assign(fields, testserver.NewRouteRequest(getPoint(0, 5), getPoint(10, 5))))
}

func startTrip(user *testserver.User) api.Trip {
	return testserver.Decode[api.Trip](postTrip(user, uuid.New()))
}

func switchToSafest(user *testserver.User, tripID uuid.UUID, origin geo.Point) testserver.Response {
	return user.Put("/trips/"+tripID.String()+"/route", testserver.JSON{"kind": "safest", "originLat": origin.Lat, "originLng": origin.Lng})
}

func endTrip(user *testserver.User, tripID uuid.UUID) {
	user.Post("/trips/"+tripID.String()+"/end", nil).RequireSuccess()
}

func findActiveTrip(user *testserver.User) *api.Trip {
	return testserver.Decode[api.ActiveTrip](user.Get("/trips/active")).Trip
}

func countRows(t *testing.T, server *testserver.Server, table, condition string) (rowCount int64) {
	require.NoError(t, server.App.DB.WithContext(t.Context()).Table(table).Where(condition).Count(&rowCount).Error)
	return rowCount
}

func backdateTrips(t *testing.T, server *testserver.Server, age time.Duration) {
	at := testserver.StartTime.Add(-age)
	require.NoError(t, server.App.DB.WithContext(t.Context()).Exec("UPDATE trips SET started_at = ?, planned_at = ?", at, at).Error)
}

func TestFreeUserStartsATripOnTheChosenRoute(t *testing.T) {
	t.Parallel()
	_, user := startServer(t)

	started := startTrip(user)

	assert.Equal(t, api.TripStateActive, started.State)
	assert.Equal(t, *started.Routes[1].ID, started.ActiveRouteID)
}

func TestActiveTripIsStoredWithItsRoutes(t *testing.T) {
	t.Parallel()
	_, user := startServer(t)

	started := startTrip(user)

	assert.Equal(t, &started, findActiveTrip(user))
}

func TestRepeatedStartChangesNothing(t *testing.T) {
	t.Parallel()
	_, user := startServer(t)
	started := startTrip(user)

	assert.Equal(t, started, testserver.Decode[api.Trip](postTrip(user, started.ID)))
}

func TestSimultaneousStartsLeaveOneActiveTrip(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)

	var starts sync.WaitGroup
	for range 5 {
		starts.Go(func() { assert.Equal(t, http.StatusOK, postTrip(user, uuid.New()).Status) })
	}
	starts.Wait()

	assert.EqualValues(t, 1, countRows(t, server, "trips", "state = 'active'"))
}

func TestSwitchingReplansFromTheCarAndKeepsTheTripActive(t *testing.T) {
	t.Parallel()
	_, user := startServer(t)
	started := startTrip(user)

	switchToSafest(user, started.ID, getPoint(4, 5)).RequireSuccess()

	active := findActiveTrip(user)
	assert.Equal(t, started.ID, active.ID)
	assert.Equal(t, *active.Routes[2].ID, active.ActiveRouteID)
	assert.Equal(t, 1200, active.Routes[2].DistanceM)
}

func TestReplanNearTheEndKeepsTheChosenDetour(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	server.ImportIncidents(testserver.NewIncidents(getPoint(8.5, 4.6), 100, 12), testserver.NewIncidents(getPoint(3, 3), 3, 12))
	tripID := startTrip(user).ID
	chosen := testserver.Decode[api.Trip](switchToSafest(user, tripID, getPoint(0, 5)))
	require.Equal(t, 400, chosen.Routes[2].DistanceM-chosen.Routes[0].DistanceM)

	replanned := testserver.Decode[api.Trip](switchToSafest(user, tripID, getPoint(7, 5)))

	assert.Equal(t, 600, replanned.Routes[0].DistanceM)
	assert.Equal(t, 1000, replanned.Routes[2].DistanceM)
}

func TestFailedReplanKeepsTheRoutes(t *testing.T) {
	t.Parallel()
	_, user := startServer(t)
	started := startTrip(user)

	switchToSafest(user, started.ID, getPoint(4, 50)).RequireError(http.StatusUnprocessableEntity, "no_map_data")

	assert.Equal(t, &started, findActiveTrip(user))
}

func TestEndedTripCannotBeReplanned(t *testing.T) {
	t.Parallel()
	_, user := startServer(t)
	started := startTrip(user)
	endTrip(user, started.ID)

	switchToSafest(user, started.ID, getPoint(4, 5)).RequireError(http.StatusConflict, "trip_ended")

	assert.Nil(t, findActiveTrip(user))
}

func TestLateEndOfAnEarlierTripKeepsTheNewOne(t *testing.T) {
	t.Parallel()
	_, user := startServer(t)
	earlier, later := startTrip(user), startTrip(user)

	endTrip(user, earlier.ID)

	assert.Equal(t, later.ID, findActiveTrip(user).ID)
}

func TestAnotherUserCanNeitherReadNorChangeATrip(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	started, otherUser := startTrip(user), server.CreateUser("Sam")

	postTrip(otherUser, started.ID).RequireError(http.StatusNotFound, "trip_not_found")
	switchToSafest(otherUser, started.ID, getPoint(4, 5)).RequireError(http.StatusNotFound, "trip_not_found")
	endTrip(otherUser, started.ID)

	assert.Equal(t, &started, findActiveTrip(user))
}

func TestTripThatWasNotReplannedForTwelveHoursEnds(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	startTrip(user)
	backdateTrips(t, server, 13*time.Hour)

	server.RunJob(trip.ExpiryJob)

	assert.Nil(t, findActiveTrip(user))
}

func TestRoutesAreDeletedAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server, user := startServer(t)
	startTrip(user)
	backdateTrips(t, server, 31*24*time.Hour)

	server.RunJob(trip.ExpiryJob)

	assert.Zero(t, countRows(t, server, "routes", "true"))
}

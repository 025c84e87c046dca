package hike_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

var trailPoint = api.HikePoint{Lat: -38.912345, Lng: -177.031234, AltitudeM: new(1234.5), ElapsedS: 604800}

func createHiker(server *testserver.Server, name string) *testserver.User {
	hiker := server.CreateUser(name)
	server.SetTier(hiker, plan.Plus)
	return hiker
}

func newHike(name string) api.Hike {
	return api.Hike{
		Name: name, StartedAt: testserver.StartTime, DurationS: 3600, DistanceM: 4200, ElevationGainM: new(130.0),
		Points: []api.HikePoint{{Lat: 38.9, Lng: -77.03}, trailPoint},
	}
}

func newHikePath() string { return "/hikes/" + uuid.NewString() }

func saveHike(hiker *testserver.User, hike api.Hike) (path string) {
	path = newHikePath()
	hiker.Put(path, hike).RequireSuccess()
	return path
}

func listHikeNames(hiker *testserver.User) []string {
	return lo.Map(testserver.Decode[api.HikeList](hiker.Get("/hikes")).Hikes, func(hike api.HikeSummary, _ int) string { return hike.Name })
}

func TestSavedHikeIsReturnedUnchanged(t *testing.T) {
	t.Parallel()
	hiker := createHiker(testserver.Start(t), "Dana")
	hikeWithoutFixes := api.Hike{StartedAt: testserver.StartTime, Points: []api.HikePoint{}}

	for _, expected := range []api.Hike{newHike("Žbevnica <summit>"), hikeWithoutFixes} {
		require.Equal(t, expected, testserver.Decode[api.Hike](hiker.Get(saveHike(hiker, expected))))
	}
}

func TestRepeatedUploadStoresOneHike(t *testing.T) {
	t.Parallel()
	hiker := createHiker(testserver.Start(t), "Dana")
	path := saveHike(hiker, newHike("Ridge"))

	hiker.Put(path, newHike("Ridge")).RequireSuccess()

	require.Equal(t, []string{"Ridge"}, listHikeNames(hiker))
}

func TestHikesAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	hiker := createHiker(testserver.Start(t), "Dana")
	older := newHike("Older")
	older.StartedAt = older.StartedAt.Add(-time.Hour)

	saveHike(hiker, older)
	saveHike(hiker, newHike("Newer"))

	require.Equal(t, []string{"Newer", "Older"}, listHikeNames(hiker))
}

func TestAnotherUserCanNeitherReadNorDeleteAHike(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	hiker, other := createHiker(server, "Dana"), createHiker(server, "Sam")
	path := saveHike(hiker, newHike("Ridge"))

	other.Get(path).RequireError(404, "hike_not_found")
	other.Delete(path).RequireSuccess()

	require.Empty(t, listHikeNames(other))
	require.Equal(t, []string{"Ridge"}, listHikeNames(hiker))
}

func TestDowngradeKeepsHikesAndAllowsDeletion(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	hiker := createHiker(server, "Dana")
	saveHike(hiker, newHike("Kept"))
	deletedPath := saveHike(hiker, newHike("Deleted"))

	server.SetTier(hiker, plan.Free)
	hiker.Get("/hikes").RequireError(403, "plan_required")
	hiker.Delete(deletedPath).RequireSuccess()
	server.SetTier(hiker, plan.Plus)

	require.Equal(t, []string{"Kept"}, listHikeNames(hiker))
}

func TestImplausibleStartIsRefused(t *testing.T) {
	t.Parallel()
	hiker := createHiker(testserver.Start(t), "Dana")
	hike := newHike("Ridge")
	hike.StartedAt = time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC)

	hiker.Put(newHikePath(), hike).RequireError(400, "year_out_of_range")
}

func TestTrackIsLimitedTo5000Points(t *testing.T) {
	t.Parallel()
	hiker := createHiker(testserver.Start(t), "Dana")
	hike := newHike("Long")
	hike.Points = slices.Repeat([]api.HikePoint{trailPoint}, 5000)
	saveHike(hiker, hike)

	hike.Points = append(hike.Points, trailPoint)
	refusal := hiker.Put(newHikePath(), hike).RequireError(400, "invalid_request")

	require.Equal(t, "That hike's track is too long to save.", refusal.Message)
	require.Equal(t, new("points"), refusal.Field)
}

func TestUserIsLimitedTo500Hikes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	hiker := createHiker(server, "Dana")
	require.NoError(t, server.App.DB.WithContext(t.Context()).Exec(`
		INSERT INTO hikes (user_id, id, name, started_at, duration_s, distance_m, points)
		SELECT ?, gen_random_uuid(), '', ?, 0, 0, '[]' FROM generate_series(1, 499)`, hiker.ID, testserver.StartTime).Error)
	lastPath := saveHike(hiker, newHike("Last"))

	hiker.Put(lastPath, newHike("Last")).RequireSuccess()
	hiker.Put(newHikePath(), newHike("Extra")).RequireError(409, "too_many_hikes")
}

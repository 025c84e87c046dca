package location_test

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/testserver"
)

const day = 24 * time.Hour

var (
	home      = geo.Point{Lat: 38.9, Lng: -77.03}
	school    = geo.Point{Lat: 38.92, Lng: -77.03}
	outlier   = geo.ComputeDestination(home, 0, 40_000)
	startTime = testserver.StartTime
)

func newPing(point geo.Point, age time.Duration) api.Ping {
	return testserver.NewPing(point, startTime.Add(-age))
}

func listHistory(t *testing.T, server *testserver.Server, user *testserver.User) []geo.Point {
	t.Helper()
	fixes, err := server.App.Locations.ListPings(t.Context(), user.ID, startTime.AddDate(-2, 0, 0), startTime.AddDate(2, 0, 0))
	require.NoError(t, err)
	return lo.Map(fixes, func(fix location.Fix, _ int) geo.Point { return fix.Point })
}

func TestInvalidPingIsRejectedAlone(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Maya")
	valid := testserver.JSON{"lat": 38.9, "lng": -77.03, "accuracyM": 5, "speedMps": 0, "battery": 80, "at": startTime}
	replaceProperty := func(name string, value any) testserver.JSON {
		return lo.Assign(valid, testserver.JSON{"at": startTime.Add(-time.Minute)}, testserver.JSON{name: value})
	}
	testCases := map[string]struct {
		ping         any
		expectedCode api.PingRejectionCode
	}{
		"latitude above 90":    {replaceProperty("lat", 91), "invalid_position"},
		"longitude below -180": {replaceProperty("lng", -181), "invalid_position"},
		"null latitude":        {replaceProperty("lat", nil), "invalid_position"},
		"missing longitude":    {lo.OmitByKeys(valid, []string{"lng"}), "invalid_position"},
		"negative accuracy":    {replaceProperty("accuracyM", -1), "invalid_accuracy"},
		"121 s ahead":          {replaceProperty("at", startTime.Add(121*time.Second)), "in_future"},
		"31 days old":          {replaceProperty("at", startTime.Add(-31*day)), "expired"},
		"time not RFC 3339":    {replaceProperty("at", "yesterday"), "malformed"},
		"latitude as text":     {replaceProperty("lat", "38.9"), "malformed"},
		"null":                 {nil, "malformed"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			result := testserver.Decode[api.PingUploadResult](user.Post("/pings", testserver.JSON{"pings": []any{valid, testCase.ping}}))

			require.Equal(t, []api.PingRejection{{Index: 1, Code: testCase.expectedCode}}, result.Rejected)
			require.Equal(t, []geo.Point{home}, listHistory(t, server, user))
		})
	}
}

func TestUploadOfOver1000PingsIsRefused(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Maya")

	refusal := user.Post("/pings", testserver.JSON{"pings": make([]api.Ping, 1001)}).RequireError(http.StatusBadRequest, "invalid_request")

	require.Equal(t, "Send at most 1,000 locations at a time.", refusal.Message)
}

func TestFuturePingDoesNotHoldPin(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Maya")
	user.Post("/pings", testserver.JSON{"pings": []api.Ping{newPing(home, -365*day)}}).RequireSuccess()

	server.SendPing(user, school)

	require.Equal(t, new(38.92), user.FindOnMap(user).Lat)
}

func TestLatePingJoinsHistoryWithoutMovingPin(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Maya")

	server.UploadPings(user, newPing(school, 0))
	server.UploadPings(user, newPing(home, 5*time.Minute))

	require.Equal(t, new(38.92), user.FindOnMap(user).Lat)
	require.Equal(t, []geo.Point{home, school}, listHistory(t, server, user))
}

func TestRepeatedUploadIsStoredOnceAndWithoutItsOutlier(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Maya")

	for range 2 {
		server.UploadPings(user, newPing(home, 20*time.Second), newPing(outlier, 10*time.Second), newPing(home, time.Nanosecond))
	}

	require.Equal(t, []geo.Point{home, home}, listHistory(t, server, user))
}

func TestFilterRecoversFromBadFirstFixAcrossRequests(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Maya")

	server.UploadPings(user, newPing(outlier, 20*time.Second))
	server.UploadPings(user, newPing(home, 10*time.Second))
	server.UploadPings(user, newPing(home, 0))

	require.Equal(t, new(38.9), user.FindOnMap(user).Lat)
}

func TestConcurrentUploadsOfOneUserToTwoReplicasLoseNothing(t *testing.T) {
	t.Parallel()
	first := testserver.Start(t)
	second := testserver.Start(t, func(settings *config.Config, _ *app.Dependencies) { settings.Database = first.Config.Database })
	user := first.CreateUser("Maya")
	secondDevice := second.NewClient()
	secondDevice.Token = user.Token
	devices := []*testserver.Client{&user.Client, secondDevice}

	var uploads sync.WaitGroup
	for deviceIndex, device := range devices {
		uploads.Go(func() {
			for ageS := 98 + deviceIndex; ageS >= 0; ageS -= 2 {
				device.Post("/pings", testserver.JSON{"pings": []api.Ping{newPing(home, time.Duration(ageS)*time.Second)}}).RequireSuccess()
			}
		})
	}
	uploads.Wait()

	require.Len(t, listHistory(t, first, user), 100)
	require.Equal(t, &startTime, user.FindOnMap(user).At)
}

func TestDeletionInProgressFailsOnlyItsOwnUpload(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	deleted, other := server.CreateUser("Dana"), server.CreateUser("Maya")
	deletion := server.App.DB.WithContext(t.Context()).Begin()
	defer deletion.Rollback()
	require.NoError(t, deletion.Exec("DELETE FROM users WHERE id = ?", deleted.ID).Error)

	var response testserver.Response
	var upload sync.WaitGroup
	upload.Go(func() { response = deleted.Post("/pings", testserver.JSON{"pings": []api.Ping{newPing(home, 0)}}) })
	server.SendPing(other, school)
	upload.Wait()

	response.RequireError(http.StatusServiceUnavailable, "write_conflict")
	require.Equal(t, []geo.Point{school}, listHistory(t, server, other))
}

func TestRetentionDeletesPingsOlderThan30Days(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Maya")
	server.UploadPings(user, newPing(home, 30*day), newPing(school, 30*day-time.Hour))

	server.AdvanceTime(time.Hour)
	server.RunJob("expire-pings")

	require.Equal(t, []geo.Point{school}, listHistory(t, server, user))
}

func TestRetentionDeletesLatestFixOlderThan30Days(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Maya")
	server.UploadPings(user, newPing(school, 30*day))

	server.AdvanceTime(time.Hour)
	server.RunJob("expire-pings")

	require.Equal(t, &api.MapMember{UserID: user.ID, Status: "unknown"}, user.FindOnMap(user))
}

func TestRetentionCoversAUserWithoutALatestFix(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Maya")
	user.SetPaused(true)
	server.UploadPings(user, newPing(school, 30*day))
	user.SetPaused(false)

	server.AdvanceTime(time.Hour)
	server.RunJob("expire-pings")

	require.Empty(t, listHistory(t, server, user))
}

func TestNonIntegerBatteryAndNullHeadingDoNotRejectAPing(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Maya")
	at := startTime
	for battery, expected := range map[string]*int{"80.0": new(80), "79.6": new(80), "0.0": new(0), "0.85": nil, "null": nil} {
		at = at.Add(time.Second)
		ping := testserver.JSON{"lat": 38.9, "lng": -77.03, "accuracyM": 5, "speedMps": 0, "heading": nil, "battery": json.RawMessage(battery), "at": at}

		result := testserver.Decode[api.PingUploadResult](user.Post("/pings", testserver.JSON{"pings": []any{ping}}))

		require.Empty(t, result.Rejected, battery)
		require.Equal(t, expected, user.FindOnMap(user).Battery, battery)
	}
}

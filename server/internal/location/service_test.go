package location_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/testserver"
)

func TestStatus(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		ping     api.Ping
		expected api.MemberStatus
	}{
		"is home within the radius":     {newPing(geo.ComputeDestination(home, 0, 149), 0), "home"},
		"is away beyond the radius":     {newPing(geo.ComputeDestination(home, 0, 151), 0), "away"},
		"is fresh at 15 min":            {newPing(home, 15*time.Minute), "home"},
		"is stale beyond 15 min":        {newPing(home, 15*time.Minute+time.Second), "stale"},
		"is stale if uploaded 8 h late": {newPing(home, 8*time.Hour), "stale"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t)
			user := server.CreateUser("Maya")
			user.SetHome(home)

			server.UploadPings(user, testCase.ping)

			require.Equal(t, testCase.expected, user.FindOnMap(user).Status)
		})
	}
}

func TestDrivingStateSpansRequests(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Maya")

	var actual []api.MemberStatus
	for _, speedMps := range []float64{12, 12, -1, 12, 0, 0, 0, 0} {
		server.AdvanceTime(time.Minute)
		ping := testserver.NewPing(school, server.Clock.Now())
		ping.SpeedMps = speedMps
		server.UploadPings(user, ping)
		actual = append(actual, user.FindOnMap(user).Status)
	}

	require.Equal(t, []api.MemberStatus{"away", "driving", "driving", "driving", "driving", "driving", "driving", "away"}, actual)
}

func TestUnknownMeasurementsAreAbsent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Maya")

	server.UploadPings(user, api.Ping{Lat: 38.9, Lng: -77.03, AccuracyM: 65, SpeedMps: -1, Heading: new(-1.0), Battery: -1, At: startTime})

	expected := &api.MapMember{UserID: user.ID, Status: "away", Lat: new(38.9), Lng: new(-77.03), AccuracyM: new(65.0), At: &startTime}
	require.Equal(t, expected, user.FindOnMap(user))
}

func TestMemberScoreIsAbsentOnceStale(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(school, 400, 12))
	parent, teen := server.CreateFamily()
	teen.ShareWith(parent)
	server.SendPing(teen, school)
	require.Equal(t, new(8), parent.FindOnMap(teen).Score)

	server.AdvanceTime(16 * time.Minute)

	require.Nil(t, parent.FindOnMap(teen).Score)
}

func TestFreeTierHasOwnScoreButNoMemberScore(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(school, 400, 12))
	parent, teen := server.CreateUser("Dana"), server.CreateUser("Maya")
	testserver.CreateCircle(parent, teen)
	require.NoError(t, server.App.Sharing.OpenOverride(t.Context(), teen.ID, []uuid.UUID{parent.ID}))
	parentSocket, teenSocket := parent.OpenSocket(), teen.OpenSocket()

	server.SendPing(teen, school)

	require.Equal(t, new(8), testserver.ReadFrame[api.MapMember](teenSocket, "ping:update").Score)
	require.Nil(t, testserver.ReadFrame[api.MapMember](parentSocket, "ping:update").Score)
	require.Nil(t, parent.FindOnMap(teen).Score)
}

func TestViewerReceivesNewestFixAsFrame(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	parent, teen := server.CreateFamily()
	teen.ShareWith(parent)
	socket := parent.OpenSocket()

	server.SendDrivingPings(teen, school, 15)

	actual := testserver.ReadFrame[api.MapMember](socket, "ping:update")
	require.Equal(t, api.MemberStatusDriving, actual.Status)
	require.Equal(t, new(15.0), actual.SpeedMps)
	require.Equal(t, parent.FindOnMap(teen), &actual)
}

func TestLatePingSendsNoFrame(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	parent, teen := server.CreateFamily()
	teen.ShareWith(parent)
	server.SendPing(teen, school)
	socket := parent.OpenSocket()

	server.UploadPings(teen, newPing(home, 5*time.Minute))

	require.Empty(t, socket.DrainFrames("ping:update"))
}

func TestHiddenMemberHasNeitherFixNorHome(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	parent, teen := server.CreateFamily()
	teen.SetHome(home)
	server.SendPing(teen, school)

	members, err := server.App.Locations.ListVisibleMembers(t.Context(), parent.ID)

	require.NoError(t, err)
	require.Equal(t, location.Member{UserID: teen.ID, DisplayName: "Maya", Visibility: "hidden", Status: "hidden"}, members[1])
}

func TestBlockedListenerDoesNotDelayUploads(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Maya")
	service := location.NewService(server.App.DB, server.App.Sharing, server.Clock, server.App.Logger)
	service.AddListener("blocked", 0, func(context.Context, []location.Update) error {
		<-t.Context().Done()
		return nil
	})
	go func() { _ = service.RunListeners(t.Context()) }()

	for _, age := range []time.Duration{time.Minute, time.Second, 0} {
		_, err := service.RecordPings(t.Context(), user.ID, []location.Ping{{Point: home, At: startTime.Add(-age)}})
		require.NoError(t, err)
	}

	require.Len(t, listHistory(t, server, user), 3)
}

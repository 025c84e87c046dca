package sharing_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

var clinic = geo.Point{Lat: 38.93, Lng: -77.03}

// startPausedFamily returns a teen who shared a fix from school an hour ago and then paused.
func startPausedFamily(t *testing.T) (server *testserver.Server, parent, teen *testserver.User) {
	t.Helper()
	server = testserver.Start(t)
	parent, teen = server.CreateFamily()
	teen.ShareWith(parent)
	uploadPing(server, teen, school, time.Hour)
	teen.SetPaused(true)
	return server, parent, teen
}

func uploadPing(server *testserver.Server, user *testserver.User, point geo.Point, age time.Duration) {
	server.UploadPings(user, testserver.NewPing(point, server.Clock.Now().Add(-age)))
}

func TestResumingHidesAFixFromThePause(t *testing.T) {
	t.Parallel()
	server, parent, teen := startPausedFamily(t)
	uploadPing(server, teen, clinic, 5*time.Minute)
	teen.SetPaused(true) // A retry must not move the start of the pause.

	teen.SetPaused(false)

	require.Equal(t, &api.MapMember{UserID: teen.ID, Status: "unknown"}, parent.FindOnMap(teen))
}

func TestNoDepartureIsAnnouncedFromAPlaceVisitedDuringThePause(t *testing.T) {
	t.Parallel()
	server, parent, teen := startPausedFamily(t)
	parent.CreatePrivatePlace("Clinic", clinic)
	uploadPing(server, teen, clinic, 5*time.Minute)
	teen.SetPaused(false)

	uploadPing(server, teen, school, 0)

	require.Empty(t, server.ListPushes(parent, "departure"))
}

func TestResumingKeepsAFixFromBeforeThePause(t *testing.T) {
	t.Parallel()
	_, parent, teen := startPausedFamily(t)

	teen.SetPaused(false)

	require.Equal(t, new(38.92), parent.FindOnMap(teen).Lat)
}

func TestResumingKeepsACurrentFix(t *testing.T) {
	t.Parallel()
	server, parent, teen := startPausedFamily(t)
	uploadPing(server, teen, clinic, time.Minute)

	teen.SetPaused(false)

	require.Equal(t, new(38.93), parent.FindOnMap(teen).Lat)
}

func TestResumingKeepsAFixThatAnAlertNeeds(t *testing.T) {
	t.Parallel()
	for name, startAlert := range map[string]func(*testserver.User){
		"open SOS":         func(user *testserver.User) { user.RaiseSOS(nil) },
		"pending check-in": func(user *testserver.User) { user.CreateCheckIn(nil) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, parent, teen := startPausedFamily(t)
			uploadPing(server, teen, clinic, 5*time.Minute)
			startAlert(teen)

			teen.SetPaused(false)

			require.Equal(t, new(38.93), parent.FindOnMap(teen).Lat)
		})
	}
}

package doorbell_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/doorbell"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

const deviceID = "BELL0001"

var home = geo.Point{Lat: 38.9, Lng: -77.03}

func getPointSouthOfHome(distanceM float64) geo.Point {
	return geo.ComputeDestination(home, 180, distanceM)
}

// family is Dana, who has linked the doorbell and is far from Home, and Maya, who shares with her.
type family struct {
	*testserver.Server
	provider     *fake.DoorbellProvider
	parent, teen *testserver.User
}

func startFamily(t *testing.T) family {
	provider := &fake.DoorbellProvider{}
	server := testserver.Start(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.DoorbellProvider = provider })
	parent, teen := server.CreateFamily()
	parent.SetHome(home)
	teen.ShareWith(parent)
	server.SendPing(parent, getPointSouthOfHome(30_000))
	linkDoorbell(parent, deviceID).RequireSuccess()
	return family{Server: server, provider: provider, parent: parent, teen: teen}
}

func linkDoorbell(user *testserver.User, pairingCode string) testserver.Response {
	return user.Post("/doorbell", testserver.JSON{"pairingCode": pairingCode})
}

func listRings(user *testserver.User) []api.DoorbellRing {
	return testserver.Decode[api.DoorbellHistory](user.Get("/doorbell/rings")).Rings
}

func (f family) postEvent(event doorbell.RingEvent) testserver.Response {
	header, body := fake.SignDoorbellRing(event)
	return f.NewClient().Send(http.MethodPost, "/doorbell/webhook", header, body)
}

func (f family) newEvent() doorbell.RingEvent {
	return doorbell.RingEvent{ID: uuid.NewString(), DeviceID: deviceID, RangAt: f.Clock.Now()}
}

func (f family) ringDoorbell() {
	f.postEvent(f.newEvent()).RequireSuccess()
}

func (f family) getPushBody(viewer *testserver.User) string {
	return f.WaitForPush(viewer, "doorbell_ring").Body
}

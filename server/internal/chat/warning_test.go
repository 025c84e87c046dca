package chat_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

var downtown = geo.Point{Lat: 38.9, Lng: -77.03}

func (f family) listWarnings() []api.RecipientWarning {
	return testserver.Decode[api.ListRecipientWarnings200JSONResponse](f.dana.Get("/threads/" + f.threadID.String() + "/warnings")).Warnings
}

func (f family) sendMayasSpeed(speedMps float64) {
	f.AdvanceTime(time.Second)
	ping := testserver.JSON{"lat": downtown.Lat, "lng": downtown.Lng, "accuracyM": 5, "speedMps": speedMps, "battery": 80, "at": f.Clock.Now()}
	f.maya.Post("/pings", testserver.JSON{"pings": []any{ping}}).RequireSuccess()
}

func (f family) holdMessage() api.Message {
	f.maya.ShareWith(f.dana)
	f.sendMayasSpeed(12)
	return f.dana.SendMessage(f.threadID, testserver.JSON{"body": "Buy milk", "holdWhileDriving": true})
}

func (f family) listBodiesAfterRelease() []string {
	f.RunJob("release-held-messages")
	return listBodies(getPage(f.maya, f.threadID, "").Messages)
}

func TestOnePingAt12MpsWarnsOfDriving(t *testing.T) {
	f := startFamily(t)
	f.maya.ShareWith(f.dana)

	f.sendMayasSpeed(12)

	require.Equal(t, []api.RecipientWarning{{UserID: f.maya.ID, DisplayName: "Maya", Reason: "driving"}}, f.listWarnings())
}

func TestHighScoreWarns(t *testing.T) {
	f := startFamily(t)
	f.ImportIncidents(testserver.NewIncidents(downtown, 400, 12))
	f.maya.ShareWith(f.dana)

	f.sendMayasSpeed(0)

	require.Equal(t, []api.RecipientWarning{{UserID: f.maya.ID, DisplayName: "Maya", Reason: "high_score"}}, f.listWarnings())
}

func TestNoWarningWithoutAGrant(t *testing.T) {
	f := startFamily(t)

	f.sendMayasSpeed(12)

	require.Empty(t, f.listWarnings())
}

func TestNoWarningFromAStalePing(t *testing.T) {
	f := startFamily(t)
	f.maya.ShareWith(f.dana)
	f.sendMayasSpeed(12)

	f.AdvanceTime(16 * time.Minute)

	require.Empty(t, f.listWarnings())
}

func TestHeldMessageIsVisibleOnlyToItsSender(t *testing.T) {
	f := startFamily(t)

	f.holdMessage()

	require.Empty(t, f.listBodiesAfterRelease())
	require.Equal(t, []string{"Buy milk"}, listBodies(getPage(f.dana, f.threadID, "").HeldMessages))
}

func TestHeldMessageIsDeliveredWhenTheRecipientParks(t *testing.T) {
	f := startFamily(t)
	f.holdMessage()

	f.sendMayasSpeed(0)

	require.Equal(t, []string{"Buy milk"}, f.listBodiesAfterRelease())
}

func TestHeldMessageIsDeliveredAfterAnHourOfDriving(t *testing.T) {
	f := startFamily(t)
	f.holdMessage()

	for range 6 {
		f.AdvanceTime(10 * time.Minute)
		f.sendMayasSpeed(12)
	}

	require.Equal(t, []string{"Buy milk"}, f.listBodiesAfterRelease())
}

func TestSendingAHeldMessageAgainDeliversIt(t *testing.T) {
	f := startFamily(t)
	held := f.holdMessage()

	require.EqualValues(t, 2, f.dana.SendMessage(f.threadID, testserver.JSON{"id": held.ID}).Sequence)
}

func TestDeletedHeldMessageIsNeverDelivered(t *testing.T) {
	f := startFamily(t)
	f.dana.Delete("/messages/" + f.holdMessage().ID.String()).RequireSuccess()

	f.sendMayasSpeed(0)

	require.Empty(t, f.listBodiesAfterRelease())
}

func TestHoldRevealsNoDriveWithoutAGrant(t *testing.T) {
	f := startFamily(t)
	f.sendMayasSpeed(12)

	message := f.dana.SendMessage(f.threadID, testserver.JSON{"body": "Buy milk", "holdWhileDriving": true})

	require.EqualValues(t, 1, message.Sequence)
}

package storm_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/storm"
	"porchlight.app/server/internal/testserver"
)

const tornadoAdvice = "Shelter now on the lowest floor, away from windows."

func (f family) listPushBodies(user *testserver.User) []string {
	return lo.Map(f.ListPushes(user, "storm"), func(push notification.Push, _ int) string { return push.Body })
}

// publishMessage replaces the feed with one message whose polygon covers Washington.
func (f family) publishMessage(id, messageType, predecessorID string) {
	f.feed.OverrideBody(fake.AlertsPath, fmt.Appendf(nil, `{"features":[{
		"geometry":{"type":"Polygon","coordinates":[[[-78,38],[-76,38],[-76,40],[-78,40],[-78,38]]]},
		"properties":{"id":%q,"messageType":%q,"references":[{"identifier":%q}],"status":"Actual",
			"event":"Tornado Warning","severity":"Extreme","expires":"2026-06-10T17:00:00Z"}}]}`, id, messageType, predecessorID))
	f.RunJob(hazard.AlertsJob)
}

func TestFreeUserWithoutACircleIsWarned(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	user := f.CreateUser("Ruth")
	user.SetHome(tampa)
	f.SendPing(user, tampa)

	f.feed.PublishAlert(fake.Alert{Center: tampa})

	require.Equal(t, []string{tornadoAdvice + " You're in the warning area."}, f.listPushBodies(user))
}

func TestHazardOverHomeWarnsOnlyItsOwner(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.parent.ShareWith(f.teen)

	f.feed.PublishAlert(fake.Alert{Center: washington})

	require.Equal(t, []string{tornadoAdvice + " Home is in the warning area."}, f.listPushBodies(f.parent))
	require.Empty(t, f.listPushBodies(f.teen))
}

func TestViewerGetsOnePushForAllMembersInAHazard(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	sibling := f.CreateUser("Leo")
	sibling.Post("/circle/join", testserver.JSON{"inviteCode": testserver.Decode[testserver.JSON](f.parent.Get("/circle"))["inviteCode"]}).RequireSuccess()
	sibling.ShareWith(f.parent)
	f.SendPing(f.teen, tampa)
	f.SendPing(sibling, tampa)

	f.feed.PublishHurricane(tampa)

	require.Equal(t, []string{"Leo and Maya are in the forecast cone."}, f.listPushBodies(f.parent))
}

func TestPushSaysLastSeenOfAStalePosition(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.SendPing(f.teen, tampa)
	f.AdvanceTime(time.Hour)

	f.feed.PublishAlert(fake.Alert{Center: tampa})

	require.Equal(t, []string{"Maya was last seen in the warning area."}, f.listPushBodies(f.parent))
}

func TestHiddenMemberCausesNoPushToOthers(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.SendPing(f.teen, tampa)
	f.teen.StopSharingWith(f.parent)

	f.feed.PublishAlert(fake.Alert{Center: tampa})

	require.Empty(t, f.listPushBodies(f.parent))
	require.Len(t, f.listPushBodies(f.teen), 1)
}

func TestEnteringAHazardWarnsWithoutWaitingForARefresh(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.SendPing(f.teen, geo.ComputeDestination(tampa, 330, 2200))
	f.feed.PublishAlert(fake.Alert{Center: tampa})
	require.Empty(t, f.listPushBodies(f.teen))

	f.AdvanceTime(40 * time.Second)
	f.SendPing(f.teen, geo.ComputeDestination(tampa, 330, 1200))

	require.Equal(t, []string{tornadoAdvice + " You're in the warning area."}, f.listPushBodies(f.teen))
	require.Equal(t, []string{"Maya is in the warning area."}, f.listPushBodies(f.parent))
}

func TestAlertUpdateCancelGivesOneEntryThenNoneAndOnePush(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.publishMessage("first", "Alert", "")
	require.Len(t, getReport(f.parent).Features, 1)
	f.publishMessage("second", "Update", "first")
	require.Len(t, getReport(f.parent).Features, 1)
	f.publishMessage("third", "Cancel", "second")

	require.Empty(t, getReport(f.parent).Features)
	require.Len(t, f.listPushBodies(f.parent), 1)
}

func TestAnotherReplicaDoesNotRepeatAPush(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.feed.PublishAlert(fake.Alert{Center: washington})
	replica := &storm.Notifier{
		DB: f.App.DB, Hazards: f.App.Hazards, Locations: f.App.Locations, Sharing: f.App.Sharing,
		Notifications: f.App.Notifications, Hub: f.App.Hub, Clock: f.Clock,
	}

	require.NoError(t, replica.NotifyAllUsers(t.Context()))

	require.Len(t, f.listPushBodies(f.parent), 1)
}

func TestSecondHazardSendsItsOwnPush(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.feed.PublishAlert(fake.Alert{Center: washington, Event: "Tornado Watch", UsesZone: true})
	f.feed.PublishAlert(fake.Alert{Center: washington})

	require.Len(t, f.listPushBodies(f.parent), 2)
}

func TestOnlyAnImmediateThreatIsAnAlarm(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	for _, event := range []string{"Tornado Warning", "Tornado Watch", "Hurricane Warning"} {
		f.feed.PublishAlert(fake.Alert{Center: washington, Event: event})
	}

	alarmByTitle := lo.Associate(f.ListPushes(f.parent, "storm"), func(push notification.Push) (string, string) {
		return push.Title, push.Data["alarm"]
	})
	require.Equal(t, map[string]string{"Tornado Warning": "true", "Tornado Watch": "", "Hurricane Warning": ""}, alarmByTitle)
}

func TestAdvisoryIsListedWithoutAPush(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.feed.PublishAlert(fake.Alert{Center: washington, Event: "Frost Advisory", Severity: "Minor"})

	require.Equal(t, []string{"Frost Advisory"}, listFeatureNames(f.parent))
	require.Empty(t, f.listPushBodies(f.parent))
}

func TestCancellationMakesWarnedPhonesRefetch(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.publishMessage("first", "Alert", "")
	socket := f.parent.OpenSocket()

	f.publishMessage("second", "Cancel", "first")

	require.Equal(t, testserver.JSON{"resource": "storms"}, testserver.ReadFrame[testserver.JSON](socket, "resource:changed"))
}

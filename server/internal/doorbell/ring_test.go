package doorbell_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/testserver"
)

func getStatusAtNewestRing(viewer, subject *testserver.User) string {
	presence, _ := lo.Find(listRings(viewer)[0].Presences, func(presence api.DoorbellPresence) bool { return presence.UserID == subject.ID })
	return string(presence.Status)
}

func TestRepeatedDeliveriesGiveOneRingAndOnePushPerMember(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	event := family.newEvent()

	var deliveries sync.WaitGroup
	for range 4 {
		deliveries.Go(func() { family.postEvent(event).RequireSuccess() })
	}
	deliveries.Wait()

	require.Len(t, listRings(family.parent), 1)
	require.Len(t, family.ListPushes(family.parent, "doorbell_ring"), 1)
	require.Equal(t, "Dana's doorbell rang: Front door", family.WaitForPush(family.teen, "doorbell_ring").Title)
}

func TestRingWithAnotherEventsSignatureIsRefused(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	header, _ := fake.SignDoorbellRing(family.newEvent())
	_, body := fake.SignDoorbellRing(family.newEvent())

	family.parent.Send(http.MethodPost, "/doorbell/webhook", header, body).RequireError(http.StatusUnauthorized, "unverified_ring")

	require.Empty(t, listRings(family.parent))
}

func TestRingWithoutAnIDIsRefused(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	event := family.newEvent()
	event.ID = ""

	family.postEvent(event).RequireError(http.StatusBadRequest, "malformed_ring")
}

func TestRingFromBeforeTheLinkIsIgnored(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	event := family.newEvent()
	event.RangAt = event.RangAt.Add(-time.Hour)

	family.postEvent(event).RequireSuccess()

	require.Empty(t, listRings(family.parent))
}

func TestLateRingIsListedWithoutPresenceOrPush(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	event := family.newEvent()
	family.AdvanceTime(6 * time.Minute)
	family.SendPing(family.teen, home)

	family.postEvent(event).RequireSuccess()

	require.Equal(t, testserver.StartTime, listRings(family.parent)[0].RangAt.UTC())
	require.Equal(t, "unknown", getStatusAtNewestRing(family.parent, family.teen))
	require.Empty(t, family.ListPushes(family.parent, "doorbell_ring"))
}

func TestTwentyFirstRingInTenMinutesIsRefused(t *testing.T) {
	t.Parallel()
	family := startFamily(t)

	for range 20 {
		family.ringDoorbell()
	}

	family.postEvent(family.newEvent()).RequireError(http.StatusTooManyRequests, "rate_limited")
	require.Len(t, listRings(family.parent), 20)
}

func TestMutedMemberGetsHistoryButNoPush(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.teen.SetAlertEnabled("doorbell_ring", nil, false).RequireSuccess()

	family.ringDoorbell()

	require.Empty(t, family.ListPushes(family.teen, "doorbell_ring"))
	require.Len(t, listRings(family.teen), 1)
}

func TestWithdrawnGrantHidesPastPresence(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.SendPing(family.teen, home)
	family.ringDoorbell()
	require.Equal(t, "home", getStatusAtNewestRing(family.parent, family.teen))

	family.teen.StopSharingWith(family.parent)

	require.Equal(t, "unknown", getStatusAtNewestRing(family.parent, family.teen))
}

func TestLaterGrantDoesNotRevealPastPresence(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.teen.StopSharingWith(family.parent)
	family.SendPing(family.teen, home)
	family.ringDoorbell()

	family.teen.ShareWith(family.parent)

	require.Equal(t, "unknown", getStatusAtNewestRing(family.parent, family.teen))
}

func TestLeavingEndsHistoryInBothDirections(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.ringDoorbell()

	family.teen.Delete("/circle/members/" + family.teen.ID.String()).RequireSuccess()

	require.Empty(t, listRings(family.teen))
	require.Equal(t, []api.DoorbellPresence{{UserID: family.parent.ID, Status: "away"}}, listRings(family.parent)[0].Presences)
}

func TestNewMemberSeesNoEarlierRings(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	newMember := family.CreateUser("Sam")
	family.ringDoorbell()

	inviteCode := testserver.Decode[api.Circle](family.parent.Get("/circle")).InviteCode
	newMember.Post("/circle/join", testserver.JSON{"inviteCode": inviteCode}).RequireSuccess()

	require.Empty(t, listRings(newMember))
}

func TestRingsExpireAfterThirtyDays(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.ringDoorbell()
	require.NoError(t, family.App.DB.WithContext(t.Context()).Exec("UPDATE doorbell_rings SET rang_at = rang_at - interval '31 days'").Error)
	family.ringDoorbell()

	family.RunJob("expire-doorbell-rings")

	require.Len(t, listRings(family.parent), 1)
}

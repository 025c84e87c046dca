package memberalert_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

func (f *family) addViewer(name string) *testserver.User {
	viewer := f.CreateUser(name)
	inviteCode := testserver.Decode[api.Circle](f.parent.Get("/circle")).InviteCode
	viewer.Post("/circle/join", testserver.JSON{"inviteCode": inviteCode}).RequireSuccess()
	f.teen.ShareWith(viewer)
	return viewer
}

// newUpdate moves subject from one point to another in the minute before at.
func newUpdate(subject location.Snapshot, from, to geo.Point, at time.Time) location.Update {
	previousAt := at.Add(-time.Minute)
	subject.State = &location.State{Fix: location.Fix{Point: to, At: at, SpeedMps: new(1.0)}, SlowSince: &previousAt}
	return location.Update{Snapshot: subject, Previous: &location.State{Fix: location.Fix{Point: from, At: previousAt}}}
}

func TestHiddenMemberCausesNoAlert(t *testing.T) {
	t.Parallel()
	for name, hideTeen := range map[string]func(*family){
		"grant off": func(family *family) { family.teen.StopSharingWith(family.parent) },
		"paused":    func(family *family) { family.teen.SetPaused(true) },
		"no plan":   func(family *family) { family.SetCirclePlan(family.parent, plan.NoCirclePlan) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			family := startFamily(t)
			family.sendPings(street)

			hideTeen(family)
			family.sendPings(home, street)
			family.sendBatteryLevels(5)

			require.Empty(t, family.listAlertTitles(family.parent))
		})
	}
}

func TestRenewedGrantDoesNotReportEarlierMoves(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.sendPings(home)
	family.teen.StopSharingWith(family.parent)
	family.sendPings(street)

	family.teen.ShareWith(family.parent)
	family.sendPings(street)

	require.Empty(t, family.listAlertTitles(family.parent))
}

func TestPrivateSpotAlertsOnlyItsOwner(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	sibling := family.addViewer("Leo")
	family.teen.CreatePrivatePlace("Clinic", street)
	family.parent.CreatePrivatePlace("Skate park", school)

	family.sendPings(street, school)

	require.Equal(t, []string{"Maya arrived at Skate park"}, family.listAlertTitles(family.parent))
	require.Empty(t, family.listAlertTitles(sibling))
	require.Empty(t, family.listAlertTitles(family.teen))
}

func TestAnotherMembersHomeAlertsOnlyThatMember(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	grandmother := family.addViewer("Rosa")
	grandmother.SetHome(school)

	family.sendPings(street, school)

	require.Equal(t, []string{"Maya arrived at your home"}, family.listAlertTitles(grandmother))
	require.Empty(t, family.listAlertTitles(family.parent))
}

func TestSharedAddressAlertsOnce(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.parent.SetHome(getPointNorthOfHome(40))

	family.sendPings(street, getPointNorthOfHome(170), home)

	require.Equal(t, []string{"Maya arrived home"}, family.listAlertTitles(family.parent))
}

func TestSpotSavedByTwoMembersAlertsOnce(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.parent.CreateSharedPlace("School", school)
	family.teen.CreateSharedPlace("School", school)

	family.sendPings(street, school)

	require.Equal(t, []string{"Maya arrived at School"}, family.listAlertTitles(family.parent))
}

func TestEachSwitchSilencesOnlyItsAlert(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.parent.SetAlertEnabled("arrival", new(family.parent.CreateSharedPlace("School", school)), false).RequireSuccess()
	family.parent.SetAlertEnabled("departure", nil, false).RequireSuccess()
	family.parent.SetAlertEnabled("low_battery", nil, false).RequireSuccess()

	family.sendPings(home, street, school, street, home, street)
	family.sendBatteryLevels(5)

	require.Equal(t, []string{"Maya left School", "Maya arrived home"}, family.listAlertTitles(family.parent))
}

func TestMutedMemberStillAlertsOtherViewers(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	sibling := family.addViewer("Leo")
	sibling.SetAlertEnabled("member", &family.teen.ID, false).RequireSuccess()

	family.sendPings(street, home)

	require.Empty(t, family.listAlertTitles(sibling))
	require.Equal(t, []string{"Maya arrived home"}, family.listAlertTitles(family.parent))
}

// A Notifier keeps nothing in memory, so each concurrent call is equivalent to another replica.
func TestReplicasThatSeeTheSameArrivalSendOneAlert(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.sendPings(street)
	subject := location.Snapshot{UserID: family.teen.ID, DisplayName: "Maya"}

	var replicas errgroup.Group
	for offsetS := range 6 {
		update := newUpdate(subject, street, home, testserver.StartTime.Add(time.Duration(offsetS)*time.Second))
		replicas.Go(func() error { return family.App.MemberAlerts.NotifyViewers(t.Context(), []location.Update{update}) })
	}

	require.NoError(t, replicas.Wait())
	require.Equal(t, []string{"Maya arrived home"}, family.listAlertTitles(family.parent))
}

func TestNextPingRecoversTheAlertsThatAKilledReplicaLost(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.parent.CreateSharedPlace("School", school)
	family.sendPings(home)
	// A Service without listeners commits a ping and processes it no further.
	killedReplica := location.NewService(family.App.DB, family.App.Sharing, family.Clock, family.App.Logger)
	lostPing := location.Ping{Point: school, At: family.pingTime.Add(time.Minute), Battery: 10}
	_, err := killedReplica.RecordPings(t.Context(), family.teen.ID, []location.Ping{lostPing})
	require.NoError(t, err)

	family.sendChangedPings(11*time.Minute, func(ping *api.Ping) { ping.Battery = 10 }, school)

	expected := []string{"Maya's phone is at 10%", "Maya left home", "Maya arrived at School"}
	require.Equal(t, expected, family.listAlertTitles(family.parent))
}

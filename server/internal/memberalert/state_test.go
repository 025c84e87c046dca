package memberalert_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

func TestRoundTripGivesOneAlertPerArrivalAndDeparture(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.parent.CreateSharedPlace("School", school)

	family.sendPings(home, street, street, school, school, street, home, home)

	expected := []string{"Maya left home", "Maya arrived at School", "Maya left School", "Maya arrived home"}
	require.Equal(t, expected, family.listAlertTitles(family.parent))
}

func TestFirstFixGivesNoAlert(t *testing.T) {
	t.Parallel()
	family := startFamily(t)

	family.sendPings(home, home)

	require.Empty(t, family.listAlertTitles(family.parent))
}

func TestLateUploadGivesNoAlertThenOrAfterward(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.pingTime = testserver.StartTime.Add(-8 * time.Hour)

	family.sendPings(street, home)
	family.SendPing(family.teen, home)

	require.Empty(t, family.listAlertTitles(family.parent))
}

func TestChangeDuringAGapIsNotReportedAsRecent(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.parent.CreateSharedPlace("School", school)
	family.pingTime = testserver.StartTime.Add(-time.Hour)

	family.sendPings(home)
	family.SendPing(family.teen, school)

	require.Equal(t, []string{"Maya is no longer home", "Maya is at School"}, family.listAlertTitles(family.parent))
}

func TestInaccurateFixesAroundTheBoundaryGiveNoAlert(t *testing.T) {
	t.Parallel()
	for name, origin := range map[string]geo.Point{"from inside": home, "from outside": street} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			family := startFamily(t)
			inner, outer := getPointNorthOfHome(140), getPointNorthOfHome(170)
			family.sendPings(origin)

			family.sendChangedPings(time.Minute, func(ping *api.Ping) { ping.AccuracyM = 100 }, inner, outer, inner, outer, inner)

			require.Empty(t, family.listAlertTitles(family.parent))
		})
	}
}

func TestAccurateFixesAroundTheBoundaryGiveNoAlert(t *testing.T) {
	t.Parallel()
	family := startFamily(t)

	family.sendPings(home, getPointNorthOfHome(170), getPointNorthOfHome(140), getPointNorthOfHome(170))

	require.Empty(t, family.listAlertTitles(family.parent))
}

func TestSingleDisplacedNetworkFixGivesNoAlert(t *testing.T) {
	t.Parallel()
	family := startFamily(t)

	family.sendPingsWithoutSpeed(home, school, home, home)

	require.Empty(t, family.listAlertTitles(family.parent))
}

func TestTwoAgreeingNetworkFixesGiveAnAlert(t *testing.T) {
	t.Parallel()
	family := startFamily(t)

	family.sendPingsWithoutSpeed(home, street, school)

	require.Equal(t, []string{"Maya left home"}, family.listAlertTitles(family.parent))
}

func TestMovingHomeGivesNoAlert(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.sendPings(home)

	family.teen.SetHome(school)
	family.sendPings(home)
	family.teen.SetHome(home)
	family.sendPings(home)

	require.Empty(t, family.listAlertTitles(family.parent))
}

func TestNewSpotAroundAMemberGivesOnlyTheDeparture(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.sendPings(school)

	family.parent.CreateSharedPlace("School", school)
	family.sendPings(school, street)

	require.Equal(t, []string{"Maya left School"}, family.listAlertTitles(family.parent))
}

func TestFirstFixAfterANewSpotCanBeAnArrival(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.sendPings(street)

	family.parent.CreateSharedPlace("School", school)
	family.sendPings(school)

	require.Equal(t, []string{"Maya arrived at School"}, family.listAlertTitles(family.parent))
}

func TestDrivingPastGivesNoAlert(t *testing.T) {
	t.Parallel()
	family := startFamily(t)

	family.sendFastPings(street, home, street)

	require.Empty(t, family.listAlertTitles(family.parent))
}

func TestRedLightInsideAGeofenceGivesNoAlert(t *testing.T) {
	t.Parallel()
	family := startFamily(t)

	family.sendFastPings(street)
	family.sendPings(home, home, home)
	family.sendFastPings(street)

	require.Empty(t, family.listAlertTitles(family.parent))
}

func TestParkingForThreeMinutesIsAnArrival(t *testing.T) {
	t.Parallel()
	family := startFamily(t)

	family.sendFastPings(school, street, home)
	family.sendPings(home, home, home, home)

	require.Equal(t, []string{"Maya arrived home"}, family.listAlertTitles(family.parent))
}

func TestDrivingAwayIsADeparture(t *testing.T) {
	t.Parallel()
	family := startFamily(t)

	family.sendPings(home)
	family.sendFastPings(home, street)

	require.Equal(t, []string{"Maya left home"}, family.listAlertTitles(family.parent))
}

func TestLowBatteryAlertsOncePerDischarge(t *testing.T) {
	t.Parallel()
	family := startFamily(t)

	family.sendBatteryLevels(16, 15, 17, 14, -1, 3, 24, 10, 25, 12)

	require.Equal(t, []string{"Maya's phone is at 15%", "Maya's phone is at 12%"}, family.listAlertTitles(family.parent))
}

func TestLowBatteryWaitsForAFreshFix(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.pingTime = testserver.StartTime.Add(-time.Hour)

	family.sendBatteryLevels(14)
	family.pingTime = testserver.StartTime
	family.sendBatteryLevels(6)

	require.Equal(t, []string{"Maya's phone is at 6%"}, family.listAlertTitles(family.parent))
}

package doorbell_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/testserver"
)

func TestPushDescribesPresence(t *testing.T) {
	t.Parallel()
	// sendWalk moves Maya between two distances in the minute that ended age ago.
	sendWalk := func(fromM, toM float64, age time.Duration) func(family) {
		return func(f family) {
			at := testserver.StartTime.Add(-age)
			f.UploadPings(f.teen, testserver.NewPing(getPointSouthOfHome(fromM), at.Add(-time.Minute)), testserver.NewPing(getPointSouthOfHome(toM), at))
		}
	}
	sendNorthboundDrive := func(distanceM float64) func(family) {
		return func(f family) { f.SendDrivingPings(f.teen, getPointSouthOfHome(distanceM), 13) }
	}
	sendCoarseFix := func(f family) {
		ping := testserver.NewPing(getPointSouthOfHome(600), testserver.StartTime)
		ping.AccuracyM = 1000
		f.UploadPings(f.teen, ping)
	}
	for name, testCase := range map[string]struct {
		moveTeen func(family)
		expected string
	}{
		"at Home":                    {sendWalk(0, 0, 14*time.Minute), "Home: Maya."},
		"stale at Home":              {sendWalk(0, 0, 16*time.Minute), "Unknown: Maya."},
		"without a fix":              {func(family) {}, "Unknown: Maya."},
		"possibly at Home":           {sendCoarseFix, "Unknown: Maya."},
		"stationary nearby":          {sendWalk(310, 300, 0), "Nobody is home."},
		"walking toward Home":        {sendWalk(380, 300, 0), "Nobody is home. Nearly home: Maya (5 min)."},
		"walking away":               {sendWalk(300, 380, 0), "Nobody is home."},
		"a 16 min walk away":         {sendWalk(1080, 1000, 0), "Nobody is home."},
		"silent for the whole walk":  {sendWalk(380, 300, 10*time.Minute), "Unknown: Maya."},
		"driving toward Home":        {sendNorthboundDrive(3600), "Nobody is home. Nearly home: Maya (6 min)."},
		"a 12 min drive away":        {sendNorthboundDrive(7200), "Nobody is home."},
		"driving after passing Home": {sendNorthboundDrive(-300), "Nobody is home."},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			family := startFamily(t)
			testCase.moveTeen(family)

			family.ringDoorbell()

			require.Equal(t, testCase.expected, family.getPushBody(family.parent))
		})
	}
}

func TestDriversTimeFollowsTheRoads(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	grid := family.ImportRoadGrid(home)
	family.parent.SetHome(grid.GetPoint(10, 5))
	ping := testserver.NewPing(grid.GetPoint(0, 5), testserver.StartTime)
	ping.SpeedMps, ping.Heading = 25, new(90.0)
	family.UploadPings(family.teen, ping)

	family.ringDoorbell()

	require.Equal(t, "Nobody is home. Nearly home: Maya (5 min).", family.getPushBody(family.parent))
}

func TestHiddenMemberIsUnknownWhereverTheyAre(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.UploadPings(family.teen, testserver.NewPing(getPointSouthOfHome(2000), testserver.StartTime.Add(-time.Minute)))

	family.teen.SetPaused(true)
	family.ringDoorbell()
	require.Equal(t, "Unknown: Maya.", family.getPushBody(family.parent))

	family.teen.StopSharingWith(family.parent)
	family.teen.SetPaused(false)
	family.SendPing(family.teen, home)
	family.ringDoorbell()
	require.Equal(t, "Unknown: Maya.", family.getPushBody(family.parent))
}

func TestPresenceNeedsTheOwnersGrant(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.SendPing(family.teen, home)

	family.ringDoorbell()
	require.Equal(t, "Unknown: Dana, you.", family.getPushBody(family.teen))

	family.parent.ShareWith(family.teen)
	family.ringDoorbell()
	require.Equal(t, "Home: you.", family.getPushBody(family.teen))
}

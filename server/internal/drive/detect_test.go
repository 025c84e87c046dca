package drive

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/location/locationtest"
)

var (
	origin    = geo.Point{Lat: 38.9, Lng: -77.03}
	startTime = time.Date(2026, time.June, 10, 12, 0, 0, 0, time.UTC)
)

func newTrack() *locationtest.Track { return locationtest.NewTrack(origin, startTime) }

func removeSpeeds(fixes []location.Fix) {
	for index := range fixes {
		fixes[index].SpeedMps = nil
	}
}

func detectOneDrive(t require.TestingT, fixes []location.Fix) Drive {
	drives := detectDrives(fixes)
	require.Len(t, drives, 1)
	return drives[0]
}

func TestDriveCount(t *testing.T) {
	const minute = time.Minute
	for name, testCase := range map[string]struct {
		track         *locationtest.Track
		expectedCount int
	}{
		"a run is no drive":                {newTrack().MoveNorth(4, 30*minute), 0},
		"exactly 7 m/s is no drive":        {newTrack().MoveNorth(7, 10*minute), 0},
		"50 s at speed is no drive":        {newTrack().MoveNorth(15, minute), 0},
		"60 s at speed is a drive":         {newTrack().MoveNorth(15, 70*time.Second), 1},
		"a flight is no drive":             {newTrack().MoveNorth(230, 30*minute), 0},
		"a red light does not end a drive": {newTrack().MoveNorth(15, 5*minute).StayFor(2*minute).MoveNorth(15, 5*minute), 1},
		"a jam does not end a drive":       {newTrack().MoveNorth(15, 5*minute).MoveNorth(4, 20*minute).MoveNorth(15, 5*minute), 1},
		"a 3 min stop ends a drive":        {newTrack().MoveNorth(15, 5*minute).StayFor(3*minute).MoveNorth(15, 5*minute), 2},
	} {
		t.Run(name, func(t *testing.T) {
			require.Len(t, detectDrives(testCase.track.Fixes), testCase.expectedCount)
		})
	}
}

func TestDriveExcludesTheTimeParked(t *testing.T) {
	track := newTrack().StayFor(time.Hour).MoveNorth(15, 10*time.Minute).StayFor(time.Hour)

	actual := detectOneDrive(t, track.Fixes)

	require.Equal(t, "13:00:10", actual.StartedAt.Format(time.TimeOnly))
	require.Equal(t, "13:10:00", actual.EndedAt.Format(time.TimeOnly))
}

func TestPathStartsWhereTheCarWasParked(t *testing.T) {
	actual := detectOneDrive(t, newTrack().MoveNorth(15, 10*time.Minute).Fixes)

	require.Equal(t, origin, actual.Path[0])
	require.InDelta(t, 9000, actual.DistanceM, 1)
}

func TestDriveContinuesThroughATunnel(t *testing.T) {
	fixes := slices.Delete(newTrack().MoveNorth(20, 20*time.Minute).Fixes, 30, 90)

	require.InDelta(t, 24_000, detectOneDrive(t, fixes).DistanceM, 1)
}

func TestSpeedIsDerivedWhenThePhoneReportsNone(t *testing.T) {
	fixes := newTrack().MoveNorth(15, 5*time.Minute).MoveNorth(25, time.Minute).MoveNorth(15, time.Minute).Fixes
	removeSpeeds(fixes)

	require.InDelta(t, 25, detectOneDrive(t, fixes).TopSpeedMps, 0.01)
}

func TestOneWrongPositionAddsNoDistance(t *testing.T) {
	fixes := newTrack().MoveNorth(15, 10*time.Minute).Fixes
	fixes[30].Point = geo.ComputeDestination(fixes[30].Point, 90, 2000)

	require.InDelta(t, 9000, detectOneDrive(t, fixes).DistanceM, 1)
}

func TestCoarseFixesMakeNoDrive(t *testing.T) {
	fixes := newTrack().MoveNorth(15, 10*time.Minute).Fixes
	for index := range fixes {
		fixes[index].AccuracyM = 1500
	}

	require.Empty(t, detectDrives(fixes))
}

func TestOneBadFixNeverRaisesTheTopSpeed(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		fixes := newTrack().MoveNorth(15, 10*time.Minute).Fixes
		if rapid.Bool().Draw(t, "hasNoSpeeds") {
			removeSpeeds(fixes)
		}
		badFix := &fixes[rapid.IntRange(0, len(fixes)-1).Draw(t, "index")]
		badFix.SpeedMps = rapid.Ptr(rapid.Float64Range(0, 350), true).Draw(t, "speedMps")
		badFix.Point = geo.ComputeDestination(badFix.Point,
			rapid.Float64Range(0, 360).Draw(t, "bearingDeg"), rapid.Float64Range(0, 3000).Draw(t, "errorM"))

		require.InDelta(t, 15, detectOneDrive(t, fixes).TopSpeedMps, 0.01)
	})
}

package insight

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location/locationtest"
)

func listStayMinutes(track *locationtest.Track) []int {
	return lo.Map(detectStays(track.Fixes), func(detected stay, _ int) int { return int(detected.endedAt.Sub(detected.startedAt).Minutes()) })
}

func TestStayNeedsTenMinutes(t *testing.T) {
	track := startAtHome().StayFor(9*time.Minute).MoveNorth(20, 5*time.Minute).StayFor(10*time.Minute).MoveNorth(20, 5*time.Minute)

	require.Equal(t, []int{10}, listStayMinutes(track))
}

func TestSlowWalkIsNoStay(t *testing.T) {
	require.Empty(t, listStayMinutes(startAtHome().MoveNorth(0.8, time.Hour)))
}

func TestOneOutlierDoesNotSplitAStay(t *testing.T) {
	track := startAtHome().StayFor(2 * time.Hour)
	track.Fixes[6].Point = office

	require.Equal(t, []int{120}, listStayMinutes(track))
}

func TestCoarseFixesDoNotSplitAStay(t *testing.T) {
	track := startAtHome().StayFor(2 * time.Hour)
	for index := 5; index < 8; index++ {
		track.Fixes[index].Point, track.Fixes[index].AccuracyM = office, 3000
	}

	require.Equal(t, []int{120}, listStayMinutes(track))
}

func TestHoursWithoutPingsSplitAStay(t *testing.T) {
	track := startAtHome().StayFor(time.Hour).JumpTo(home, getJuneTime(1, 15, 0)).StayFor(30 * time.Minute)

	require.Equal(t, []int{60, 30}, listStayMinutes(track))
}

func TestStayCanSpanTheAntimeridian(t *testing.T) {
	west, east := geo.Point{Lat: -16.8, Lng: 179.9999}, geo.Point{Lat: -16.8, Lng: -179.9999}
	track := locationtest.NewTrack(west, getJuneTime(1, 8, 0)).ArriveAt(east, getJuneTime(1, 8, 30)).StayFor(30 * time.Minute)

	require.Equal(t, []int{60}, listStayMinutes(track))
}

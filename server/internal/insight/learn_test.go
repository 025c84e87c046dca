package insight

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location/locationtest"
	"porchlight.app/server/internal/timezone"
)

var (
	home    = geo.Point{Lat: 38.9, Lng: -77.03}
	office  = geo.Point{Lat: 38.93, Lng: -77.03}
	newYork = lo.Must(timezone.Load("America/New_York"))
)

// June 1 is a Monday.
func getJuneTime(dayOfMonth, hour, minute int) time.Time {
	return time.Date(2026, time.June, dayOfMonth, hour, minute, 0, 0, newYork)
}

func startAtHome() *locationtest.Track { return locationtest.NewTrack(home, getJuneTime(1, 5, 0)) }

// visitOffice adds an hour at the office for each of arrivals.
func visitOffice(track *locationtest.Track, arrivals ...time.Time) *locationtest.Track {
	for _, at := range arrivals {
		track.ArriveAt(office, at).ArriveAt(home, at.Add(time.Hour))
	}
	return track
}

func listMornings(daysOfMonth ...int) []time.Time {
	return lo.Map(daysOfMonth, func(dayOfMonth, _ int) time.Time { return getJuneTime(dayOfMonth, 8, 30) })
}

func learnOffice(track *locationtest.Track) FrequentPlace {
	return lo.FindOrElse(learnPlaces(track.Fixes, newYork), FrequentPlace{}, func(place FrequentPlace) bool {
		return geo.ComputeDistanceM(place.Point, office) < 50
	})
}

func listMedianMinutes(place FrequentPlace) []int {
	return lo.Map(place.Routines, func(routine Routine, _ int) int { return routine.MedianMinute })
}

func TestPlaceNeedsFiveDays(t *testing.T) {
	require.Zero(t, learnOffice(visitOffice(startAtHome(), listMornings(1, 2, 3, 4)...)))
	require.Equal(t, 5, learnOffice(visitOffice(startAtHome(), listMornings(1, 2, 3, 4, 5)...)).DayCount)
}

func TestUninterruptedStayCountsEachOfItsDays(t *testing.T) {
	track := locationtest.NewTrack(office, getJuneTime(1, 12, 0)).StayUntil(getJuneTime(6, 12, 0))

	require.Equal(t, 6, learnOffice(track).DayCount)
}

func TestVisitsOnOneDayAreOneSample(t *testing.T) {
	arrivals := lo.Times(6, func(index int) time.Time { return getJuneTime(1, 8+2*index, 0) })

	require.Zero(t, learnOffice(visitOffice(startAtHome(), arrivals...)))
}

func TestNearbyStaysFormOnePlace(t *testing.T) {
	track := startAtHome()
	for index, at := range listMornings(1, 2, 3, 4, 5) {
		track.ArriveAt(geo.ComputeDestination(office, float64(72*index), 60), at).ArriveAt(home, at.Add(time.Hour))
	}

	require.Equal(t, 5, learnOffice(track).DayCount)
}

func TestRoutineIgnoresAnUnusualDay(t *testing.T) {
	track := visitOffice(startAtHome(), getJuneTime(1, 8, 20), getJuneTime(2, 8, 45), getJuneTime(3, 8, 30),
		getJuneTime(4, 8, 25), getJuneTime(5, 8, 35), getJuneTime(6, 14, 0))

	expected := Routine{MedianMinute: 8*60 + 30, LatestMinute: 8*60 + 45, Weekdays: []time.Weekday{1, 2, 3, 4, 5}, SampleCount: 5}
	require.Equal(t, []Routine{expected}, learnOffice(track).Routines)
}

func TestScatteredArrivalsGiveNoRoutine(t *testing.T) {
	arrivals := lo.Times(7, func(index int) time.Time { return getJuneTime(1+index, 7+2*index, 0) })

	actual := learnOffice(visitOffice(startAtHome(), arrivals...))

	require.Equal(t, 7, actual.DayCount)
	require.Empty(t, actual.Routines)
}

func TestPlaceCanHaveTwoRoutines(t *testing.T) {
	track := startAtHome()
	for _, at := range listMornings(1, 2, 3, 4, 5) {
		visitOffice(track, at, at.Add(7*time.Hour))
	}

	require.Equal(t, []int{8*60 + 30, 15*60 + 30}, listMedianMinutes(learnOffice(track)))
}

func TestArrivalsAroundMidnightFormOneRoutine(t *testing.T) {
	arrivals := lo.Times(5, func(index int) time.Time { return getJuneTime(1+index, 23, 45+10*index) })

	require.Equal(t, []int{24*60 + 5}, listMedianMinutes(learnOffice(visitOffice(startAtHome(), arrivals...))))
}

func TestPingsThatResumeAtAPlaceAreNoArrival(t *testing.T) {
	track := startAtHome()
	for _, at := range listMornings(1, 2, 3, 4, 5) {
		track.JumpTo(office, at).StayFor(time.Hour)
	}

	actual := learnOffice(track)

	require.Equal(t, 5, actual.DayCount)
	require.Empty(t, actual.Routines)
}

func TestRoutineExcludesAWeekdayThatIsUsuallySkipped(t *testing.T) {
	track := visitOffice(startAtHome(), listMornings(2, 4, 6, 9, 11, 16, 18)...).StayUntil(getJuneTime(22, 0, 0))

	require.Equal(t, []time.Weekday{time.Tuesday, time.Thursday}, learnOffice(track).Routines[0].Weekdays)
}

func TestArrivalThatIsStillDueTodayIsNotCountedAsSkipped(t *testing.T) {
	track := visitOffice(startAtHome(), listMornings(1, 2, 3, 4, 5)...).StayUntil(getJuneTime(8, 8, 50))

	require.Contains(t, learnOffice(track).Routines[0].Weekdays, time.Monday)
}

func TestUsualTimeKeepsItsClockTimeAcrossDaylightSaving(t *testing.T) {
	saturday, minute := splitTime(time.Date(2026, time.March, 7, 8, 30, 0, 0, newYork), newYork)

	require.Equal(t, "2026-03-08T08:30:00-04:00", saturday.addDays(1).getTime(minute).Format(time.RFC3339))
}

// The history has two drives of 45 minutes a day, for 30 days.
func BenchmarkLearnPlaces(b *testing.B) {
	track := startAtHome()
	for dayOfMonth := 1; dayOfMonth <= 30; dayOfMonth++ {
		track.StayUntil(getJuneTime(dayOfMonth, 8, 0)).MoveNorth(15, 45*time.Minute).JumpTo(office, getJuneTime(dayOfMonth, 8, 50))
		track.StayUntil(getJuneTime(dayOfMonth, 17, 0)).MoveNorth(15, 45*time.Minute).JumpTo(home, getJuneTime(dayOfMonth, 17, 50))
	}

	for b.Loop() {
		learnPlaces(track.Fixes, newYork)
	}
}

package insight

import (
	"cmp"
	"slices"
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
)

const (
	// MinSampleCount is the number of different days that a place or a routine needs.
	MinSampleCount = 5
	maxPlaceCount  = 20
	// The arrivals of one routine lie within this many minutes of each other.
	routineWindowMinutes = 90
)

// FrequentPlace is a cluster of stays. Its JSON form is stored.
type FrequentPlace struct {
	geo.Point
	DayCount int
	Routines []Routine // Earliest first.
}

// Routine is a recurring arrival. Its minutes count from midnight and exceed MinutesPerDay for an
// arrival between the next midnight and 04:00.
type Routine struct {
	MedianMinute int
	LatestMinute int
	Weekdays     []time.Weekday // Those on which it is more likely than not.
	SampleCount  int
}

type stayCluster struct {
	center geo.Point
	stays  []stay
}

type arrival struct {
	day    day
	minute int
}

// learnPlaces takes fixes in time order and returns the most visited place first.
func learnPlaces(fixes []location.Fix, zone *time.Location) []FrequentPlace {
	places := lo.FilterMap(clusterStays(detectStays(fixes)), func(cluster stayCluster, _ int) (FrequentPlace, bool) {
		place := FrequentPlace{
			Point:    cluster.center,
			DayCount: countDays(cluster.stays, zone),
			Routines: learnRoutines(cluster.stays, fixes, zone),
		}
		return place, place.DayCount >= MinSampleCount
	})
	slices.SortStableFunc(places, func(a, b FrequentPlace) int { return cmp.Compare(b.DayCount, a.DayCount) })
	return places[:min(len(places), maxPlaceCount)]
}

func clusterStays(stays []stay) (clusters []stayCluster) {
	for _, current := range stays {
		index := slices.IndexFunc(clusters, func(cluster stayCluster) bool {
			return geo.ComputeDistanceM(cluster.center, current.center) <= stayRadiusM
		})
		if index < 0 {
			clusters = append(clusters, stayCluster{center: current.center, stays: []stay{current}})
			continue
		}
		cluster := &clusters[index]
		cluster.stays = append(cluster.stays, current)
		cluster.center = updateCentroid(cluster.center, current.center, len(cluster.stays))
	}
	return clusters
}

// A stay counts on each day that it spans, since some people leave Home only rarely.
func countDays(stays []stay, zone *time.Location) int {
	days := map[day]bool{}
	for _, current := range stays {
		lastDay, _ := splitTime(current.endedAt, zone)
		for stayDay, _ := splitTime(current.startedAt, zone); !stayDay.date.After(lastDay.date); stayDay = stayDay.addDays(1) {
			days[stayDay] = true
		}
	}
	return len(days)
}

// A place can have several routines, such as a school's drop-off and pickup.
func learnRoutines(stays []stay, fixes []location.Fix, zone *time.Location) (routines []Routine) {
	arrivals := lo.FilterMap(stays, func(current stay, _ int) (arrival, bool) {
		arrivalDay, minute := splitTime(current.startedAt, zone)
		return arrival{day: arrivalDay, minute: minute}, current.isArrivalObserved
	})
	slices.SortFunc(arrivals, func(a, b arrival) int { return cmp.Compare(a.minute, b.minute) })

	for samples := findDensestWindow(arrivals); len(samples) >= MinSampleCount; samples = findDensestWindow(arrivals) {
		windowStart := samples[0].minute
		routines = append(routines, Routine{
			MedianMinute: samples[len(samples)/2].minute,
			LatestMinute: samples[len(samples)-1].minute,
			Weekdays:     listLikelyWeekdays(samples, listObservedDays(fixes, zone, windowStart)),
			SampleCount:  len(samples),
		})
		arrivals = slices.DeleteFunc(arrivals, func(other arrival) bool { return isInWindow(other.minute, windowStart) })
	}
	slices.SortFunc(routines, func(a, b Routine) int { return cmp.Compare(a.MedianMinute, b.MedianMinute) })
	return routines
}

// findDensestWindow returns each day's first arrival in the window that has the most days.
func findDensestWindow(arrivals []arrival) (densest []arrival) {
	for _, first := range arrivals {
		window := lo.Filter(arrivals, func(other arrival, _ int) bool { return isInWindow(other.minute, first.minute) })
		if samples := lo.UniqBy(window, func(other arrival) day { return other.day }); len(samples) > len(densest) {
			densest = samples
		}
	}
	return densest
}

func isInWindow(minute, windowStart int) bool {
	return minute >= windowStart && minute <= windowStart+routineWindowMinutes
}

// A day is no evidence against a routine if the window has no pings or is still open.
func listObservedDays(fixes []location.Fix, zone *time.Location, windowStart int) []day {
	latestAt := fixes[len(fixes)-1].At
	return lo.Uniq(lo.FilterMap(fixes, func(fix location.Fix, _ int) (day, bool) {
		fixDay, minute := splitTime(fix.At, zone)
		return fixDay, isInWindow(minute, windowStart) && latestAt.After(fixDay.getTime(windowStart+routineWindowMinutes))
	}))
}

func listLikelyWeekdays(samples []arrival, observedDays []day) (weekdays []time.Weekday) {
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		arrivalCount := lo.CountBy(samples, func(sample arrival) bool { return sample.day.date.Weekday() == weekday })
		observedCount := lo.CountBy(observedDays, func(observed day) bool { return observed.date.Weekday() == weekday })
		if 2*arrivalCount > observedCount {
			weekdays = append(weekdays, weekday)
		}
	}
	return weekdays
}

package crimecsv

import (
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/internal/crime"
)

const (
	// Clocks in western China and Alaska, the extremes, are three hours ahead of the sun.
	maxSolarTimeDifferenceH = 3.5
	// The recent window holds over 1% of even a 20-year export.
	minRecentShare = 0.005
)

// checkLongitude returns a warning if the incidents lie far outside their time zone, and otherwise "".
func checkLongitude(incidents []crime.Incident) string {
	lngs := lo.Map(incidents, func(incident crime.Incident, _ int) float64 { return incident.Lng })
	slices.Sort(lngs)
	medianLng := lngs[len(lngs)/2]
	_, offsetS := incidents[0].OccurredAt.Zone()
	if math.Abs(math.Remainder(medianLng/15-float64(offsetS)/3600, crime.HoursPerDay)) <= maxSolarTimeDifferenceH {
		return ""
	}
	return fmt.Sprintf("the median longitude %.2f is far from %s; check --time-zone, and whether the coordinates are swapped or lack their sign",
		medianLng, incidents[0].OccurredAt.Location())
}

// checkNewestDate returns a warning if a few rows are much newer than the rest, and otherwise "".
// One mistyped date can move crime.RecentWindow past all other incidents, which makes every score low.
func checkNewestDate(incidents []crime.Incident) string {
	newestAt := lo.LatestBy(incidents, func(incident crime.Incident) time.Time { return incident.OccurredAt }).OccurredAt
	recentCount := lo.CountBy(incidents, func(incident crime.Incident) bool { return newestAt.Sub(incident.OccurredAt) < crime.RecentWindow })
	if float64(recentCount) >= minRecentShare*float64(len(incidents)) {
		return ""
	}
	return fmt.Sprintf("scores will be too low, since the 90 days up to the newest date, %s, hold only %d of %d incidents; correct that date or remove those rows",
		newestAt.Format(time.DateOnly), recentCount, len(incidents))
}

package crimecsv

import (
	"github.com/samber/lo"

	"porchlight.app/server/internal/crime"
)

// Reports are fewest from 03:00 to 06:59: 5% to 10% of a city's, where a uniform day would have 17%.
const (
	maxPlausibleDawnShare = 0.12
	minProfileSize        = 500
)

// hasPlausibleHours reports true also for a file that is too small to judge.
func hasPlausibleHours(incidents []crime.Incident) bool {
	return len(incidents) < minProfileSize || computeDawnShare(incidents) <= maxPlausibleDawnShare
}

// isQuieterBeforeDawn demands a margin, so that noise cannot overrule a correct offset.
func isQuieterBeforeDawn(incidents, others []crime.Incident) bool {
	const maxShareRatio = 0.7
	return hasPlausibleHours(incidents) && computeDawnShare(incidents) <= maxShareRatio*computeDawnShare(others)
}

func computeDawnShare(incidents []crime.Incident) float64 {
	dawnCount := lo.CountBy(incidents, func(incident crime.Incident) bool {
		return incident.OccurredAt.Hour() >= 3 && incident.OccurredAt.Hour() < 7
	})
	return float64(dawnCount) / float64(len(incidents))
}

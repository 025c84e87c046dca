package demotown

import (
	"math/rand/v2"
	"time"

	"porchlight.app/server/internal/crime"
)

const incidentDayCount = 88

// incidentCluster is a normal distribution in space and in time of day.
type incidentCluster struct {
	center      offset
	spreadM     float64
	count       int
	peakHour    float64
	spreadHours float64
	types       []string // A repeated type is drawn more often.
}

var incidentClusters = []incidentCluster{
	// The bars downtown.
	{offset{50, 0}, 300, 800, 23, 2.2, []string{"Assault", "Assault", "Robbery", "Theft", "Theft", "Theft", "Vandalism"}},
	// The mall.
	{offset{1500, -1000}, 170, 190, 16, 2.5, []string{"Theft", "Theft", "Theft from vehicle"}},
	// The parking lots at the marina.
	{offset{-1900, 1250}, 200, 130, 2, 2, []string{"Theft from vehicle", "Theft from vehicle", "Vehicle theft", "Burglary"}},
	// The whole town.
	{offset{600, 0}, 2900, 620, 17, 5, []string{"Theft", "Theft", "Burglary", "Vandalism", "Theft from vehicle"}},
}

// generateIncidents returns incidents that end the day before now, in now's time zone.
func generateIncidents(random *rand.Rand, now time.Time) (incidents []crime.Incident) {
	for _, cluster := range incidentClusters {
		for range cluster.count {
			position := offset{
				cluster.center.x + cluster.spreadM*random.NormFloat64(),
				cluster.center.y + cluster.spreadM*random.NormFloat64(),
			}
			hour := int(cluster.peakHour+cluster.spreadHours*random.NormFloat64()+crime.HoursPerDay) % crime.HoursPerDay
			day := now.Day() - 1 - random.IntN(incidentDayCount)
			incident := crime.Incident{
				Point:      position.toPoint(townCenter),
				OccurredAt: time.Date(now.Year(), now.Month(), day, hour, random.IntN(60), 0, 0, now.Location()),
				Type:       cluster.types[random.IntN(len(cluster.types))],
			}
			if !isInSea(position) {
				incidents = append(incidents, incident)
			}
		}
	}
	return incidents
}

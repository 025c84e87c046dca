// Package risk computes the Worry Score, its advice and the crime heat map, in memory.
package risk

import (
	"math"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/hazard"
)

const (
	crimeWeight = 0.6
	hourWeight  = 0.25
	alertWeight = 0.15
	// The incident count at which the crime component is 0.5.
	halfSaturationCount = 100
	// Added to the peak hour's count, so that a few incidents cannot make an hour look dangerous.
	hourPriorCount = 2
)

var componentBySeverity = map[hazard.Severity]float64{hazard.Minor: 0.25, hazard.Moderate: 0.5, hazard.Severe: 0.75, hazard.Extreme: 1}

func computeCrimeComponent(incidentCount float64) float64 {
	return incidentCount / (incidentCount + halfSaturationCount)
}

func computeHourComponents(counts crime.HourlyCounts) (components [crime.HoursPerDay]float64) {
	var maxSmoothedCount float64
	for hour := range components {
		previousCount, nextCount := counts[(hour+crime.HoursPerDay-1)%crime.HoursPerDay], counts[(hour+1)%crime.HoursPerDay]
		components[hour] = float64(previousCount+2*counts[hour]+nextCount) / 4
		maxSmoothedCount = max(maxSmoothedCount, components[hour])
	}
	for hour := range components {
		components[hour] /= maxSmoothedCount + hourPriorCount
	}
	return components
}

func computeAlertComponent(alerts []*hazard.Hazard) (component float64) {
	for _, alert := range alerts {
		component = max(component, componentBySeverity[alert.Severity])
	}
	return component
}

func combineComponents(crimeComponent, hourComponent, alertComponent float64) int {
	return int(math.Round(1 + 9*(crimeWeight*crimeComponent+hourWeight*hourComponent+alertWeight*alertComponent)))
}

package routing

import (
	"math"
	"slices"

	"github.com/samber/lo"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/roadgraph"
)

const (
	crimeRadiusM = 250
	// A road with this many incidents nearby has the risk 0.5.
	halfRiskIncidentCount = 10
	// A road has too few incidents for a reliable count per hour. Half of the count at an hour is
	// therefore the whole day's, and half is extrapolated from the hours within this distance.
	hourWindowRadius = 2

	maxRiskLevel = math.MaxUint8
)

// riskLevels holds each link's crime risk, from 0 to maxRiskLevel.
type riskLevels []uint8

// crimeRisks is the crime near each link of a graph.
type crimeRisks struct {
	byHour      [crime.HoursPerDay]riskLevels
	minimum     riskLevels // Each link's lowest level of the day.
	isCovered   []bool
	hasCoverage bool
}

func computeCrimeRisks(graph *roadgraph.Graph, incidents *crime.Index) *crimeRisks {
	risks := &crimeRisks{isCovered: make([]bool, len(graph.Links))}
	for hour := range risks.byHour {
		risks.byHour[hour] = make(riskLevels, len(graph.Links))
	}
	for linkID, link := range graph.Links {
		samples := roadgraph.SampleLine(link.Points, crimeRadiusM)
		if !lo.EveryBy(samples, func(sample roadgraph.Sample) bool { return incidents.IsCovered(sample.Point) }) {
			continue
		}
		risks.isCovered[linkID], risks.hasCoverage = true, true
		var riskSums [crime.HoursPerDay]float64
		for _, sample := range samples {
			for hour, risk := range computeHourlyRisks(incidents.CountByHour(sample.Point, crimeRadiusM)) {
				riskSums[hour] += risk
			}
		}
		for hour, riskSum := range riskSums {
			risks.byHour[hour][linkID] = uint8(math.Round(maxRiskLevel * riskSum / float64(len(samples))))
		}
	}

	risks.minimum = slices.Repeat(riskLevels{maxRiskLevel}, len(graph.Links))
	for _, levels := range risks.byHour {
		if risks.hasCoverage {
			fillUncoveredLinks(levels, risks.isCovered)
		}
		for linkID, level := range levels {
			risks.minimum[linkID] = min(risks.minimum[linkID], level)
		}
	}
	return risks
}

func computeHourlyRisks(counts crime.HourlyCounts) (risks [crime.HoursPerDay]float64) {
	dailyCount := float64(counts.ComputeTotal())
	for hour := range risks {
		var windowCount int32
		for offset := -hourWindowRadius; offset <= hourWindowRadius; offset++ {
			windowCount += counts[(hour+offset+crime.HoursPerDay)%crime.HoursPerDay]
		}
		incidentCount := (dailyCount + float64(windowCount)*crime.HoursPerDay/(2*hourWindowRadius+1)) / 2
		risks[hour] = incidentCount / (incidentCount + halfRiskIncidentCount)
	}
	return risks
}

// fillUncoveredLinks gives them the median level, so that no route prefers a road for lack of data.
func fillUncoveredLinks(levels riskLevels, isCovered []bool) {
	coveredLevels := lo.Filter(levels, func(_ uint8, linkID int) bool { return isCovered[linkID] })
	slices.Sort(coveredLevels)
	for linkID := range levels {
		if !isCovered[linkID] {
			levels[linkID] = coveredLevels[len(coveredLevels)/2]
		}
	}
}

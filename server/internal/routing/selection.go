package routing

import (
	"cmp"
	"math"
	"slices"
	"sync"

	"porchlight.app/server/internal/roadgraph"
)

const (
	// A detour is offered only if it cuts the exposure to crime by at least this share.
	minExposureReduction = 0.01
	minCoverageForScore  = 0.5
)

// The most time that a route may take, as a multiple of Fastest's.
var detourLimits = map[Kind]float64{Safe: 1.2, Safest: 1.5}

// query is a request located on one region's graph.
type query struct {
	*router
	ends  *endpoints
	drive *conditions
}

// candidate is a path with the measures by which it is chosen.
type candidate struct {
	path     path
	etaS     int
	exposure float64 // The sum of seconds × crime risk.
	meanRisk float64 // Of crime and traffic, weighted by time.
	coverage float64 // The share of the time on roads with crime data.
}

// selectCandidates returns Fastest, Safe and Safest, which are the same pointer where identical,
// or nil if closures block every path.
func (q *query) selectCandidates(request Request) []*candidate {
	var found [weightLevelCount]*candidate
	var searches sync.WaitGroup
	if q.risks.hasCoverage && !request.IgnoresCrime {
		searches.Go(func() { found[safestLevel] = q.findCandidate(safestLevel) })
		searches.Go(func() { found[safeLevel] = q.findCandidate(safeLevel) })
	}
	found[fastestLevel] = q.findCandidate(fastestLevel)
	searches.Wait()
	if found[fastestLevel] == nil {
		return nil
	}
	if found[safeLevel] != nil && !found[safeLevel].isWithinLimit(found[fastestLevel], Safe, request) {
		found[mildLevel] = q.findCandidate(mildLevel)
	}

	candidates := slices.DeleteFunc(found[:], func(item *candidate) bool { return item == nil })
	// A search keeps one arrival per edge, so a slower start that meets a reopened road can win.
	fastest := slices.MinFunc(candidates, func(first, second *candidate) int { return cmp.Compare(first.etaS, second.etaS) })
	selected := []*candidate{fastest}
	for _, kind := range []Kind{Safe, Safest} {
		best := selected[len(selected)-1]
		for _, item := range candidates {
			if item.isWithinLimit(fastest, kind, request) && item.isSaferThan(best) {
				best = item
			}
		}
		selected = append(selected, best)
	}
	return selected
}

func (q *query) findCandidate(level weightLevel) *candidate {
	legs := q.findPath(q.ends, q.drive, level)
	if legs == nil {
		return nil
	}
	totalS := float64(legs.getDurationS())
	result := &candidate{path: legs, etaS: roundToInt(totalS)}
	for _, current := range legs {
		link, durationS := q.getEdge(current).Link, float64(current.endS-current.startS)
		result.exposure += durationS * float64(q.drive.getCrimeRisk(link))
		result.meanRisk += durationS * float64(current.risk) / totalS
		if q.risks.isCovered[link] {
			result.coverage += durationS / totalS
		}
	}
	return result
}

func (q *query) getEdge(current leg) *roadgraph.Edge {
	return &q.graph.Edges[current.edge]
}

func (c *candidate) isWithinLimit(fastest *candidate, kind Kind, request Request) bool {
	return float64(c.etaS) <= detourLimits[kind]*float64(fastest.etaS) || c.etaS <= fastest.etaS+request.AcceptedDetoursS[kind]
}

// Only two routes with scores can be compared.
func (c *candidate) isSaferThan(other *candidate) bool {
	return min(c.coverage, other.coverage) >= minCoverageForScore &&
		c.exposure < (1-minExposureReduction)*other.exposure && c.meanRisk <= other.meanRisk
}

// computeSafetyScore returns 11 minus the mean risk on a scale from 1 to 10.
func (c *candidate) computeSafetyScore() *int {
	if c.coverage < minCoverageForScore {
		return nil
	}
	return new(11 - roundToInt(1+9*c.meanRisk))
}

func roundToInt[T float32 | float64](value T) int {
	return int(math.Round(float64(value)))
}

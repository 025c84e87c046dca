package geocoding

import (
	"cmp"
	"slices"

	"porchlight.app/server/internal/geo"
)

const (
	maxResultCount = 10
	// OpenStreetMap often has both a node and a building for one address or business.
	duplicateDistanceM       = 75
	duplicateStreetDistanceM = 15_000
)

type rankedResult struct {
	Result
	rank  float64
	index *Index
}

// ranking keeps the best results without duplicates, best first.
type ranking struct{ results []rankedResult }

func (r *ranking) acceptsRank(rank float64) bool {
	return len(r.results) < maxResultCount || rank > r.results[maxResultCount-1].rank
}

func (r *ranking) addResult(result rankedResult) {
	if !r.acceptsRank(result.rank) {
		return
	}
	duplicateIndex := slices.IndexFunc(r.results, func(other rankedResult) bool { return isDuplicate(result.Result, other.Result) })
	if duplicateIndex < 0 {
		r.results = append(r.results, result)
	} else if result.rank > r.results[duplicateIndex].rank {
		r.results[duplicateIndex] = result
	}
	slices.SortStableFunc(r.results, func(a, b rankedResult) int { return cmp.Compare(b.rank, a.rank) })
	r.results = r.results[:min(len(r.results), maxResultCount)]
}

func isDuplicate(a, b Result) bool {
	if a.Kind != b.Kind || a.Name != b.Name {
		return false
	}
	distanceM := geo.ComputeDistanceM(a.Point, b.Point)
	return distanceM < duplicateDistanceM || (a.Kind == KindStreet && distanceM < duplicateStreetDistanceM)
}

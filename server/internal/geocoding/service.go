package geocoding

import (
	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
)

const (
	maxQueryWordCount = 12
	exactLabelRadiusM = 75
	maxLabelDistanceM = 1_000
)

// Service queries the indexes of all loaded regions.
type Service struct{ listIndexes func() []*Index }

// NewService calls listIndexes for each query, so it follows imports.
func NewService(listIndexes func() []*Index) *Service {
	return &Service{listIndexes: listIndexes}
}

// HasMapData reports whether any region has places to search.
func (s *Service) HasMapData() bool {
	return len(s.listIndexes()) > 0
}

// SearchPlaces returns the best matches of query. Among similar matches the nearest to origin, if
// it is not nil, comes first.
func (s *Service) SearchPlaces(query string, origin *geo.Point) []Result {
	words := splitWords(query)
	if len(words) == 0 {
		return nil
	}
	words = words[:min(len(words), maxQueryWordCount)]
	var best ranking
	for _, allowsExtraWords := range []bool{false, true} {
		for _, index := range s.listIndexes() {
			index.search(words, origin, allowsExtraWords, &best)
		}
		if len(best.results) > 0 {
			break
		}
	}
	return lo.Map(best.results, func(ranked rankedResult, _ int) Result { return ranked.Result })
}

// ReverseGeocode names point for users after the nearest address, intersection or street: "1625 P
// St NW", or "Near 1625 P St NW" beyond 75 m. It returns "" if there is none within 1 km.
func (s *Service) ReverseGeocode(point geo.Point) string {
	best := neighbor{distanceM: maxLabelDistanceM}
	for _, index := range s.listIndexes() {
		if nearest, isFound := index.labels.findNearest(point, best.distanceM); isFound {
			best = nearest
		}
	}
	if best.name != "" && best.distanceM > exactLabelRadiusM {
		return "Near " + best.name
	}
	return best.name
}

package geocoding

import (
	"strconv"

	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
)

const (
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
	words := parseQuery(query)
	if len(words) == 0 {
		return nil
	}
	if matches := s.searchIndexes(words, origin, false); len(matches) > 0 {
		return lo.Map(matches, func(match rankedResult, _ int) Result { return match.Result })
	}
	houseNumber, err := strconv.Atoi(words[0])
	return lo.Map(s.searchIndexes(words, origin, true), func(match rankedResult, _ int) Result {
		if err == nil && match.Kind == KindStreet {
			return match.index.moveToHouseNumber(match.Result, houseNumber)
		}
		return match.Result
	})
}

func (s *Service) searchIndexes(words []string, origin *geo.Point, allowsExtraWords bool) []rankedResult {
	var best ranking
	for _, index := range s.listIndexes() {
		index.search(words, origin, allowsExtraWords, &best)
	}
	return best.results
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

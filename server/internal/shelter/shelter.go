// Package shelter reads the open shelters of FEMA's National Shelter System.
package shelter

import (
	"cmp"
	"context"
	"slices"
	"time"

	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
)

// RefreshJob is the name of the scheduled job.
const RefreshJob = "feed:shelters"

const (
	refreshInterval = 10 * time.Minute
	nearbyRadiusM   = 160_000 // About a two-hour drive.
)

// Shelter is an open shelter. A false amenity means "not confirmed", since most records omit them.
type Shelter struct {
	ID                     string
	Name                   string
	Address                string
	Point                  geo.Point
	AllowsPets             bool
	IsWheelchairAccessible bool
}

// NearbyShelter is a Shelter with its great-circle distance.
type NearbyShelter struct {
	Shelter
	DistanceM float64
}

// Service answers from memory, without I/O.
type Service struct {
	source *feed.Source[[]Shelter, []Shelter]
}

// NewService registers the feed at layerURL. An empty URL leaves it not connected.
func NewService(ctx context.Context, feeds *feed.Registry, layerURL string) (*Service, error) {
	source, err := feed.Register(ctx, feeds, feed.Definition[[]Shelter, []Shelter]{
		Name:     RefreshJob,
		URL:      layerURL,
		Interval: refreshInterval,
		Read: func(ctx context.Context, _ []Shelter) ([]Shelter, error) {
			return readShelters(ctx, feeds.Client, layerURL)
		},
		BuildIndex: func(shelters []Shelter) []Shelter { return shelters },
	})
	return &Service{source: source}, err
}

// GetStatus returns the state and age of the feed.
func (s *Service) GetStatus() feed.Status {
	_, status := s.source.Get()
	return status
}

// FindNearby returns the shelters within driving distance of origin, nearest first.
func (s *Service) FindNearby(origin geo.Point) []NearbyShelter {
	shelters, _ := s.source.Get()
	var nearby []NearbyShelter
	for _, candidate := range shelters {
		if distanceM := geo.ComputeDistanceM(origin, candidate.Point); distanceM <= nearbyRadiusM {
			nearby = append(nearby, NearbyShelter{Shelter: candidate, DistanceM: distanceM})
		}
	}
	slices.SortStableFunc(nearby, func(first, second NearbyShelter) int { return cmp.Compare(first.DistanceM, second.DistanceM) })
	return nearby
}

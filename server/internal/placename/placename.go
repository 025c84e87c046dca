// Package placename names positions in the words that one user knows them by.
package placename

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/place"
)

// Resolver returns the name of a point, or "" where there is no map data.
type Resolver func(geo.Point) string

// Service creates resolvers.
type Service struct {
	Accounts  *account.Service
	Places    *place.Service
	Geocoding *geocoding.Service
}

// CreateResolver returns a Resolver that prefers userID's Home, then their smallest Spot, to the nearest address.
func (s *Service) CreateResolver(ctx context.Context, userID uuid.UUID) (Resolver, error) {
	user, err := s.Accounts.GetUser(ctx, userID)
	if err != nil {
		return nil, err
	}
	spots, err := s.Places.ListPlaces(ctx, userID)
	if err != nil {
		return nil, err
	}
	return func(point geo.Point) string {
		if home := user.Home(); home != nil && geo.ComputeDistanceM(*home, point) <= float64(user.HomeRadiusM) {
			return "Home"
		}
		containingSpots := lo.Filter(spots, func(spot place.Place, _ int) bool {
			return geo.ComputeDistanceM(spot.Point, point) <= float64(spot.RadiusM)
		})
		if len(containingSpots) > 0 {
			return lo.MinBy(containingSpots, func(a, b place.Place) bool { return a.RadiusM < b.RadiusM }).Name
		}
		return s.Geocoding.ReverseGeocode(point)
	}, nil
}

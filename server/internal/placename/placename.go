// Package placename names positions in the words that one user knows them by.
package placename

import (
	"context"

	"github.com/google/uuid"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
)

// Resolver returns the name of a point, or "" where there is no map data.
type Resolver func(geo.Point) string

// Service creates resolvers.
type Service struct {
	Accounts  *account.Service
	Geocoding *geocoding.Service
}

// CreateResolver returns a Resolver that prefers userID's Home to the nearest address.
func (s *Service) CreateResolver(ctx context.Context, userID uuid.UUID) (Resolver, error) {
	user, err := s.Accounts.GetUser(ctx, userID)
	if err != nil {
		return nil, err
	}
	return func(point geo.Point) string {
		if home := user.Home(); home != nil && geo.ComputeDistanceM(*home, point) <= float64(user.HomeRadiusM) {
			return "Home"
		}
		return s.Geocoding.ReverseGeocode(point)
	}, nil
}

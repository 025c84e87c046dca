// Package saveddata lets a user count and delete what they saved with a feature, on any plan. A
// downgrade keeps that data but locks the operations that list it.
package saveddata

import (
	"context"

	"github.com/google/uuid"

	"porchlight.app/server/internal/car"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/plan"
)

// The keys are the values of the contract's SavedDataFeature. Insights has its own opt-out.
var rowClauses = map[plan.Feature]string{
	plan.Spots:   "FROM places WHERE owner_id = ?",
	plan.Flights: "FROM flights WHERE user_id = ?",
	plan.Trips:   "FROM planned_trips WHERE user_id = ?",
	plan.Hikes:   "FROM hikes WHERE user_id = ?",
	plan.Car:     "FROM cars WHERE user_id = ?",
}

// Service counts and deletes saved data.
type Service struct {
	DB      *database.DB
	Circles *circle.Service
	Cars    *car.Service
}

// CountItems counts what userID saved with feature.
func (s *Service) CountItems(ctx context.Context, userID uuid.UUID, feature plan.Feature) (itemCount int, err error) {
	err = s.DB.WithContext(ctx).Raw("SELECT count(*) "+rowClauses[feature], userID).Scan(&itemCount).Error
	return itemCount, err
}

// DeleteItems deletes all that userID saved with feature.
func (s *Service) DeleteItems(ctx context.Context, userID uuid.UUID, feature plan.Feature) (err error) {
	if feature == plan.Car {
		err = s.Cars.UnlinkCar(ctx, userID)
	} else {
		err = s.DB.WithContext(ctx).Exec("DELETE "+rowClauses[feature], userID).Error
	}
	if err != nil {
		return err
	}
	// The circle shows shared places.
	return s.Circles.PublishResync(ctx, userID)
}

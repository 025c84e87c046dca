// Package place stores saved places, which users know as Spots.
package place

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/textutil"
)

const (
	maxPlacesPerUser = 30
	placesResource   = "places"
)

// The refusals of Service.
var (
	ErrNotFound      = apperror.New(apperror.NotFound, "place_not_found", "That Spot no longer exists.")
	ErrNotOwner      = apperror.New(apperror.Forbidden, "not_place_owner", "Only the person who saved this Spot can change it.")
	ErrTooManyPlaces = apperror.New(apperror.Conflict, "too_many_places", "You can save up to 30 Spots. Delete one first.")
)

// Place is a named circular area.
type Place struct {
	geo.Point
	ID       uuid.UUID
	OwnerID  uuid.UUID
	IsShared bool
	CircleID *uuid.UUID // The owner's circle if IsShared. SavePlace ignores it.
	Name     string
	RadiusM  int
}

// Service reads and changes places. Only its owner changes a place.
type Service struct {
	db      *database.DB
	store   store
	circles *circle.Service
}

// NewService returns a Service.
func NewService(db *database.DB, circles *circle.Service) *Service {
	return &Service{db: db, store: store{db: db}, circles: circles}
}

// ListPlaces returns viewerID's own places and those shared with their circle, by name.
func (s *Service) ListPlaces(ctx context.Context, viewerID uuid.UUID) ([]Place, error) {
	memberIDs, err := s.circles.ListMemberIDs(ctx, viewerID)
	if err != nil {
		return nil, err
	}
	return s.store.listVisiblePlaces(ctx, viewerID, memberIDs)
}

// GetPlace returns ErrNotFound unless viewerID can see placeID.
func (s *Service) GetPlace(ctx context.Context, viewerID, placeID uuid.UUID) (Place, error) {
	places, err := s.ListPlaces(ctx, viewerID)
	if err != nil {
		return Place{}, err
	}
	place, found := lo.Find(places, func(place Place) bool { return place.ID == placeID })
	if !found {
		return Place{}, ErrNotFound.WithDetail("the caller can see no place with id %s", placeID)
	}
	return place, nil
}

// SavePlace creates place, or replaces the owner's place that has its ID.
func (s *Service) SavePlace(ctx context.Context, place Place) error {
	place.Name = textutil.CollapseSpaces(place.Name)
	if !place.IsShared {
		return s.db.RunInTransaction(ctx, func(ctx context.Context) error { return s.upsertWithinLimit(ctx, place) })
	}
	// Without the lock, a concurrent departure could leave the place shared with the next circle.
	return s.circles.RunWithLockedCircle(ctx, place.OwnerID, func(ctx context.Context, _ circle.Circle) error {
		return s.upsertWithinLimit(ctx, place)
	})
}

// DeletePlace is idempotent.
func (s *Service) DeletePlace(ctx context.Context, userID, placeID uuid.UUID) error {
	places, err := s.ListPlaces(ctx, userID)
	if err != nil {
		return err
	}
	if lo.SomeBy(places, func(place Place) bool { return place.ID == placeID && place.OwnerID != userID }) {
		return ErrNotOwner.WithDetail("place %s has another owner", placeID)
	}
	if err := s.store.deletePlace(ctx, userID, placeID); err != nil {
		return err
	}
	return s.circles.PublishChange(ctx, placesResource, userID)
}

// UnsharePlaces makes every place of ownerID private. It is a circle.LeaveListener.
func (s *Service) UnsharePlaces(ctx context.Context, ownerID uuid.UUID) error {
	return s.store.unsharePlaces(ctx, ownerID)
}

func (s *Service) upsertWithinLimit(ctx context.Context, place Place) error {
	if err := s.db.LockUserScope(ctx, placesResource, place.OwnerID); err != nil {
		return err
	}
	otherCount, err := s.store.countOtherPlaces(ctx, place)
	if err != nil {
		return err
	}
	if otherCount >= maxPlacesPerUser {
		return ErrTooManyPlaces.WithDetail("the caller has %d places; the maximum is %d", otherCount, maxPlacesPerUser)
	}
	if err := s.store.upsertPlace(ctx, place); err != nil {
		return err
	}
	return s.circles.PublishChange(ctx, placesResource, place.OwnerID)
}

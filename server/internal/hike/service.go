// Package hike stores finished hikes. The phone records and measures them, since it must do so
// offline, and holds the return time as a check-in.
package hike

import (
	"context"
	"time"

	"github.com/google/uuid"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/realtime"
	"porchlight.app/server/internal/textutil"
)

const (
	maxHikesPerUser = 500
	// A phone whose clock was reset reports 1970, and its hike is still worth keeping.
	minYear, maxYear = 1970, 2100
)

// The refusals of Service.
var (
	ErrNotFound       = apperror.New(apperror.NotFound, "hike_not_found", "That hike is no longer available.")
	ErrTooMany        = apperror.New(apperror.Conflict, "too_many_hikes", "You have 500 saved hikes. Delete one to save another.")
	ErrYearOutOfRange = apperror.New(apperror.Invalid, "year_out_of_range", "That hike's date isn't valid. Check your phone's clock.").WithField("startedAt")
)

// Point is one position of a track. Its JSON form is stored.
type Point struct {
	AltitudeM *float64 `json:"altitudeM"`
	ElapsedS  int      `json:"elapsedS"`
	Lat       float64  `json:"lat"`
	Lng       float64  `json:"lng"`
}

// Hike is a row of hikes.
type Hike struct {
	UserID         uuid.UUID
	ID             uuid.UUID
	Name           string
	StartedAt      time.Time
	DurationS      int
	DistanceM      float64
	ElevationGainM *float64
	Points         []Point `gorm:"serializer:json"`
}

// Service saves, reads and deletes a user's own hikes.
type Service struct {
	db    *database.DB
	store store
	hub   *realtime.Hub
}

// NewService returns a Service.
func NewService(db *database.DB, hub *realtime.Hub) *Service {
	return &Service{db: db, store: store{db: db}, hub: hub}
}

// ListHikes returns userID's hikes without their Points, newest first.
func (s *Service) ListHikes(ctx context.Context, userID uuid.UUID) ([]Hike, error) {
	return s.store.listSummaries(ctx, userID)
}

// GetHike returns one of userID's hikes.
func (s *Service) GetHike(ctx context.Context, userID, id uuid.UUID) (Hike, error) {
	return s.store.getHike(ctx, userID, id)
}

// SaveHike stores hike unless its user has one with that ID.
func (s *Service) SaveHike(ctx context.Context, hike Hike) error {
	if year := hike.StartedAt.UTC().Year(); year < minYear || year > maxYear {
		return ErrYearOutOfRange.WithDetail("startedAt has the year %d; the range is %d to %d", year, minYear, maxYear)
	}
	hike.Name = textutil.CollapseSpaces(hike.Name)
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.db.LockUserScope(ctx, "hikes", hike.UserID); err != nil {
			return err
		}
		otherCount, err := s.store.countOtherHikes(ctx, hike.UserID, hike.ID)
		if err != nil {
			return err
		}
		if otherCount >= maxHikesPerUser {
			return ErrTooMany.WithDetail("the caller has %d hikes; the maximum is %d", otherCount, maxHikesPerUser)
		}
		s.hub.PublishChange(ctx, "hikes", hike.UserID)
		return s.store.insertIfAbsent(ctx, hike)
	})
}

// DeleteHike is idempotent.
func (s *Service) DeleteHike(ctx context.Context, userID, id uuid.UUID) error {
	if err := s.store.deleteHike(ctx, userID, id); err != nil {
		return err
	}
	s.hub.PublishChange(ctx, "hikes", userID)
	return nil
}

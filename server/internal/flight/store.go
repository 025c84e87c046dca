package flight

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

func (s store) listFlights(ctx context.Context, userID uuid.UUID) (flights []*Flight, err error) {
	err = s.db.WithContext(ctx).Where("user_id = ?", userID).Order("arrival_at, number").Find(&flights).Error
	return flights, err
}

func (s store) insertFlight(ctx context.Context, flight *Flight) error {
	return s.db.WithContext(ctx).Create(flight).Error
}

func (s store) updateFlight(ctx context.Context, flight *Flight) error {
	return s.db.WithContext(ctx).Select("*").Updates(flight).Error
}

func (s store) deleteFlight(ctx context.Context, userID, flightID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&Flight{}, "user_id = ? AND id = ?", userID, flightID).Error
}

func (s store) deleteArrivedBefore(ctx context.Context, cutoff time.Time) error {
	return s.db.WithContext(ctx).Delete(&Flight{}, "arrival_at < ?", cutoff).Error
}

// claimDueFlights postpones the due flights to retryAt, which stands unless their refresh succeeds.
func (s store) claimDueFlights(ctx context.Context, now, retryAt time.Time) (flights []*Flight, err error) {
	err = s.db.WithContext(ctx).Raw(`
		UPDATE flights SET next_refresh_at = ?
		WHERE id IN (SELECT id FROM flights WHERE next_refresh_at <= ? FOR UPDATE SKIP LOCKED)
		RETURNING *`, retryAt, now).Scan(&flights).Error
	return flights, err
}

func (s store) lockFlightsRefreshedBy(ctx context.Context, key Key, cutoff time.Time) (flights []*Flight, err error) {
	err = s.db.WithContext(ctx).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("number = ? AND date = ? AND refreshed_at <= ?", key.Number, key.Date, cutoff).Order("id").Find(&flights).Error
	return flights, err
}

func (s store) listUnpromptedFlights(ctx context.Context, from, to time.Time) (flights []*Flight, err error) {
	err = s.selectUnprompted(ctx).Where("arrival_at BETWEEN ? AND ?", from, to).Order("arrival_at").Find(&flights).Error
	return flights, err
}

// claimPrompt succeeds on one replica, and only while flight.ArrivalAt is current.
func (s store) claimPrompt(ctx context.Context, flight *Flight) (isClaimed bool, err error) {
	result := s.selectUnprompted(ctx).Where("id = ? AND arrival_at = ?", flight.ID, flight.ArrivalAt).
		Update("prompted_arrival_at", flight.ArrivalAt)
	return result.RowsAffected > 0, result.Error
}

func (s store) selectUnprompted(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Model(&Flight{}).Where("status IN ?", inboundStatuses).
		Where("prompted_arrival_at IS NULL OR arrival_at >= prompted_arrival_at + make_interval(secs => ?)", minRepromptDelay.Seconds())
}

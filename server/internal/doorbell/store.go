package doorbell

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/database"
)

type presenceRow struct {
	RingID    uuid.UUID
	ViewerID  uuid.UUID
	SubjectID uuid.UUID
	Status    Status
}

type store struct{ db *database.DB }

func (s store) listDoorbells(ctx context.Context, ownerIDs ...uuid.UUID) ([]Doorbell, error) {
	var doorbells []Doorbell
	err := s.db.WithContext(ctx).Where("owner_id IN ?", ownerIDs).Order("linked_at, owner_id").Find(&doorbells).Error
	return doorbells, err
}

// lockDoorbell returns nil if deviceID is not linked. An unlink waits for the transaction in ctx.
func (s store) lockDoorbell(ctx context.Context, deviceID string) (*Doorbell, error) {
	var doorbells []*Doorbell
	err := s.db.WithContext(ctx).Clauses(clause.Locking{Strength: "KEY SHARE"}).Where("device_id = ?", deviceID).Find(&doorbells).Error
	return lo.FirstOrEmpty(doorbells), err
}

func (s store) insertDoorbell(ctx context.Context, doorbell Doorbell) error {
	err := s.db.WithContext(ctx).Create(&doorbell).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrDeviceInUse.WithDetail("device %q is already linked", doorbell.DeviceID)
	}
	return err
}

// deleteDoorbell returns "" if ownerID has none.
func (s store) deleteDoorbell(ctx context.Context, ownerID uuid.UUID) (deviceID string, err error) {
	err = s.db.WithContext(ctx).Raw("DELETE FROM doorbells WHERE owner_id = ? RETURNING device_id", ownerID).Scan(&deviceID).Error
	return deviceID, err
}

func (s store) insertRing(ctx context.Context, ring Ring) (isNew bool, err error) {
	result := s.db.WithContext(ctx).Table("doorbell_rings").Clauses(clause.OnConflict{DoNothing: true}).Create(&ring)
	return result.RowsAffected > 0, result.Error
}

func (s store) insertPresences(ctx context.Context, viewerID uuid.UUID, ring Ring) error {
	rows := lo.Map(ring.Presences, func(presence Presence, _ int) presenceRow {
		return presenceRow{RingID: ring.ID, ViewerID: viewerID, SubjectID: presence.UserID, Status: presence.Status}
	})
	return s.db.WithContext(ctx).Table("doorbell_presences").Create(&rows).Error
}

// listRings omits the doorbells and the presences of anyone outside memberIDs.
func (s store) listRings(ctx context.Context, viewerID uuid.UUID, memberIDs []uuid.UUID) ([]Ring, error) {
	var rings []Ring
	err := s.db.WithContext(ctx).Table("doorbell_rings").
		Where("owner_id IN ? AND EXISTS (SELECT FROM doorbell_presences WHERE ring_id = id AND viewer_id = ?)", memberIDs, viewerID).
		Order("rang_at DESC, id").Limit(maxHistoryLength).
		Find(&rings).Error
	if err != nil {
		return nil, err
	}
	ringIDs := lo.Map(rings, func(ring Ring, _ int) uuid.UUID { return ring.ID })
	var rows []presenceRow
	err = s.db.WithContext(ctx).Table("doorbell_presences").
		Where("ring_id IN ? AND viewer_id = ? AND subject_id IN ?", ringIDs, viewerID, memberIDs).
		Find(&rows).Error
	presencesByRing := lo.GroupByMap(rows, func(row presenceRow) (uuid.UUID, Presence) {
		return row.RingID, Presence{UserID: row.SubjectID, Status: row.Status}
	})
	for index, ring := range rings {
		rings[index].Presences = presencesByRing[ring.ID]
	}
	return rings, err
}

func (s store) deleteRingsBefore(ctx context.Context, cutoff time.Time) error {
	return s.db.WithContext(ctx).Exec("DELETE FROM doorbell_rings WHERE rang_at < ?", cutoff).Error
}

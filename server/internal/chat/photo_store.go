package chat

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/filestore"
)

func (s store) insertPhoto(ctx context.Context, upload messagePhoto) (isInserted bool, err error) {
	result := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&upload)
	return result.RowsAffected > 0, result.Error
}

func (s store) getPhoto(ctx context.Context, message Message) (messagePhoto, error) {
	var upload messagePhoto
	err := s.db.WithContext(ctx).Take(&upload, "message_id = ? AND owner_id = ?", message.ID, message.SenderID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return upload, filestore.ErrFileNotFound.WithDetail("message %s has no uploaded photo", message.ID)
	}
	return upload, err
}

func (s store) deletePhoto(ctx context.Context, messageID uuid.UUID) ([]messagePhoto, error) {
	var uploads []messagePhoto
	err := s.db.WithContext(ctx).Clauses(clause.Returning{}).Delete(&uploads, "message_id = ?", messageID).Error
	return uploads, err
}

func (s store) deleteUnusedPhotos(ctx context.Context, uploadedBefore time.Time) ([]messagePhoto, error) {
	var uploads []messagePhoto
	err := s.db.WithContext(ctx).Clauses(clause.Returning{}).
		Where("uploaded_at < ?", uploadedBefore).
		Where("NOT EXISTS (SELECT FROM messages WHERE id = message_id AND kind = 'photo' AND NOT is_deleted)").
		Delete(&uploads).Error
	return uploads, err
}

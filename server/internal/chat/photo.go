package chat

import (
	"context"
	"errors"
	"io"
	"time"

	"github.com/google/uuid"

	"porchlight.app/server/internal/photo"
	"porchlight.app/server/internal/ratelimit"
)

const unusedPhotoLifetime = 24 * time.Hour

var (
	fullSize      = photo.Size{MaxSidePx: 2048}
	thumbnailSize = photo.Size{MaxSidePx: 720}
	uploadLimit   = ratelimit.Limit{Name: "message-photos", MaxCount: 300, Window: time.Hour}
)

// messagePhoto is a row of message_photos.
type messagePhoto struct {
	MessageID       uuid.UUID
	OwnerID         uuid.UUID
	FileID          uuid.UUID
	ThumbnailFileID uuid.UUID
	WidthPx         int
	HeightPx        int
	UploadedAt      time.Time
}

// UploadPhoto stores the photo of a message that ownerID is about to send. A repeated upload keeps
// the first photo.
func (s *Service) UploadPhoto(ctx context.Context, ownerID, messageID uuid.UUID, source io.Reader) error {
	if err := s.RateLimiter.CountAttempt(ctx, uploadLimit.ForSubject(ownerID.String())); err != nil {
		return err
	}
	images, err := photo.Reencode(ctx, source, fullSize, thumbnailSize)
	if err != nil {
		return err
	}
	full, thumbnail := images[0], images[1]
	upload := messagePhoto{
		MessageID:       messageID,
		OwnerID:         ownerID,
		FileID:          uuid.New(),
		ThumbnailFileID: uuid.New(),
		WidthPx:         full.WidthPx,
		HeightPx:        full.HeightPx,
		UploadedAt:      s.Clock.Now(),
	}
	// The row's foreign key makes a concurrent account deletion wait until the files exist.
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if isInserted, err := s.store.insertPhoto(ctx, upload); !isInserted {
			return err
		}
		return errors.Join(
			s.Files.WriteFile(ownerID, upload.FileID, full.JPEG),
			s.Files.WriteFile(ownerID, upload.ThumbnailFileID, thumbnail.JPEG),
		)
	})
}

// ReadPhoto returns the JPEG of a message that userID may read.
func (s *Service) ReadPhoto(ctx context.Context, userID, messageID uuid.UUID, isThumbnail bool) ([]byte, error) {
	_, message, err := s.getReadableMessage(ctx, userID, messageID)
	if err != nil {
		return nil, err
	}
	upload, err := s.store.getPhoto(ctx, message)
	if err != nil {
		return nil, err
	}
	if isThumbnail {
		return s.Files.ReadFile(upload.OwnerID, upload.ThumbnailFileID)
	}
	return s.Files.ReadFile(upload.OwnerID, upload.FileID)
}

// DeleteUnusedPhotos removes uploads whose message was never sent, or ended with its circle.
func (s *Service) DeleteUnusedPhotos(ctx context.Context) error {
	return s.deletePhotoFiles(s.store.deleteUnusedPhotos(ctx, s.Clock.Now().Add(-unusedPhotoLifetime)))
}

// deletePhotoFiles takes the result of a statement that deleted rows of message_photos.
func (s *Service) deletePhotoFiles(uploads []messagePhoto, err error) error {
	for _, upload := range uploads {
		err = errors.Join(err, s.Files.DeleteFile(upload.OwnerID, upload.FileID), s.Files.DeleteFile(upload.OwnerID, upload.ThumbnailFileID))
	}
	return err
}

package account

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"

	"porchlight.app/server/internal/photo"
)

// The largest avatar in the app is 96 points wide, on screens of up to 4 pixels per point.
var avatarSize = photo.Size{MaxSidePx: 384, IsSquare: true}

// SetAvatar stores source under a new ID, so clients may cache each ID indefinitely.
func (s *Service) SetAvatar(ctx context.Context, userID uuid.UUID, source io.Reader) error {
	photos, err := photo.Reencode(ctx, source, avatarSize)
	if err != nil {
		return err
	}
	avatarID := uuid.New()
	if err := s.files.WriteFile(userID, avatarID, photos[0].JPEG); err != nil {
		return err
	}
	if err := s.replaceAvatar(ctx, userID, &avatarID); err != nil {
		return errors.Join(err, s.files.DeleteFile(userID, avatarID))
	}
	return nil
}

// DeleteAvatar deletes userID's avatar, if any.
func (s *Service) DeleteAvatar(ctx context.Context, userID uuid.UUID) error {
	return s.replaceAvatar(ctx, userID, nil)
}

// ReadAvatar returns the JPEG of avatarID if it belongs to viewerID or to a member of their circle.
func (s *Service) ReadAvatar(ctx context.Context, viewerID, avatarID uuid.UUID) ([]byte, error) {
	memberIDs, err := s.circles.ListMemberIDs(ctx, viewerID)
	if err != nil {
		return nil, err
	}
	ownerID, err := s.store.findAvatarOwner(ctx, avatarID, memberIDs)
	if err != nil {
		return nil, err
	}
	return s.files.ReadFile(ownerID, avatarID)
}

// The row lock makes each of two concurrent uploads delete the file that it replaced.
func (s *Service) replaceAvatar(ctx context.Context, userID uuid.UUID, avatarID *uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		previous, err := s.store.lockUser(ctx, userID)
		if err != nil {
			return err
		}
		if err := s.store.updateColumns(ctx, userID, map[string]any{"avatar_id": avatarID}); err != nil {
			return err
		}
		if err := s.circles.PublishResync(ctx, userID); err != nil || previous.AvatarID == nil {
			return err
		}
		return s.files.DeleteFile(userID, *previous.AvatarID)
	})
}

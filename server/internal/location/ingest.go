package location

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/apperror"
)

const (
	maxCommitAttempts = 20
	retryDelayStep    = 5 * time.Millisecond
)

var errWriteConflict = apperror.New(apperror.Unavailable, "write_conflict", "We couldn't save your location. Trying again shortly.")

type upload struct {
	userID uuid.UUID
	fixes  []Fix
}

// RecordPings stores the valid ones of pings and returns after their commit. It is idempotent.
func (s *Service) RecordPings(ctx context.Context, userID uuid.UUID, pings []Ping) ([]Rejection, error) {
	fixes, rejections := validatePings(pings, s.clock.Now())
	if len(fixes) == 0 {
		return rejections, nil
	}
	for attempt := range maxCommitAttempts {
		uploadError, batchError := s.uploads[int(userID[0])%len(s.uploads)].Submit(ctx, upload{userID: userID, fixes: fixes})
		if batchError != nil {
			return nil, batchError
		}
		if !errors.Is(uploadError, errWriteConflict) {
			return rejections, uploadError
		}
		time.Sleep(time.Duration(attempt) * retryDelayStep)
	}
	return nil, errWriteConflict.WithDetail("user %s was written concurrently in each of %d attempts", userID, maxCommitAttempts)
}

// commitUploads serves any number of uploads with one read and one write, and returns one error
// or nil per upload. No lock is held between the two statements: the write skips a user whose
// state another replica changed meanwhile, and that user's uploads get errWriteConflict.
func (s *Service) commitUploads(ctx context.Context, uploads []upload) ([]error, error) {
	fixesByUser := make(map[uuid.UUID][]Fix, len(uploads))
	for _, item := range uploads {
		fixesByUser[item.userID] = append(fixesByUser[item.userID], item.fixes...)
	}
	snapshots, err := s.GetSnapshots(ctx, lo.Keys(fixesByUser))
	if err != nil {
		return nil, err
	}
	updates := lo.MapToSlice(snapshots, func(userID uuid.UUID, snapshot Snapshot) Update {
		return newUpdate(snapshot, fixesByUser[userID])
	})
	savedUserIDs, err := s.store.saveUpdates(ctx, updates)
	if err != nil {
		return nil, err
	}
	saved := lo.Keyify(savedUserIDs)
	s.notifyListeners(lo.Filter(updates, func(update Update, _ int) bool { return lo.HasKey(saved, update.UserID) }))

	return lo.Map(uploads, func(item upload, _ int) error {
		switch {
		case lo.HasKey(saved, item.userID):
			return nil
		case lo.HasKey(snapshots, item.userID):
			return errWriteConflict
		default:
			return account.ErrUserNotFound.WithDetail("user %s was deleted during the upload", item.userID)
		}
	}), nil
}

func newUpdate(snapshot Snapshot, fixes []Fix) Update {
	state, accepted := applyFixes(snapshot.State, fixes)
	update := Update{Snapshot: snapshot, Previous: snapshot.State, Fixes: accepted}
	update.State = &state
	update.version++
	return update
}

package chat

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/database"
)

type store struct{ db *database.DB }

type threadRow struct {
	ID       uuid.UUID
	CircleID uuid.UUID
	Kind     ThreadKind
}

// listThreads is the one query that authorizes chat: the user takes part in the thread and is a
// member of its circle now.
func (s store) listThreads(ctx context.Context, userID uuid.UUID, conditions ...any) ([]Thread, error) {
	var threads []Thread
	err := s.db.WithContext(ctx).
		Select("threads.id, kind, last_sequence, circles.name AS circle_name, viewer.user_id AS viewer_id, join_sequence").
		Joins("JOIN thread_participants viewer ON viewer.thread_id = threads.id").
		Joins("JOIN memberships ON memberships.user_id = viewer.user_id AND memberships.circle_id = threads.circle_id").
		Joins("JOIN circles ON circles.id = threads.circle_id").
		Where("viewer.user_id = ?", userID).
		Order("kind, threads.id").
		Find(&threads, conditions...).Error
	if err != nil || len(threads) == 0 {
		return nil, err
	}

	var participants []Participant
	threadIDs := lo.Map(threads, func(thread Thread, _ int) uuid.UUID { return thread.ID })
	err = s.db.WithContext(ctx).Table("thread_participants participant").
		Select("participant.*, display_name, memberships.user_id IS NOT NULL AS is_member").
		Joins("JOIN threads ON threads.id = thread_id").
		Joins("JOIN users ON users.id = participant.user_id").
		Joins("LEFT JOIN memberships ON memberships.user_id = participant.user_id AND memberships.circle_id = threads.circle_id").
		Where("thread_id IN ?", threadIDs).
		Order("display_name").
		Find(&participants).Error
	participantsByThread := lo.GroupBy(participants, func(participant Participant) uuid.UUID { return participant.ThreadID })
	for index, thread := range threads {
		threads[index].Participants = participantsByThread[thread.ID]
	}
	return threads, err
}

func (s store) getThread(ctx context.Context, userID, threadID uuid.UUID) (Thread, error) {
	threads, err := s.listThreads(ctx, userID, "threads.id = ?", threadID)
	if err != nil {
		return Thread{}, err
	}
	if len(threads) == 0 {
		return Thread{}, ErrThreadNotFound.WithDetail("the caller has no thread with id %s", threadID)
	}
	return threads[0], nil
}

func (s store) lockThread(ctx context.Context, threadID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("SELECT FROM threads WHERE id = ? FOR NO KEY UPDATE", threadID).Error
}

// joinThread creates thread if it is missing, and starts userID's history at its current end.
func (s store) joinThread(ctx context.Context, thread threadRow, userID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Table("threads").Clauses(clause.OnConflict{DoNothing: true}).Create(&thread).Error; err != nil {
		return err
	}
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO thread_participants (thread_id, user_id, join_sequence, read_sequence)
		SELECT id, ?, last_sequence, last_sequence FROM threads WHERE id = ? FOR NO KEY UPDATE
		ON CONFLICT (thread_id, user_id)
		DO UPDATE SET join_sequence = excluded.join_sequence, read_sequence = excluded.read_sequence`,
		userID, thread.ID).Error
}

func (s store) insertPeer(ctx context.Context, threadID, peerID uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(`
		INSERT INTO thread_participants (thread_id, user_id, join_sequence, read_sequence)
		VALUES (?, ?, 0, 0) ON CONFLICT DO NOTHING`,
		threadID, peerID).Error
}

func (s store) advanceReadSequence(ctx context.Context, thread Thread, sequence int64, readAt time.Time) (hasAdvanced bool, err error) {
	result := s.db.WithContext(ctx).Exec(`
		WITH advanced AS (
			UPDATE thread_participants SET read_sequence = ?
			WHERE thread_id = ? AND user_id = ? AND read_sequence < ?
			RETURNING thread_id, user_id, read_sequence
		)
		INSERT INTO read_receipts (thread_id, user_id, sequence, read_at) SELECT *, ? FROM advanced`,
		sequence, thread.ID, thread.ViewerID, sequence, readAt)
	return result.RowsAffected > 0, result.Error
}

func (s store) listReceipts(ctx context.Context, message Message, readerIDs []uuid.UUID) ([]Receipt, error) {
	var receipts []Receipt
	err := s.db.WithContext(ctx).Raw(`
		SELECT users.id AS user_id, display_name, read_at
		FROM users, LATERAL (
			SELECT read_at FROM read_receipts
			WHERE thread_id = ? AND user_id = users.id AND sequence >= ?
			ORDER BY sequence LIMIT 1
		) first_receipt
		WHERE users.id IN ?
		ORDER BY read_at`,
		message.ThreadID, message.Sequence, readerIDs).Find(&receipts).Error
	return receipts, err
}

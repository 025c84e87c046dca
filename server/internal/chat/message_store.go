package chat

import (
	"context"
	"errors"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	maxUnreadCount    = 100
	recentSearchDepth = 2000
	isHeldCondition   = "sequence = 0 AND NOT is_deleted"
)

// activity is a thread's last message with one user's unread count.
type activity struct {
	Message
	UnreadCount int
}

func (s store) getMessage(ctx context.Context, messageID uuid.UUID) (Message, error) {
	var message Message
	err := s.db.WithContext(ctx).Take(&message, "id = ?", messageID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return message, ErrMessageNotFound.WithDetail("no message has id %s", messageID)
	}
	return message, err
}

// saveMessage inserts or updates message, and advances its thread to message.Revision.
func (s store) saveMessage(ctx context.Context, message Message) error {
	// The thread's lock does not exclude a concurrent insert of the same ID into another thread.
	inSameThread := clause.Where{Exprs: []clause.Expression{gorm.Expr("messages.thread_id = excluded.thread_id")}}
	result := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true, Where: inSameThread}).Create(&message)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return ErrMessageIDTaken.WithDetail("id %s belongs to another message", message.ID)
	}
	return s.db.WithContext(ctx).Exec("UPDATE threads SET last_sequence = ? WHERE id = ?", message.Revision, message.ThreadID).Error
}

func (s store) listMessages(ctx context.Context, thread Thread, query PageQuery) (messages []Message, hasMore bool, err error) {
	statement := s.selectReadable(ctx, thread).Limit(query.Limit + 1)
	if query.Since != nil {
		statement = statement.Where("revision > ?", *query.Since).Order("revision")
	} else {
		statement = statement.Where("sequence < ?", lo.FromPtrOr(query.Before, math.MaxInt64)).Order("sequence DESC")
	}
	err = statement.Omit("search_terms").Find(&messages).Error
	hasMore = len(messages) > query.Limit
	messages = lo.Slice(messages, 0, query.Limit)
	if query.Since == nil {
		slices.Reverse(messages)
	}
	return messages, hasMore, err
}

// A common word fills the result from the recent messages, where the term index would fetch and
// sort every match. Only a rare word reaches that index.
func (s store) searchThread(ctx context.Context, thread Thread, tsquery string) ([]Message, error) {
	var messages []Message
	recent := s.selectReadable(ctx, thread).Order("sequence DESC").Limit(recentSearchDepth)
	err := s.db.WithContext(ctx).Table("(?) recent", recent).
		Where("search_terms @@ ?::tsquery", tsquery).
		Order("sequence DESC").Limit(maxSearchResults).
		Find(&messages).Error
	if err != nil || len(messages) == maxSearchResults || thread.LastSequence-thread.JoinSequence <= recentSearchDepth {
		return messages, err
	}
	err = s.db.WithContext(ctx).Raw(`
		WITH matches AS MATERIALIZED (SELECT * FROM messages WHERE search_terms @@ ?::tsquery)
		SELECT * FROM matches WHERE thread_id = ? AND sequence > ? ORDER BY sequence DESC LIMIT ?`,
		tsquery, thread.ID, thread.JoinSequence, maxSearchResults).Find(&messages).Error
	return messages, err
}

func (s store) selectReadable(ctx context.Context, thread Thread) *gorm.DB {
	return s.db.WithContext(ctx).Model(&Message{}).Where("thread_id = ? AND sequence > ?", thread.ID, thread.JoinSequence)
}

// listActivities returns, by thread ID, the activity of each thread in which userID has a message to read.
func (s store) listActivities(ctx context.Context, userID uuid.UUID) (map[uuid.UUID]activity, error) {
	var activities []activity
	err := s.db.WithContext(ctx).Raw(`
		SELECT latest.*, (
			SELECT count(*) FROM (
				SELECT sender_id, is_deleted FROM messages
				WHERE thread_id = viewer.thread_id AND sequence > read_sequence
				ORDER BY sequence DESC LIMIT ?
			) unread
			WHERE sender_id <> user_id AND NOT is_deleted
		) AS unread_count
		FROM thread_participants viewer, LATERAL (
			SELECT * FROM messages WHERE thread_id = viewer.thread_id AND sequence > join_sequence
			ORDER BY sequence DESC LIMIT 1
		) latest
		WHERE user_id = ?`,
		maxUnreadCount, userID).Find(&activities).Error
	return lo.KeyBy(activities, func(entry activity) uuid.UUID { return entry.ThreadID }), err
}

func (s store) listOwnHeldMessages(ctx context.Context, thread Thread) ([]Message, error) {
	var messages []Message
	err := s.db.WithContext(ctx).Where(isHeldCondition).Order("sent_at").
		Find(&messages, "thread_id = ? AND sender_id = ?", thread.ID, thread.ViewerID).Error
	return messages, err
}

func (s store) listAllHeldMessages(ctx context.Context) ([]Message, error) {
	var messages []Message
	err := s.db.WithContext(ctx).Where(isHeldCondition).Order("sent_at, revision").Find(&messages).Error
	return messages, err
}

func (s store) deleteHeldMessage(ctx context.Context, messageID uuid.UUID) error {
	return s.db.WithContext(ctx).Where(isHeldCondition).Delete(&Message{}, "id = ?", messageID).Error
}

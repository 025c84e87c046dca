package auth

import (
	"context"
	"time"

	"github.com/google/uuid"

	"porchlight.app/server/internal/database"
)

// Session is one signed-in device.
type Session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	DeviceName string
	CreatedAt  time.Time
}

type store struct{ db *database.DB }

func (s store) insertSession(ctx context.Context, session Session) error {
	return s.db.WithContext(ctx).Create(&session).Error
}

// checkSessionsExist returns one result per element of sessionIDs, in order.
func (s store) checkSessionsExist(ctx context.Context, sessionIDs []uuid.UUID) ([]bool, error) {
	var results []bool
	err := s.db.WithContext(ctx).Raw(`
		SELECT EXISTS (SELECT FROM sessions WHERE sessions.id = requested.id)
		FROM unnest(?::uuid[]) WITH ORDINALITY AS requested (id, ordinal)
		ORDER BY ordinal`,
		database.NewArray(sessionIDs)).Scan(&results).Error
	return results, err
}

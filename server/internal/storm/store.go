package storm

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/database"
)

// listCircleMemberIDs maps each of userIDs who has a circle to all members of that circle.
func listCircleMemberIDs(ctx context.Context, db *database.DB, userIDs []uuid.UUID) (map[uuid.UUID][]uuid.UUID, error) {
	type membership struct{ UserID, CircleID uuid.UUID }
	var rows []membership
	err := db.WithContext(ctx).Raw(`
		SELECT user_id, circle_id FROM memberships
		WHERE circle_id IN (SELECT circle_id FROM memberships WHERE user_id = ANY (?::uuid[]))`,
		database.NewUUIDArray(userIDs)).Scan(&rows).Error
	memberIDsByCircle := lo.GroupByMap(rows, func(row membership) (uuid.UUID, uuid.UUID) { return row.CircleID, row.UserID })
	return lo.Associate(rows, func(row membership) (uuid.UUID, []uuid.UUID) { return row.UserID, memberIDsByCircle[row.CircleID] }), err
}

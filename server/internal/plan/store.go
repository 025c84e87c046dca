package plan

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/database"
)

type noticeKind string

const (
	planChanged  noticeKind = "changed"
	sharingEnded noticeKind = "sharing_ended"
)

type notice struct {
	UserID uuid.UUID
	Kind   noticeKind
}

// Store changes plans with PostgreSQL alone, so a command can use it. Each change leaves notices,
// which Service.SendNotices delivers.
type Store struct{ db *database.DB }

// NewStore returns a Store.
func NewStore(db *database.DB) Store { return Store{db: db} }

// AssignPlan gives a Family plan to the owner of userID's circle, and any other to userID. Free
// also ends the Family plan that userID holds.
func (s Store) AssignPlan(ctx context.Context, userID uuid.UUID, assigned Plan) error {
	return s.db.RunInTransaction(ctx, func(ctx context.Context) error {
		switch {
		case assigned.IsFamily():
			return s.assignCirclePlan(ctx, userID, assigned.CirclePlan)
		case assigned == freePlan:
			return s.replacePlan(ctx, userID, freePlan)
		default:
			return s.updateTier(ctx, userID, assigned.Tier)
		}
	})
}

// GetEntitlement returns userID's current entitlement.
func (s Store) GetEntitlement(ctx context.Context, userID uuid.UUID) (Entitlement, error) {
	entitlements, err := s.queryEntitlements(ctx, "users.id = ?", userID)
	return lo.ValueOr(entitlements, userID, freePlan.Entitlement), err
}

func (s Store) queryEntitlements(ctx context.Context, condition string, argument any) (map[uuid.UUID]Entitlement, error) {
	type entry = lo.Entry[uuid.UUID, Entitlement]
	query := s.db.WithContext(ctx).Raw(`
		SELECT users.id, tier, COALESCE(plan_type, family_plan)
		FROM users LEFT JOIN memberships ON user_id = users.id LEFT JOIN circles ON circles.id = circle_id
		WHERE `+condition,
		argument)
	entries, err := database.ScanRows(query, func(row *entry) []any { return []any{&row.Key, &row.Value.Tier, &row.Value.CirclePlan} })
	return lo.FromEntries(entries), err
}

func (s Store) updateTier(ctx context.Context, userID uuid.UUID, tier Tier) error {
	return s.db.WithContext(ctx).Exec("UPDATE users SET tier = ?, plan_notice = COALESCE(plan_notice, ?) WHERE id = ?", tier, planChanged, userID).Error
}

func (s Store) claimNotices(ctx context.Context) (notices []notice, err error) {
	err = s.db.WithContext(ctx).Raw(`
		UPDATE users SET plan_notice = NULL
		FROM (SELECT id, plan_notice FROM users WHERE plan_notice IS NOT NULL FOR NO KEY UPDATE SKIP LOCKED) AS pending
		WHERE users.id = pending.id
		RETURNING pending.id AS user_id, pending.plan_notice AS kind`).Scan(&notices).Error
	return notices, err
}

func (s Store) listOwnersOfEndedPlans(ctx context.Context, now time.Time) (ownerIDs []uuid.UUID, err error) {
	err = s.db.WithContext(ctx).Table("circles").Where("plan_ends_at <= ?", now).Pluck("owner_id", &ownerIDs).Error
	return ownerIDs, err
}

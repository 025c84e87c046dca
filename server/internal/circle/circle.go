// Package circle manages family circles and their members. A user belongs to one circle at most.
package circle

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/plan"
)

// MaxMembers includes the owner.
const MaxMembers = 5

// Circle is a row of circles with its members, in the order in which they joined.
type Circle struct {
	ID         uuid.UUID
	Name       string
	OwnerID    uuid.UUID
	PlanType   plan.CirclePlan
	PlanEndsAt *time.Time
	InviteCode string
	Members    []Member `gorm:"-"`
}

// Member is the part of a profile that the whole circle may see.
type Member struct {
	UserID      uuid.UUID
	DisplayName string
	Phone       string
	AvatarID    *uuid.UUID
	JoinedAt    time.Time
}

// MemberIDs returns the members' user IDs.
func (c Circle) MemberIDs() []uuid.UUID {
	return lo.Map(c.Members, func(member Member, _ int) uuid.UUID { return member.UserID })
}

// HasMember reports whether userID belongs to the circle.
func (c Circle) HasMember(userID uuid.UUID) bool {
	return slices.Contains(c.MemberIDs(), userID)
}

// GetDisplayName returns "" unless userID belongs to the circle.
func (c Circle) GetDisplayName(userID uuid.UUID) string {
	member, _ := lo.Find(c.Members, func(member Member) bool { return member.UserID == userID })
	return member.DisplayName
}

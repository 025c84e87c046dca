// Package account stores users and their profiles.
package account

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/plan"
)

const defaultHomeRadiusM = 150

// User is a row of users.
type User struct {
	ID               uuid.UUID
	Email            string
	IsEmailConfirmed bool
	PasswordHash     []byte
	DisplayName      string
	Phone            string
	AvatarID         *uuid.UUID
	HomeLat          *float64
	HomeLng          *float64
	HomeRadiusM      int
	TimeZone         string
	Tier             plan.Tier
	FamilyPlan       plan.CirclePlan
	Paused           bool
	CreatedAt        time.Time
}

// Home returns nil until the user sets one.
func (u User) Home() *geo.Point {
	return geo.NewOptionalPoint(u.HomeLat, u.HomeLng)
}

// ProfileUpdate lists the changes to a profile. A nil field stays as it is.
type ProfileUpdate struct {
	DisplayName *string
	Phone       *string
	HomeLat     *float64
	HomeLng     *float64
	HomeRadiusM *int
	TimeZone    *string
}

// NormalizeEmail returns the form in which emails are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// Package demofamily creates the five Riveras and moves them along a region's roads, through the
// same services that the API uses.
package demofamily

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/dev/demotown"
	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/plan"

	"golang.org/x/crypto/bcrypt"
)

// Password is every member's password.
const Password = "porchlight-demo"

// Member is a demo account.
type Member struct {
	ID    uuid.UUID // uuid.Nil while the account does not exist.
	Name  string
	Email string

	profile  profile
	movement movement
}

// Family is the demo circle, which Dana owns.
type Family struct {
	Dana, Maya, Leo, Sam, Rosa *Member

	Members   []*Member
	Landmarks demotown.Landmarks
	TimeZone  *time.Location

	app *app.App
}

// Load returns the family with the IDs of those accounts that exist.
func Load(ctx context.Context, services *app.App, landmarks demotown.Landmarks, timeZone *time.Location) (*Family, error) {
	var members []*Member
	for _, profile := range profiles {
		email := strings.ToLower(profile.name) + "@rivera.example"
		user, err := services.Accounts.GetUserByEmail(ctx, email)
		if err != nil && !errors.Is(err, account.ErrUserNotFound) {
			return nil, err
		}
		members = append(members, &Member{ID: user.ID, Name: profile.name, Email: email, profile: profile})
	}
	return &Family{
		Dana: members[0], Maya: members[1], Leo: members[2], Sam: members[3], Rosa: members[4],
		Members: members, Landmarks: landmarks, TimeZone: timeZone, app: services,
	}, nil
}

// HasAllAccounts reports whether every member's account exists.
func (f *Family) HasAllAccounts() bool {
	return lo.NoneBy(f.Members, func(member *Member) bool { return member.ID == uuid.Nil })
}

// Recreate replaces the accounts with new ones that share one circle and have a location history.
func (f *Family) Recreate(ctx context.Context) error {
	for _, step := range []func(context.Context, *Member) error{
		f.deleteAccount, f.createAccount, f.joinCircle, f.recordHistory, f.enableGrants,
	} {
		for _, member := range f.Members {
			if err := step(ctx, member); err != nil {
				return err
			}
		}
	}
	return f.app.Plans.SetCirclePlan(ctx, f.Dana.ID, plan.FamilyPlus)
}

func (f *Family) deleteAccount(ctx context.Context, member *Member) error {
	if member.ID == uuid.Nil {
		return nil
	}
	return f.app.Accounts.DeleteUser(ctx, member.ID)
}

func (f *Family) createAccount(ctx context.Context, member *Member) error {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	if err != nil {
		return err
	}
	user, err := f.app.Accounts.CreateUser(ctx, member.Email, member.Name, passwordHash)
	if err != nil {
		return err
	}
	member.ID = user.ID
	if err := f.app.Accounts.ConfirmEmail(ctx, member.ID); err != nil {
		return err
	}
	home := f.Landmarks[member.profile.home]
	_, err = f.app.Accounts.UpdateProfile(ctx, member.ID, account.ProfileUpdate{
		Phone: &member.profile.phone, HomeLat: &home.Lat, HomeLng: &home.Lng, TimeZone: new(f.TimeZone.String()),
	})
	return err
}

func (f *Family) joinCircle(ctx context.Context, member *Member) error {
	if member == f.Dana {
		_, err := f.app.Circles.CreateCircle(ctx, member.ID, "Rivera family")
		return err
	}
	circle, err := f.app.Circles.GetCircle(ctx, f.Dana.ID)
	if err != nil {
		return err
	}
	_, err = f.app.Circles.JoinCircle(ctx, member.ID, circle.InviteCode)
	return err
}

func (f *Family) enableGrants(ctx context.Context, member *Member) error {
	for _, viewer := range lo.Without(f.Members, member) {
		if err := f.app.Sharing.SetGrant(ctx, member.ID, viewer.ID, true); err != nil {
			return err
		}
	}
	return nil
}

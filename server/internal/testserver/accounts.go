package testserver

import (
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/plan"
)

// Password is the password of every test user.
const Password = "correct horse battery"

// User is a signed-in client.
type User struct {
	Client
	ID    uuid.UUID
	Email string
}

// SignUp creates a user whose email is displayName in lower case at example.com.
func (c *Client) SignUp(displayName string) *User {
	c.t.Helper()
	email := strings.ToLower(displayName) + "@example.com"
	result := Decode[api.SignInResult](c.Post("/auth/signup", JSON{"email": email, "password": Password, "displayName": displayName}))
	user := &User{Client: *c, ID: result.User.ID, Email: email}
	user.Token = result.Token
	return user
}

// CreateUser signs up a user on the free tier, without a circle.
func (s *Server) CreateUser(displayName string) *User {
	s.t.Helper()
	return s.NewClient().SignUp(displayName)
}

// CreateCircle puts owner and members in a new circle without a plan.
func CreateCircle(owner *User, members ...*User) api.Circle {
	owner.t.Helper()
	circle := Decode[api.Circle](owner.Post("/circle", JSON{"name": "Rivera family"}))
	for _, member := range members {
		circle = Decode[api.Circle](member.Post("/circle/join", JSON{"inviteCode": circle.InviteCode}))
	}
	return circle
}

// CreateFamily returns Dana and Maya in a circle on Family Core that Dana owns, without grants.
func (s *Server) CreateFamily() (parent, teen *User) {
	s.t.Helper()
	parent, teen = s.CreateUser("Dana"), s.CreateUser("Maya")
	CreateCircle(parent, teen)
	s.SetCirclePlan(parent, plan.FamilyCore)
	return parent, teen
}

// SetTier changes user's own tier.
func (s *Server) SetTier(user *User, tier plan.Tier) {
	s.t.Helper()
	require.NoError(s.t, s.App.Plans.SetTier(s.t.Context(), user.ID, tier))
}

// SetCirclePlan changes the plan of user's circle.
func (s *Server) SetCirclePlan(user *User, circlePlan plan.CirclePlan) {
	s.t.Helper()
	require.NoError(s.t, s.App.Plans.SetCirclePlan(s.t.Context(), user.ID, circlePlan))
}

// DeleteAccount deletes the user with all their data.
func (u *User) DeleteAccount() {
	u.t.Helper()
	u.Post("/me/deletion", JSON{"currentPassword": Password}).RequireSuccess()
}

package circle_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

func createUsers(server *testserver.Server, userCount int) []*testserver.User {
	return lo.Times(userCount, func(index int) *testserver.User { return server.CreateUser(fmt.Sprint("User", index)) })
}

func joinCircle(user *testserver.User, inviteCode string) testserver.Response {
	return user.Post("/circle/join", testserver.JSON{"inviteCode": inviteCode})
}

func removeMember(caller, member *testserver.User) testserver.Response {
	return caller.Delete("/circle/members/" + member.ID.String())
}

func TestInviteCodeIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	circle := testserver.CreateCircle(server.CreateUser("Dana"))

	response := joinCircle(server.CreateUser("Maya"), " "+strings.ToLower(circle.InviteCode)+" ")

	require.Equal(t, circle.ID, testserver.Decode[api.Circle](response).ID)
}

func TestSixthJoinIsRefused(t *testing.T) {
	t.Parallel()
	users := createUsers(testserver.Start(t), 6)
	circle := testserver.CreateCircle(users[0], users[1:5]...)

	refusal := joinCircle(users[5], circle.InviteCode).RequireError(http.StatusConflict, "circle_full")

	require.Equal(t, "Circle is full", refusal.Message)
}

func TestTenSimultaneousJoinsForOneSeatAdmitOneUser(t *testing.T) {
	t.Parallel()
	users := createUsers(testserver.Start(t), 14)
	circle := testserver.CreateCircle(users[0], users[1:4]...)
	statuses := make([]int, 10)

	var joins sync.WaitGroup
	for index, user := range users[4:] {
		joins.Go(func() { statuses[index] = joinCircle(user, circle.InviteCode).Status })
	}
	joins.Wait()

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 9}, lo.CountValues(statuses))
}

func TestUserCannotCreateASecondCircle(t *testing.T) {
	t.Parallel()
	_, teen := testserver.Start(t).CreateFamily()

	teen.Post("/circle", testserver.JSON{"name": "Friends"}).RequireError(http.StatusConflict, "already_in_circle")
}

func TestRemovedMemberCannotRejoinWithTheOldInviteCode(t *testing.T) {
	t.Parallel()
	users := createUsers(testserver.Start(t), 2)
	circle := testserver.CreateCircle(users[0], users[1])

	removeMember(users[0], users[1]).RequireSuccess()

	joinCircle(users[1], circle.InviteCode).RequireError(http.StatusNotFound, "unknown_invite_code")
}

func TestOnlyTheOwnerRemovesAnotherMember(t *testing.T) {
	t.Parallel()
	parent, teen := testserver.Start(t).CreateFamily()

	removeMember(teen, parent).RequireError(http.StatusForbidden, "not_circle_owner")
}

func TestLongestStandingMemberSucceedsAnOwnerWhoLeaves(t *testing.T) {
	t.Parallel()
	users := createUsers(testserver.Start(t), 3)
	testserver.CreateCircle(users[0], users[1], users[2])

	removeMember(users[0], users[0]).RequireSuccess()

	require.Equal(t, users[1].ID, testserver.Decode[api.Circle](users[2].Get("/circle")).OwnerID)
}

func TestRemovedMemberIsToldToResync(t *testing.T) {
	t.Parallel()
	parent, teen := testserver.Start(t).CreateFamily()
	socket := teen.OpenSocket()

	removeMember(parent, teen).RequireSuccess()

	require.Len(t, socket.DrainFrames("resync"), 1)
}

func TestOwnerRenamesTheCircle(t *testing.T) {
	t.Parallel()
	parent, teen := testserver.Start(t).CreateFamily()

	parent.Patch("/circle", testserver.JSON{"name": "  The   Riveras "}).RequireSuccess()

	require.Equal(t, "The Riveras", testserver.Decode[api.Circle](teen.Get("/circle")).Name)
}

func TestOnlyTheOwnerChangesTheCircle(t *testing.T) {
	t.Parallel()
	_, teen := testserver.Start(t).CreateFamily()

	teen.Patch("/circle", testserver.JSON{"name": "Mine"}).RequireError(http.StatusForbidden, "not_circle_owner")
	teen.Post("/circle/invite-code", nil).RequireError(http.StatusForbidden, "not_circle_owner")
}

func TestOnlyTheNewestInviteCodeAdmitsAUser(t *testing.T) {
	t.Parallel()
	users := createUsers(testserver.Start(t), 2)
	original := testserver.CreateCircle(users[0])

	updated := testserver.Decode[api.Circle](users[0].Post("/circle/invite-code", nil))

	joinCircle(users[1], original.InviteCode).RequireError(http.StatusNotFound, "unknown_invite_code")
	joinCircle(users[1], updated.InviteCode).RequireSuccess()
}

func TestTenUnknownInviteCodesBlockTheNextJoin(t *testing.T) {
	t.Parallel()
	users := createUsers(testserver.Start(t), 2)
	circle := testserver.CreateCircle(users[0])

	for range 10 {
		joinCircle(users[1], "000000").RequireError(http.StatusNotFound, "unknown_invite_code")
	}

	joinCircle(users[1], circle.InviteCode).RequireError(http.StatusTooManyRequests, "rate_limited")
}

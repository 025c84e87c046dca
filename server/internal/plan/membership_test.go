package plan_test

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

const week = 7 * 24 * time.Hour

func leaveCircle(user *testserver.User) {
	user.Delete("/circle/members/" + user.ID.String()).RequireSuccess()
}

func getCircle(user *testserver.User) api.Circle {
	return testserver.Decode[api.Circle](user.Get("/circle"))
}

func joinCircleOf(member, user *testserver.User) {
	user.Post("/circle/join", testserver.JSON{"inviteCode": getCircle(member).InviteCode}).RequireSuccess()
}

// startGracePeriod returns a holder of Family Core, who has left, and the owner of the two who remain.
func startGracePeriod(t *testing.T) (server *testserver.Server, holder, successor *testserver.User) {
	t.Parallel()
	server = testserver.Start(t)
	holder, successor = server.CreateFamily()
	joinCircleOf(holder, server.CreateUser("Leo"))
	leaveCircle(holder)
	return server, holder, successor
}

// Advancing the server's clock instead would fire its tickers for a week.
func endGracePeriodsAfter(t *testing.T, server *testserver.Server, duration time.Duration) {
	clock := clockwork.NewFakeClockAt(testserver.StartTime.Add(duration))
	require.NoError(t, plan.NewService(server.App.DB, server.App.Hub, server.App.Notifications, clock).EndGracePeriods(t.Context()))
}

func replacePlan(t *testing.T, server *testserver.Server, user *testserver.User, planID string) {
	require.NoError(t, server.App.Plans.ReplacePlan(t.Context(), user.ID, lo.Must(plan.FindPlan(planID))))
}

func TestHolderKeepsTheFeaturesAfterLeaving(t *testing.T) {
	_, holder, _ := startGracePeriod(t)

	holder.Get("/places").RequireSuccess()
}

func TestFamilyPlanCoversItsHoldersNextCircle(t *testing.T) {
	_, holder, _ := startGracePeriod(t)

	require.Equal(t, api.CirclePlanFamilyCore, testserver.CreateCircle(holder).PlanType)
}

func TestCircleIsWarnedWhenTheHolderLeaves(t *testing.T) {
	server, _, successor := startGracePeriod(t)

	require.Contains(t, server.WaitForPush(successor, "plan_ending").Body, "location sharing stops")
	require.Equal(t, testserver.StartTime.Add(week), getCircle(successor).PlanEndsAt.UTC())
}

func TestCircleKeepsThePlanForAWeek(t *testing.T) {
	server, _, successor := startGracePeriod(t)

	endGracePeriodsAfter(t, server, week-time.Second)
	require.Equal(t, api.CirclePlanFamilyCore, getCircle(successor).PlanType)
	endGracePeriodsAfter(t, server, week)

	require.Equal(t, api.CirclePlanNone, getCircle(successor).PlanType)
	require.Len(t, server.ListPushes(successor, "plan_ended"), 1)
}

func TestNewFamilyPlanOutlastsTheGracePeriod(t *testing.T) {
	server, _, successor := startGracePeriod(t)

	replacePlan(t, server, successor, "family_core")
	endGracePeriodsAfter(t, server, week)

	require.Equal(t, api.CirclePlanFamilyCore, getCircle(successor).PlanType)
}

func TestIndividualPlanDoesNotEndTheGracePeriod(t *testing.T) {
	server, _, successor := startGracePeriod(t)

	replacePlan(t, server, successor, "plus")

	require.Equal(t, api.CirclePlanFamilyCore, getCircle(successor).PlanType)
}

func TestHoldersReturnCancelsTheEndOfThePlan(t *testing.T) {
	_, holder, successor := startGracePeriod(t)

	joinCircleOf(successor, holder)

	require.Nil(t, getCircle(successor).PlanEndsAt)
}

func TestAnotherMembersDepartureStartsNoGracePeriod(t *testing.T) {
	t.Parallel()
	holder, teen := testserver.Start(t).CreateFamily()

	leaveCircle(teen)

	require.Nil(t, getCircle(holder).PlanEndsAt)
}

func TestCancellationTellsTheMembersThatSharingStopped(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	holder, teen := server.CreateFamily()

	replacePlan(t, server, holder, "free")

	require.Equal(t, "Location sharing has stopped", server.WaitForPush(teen, "plan_ended").Title)
}

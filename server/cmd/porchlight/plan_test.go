package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

func TestPlanSetAssignsEachKindOfPlan(t *testing.T) {
	server := testserver.Start(t)
	testserver.CreateCircle(server.CreateUser("Dana"))

	for _, step := range []struct{ planID, expectedOutput string }{
		{"Plus", "dana@example.com: tier plus, circle plan none, effective tier plus\n"},
		{"family_core", "dana@example.com: tier plus, circle plan family_core, effective tier plus\n"},
		{"free", "dana@example.com: tier free, circle plan none, effective tier free\n"},
	} {
		actualOutput, err := runCommand(t, server, "plan", "set", " Dana@Example.com", step.planID)

		require.NoError(t, err)
		require.Equal(t, step.expectedOutput, actualOutput)
	}
}

func TestPlanSetMakesTheMembersPhonesRefetch(t *testing.T) {
	server := testserver.Start(t)
	parent, teen := server.CreateFamily()
	socket := teen.OpenSocket()

	_, err := runCommand(t, server, "plan", "set", parent.Email, "family_plus")
	require.NoError(t, err)
	server.RunJob(plan.NoticeJob)

	require.Len(t, socket.DrainFrames("resync"), 1)
}

func TestPlanSetNamesTheCauseOfARefusal(t *testing.T) {
	server := testserver.Start(t)
	server.CreateUser("Dana")

	for arguments, expectedError := range map[[2]string]error{
		{"dana@example.com", "gold"}:        plan.ErrUnknownPlan,
		{"dana@example.com", "family_core"}: plan.ErrNeedsCircle,
		{"unknown@example.com", "core"}:     account.ErrUserNotFound,
	} {
		_, err := runCommand(t, server, "plan", "set", arguments[0], arguments[1])

		require.ErrorIs(t, err, expectedError)
	}
}

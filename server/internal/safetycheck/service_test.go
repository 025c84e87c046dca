package safetycheck_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/testserver"
)

// family is a circle without a plan or grants, in which parent has asked who is safe.
type family struct {
	*testserver.Server
	parent, teen, sibling *testserver.User
	checkID               uuid.UUID
}

func startFamily(t *testing.T) family {
	server := testserver.Start(t)
	f := family{Server: server, parent: server.CreateUser("Dana"), teen: server.CreateUser("Maya"), sibling: server.CreateUser("Leo")}
	testserver.CreateCircle(f.parent, f.teen, f.sibling)
	f.checkID = requestCheck(f.parent).ID
	return f
}

func requestCheck(user *testserver.User) *api.SafetyCheck {
	return testserver.Decode[api.SafetyCheckResult](user.Post("/safety-check", nil)).Check
}

func getCheck(user *testserver.User) *api.SafetyCheck {
	return testserver.Decode[api.SafetyCheckResult](user.Get("/safety-check")).Check
}

func (f family) sendAnswer(status string, answeredAt time.Time) testserver.Response {
	return f.teen.Put("/safety-check/answer", testserver.JSON{"checkId": f.checkID, "status": status, "answeredAt": answeredAt})
}

func (f family) answerNow(status string) {
	f.sendAnswer(status, f.Clock.Now()).RequireSuccess()
}

func (f family) listPushTitles(user *testserver.User) []string {
	return lo.Map(f.ListPushes(user, "safety_check"), func(push notification.Push, _ int) string { return push.Title })
}

func TestRequestAsksTheOtherMembers(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	require.Equal(t, []string{"Are you safe?"}, f.listPushTitles(f.teen))
	require.Empty(t, f.listPushTitles(f.parent))
}

func TestSecondRequestWithinFiveMinutesJoinsTheFirst(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.AdvanceTime(4 * time.Minute)

	require.Equal(t, f.checkID, requestCheck(f.sibling).ID)
	require.Len(t, f.listPushTitles(f.teen), 1)
}

func TestAnswerShowsLiveWithoutLocationSharing(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	socket := f.sibling.OpenSocket()

	f.answerNow("safe")

	require.Equal(t, testserver.JSON{"resource": "safetyCheck"}, testserver.ReadFrame[testserver.JSON](socket, "resource:changed"))
	require.Equal(t, f.teen.ID, getCheck(f.sibling).Answers[0].UserID)
}

func TestRepeatedSafeAnswerNotifiesOnlyTheRequesterOnce(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.answerNow("safe")
	f.answerNow("safe")

	require.Equal(t, []string{"Maya is safe"}, f.listPushTitles(f.parent))
	require.Equal(t, []string{"Are you safe?"}, f.listPushTitles(f.sibling))
}

func TestCallForHelpAndItsWithdrawalReachTheWholeCircle(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.answerNow("needs_help")
	f.answerNow("safe")

	require.ElementsMatch(t, []string{"Are you safe?", "Maya needs help", "Maya is safe"}, f.listPushTitles(f.sibling))
}

func TestAnswerPushIdentifiesTheMemberAndTheStatus(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.answerNow("needs_help")

	expected := map[string]string{"checkId": f.checkID.String(), "memberId": f.teen.ID.String(), "status": "needs_help"}
	require.Subset(t, f.WaitForPush(f.parent, "safety_check").Data, expected)
}

func TestSecondCallForHelpIsAnnounced(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	for _, status := range []string{"safe", "needs_help", "safe", "needs_help"} {
		f.answerNow(status)
	}

	require.Equal(t, 2, lo.Count(f.listPushTitles(f.sibling), "Maya needs help"))
}

func TestNewRequestKeepsACallForHelp(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.answerNow("needs_help")
	f.AdvanceTime(5 * time.Minute)

	check := requestCheck(f.parent)

	require.NotEqual(t, f.checkID, check.ID)
	require.Equal(t, api.SafetyStatusNeedsHelp, check.Answers[0].Status)
}

func TestQueuedAnswerToAnEarlierCheckIsReportedAsEarlier(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.AdvanceTime(time.Hour)
	requestCheck(f.parent)

	f.sendAnswer("safe", testserver.StartTime).RequireSuccess()

	require.Equal(t, []string{"Maya was safe earlier"}, f.listPushTitles(f.parent))
}

func TestOlderAnswerDoesNotReplaceANewerOne(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.AdvanceTime(time.Minute)
	f.answerNow("needs_help")

	f.sendAnswer("safe", testserver.StartTime).RequireSuccess()

	require.Equal(t, api.SafetyStatusNeedsHelp, getCheck(f.parent).Answers[0].Status)
}

func TestCheckEndsAfterTwelveHours(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.AdvanceTime(12 * time.Hour)

	require.Nil(t, getCheck(f.parent))
	f.sendAnswer("safe", f.Clock.Now()).RequireError(http.StatusNotFound, "no_safety_check")
}

func TestFormerMemberNeitherSeesNorAppearsInTheCheck(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.answerNow("safe")

	f.parent.Delete("/circle/members/" + f.teen.ID.String()).RequireSuccess()

	require.Nil(t, getCheck(f.teen))
	require.Empty(t, getCheck(f.parent).Answers)
}

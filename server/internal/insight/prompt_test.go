package insight_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/insight"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

func sendPrompts(server *testserver.Server, user *testserver.User, pushType string) (bodies []string) {
	server.RunJob(insight.PromptJob)
	return lo.Map(server.ListPushes(user, pushType), func(push notification.Push, _ int) string { return push.Body })
}

func newAgedPing(point geo.Point, age time.Duration) api.Ping {
	return testserver.NewPing(point, testserver.StartTime.Add(-age))
}

// StartTime is 06:00 in Honolulu, so the user reaches the office at homeOffset after midnight.
func createHonoluluCommuter(server *testserver.Server, homeOffset time.Duration) *testserver.User {
	user := createCommuter(server, homeOffset)
	user.Patch("/me", testserver.JSON{"timeZone": "Pacific/Honolulu"}).RequireSuccess()
	return enableInsights(user)
}

func TestLateUserIsPromptedOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enableInsights(createCommuter(server, -15*time.Minute))
	server.SendPing(user, office)
	server.RunJob(insight.PromptJob)

	actual := sendPrompts(server, user, "insight_late")

	require.Equal(t, []string{"Home: you usually arrive around 11:45 AM. Let your family know, or start a safety timer."}, actual)
	require.True(t, getInsights(user).Briefing[0].IsLate)
}

func TestLatePromptIsWithheld(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		delay time.Duration
		pings []api.Ping
	}{
		"within the margin":      {14 * time.Minute, []api.Ping{newAgedPing(office, 0)}},
		"hours later":            {3 * time.Hour, []api.Ping{newAgedPing(office, 0)}},
		"at the place":           {20 * time.Minute, []api.Ping{newAgedPing(home, 0)}},
		"after an earlier visit": {20 * time.Minute, []api.Ping{newAgedPing(home, time.Hour), newAgedPing(office, 0)}},
		"with a stale position":  {20 * time.Minute, []api.Ping{newAgedPing(office, 16*time.Minute)}},
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.Start(t)
			user := enableInsights(createCommuter(server, -testCase.delay))
			server.UploadPings(user, testCase.pings...)

			require.Empty(t, sendPrompts(server, user, "insight_late"))
		})
	}
}

func TestPromptsStopAfterADowngrade(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enableInsights(createCommuter(server, -20*time.Minute))
	server.SetTier(user, plan.Core)
	server.SendPing(user, office)

	require.Empty(t, sendPrompts(server, user, "insight_late"))
}

func TestBriefingIsSentOnceAtSevenWithScoresAndAlerts(t *testing.T) {
	t.Parallel()
	server, feed := testserver.StartWithHazardFeed(t)
	server.ImportIncidents(testserver.NewIncidents(home, 400, 21))
	user := createHonoluluCommuter(server, 9*time.Hour)
	server.AdvanceTime(59 * time.Minute)
	feed.PublishAlert(fake.Alert{Center: home, RadiusM: 1000, Event: "Flood Watch", Severity: "Minor", Duration: 12 * time.Hour})
	require.Empty(t, sendPrompts(server, user, "insight_briefing"))

	server.AdvanceTime(time.Minute)
	server.RunJob(insight.PromptJob)

	expected := "9:00 AM, Unnamed place: no crime data\n3:00 PM, Home: Flood Watch, Worry 8"
	require.Equal(t, []string{expected}, sendPrompts(server, user, "insight_briefing"))
}

func TestBriefingPrecedesAnEarlyVisitAndNamesAMissingFeed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := createHonoluluCommuter(server, 7*time.Hour)

	expected := "7:00 AM, Unnamed place: no crime data\n1:00 PM, Home: no crime data\nLive alerts couldn't be checked."
	require.Equal(t, []string{expected}, sendPrompts(server, user, "insight_briefing"))
}

func TestBriefingNamesAnIncompleteFeed(t *testing.T) {
	t.Parallel()
	server, feed := testserver.StartWithHazardFeed(t)
	feed.OverrideBody(fake.ZonesPath, nil)
	feed.PublishAlert(fake.Alert{Center: home, UsesZone: true})
	user := createHonoluluCommuter(server, 7*time.Hour)

	require.Contains(t, sendPrompts(server, user, "insight_briefing")[0], "Live alerts couldn't be checked.")
}

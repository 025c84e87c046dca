package insight_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/insight"
	"porchlight.app/server/internal/location/locationtest"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

var (
	home   = geo.Point{Lat: 38.9, Lng: -77.03}
	office = geo.Point{Lat: 38.93, Lng: -77.03}
)

// createCommuter returns a Plus user who on each of the last seven days reached Home at homeOffset
// from noon, the current time, and the office six hours before that.
func createCommuter(server *testserver.Server, homeOffset time.Duration) *testserver.User {
	user := server.CreateUser("Dana")
	server.SetTier(user, plan.Plus)
	user.Patch("/me", testserver.JSON{"timeZone": "America/New_York"}).RequireSuccess()
	user.SetHome(home)
	track := locationtest.NewTrack(home, testserver.StartTime.AddDate(0, 0, -7).Add(homeOffset-370*time.Minute))
	for dayOffset := -7; dayOffset < 0; dayOffset++ {
		homeAt := testserver.StartTime.AddDate(0, 0, dayOffset).Add(homeOffset)
		track.ArriveAt(office, homeAt.Add(-6*time.Hour)).ArriveAt(home, homeAt).StayFor(time.Hour)
	}
	server.UploadHistory(user, track.Fixes)
	return user
}

func enableInsights(user *testserver.User) *testserver.User {
	user.Put("/insights/consent", nil).RequireSuccess()
	return user
}

func getInsights(user *testserver.User) api.Insights {
	return testserver.Decode[api.Insights](user.Get("/insights"))
}

func listBriefing(user *testserver.User) []string {
	return lo.Map(getInsights(user).Briefing, func(visit api.ExpectedVisit, _ int) string {
		return visit.UsualAt.Format("Mon 15:04 ") + visit.Name
	})
}

func countRows(t *testing.T, server *testserver.Server, table string) (rowCount int64) {
	require.NoError(t, server.App.DB.WithContext(t.Context()).Table(table).Count(&rowCount).Error)
	return rowCount
}

func TestNothingIsLearnedWithoutConsent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := createCommuter(server, 3*time.Hour)

	server.RunJob(insight.LearningJob)

	require.False(t, testserver.Decode[api.InsightConsent](user.Get("/insights/consent")).Enabled)
	user.Get("/insights").RequireError(409, "insights_disabled")
	require.Zero(t, countRows(t, server, "insight_profiles"))
}

func TestOptingInLearnsFromStoredPings(t *testing.T) {
	t.Parallel()
	user := enableInsights(createCommuter(testserver.Start(t), 3*time.Hour))

	actual := lo.SliceToMap(getInsights(user).Places, func(place api.FrequentPlace) (string, []api.ArrivalRoutine) {
		return place.Name, place.Routines
	})

	everyDay := []int{0, 1, 2, 3, 4, 5, 6}
	require.Equal(t, map[string][]api.ArrivalRoutine{
		"Unnamed place": {{MinuteOfDay: 9 * 60, Weekdays: everyDay, SampleCount: 7}},
		"Home":          {{MinuteOfDay: 15 * 60, Weekdays: everyDay, SampleCount: 7}},
	}, actual)
}

func TestInsightsAbstainWithoutHistory(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")
	server.SetTier(user, plan.Plus)

	actual := getInsights(enableInsights(user))

	require.Equal(t, api.Insights{MinSampleCount: 5, Places: []api.FrequentPlace{}, Briefing: []api.ExpectedVisit{}}, actual)
}

func TestBriefingCoversTheNext24Hours(t *testing.T) {
	t.Parallel()
	user := enableInsights(createCommuter(testserver.Start(t), 3*time.Hour))

	require.Equal(t, []string{"Wed 15:00 Home", "Thu 09:00 Unnamed place"}, listBriefing(user))
}

func TestBriefingScoresAPlaceAtItsUsualTime(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(home, 400, 15))
	user := enableInsights(createCommuter(server, 3*time.Hour))

	briefing := getInsights(user).Briefing

	require.Equal(t, new(8), briefing[0].Score.Score)
	require.Nil(t, briefing[1].Score.Score)
}

func TestBriefingIsEmptyWhileTraveling(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enableInsights(createCommuter(server, 3*time.Hour))

	server.SendPing(user, geo.ComputeDestination(home, 270, 500_000))

	require.Empty(t, listBriefing(user))
}

func TestOptingOutOnAnyPlanDeletesWhatWasLearned(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enableInsights(createCommuter(server, 3*time.Hour))
	server.SetTier(user, plan.Free)
	require.True(t, testserver.Decode[api.InsightConsent](user.Get("/insights/consent")).Enabled)

	user.Delete("/insights/consent").RequireSuccess()

	require.Zero(t, countRows(t, server, "insight_profiles"))
}

func TestRelearningFollowsThePingsOnlyWithPlus(t *testing.T) {
	t.Parallel()
	for tier, expectedPlaceCount := range map[plan.Tier]int{plan.Plus: 0, plan.Free: 2} {
		t.Run(string(tier), func(t *testing.T) {
			server := testserver.Start(t)
			user := enableInsights(createCommuter(server, 3*time.Hour))
			server.SetTier(user, tier)
			db := server.App.DB.WithContext(t.Context())
			require.NoError(t, db.Exec("DELETE FROM pings").Error)
			require.NoError(t, db.Exec("UPDATE insight_profiles SET learned_at = learned_at - interval '24 hours'").Error)

			server.RunJob(insight.LearningJob)

			server.SetTier(user, plan.Plus)
			require.Len(t, getInsights(user).Places, expectedPlaceCount)
		})
	}
}

package risk_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/testserver"
)

func listAdviceTitles(result api.ScoreResult) []string {
	return lo.Map(result.AdviceItems, func(item api.ScoreAdvice, _ int) string { return item.Title })
}

func TestAdviceLeadsWithEarlierHourWhenHourComponentIsHighest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(point, 10, 23))

	actual := getScore(server.CreateUser("Dana"), 23).Advice

	assert.Equal(t, []string{
		"Go before 10 PM. The score here is 1 in the hour before.",
		"Keep your phone out of sight. Most reported here: robbery (10 in 90 days).",
	}, actual)
}

func TestAdviceLeadsWithCrimeWhenCrimeComponentIsHighest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(point, 400, 11))

	actual := listAdviceTitles(getScore(server.CreateUser("Dana"), 12))

	assert.Equal(t, []string{"Keep your phone out of sight", "Go at 1 PM if it can wait", "Start a safety timer"}, actual)
}

func TestAdviceSuggestsNeitherPastNorNightHours(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ImportIncidents(testserver.NewIncidents(point, 10, 23))
	server.AdvanceTime(11 * time.Hour)

	actual := getScore(server.CreateUser("Dana"), 23).Advice[0]

	assert.Equal(t, "Go at 7 AM if it can wait. The score here drops to 1 by then.", actual)
}

func TestTornadoWarningLeadsAdviceWithoutRaisingScoreOfQuietStreet(t *testing.T) {
	t.Parallel()
	server, feed := testserver.StartWithHazardFeed(t)
	server.ImportIncidents(testserver.NewIncidents(point, 2, 3), testserver.NewIncidents(point, 1, -24*100))
	feed.PublishAlert(fake.Alert{Center: point})

	actual := getScore(server.CreateUser("Dana"), 12)

	assert.Equal(t, new(2), actual.Score)
	assert.Equal(t, "Tornado Warning. Shelter now on the lowest floor, away from windows.", actual.Advice[0])
}

func TestSevereWarningPrecedesHigherComponents(t *testing.T) {
	t.Parallel()
	server, feed := testserver.StartWithHazardFeed(t)
	server.ImportIncidents(testserver.NewIncidents(point, 400, 12))
	feed.PublishAlert(fake.Alert{Center: point, Event: "Flash Flood Warning", Severity: "Severe"})

	actual := listAdviceTitles(getScore(server.CreateUser("Dana"), 12))

	assert.Equal(t, []string{"Flash Flood Warning", "Keep your phone out of sight", "Start a safety timer"}, actual)
}

func TestAdviceWithoutCoverageOffersSafetyTimer(t *testing.T) {
	t.Parallel()

	actual := listAdviceTitles(getScore(testserver.Start(t).CreateUser("Dana"), 12))

	assert.Equal(t, []string{"Start a safety timer"}, actual)
}

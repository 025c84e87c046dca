package storm_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/testserver"
)

var (
	washington = geo.Point{Lat: 38.9072, Lng: -77.0369}
	tampa      = geo.Point{Lat: 27.9506, Lng: -82.4572}
)

// family has a parent whose Home is in Washington and who can see a teen without a position.
type family struct {
	*testserver.Server
	feed         *testserver.HazardFeed
	parent, teen *testserver.User
}

func startFamily(t *testing.T) family {
	server, feed := testserver.StartWithHazardFeed(t)
	parent, teen := server.CreateFamily()
	parent.SetHome(washington)
	teen.ShareWith(parent)
	return family{Server: server, feed: feed, parent: parent, teen: teen}
}

func getReport(user *testserver.User) api.StormReport {
	return testserver.Decode[api.StormReport](user.Get("/storms"))
}

func listFeatureNames(user *testserver.User) []string {
	return lo.Map(getReport(user).Features, func(feature api.StormFeature, _ int) string { return feature.Name })
}

func TestUnconfiguredFeedsAreReportedAsNotConnected(t *testing.T) {
	t.Parallel()

	report := getReport(testserver.Start(t).CreateUser("Dana"))

	notConnected := api.FeedStatus{State: "not_connected"}
	require.Equal(t, api.StormFeeds{Alerts: notConnected, Cyclones: notConnected, Shelters: notConnected}, report.Feeds)
	require.Nil(t, report.UpdatedAt)
}

func TestViewerAbroadIsToldThatAlertsAreNotConnected(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.SendPing(f.parent, geo.Point{Lat: 47.14, Lng: 9.52})

	require.Equal(t, api.FeedStateNotConnected, getReport(f.parent).Feeds.Alerts.State)
}

func TestVisibleMemberInAConeIsInThePath(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.SendPing(f.teen, tampa)

	f.feed.PublishHurricane(tampa)

	feature := getReport(f.parent).Features[0]
	require.Equal(t, api.StormFeatureKindCone, feature.Kind)
	require.Equal(t, []uuid.UUID{f.teen.ID}, feature.MemberIdsInPath)
	require.Nil(t, feature.TimeToHomeS)
}

func TestHiddenMemberIsUnknownAndRevealsNoHazard(t *testing.T) {
	t.Parallel()
	for name, hideTeen := range map[string]func(family){
		"grant off": func(f family) { f.teen.StopSharingWith(f.parent) },
		"paused":    func(f family) { f.teen.SetPaused(true) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFamily(t)
			f.SendPing(f.parent, washington)
			f.SendPing(f.teen, tampa)
			f.feed.PublishAlert(fake.Alert{Center: tampa})

			hideTeen(f)

			report := getReport(f.parent)
			require.Empty(t, report.Features)
			require.Equal(t, []uuid.UUID{f.teen.ID}, report.UnknownMemberIds)
		})
	}
}

func TestStaleMemberStaysInThePathAndIsUnknown(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.SendPing(f.teen, tampa)
	f.AdvanceTime(3 * time.Hour)

	f.feed.PublishAlert(fake.Alert{Center: tampa})

	report := getReport(f.parent)
	require.Equal(t, []uuid.UUID{f.teen.ID}, report.Features[0].MemberIdsInPath)
	require.Contains(t, report.UnknownMemberIds, f.teen.ID)
}

func TestPositionOlderThanADayIsIgnored(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.SendPing(f.teen, tampa)
	f.AdvanceTime(25 * time.Hour)

	f.feed.PublishAlert(fake.Alert{Center: tampa})

	require.Empty(t, getReport(f.parent).Features)
}

func TestTimeToHomeSubtractsTheAgeOfTheReport(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.feed.PublishAlert(fake.Alert{Center: washington}) // 4,000 m away at 5.14 m/s: 778 s.

	f.AdvanceTime(300 * time.Second)

	require.InDelta(t, 478, *getReport(f.parent).Features[0].TimeToHomeS, 3)
}

func TestConeOverHomeHasATimeToHomeAndForecastPoints(t *testing.T) {
	t.Parallel()
	f := startFamily(t)

	f.feed.PublishHurricane(washington)

	feature := getReport(f.parent).Features[0]
	require.InDelta(t, 31*3600, *feature.TimeToHomeS, 60)
	require.Len(t, feature.Track, 5)
}

func TestReportListsThreatsFirstAndOmitsDistantHazards(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	nearby := geo.ComputeDestination(washington, 0, 30_000)
	f.feed.AddAlert(fake.Alert{Center: tampa, Event: "Hurricane Warning"})
	f.feed.AddAlert(fake.Alert{Center: nearby})
	f.feed.AddAlert(fake.Alert{Center: nearby, Event: "Small Craft Advisory", Severity: "Minor", UsesZone: true})

	f.feed.PublishAlert(fake.Alert{Center: washington, Event: "Flood Watch", Severity: "Severe", UsesZone: true})

	require.Equal(t, []string{"Flood Watch", "Tornado Warning"}, listFeatureNames(f.parent))
}

func TestOfflineFeedLeavesTheLastDataWithItsAge(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.feed.PublishAlert(fake.Alert{Center: washington})
	f.feed.SetOffline(true)

	f.AdvanceTime(12 * time.Minute)
	require.Error(t, f.App.Jobs.RunJob(t.Context(), hazard.AlertsJob))

	report := getReport(f.parent)
	require.Len(t, report.Features, 1)
	require.Equal(t, testserver.StartTime, *report.UpdatedAt)
	require.Equal(t, api.FeedStateStale, report.Feeds.Alerts.State)
}

func TestHazardEndsWhileTheFeedIsOffline(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.feed.PublishAlert(fake.Alert{Center: washington, Duration: 30 * time.Minute})
	f.feed.SetOffline(true)

	f.AdvanceTime(30 * time.Minute)

	require.Empty(t, getReport(f.parent).Features)
}

func TestOverdueCycloneFeedSetsTheAgeOfTheReport(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.feed.OverrideBody(fake.CyclonesPath, nil)

	f.AdvanceTime(time.Hour)
	f.RunJob(hazard.AlertsJob)

	require.Equal(t, testserver.StartTime, *getReport(f.parent).UpdatedAt)
}

func TestHomeZoneDistinguishesOutsideFromUnknown(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	between, north := geo.ComputeDestination(tampa, 0, 5000), geo.ComputeDestination(tampa, 0, 10_000)
	f.ImportEvacuationZones("county", testserver.NewEvacuationZone("A", tampa, 1000), testserver.NewEvacuationZone("B", north, 1000))

	for _, expected := range []api.StormHome{
		{Lat: tampa.Lat, Lng: tampa.Lng, EvacuationZone: new("A"), HasZoneData: true},
		{Lat: between.Lat, Lng: between.Lng, HasZoneData: true},
		{Lat: washington.Lat, Lng: washington.Lng, HasZoneData: false},
	} {
		f.parent.SetHome(geo.Point{Lat: expected.Lat, Lng: expected.Lng})

		require.Equal(t, &expected, getReport(f.parent).Home)
	}
}

func TestSheltersAreListedByDistanceFromTheViewer(t *testing.T) {
	t.Parallel()
	f := startFamily(t)
	f.SendPing(f.parent, tampa)

	f.feed.PublishShelters(
		fake.Shelter{Name: "Near Home", Point: washington},
		fake.Shelter{Name: "Second", Point: geo.ComputeDestination(tampa, 0, 9000)},
		fake.Shelter{Name: "First", Point: geo.ComputeDestination(tampa, 90, 2000)},
	)

	names := lo.Map(getReport(f.parent).Shelters, func(shelter api.OpenShelter, _ int) string { return shelter.Name })
	require.Equal(t, []string{"First", "Second"}, names)
}

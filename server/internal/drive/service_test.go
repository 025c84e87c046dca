package drive_test

import (
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/location/locationtest"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/road"
	"porchlight.app/server/internal/testserver"
)

const day = 24 * time.Hour

var origin = geo.Point{Lat: 38.9, Lng: -77.03}

func startWithDriver(t testing.TB) (*testserver.Server, *testserver.User) {
	server := testserver.Start(t)
	driver := server.CreateUser("Dana")
	server.SetTier(driver, plan.Plus)
	return server, driver
}

func startTrack(age time.Duration) *locationtest.Track {
	return locationtest.NewTrack(origin, testserver.StartTime.Add(-age))
}

func getFirstPage(user *testserver.User) api.PastDrivePage {
	return testserver.Decode[api.PastDrivePage](user.Get("/drives"))
}

func TestDriveIsNamedAfterHomeAndTheNearestAddress(t *testing.T) {
	t.Parallel()
	server, driver := startWithDriver(t)
	track := startTrack(time.Hour).MoveNorth(15, 10*time.Minute)
	driver.SetHome(origin)
	server.ImportRoads(road.Network{}, geocoding.Entry{HouseNumber: "12", Street: "Harbor Street", Point: track.GetLastFix().Point})
	server.UploadHistory(driver, track.Fixes)

	actual := getFirstPage(driver).Drives[0]

	require.Equal(t, new("Home"), actual.StartName)
	require.Equal(t, new("12 Harbor St"), actual.EndName)
}

func TestDriveIsNamedAfterASpotAndHasNoNameWithoutMapData(t *testing.T) {
	t.Parallel()
	server, driver := startWithDriver(t)
	driver.CreatePrivatePlace("Gym", origin)
	server.UploadHistory(driver, startTrack(time.Hour).MoveNorth(15, 10*time.Minute).Fixes)

	actual := getFirstPage(driver).Drives[0]

	require.Equal(t, new("Gym"), actual.StartName)
	require.Nil(t, actual.EndName)
}

func TestBacklogUploadedNewestFirstGivesOneDrive(t *testing.T) {
	t.Parallel()
	server, driver := startWithDriver(t)
	server.SendPing(driver, origin)

	for _, chunk := range slices.Backward(lo.Chunk(startTrack(day).MoveNorth(15, 10*time.Minute).Fixes, 20)) {
		server.UploadHistory(driver, chunk)
	}

	drives := getFirstPage(driver).Drives
	require.Len(t, drives, 1)
	require.InDelta(t, 9000, drives[0].DistanceM, 1)
}

func TestDriveAcrossAWindowBoundaryAppearsOnceAndWhole(t *testing.T) {
	t.Parallel()
	server, driver := startWithDriver(t)
	server.UploadHistory(driver, startTrack(4*day+time.Hour).MoveNorth(20, 2*time.Hour).Fixes)

	drives := getFirstPage(driver).Drives

	require.Len(t, drives, 1)
	require.InDelta(t, 144_000, drives[0].DistanceM, 1)
}

func TestPagesListEachDriveOnceNewestFirst(t *testing.T) {
	t.Parallel()
	server, driver := startWithDriver(t)
	for ageDays := 29; ageDays > 12; ageDays-- {
		server.UploadHistory(driver, startTrack(time.Duration(ageDays)*day).MoveNorth(15, 2*time.Minute).Fixes)
	}
	listDates := func(page api.PastDrivePage) []int {
		return lo.Map(page.Drives, func(drive api.PastDrive, _ int) int { return drive.StartedAt.Day() })
	}

	firstPage := getFirstPage(driver)
	lastPage := testserver.Decode[api.PastDrivePage](driver.Get("/drives?before=" + firstPage.NextBefore.Format(time.RFC3339Nano)))

	require.Equal(t, []int{28, 27, 26, 25, 24, 23, 22, 21, 20, 19, 18, 17, 16, 15, 14}, listDates(firstPage))
	require.Equal(t, []int{13, 12}, listDates(lastPage))
	require.Nil(t, lastPage.NextBefore)
}

func TestGrantRevealsNoDrives(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	parent, teen := server.CreateFamily()
	server.SetCirclePlan(parent, plan.FamilyPlus)
	teen.ShareWith(parent)

	server.UploadHistory(teen, startTrack(time.Hour).MoveNorth(15, 10*time.Minute).Fixes)

	require.Len(t, getFirstPage(teen).Drives, 1)
	require.Empty(t, getFirstPage(parent).Drives)
}

func TestDrivesMadeWithoutPlusAppearAfterAnUpgrade(t *testing.T) {
	t.Parallel()
	server, driver := startWithDriver(t)
	server.SetTier(driver, plan.Free)
	server.UploadHistory(driver, startTrack(time.Hour).MoveNorth(15, 10*time.Minute).Fixes)
	driver.Get("/drives").RequireError(403, "plan_required")

	server.SetTier(driver, plan.Plus)

	require.Len(t, getFirstPage(driver).Drives, 1)
}

// The history has three drives of 30 minutes a day, for 29 days.
func BenchmarkListDrives(b *testing.B) {
	server, driver := startWithDriver(b)
	track := startTrack(29 * day)
	for range 29 * 3 {
		track.MoveNorth(15, 30*time.Minute).StayFor(450 * time.Minute)
	}
	server.UploadHistory(driver, track.Fixes)

	for b.Loop() {
		driver.Get("/drives").RequireSuccess()
	}
}

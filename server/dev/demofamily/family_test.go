package demofamily_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/dev/demotown"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/testserver"
)

func startServerWithFamily(t *testing.T) (*testserver.Server, *demofamily.Family) {
	t.Helper()
	server := testserver.Start(t)
	require.NoError(t, demotown.Save(t.Context(), server.App.RegionStore, testserver.StartTime))
	require.NoError(t, server.App.Regions.Refresh(t.Context()))
	town := server.App.Regions.ListRegions()[0]
	family, err := demofamily.Load(t.Context(), server.App, demotown.FindLandmarks(town), town.TimeZone)
	require.NoError(t, err)
	require.NoError(t, family.Recreate(t.Context()))
	family.MoveMembers(t.Context())
	return server, family
}

// measureMovementM returns how far Maya moves in the next 30 s.
func measureMovementM(t *testing.T, server *testserver.Server, family *demofamily.Family) float64 {
	t.Helper()
	previousFix, err := server.App.Locations.GetLatestFix(t.Context(), family.Maya.ID)
	require.NoError(t, err)
	server.AdvanceTime(30 * time.Second)
	family.MoveMembers(t.Context())
	currentFix, err := server.App.Locations.GetLatestFix(t.Context(), family.Maya.ID)
	require.NoError(t, err)
	return geo.ComputeDistanceM(previousFix.Point, currentFix.Point)
}

func TestOwnerSeesEveryMemberRightAfterSeeding(t *testing.T) {
	t.Parallel()
	server, family := startServerWithFamily(t)

	members, err := server.App.Locations.ListVisibleMembers(t.Context(), family.Dana.ID)

	require.NoError(t, err)
	expected := map[string]string{"Dana": "away", "Maya": "driving", "Leo": "home", "Sam": "driving", "Rosa": "home"}
	actual := lo.Associate(members, func(member location.Member) (string, string) { return member.DisplayName, string(member.Status) })
	assert.Equal(t, expected, actual)
}

func TestDrivingMemberAdvancesWithTheClock(t *testing.T) {
	t.Parallel()
	server, family := startServerWithFamily(t)

	assert.InDelta(t, 350, measureMovementM(t, server, family), 150)
}

func TestSuspendedMemberDoesNotMove(t *testing.T) {
	t.Parallel()
	server, family := startServerWithFamily(t)

	family.Maya.SuspendMovement()

	assert.Zero(t, measureMovementM(t, server, family))
}

func TestRecreateReplacesAnExistingFamily(t *testing.T) {
	t.Parallel()
	server, family := startServerWithFamily(t)
	previousOwnerID := family.Dana.ID

	require.NoError(t, family.Recreate(t.Context()))

	memberIDs, err := server.App.Circles.ListMemberIDs(t.Context(), family.Dana.ID)
	require.NoError(t, err)
	assert.Len(t, memberIDs, 5)
	assert.NotContains(t, memberIDs, previousOwnerID)
}

package sharing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

var school = geo.Point{Lat: 38.92, Lng: -77.03}

// startSharingFamily returns a teen who is at school and shares with the parent.
func startSharingFamily(t *testing.T) (server *testserver.Server, parent, teen *testserver.User) {
	t.Helper()
	server = testserver.Start(t)
	parent, teen = server.CreateFamily()
	server.SendPing(teen, school)
	teen.ShareWith(parent)
	return server, parent, teen
}

func listGrants(user *testserver.User) []api.ShareGrant {
	return testserver.Decode[api.ShareGrantList](user.Get("/grants")).Grants
}

func TestGrantIsOffByDefault(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	parent, teen := server.CreateFamily()

	server.SendPing(teen, school)

	require.Nil(t, parent.FindOnMap(teen))
	require.Equal(t, []api.ShareGrant{{ToUserID: parent.ID}}, listGrants(teen))
}

func TestGrantShowsPosition(t *testing.T) {
	t.Parallel()
	_, parent, teen := startSharingFamily(t)

	require.Equal(t, new(38.92), parent.FindOnMap(teen).Lat)
	require.Equal(t, []api.ShareGrant{{ToUserID: parent.ID, Enabled: true, CanViewNow: true}}, listGrants(teen))
}

func TestGrantIsDirectional(t *testing.T) {
	t.Parallel()
	server, parent, teen := startSharingFamily(t)

	server.SendPing(parent, school)

	require.Nil(t, teen.FindOnMap(parent))
}

func TestGrantHasNoEffectWithoutFamilyPlan(t *testing.T) {
	t.Parallel()
	server, parent, teen := startSharingFamily(t)
	server.SetTier(parent, plan.Plus)

	server.SetCirclePlan(parent, plan.NoCirclePlan)

	require.Nil(t, parent.FindOnMap(teen))
	require.Equal(t, []api.ShareGrant{{ToUserID: parent.ID, Enabled: true}}, listGrants(teen))
}

func TestGrantIsRefusedUnlessViewerIsAnotherMember(t *testing.T) {
	t.Parallel()
	server, _, teen := startSharingFamily(t)

	for _, viewerID := range []uuid.UUID{server.CreateUser("Stranger").ID, uuid.New(), teen.ID} {
		teen.Put("/grants", testserver.JSON{"toUserId": viewerID, "enabled": true}).
			RequireError(http.StatusNotFound, "not_circle_member")
	}
}

func TestRejoiningDoesNotRestoreGrants(t *testing.T) {
	t.Parallel()
	_, parent, teen := startSharingFamily(t)
	parent.ShareWith(teen)
	inviteCode := testserver.Decode[api.Circle](parent.Get("/circle")).InviteCode

	teen.Delete("/circle/members/" + teen.ID.String()).RequireSuccess()
	teen.Post("/circle/join", testserver.JSON{"inviteCode": inviteCode}).RequireSuccess()

	require.Nil(t, parent.FindOnMap(teen))
	require.Nil(t, teen.FindOnMap(parent))
}

func TestPausedMemberHasOnlyStatus(t *testing.T) {
	t.Parallel()
	_, parent, teen := startSharingFamily(t)

	teen.SetPaused(true)

	require.Equal(t, &api.MapMember{UserID: teen.ID, Status: "paused"}, parent.FindOnMap(teen))
}

func TestQueuedPingDoesNotUndoPause(t *testing.T) {
	t.Parallel()
	server, parent, teen := startSharingFamily(t)
	teen.SetPaused(true)

	server.AdvanceTime(time.Minute)
	server.SendPing(teen, school)

	require.Equal(t, &api.MapMember{UserID: teen.ID, Status: "paused"}, parent.FindOnMap(teen))
}

func TestResumingShowsPositionAgain(t *testing.T) {
	t.Parallel()
	_, parent, teen := startSharingFamily(t)
	teen.SetPaused(true)

	teen.SetPaused(false)

	require.Equal(t, new(38.92), parent.FindOnMap(teen).Lat)
}

func TestPauseIsHiddenFromMemberWithoutGrant(t *testing.T) {
	t.Parallel()
	_, parent, teen := startSharingFamily(t)

	parent.SetPaused(true)

	require.Nil(t, teen.FindOnMap(parent))
}

func TestOverrideIgnoresPauseGrantAndPlanForItsViewersOnly(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sender, contact, sibling := server.CreateUser("Maya"), server.CreateUser("Dana"), server.CreateUser("Leo")
	testserver.CreateCircle(sender, contact, sibling)
	sender.SetPaused(true)
	server.SendPing(sender, school)

	require.NoError(t, server.App.Sharing.OpenOverride(t.Context(), sender.ID, []uuid.UUID{contact.ID}))

	require.Equal(t, new(38.92), contact.FindOnMap(sender).Lat)
	require.Nil(t, sibling.FindOnMap(sender))
}

func TestOverrideSkipsUserOutsideCircle(t *testing.T) {
	t.Parallel()
	server, _, teen := startSharingFamily(t)
	stranger := server.CreateUser("Stranger")

	require.NoError(t, server.App.Sharing.OpenOverride(t.Context(), teen.ID, []uuid.UUID{stranger.ID}))

	canView, err := server.App.Sharing.CanViewLocation(t.Context(), stranger.ID, teen.ID)
	require.NoError(t, err)
	require.False(t, canView)
}

func TestClosingOverrideRestoresPauseAndGrant(t *testing.T) {
	t.Parallel()
	server, parent, teen := startSharingFamily(t)
	teen.SetPaused(true)
	require.NoError(t, server.App.Sharing.OpenOverride(t.Context(), teen.ID, []uuid.UUID{parent.ID}))

	require.NoError(t, server.App.Sharing.CloseOverride(t.Context(), teen.ID))

	require.Equal(t, &api.MapMember{UserID: teen.ID, Status: "paused"}, parent.FindOnMap(teen))
	require.Equal(t, []api.ShareGrant{{ToUserID: parent.ID, Enabled: true}}, listGrants(teen))
}

func TestListViewersOmitsSubjectAndUnauthorizedMembers(t *testing.T) {
	t.Parallel()
	server, parent, teen := startSharingFamily(t)

	actual, err := server.App.Sharing.ListViewers(t.Context(), []uuid.UUID{parent.ID, teen.ID})

	require.NoError(t, err)
	require.Equal(t, map[uuid.UUID][]uuid.UUID{teen.ID: {parent.ID}}, actual)
}

func TestOpenSocketReceivesNoPositionAfterAccessEnds(t *testing.T) {
	t.Parallel()
	testCases := map[string]func(server *testserver.Server, parent, teen *testserver.User){
		"grant turned off": func(_ *testserver.Server, parent, teen *testserver.User) { teen.StopSharingWith(parent) },
		"paused":           func(_ *testserver.Server, _, teen *testserver.User) { teen.SetPaused(true) },
		"member removed": func(_ *testserver.Server, parent, teen *testserver.User) {
			parent.Delete("/circle/members/" + teen.ID.String()).RequireSuccess()
		},
		"plan ended": func(server *testserver.Server, parent, _ *testserver.User) {
			server.SetCirclePlan(parent, plan.NoCirclePlan)
		},
	}
	for name, endAccess := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, parent, teen := startSharingFamily(t)
			socket := parent.OpenSocket()

			endAccess(server, parent, teen)
			require.NotEmpty(t, socket.DrainFrames("resync"), "the viewer must be told to drop the cached pin")
			server.AdvanceTime(time.Minute)
			server.SendPing(teen, school)

			require.Empty(t, socket.DrainFrames("ping:update"))
		})
	}
}

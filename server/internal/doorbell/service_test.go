package doorbell_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

func getStatus(user *testserver.User) api.DoorbellStatus {
	return testserver.Decode[api.DoorbellStatus](user.Get("/doorbell"))
}

func TestServerWithoutAProviderIsNotConnected(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")

	require.False(t, getStatus(user).IsConnected)
	linkDoorbell(user, deviceID).RequireError(http.StatusServiceUnavailable, "doorbell_not_connected")
	user.Post("/doorbell/webhook", testserver.JSON{}).RequireError(http.StatusServiceUnavailable, "doorbell_not_connected")
}

func TestSoloFreeUserLinksWithACodeAsTyped(t *testing.T) {
	t.Parallel()
	user := startFamily(t).CreateUser("Sam")
	user.SetHome(home)

	linkDoorbell(user, " bell-00 02 ").RequireSuccess()

	require.Equal(t, api.DoorbellStatus{IsConnected: true, Doorbells: []api.Doorbell{{OwnerID: user.ID, Name: "Front door"}}}, getStatus(user))
}

func TestEachRefusedLinkNamesItsCause(t *testing.T) {
	t.Parallel()
	family := startFamily(t)

	linkDoorbell(family.parent, "BELL0002").RequireError(http.StatusConflict, "doorbell_already_linked")
	linkDoorbell(family.teen, "BELL0002").RequireError(http.StatusConflict, "home_required")
	family.teen.SetHome(home)
	linkDoorbell(family.teen, "WRONG").RequireError(http.StatusNotFound, "unknown_pairing_code")
	linkDoorbell(family.teen, deviceID).RequireError(http.StatusConflict, "doorbell_in_use")
	family.provider.IsOffline.Store(true)
	linkDoorbell(family.teen, "BELL0002").RequireError(http.StatusServiceUnavailable, "doorbell_provider_failed")
}

func TestEleventhLinkAttemptInAnHourIsRefused(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.teen.SetHome(home)

	for range 10 {
		linkDoorbell(family.teen, "WRONG")
	}

	linkDoorbell(family.teen, "BELL0002").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestUnlinkingWhileTheProviderIsOfflineDeletesAndStopsRings(t *testing.T) {
	t.Parallel()
	family := startFamily(t)
	family.ringDoorbell()
	family.provider.IsOffline.Store(true)

	family.parent.Delete("/doorbell").RequireSuccess()
	family.ringDoorbell()

	require.Empty(t, getStatus(family.teen).Doorbells)
	require.Empty(t, listRings(family.teen))
	require.Len(t, family.ListPushes(family.teen, "doorbell_ring"), 1)
}

func TestMemberCannotUnlinkAnothersDoorbell(t *testing.T) {
	t.Parallel()
	family := startFamily(t)

	family.teen.Delete("/doorbell").RequireSuccess()

	require.Len(t, getStatus(family.teen).Doorbells, 1)
}

func TestAccountDeletionUnlinksTheDeviceAtTheProvider(t *testing.T) {
	t.Parallel()
	family := startFamily(t)

	family.parent.DeleteAccount()

	require.Equal(t, new(deviceID), family.provider.LastUnlinkedDeviceID.Load())
}

package alertsetting_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

var school = geo.Point{Lat: 38.92, Lng: -77.03}

func listMutedTopics(user *testserver.User) []api.AlertTopic {
	return testserver.Decode[api.AlertSettings](user.Get("/alert-settings")).MutedTopics
}

func TestMuteIsStoredOnceAndForTheCallerOnly(t *testing.T) {
	t.Parallel()
	parent, teen := testserver.Start(t).CreateFamily()

	parent.SetAlertEnabled("arrival", nil, false).RequireSuccess()
	parent.SetAlertEnabled("arrival", nil, false).RequireSuccess()

	require.Equal(t, []api.AlertTopic{{Kind: "arrival"}}, listMutedTopics(parent))
	require.Empty(t, listMutedTopics(teen))
}

func TestEnablingRemovesOnlyThatMute(t *testing.T) {
	t.Parallel()
	parent, teen := testserver.Start(t).CreateFamily()
	placeID := teen.CreateSharedPlace("School", school)
	parent.SetAlertEnabled("arrival", nil, false).RequireSuccess()
	parent.SetAlertEnabled("arrival", &placeID, false).RequireSuccess()

	parent.SetAlertEnabled("arrival", nil, true).RequireSuccess()

	require.Equal(t, []api.AlertTopic{{Kind: "arrival", TargetID: &placeID}}, listMutedTopics(parent))
}

func TestMuteEndsWithItsTarget(t *testing.T) {
	t.Parallel()
	parent, teen := testserver.Start(t).CreateFamily()
	parent.SetAlertEnabled("departure", new(teen.CreateSharedPlace("School", school)), false).RequireSuccess()
	parent.SetAlertEnabled("member", &teen.ID, false).RequireSuccess()

	teen.DeleteAccount()

	require.Empty(t, listMutedTopics(parent))
}

func TestTargetMustFitTheKindAndBeVisible(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	parent, teen := server.CreateFamily()

	parent.SetAlertEnabled("arrival", new(teen.CreatePrivatePlace("Clinic", school)), false).RequireError(http.StatusNotFound, "place_not_found")
	parent.SetAlertEnabled("member", &server.CreateUser("Sam").ID, false).RequireError(http.StatusNotFound, "not_circle_member")
	parent.SetAlertEnabled("member", &parent.ID, false).RequireError(http.StatusNotFound, "not_circle_member")
	parent.SetAlertEnabled("low_battery", &teen.ID, false).RequireError(http.StatusBadRequest, "invalid_alert_topic")
}

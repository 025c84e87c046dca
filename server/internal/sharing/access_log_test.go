package sharing_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

const day = 24 * time.Hour

func listLogLines(user *testserver.User) []string {
	entries := testserver.Decode[api.AccessLog](user.Get("/me/access-log")).Entries
	return lo.Map(entries, func(entry api.AccessLogEntry, _ int) string { return entry.Date.String() + " " + entry.DisplayName })
}

func TestAccessLogListsViewerOncePerDay(t *testing.T) {
	t.Parallel()
	server, parent, teen := startSharingFamily(t)

	parent.FindOnMap(teen)
	parent.FindOnMap(teen)
	server.AdvanceTime(day)
	parent.FindOnMap(teen)

	require.Equal(t, []string{"2026-06-11 Dana", "2026-06-10 Dana"}, listLogLines(teen))
}

func TestAccessLogUsesTimeZoneOfSubject(t *testing.T) {
	t.Parallel()
	_, parent, teen := startSharingFamily(t)
	teen.Patch("/me", testserver.JSON{"timeZone": "Asia/Tokyo"}).RequireSuccess()

	parent.FindOnMap(teen)

	require.Equal(t, []string{"2026-06-11 Dana"}, listLogLines(teen))
}

func TestAccessLogOmitsOwnAndPausedViews(t *testing.T) {
	t.Parallel()
	_, parent, teen := startSharingFamily(t)
	teen.SetPaused(true)

	teen.FindOnMap(teen)
	parent.FindOnMap(teen)

	require.Empty(t, listLogLines(teen))
}

func TestAccessLogOmitsViewerWhoWasNotConnected(t *testing.T) {
	t.Parallel()
	server, _, teen := startSharingFamily(t)

	server.AdvanceTime(time.Minute)
	server.SendPing(teen, school)

	require.Empty(t, listLogLines(teen))
}

func TestAccessLogRecordsFramesOnEachDay(t *testing.T) {
	t.Parallel()
	server, parent, teen := startSharingFamily(t)
	parent.OpenSocket()

	server.AdvanceTime(time.Minute)
	server.SendPing(teen, school)
	require.Equal(t, []string{"2026-06-10 Dana"}, listLogLines(teen))
	server.AdvanceTime(day)
	server.SendPing(teen, school)

	require.Equal(t, []string{"2026-06-11 Dana", "2026-06-10 Dana"}, listLogLines(teen))
}

func TestAccessLogRecordsPushAuthorization(t *testing.T) {
	t.Parallel()
	server, parent, teen := startSharingFamily(t)

	canView, err := server.App.Sharing.CanViewLocation(t.Context(), parent.ID, teen.ID)

	require.NoError(t, err)
	require.True(t, canView)
	require.Equal(t, []string{"2026-06-10 Dana"}, listLogLines(teen))
}

func TestAccessLogKeepsViewerWhoLeftCircle(t *testing.T) {
	t.Parallel()
	_, parent, teen := startSharingFamily(t)
	parent.FindOnMap(teen)

	parent.Delete("/circle/members/" + parent.ID.String()).RequireSuccess()

	require.Equal(t, []string{"2026-06-10 Dana"}, listLogLines(teen))
}

func TestAccessLogEntryExpiresAfter30Days(t *testing.T) {
	t.Parallel()
	server, parent, teen := startSharingFamily(t)
	for _, date := range []string{"2026-05-10", "2026-05-11"} {
		require.NoError(t, server.App.DB.WithContext(t.Context()).Exec("INSERT INTO location_accesses VALUES (?, ?, ?)", teen.ID, parent.ID, date).Error)
	}

	server.RunJob("expire-access-log")

	require.Equal(t, []string{"2026-05-11 Dana"}, listLogLines(teen))
}

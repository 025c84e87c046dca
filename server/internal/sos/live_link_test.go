package sos_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

var livePathPattern = regexp.MustCompile(`/live/[A-Z2-7]{26}`)

func startWithSoloUser(t *testing.T) (*testserver.Server, *testserver.User) {
	t.Helper()
	server := testserver.Start(t)
	user := server.CreateUser("Maya")
	user.AddExternalContact("Aunt Ruth", "ruth@example.com")
	return server, user
}

func findLivePath(server *testserver.Server) string {
	server.WaitForDeliveries()
	return livePathPattern.FindString(lo.LastOrEmpty(server.Mail.Messages()).Body)
}

func exhaustEmailLimit(server *testserver.Server, user *testserver.User) {
	for range 10 {
		user.StopSOS(user.RaiseSOS(nil).ID)
	}
	server.WaitForDeliveries()
}

func TestExternalContactGetsOneEmailPerEvent(t *testing.T) {
	t.Parallel()
	server, user := startWithSoloUser(t)

	event := user.RaiseSOS(nil)
	advanceMinutes(server, 2)
	user.StopSOS(event.ID)
	server.WaitForDeliveries()

	messages := server.Mail.Messages()
	require.Len(t, messages, 1)
	require.Equal(t, "ruth@example.com", messages[0].To)
	require.Equal(t, "Maya sent an SOS", messages[0].Subject)
}

func TestLivePageShowsThePositionWithoutSignIn(t *testing.T) {
	t.Parallel()
	server, user := startWithSoloUser(t)
	user.RaiseSOS(originFields)

	page := server.NewClient().Get(findLivePath(server))

	require.Contains(t, string(page.Body), "38.90000, -77.03000")
	require.Equal(t, "no-referrer", page.Header.Get("Referrer-Policy"))
	require.Equal(t, "no-store", page.Header.Get("Cache-Control"))
}

func TestLivePageMarksAnOldPosition(t *testing.T) {
	t.Parallel()
	server, user := startWithSoloUser(t)
	user.RaiseSOS(originFields)
	path := findLivePath(server)

	server.AdvanceTime(7 * time.Minute)

	require.Contains(t, string(server.NewClient().Get(path).Body), "No update for 7 min")
}

func TestLivePageHidesThePositionAfterStop(t *testing.T) {
	t.Parallel()
	server, user := startWithSoloUser(t)
	user.StopSOS(user.RaiseSOS(originFields).ID)

	page := string(server.NewClient().Get(findLivePath(server)).Body)

	require.Contains(t, page, "This alert has ended")
	require.NotContains(t, page, "38.9")
}

func TestLivePageEscapesNames(t *testing.T) {
	t.Parallel()
	server, user := startWithSoloUser(t)
	user.Patch("/me", testserver.JSON{"displayName": "<b>Maya</b>"}).RequireSuccess()
	user.RaiseSOS(nil)

	page := string(server.NewClient().Get(findLivePath(server)).Body)

	require.Contains(t, page, "&lt;b&gt;Maya&lt;/b&gt; sent an SOS")
}

func TestLivePageFormAcknowledges(t *testing.T) {
	t.Parallel()
	server, user := startWithSoloUser(t)
	event := user.RaiseSOS(nil)

	page := server.NewClient().Send(http.MethodPost, findLivePath(server), http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}, nil)

	require.Contains(t, string(page.Body), "We've told Maya that you're responding.")
	require.Equal(t, event.Recipients[0].ContactID, user.GetSOS(event.ID).Acks[0].ContactID)
}

// Mail scanners open links.
func TestOpeningTheLivePageDoesNotAcknowledge(t *testing.T) {
	t.Parallel()
	server, user := startWithSoloUser(t)
	event := user.RaiseSOS(nil)

	server.NewClient().Get(findLivePath(server)).RequireSuccess()

	require.Empty(t, user.GetSOS(event.ID).Acks)
}

func TestCorrectedEmailAddressReplacesTheLink(t *testing.T) {
	t.Parallel()
	server, user := startWithSoloUser(t)
	contactID := user.RaiseSOS(nil).Recipients[0].ContactID
	previousPath := findLivePath(server)

	saveExternalContact(user, contactID, testserver.JSON{"name": "Aunt Ruth", "email": "ruth@example.org"}).RequireSuccess()

	require.Equal(t, http.StatusNotFound, server.NewClient().Get(previousPath).Status)
	require.Equal(t, http.StatusOK, server.NewClient().Get(findLivePath(server)).Status)
}

func TestEleventhEmailOfADayIsWithheld(t *testing.T) {
	t.Parallel()
	server, user := startWithSoloUser(t)
	exhaustEmailLimit(server, user)

	event := user.RaiseSOS(nil)
	server.WaitForDeliveries()

	require.Equal(t, api.SosRecipientChannelNone, event.Recipients[0].Channel)
	require.Len(t, server.Mail.Messages(), 10)
}

func TestEmailLimitEndsAfterADay(t *testing.T) {
	t.Parallel()
	server, user := startWithSoloUser(t)
	exhaustEmailLimit(server, user)

	server.BackdateNotifications(24 * time.Hour)

	require.Equal(t, api.SosRecipientChannelEmail, user.RaiseSOS(nil).Recipients[0].Channel)
}

func TestAnotherUserCannotExhaustASendersFirstEmail(t *testing.T) {
	t.Parallel()
	server, user := startWithSoloUser(t)
	stranger := server.CreateUser("Stranger")
	stranger.AddExternalContact("Ruth", "ruth@example.com")
	exhaustEmailLimit(server, stranger)

	require.Equal(t, api.SosRecipientChannelEmail, user.RaiseSOS(nil).Recipients[0].Channel)
}

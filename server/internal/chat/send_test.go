package chat_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

func TestRecipientReceivesTheTextUnchanged(t *testing.T) {
	f := startFamily(t)
	socket := f.maya.OpenSocket()
	body := `<b>100%</b> "it's" \ مرحبا 👨‍👩‍👧`

	f.dana.SendText(f.threadID, body)

	require.Equal(t, body, testserver.ReadFrame[api.Message](socket, "message:send").Body)
}

func TestRecipientGetsAPush(t *testing.T) {
	f := startFamily(t)

	f.dana.SendText(f.threadID, "Dinner\nat 6")

	push := f.WaitForPush(f.maya, "chat")
	require.Equal(t, "Dana in Rivera family", push.Title)
	require.Equal(t, "Dinner at 6", push.Body)
}

func TestRepeatedSendIsDeliveredOnce(t *testing.T) {
	f := startFamily(t)
	socket := f.maya.OpenSocket()
	draft := testserver.JSON{"id": uuid.New(), "body": "once"}

	f.dana.SendMessage(f.threadID, draft)
	f.dana.SendMessage(f.threadID, draft)

	require.Len(t, socket.DrainFrames("message:send"), 1)
	require.Len(t, getPage(f.maya, f.threadID, "").Messages, 1)
}

func TestAnotherUsersMessageIDIsRefused(t *testing.T) {
	f := startFamily(t)
	message := f.dana.SendText(f.threadID, "mine")

	refusal := f.maya.SendRefusedMessage(f.threadID, testserver.JSON{"id": message.ID, "body": "replaced"})

	require.Equal(t, "message_id_taken", refusal.Code)
}

func TestMessageOf4000EmojiIsAccepted(t *testing.T) {
	f := startFamily(t)

	require.EqualValues(t, 1, f.dana.SendText(f.threadID, strings.Repeat("😀", 4000)).Sequence)
}

func TestMessageOver4000CharactersIsRefusedWithItsID(t *testing.T) {
	f := startFamily(t)
	id := uuid.NewString()

	refusal := f.dana.SendRefusedMessage(f.threadID, testserver.JSON{"id": id, "body": strings.Repeat("a", 4001)})

	require.Equal(t, "A message can have up to 4,000 characters.", refusal.Message)
	require.Equal(t, &id, refusal.ID)
}

func TestInvalidDraftIsRefused(t *testing.T) {
	f := startFamily(t)
	for name, fields := range map[string]testserver.JSON{
		"blank text":            {"body": " \n"},
		"place without payload": {"kind": "place", "body": "here"},
		"NUL character":         {"body": "a\x00b"},
		"unknown kind":          {"kind": "video", "body": "a"},
		"malformed ID":          {"id": "1", "body": "a"},
	} {
		require.Equal(t, http.StatusBadRequest, f.dana.SendRefusedMessage(f.threadID, fields).Status, name)
	}
}

func TestStrangerCannotSend(t *testing.T) {
	f := startFamily(t)

	refusal := f.CreateUser("Sam").SendRefusedMessage(f.threadID, testserver.JSON{"body": "hello"})

	require.Equal(t, "thread_not_found", refusal.Code)
}

func TestResyncReportsADeletion(t *testing.T) {
	f := startFamily(t)
	message := f.dana.SendText(f.threadID, "typo")

	f.dana.Delete("/messages/" + message.ID.String()).RequireSuccess()

	changes := getPage(f.maya, f.threadID, "?since=1").Messages
	require.Equal(t, []string{""}, listBodies(changes))
	require.True(t, changes[0].IsDeleted)
}

func TestOnlyTheSenderCanDelete(t *testing.T) {
	f := startFamily(t)
	message := f.maya.SendText(f.threadID, "mine")

	f.dana.Delete("/messages/"+message.ID.String()).RequireError(http.StatusForbidden, "not_sender")
}

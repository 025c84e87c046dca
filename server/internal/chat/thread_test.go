package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

func TestThreadListIsOrderedByLastMessage(t *testing.T) {
	f := startFamily(t)
	leo := f.addMember(f.CreateUser("Leo"))

	leo.SendText(leo.GetThread("Dana").ID, "Hi")

	actualTitles := lo.Map(f.dana.ListThreads(), func(thread api.ThreadSummary, _ int) string { return thread.Title })
	require.Equal(t, []string{"Leo", "Rivera family", "Maya"}, actualTitles)
}

func TestUnreadCountCoversOnlyOthersUnreadMessages(t *testing.T) {
	f := startFamily(t)
	markRead(f.dana, f.maya.SendText(f.threadID, "read"))
	f.dana.SendText(f.threadID, "own")
	f.maya.SendText(f.threadID, "unread")

	require.Equal(t, 1, f.dana.GetThread(circleName).UnreadCount)
}

func TestHistoryPagesBackward(t *testing.T) {
	f := startFamily(t)
	for _, body := range []string{"1", "2", "3", "4"} {
		f.dana.SendText(f.threadID, body)
	}

	page := getPage(f.maya, f.threadID, "?before=4&limit=2")

	require.Equal(t, []string{"2", "3"}, listBodies(page.Messages))
	require.True(t, page.HasMore)
}

func TestNewMemberReadsFromTheirJoinOnward(t *testing.T) {
	f := startFamily(t)
	f.dana.SendText(f.threadID, "note before")
	leo := f.addMember(f.CreateUser("Leo"))
	f.dana.SendText(f.threadID, "note after")

	require.Equal(t, []string{"note after"}, listBodies(getPage(leo, f.threadID, "?since=0").Messages))
	require.Equal(t, []string{"note after"}, listBodies(searchMessages(leo, "note")))
}

func TestReturningMemberCannotReadWhatWasSentInTheirAbsence(t *testing.T) {
	f := startFamily(t)
	f.removeMaya()
	f.dana.SendText(f.threadID, "private")

	f.addMember(f.maya)

	require.Empty(t, getPage(f.maya, f.threadID, "").Messages)
}

func TestRemovedMemberCannotReadTheThread(t *testing.T) {
	f := startFamily(t)
	f.dana.SendText(f.threadID, "dinner")

	f.removeMaya()

	f.maya.Get("/threads/"+f.threadID.String()).RequireError(http.StatusNotFound, "thread_not_found")
	require.Empty(t, searchMessages(f.maya, "dinner"))
}

func TestRemovedMemberReceivesNoFrames(t *testing.T) {
	f := startFamily(t)
	socket := f.maya.OpenSocket()
	f.removeMaya()

	f.dana.SendText(f.threadID, "dinner")

	require.Empty(t, socket.DrainFrames("message:send"))
}

func TestThirdMemberCannotReadADirectThread(t *testing.T) {
	f := startFamily(t)
	leo := f.addMember(f.CreateUser("Leo"))
	message := f.dana.SendText(f.dana.GetThread("Maya").ID, "birthday surprise")

	leo.Get("/threads/"+message.ThreadID.String()).RequireError(http.StatusNotFound, "thread_not_found")
	require.Empty(t, searchMessages(leo, "birthday"))
}

func TestDirectThreadBecomesReadOnlyWhenThePeerLeaves(t *testing.T) {
	f := startFamily(t)
	message := f.maya.SendText(f.maya.GetThread("Dana").ID, "bye")

	f.removeMaya()

	require.Equal(t, []string{"bye"}, listBodies(getPage(f.dana, message.ThreadID, "").Messages))
	require.Equal(t, "peer_left", f.dana.SendRefusedMessage(message.ThreadID, testserver.JSON{"body": "wait"}).Code)
}

func TestAccountDeletionRemovesTheUsersMessages(t *testing.T) {
	f := startFamily(t)
	f.maya.SendText(f.threadID, "from Maya")
	f.dana.SendText(f.threadID, "from Dana")

	f.maya.DeleteAccount()

	require.Equal(t, []string{"from Dana"}, listBodies(getPage(f.dana, f.threadID, "").Messages))
}

func TestReadByListsTheRecipientsWhoHaveRead(t *testing.T) {
	f := startFamily(t)
	markRead(f.maya, f.dana.SendText(f.threadID, "read"))
	f.dana.SendText(f.threadID, "unread")

	messages := getPage(f.dana, f.threadID, "").Messages

	require.Equal(t, []uuid.UUID{f.maya.ID}, messages[0].ReadBy)
	require.Empty(t, messages[1].ReadBy)
}

func TestReceiptKeepsTheTimeOfTheFirstRead(t *testing.T) {
	f := startFamily(t)
	first := f.dana.SendText(f.threadID, "first")
	markRead(f.maya, first)
	f.AdvanceTime(time.Minute)
	markRead(f.maya, f.dana.SendText(f.threadID, "second"))

	receipts := testserver.Decode[api.ListReadReceipts200JSONResponse](f.dana.Get("/messages/" + first.ID.String() + "/receipts")).Receipts

	require.Len(t, receipts, 1)
	require.Equal(t, testserver.StartTime, receipts[0].ReadAt.UTC())
}

func TestSenderLearnsOfAReadAtOnce(t *testing.T) {
	f := startFamily(t)
	socket := f.dana.OpenSocket()

	markRead(f.maya, f.dana.SendText(f.threadID, "hello"))

	expected := api.ReadProgress{ThreadID: f.threadID, UserID: f.maya.ID, Sequence: 1}
	require.Equal(t, expected, testserver.ReadFrame[api.ReadProgress](socket, "message:read"))
}

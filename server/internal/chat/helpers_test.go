package chat_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

const circleName = "Rivera family"

type family struct {
	*testserver.Server
	dana, maya *testserver.User
	threadID   uuid.UUID // The circle's thread.
}

func startFamily(t *testing.T) family {
	t.Parallel()
	return createFamily(t)
}

func createFamily(t testing.TB) family {
	server := testserver.Start(t)
	dana, maya := server.CreateFamily()
	return family{Server: server, dana: dana, maya: maya, threadID: dana.GetThread(circleName).ID}
}

func (f family) addMember(user *testserver.User) *testserver.User {
	inviteCode := testserver.Decode[api.Circle](f.dana.Get("/circle")).InviteCode
	user.Post("/circle/join", testserver.JSON{"inviteCode": inviteCode}).RequireSuccess()
	return user
}

func (f family) removeMaya() {
	f.dana.Delete("/circle/members/" + f.maya.ID.String()).RequireSuccess()
}

func getPage(user *testserver.User, threadID uuid.UUID, query string) api.ThreadPage {
	return testserver.Decode[api.ThreadPage](user.Get("/threads/" + threadID.String() + query))
}

func searchMessages(user *testserver.User, text string) []api.Message {
	return testserver.Decode[api.SearchMessages200JSONResponse](user.Get("/messages?q=" + url.QueryEscape(text))).Messages
}

func markRead(user *testserver.User, message api.Message) {
	socket := user.OpenSocket()
	socket.SendFrame("message:read", testserver.JSON{"threadId": message.ThreadID, "sequence": message.Sequence})
	socket.DrainFrames("message:read")
}

func listBodies(messages []api.Message) []string {
	return lo.Map(messages, func(message api.Message, _ int) string { return message.Body })
}

package chat_test

import (
	"fmt"
	"math/rand/v2"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

// unstableClient loses its socket at random. Its history comes from `since` alone, so a skipped
// sequence would leave a permanent gap.
type unstableClient struct {
	user     *testserver.User
	threadID uuid.UUID
	random   *rand.Rand
	history  []api.Message
}

func (c *unstableClient) resync() {
	since := lo.LastOrEmpty(c.history).Revision
	c.history = append(c.history, getPage(c.user, c.threadID, fmt.Sprintf("?since=%d", since)).Messages...)
}

func (c *unstableClient) sendMessages(messageCount int) {
	socket := c.user.OpenSocket()
	for index := range messageCount {
		id := uuid.New()
		draft := testserver.JSON{"id": id, "threadId": c.threadID, "kind": "text", "body": fmt.Sprint(c.user.Email, index)}
		socket.SendFrame("message:send", draft)
		for c.random.IntN(10) == 0 {
			socket.Close()
			socket = c.user.OpenSocket()
			c.resync()
			socket.SendFrame("message:send", draft)
		}
		for isAcknowledged := false; !isAcknowledged; {
			isAcknowledged = testserver.ReadFrame[api.Message](socket, "message:send").ID == id
		}
	}
}

func TestFiveClientsConvergeThroughRandomDisconnects(t *testing.T) {
	f := startFamily(t)
	users := []*testserver.User{f.dana, f.maya}
	for _, name := range []string{"Leo", "Ruth", "Sam"} {
		users = append(users, f.addMember(f.CreateUser(name)))
	}
	clients := lo.Map(users, func(user *testserver.User, index int) *unstableClient {
		return &unstableClient{user: user, threadID: f.threadID, random: rand.New(rand.NewPCG(1, uint64(index)))}
	})

	var senders sync.WaitGroup
	for _, client := range clients {
		senders.Go(func() { client.sendMessages(200) })
	}
	senders.Wait()

	expectedBodies := listBodies(getPage(f.dana, f.threadID, "").Messages)
	require.Len(t, lo.Uniq(expectedBodies), 1000)
	for _, client := range clients {
		client.resync()
		require.Equal(t, expectedBodies, listBodies(client.history))
	}
}

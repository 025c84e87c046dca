package realtime_test

import (
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/testserver"
)

func TestSixtyFifthSocketClosesTheOldest(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")
	oldestSocket, secondSocket := user.OpenSocket(), user.OpenSocket()

	for range 63 {
		user.OpenSocket()
	}

	require.Equal(t, websocket.ClosePolicyViolation, oldestSocket.ReadCloseCode())
	require.Empty(t, secondSocket.DrainFrames("error"))
}

func TestFrameOverSixtyFourKibibytesClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket := testserver.Start(t).CreateUser("Dana").OpenSocket()

	socket.SendFrame("heartbeat", strings.Repeat("a", 64<<10))

	require.Equal(t, websocket.CloseMessageTooBig, socket.ReadCloseCode())
}

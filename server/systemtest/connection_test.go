//go:build system

package systemtest

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

func TestClientThatStopsReadingIsDisconnectedAndBlocksNoOne(t *testing.T) {
	t.Parallel()
	replica := startCluster(t).startReplica()
	sender, contact := replica.newClient().CreateSOSFamily()
	threadID := sender.GetThread("Dana").ID
	contact.OpenSocket() // Never read.
	senderSocket, contactSocket := sender.OpenSocket(), contact.OpenSocket()

	// JSON escapes "<" as six bytes, so these frames fill the TCP buffers and then the send queue.
	for range 600 {
		messageID := uuid.New()
		senderSocket.SendFrame("message:send", testserver.JSON{"id": messageID, "threadId": threadID, "kind": "text", "body": strings.Repeat("<", 4000)})
		senderSocket.WaitForFrame("message:send")
		require.Equal(t, messageID, testserver.ReadFrame[api.Message](contactSocket, "message:send").ID)
	}

	replica.waitForSocketCount(2)
}

func TestSIGTERMTellsSocketsToReconnect(t *testing.T) {
	t.Parallel()
	replica := startCluster(t).startReplica()
	socket := replica.newClient().SignUp("Dana").OpenSocket()

	require.Zero(t, replica.stopWithSignal(syscall.SIGTERM))

	require.Equal(t, websocket.CloseServiceRestart, socket.ReadCloseCode())
}

func TestSIGTERMFinishesAnSOSInFlight(t *testing.T) {
	t.Parallel()
	family := startSplitFamily(startCluster(t))
	socket, eventID := family.contact.OpenSocket(), uuid.New()
	finishRequest := startRequest(t, family.sender, "/sos", fmt.Sprintf(`{"id": %q, "type": "sos"}`, eventID))

	require.NoError(t, family.firstReplica.command.Process.Signal(syscall.SIGTERM))
	waitUntil(t, "the replica refuses new requests", func() bool { return !family.firstReplica.isHealthy() })

	require.Equal(t, http.StatusOK, finishRequest())
	require.Equal(t, eventID, testserver.ReadFrame[api.SosEvent](socket, "sos:update").ID)
	family.gateway.waitForAlert(family.contact, eventID)
	require.Zero(t, family.firstReplica.waitForExit())
}

// startRequest returns once the server is waiting for the body of a POST. finishRequest sends the
// body and returns the status.
func startRequest(t *testing.T, user *testserver.User, path, body string) (finishRequest func() int) {
	connection, err := net.Dial("tcp", strings.TrimPrefix(user.BaseURL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	reader := bufio.NewReader(connection)
	sendText := func(text string) int {
		_, err := connection.Write([]byte(text))
		require.NoError(t, err)
		response, err := http.ReadResponse(reader, nil)
		require.NoError(t, err)
		defer response.Body.Close()
		return response.StatusCode
	}
	const headerFormat = "POST %s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\n" +
		"Content-Type: application/json\r\nContent-Length: %d\r\nExpect: 100-continue\r\n\r\n"
	require.Equal(t, http.StatusContinue, sendText(fmt.Sprintf(headerFormat, path, user.Token, len(body))))
	return func() int { return sendText(body) }
}

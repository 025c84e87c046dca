//go:build system

package systemtest

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/samber/lo"

	"porchlight.app/server/internal/testserver"
)

const (
	requestTimeout = 10 * time.Second
	writeInterval  = 50 * time.Millisecond
)

// outbox writes as a phone does: one item at a time, repeated with the same ID until acknowledged.
type outbox struct {
	// sendItem returns nil if the replica at baseURL acknowledged the item.
	sendItem func(baseURL string, index int, id uuid.UUID) error

	mutex           sync.Mutex
	acknowledgedIDs []uuid.UUID
}

// run sends each attempt to the next of replicas. Once isStopping is set, it finishes its item.
func (o *outbox) run(ctx context.Context, replicas []*replica, isStopping *atomic.Bool) {
	itemIndex, itemID := 0, uuid.New()
	for attemptIndex := 0; ctx.Err() == nil; attemptIndex++ {
		time.Sleep(writeInterval)
		if o.sendItem(replicas[attemptIndex%len(replicas)].url, itemIndex, itemID) != nil {
			continue
		}
		o.mutex.Lock()
		o.acknowledgedIDs = append(o.acknowledgedIDs, itemID)
		o.mutex.Unlock()
		if isStopping.Load() {
			return
		}
		itemIndex, itemID = itemIndex+1, uuid.New()
	}
}

func (o *outbox) listAcknowledgedIDs() []uuid.UUID {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return o.acknowledgedIDs
}

// postJSON returns the failures that testserver.Client would turn into a failed test.
func postJSON(user *testserver.User, url string, body testserver.JSON) error {
	var encoded []byte
	if body != nil {
		encoded = lo.Must(json.Marshal(body))
	}
	request := lo.Must(http.NewRequest(http.MethodPost, url, bytes.NewReader(encoded)))
	request.Header = http.Header{"Authorization": {"Bearer " + user.Token}, "Content-Type": {"application/json"}}
	response, err := (&http.Client{Timeout: requestTimeout}).Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("POST %s returned status %d", url, response.StatusCode)
	}
	_, err = io.Copy(io.Discard, response.Body)
	return err
}

// sendChatMessage returns nil once a new socket has received the stored message.
func sendChatMessage(user *testserver.User, baseURL string, threadID, messageID uuid.UUID) error {
	dialer := websocket.Dialer{HandshakeTimeout: requestTimeout}
	socket, response, err := dialer.Dial(strings.Replace(baseURL, "http", "ws", 1)+"/ws", http.Header{"Authorization": {"Bearer " + user.Token}})
	if err != nil {
		return err
	}
	defer response.Body.Close()
	defer socket.Close()
	defer time.AfterFunc(requestTimeout, func() { socket.Close() }).Stop()

	draft := testserver.JSON{"id": messageID, "threadId": threadID, "kind": "text", "body": "On my way"}
	err = socket.WriteJSON(testserver.JSON{"type": "message:send", "data": draft})
	for err == nil {
		var frame testserver.Frame
		err = socket.ReadJSON(&frame)
		if frame.Type == "error" {
			return fmt.Errorf("message %s was refused: %s", messageID, frame.Data)
		}
		if frame.Type == "message:send" && strings.Contains(string(frame.Data), messageID.String()) {
			return nil
		}
	}
	return err
}

package realtime

import (
	"cmp"
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	maxFrameBytes = 64 << 10
	sendQueueSize = 512
	writeTimeout  = 10 * time.Second
	pingInterval  = 30 * time.Second
	readTimeout   = 2*pingInterval + writeTimeout
)

type message struct {
	messageType int
	payload     []byte
}

// Connection is one socket. Most are idle, so its queue and its one writing goroutine exist only
// while there is something to write.
type Connection struct {
	UserID    uuid.UUID
	SessionID uuid.UUID

	closed chan struct{}

	mutex     sync.Mutex
	socket    *websocket.Conn // Nil until Serve.
	sendQueue []message
	closeCode int // The first reason to close, or 0.
	hasWriter bool
}

func newConnection(userID, sessionID uuid.UUID) *Connection {
	return &Connection{UserID: userID, SessionID: sessionID, closed: make(chan struct{})}
}

// Serve writes queued frames to socket and passes received ones to handlePayload, one at a time,
// until either side closes.
func (c *Connection) Serve(socket *websocket.Conn, handlePayload func(payload []byte)) {
	c.updateState(func() { c.socket = socket })
	c.schedulePing()
	defer func() {
		c.close(websocket.CloseNormalClosure)
		<-c.closed
	}()
	readFrames(socket, handlePayload)
}

// Send queues frame for this connection alone.
func (c *Connection) Send(frame Frame) error {
	payload, err := json.Marshal(frame)
	if err != nil {
		return fmt.Errorf("encode frame of type %q: %w", frame.Type, err)
	}
	c.enqueue(payload)
	return nil
}

func (c *Connection) enqueue(payload []byte) {
	c.enqueueMessage(message{websocket.TextMessage, payload})
}

// A client that stops reading is disconnected, so that it never delays a publisher.
func (c *Connection) enqueueMessage(item message) {
	c.updateState(func() {
		if len(c.sendQueue) < sendQueueSize {
			c.sendQueue = append(c.sendQueue, item)
		} else {
			c.closeCode = cmp.Or(c.closeCode, websocket.CloseTryAgainLater)
		}
	})
}

func (c *Connection) close(code int) {
	c.updateState(func() { c.closeCode = cmp.Or(c.closeCode, code) })
}

func (c *Connection) schedulePing() {
	time.AfterFunc(pingInterval, func() {
		select {
		case <-c.closed:
		default:
			c.enqueueMessage(message{messageType: websocket.PingMessage})
			c.schedulePing()
		}
	})
}

// updateState calls update under the lock and makes sure that a writer sees the result.
func (c *Connection) updateState(update func()) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	update()
	if c.socket != nil && !c.hasWriter {
		c.hasWriter = true
		go c.writeMessages(c.socket)
	}
}

func readFrames(socket *websocket.Conn, handlePayload func(payload []byte)) {
	extendDeadline := func() error { return socket.SetReadDeadline(time.Now().Add(readTimeout)) }
	socket.SetReadLimit(maxFrameBytes)
	socket.SetPongHandler(func(string) error { return extendDeadline() })
	for extendDeadline() == nil {
		_, payload, err := socket.ReadMessage()
		if err != nil {
			return
		}
		handlePayload(payload)
	}
}

func (c *Connection) writeMessages(socket *websocket.Conn) {
	for item, isFound := c.takeMessage(); isFound; item, isFound = c.takeMessage() {
		if writeMessage(socket, item.messageType, item.payload) != nil || item.messageType == websocket.CloseMessage {
			// hasWriter stays set, so this is the last writer.
			socket.Close()
			close(c.closed)
			return
		}
	}
}

// takeMessage puts a close message ahead of the queue. Without a message, it releases the writer.
func (c *Connection) takeMessage() (item message, isFound bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.closeCode != 0 {
		return message{websocket.CloseMessage, websocket.FormatCloseMessage(c.closeCode, "")}, true
	}
	if len(c.sendQueue) == 0 {
		c.sendQueue, c.hasWriter = nil, false
		return message{}, false
	}
	item, c.sendQueue = c.sendQueue[0], c.sendQueue[1:]
	return item, true
}

func writeMessage(socket *websocket.Conn, messageType int, payload []byte) error {
	if err := socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return socket.WriteMessage(messageType, payload)
}

package realtime

import (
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

// Connection is one socket, with one reading and one writing goroutine.
type Connection struct {
	UserID    uuid.UUID
	SessionID uuid.UUID

	hasFrames chan struct{}
	closeCode chan int // Holds the first reason to close.

	mutex sync.Mutex
	// A channel would hold 12 KB for sendQueueSize frames even while it is empty.
	sendQueue [][]byte
}

func newConnection(userID, sessionID uuid.UUID) *Connection {
	return &Connection{
		UserID:    userID,
		SessionID: sessionID,
		hasFrames: make(chan struct{}, 1),
		closeCode: make(chan int, 1),
	}
}

// Serve writes queued frames to socket and passes received ones to handlePayload, one at a time,
// until either side closes.
func (c *Connection) Serve(socket *websocket.Conn, handlePayload func(payload []byte)) {
	var writer sync.WaitGroup
	writer.Go(func() { c.writeFrames(socket) })
	readFrames(socket, handlePayload)
	c.close(websocket.CloseNormalClosure)
	writer.Wait()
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

// A client that stops reading is disconnected, so that it never delays a publisher.
func (c *Connection) enqueue(payload []byte) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if len(c.sendQueue) == sendQueueSize {
		c.close(websocket.CloseTryAgainLater)
		return
	}
	c.sendQueue = append(c.sendQueue, payload)
	select {
	case c.hasFrames <- struct{}{}:
	default:
	}
}

func (c *Connection) close(code int) {
	select {
	case c.closeCode <- code:
	default:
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

func (c *Connection) writeFrames(socket *websocket.Conn) {
	defer socket.Close()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	var err error
	for err == nil {
		select {
		case <-c.hasFrames:
			err = c.writeQueuedFrames(socket)
		case <-pingTicker.C:
			err = writeMessage(socket, websocket.PingMessage, nil)
		case code := <-c.closeCode:
			// The socket closes whether or not the peer receives the code.
			_ = writeMessage(socket, websocket.CloseMessage, websocket.FormatCloseMessage(code, ""))
			return
		}
	}
}

// writeQueuedFrames drops the remaining frames once there is a reason to close.
func (c *Connection) writeQueuedFrames(socket *websocket.Conn) error {
	c.mutex.Lock()
	payloads := c.sendQueue
	c.sendQueue = nil
	c.mutex.Unlock()
	for _, payload := range payloads {
		if err := writeMessage(socket, websocket.TextMessage, payload); err != nil || len(c.closeCode) > 0 {
			return err
		}
	}
	return nil
}

func writeMessage(socket *websocket.Conn, messageType int, payload []byte) error {
	if err := socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return socket.WriteMessage(messageType, payload)
}

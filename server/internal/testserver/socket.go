package testserver

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

// Frame is a received frame with its data still encoded.
type Frame struct {
	Type string          `json:"type"`
	Data json.RawMessage `json:"data"`
}

// Socket is a client's WebSocket.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// OpenSocket connects to /ws until the test ends.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	socketURL := "ws" + strings.TrimPrefix(c.BaseURL, "http") + "/ws"
	connection, response, err := websocket.DefaultDialer.Dial(socketURL, http.Header{"Authorization": {"Bearer " + c.Token}})
	require.NoError(c.t, err)
	defer response.Body.Close()
	c.t.Cleanup(func() { connection.Close() })
	return &Socket{Conn: connection, t: c.t}
}

// SendFrame writes one frame.
func (s *Socket) SendFrame(frameType string, data any) {
	s.t.Helper()
	require.NoError(s.t, s.WriteJSON(JSON{"type": frameType, "data": data}))
}

// ReadCloseCode discards frames until the server closes the socket.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	for {
		if _, err := s.readFrame(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.t, err, &closeError)
			return closeError.Code
		}
	}
}

// DrainFrames returns the frames of frameType that were published before this call. The server
// answers a heartbeat after them, so an empty result proves absence without a timeout.
func (s *Socket) DrainFrames(frameType string) []Frame {
	s.t.Helper()
	return lo.Filter(s.DrainAllFrames(), func(frame Frame, _ int) bool { return frame.Type == frameType })
}

// DrainAllFrames is DrainFrames for every type.
func (s *Socket) DrainAllFrames() []Frame {
	s.t.Helper()
	s.SendFrame("heartbeat", nil)
	var frames []Frame
	for {
		frame, err := s.readFrame()
		require.NoError(s.t, err)
		if frame.Type == "heartbeat" {
			return frames
		}
		frames = append(frames, frame)
	}
}

// ReadFrame waits for the next frame of frameType and returns its data.
func ReadFrame[T any](socket *Socket, frameType string) T {
	socket.t.Helper()
	var data T
	require.NoError(socket.t, json.Unmarshal(socket.WaitForFrame(frameType).Data, &data))
	return data
}

// WaitForFrame discards frames until one of frameType arrives.
func (s *Socket) WaitForFrame(frameType string) Frame {
	s.t.Helper()
	for {
		frame, err := s.readFrame()
		require.NoError(s.t, err, "waiting for a frame of type %q", frameType)
		if frame.Type == frameType {
			return frame
		}
	}
}

func (s *Socket) readFrame() (Frame, error) {
	var frame Frame
	if err := s.SetReadDeadline(time.Now().Add(waitTimeout)); err != nil {
		return frame, err
	}
	err := s.ReadJSON(&frame)
	return frame, err
}

package httpapi

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gorilla/websocket"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/auth"
	"porchlight.app/server/internal/realtime"
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  1024,
	WriteBufferPool: &sync.Pool{},
	// The handshake is authenticated by a header, not a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// OpenSocket returns the error, so that it has the contract's shape.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// FrameHandler processes one client frame. payload is the whole frame, valid as a ClientFrame.
type FrameHandler func(ctx context.Context, connection *realtime.Connection, payload []byte) error

// SocketHandler serves /ws.
type SocketHandler struct {
	Hub           *realtime.Hub
	Auth          *auth.Service
	Logger        *slog.Logger
	FrameHandlers map[string]FrameHandler // By frame type.
}

func (h *SocketHandler) OpenSocket(ctx context.Context, _ api.OpenSocketRequestObject) (api.OpenSocketResponseObject, error) {
	identity := getIdentity(ctx)
	connection := h.Hub.Register(identity.UserID, identity.SessionID)
	defer h.Hub.Unregister(connection)
	// A revocation between authentication and registration found no connection to close.
	if err := h.Auth.CheckSession(ctx, identity.SessionID); err != nil {
		return nil, err
	}

	c := getEchoContext(ctx)
	socket, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return nil, errInvalidRequest.WithDetail("%v", err)
	}
	connection.Serve(socket, func(payload []byte) {
		if err := h.handleFrame(ctx, connection, payload); err != nil {
			h.reportFrameError(ctx, connection, err)
		}
	})
	return nil, nil
}

func (h *SocketHandler) handleFrame(ctx context.Context, connection *realtime.Connection, payload []byte) error {
	frameType, err := validateClientFrame(payload)
	if err != nil {
		return err
	}
	// The relay can lose a revocation from another replica, so each frame checks the session.
	if err := h.Auth.CheckSession(ctx, connection.SessionID); err != nil {
		return err
	}
	if frameType == string(api.HeartbeatFrameTypeHeartbeat) {
		return connection.Send(realtime.Frame{Type: frameType})
	}
	return h.FrameHandlers[frameType](ctx, connection, payload)
}

func (h *SocketHandler) reportFrameError(ctx context.Context, connection *realtime.Connection, err error) {
	status, body := toErrorResponse(err)
	switch status {
	case http.StatusUnauthorized:
		h.Hub.CloseSessions(ctx, connection.UserID, connection.SessionID)
	case http.StatusInternalServerError:
		h.Logger.ErrorContext(ctx, "frame failed", "error", err)
	}
	_ = connection.Send(realtime.Frame{Type: string(api.ErrorFrameTypeError), Data: body}) // ErrorBody always encodes.
}

func validateClientFrame(payload []byte) (frameType string, err error) {
	contract, err := api.LoadContract()
	if err != nil {
		return "", err
	}
	var frame map[string]any
	if err := json.Unmarshal(payload, &frame); err != nil {
		return "", errInvalidRequest.WithDetail("the frame is not a JSON object: %v", err)
	}
	if err := contract.Components.Schemas["ClientFrame"].Value.VisitJSON(frame, openapi3.VisitAsRequest()); err != nil {
		return "", errInvalidRequest.WithDetail("the frame of type %v matches no ClientFrame schema", frame["type"])
	}
	return frame["type"].(string), nil
}

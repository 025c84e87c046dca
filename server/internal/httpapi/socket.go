package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"sync"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"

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
		frame, err := decodeClientFrame(payload)
		if err == nil {
			err = h.handleFrame(ctx, connection, frame.getType(), payload)
		}
		if err != nil {
			h.reportFrameError(ctx, connection, frame, err)
		}
	})
	return nil, nil
}

func (h *SocketHandler) handleFrame(ctx context.Context, connection *realtime.Connection, frameType string, payload []byte) error {
	// The relay can lose a revocation from another replica, so each frame checks the session.
	if err := h.Auth.CheckSession(ctx, connection.SessionID); err != nil {
		return err
	}
	if frameType == string(api.HeartbeatFrameTypeHeartbeat) {
		return connection.Send(realtime.Frame{Type: frameType})
	}
	return h.FrameHandlers[frameType](ctx, connection, payload)
}

func (h *SocketHandler) reportFrameError(ctx context.Context, connection *realtime.Connection, frame clientFrame, err error) {
	status, body := toErrorResponse(err)
	switch status {
	case http.StatusUnauthorized:
		h.Hub.CloseSessions(ctx, connection.UserID, connection.SessionID)
	case http.StatusInternalServerError:
		h.Logger.ErrorContext(ctx, "frame failed", "error", err)
	}
	refusal := api.FrameError{Code: body.Code, Message: body.Message, Detail: body.Detail, Status: status, ID: lo.EmptyableToPtr(frame.getDataID())}
	_ = connection.Send(realtime.Frame{Type: string(api.ErrorFrameTypeError), Data: refusal}) // FrameError always encodes.
}

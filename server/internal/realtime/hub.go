// Package realtime delivers WebSocket frames to users on every replica.
//
// Frames are addressed to users, never broadcast to a room, so the publisher authorizes each
// recipient. Delivery is best effort: clients refetch over HTTP whenever they connect.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"

	"porchlight.app/server/internal/database"
)

// CloseSessionRevoked is the close code that tells a client to sign in again.
const CloseSessionRevoked = 4401

const (
	// One more connection of a user to this replica closes their oldest.
	maxConnectionsPerUser = 64
	// Bounds each wait of a stopping replica: for Redis, and for clients to receive the close code.
	shutdownTimeout      = 2 * time.Second
	shutdownPollInterval = 10 * time.Millisecond
)

// Frame is one message. api/domains defines the Data of each Type.
type Frame struct {
	Type string `json:"type"`
	Data any    `json:"data,omitempty"`
}

// delivery is a frame for, or a revocation of, the connections of UserIDs.
type delivery struct {
	UserIDs           []uuid.UUID     `json:"userIds"`
	Payload           json.RawMessage `json:"payload,omitempty"`
	RevokedSessionIDs []uuid.UUID     `json:"revokedSessionIds,omitempty"`
	LocationSubjectID uuid.UUID       `json:"locationSubjectId,omitzero"`
}

var resyncPayload = []byte(`{"type":"resync"}`)

// Hub tracks this replica's connections. Its publishing methods never block and, inside a
// transaction, wait for the commit.
type Hub struct {
	relay           *relay
	logger          *slog.Logger
	observeLocation func(subjectID, viewerID uuid.UUID)

	mutex       sync.RWMutex
	connections map[uuid.UUID][]*Connection
}

// NewHub returns a Hub, which exchanges frames with other replicas while Run is active.
func NewHub(redisClient *redis.Client, logger *slog.Logger) *Hub {
	hub := &Hub{logger: logger, connections: map[uuid.UUID][]*Connection{}}
	hub.relay = newRelay(redisClient, logger, hub.deliverLocally, func() { hub.sendToAllConnections(resyncPayload) })
	return hub
}

// Run relays frames until ctx is canceled, then closes every connection.
func (h *Hub) Run(ctx context.Context) error {
	h.relay.run(ctx)
	for _, connection := range h.listConnections() {
		connection.close(websocket.CloseServiceRestart)
	}
	// http.Server.Shutdown does not wait for hijacked connections.
	for deadline := time.Now().Add(shutdownTimeout); h.CountConnections() > 0 && time.Now().Before(deadline); {
		time.Sleep(shutdownPollInterval)
	}
	h.relay.flushQueue()
	return nil
}

// Publish sends frame to every connection of userIDs.
func (h *Hub) Publish(ctx context.Context, frame Frame, userIDs ...uuid.UUID) {
	h.publish(ctx, frame, delivery{UserIDs: userIDs})
}

// PublishLocation is Publish for a frame that reveals subjectID's location. The replica that holds
// a viewer's connection reports the delivery to the location observer.
func (h *Hub) PublishLocation(ctx context.Context, frame Frame, subjectID uuid.UUID, viewerIDs ...uuid.UUID) {
	h.publish(ctx, frame, delivery{UserIDs: viewerIDs, LocationSubjectID: subjectID})
}

// SetLocationObserver must be called before Run. observe must not block.
func (h *Hub) SetLocationObserver(observe func(subjectID, viewerID uuid.UUID)) {
	h.observeLocation = observe
}

func (h *Hub) publish(ctx context.Context, frame Frame, item delivery) {
	payload, err := json.Marshal(frame)
	if err != nil {
		h.logger.ErrorContext(ctx, "encode frame", "type", frame.Type, "error", err)
		return
	}
	item.Payload = payload
	h.dispatch(ctx, item)
}

// PublishChange tells userIDs to refetch resource, a value of the contract's ResourceName.
func (h *Hub) PublishChange(ctx context.Context, resource string, userIDs ...uuid.UUID) {
	h.Publish(ctx, Frame{Type: "resource:changed", Data: map[string]string{"resource": resource}}, userIDs...)
}

// PublishResync tells userIDs to refetch everything, after a change of membership or plan.
func (h *Hub) PublishResync(ctx context.Context, userIDs ...uuid.UUID) {
	h.dispatch(ctx, delivery{UserIDs: userIDs, Payload: resyncPayload})
}

// CloseSessions closes the connections that userID opened with sessionIDs.
func (h *Hub) CloseSessions(ctx context.Context, userID uuid.UUID, sessionIDs ...uuid.UUID) {
	h.dispatch(ctx, delivery{UserIDs: []uuid.UUID{userID}, RevokedSessionIDs: sessionIDs})
}

func (h *Hub) dispatch(ctx context.Context, item delivery) {
	if len(item.UserIDs) == 0 {
		return
	}
	database.RunAfterCommit(ctx, func(context.Context) {
		h.deliverLocally(item)
		h.relay.enqueue(item)
	})
}

func (h *Hub) deliverLocally(item delivery) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, userID := range item.UserIDs {
		for _, connection := range h.connections[userID] {
			if slices.Contains(item.RevokedSessionIDs, connection.SessionID) {
				connection.close(CloseSessionRevoked)
			} else if item.Payload != nil {
				connection.enqueue(item.Payload)
			}
			if item.LocationSubjectID != uuid.Nil {
				h.observeLocation(item.LocationSubjectID, userID)
			}
		}
	}
}

func (h *Hub) sendToAllConnections(payload []byte) {
	for _, connection := range h.listConnections() {
		connection.enqueue(payload)
	}
}

// CountConnections counts this replica's connections.
func (h *Hub) CountConnections() int {
	return len(h.listConnections())
}

func (h *Hub) listConnections() []*Connection {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return lo.Flatten(lo.Values(h.connections))
}

// Register starts queueing userID's frames. Call it before completing the handshake, so that no
// frame falls between the client's open event and the registration.
func (h *Hub) Register(userID, sessionID uuid.UUID) *Connection {
	connection := newConnection(userID, sessionID)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.connections[userID] = append(h.connections[userID], connection)
	for _, excess := range lo.DropRight(h.connections[userID], maxConnectionsPerUser) {
		excess.close(websocket.ClosePolicyViolation)
	}
	return connection
}

// Unregister reverses Register.
func (h *Hub) Unregister(connection *Connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.connections[connection.UserID], func(other *Connection) bool {
		return other == connection
	})
	if len(remaining) == 0 {
		delete(h.connections, connection.UserID)
	} else {
		h.connections[connection.UserID] = remaining
	}
}

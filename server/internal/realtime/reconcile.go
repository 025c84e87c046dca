package realtime

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

const (
	reconcileInterval = 10 * time.Second
	redisPingTimeout  = 2 * time.Second
)

var sosChangePayload = []byte(`{"type":"resource:changed","data":{"resource":"sos"}}`)

// SessionChecker reports, for each of sessionIDs, whether the session still exists.
type SessionChecker func(ctx context.Context, sessionIDs []uuid.UUID) ([]bool, error)

// RunReconciliation makes up for the two deliveries that cannot wait for Redis to return, a
// revocation and an SOS, until ctx is canceled.
func (h *Hub) RunReconciliation(ctx context.Context, checkSessions SessionChecker) error {
	ticker := time.NewTicker(reconcileInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
		}
		if err := h.closeRevokedConnections(ctx, checkSessions); err != nil && ctx.Err() == nil {
			h.logger.ErrorContext(ctx, "check the sessions of open sockets", "error", err)
		}
		if !h.isRedisReachable(ctx) {
			h.sendToAllConnections(sosChangePayload)
		}
	}
}

func (h *Hub) isRedisReachable(ctx context.Context) bool {
	ctx, cancel := context.WithTimeout(ctx, redisPingTimeout)
	defer cancel()
	return h.relay.redis.Ping(ctx).Err() == nil
}

func (h *Hub) closeRevokedConnections(ctx context.Context, checkSessions SessionChecker) error {
	connections := h.listConnections()
	sessionIDs := lo.Map(connections, func(connection *Connection, _ int) uuid.UUID { return connection.SessionID })
	exists, err := checkSessions(ctx, sessionIDs)
	if err != nil {
		return err
	}
	for index, connection := range connections {
		if !exists[index] {
			connection.close(CloseSessionRevoked)
		}
	}
	return nil
}

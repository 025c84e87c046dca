//go:build system

package systemtest

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/testserver"
)

type receivedPush struct {
	notification.Push
	receivedAt time.Time
}

// pushGateway is the receiver of PUSH_WEBHOOK_URL.
type pushGateway struct {
	url string
	// A request that arrives while isStalled is set is never answered or recorded.
	isStalled           atomic.Bool
	stalledRequestCount atomic.Int64
	// A request that arrives while isFailing is set loses its connection.
	isFailing atomic.Bool

	t      testing.TB
	mutex  sync.Mutex
	pushes []receivedPush
}

func startPushGateway(t testing.TB) *pushGateway {
	gateway := &pushGateway{t: t}
	server := httptest.NewServer(gateway)
	t.Cleanup(server.Close)
	gateway.url = server.URL
	return gateway
}

func (g *pushGateway) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	push := receivedPush{receivedAt: time.Now()}
	if body, err := io.ReadAll(request.Body); err != nil || json.Unmarshal(body, &push.Push) != nil {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	if g.isFailing.Load() {
		panic(http.ErrAbortHandler)
	}
	if g.isStalled.Load() {
		g.stalledRequestCount.Add(1)
		<-request.Context().Done()
		return
	}
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.pushes = append(g.pushes, push)
}

// listPushes returns user's pushes of pushType. Like a real gateway, it drops repeated attempts.
func (g *pushGateway) listPushes(user *testserver.User, pushType string) []receivedPush {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	matches := lo.Filter(g.pushes, func(push receivedPush, _ int) bool {
		return push.UserID == user.ID && push.Data["type"] == pushType
	})
	return lo.UniqBy(matches, func(push receivedPush) uuid.UUID { return push.NotificationID })
}

// waitForAlert returns contact's first alert about eventID.
func (g *pushGateway) waitForAlert(contact *testserver.User, eventID uuid.UUID) (alert receivedPush) {
	g.t.Helper()
	waitUntil(g.t, "the gateway has the alert", func() (isFound bool) {
		alert, isFound = lo.Find(g.listPushes(contact, "sos"), func(push receivedPush) bool { return push.Data["sosId"] == eventID.String() })
		return isFound
	})
	return alert
}

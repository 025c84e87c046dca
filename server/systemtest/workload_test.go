//go:build system

package systemtest

import (
	"fmt"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/testserver"
)

const (
	workloadFamilyCount = 4
	progressItemCount   = 5
)

// workload is a deployment of two replicas, on which families keep sending pings, messages and
// SOS events.
type workload struct {
	*cluster
	replicas []*replica

	pool       *pgxpool.Pool
	families   []*workloadFamily
	outboxes   []*outbox
	isStopping atomic.Bool
	writers    sync.WaitGroup
}

type workloadFamily struct {
	sender, contact         *testserver.User
	pings, messages, events outbox
}

// startWorkload returns once every outbox has acknowledged items.
func startWorkload(t *testing.T) *workload {
	w := &workload{cluster: startCluster(t)}
	w.pool = lo.Must(pgxpool.New(t.Context(), w.postgres.url))
	t.Cleanup(w.pool.Close)
	w.replicas = []*replica{w.startReplica(), w.startReplica()}
	for familyIndex := range workloadFamilyCount {
		family := createWorkloadFamily(w.replicas[0].newClient(), familyIndex)
		w.families = append(w.families, family)
		w.outboxes = append(w.outboxes, &family.pings, &family.messages, &family.events)
	}
	for _, queue := range w.outboxes {
		w.writers.Go(func() { queue.run(t.Context(), w.replicas, &w.isStopping) })
	}
	t.Cleanup(w.writers.Wait)
	w.waitForProgress()
	return w
}

func createWorkloadFamily(client *testserver.Client, familyIndex int) *workloadFamily {
	sender, contact := client.SignUp(fmt.Sprint("Maya", familyIndex)), client.SignUp(fmt.Sprint("Dana", familyIndex))
	threadID := sender.GetThread(testserver.CreateCircle(contact, sender).Name).ID
	sender.SetSOSContacts(contact)
	firstPingTime := time.Now().Add(-time.Hour)

	family := &workloadFamily{sender: sender, contact: contact}
	family.pings.sendItem = func(baseURL string, index int, _ uuid.UUID) error {
		ping := testserver.NewPing(geo.Point{Lat: 38.9, Lng: -77.03}, firstPingTime.Add(time.Duration(index)*writeInterval))
		return postJSON(sender, baseURL+"/pings", testserver.JSON{"pings": []api.Ping{ping}})
	}
	family.messages.sendItem = func(baseURL string, _ int, id uuid.UUID) error {
		return sendChatMessage(sender, baseURL, threadID, id)
	}
	var raisedID uuid.UUID
	family.events.sendItem = func(baseURL string, _ int, id uuid.UUID) error {
		// An acknowledged SOS is not sent again, since that would hide its loss.
		if raisedID != id {
			if err := postJSON(sender, baseURL+"/sos", testserver.JSON{"id": id, "type": "sos"}); err != nil {
				return err
			}
			raisedID = id
		}
		return postJSON(sender, baseURL+"/sos/"+id.String()+"/stop", nil)
	}
	return family
}

// waitForProgress returns once every outbox has progressItemCount more acknowledged items.
func (w *workload) waitForProgress() {
	w.t.Helper()
	initialCounts := lo.Map(w.outboxes, func(queue *outbox, _ int) int { return len(queue.listAcknowledgedIDs()) })
	for index, queue := range w.outboxes {
		waitUntil(w.t, fmt.Sprintf("outbox %d has progressed", index), func() bool {
			return len(queue.listAcknowledgedIDs()) >= initialCounts[index]+progressItemCount
		})
	}
}

// requireRecovery checks that writes succeed again, and that each acknowledged one has been stored
// once and has caused one notification.
func (w *workload) requireRecovery() {
	w.t.Helper()
	w.waitForProgress()
	w.isStopping.Store(true)
	w.writers.Wait()
	waitUntil(w.t, "no notification is pending", func() bool {
		return len(w.queryIDs("SELECT id FROM notifications WHERE state = 'pending' LIMIT 1")) == 0
	})
	for _, family := range w.families {
		messageIDs, eventIDs := family.messages.listAcknowledgedIDs(), family.events.listAcknowledgedIDs()
		require.Len(w.t, w.queryIDs("SELECT user_id FROM pings WHERE user_id = $1", family.sender.ID), len(family.pings.listAcknowledgedIDs()))
		require.Equal(w.t, messageIDs, w.queryIDs("SELECT id FROM messages WHERE sender_id = $1 ORDER BY sequence", family.sender.ID))
		require.ElementsMatch(w.t, eventIDs, w.queryIDs("SELECT id FROM sos_events WHERE user_id = $1", family.sender.ID))
		w.requireOnePushEach(family.contact, "chat", "messageId", messageIDs)
		w.requireOnePushEach(family.contact, "sos", "sosId", eventIDs)
	}
}

func (w *workload) requireOnePushEach(contact *testserver.User, pushType, idKey string, expectedIDs []uuid.UUID) {
	w.t.Helper()
	actualIDs := lo.FilterMap(w.gateway.listPushes(contact, pushType), func(push receivedPush, _ int) (uuid.UUID, bool) {
		isReminder := strings.Contains(push.Body, "No one has responded yet.")
		return uuid.MustParse(push.Data[idKey]), !isReminder
	})
	require.ElementsMatch(w.t, expectedIDs, actualIDs, "pushes of type %q", pushType)
}

func (w *workload) queryIDs(query string, arguments ...any) []uuid.UUID {
	w.t.Helper()
	rows, err := w.pool.Query(w.t.Context(), query, arguments...)
	require.NoError(w.t, err)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	require.NoError(w.t, err)
	return ids
}

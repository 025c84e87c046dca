package sos_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/billing"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/sos"
	"porchlight.app/server/internal/testserver"
)

func leaveCircle(user *testserver.User) {
	user.Delete("/circle/members/" + user.ID.String()).RequireSuccess()
}

var departures = map[string]func(*testserver.User){
	"leaves the circle":   leaveCircle,
	"deletes the account": (*testserver.User).DeleteAccount,
}

// stallingBillingProvider closes started on its one call, and returns once release is closed.
type stallingBillingProvider struct {
	billing.Provider
	started, release chan struct{}
}

func (p stallingBillingProvider) SetSubscription(context.Context, uuid.UUID, string) error {
	close(p.started)
	<-p.release
	return nil
}

func TestAlertsRestartWhenTheOnlyResponderDeparts(t *testing.T) {
	t.Parallel()
	for name, depart := range departures {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, sender, contact := startWithFamily(t)
			responder := addMember(server, contact)
			sender.SetSOSContacts(contact, responder)
			event := responder.AcknowledgeSOS(sender.RaiseSOS(nil).ID)

			depart(responder)
			advanceMinutes(server, 1)

			require.Equal(t, api.SosEventStateActive, sender.GetSOS(event.ID).State)
			require.Len(t, server.ListPushes(contact, "sos"), 3)
		})
	}
}

func TestAlertsDoNotRestartWhileAResponderRemains(t *testing.T) {
	t.Parallel()
	server, sender, responder := startWithFamily(t)
	contact := addMember(server, responder)
	sender.SetSOSContacts(contact, responder)
	responder.AcknowledgeSOS(sender.RaiseSOS(nil).ID)

	leaveCircle(contact)

	require.Len(t, server.ListPushes(responder, "sos"), 1)
}

func TestContactsAreToldWhenTheSenderDeparts(t *testing.T) {
	t.Parallel()
	for name, depart := range departures {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, sender, contact := startWithFamily(t)
			sender.RaiseSOS(nil)

			depart(sender)

			require.Len(t, server.ListPushes(contact, "sos_unavailable"), 1)
		})
	}
}

func TestSOSSucceedsDuringAContactsDeparture(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	leavingContact := addMember(server, contact)
	sender.SetSOSContacts(contact, leavingContact)
	trigger := sos.Trigger{ID: uuid.New(), UserID: sender.ID, Cause: sos.CauseManual, StartedAt: testserver.StartTime}
	var raise errgroup.Group

	require.NoError(t, server.App.DB.RunInTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, server.App.Circles.RemoveMember(ctx, leavingContact.ID, leavingContact.ID))
		raise.Go(func() error { return server.App.SOS.RaiseEvent(t.Context(), trigger) })
		testserver.WaitUntil(t, func() (isBlocking bool) {
			const query = "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
			require.NoError(t, server.App.DB.WithContext(ctx).Raw(query).Scan(&isBlocking).Error)
			return isBlocking
		})
		return nil
	}))

	require.NoError(t, raise.Wait())
	require.Len(t, server.ListPushes(contact, "sos"), 1)
}

func TestStalledBillingDuringAContactsDeletionDoesNotBlockAnSOS(t *testing.T) {
	t.Parallel()
	provider := stallingBillingProvider{started: make(chan struct{}), release: make(chan struct{})}
	server := testserver.Start(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.BillingProvider = provider })
	sender, contact := server.NewClient().CreateSOSFamily()
	var deletion errgroup.Group
	deletion.Go(func() error { return server.App.Accounts.DeleteUser(t.Context(), contact.ID) })
	<-provider.started
	defer func() {
		close(provider.release)
		require.NoError(t, deletion.Wait())
	}()

	sender.RaiseSOS(nil)

	require.Len(t, server.ListPushes(contact, "sos"), 1)
}

package sos_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

func getDelivery(sender *testserver.User) api.SosRecipientDelivery {
	return sender.ListSOS()[0].Recipients[0].Delivery
}

func expireDeliveries(server *testserver.Server, delay time.Duration) {
	server.AdvanceTime(delay)
	server.RunJob("sos:expire-deliveries")
}

func TestPushForARegisteredDeviceIsSent(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	contact.RegisterPushDevice("token")

	event := sender.RaiseSOS(nil)
	server.WaitForDeliveries()
	expireDeliveries(server, 10*time.Second)

	require.Equal(t, api.SosRecipientDeliveryPending, event.Recipients[0].Delivery)
	require.Equal(t, api.SosRecipientDeliverySent, getDelivery(sender))
}

func TestOfflineContactWithoutADeviceIsUnreachedAfterTenSeconds(t *testing.T) {
	t.Parallel()
	server, sender, _ := startWithFamily(t)
	sender.RaiseSOS(nil)
	server.WaitForDeliveries()
	socket := sender.OpenSocket()
	expireDeliveries(server, 9*time.Second)
	require.Equal(t, api.SosRecipientDeliveryPending, getDelivery(sender))

	expireDeliveries(server, time.Second)

	require.JSONEq(t, `{"resource": "sos"}`, string(socket.WaitForFrame("resource:changed").Data))
	require.Equal(t, api.SosRecipientDeliveryUnreached, getDelivery(sender))
}

func TestRefusedPushIsUnreached(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	contact.RegisterPushDevice("token")
	server.Pushes.SetFailure(errors.New("gateway unavailable"))

	sender.RaiseSOS(nil)
	testserver.WaitUntil(t, func() bool { return server.Pushes.AttemptCount() > 0 })
	expireDeliveries(server, 10*time.Second)

	require.Equal(t, api.SosRecipientDeliveryUnreached, getDelivery(sender))
}

func TestFetchByAnUnreachedContactTellsTheSender(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	sender.RaiseSOS(nil)
	expireDeliveries(server, 10*time.Second)
	socket := sender.OpenSocket()

	contact.ListSOS()

	require.JSONEq(t, `{"resource": "sos"}`, string(socket.WaitForFrame("resource:changed").Data))
	require.Equal(t, api.SosRecipientDeliverySent, getDelivery(sender))
}

func TestNewSeriesOfAlertsIsPendingAgain(t *testing.T) {
	t.Parallel()
	_, sender, contact := startWithFamily(t)
	contact.AcknowledgeSOS(sender.RaiseSOS(nil).ID)

	sender.RaiseSOS(testserver.JSON{"type": "crash"})

	require.Equal(t, api.SosRecipientDeliveryPending, getDelivery(sender))
}

func TestEmailIsUnreachedUntilTheSMTPServerAcceptsIt(t *testing.T) {
	t.Parallel()
	server, user := startWithSoloUser(t)
	server.Mail.SetFailure(errors.New("SMTP server unavailable"))
	user.RaiseSOS(nil)
	expireDeliveries(server, 10*time.Second)
	require.Equal(t, api.SosRecipientDeliveryUnreached, getDelivery(user))

	server.Mail.SetFailure(nil)

	testserver.WaitUntil(t, func() bool {
		server.AdvanceTime(time.Second)
		return getDelivery(user) == api.SosRecipientDeliverySent
	})
}

func TestWithheldEmailIsUnreachedAtOnce(t *testing.T) {
	t.Parallel()
	server, user := startWithSoloUser(t)
	exhaustEmailLimit(server, user)

	require.Equal(t, api.SosRecipientDeliveryUnreached, user.RaiseSOS(nil).Recipients[0].Delivery)
}

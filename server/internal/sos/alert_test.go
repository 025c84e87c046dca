package sos_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/road"
	"porchlight.app/server/internal/testserver"
)

func advanceMinutes(server *testserver.Server, minuteCount int) {
	for range minuteCount {
		server.WaitForDeliveries()
		server.AdvanceTime(time.Minute)
		server.RunJob("sos:repeat-alerts")
	}
}

func TestAlertNamesTheSenderAndTheAddress(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	server.ImportRoads(road.Network{}, geocoding.Entry{HouseNumber: "1625", Street: "P Street Northwest", Point: origin})

	event := sender.RaiseSOS(originFields)

	push := server.WaitForPush(contact, "sos")
	require.Equal(t, "Maya sent an SOS", push.Title)
	require.Equal(t, "1625 P St NW. Open Porchlight to see more and respond.", push.Body)
	require.Equal(t, map[string]string{
		"type": "sos", "priority": "sos", "alarm": "true", "sosId": event.ID.String(), "url": "porchlight://sos/" + event.ID.String(),
	}, push.Data)
}

func TestLateSOSShowsItsOriginalTime(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	sender.Patch("/me", testserver.JSON{"timeZone": "America/New_York"}).RequireSuccess()

	event := sender.RaiseSOS(testserver.JSON{"startedAt": "2026-06-10T15:20:00Z"})

	require.Equal(t, "2026-06-10T15:20:00Z", event.StartedAt.UTC().Format(time.RFC3339))
	require.Contains(t, server.WaitForPush(contact, "sos").Body, "Started at 11:20 AM EDT on Jun 10.")
}

func TestAlertRepeatsEachMinuteTenTimesAtMost(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	sender.RaiseSOS(nil)

	advanceMinutes(server, 13)

	require.Len(t, server.ListPushes(contact, "sos"), 11)
}

func TestAcknowledgementEndsTheRepeats(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	event := sender.RaiseSOS(nil)
	advanceMinutes(server, 1)

	contact.AcknowledgeSOS(event.ID)
	advanceMinutes(server, 2)

	require.Len(t, server.ListPushes(contact, "sos"), 2)
}

func TestStopEndsTheRepeats(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)

	sender.StopSOS(sender.RaiseSOS(nil).ID)
	advanceMinutes(server, 2)

	require.Len(t, server.ListPushes(contact, "sos"), 1)
}

func TestContactAddedDuringAnSOSIsAlerted(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	member := addMember(server, contact)
	sender.RaiseSOS(nil)

	sender.SetSOSContacts(contact, member)

	require.Len(t, server.ListPushes(member, "sos"), 1)
	require.Len(t, server.ListPushes(contact, "sos"), 1)
}

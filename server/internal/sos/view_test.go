package sos_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/testserver"
)

var (
	origin       = geo.Point{Lat: 38.9, Lng: -77.03}
	originFields = testserver.JSON{"lat": origin.Lat, "lng": origin.Lng}
)

func canViewLocation(t *testing.T, server *testserver.Server, viewer, subject *testserver.User) bool {
	t.Helper()
	isAllowed, err := server.App.Sharing.CanViewLocation(t.Context(), viewer.ID, subject.ID)
	require.NoError(t, err)
	return isAllowed
}

func TestContactFollowsAPausedSenderWithoutGrantOrPlan(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	sender.SetPaused(true)
	event := contact.AcknowledgeSOS(sender.RaiseSOS(originFields).ID)
	socket := contact.OpenSocket()

	server.AdvanceTime(10 * time.Second)
	sender.Post("/pings", testserver.JSON{"pings": []testserver.JSON{
		{"lat": 38.901, "lng": -77.03, "accuracyM": 5, "speedMps": 1, "battery": 17, "at": server.Clock.Now()},
	}}).RequireSuccess()

	position := contact.GetSOS(event.ID).Position
	require.Equal(t, 38.901, position.Lat)
	require.Equal(t, new(17), position.Battery)
	require.Equal(t, new(38.901), testserver.ReadFrame[api.MapMember](socket, "ping:update").Lat)
}

func TestSOSPositionReplacesAnOlderFix(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	server.SendPing(sender, geo.Point{Lat: 39, Lng: -77})
	server.AdvanceTime(time.Hour)

	event := sender.RaiseSOS(originFields)

	require.Equal(t, 38.9, contact.GetSOS(event.ID).Position.Lat)
}

func TestSOSWithoutAPositionShowsTheLastFixWithItsTime(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	server.SendPing(sender, origin)
	server.AdvanceTime(time.Hour)

	event := sender.RaiseSOS(nil)

	require.Equal(t, testserver.StartTime, contact.GetSOS(event.ID).Position.At.UTC())
}

func TestOverrideCoversContactsOnly(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	member := addMember(server, contact)

	sender.RaiseSOS(nil)

	require.True(t, canViewLocation(t, server, contact, sender))
	require.False(t, canViewLocation(t, server, member, sender))
}

func TestStopHidesThePositionFromContacts(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)

	event := sender.StopSOS(sender.RaiseSOS(originFields).ID)

	actual := contact.GetSOS(event.ID)
	require.Nil(t, actual.Lat)
	require.Nil(t, actual.Position)
	require.False(t, canViewLocation(t, server, contact, sender))
}

func TestGrantIsUnchangedByAnSOSAndItsStop(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	server.SetCirclePlan(contact, plan.FamilyCore)
	sender.ShareWith(contact)

	sender.StopSOS(sender.RaiseSOS(nil).ID)

	require.True(t, canViewLocation(t, server, contact, sender))
}

func TestRemovedContactLosesAnOpenEvent(t *testing.T) {
	t.Parallel()
	server, sender, contact := startWithFamily(t)
	sender.RaiseSOS(originFields)

	sender.SetSOSContacts()

	require.Empty(t, contact.ListSOS())
	require.False(t, canViewLocation(t, server, contact, sender))
}

func TestLeavingTheCircleEndsTheContactsAccess(t *testing.T) {
	t.Parallel()
	_, sender, contact := startWithFamily(t)
	event := sender.RaiseSOS(originFields)

	sender.Delete("/circle/members/" + sender.ID.String()).RequireSuccess()

	contact.Get("/sos/"+event.ID.String()).RequireError(http.StatusNotFound, "sos_not_found")
	require.Empty(t, testserver.Decode[api.SosContacts](sender.Get("/sos/contacts")).ContactIds)
}

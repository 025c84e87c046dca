package routing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/road"
	"porchlight.app/server/internal/road/roadtest"
	"porchlight.app/server/internal/testserver"
)

const (
	directM = 400
	bypassM = 800
)

// newBypassMap returns ways 1, 2 and 3 in a row from x = 0 to 3, and a bypass around way 2.
func newBypassMap(middleTags roadtest.Tags) *roadtest.Map {
	roads := roadtest.NewMap(mapOrigin)
	roads.AddWay(nil, getPoint(0, 0), getPoint(1, 0))
	roads.AddWay(middleTags, getPoint(1, 0), getPoint(1.5, 0), getPoint(2, 0))
	roads.AddWay(nil, getPoint(2, 0), getPoint(3, 0))
	roads.AddWay(nil, getPoint(1, 0), getPoint(1, 1), getPoint(2, 1), getPoint(2, 0))
	return roads
}

func planOnRoads(t *testing.T, roads *roadtest.Map, origin, destination geo.Point) api.Route {
	server := testserver.Start(t)
	server.ImportRoads(roads.Network)
	return planFastest(server.CreateUser("Dana"), origin, destination)
}

func TestWayTagsDecideWhetherARoadCarriesThroughTraffic(t *testing.T) {
	t.Parallel()
	server, user := startWithGrid(t)
	for _, testCase := range []struct {
		tags      roadtest.Tags
		expectedM int
	}{
		{nil, directM},
		{roadtest.Tags{"oneway": "yes"}, directM},
		{roadtest.Tags{"oneway": "-1"}, bypassM},
		{roadtest.Tags{"oneway": "reversible"}, bypassM},
		{roadtest.Tags{"motor_vehicle": "no"}, bypassM},
		{roadtest.Tags{"access": "private"}, bypassM},
		{roadtest.Tags{"highway": "service"}, bypassM},
		{roadtest.Tags{"maxspeed": "8"}, bypassM},
		{roadtest.Tags{"maxspeed": "8 mph"}, directM},
	} {
		server.ImportRoads(newBypassMap(testCase.tags).Network)
		assert.Equal(t, testCase.expectedM, planFastest(user, getPoint(0.5, 0), getPoint(2.5, 0)).DistanceM, testCase.tags)
	}
}

func TestBarriersStopThroughTrafficUnlessOpenToCars(t *testing.T) {
	t.Parallel()
	server, user := startWithGrid(t)
	for _, testCase := range []struct {
		tags      roadtest.Tags
		expectedM int
	}{
		{roadtest.Tags{"barrier": "bollard"}, bypassM},
		{roadtest.Tags{"barrier": "gate"}, bypassM},
		{roadtest.Tags{"barrier": "gate", "access": "yes"}, directM},
		{roadtest.Tags{"barrier": "toll_booth"}, directM},
	} {
		roads := newBypassMap(nil)
		roads.TagNode(getPoint(1.5, 0), testCase.tags)
		server.ImportRoads(roads.Network)
		assert.Equal(t, testCase.expectedM, planFastest(user, getPoint(0.5, 0), getPoint(2.5, 0)).DistanceM, testCase.tags)
	}
}

func TestPrivateRoadLeadsToADestinationOnIt(t *testing.T) {
	t.Parallel()

	route := planOnRoads(t, newBypassMap(roadtest.Tags{"access": "private"}), getPoint(0.5, 0), getPoint(1.6, 0))

	assert.Equal(t, 220, route.DistanceM)
}

func TestRestrictionViaAWayAllowsEndingOnThatWay(t *testing.T) {
	t.Parallel()
	roads := newBypassMap(nil)
	roads.Restrictions = []road.Restriction{{FromWayID: 1, ViaWayIDs: []int64{2}, ToWayID: 3, Tags: roadtest.Tags{"restriction": "no_straight_on"}}}

	assert.Equal(t, bypassM, planOnRoads(t, roads, getPoint(0.5, 0), getPoint(2.5, 0)).DistanceM)
	assert.Equal(t, 220, planOnRoads(t, roads, getPoint(0.5, 0), getPoint(1.6, 0)).DistanceM)
}

func TestUTurnBanOnAContinuingWayAllowsGoingStraight(t *testing.T) {
	t.Parallel()
	roads := newBypassMap(nil)
	roads.AddWay(nil, getPoint(1.5, 0), getPoint(1.5, -3))
	roads.Restrictions = []road.Restriction{
		{FromWayID: 2, ViaNodeID: roads.GetNodeID(getPoint(1.5, 0)), ToWayID: 2, Tags: roadtest.Tags{"restriction": "no_u_turn"}},
	}

	assert.Equal(t, directM, planOnRoads(t, roads, getPoint(0.5, 0), getPoint(2.5, 0)).DistanceM)
}

func TestEndpointSkipsADisconnectedFragment(t *testing.T) {
	t.Parallel()
	roads := newBypassMap(nil)
	roads.AddWay(nil, getPoint(2.4, -1), getPoint(2.6, -1))

	assert.Equal(t, directM, planOnRoads(t, roads, getPoint(0.5, 0), getPoint(2.5, -1)).DistanceM)
}

func TestDestinationSnapsToARoadWhereACarCanStop(t *testing.T) {
	t.Parallel()
	server, user := startWithGrid(t)
	motorway := roadtest.Tags{"highway": "motorway", "oneway": "no"}
	for _, testCase := range []struct {
		name        string
		tags        roadtest.Tags
		destination geo.Point
		expectedM   int
	}{
		{"house 30 m from a motorway", motorway, getPoint(1.4, 0.15), 130},
		{"car on a motorway's shoulder", motorway, getPoint(1.4, 0.05), 180},
		{"park above a tunnel", roadtest.Tags{"tunnel": "yes"}, getPoint(1.4, 0.05), 110},
	} {
		server.ImportRoads(newBypassMap(testCase.tags).Network)
		assert.Equal(t, testCase.expectedM, planFastest(user, getPoint(0.5, 0), testCase.destination).DistanceM, testCase.name)
	}
}

func TestTurnCostsPreferOneTurnToAStaircase(t *testing.T) {
	t.Parallel()
	_, user := startWithGrid(t)

	assert.Len(t, planFastest(user, getPoint(0, 0), getPoint(6, 6)).Steps, 3)
}

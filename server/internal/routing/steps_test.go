package routing_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/road/roadtest"
)

// listTurns leaves out the departure and the arrival.
func listTurns(route api.Route) []string {
	return lo.Map(route.Steps[1:len(route.Steps)-1], func(step api.RouteStep, _ int) string { return step.Instruction })
}

func TestStepsNameEachManeuverAndWhereItIs(t *testing.T) {
	t.Parallel()
	_, user := startWithGrid(t)

	steps := planFastest(user, getPoint(0.5, 0), getPoint(3, 1.5)).Steps

	assert.Equal(t, [][]any{
		{api.RouteManeuverDepart, "Head east on Street 0", 0},
		{api.RouteManeuverLeft, "Turn left onto Avenue 3", 500},
		{api.RouteManeuverArrive, "Arrive at your destination", 800},
	}, lo.Map(steps, func(step api.RouteStep, _ int) []any { return []any{step.Maneuver, step.Instruction, step.StartM} }))
}

func TestBendWithoutAJunctionHasNoInstruction(t *testing.T) {
	t.Parallel()
	roads := roadtest.NewMap(mapOrigin)
	roads.AddWay(roadtest.Tags{"name": "Mill Road"}, getPoint(0, 0), getPoint(1, 0))
	roads.AddWay(roadtest.Tags{"name": "Mill Rd"}, getPoint(1, 0), getPoint(1, 1))

	assert.Empty(t, listTurns(planOnRoads(t, roads, getPoint(0.5, 0), getPoint(1, 0.5))))
}

func TestRoundaboutCountsOnlyTheExitsThatACarMayTake(t *testing.T) {
	t.Parallel()
	roads := roadtest.NewMap(mapOrigin)
	south, east, north, west := getPoint(0, -0.1), getPoint(0.1, 0), getPoint(0, 0.1), getPoint(-0.1, 0)
	roads.AddWay(roadtest.Tags{"junction": "roundabout"}, south, east, north, west, south)
	roads.AddWay(nil, south, getPoint(0, -1))
	roads.AddWay(nil, east, getPoint(1, 0))
	roads.AddWay(roadtest.Tags{"oneway": "yes"}, getPoint(1, 0), getPoint(0, 1), north)
	roads.AddWay(roadtest.Tags{"name": "Äulestrasse"}, west, getPoint(-1, 0))

	route := planOnRoads(t, roads, getPoint(0, -0.9), getPoint(-0.9, 0))

	assert.Equal(t, []string{"At the roundabout, take the second exit onto Äulestrasse"}, listTurns(route))
}

func TestForkSaysWhichSideToKeep(t *testing.T) {
	t.Parallel()
	roads := roadtest.NewMap(mapOrigin)
	roads.AddWay(roadtest.Tags{"name": "Mill Road"}, getPoint(0, 0), getPoint(0, 1))
	roads.AddWay(roadtest.Tags{"name": "Hill Road"}, getPoint(0, 1), getPoint(-0.2, 2))
	roads.AddWay(roadtest.Tags{"name": "Lake Road"}, getPoint(0, 1), getPoint(0.2, 2))

	assert.Equal(t, []string{"Keep right onto Lake Road"}, listTurns(planOnRoads(t, roads, getPoint(0, 0.5), getPoint(0.2, 2))))
}

func TestInterchangeNamesTheSignAndTheMerge(t *testing.T) {
	t.Parallel()
	roads := roadtest.NewMap(mapOrigin)
	roads.AddWay(roadtest.Tags{"highway": "motorway", "oneway": "no", "ref": "I 10"}, getPoint(0, 0), getPoint(0, 2), getPoint(0, 6))
	roads.AddWay(roadtest.Tags{"highway": "motorway_link", "destination": "Nogales;Airport"}, getPoint(0, 2), getPoint(0.2, 3), getPoint(2, 4))
	roads.AddWay(roadtest.Tags{"highway": "motorway", "oneway": "no", "ref": "US 89;I 19", "name": "Nogales Highway"}, getPoint(1, 4), getPoint(2, 4), getPoint(6, 4))

	route := planOnRoads(t, roads, getPoint(0, 1), getPoint(5, 4))

	assert.Equal(t, []string{"Take the exit on the right toward Nogales, Airport", "Merge onto I 19"}, listTurns(route))
}

func TestTurningLaneIsOneTurn(t *testing.T) {
	t.Parallel()
	roads := roadtest.NewMap(mapOrigin)
	roads.AddWay(roadtest.Tags{"name": "Mill Road"}, getPoint(0, 0), getPoint(0, 0.8), getPoint(0, 1))
	roads.AddWay(roadtest.Tags{"highway": "primary_link"}, getPoint(0, 0.8), getPoint(0.2, 1))
	roads.AddWay(roadtest.Tags{"name": "Lake Road"}, getPoint(0, 1), getPoint(0.2, 1), getPoint(1, 1))

	assert.Equal(t, []string{"Turn right onto Lake Road"}, listTurns(planOnRoads(t, roads, getPoint(0, 0.2), getPoint(0.8, 1))))
}

func TestTwoLeftTurnsAcrossAMedianAreAUTurn(t *testing.T) {
	t.Parallel()
	roads := roadtest.NewMap(mapOrigin)
	roads.AddWay(roadtest.Tags{"name": "Broadway", "oneway": "yes"}, getPoint(0, 0), getPoint(1, 0))
	roads.AddWay(roadtest.Tags{"name": "Broadway", "oneway": "yes"}, getPoint(1, 0.08), getPoint(0, 0.08))
	for _, x := range []float64{0, 1} {
		roads.AddWay(roadtest.Tags{"name": "Cross Street"}, getPoint(x, -1), getPoint(x, 0), getPoint(x, 0.08), getPoint(x, 1))
	}

	assert.Equal(t, []string{"Make a U-turn to stay on Broadway"}, listTurns(planOnRoads(t, roads, getPoint(0.5, 0), getPoint(0.3, 0.08))))
}

func TestJughandleSaysToLeaveOnTheRight(t *testing.T) {
	t.Parallel()
	roads := roadtest.NewMap(mapOrigin)
	roads.AddWay(roadtest.Tags{"name": "Mill Road"}, getPoint(0, 0), getPoint(0, 0.8), getPoint(0, 2))
	roads.AddWay(roadtest.Tags{"highway": "primary_link"}, getPoint(0, 0.8), getPoint(0.15, 1), getPoint(0.15, 1.2))
	roads.AddWay(roadtest.Tags{"name": "Lake Road"}, getPoint(1, 1.2), getPoint(0.15, 1.2), getPoint(-1, 1.2))

	route := planOnRoads(t, roads, getPoint(0, 0.2), getPoint(-0.8, 1.2))

	assert.Equal(t, []string{"Keep right toward Lake Road", "Turn left onto Lake Road"}, listTurns(route))
}

func TestLargeRoundaboutAnnouncesItsExit(t *testing.T) {
	t.Parallel()
	roads := roadtest.NewMap(mapOrigin)
	south, west := getPoint(0, -0.3), getPoint(-0.3, 0)
	roads.AddWay(roadtest.Tags{"junction": "circular"}, south, getPoint(0.3, 0), getPoint(0, 0.3), west, south)
	roads.AddWay(nil, south, getPoint(0, -1))
	roads.AddWay(roadtest.Tags{"name": "P Street"}, west, getPoint(-1, 0))

	route := planOnRoads(t, roads, getPoint(0, -0.9), getPoint(-0.9, 0))

	assert.Equal(t, []string{"At the roundabout, take the first exit onto P Street", "Exit the roundabout onto P Street"}, listTurns(route))
}

func TestOnlyALastingChangeOfNameIsAnnounced(t *testing.T) {
	t.Parallel()
	roads := roadtest.NewMap(mapOrigin)
	roads.AddWay(roadtest.Tags{"name": "West Mill Road"}, getPoint(0, 0), getPoint(2, 0))
	roads.AddWay(roadtest.Tags{"name": "Mill Bridge"}, getPoint(2, 0), getPoint(2.5, 0))
	roads.AddWay(roadtest.Tags{"name": "East Mill Road"}, getPoint(2.5, 0), getPoint(5, 0))
	roads.AddWay(roadtest.Tags{"name": "Lake Road"}, getPoint(5, 0), getPoint(8, 0))

	assert.Equal(t, []string{"Continue onto Lake Road"}, listTurns(planOnRoads(t, roads, getPoint(0, 0), getPoint(8, 0))))
}

func TestRampToALargerRoadIsAnnounced(t *testing.T) {
	t.Parallel()
	roads := roadtest.NewMap(mapOrigin)
	roads.AddWay(roadtest.Tags{"name": "Mill Road"}, getPoint(0, 0), getPoint(0, 1), getPoint(0, 3))
	roads.AddWay(roadtest.Tags{"highway": "trunk_link"}, getPoint(0, 1), getPoint(0.3, 2))
	roads.AddWay(roadtest.Tags{"highway": "trunk", "name": "Lake Parkway"}, getPoint(0.3, 2), getPoint(0.6, 3))

	assert.Equal(t, []string{"Keep right toward Lake Parkway"}, listTurns(planOnRoads(t, roads, getPoint(0, 0.5), getPoint(0.6, 3))))
}

package routing

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/roadgraph"
)

const (
	townCount      = 60
	queriesPerTown = 25
)

// visitQueries calls check with random queries on random towns. The seeds are fixed.
func visitQueries(t *testing.T, createClosures func(*town) []closure.Closure, check func(*testing.T, *town, *query)) {
	for seed := range uint64(townCount) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			current := generateTown(rand.New(rand.NewPCG(seed, 0)))
			if createClosures != nil {
				current.closures = createClosures(current)
			}
			drive := current.router.getConditions(current.departAt, &closure.Snapshot{Closures: current.closures})
			for range queriesPerTown {
				origin, _ := snapEndpoint(current.router.graph, drive, current.choosePoint(), nil, 0)
				destination, _ := snapEndpoint(current.router.graph, drive, current.choosePoint(), nil, 0)
				if origin[0].Point != destination[0].Point {
					check(t, current, &query{router: current.router, ends: &endpoints{origin: origin, destination: destination}, drive: drive})
				}
			}
		})
	}
}

// runDijkstra has no lower bounds, heap or early exit.
func runDijkstra(q *query, weight float32) (bestCost float32) {
	graph, costs, isSettled := q.graph, map[roadgraph.EdgeID]float32{}, map[roadgraph.EdgeID]bool{}
	canLeave, canEnter := map[roadgraph.ZoneID]bool{}, map[roadgraph.ZoneID]bool{}
	for _, edge := range graph.Edges {
		canLeave[edge.Zone] = canLeave[edge.Zone] || q.ends.origin.findPosition(edge.Link) != nil
		canEnter[edge.Zone] = canEnter[edge.Zone] || q.ends.destination.findPosition(edge.Link) != nil
	}
	bestCost = infiniteCost
	relaxTurn := func(cost float32, turn roadgraph.Turn, startFraction float64) {
		edge := &graph.Edges[turn.To]
		driveTo := func(endFraction float64) traversal {
			return q.drive.traverseEdge(edge, float32(endFraction-startFraction), turn.DurationS, 0)
		}
		if driveTo(1).isClosed {
			return
		}
		if end := q.ends.destination.findPosition(edge.Link); end != nil && end.GetFraction(*edge) >= startFraction {
			bestCost = min(bestCost, cost+driveTo(end.GetFraction(*edge)).computeCost(weight))
		}
		if !isSettled[turn.To] {
			costs[turn.To] = min(lo.ValueOr(costs, turn.To, infiniteCost), cost+driveTo(1).computeCost(weight))
		}
	}
	for _, position := range q.ends.origin {
		for _, edge := range graph.ListEdges(position.Link) {
			relaxTurn(0, roadgraph.Turn{To: edge}, position.GetFraction(graph.Edges[edge]))
		}
	}
	for len(costs) > 0 {
		edge := lo.MinBy(lo.Keys(costs), func(first, second roadgraph.EdgeID) bool { return costs[first] < costs[second] })
		isSettled[edge] = true
		for _, turn := range graph.ListTurns(edge) {
			from, to := graph.Edges[edge].Zone, graph.Edges[turn.To].Zone
			if from == to || lo.Ternary(to == roadgraph.ThroughZone, canLeave[from], canEnter[to]) {
				relaxTurn(costs[edge], turn, 0)
			}
		}
		delete(costs, edge)
	}
	return bestCost
}

func TestSearchCostEqualsPlainDijkstra(t *testing.T) {
	t.Parallel()
	visitQueries(t, (*town).createLastingClosures, func(t *testing.T, _ *town, q *query) {
		for level, weight := range riskWeights {
			actualCost := float32(infiniteCost)
			if legs := q.findPath(q.ends, q.drive, weightLevel(level)); legs != nil {
				actualCost = lo.SumBy(legs, func(current leg) float32 { return (current.endS - current.startS) * (1 + weight*current.risk) })
			}
			require.InDelta(t, runDijkstra(q, weight), actualCost, 0.02, "weight %g", weight)
		}
	})
}

func TestAnyTwoSnappedPointsConnect(t *testing.T) {
	t.Parallel()
	visitQueries(t, nil, func(t *testing.T, _ *town, q *query) {
		require.Len(t, q.selectCandidates(Request{}), 3)
	})
}

func TestNoRouteDrivesAgainstAOneWay(t *testing.T) {
	t.Parallel()
	visitQueries(t, nil, func(t *testing.T, current *town, q *query) {
		for _, item := range q.selectCandidates(Request{}) {
			traced := q.traceCourse(item.path)
			for index := 1; index < len(item.path); index++ {
				if way := current.Ways[traced.getRoad(index).WayID-1]; way.Tags["oneway"] == "yes" {
					require.Equal(t, way.Points[0], traced.getStartPoint(index))
				}
			}
		}
	})
}

func TestNoRouteBreaksATurnRestriction(t *testing.T) {
	t.Parallel()
	visitQueries(t, nil, func(t *testing.T, current *town, q *query) {
		for _, item := range q.selectCandidates(Request{}) {
			traced := q.traceCourse(item.path)
			wayIDs := lo.Times(len(item.path), func(index int) int64 { return traced.getRoad(index).WayID })
			for index := 1; index < len(wayIDs); index++ {
				for _, rule := range current.rules[approach{wayIDs[index-1], traced.getStartPoint(index)}] {
					actualWayIDs := wayIDs[index:min(index+len(rule.wayIDs), len(wayIDs))]
					if rule.isMandatory {
						require.Equal(t, rule.wayIDs[:len(actualWayIDs)], actualWayIDs)
					} else {
						require.NotEqual(t, rule.wayIDs, actualWayIDs)
					}
				}
			}
		}
	})
}

func TestNoRouteUsesARoadWhileItIsClosed(t *testing.T) {
	t.Parallel()
	visitQueries(t, (*town).createBriefClosures, func(t *testing.T, current *town, q *query) {
		for _, item := range q.selectCandidates(Request{}) {
			for _, driven := range item.path {
				points := current.Ways[q.graph.GetRoad(driven.edge).WayID-1].Points
				require.False(t, slices.ContainsFunc(current.closures, func(other closure.Closure) bool {
					return slices.Equal(other.Points, points) &&
						other.StartsAt.Before(q.drive.computeTime(driven.endS)) && other.EndsAt.After(q.drive.computeTime(driven.startS))
				}))
			}
		}
	})
}

func TestRoutesAreOrderedBySafetyWithinTheirDetourLimits(t *testing.T) {
	t.Parallel()
	visitQueries(t, (*town).createBriefClosures, func(t *testing.T, _ *town, q *query) {
		selected := q.selectCandidates(Request{})
		for index := 1; index < len(selected); index++ {
			require.GreaterOrEqual(t, *selected[index].computeSafetyScore(), *selected[index-1].computeSafetyScore())
			require.GreaterOrEqual(t, selected[index].etaS, selected[0].etaS)
			require.LessOrEqual(t, float64(selected[index].etaS), []float64{1, 1.2, 1.5}[index]*float64(selected[0].etaS))
		}
	})
}

package routing

import (
	"slices"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/roadgraph"
)

// course is a path with its geometry.
type course struct {
	*query
	legs                path
	origin, destination *roadgraph.Position
	points              []geo.Point
	// For each leg, and once more for the arrival: where it starts in points and in meters.
	pointIndexes []int
	offsetsM     []float64
}

// describeRoutes turns the result of selectCandidates into routes, still without weather.
func (q *query) describeRoutes(selected []*candidate, cameras cameraIndex, findAlerts alertFinder) []Route {
	routes := make([]Route, len(selected))
	for index, kind := range []Kind{Fastest, Safe, Safest} {
		item := selected[index]
		if firstIndex := slices.Index(selected, item); firstIndex < index {
			routes[index] = routes[firstIndex]
			routes[index].Kind, routes[index].SameAs = kind, routes[firstIndex].Kind
			continue
		}
		traced := q.traceCourse(item.path)
		routes[index] = Route{
			Kind:                 kind,
			Points:               traced.points,
			Polyline:             geo.EncodePolyline(traced.points),
			DistanceM:            roundToInt(traced.offsetsM[len(item.path)]),
			EtaS:                 item.etaS,
			SafetyScore:          item.computeSafetyScore(),
			CrimeCoveragePercent: roundToInt(100 * item.coverage),
			LaneClosureCount:     traced.countLaneClosures(),
			Steps:                traced.buildSteps(),
			Segments:             traced.buildSegments(cameras, findAlerts),
		}
		if kind != Fastest {
			routes[index].ExposureReductionPercent = roundToInt(100 * (1 - item.exposure/selected[0].exposure))
		}
	}
	return routes
}

func (q *query) traceCourse(legs path) *course {
	origin := q.ends.origin.findPosition(q.getEdge(legs[0]).Link)
	destination := q.ends.destination.findPosition(q.getEdge(legs[len(legs)-1]).Link)
	result := &course{
		query:        q,
		legs:         legs,
		origin:       origin,
		destination:  destination,
		points:       append(make([]geo.Point, 0, 4*len(legs)), origin.Point),
		pointIndexes: make([]int, len(legs)+1),
		offsetsM:     make([]float64, len(legs)+1),
	}
	for index, current := range legs {
		edge, fraction := q.getEdge(current), 1.0
		var start, end *roadgraph.Position
		if index == len(legs)-1 {
			end, fraction = destination, destination.GetFraction(*edge)
		}
		if index == 0 {
			start, fraction = origin, fraction-origin.GetFraction(*edge)
		}
		result.points = q.graph.AppendPoints(result.points, current.edge, start, end)
		result.pointIndexes[index+1] = len(result.points) - 1
		result.offsetsM[index+1] = result.offsetsM[index] + fraction*q.graph.Links[edge.Link].LengthM
	}
	return result
}

func (c *course) getRoad(legIndex int) *roadgraph.Road {
	return c.graph.GetRoad(c.legs[legIndex].edge)
}

func (c *course) getStartPoint(legIndex int) geo.Point {
	return c.points[c.pointIndexes[legIndex]]
}

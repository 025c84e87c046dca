package routing

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/camera"
	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/roadgraph"
)

const (
	segmentDurationS = 240
	maxSegmentCount  = 12
	// Warning polygons are kilometers wide, so samples at this spacing miss only a corner of one.
	alertSampleSpacingM = 500
)

// alertFinder returns the names of the alerts in force at a point and time.
type alertFinder func(point geo.Point, at time.Time) []string

// buildSegments divides the course into parts of about equal duration.
func (c *course) buildSegments(cameras cameraIndex, findAlerts alertFinder) []Segment {
	totalS := c.legs.getDurationS()
	segmentCount := min(max(1, roundToInt(totalS/segmentDurationS)), maxSegmentCount)
	getSegmentIndex := func(legIndex int) int {
		return min(int(c.legs[legIndex].startS/totalS*float32(segmentCount)), segmentCount-1)
	}
	var segments []Segment
	for start, end := 0, 1; start < len(c.legs); end++ {
		if end < len(c.legs) && getSegmentIndex(end) == getSegmentIndex(start) {
			continue
		}
		legs := c.legs[start:end]
		segments = append(segments, Segment{
			StartM:     roundToInt(c.offsetsM[start]),
			StartS:     roundToInt(legs[0].startS),
			Point:      c.getStartPoint(start),
			StreetName: geocoding.AbbreviateStreet(c.findMainStreet(legs)),
			Closures:   lo.Uniq(lo.Map(c.listClosures(legs), func(item *closure.Closure, _ int) string { return item.Description })),
			Alerts:     c.listAlerts(start, end, findAlerts),
			Cameras:    c.listCameras(legs, cameras),
		})
		start = end
	}
	return segments
}

func (c *course) findMainStreet(legs path) (mainName string) {
	durationsS := map[string]float32{}
	for _, current := range legs {
		if name := c.graph.GetRoad(current.edge).Name; name != "" {
			if durationsS[name] += current.endS - current.startS; durationsS[name] > durationsS[mainName] {
				mainName = name
			}
		}
	}
	return mainName
}

// listClosures returns the closures that are in force on each leg while the car drives it.
func (c *course) listClosures(legs path) (closures []*closure.Closure) {
	for _, current := range legs {
		for _, item := range c.drive.closures.listClosures(c.getEdge(current)) {
			if item.IsInForce(c.drive.computeTime(current.startS), c.drive.computeTime(current.endS)) && !slices.Contains(closures, item) {
				closures = append(closures, item)
			}
		}
	}
	return closures
}

func (c *course) countLaneClosures() int {
	return lo.CountBy(c.listClosures(c.legs), func(item *closure.Closure) bool { return item.Impact == closure.SomeLanes })
}

func (c *course) listAlerts(startLegIndex, endLegIndex int, findAlerts alertFinder) []string {
	names := findAlerts(c.getStartPoint(startLegIndex), c.drive.computeTime(c.legs[startLegIndex].startS))
	sampledM := c.offsetsM[startLegIndex]
	for index := startLegIndex + 1; index <= endLegIndex; index++ {
		if c.offsetsM[index]-c.offsetsM[index-1] > alertSampleSpacingM {
			names = append(names, c.listAlertsWithinLeg(index-1, findAlerts)...)
		}
		if index == endLegIndex || c.offsetsM[index]-sampledM >= alertSampleSpacingM {
			names = append(names, findAlerts(c.getStartPoint(index), c.drive.computeTime(c.legs[index-1].endS))...)
			sampledM = c.offsetsM[index]
		}
	}
	return lo.Uniq(names)
}

func (c *course) listAlertsWithinLeg(legIndex int, findAlerts alertFinder) (names []string) {
	current := c.legs[legIndex]
	samples := roadgraph.SampleLine(c.points[c.pointIndexes[legIndex]:c.pointIndexes[legIndex+1]+1], alertSampleSpacingM)
	for index, sample := range samples {
		fraction := (float32(index) + 0.5) / float32(len(samples))
		names = append(names, findAlerts(sample.Point, c.drive.computeTime(current.startS+fraction*(current.endS-current.startS)))...)
	}
	return names
}

func (c *course) listCameras(legs path, cameras cameraIndex) []camera.Summary {
	var found []camera.Summary
	for _, current := range legs {
		found = append(found, cameras[c.getEdge(current).Link]...)
	}
	return lo.UniqBy(found, func(item camera.Summary) uuid.UUID { return item.ID })
}

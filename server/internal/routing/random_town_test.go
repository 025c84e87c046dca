package routing

import (
	"math/rand/v2"
	"slices"
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/region"
	"porchlight.app/server/internal/road"
	"porchlight.app/server/internal/road/roadtest"
	"porchlight.app/server/internal/roadgraph"
)

const townBlockCount = 8

var departureTime = time.Date(2026, time.June, 10, 8, 0, 0, 0, time.UTC)

// town is a grid with one way per block and random gaps, classes, one-ways, restrictions and crime.
type town struct {
	*roadtest.Map
	random   *rand.Rand
	rules    map[approach][]turnRule
	closures []closure.Closure
	router   *router
	departAt time.Time
}

// approach is the arrival at point on a way.
type approach struct {
	wayID int64
	point geo.Point
}

// turnRule forbids or prescribes the ways that follow an approach.
type turnRule struct {
	wayIDs      []int64
	isMandatory bool
}

func generateTown(random *rand.Rand) *town {
	result := &town{Map: roadtest.NewMap(geo.Point{Lat: 47, Lng: 9}), random: random, rules: map[approach][]turnRule{}}
	for line := 0.0; line <= townBlockCount; line++ {
		for offset := 0.0; offset < townBlockCount; offset++ {
			result.addBlock(result.GetPoint(line, offset), result.GetPoint(line, offset+1))
			result.addBlock(result.GetPoint(offset, line), result.GetPoint(offset+1, line))
		}
	}
	for range 90 {
		result.addRestriction()
	}
	var incidents []crime.Incident
	for range 30 {
		incident := crime.Incident{Point: result.choosePoint(), OccurredAt: departureTime.Add(-time.Duration(random.IntN(24)) * time.Hour)}
		incidents = append(incidents, slices.Repeat([]crime.Incident{incident}, 1+random.IntN(12))...)
	}
	source := &region.Region{Identity: region.Identity{TimeZone: time.UTC}, Crime: crime.NewIndex(incidents, time.UTC)}
	graph := roadgraph.Build(result.Network)
	result.router = newRouter(source, graph, buildHierarchy(graph))
	result.router.refreshTables(departureTime)
	// Half of the towns are searched in another hour than that of their cost tables.
	result.departAt = departureTime.Add(time.Duration(7*random.IntN(2)) * time.Hour)
	return result
}

func (t *town) choosePoint() geo.Point {
	return t.GetPoint(townBlockCount*t.random.Float64(), townBlockCount*t.random.Float64())
}

func (t *town) addBlock(points ...geo.Point) {
	if t.random.IntN(12) == 0 {
		return
	}
	if t.random.IntN(2) == 0 {
		slices.Reverse(points)
	}
	t.AddWay(roadtest.Tags{
		"highway": lo.SampleBy([]string{"primary", "tertiary", "residential", "residential", "service"}, t.random.IntN),
		"oneway":  lo.SampleBy([]string{"yes", "no", "no", "no"}, t.random.IntN),
	}, points...)
}

// addRestriction restricts a random drive along two to four ways.
func (t *town) addRestriction() {
	from, endIndex := lo.SampleBy(t.Ways, t.random.IntN), t.random.IntN(2)
	wayIDs, point := []int64{from.ID}, from.Points[endIndex]
	for range 1 + t.random.IntN(3) {
		exits := lo.Filter(t.Ways, func(way road.Way, _ int) bool {
			isExit := way.Points[0] == point || way.Points[1] == point && way.Tags["oneway"] == "no"
			return isExit && !slices.Contains(wayIDs, way.ID)
		})
		if len(exits) == 0 {
			return
		}
		next := lo.SampleBy(exits, t.random.IntN)
		wayIDs, point = append(wayIDs, next.ID), lo.Without(next.Points, point)[0]
	}
	rule := turnRule{wayIDs: wayIDs[1:], isMandatory: t.random.IntN(6) == 0}
	restriction := road.Restriction{
		FromWayID: from.ID,
		ViaWayIDs: wayIDs[1 : len(wayIDs)-1],
		ToWayID:   wayIDs[len(wayIDs)-1],
		Tags:      roadtest.Tags{"restriction": lo.Ternary(rule.isMandatory, "only_straight_on", "no_left_turn")},
	}
	if len(restriction.ViaWayIDs) == 0 {
		restriction.ViaNodeID = from.NodeIDs[endIndex]
	}
	key := approach{from.ID, from.Points[endIndex]}
	t.Restrictions, t.rules[key] = append(t.Restrictions, restriction), append(t.rules[key], rule)
}

func (t *town) createLastingClosures() []closure.Closure {
	return lo.Times(12, func(index int) closure.Closure {
		return t.createClosure(lo.Ternary(index%2 == 0, closure.AllLanes, closure.SomeLanes), -time.Hour, 24*time.Hour)
	})
}

// createBriefClosures returns closures that start and end during a drive.
func (t *town) createBriefClosures() []closure.Closure {
	return lo.Times(40, func(int) closure.Closure {
		return t.createClosure(closure.AllLanes, time.Duration(t.random.IntN(240)-60)*time.Second, 2*time.Minute)
	})
}

func (t *town) createClosure(impact closure.Impact, delay, duration time.Duration) closure.Closure {
	points, startsAt := lo.SampleBy(t.Ways, t.random.IntN).Points, t.departAt.Add(delay)
	return closure.Closure{Impact: impact, Points: points, IsLine: true, StartsAt: startsAt, EndsAt: startsAt.Add(duration)}
}

package demotown

import (
	"slices"

	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/region"
	"porchlight.app/server/internal/road"
)

// LandmarkID names a position that the demo data uses in any region.
type LandmarkID string

// The landmarks.
const (
	Home            LandmarkID = "home"
	GrandmotherHome LandmarkID = "grandmotherHome"
	Office          LandmarkID = "office"
	School          LandmarkID = "school"
	SoccerField     LandmarkID = "soccerField"
	Grocery         LandmarkID = "grocery"
	Downtown        LandmarkID = "downtown"
	Trailhead       LandmarkID = "trailhead"
	Airport         LandmarkID = "airport"
)

// Landmark is a named position on a road.
type Landmark struct {
	Name string
	geo.Point
}

// Landmarks has an entry for each LandmarkID.
type Landmarks map[LandmarkID]Landmark

type pointOfInterest struct {
	landmarkID LandmarkID // Empty if only place search knows it.
	name       string
	category   string // Empty if place search does not know it.
	position   offset
}

var pointsOfInterest = []pointOfInterest{
	{Home, "Home", "", offset{-1450, -1650}},
	{GrandmotherHome, "Rosa's house", "", offset{750, -2250}},
	{Office, "Bayside Medical Center", "hospital", offset{-950, -700}},
	{School, "Heron Bay High School", "school", offset{1750, 1950}},
	{SoccerField, "Egret Soccer Complex", "sports_centre", offset{-1400, 1900}},
	{Grocery, "Seminole Market", "supermarket", offset{-100, -2350}},
	{Downtown, "Downtown", "neighbourhood", offset{0, 0}},
	{Trailhead, "Cypress Trailhead", "trailhead", offset{2350, 50}},
	{Airport, "Heron Bay Airport", "aerodrome", offset{3100, -2900}},
	{"", "Heron Bay Public Library", "library", offset{350, -480}},
	{"", "Palmetto Mall", "mall", offset{1500, -1000}},
	{"", "Heron Bay Marina", "marina", offset{-1950, 1300}},
	{"", "Heron Bay Police Department", "police", offset{800, -150}},
	{"", "Pelican Middle School", "school", offset{-700, -2700}},
	{"", "The Blue Crab", "restaurant", offset{-1900, -100}},
	{"", "Driftwood Coffee", "cafe", offset{-400, -1150}},
	{"", "Rialto Cinema", "cinema", offset{180, 160}},
	{"", "Northgate Recreation Center", "community_centre", offset{2500, 2800}},
}

// FindLandmarks lays the landmarks out around the middle of demoRegion, which must have roads.
func FindLandmarks(demoRegion *region.Region) Landmarks {
	roadPoints := listThroughRoadPoints(*demoRegion.Roads)
	if demoRegion.Name == RegionName {
		return snapLandmarks(roadPoints, townCenter)
	}
	return snapLandmarks(roadPoints, computeMedianPoint(roadPoints))
}

func snapLandmarks(roadPoints []geo.Point, center geo.Point) Landmarks {
	landmarks := Landmarks{}
	for _, candidate := range pointsOfInterest {
		if candidate.landmarkID == "" {
			continue
		}
		target := candidate.position.toPoint(center)
		nearestPoint := lo.MinBy(roadPoints, func(a, b geo.Point) bool {
			return geo.ComputeDistanceM(a, target) < geo.ComputeDistanceM(b, target)
		})
		landmarks[candidate.landmarkID] = Landmark{Name: candidate.name, Point: nearestPoint}
	}
	return landmarks
}

// Secondary and tertiary roads are public and connected. A small extract may have neither.
func listThroughRoadPoints(network road.Network) []geo.Point {
	throughRoads := lo.Filter(network.Ways, func(way road.Way, _ int) bool {
		return way.Tags["highway"] == "secondary" || way.Tags["highway"] == "tertiary"
	})
	return lo.FlatMap(lo.CoalesceSliceOrEmpty(throughRoads, network.Ways), func(way road.Way, _ int) []geo.Point { return way.Points })
}

func computeMedianPoint(points []geo.Point) geo.Point {
	lats, lngs := lo.UnzipBy2(points, func(point geo.Point) (float64, float64) { return point.Lat, point.Lng })
	slices.Sort(lats)
	slices.Sort(lngs)
	return geo.Point{Lat: lats[len(lats)/2], Lng: lngs[len(lngs)/2]}
}

func listNamedEntries(network road.Network) (entries []geocoding.Entry) {
	landmarks := snapLandmarks(listThroughRoadPoints(network), townCenter)
	for _, candidate := range pointsOfInterest {
		entry := geocoding.Entry{Name: candidate.name, Category: candidate.category, Locality: townName, Point: candidate.position.toPoint(townCenter)}
		if landmark, isLandmark := landmarks[candidate.landmarkID]; isLandmark {
			entry.Point = landmark.Point
		}
		if entry.Category != "" {
			entries = append(entries, entry)
		}
	}
	for _, park := range parks {
		entries = append(entries, geocoding.Entry{Name: park.name, Category: "park", Locality: townName, Point: park.center.toPoint(townCenter)})
	}
	return entries
}

package demofamily

import (
	"time"

	"porchlight.app/server/dev/demotown"
)

const (
	drivingSpeedMps = 13.5
	walkingSpeedMps = 1.3
)

// departure is one trip of a daily routine.
type departure struct {
	hour, minute int
	destination  demotown.LandmarkID
}

type profile struct {
	name           string
	phone          string
	home           demotown.LandmarkID
	batteryPercent int
	speedMps       float64
	routine        []departure // Fills the history.
	// The live movement repeats these stops, so that someone is driving at any time of day.
	liveStops    []demotown.LandmarkID
	stopDuration time.Duration
}

// The first profile owns the circle. 555-01xx numbers are reserved for fiction.
var profiles = []profile{
	{
		name: "Dana", phone: "+1 727 555 0101", home: demotown.Home, batteryPercent: 82, speedMps: drivingSpeedMps,
		routine:   []departure{{8, 10, demotown.Office}, {17, 5, demotown.Grocery}, {17, 50, demotown.Home}},
		liveStops: []demotown.LandmarkID{demotown.Office}, stopDuration: time.Hour,
	},
	{
		name: "Maya", phone: "+1 727 555 0102", home: demotown.Home, batteryPercent: 46, speedMps: drivingSpeedMps,
		routine:   []departure{{7, 30, demotown.School}, {17, 10, demotown.SoccerField}, {19, 5, demotown.Home}},
		liveStops: []demotown.LandmarkID{demotown.School, demotown.Home, demotown.SoccerField}, stopDuration: 30 * time.Second,
	},
	{
		name: "Leo", phone: "+1 727 555 0103", home: demotown.Home, batteryPercent: 67, speedMps: drivingSpeedMps,
		routine:   []departure{{7, 30, demotown.School}, {15, 15, demotown.Home}},
		liveStops: []demotown.LandmarkID{demotown.Home}, stopDuration: time.Hour,
	},
	{
		name: "Sam", phone: "+1 727 555 0104", home: demotown.Home, batteryPercent: 91, speedMps: drivingSpeedMps,
		routine:   []departure{{8, 40, demotown.Downtown}, {18, 15, demotown.Home}},
		liveStops: []demotown.LandmarkID{demotown.SoccerField, demotown.Downtown, demotown.Grocery}, stopDuration: 10 * time.Minute,
	},
	{
		name: "Rosa", phone: "+1 727 555 0105", home: demotown.GrandmotherHome, batteryPercent: 58, speedMps: walkingSpeedMps,
		routine:   []departure{{9, 0, demotown.Trailhead}, {10, 45, demotown.GrandmotherHome}},
		liveStops: []demotown.LandmarkID{demotown.GrandmotherHome, demotown.Grocery}, stopDuration: 30 * time.Minute,
	},
}

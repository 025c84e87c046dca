package fake

import (
	"cmp"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
)

const (
	alertHeadingDeg = 60
	alertSpeedKnots = 10
)

// Alert is a National Weather Service alert in HazardFeed. With Center alone it is a tornado
// warning, in force for 45 minutes, whose storm reaches Center in 13 minutes.
type Alert struct {
	Center   geo.Point
	Event    string        // Default: "Tornado Warning".
	Severity string        // "Minor", "Moderate", "Severe", or the default "Extreme".
	RadiusM  float64       // Half of the area's length; the area contains a circle of 0.3 times that. Default: 5,000.
	Delay    time.Duration // From issuance to onset.
	Duration time.Duration // From onset to end.
	UsesZone bool          // The geometry is null, and a linked zone holds the area.
}

type issuedAlert struct {
	Alert
	id       string
	issuedAt time.Time
}

// AddAlert issues alert at the clock's current time.
func (f *HazardFeed) AddAlert(alert Alert) {
	alert.Event = cmp.Or(alert.Event, "Tornado Warning")
	alert.Severity = cmp.Or(alert.Severity, "Extreme")
	alert.RadiusM = cmp.Or(alert.RadiusM, 5000)
	alert.Duration = cmp.Or(alert.Duration, 45*time.Minute)
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.alerts = append(f.alerts, issuedAlert{Alert: alert, id: uuid.NewString(), issuedAt: f.clock.Now().Truncate(time.Second)})
}

func (f *HazardFeed) serveAlerts(writer http.ResponseWriter, _ *http.Request) {
	features := lo.Map(f.alerts, func(alert issuedAlert, _ int) jsonObject { return alert.buildFeature() })
	writeFeedJSON(writer, jsonObject{"type": "FeatureCollection", "features": features})
}

func (f *HazardFeed) serveZone(writer http.ResponseWriter, request *http.Request) {
	alert, ok := lo.Find(f.alerts, func(alert issuedAlert) bool { return alert.id == request.PathValue("id") })
	if !ok {
		http.NotFound(writer, request)
		return
	}
	writeFeedJSON(writer, jsonObject{"type": "Feature", "geometry": alert.buildGeometry()})
}

func (a issuedAlert) buildFeature() jsonObject {
	onset := a.issuedAt.Add(a.Delay)
	properties := jsonObject{
		"id":            a.id,
		"status":        "Actual",
		"messageType":   "Alert",
		"event":         a.Event,
		"severity":      a.Severity,
		"senderName":    "Simulated weather office",
		"instruction":   "This alert comes from the development feed. A real one carries the\nweather office's instructions here.",
		"sent":          a.issuedAt,
		"onset":         onset,
		"ends":          onset.Add(a.Duration),
		"affectedZones": []string{ZonesPath + a.id},
	}
	if a.UsesZone {
		return jsonObject{"type": "Feature", "geometry": nil, "properties": properties}
	}
	storm := a.computePosition(-0.8, 0)
	motion := fmt.Sprintf("%s...storm...%03dDEG...%dKT...%.4f,%.4f",
		a.issuedAt.Format(time.RFC3339), alertHeadingDeg+180, alertSpeedKnots, storm.Lat, storm.Lng)
	properties["parameters"] = jsonObject{"eventMotionDescription": []string{motion}}
	return jsonObject{"type": "Feature", "geometry": a.buildGeometry(), "properties": properties}
}

// The polygon widens in the direction of motion, as real warnings do.
func (a issuedAlert) buildGeometry() jsonObject {
	var ring [][2]float64
	for _, corner := range [][2]float64{{-1, 0.2}, {1, 0.5}, {1, -0.5}, {-1, -0.2}, {-1, 0.2}} {
		position := a.computePosition(corner[0], corner[1])
		ring = append(ring, [2]float64{position.Lng, position.Lat})
	}
	return jsonObject{"type": "Polygon", "coordinates": [][][2]float64{ring}}
}

// The fractions are multiples of RadiusM, along and across the heading.
func (a issuedAlert) computePosition(alongFraction, acrossFraction float64) geo.Point {
	onAxis := geo.ComputeDestination(a.Center, alertHeadingDeg, alongFraction*a.RadiusM)
	return geo.ComputeDestination(onAxis, alertHeadingDeg+90, acrossFraction*a.RadiusM)
}

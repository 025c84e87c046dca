package closure

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math"
	"strings"
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/textutil"
)

const maxDescriptionLength = 160

var (
	impactsByVehicleImpact = map[string]Impact{
		"all-lanes-closed":              AllLanes,
		"some-lanes-closed":             SomeLanes,
		"some-lanes-closed-merge-left":  SomeLanes,
		"some-lanes-closed-merge-right": SomeLanes,
		"some-lanes-closed-split":       SomeLanes,
		"alternating-one-way":           SomeLanes,
		"flagging":                      SomeLanes,
		"temporary-traffic-signal":      SomeLanes,
	}
	labelsByImpact      = map[Impact]string{AllLanes: "Road closed", SomeLanes: "Lane closure", Unknown: "Road work"}
	bearingsByDirection = map[string]float64{"northbound": 0, "eastbound": 90, "southbound": 180, "westbound": 270}
)

type roadEvent struct {
	Properties struct {
		CoreDetails struct {
			EventType   string   `json:"event_type"`
			RoadNames   []string `json:"road_names"`
			Direction   string   `json:"direction"`
			Description string   `json:"description"`
		} `json:"core_details"`
		VehicleImpact string    `json:"vehicle_impact"`
		StartDate     time.Time `json:"start_date"`
		EndDate       time.Time `json:"end_date"`
	} `json:"properties"`
	Geometry struct {
		Type        string       `json:"type"`
		Coordinates [][2]float64 `json:"coordinates"`
	} `json:"geometry"`
}

// ParseFeed streams a WZDx 4 feed and returns the work zones that can obstruct traffic after now.
// With malformed events, it returns the others and an error that wraps feed.ErrIncomplete.
func ParseFeed(body io.Reader, now time.Time) ([]Closure, error) {
	decoder := json.NewDecoder(body)
	if err := seekFeatures(decoder); err != nil {
		return nil, fmt.Errorf(`find the "features" array: %w`, err)
	}
	var closures []Closure
	var failures []error
	eventCount := 0
	for ; decoder.More(); eventCount++ {
		var encodedEvent json.RawMessage
		if err := decoder.Decode(&encodedEvent); err != nil {
			return nil, fmt.Errorf("read feature %d: %w", eventCount, err)
		}
		closure, err := parseEvent(encodedEvent)
		if err != nil {
			failures = append(failures, fmt.Errorf("parse feature %d: %w", eventCount, err))
		} else if closure != nil && closure.EndsAt.After(now) && closure.EndsAt.After(closure.StartsAt) {
			closures = append(closures, *closure)
		}
	}
	if err := expectDelimiter(decoder, ']'); err != nil {
		return nil, fmt.Errorf("read feature %d: %w", eventCount, err)
	}
	switch len(failures) {
	case 0:
		return closures, nil
	case eventCount:
		return nil, failures[0]
	default:
		return closures, fmt.Errorf("%w (%d of %d): %w", feed.ErrIncomplete, len(failures), eventCount, failures[0])
	}
}

func seekFeatures(decoder *json.Decoder) error {
	if err := expectDelimiter(decoder, '{'); err != nil {
		return err
	}
	for decoder.More() {
		key, err := decoder.Token()
		if err != nil {
			return err
		}
		if key == "features" {
			return expectDelimiter(decoder, '[')
		}
		if err := decoder.Decode(new(json.RawMessage)); err != nil {
			return err
		}
	}
	return errors.New("the key is missing")
}

func expectDelimiter(decoder *json.Decoder, expected json.Delim) error {
	token, err := decoder.Token()
	if err == nil && token != expected {
		return fmt.Errorf("expected %q, found %.40v", expected, token)
	}
	return err
}

// parseEvent returns nil for a detour and for work that leaves all lanes open.
func parseEvent(encodedEvent []byte) (*Closure, error) {
	var event roadEvent
	if err := json.Unmarshal(encodedEvent, &event); err != nil {
		return nil, err
	}
	properties, details := event.Properties, event.Properties.CoreDetails
	if details.EventType == "" {
		return nil, errors.New("core_details.event_type is missing, so this is not WZDx 4")
	}
	if details.EventType != "work-zone" || strings.HasPrefix(properties.VehicleImpact, "all-lanes-open") {
		return nil, nil
	}
	if properties.StartDate.IsZero() || properties.EndDate.IsZero() {
		return nil, errors.New("start_date or end_date is missing")
	}
	// Arizona dates the end of some overnight work on the day of its start.
	if properties.EndDate.Before(properties.StartDate) {
		properties.EndDate = properties.EndDate.AddDate(0, 0, 1)
	}

	impact := cmp.Or(impactsByVehicleImpact[properties.VehicleImpact], Unknown)
	closure := &Closure{
		Description: labelsByImpact[impact],
		Impact:      impact,
		StartsAt:    properties.StartDate,
		EndsAt:      properties.EndDate,
		IsLine:      event.Geometry.Type == "LineString",
	}
	if text := textutil.CollapseSpaces(cmp.Or(details.Description, strings.Join(details.RoadNames, ", "))); text != "" {
		closure.Description += ": " + lo.Ellipsis(text, maxDescriptionLength)
	}
	if bearingDeg, isSigned := bearingsByDirection[details.Direction]; isSigned {
		closure.SignedBearingDeg = &bearingDeg
	}
	for _, position := range event.Geometry.Coordinates {
		if math.Abs(position[0]) > 180 || math.Abs(position[1]) > 90 {
			return nil, fmt.Errorf("position %v is not in degrees", position)
		}
		closure.Points = append(closure.Points, geo.Point{Lat: position[1], Lng: position[0]})
	}
	if len(closure.Points) == 0 {
		return nil, errors.New("geometry has no position")
	}
	return closure, nil
}

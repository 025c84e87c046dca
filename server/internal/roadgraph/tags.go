package roadgraph

import (
	"cmp"
	"slices"
	"strconv"
	"strings"
)

// Class ranks roads from the most to the least important.
type Class uint8

// The road classes.
const (
	Motorway Class = iota
	Trunk
	Primary
	Secondary
	Tertiary
	Residential
	Service
	ClassCount
)

// Road holds the attributes that the links of one OpenStreetMap way share.
type Road struct {
	WayID        int64
	Name         string // The street name or the route number; may be empty.
	Destination  string // The text on the sign of a ramp.
	Class        Class
	IsRamp       bool
	IsRoundabout bool
	IsTunnel     bool

	isAccessOnly bool
	speedsMps    [2]float64 // Along and against the way; 0 where driving is forbidden.
}

const (
	kmhPerMph = 1.609344
	kmhPerMps = 3.6
	// Between signals and in light traffic, cars average this share of the speed limit.
	speedLimitShare = 0.85

	trafficSignalDelayS = 6
	stopSignDelayS      = 2
)

// defaultKmh is the average speed on a road without a usable maxspeed tag.
var highwayTypes = map[string]struct {
	class      Class
	defaultKmh float64
}{
	"motorway":       {Motorway, 85},
	"motorway_link":  {Motorway, 45},
	"trunk":          {Trunk, 65},
	"trunk_link":     {Trunk, 40},
	"primary":        {Primary, 52},
	"primary_link":   {Primary, 30},
	"secondary":      {Secondary, 45},
	"secondary_link": {Secondary, 25},
	"tertiary":       {Tertiary, 36},
	"tertiary_link":  {Tertiary, 20},
	"unclassified":   {Residential, 27},
	"residential":    {Residential, 25},
	"living_street":  {Residential, 10},
	"service":        {Service, 15},
}

type access uint8

const (
	accessPublic access = iota
	accessLimited
	accessDenied
)

// parseAccess reads the most specific access tag that applies to a car.
func parseAccess(tags map[string]string, defaultAccess access) access {
	value, _, _ := strings.Cut(cmp.Or(tags["motorcar"], tags["motor_vehicle"], tags["vehicle"], tags["access"]), ";")
	switch value {
	case "":
		return defaultAccess
	case "yes", "permissive", "designated", "public", "unknown":
		return accessPublic
	case "no", "agricultural", "forestry", "emergency", "psv", "bus", "military", "official":
		return accessDenied
	default: // private, destination, customers, delivery, permit and the like.
		return accessLimited
	}
}

// parseRoad returns nil for a way that a car may not use.
func parseRoad(wayID int64, tags map[string]string) *Road {
	highwayType, isDrivable := highwayTypes[tags["highway"]]
	carAccess := parseAccess(tags, accessPublic)
	if !isDrivable || carAccess == accessDenied || tags["area"] == "yes" || tags["service"] == "emergency_access" {
		return nil
	}
	road := &Road{
		WayID:        wayID,
		Name:         parseName(tags),
		Destination:  formatList(cmp.Or(tags["destination"], tags["destination:street"], tags["destination:ref"])),
		Class:        highwayType.class,
		IsRamp:       strings.HasSuffix(tags["highway"], "_link"),
		IsRoundabout: tags["junction"] == "roundabout" || tags["junction"] == "circular",
		IsTunnel:     tags["tunnel"] == "yes",
		isAccessOnly: carAccess == accessLimited || highwayType.class == Service,
	}
	for direction, key := range []string{"maxspeed:forward", "maxspeed:backward"} {
		limitKmh := parseSpeedLimitKmh(cmp.Or(tags[key], tags["maxspeed"]))
		road.speedsMps[direction] = cmp.Or(limitKmh*speedLimitShare, highwayType.defaultKmh) / kmhPerMps
	}

	oneway := tags["oneway"]
	if oneway == "" && (road.IsRoundabout || tags["highway"] == "motorway") {
		oneway = "yes"
	}
	switch oneway {
	case "yes", "true", "1":
		road.speedsMps[1] = 0
	case "-1", "reverse":
		road.speedsMps[0] = 0
	case "reversible": // The map does not say which direction is open now.
		return nil
	}
	return road
}

// An Interstate's signs show its number, and its name changes every few miles.
func parseName(tags map[string]string) string {
	for number := range strings.SplitSeq(formatList(tags["ref"]), ", ") {
		if tags["highway"] == "motorway" && strings.HasPrefix(number, "I ") {
			return number
		}
	}
	return cmp.Or(tags["name"], formatList(tags["ref"]))
}

// parseSpeedLimitKmh returns 0 for a value such as "none", "signals" or "DE:urban".
func parseSpeedLimitKmh(value string) float64 {
	value, _, _ = strings.Cut(value, ";")
	number, isMph := strings.CutSuffix(strings.TrimSpace(value), "mph")
	limit, err := strconv.ParseFloat(strings.TrimSpace(strings.TrimSuffix(number, "km/h")), 64)
	if isMph {
		limit *= kmhPerMph
	}
	if isPlausible := limit >= 3 && limit <= 160; err != nil || !isPlausible {
		return 0
	}
	return limit
}

func formatList(value string) string {
	return strings.ReplaceAll(strings.ReplaceAll(value, "; ", ";"), ";", ", ")
}

// nodeRule is the effect of a tagged node on the cars that pass it.
type nodeRule struct {
	access access
	delayS float64
}

var (
	openBarriers  = []string{"", "no", "cattle_grid", "toll_booth", "border_control", "entrance", "height_restrictor", "kerb", "arch"}
	gatedBarriers = []string{"gate", "lift_gate", "swing_gate", "sliding_gate", "sally_port"}
	nodeDelaysS   = map[string]float64{"traffic_signals": trafficSignalDelayS, "stop": stopSignDelayS}
)

func parseNodeRule(tags map[string]string) nodeRule {
	rule := nodeRule{delayS: nodeDelaysS[tags["highway"]]}
	switch barrier := tags["barrier"]; {
	case slices.Contains(gatedBarriers, barrier):
		rule.access = parseAccess(tags, accessLimited)
	case !slices.Contains(openBarriers, barrier):
		rule.access = parseAccess(tags, accessDenied)
	}
	return rule
}

// parseRestriction returns the value that binds a car, such as "no_left_turn", or "". A restriction
// for certain hours counts at every hour, so that no route is ever illegal.
func parseRestriction(tags map[string]string) string {
	for vehicle := range strings.SplitSeq(tags["except"], ";") {
		if vehicle = strings.TrimSpace(vehicle); vehicle == "motorcar" || vehicle == "motor_vehicle" {
			return ""
		}
	}
	value := cmp.Or(tags["restriction:motorcar"], tags["restriction:motor_vehicle"], tags["restriction"], tags["restriction:conditional"])
	value, _, _ = strings.Cut(value, "@")
	if value = strings.TrimSpace(value); strings.HasSuffix(value, "_on_red") {
		return ""
	}
	return value
}

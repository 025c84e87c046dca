package routing

import (
	"math"
	"strconv"
)

// Maneuver is the kind of a Step, from which the app picks an icon.
type Maneuver string

// The maneuvers.
const (
	Depart      Maneuver = "depart"
	Straight    Maneuver = "straight"
	SlightLeft  Maneuver = "slight_left"
	SlightRight Maneuver = "slight_right"
	Left        Maneuver = "left"
	Right       Maneuver = "right"
	SharpLeft   Maneuver = "sharp_left"
	SharpRight  Maneuver = "sharp_right"
	KeepLeft    Maneuver = "keep_left"
	KeepRight   Maneuver = "keep_right"
	ExitLeft    Maneuver = "exit_left"
	ExitRight   Maneuver = "exit_right"
	Merge       Maneuver = "merge"
	UTurn       Maneuver = "u_turn"
	Roundabout  Maneuver = "roundabout"
	Arrive      Maneuver = "arrive"
)

var phrasesByManeuver = map[Maneuver]string{
	Straight:    "Continue",
	SlightLeft:  "Bear left",
	SlightRight: "Bear right",
	Left:        "Turn left",
	Right:       "Turn right",
	SharpLeft:   "Turn sharp left",
	SharpRight:  "Turn sharp right",
	KeepLeft:    "Keep left",
	KeepRight:   "Keep right",
	ExitLeft:    "Take the exit on the left",
	ExitRight:   "Take the exit on the right",
	Merge:       "Merge",
	UTurn:       "Make a U-turn",
}

// The smallest angles of each kind of turn.
const (
	slightTurnDeg = 25
	turnDeg       = 50
	sharpTurnDeg  = 135
	uTurnDeg      = 160
)

func classifyAngle(angleDeg float64) Maneuver {
	switch magnitude := math.Abs(angleDeg); {
	case magnitude < slightTurnDeg:
		return Straight
	case magnitude < turnDeg:
		return chooseSide(angleDeg, SlightLeft, SlightRight)
	case magnitude < sharpTurnDeg:
		return chooseSide(angleDeg, Left, Right)
	default:
		return chooseSide(angleDeg, SharpLeft, SharpRight)
	}
}

func chooseSide(angleDeg float64, left, right Maneuver) Maneuver {
	if angleDeg < 0 {
		return left
	}
	return right
}

var compassPoints = []string{"north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest"}

func formatBearing(bearingDeg float64) string {
	return compassPoints[roundToInt(bearingDeg/45)%len(compassPoints)]
}

var ordinals = []string{"first", "second", "third", "fourth", "fifth", "sixth", "seventh", "eighth", "ninth"}

// formatExit spells the number out, which every speech engine reads correctly.
func formatExit(exitNumber int) string {
	if exitNumber > len(ordinals) {
		return "exit " + strconv.Itoa(exitNumber)
	}
	return "the " + ordinals[exitNumber-1] + " exit"
}

// appendName returns "phrase preposition name", or phrase alone for an unnamed road.
func appendName(phrase, preposition, name string) string {
	if name == "" {
		return phrase
	}
	return phrase + " " + preposition + " " + name
}

package routing

import (
	"cmp"
	"math"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/roadgraph"
)

const (
	// An endpoint this close to a junction is at that junction, so the turn there is not announced.
	minEndLegM = 5
	// A junction of divided roads has several nodes. Those within this distance form one maneuver.
	junctionSizeM = 25
	// A shorter ramp between two streets is a turning lane: one turn, not an exit and a merge.
	maxSlipLaneM = 150
	// A driver loses count of the exits in a longer drive around a roundabout.
	maxExitCountingM = 100
	// The app announces only the next step, so a mere change of name must leave this long for the one after it.
	minNameChangeLeadS = 30
)

// buildSteps lists the maneuvers of the course, from the departure to the arrival.
func (c *course) buildSteps() []Step {
	totalM := c.offsetsM[len(c.legs)]
	firstIndex := 0
	for firstIndex < len(c.legs)-1 && c.offsetsM[firstIndex+1] < minEndLegM {
		firstIndex++
	}
	steps := []Step{c.describeDeparture(firstIndex)}
	for index := firstIndex + 1; index < len(c.legs) && totalM-c.offsetsM[index] >= minEndLegM; {
		step, exitIndex := c.describeJunction(index, steps[len(steps)-1].StreetName)
		if step.Maneuver != "" {
			steps = append(steps, c.positionStep(step, index))
		}
		if step.Maneuver == Roundabout && exitIndex < len(c.legs) && c.offsetsM[exitIndex]-c.offsetsM[index] > maxExitCountingM {
			steps = append(steps, c.positionStep(c.describeRoundaboutExit(exitIndex), exitIndex))
		}
		index = exitIndex + 1
	}
	return removeNeedlessNameChanges(append(steps, Step{
		Maneuver:    Arrive,
		Instruction: "Arrive at your destination",
		StreetName:  steps[len(steps)-1].StreetName,
		Point:       c.destination.Point,
		StartM:      roundToInt(totalM),
		StartS:      roundToInt(c.legs.getDurationS()),
	}))
}

func (c *course) positionStep(step Step, legIndex int) Step {
	step.Point, step.StartM, step.StartS = c.getStartPoint(legIndex), roundToInt(c.offsetsM[legIndex]), roundToInt(c.legs[legIndex].startS)
	return step
}

// removeNeedlessNameChanges drops a "Continue onto" shortly before another step, and one from East
// to West Broadway.
func removeNeedlessNameChanges(steps []Step) (kept []Step) {
	for index, step := range steps {
		isNeedless := step.Maneuver == Straight && (steps[index+1].StartS-step.StartS < minNameChangeLeadS ||
			geocoding.TrimDirections(step.StreetName) == geocoding.TrimDirections(kept[len(kept)-1].StreetName))
		if !isNeedless {
			kept = append(kept, step)
		}
	}
	return kept
}

func (c *course) describeDeparture(legIndex int) Step {
	bearingDeg := c.origin.GetBearingDeg(*c.getEdge(c.legs[0]))
	if pointIndex := c.pointIndexes[legIndex]; legIndex > 0 {
		bearingDeg = geo.ComputeBearingDeg(c.points[pointIndex], c.points[pointIndex+1])
	}
	maneuver, phrase := Depart, "Head "
	if c.ends.isAgainstHeading(*c.getEdge(c.legs[0])) {
		maneuver, phrase = UTurn, "When it's safe, turn around and head "
	}
	name := c.getRoad(legIndex).Name
	return Step{
		Maneuver:    maneuver,
		Instruction: appendName(phrase+formatBearing(bearingDeg), "on", name),
		StreetName:  name,
		Point:       c.origin.Point,
	}
}

// describeJunction describes the maneuver that begins with the leg at entryIndex and returns the
// leg on which it ends. The step has no Maneuver where the driver needs no instruction.
func (c *course) describeJunction(entryIndex int, currentName string) (step Step, exitIndex int) {
	from, to := c.getRoad(entryIndex-1), c.getRoad(entryIndex)
	if to.IsRoundabout {
		return c.describeRoundabout(entryIndex)
	}
	maneuver, exitIndex := c.classifyJunction(entryIndex), entryIndex
	if maneuver == "" && (to.Name == "" || isSameStreet(to.Name, currentName)) {
		return Step{}, exitIndex
	}
	if maneuver != UTurn && from.Class != roadgraph.Motorway && to.Class != roadgraph.Motorway {
		exitIndex = c.findJunctionExit(entryIndex)
	}
	if exitIndex > entryIndex {
		to = c.getRoad(exitIndex)
		angleDeg := c.graph.ComputeTurnAngleDeg(c.legs[entryIndex-1].edge, c.legs[exitIndex].edge)
		if math.Abs(angleDeg) >= uTurnDeg {
			maneuver = UTurn
		} else if math.Abs(angleDeg) >= slightTurnDeg {
			maneuver = classifyAngle(angleDeg)
		}
	}

	step = Step{Maneuver: cmp.Or(maneuver, Straight), StreetName: to.Name}
	phrase := phrasesByManeuver[step.Maneuver]
	switch {
	case to.Name == "" || to.IsRamp && to.Destination != "":
		step.Instruction = appendName(phrase, "toward", cmp.Or(to.Destination, c.findNextName(exitIndex)))
	case isSameStreet(to.Name, currentName) && maneuver != Merge:
		step.Instruction = appendName(phrase, "to stay on", to.Name)
	default:
		step.Instruction = appendName(phrase, "onto", to.Name)
	}
	return step, exitIndex
}

// findJunctionExit skips a turning lane, and the short legs of a turn that continues the same way.
func (c *course) findJunctionExit(entryIndex int) int {
	exitIndex := entryIndex
	for exitIndex < len(c.legs)-1 && c.getRoad(exitIndex).IsRamp {
		exitIndex++
	}
	if exitIndex > entryIndex && c.isTurningLane(entryIndex, exitIndex) {
		return exitIndex
	}
	entryAngleDeg := c.computeAngleDeg(entryIndex)
	for index := entryIndex + 1; index < len(c.legs) && c.offsetsM[index]-c.offsetsM[entryIndex] <= junctionSizeM; index++ {
		if c.getRoad(index).IsRoundabout {
			break
		}
		if angleDeg := c.computeAngleDeg(index); math.Abs(angleDeg) >= slightTurnDeg {
			if angleDeg*entryAngleDeg > 0 || math.Abs(entryAngleDeg) < slightTurnDeg {
				return index
			}
			break
		}
	}
	return entryIndex
}

// isTurningLane is false for a jughandle, which leaves on the right to turn left.
func (c *course) isTurningLane(entryIndex, exitIndex int) bool {
	if c.offsetsM[exitIndex]-c.offsetsM[entryIndex] > maxSlipLaneM || c.getRoad(exitIndex).IsRoundabout {
		return false
	}
	rival, rivalAngleDeg := c.findStraightestAlternative(entryIndex)
	totalAngleDeg := c.graph.ComputeTurnAngleDeg(c.legs[entryIndex-1].edge, c.legs[exitIndex].edge)
	leavesRight, turnsRight := c.computeAngleDeg(entryIndex) > rivalAngleDeg, totalAngleDeg > 0 && totalAngleDeg < uTurnDeg
	return rival == nil || math.Abs(totalAngleDeg) < slightTurnDeg || leavesRight == turnsRight
}

// classifyJunction returns "" where following the road is enough.
func (c *course) classifyJunction(legIndex int) Maneuver {
	if c.graph.IsUTurn(c.legs[legIndex-1].edge, c.legs[legIndex].edge) {
		return UTurn
	}
	from, to, angleDeg := c.getRoad(legIndex-1), c.getRoad(legIndex), c.computeAngleDeg(legIndex)
	rival, rivalAngleDeg := c.findStraightestAlternative(legIndex)
	keepsName := isContinuation(from, to)
	switch {
	case from.IsRamp && !to.IsRamp && to.Class == roadgraph.Motorway:
		return Merge
	case rival == nil && (keepsName || math.Abs(angleDeg) < turnDeg):
		return ""
	case math.Abs(angleDeg) >= turnDeg:
		return classifyAngle(angleDeg)
	case from.Class == roadgraph.Motorway && !from.IsRamp && to.IsRamp:
		return chooseSide(angleDeg-rivalAngleDeg, ExitLeft, ExitRight)
	case math.Abs(angleDeg-rivalAngleDeg) < turnDeg && !isMinorAlternative(from, to, rival):
		return chooseSide(angleDeg-rivalAngleDeg, KeepLeft, KeepRight)
	case math.Abs(angleDeg) >= slightTurnDeg && (!keepsName || math.Abs(rivalAngleDeg) < math.Abs(angleDeg)):
		return classifyAngle(angleDeg)
	default:
		return ""
	}
}

func isContinuation(from, to *roadgraph.Road) bool {
	return isSameStreet(from.Name, to.Name) && from.IsRamp == to.IsRamp
}

// isMinorAlternative reports whether a driver without an instruction would take to rather than rival.
func isMinorAlternative(from, to, rival *roadgraph.Road) bool {
	switch {
	case rival.IsRamp && !to.IsRamp:
		return true
	case isContinuation(from, to) != isContinuation(from, rival):
		return isContinuation(from, to)
	default:
		return rival.Class > to.Class
	}
}

// findStraightestAlternative returns the road that a driver could take by mistake instead of the
// leg at legIndex, or nil. Nobody mistakes a driveway for a street.
func (c *course) findStraightestAlternative(legIndex int) (alternative *roadgraph.Road, alternativeAngleDeg float64) {
	from, taken := c.legs[legIndex-1].edge, c.legs[legIndex].edge
	for _, turn := range c.graph.ListTurns(from) {
		isDriveway := c.graph.Edges[turn.To].Class == roadgraph.Service && c.graph.Edges[taken].Class != roadgraph.Service
		if turn.To == taken || isDriveway || c.graph.IsUTurn(from, turn.To) {
			continue
		}
		if angleDeg := c.graph.ComputeTurnAngleDeg(from, turn.To); alternative == nil || math.Abs(angleDeg) < math.Abs(alternativeAngleDeg) {
			alternative, alternativeAngleDeg = c.graph.GetRoad(turn.To), angleDeg
		}
	}
	return alternative, alternativeAngleDeg
}

func (c *course) describeRoundabout(entryIndex int) (step Step, exitIndex int) {
	exitNumber := 1
	for exitIndex = entryIndex + 1; exitIndex < len(c.legs) && c.getRoad(exitIndex).IsRoundabout; exitIndex++ {
		if passed, _ := c.findStraightestAlternative(exitIndex); passed != nil && !passed.IsRoundabout {
			exitNumber++
		}
	}
	if exitIndex == len(c.legs) {
		return Step{Maneuver: Roundabout, Instruction: "Enter the roundabout", StreetName: c.getRoad(entryIndex).Name}, exitIndex
	}
	instruction := c.appendExitName("At the roundabout, take "+formatExit(exitNumber), exitIndex)
	return Step{Maneuver: Roundabout, Instruction: instruction, StreetName: c.getRoad(exitIndex).Name}, exitIndex
}

func (c *course) describeRoundaboutExit(exitIndex int) Step {
	_, circleAngleDeg := c.findStraightestAlternative(exitIndex)
	return Step{
		Maneuver:    chooseSide(c.computeAngleDeg(exitIndex)-circleAngleDeg, ExitLeft, ExitRight),
		Instruction: c.appendExitName("Exit the roundabout", exitIndex),
		StreetName:  c.getRoad(exitIndex).Name,
	}
}

func (c *course) appendExitName(phrase string, exitIndex int) string {
	if name := c.getRoad(exitIndex).Name; name != "" {
		return appendName(phrase, "onto", name)
	}
	return appendName(phrase, "toward", c.findNextName(exitIndex))
}

func (c *course) computeAngleDeg(legIndex int) float64 {
	return c.graph.ComputeTurnAngleDeg(c.legs[legIndex-1].edge, c.legs[legIndex].edge)
}

// Mappers write one street both as "Minnesota Avenue Southeast" and as "Minnesota Ave SE".
func isSameStreet(firstName, secondName string) bool {
	return firstName == secondName || geocoding.AbbreviateStreet(firstName) == geocoding.AbbreviateStreet(secondName)
}

func (c *course) findNextName(legIndex int) string {
	for index := legIndex; index < len(c.legs); index++ {
		if name := c.getRoad(index).Name; name != "" {
			return name
		}
	}
	return ""
}

package routing

import (
	"math"
	"time"

	"porchlight.app/server/internal/closure"
	"porchlight.app/server/internal/roadgraph"
)

// An edge costs duration × (1 + weight × risk), where risk, from 0 to 1, blends crime and congestion.
const (
	crimeShare      = 0.9
	congestionShare = 0.1
)

const infiniteCost = math.MaxFloat32

// weightLevel is an index into riskWeights.
type weightLevel int

const (
	fastestLevel weightLevel = iota
	mildLevel                // Replaces safeLevel when that exceeds its detour limit.
	safeLevel
	safestLevel
	weightLevelCount
)

var riskWeights = [weightLevelCount]float32{fastestLevel: 0, mildLevel: 1, safeLevel: 3, safestLevel: 10}

// conditions are the traffic, crime and closures that a drive meets.
type conditions struct {
	delays      [roadgraph.ClassCount]float32
	crimeLevels riskLevels
	closures    *closureIndex // Nil ignores closures.
	departAt    time.Time
}

func newConditions(trafficIntensity float32, crimeLevels riskLevels) *conditions {
	result := &conditions{crimeLevels: crimeLevels}
	for class, peakDelay := range peakDelays {
		result.delays[class] = trafficIntensity * peakDelay
	}
	return result
}

// traversal is the outcome of driving an edge or a part of it.
type traversal struct {
	durationS float32
	risk      float32
	isClosed  bool
}

func (t traversal) computeCost(weight float32) float32 {
	return t.durationS * (1 + weight*t.risk)
}

// traverseEdge turns onto edge elapsedS after the departure and drives the given fraction of it.
func (c *conditions) traverseEdge(edge *roadgraph.Edge, fraction, turnS, elapsedS float32) traversal {
	delay := c.delays[edge.Class]
	drivingS, congestion := fraction*edge.FreeFlowS*(1+delay), delay*(1/maxPeakDelay)
	isClosed := false
	if c.closures != nil && c.closures.isLinkAffected[edge.Link] {
		if c.hasClosure(edge, closure.SomeLanes, elapsedS, elapsedS+turnS+drivingS) {
			drivingS, congestion = drivingS*laneClosureFactor, 1
		}
		isClosed = c.hasClosure(edge, closure.AllLanes, elapsedS, elapsedS+turnS+drivingS)
	}
	return traversal{
		durationS: turnS + drivingS,
		risk:      crimeShare*c.getCrimeRisk(edge.Link) + congestionShare*congestion,
		isClosed:  isClosed,
	}
}

func (c *conditions) getCrimeRisk(link roadgraph.LinkID) float32 {
	return float32(c.crimeLevels[link]) * (1.0 / maxRiskLevel)
}

func (c *conditions) hasClosure(edge *roadgraph.Edge, impact closure.Impact, startS, endS float32) bool {
	for _, candidate := range c.closures.listClosures(edge) {
		if candidate.Impact == impact && candidate.IsInForce(c.computeTime(startS), c.computeTime(endS)) {
			return true
		}
	}
	return false
}

func (c *conditions) computeTime(elapsedS float32) time.Time {
	return c.departAt.Add(time.Duration(float64(elapsedS) * float64(time.Second)))
}

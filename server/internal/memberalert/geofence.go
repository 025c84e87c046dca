package memberalert

import (
	"cmp"
	"encoding/binary"
	"hash/fnv"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
)

// Hysteresis for a user who stays on the boundary with an accurate fix.
const exitMarginM = 30

type containment int

const (
	inconclusive containment = iota
	inside
	outside
)

// geofence is a Spot or a Home of some member of a circle.
type geofence struct {
	geo.Point
	CircleID uuid.UUID
	OwnerID  uuid.UUID
	PlaceID  uuid.NullUUID // Null for a Home.
	IsShared bool
	Name     string
	RadiusM  float64
}

func (g geofence) isHome() bool {
	return !g.PlaceID.Valid
}

func (g geofence) isHomeOf(userID uuid.UUID) bool {
	return g.isHome() && g.OwnerID == userID
}

// isVisibleTo assumes that viewerID may see subjectID, and therefore subjectID's Home.
func (g geofence) isVisibleTo(viewerID, subjectID uuid.UUID) bool {
	return g.IsShared || g.OwnerID == viewerID || g.isHomeOf(subjectID)
}

// computeKey hashes the geometry, so that a moved or resized geofence starts without a state.
func (g geofence) computeKey() uint64 {
	geometry := make([]byte, 0, 24)
	for _, value := range []float64{g.Lat, g.Lng, g.RadiusM} {
		geometry = binary.BigEndian.AppendUint64(geometry, math.Float64bits(value))
	}
	hash := fnv.New64a()
	hash.Write(geometry)
	return hash.Sum64()
}

// Only half of the accuracy counts against being inside, because indoor fixes are rarely better
// than 65 m and would otherwise never enter a small geofence.
func (g geofence) classifyFix(fix location.Fix, isInVehicle bool) containment {
	distanceM := geo.ComputeDistanceM(g.Point, fix.Point)
	switch {
	case distanceM-fix.AccuracyM > g.RadiusM+exitMarginM:
		return outside
	case distanceM+fix.AccuracyM/2 <= g.RadiusM && !isInVehicle:
		return inside
	default:
		return inconclusive
	}
}

// compareGeofences puts the Homes first, and then the Spots from the smallest to the largest.
func compareGeofences(a, b geofence) int {
	if a.isHome() != b.isHome() {
		return lo.Ternary(a.isHome(), -1, 1)
	}
	return cmp.Or(cmp.Compare(a.RadiusM, b.RadiusM), cmp.Compare(a.Name, b.Name))
}

// selectGeofences drops the Homes of those who live with subject, which would repeat each alert.
func selectGeofences(geofences []geofence, subject location.Snapshot) []geofence {
	return lo.Reject(geofences, func(fence geofence, _ int) bool {
		return fence.isHome() && fence.OwnerID != subject.UserID && subject.Home != nil &&
			geo.ComputeDistanceM(fence.Point, subject.Home.Point) <= max(fence.RadiusM, subject.Home.RadiusM)
	})
}

// Package sharing decides who may see whose location. Every position, and everything derived from
// one, is authorized here against PostgreSQL, per recipient, when it is sent.
package sharing

import (
	"github.com/google/uuid"

	"porchlight.app/server/internal/plan"
)

// Visibility is what a viewer may know of a subject's location.
type Visibility string

// The visibilities.
const (
	Visible Visibility = "visible"
	Paused  Visibility = "paused" // The viewer learns of the pause and nothing else.
	Hidden  Visibility = "hidden" // The viewer learns nothing, not even of a pause.
)

// Access is the current relation of a viewer to a subject: a member of the same circle, or the
// viewer themselves. Any other pair has no Access and is hidden.
type Access struct {
	SubjectID   uuid.UUID
	ViewerID    uuid.UUID
	HasGrant    bool
	HasOverride bool
	IsPaused    bool
	CirclePlan  plan.CirclePlan
	ViewerTier  plan.Tier
}

// Authorize is the one rule that authorizes location.
func (a Access) Authorize() Visibility {
	switch {
	case a.isOwn() || a.HasOverride:
		return Visible
	case !a.HasGrant || !a.hasViewerFeature(plan.LocationSharing):
		return Hidden
	case a.IsPaused:
		return Paused
	default:
		return Visible
	}
}

// CanViewLocation reports whether the viewer may receive the subject's position.
func (a Access) CanViewLocation() bool {
	return a.Authorize() == Visible
}

// CanViewScore reports whether the viewer may receive the score of the subject's position.
func (a Access) CanViewScore() bool {
	return a.CanViewLocation() && (a.isOwn() || a.hasViewerFeature(plan.MemberScores))
}

func (a Access) isOwn() bool {
	return a.SubjectID == a.ViewerID
}

func (a Access) isDisclosure() bool {
	return a.CanViewLocation() && !a.isOwn()
}

func (a Access) hasViewerFeature(feature plan.Feature) bool {
	return plan.Entitlement{Tier: a.ViewerTier, CirclePlan: a.CirclePlan}.HasFeature(feature)
}

package location

import (
	"time"

	"github.com/google/uuid"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/sharing"
)

// Status summarizes a member for one viewer.
type Status string

// The statuses.
const (
	StatusHome    Status = "home"
	StatusDriving Status = "driving"
	StatusAway    Status = "away" // A fresh fix that is neither of the above.
	StatusStale   Status = "stale"
	StatusUnknown Status = "unknown" // Visible, but without a fix.
	StatusPaused  Status = "paused"
	StatusHidden  Status = "hidden"
)

// Home is the area in which a user counts as home.
type Home struct {
	geo.Point
	RadiusM float64
}

// Snapshot is what the server knows of a user's location, before any authorization.
type Snapshot struct {
	UserID      uuid.UUID
	DisplayName string
	State       *State // Nil without a fix.
	Home        *Home  // Nil until the user sets one.

	version int64 // Of the stored State; 0 without one.
}

// GetFix returns nil without a fix. The fix may be stale.
func (s Snapshot) GetFix() *Fix {
	if s.State == nil {
		return nil
	}
	return &s.State.Fix
}

// ComputeStatus returns the status that an authorized viewer sees.
func (s Snapshot) ComputeStatus(now time.Time) Status {
	switch {
	case s.State == nil:
		return StatusUnknown
	case s.State.IsStale(now):
		return StatusStale
	case s.State.IsDriving:
		return StatusDriving
	case s.Home != nil && geo.ComputeDistanceM(s.Home.Point, s.State.Point) <= s.Home.RadiusM:
		return StatusHome
	default:
		return StatusAway
	}
}

// Member is the part of a Snapshot that one viewer may see.
type Member struct {
	UserID       uuid.UUID
	DisplayName  string
	Visibility   sharing.Visibility
	Status       Status
	CanViewScore bool
	Fix          *Fix  // Nil unless visible.
	Home         *Home // Nil unless visible.
}

func (s Snapshot) restrictTo(access sharing.Access, now time.Time) Member {
	member := Member{UserID: s.UserID, DisplayName: s.DisplayName, Visibility: access.Authorize()}
	switch member.Visibility {
	case sharing.Hidden:
		member.Status = StatusHidden
	case sharing.Paused:
		member.Status = StatusPaused
	case sharing.Visible:
		member.Status, member.CanViewScore, member.Home = s.ComputeStatus(now), access.CanViewScore(), s.Home
		member.Fix = s.GetFix()
	}
	return member
}

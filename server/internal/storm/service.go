// Package storm relates hazards to a user: who is in the path, when a storm reaches Home, and
// where to go.
package storm

import (
	"time"

	"github.com/jonboulle/clockwork"

	"porchlight.app/server/internal/evacuation"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/routing"
	"porchlight.app/server/internal/shelter"
)

// A phone that went silent overnight is probably still where it was, so a stale fix keeps its
// user in a hazard's path. It never counts as evidence of being outside one.
const maxFixAge = 24 * time.Hour

// Service builds each user's view of the hazards.
type Service struct {
	Hazards   *hazard.Service
	Shelters  *shelter.Service
	Zones     *evacuation.Service
	Locations *location.Service
	Routes    *routing.Service
	Clock     clockwork.Clock
}

func isRecentFix(fix *location.Fix, now time.Time) bool {
	return fix != nil && now.Sub(fix.At) <= maxFixAge
}

package storm

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/location"
)

type exposureKey struct {
	userID   uuid.UUID
	hazardID string
}

// exposure is the reason why a user is told of a hazard.
type exposure struct {
	exposureKey
	hazard *hazard.Hazard
	// subjects holds the user alone, or the members whom they may see. It is empty if the hazard
	// covers only the user's Home.
	subjects []subject
}

// subject is a user whose latest position is inside hazards.
type subject struct {
	userID      uuid.UUID
	displayName string
	isStale     bool
	hazards     []*hazard.Hazard
}

// matcher collects the users whom notable hazards cover. It does no I/O.
type matcher struct {
	hazards      hazard.Snapshot
	now          time.Time
	ownExposures []*exposure
	subjects     []subject
}

func newMatcher(hazards hazard.Snapshot, now time.Time) *matcher {
	return &matcher{hazards: hazards, now: now}
}

func (m *matcher) addUser(user location.Snapshot) {
	var exposures []*exposure
	if user.State != nil && isRecentFix(&user.State.Fix, m.now) {
		if covering := m.findNotableHazards(user.State.Point); len(covering) > 0 {
			covered := subject{userID: user.UserID, displayName: user.DisplayName, isStale: user.State.IsStale(m.now), hazards: covering}
			m.subjects = append(m.subjects, covered)
			exposures = createExposures(user.UserID, covering, covered)
		}
	}
	if user.Home != nil {
		exposures = append(exposures, createExposures(user.UserID, m.findNotableHazards(user.Home.Point))...)
	}
	m.ownExposures = append(m.ownExposures, lo.UniqBy(exposures, func(item *exposure) string { return item.hazardID })...)
}

func listUserIDs(subjects []subject) []uuid.UUID {
	return lo.Map(subjects, func(covered subject, _ int) uuid.UUID { return covered.userID })
}

// listViewerExposures returns one exposure per viewer and hazard, with every subject in it.
func listViewerExposures(subjects []subject, viewerIDsBySubject map[uuid.UUID][]uuid.UUID) []*exposure {
	exposures := map[exposureKey]*exposure{}
	for _, covered := range subjects {
		for _, viewerID := range viewerIDsBySubject[covered.userID] {
			for _, covering := range covered.hazards {
				key := exposureKey{userID: viewerID, hazardID: covering.ID}
				if exposures[key] == nil {
					exposures[key] = &exposure{exposureKey: key, hazard: covering}
				}
				exposures[key].subjects = append(exposures[key].subjects, covered)
			}
		}
	}
	return lo.Values(exposures)
}

func (m *matcher) findNotableHazards(point geo.Point) []*hazard.Hazard {
	return slices.DeleteFunc(m.hazards.FindCovering(point, m.now), func(covering *hazard.Hazard) bool { return !covering.IsNotable() })
}

func createExposures(userID uuid.UUID, hazards []*hazard.Hazard, subjects ...subject) []*exposure {
	return lo.Map(hazards, func(covering *hazard.Hazard, _ int) *exposure {
		return &exposure{exposureKey: exposureKey{userID: userID, hazardID: covering.ID}, hazard: covering, subjects: subjects}
	})
}

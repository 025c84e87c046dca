package doorbell

import (
	"fmt"
	"math"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/notification"
)

// buildRequest takes a ring that is restricted to viewerID.
func buildRequest(viewerID uuid.UUID, doorbell Doorbell, ring Ring) notification.Request {
	subjectIDs := lo.FilterMap(ring.Presences, func(presence Presence, _ int) (uuid.UUID, bool) {
		return presence.UserID, presence.Status != Unknown
	})
	if len(subjectIDs) > 0 {
		subjectIDs = lo.Uniq(append(subjectIDs, ring.OwnerID))
	}
	owner, _ := lo.Find(ring.Presences, func(presence Presence) bool { return presence.UserID == ring.OwnerID })
	possessive := lo.Ternary(viewerID == ring.OwnerID, "Your", owner.displayName+"'s")
	return notification.Request{
		UserID:             viewerID,
		Title:              fmt.Sprintf("%s doorbell rang: %s", possessive, doorbell.Name),
		Body:               describePresences(viewerID, ring.Presences),
		Data:               map[string]string{"type": "doorbell_ring", "ringId": ring.ID.String(), "url": "porchlight://doorbell"},
		LocationSubjectIDs: subjectIDs,
		MentionedUserIDs:   lo.Map(ring.Presences, func(presence Presence, _ int) uuid.UUID { return presence.UserID }),
	}
}

func describePresences(viewerID uuid.UUID, presences []Presence) string {
	namesByStatus := lo.GroupByMap(presences, func(presence Presence) (Status, string) {
		name := lo.Ternary(presence.UserID == viewerID, "you", presence.displayName)
		if presence.Status == NearlyHome {
			name += fmt.Sprintf(" (%.0f min)", max(1, math.Round(presence.timeToHome.Minutes())))
		}
		return presence.Status, name
	})

	var sentences []string
	if len(namesByStatus[Home]) == 0 && len(namesByStatus[Unknown]) == 0 {
		sentences = append(sentences, "Nobody is home.")
	}
	appendNames := func(label string, status Status) {
		if names := namesByStatus[status]; len(names) > 0 {
			sentences = append(sentences, fmt.Sprintf("%s: %s.", label, strings.Join(names, ", ")))
		}
	}
	appendNames("Home", Home)
	appendNames("Nearly home", NearlyHome)
	appendNames("Unknown", Unknown)
	return strings.Join(sentences, " ")
}

package memberalert

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/alertsetting"
	"porchlight.app/server/internal/notification"
)

// isAddressedTo assumes that viewerID may see the event's subject.
func (e event) isAddressedTo(viewerID uuid.UUID, mutes map[alertsetting.Mute]struct{}) bool {
	isMuted := func(kind alertsetting.Kind, targetID uuid.UUID) bool {
		return lo.HasKey(mutes, alertsetting.Mute{UserID: viewerID, Topic: alertsetting.Topic{Kind: kind, TargetID: targetID}})
	}
	if isMuted(e.kind, e.geofence.PlaceID.UUID) || isMuted(alertsetting.Member, e.update.UserID) {
		return false
	}
	return e.kind == alertsetting.LowBattery || e.geofence.isVisibleTo(viewerID, e.update.UserID)
}

func (e event) buildRequest(viewerID uuid.UUID) notification.Request {
	subjectID := e.update.UserID
	title, body := e.formatText()
	return notification.Request{
		UserID:             viewerID,
		Title:              title,
		Body:               body,
		Data:               map[string]string{"type": string(e.kind), "memberId": subjectID.String(), "url": "porchlight://map"},
		DeduplicationKey:   fmt.Sprintf("%s:%s:%d", e.kind, subjectID, e.update.State.At.UnixMicro()),
		LocationSubjectIDs: []uuid.UUID{subjectID},
	}
}

func (e event) formatText() (title, body string) {
	memberName := e.update.DisplayName
	if e.kind == alertsetting.LowBattery {
		return fmt.Sprintf("%s's phone is at %d%%", memberName, *e.update.State.Battery), "Their location may stop updating soon."
	}

	placeName, preposition := e.geofence.Name, "at "
	if e.geofence.isHomeOf(e.update.UserID) {
		placeName, preposition = "home", ""
	} else if e.geofence.isHome() {
		placeName = "your home"
	}
	isArrival := e.kind == alertsetting.Arrival
	// The change happened at an unknown time within the gap, so the text states only the result.
	if isAfterGap(e.update) {
		return memberName + lo.Ternary(isArrival, " is ", " is no longer ") + preposition + placeName,
			"This is their first location update in a while."
	}
	return memberName + lo.Ternary(isArrival, " arrived "+preposition, " left ") + placeName, "Tap to see the map."
}

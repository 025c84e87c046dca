package storm

import (
	"net/url"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/hazard"
	"porchlight.app/server/internal/notification"
)

var areaNameByLevel = map[hazard.Level]string{
	hazard.LevelWarning:  "the warning area",
	hazard.LevelWatch:    "the watch area",
	hazard.LevelForecast: "the forecast cone",
	hazard.LevelAdvisory: "the alert area",
}

func (e *exposure) buildPush() notification.Request {
	request := notification.Request{
		UserID:           e.userID,
		Title:            e.hazard.Name,
		DeduplicationKey: "storm:" + e.hazardID,
		Priority:         lo.Ternary(e.hazard.IsSevereWarning(), notification.PriorityHigh, notification.PriorityNormal),
		IsAlarm:          e.hazard.IsAlarm(),
		Data: map[string]string{
			"type":    "storm",
			"stormId": e.hazardID,
			"url":     "porchlight://storms?stormId=" + url.QueryEscape(e.hazardID),
		},
	}
	inArea := " in " + areaNameByLevel[e.hazard.Level] + "."
	switch {
	case len(e.subjects) == 0:
		request.Body = e.hazard.Advice() + " Home is" + inArea
	case e.subjects[0].userID == e.userID:
		request.Body = e.hazard.Advice() + lo.Ternary(e.subjects[0].isStale, " Your last location is", " You're") + inArea
	default:
		request.Body = describeSubjects(e.subjects) + inArea
		request.LocationSubjectIDs = lo.Map(e.subjects, func(member subject, _ int) uuid.UUID { return member.userID })
	}
	return request
}

// describeSubjects returns a phrase such as "Leo and Maya are" or "Maya was last seen".
func describeSubjects(subjects []subject) string {
	names := lo.Map(subjects, func(member subject, _ int) string { return member.displayName })
	slices.Sort(names)
	isStale := lo.SomeBy(subjects, func(member subject) bool { return member.isStale })
	if len(names) == 1 {
		return names[0] + lo.Ternary(isStale, " was last seen", " is")
	}
	return strings.Join(names[:len(names)-1], ", ") + " and " + names[len(names)-1] + lo.Ternary(isStale, " were last seen", " are")
}

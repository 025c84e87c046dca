package insight

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/plan"
)

const (
	// The briefing goes out at 07:00, or briefingLeadTime before an earlier first visit.
	briefingMinute   = 7 * 60
	briefingLeadTime = time.Hour
	maxBriefingDelay = time.Hour

	insightsURL = "porchlight://insights"
	clockLayout = "3:04 PM"
)

// SendPrompts sends each daily briefing and "later than usual" prompt that is due, once.
func (s *Service) SendPrompts(ctx context.Context) error {
	return s.store.forEachProfile(ctx, s.Clock.Now(), s.sendUserPrompts)
}

func (s *Service) sendUserPrompts(ctx context.Context, stored profile) error {
	now := s.Clock.Now()
	today, err := stored.getDay(now)
	if err != nil {
		return err
	}
	// Most users have nothing due, and cost no further query.
	visits := stored.listVisits(today)
	needsBriefing := isBriefingDue(today, visits, now)
	if !needsBriefing && !slices.ContainsFunc(visits, func(visit Visit) bool { return visit.isInLatePeriod(now) }) {
		return nil
	}

	entitlement, err := s.Plans.GetEntitlement(ctx, stored.UserID)
	if err != nil || !entitlement.HasFeature(plan.Insights) {
		return err
	}
	resolveName, err := s.PlaceNames.CreateResolver(ctx, stored.UserID)
	if err != nil {
		return err
	}
	if visits, err = s.assessVisits(ctx, stored.UserID, visits, resolveName, now); err != nil {
		return err
	}
	requests := lo.FilterMap(visits, func(visit Visit, _ int) (notification.Request, bool) {
		return buildLatePrompt(stored.UserID, visit), visit.IsLate
	})
	if needsBriefing && len(visits) > 0 {
		requests = append(requests, buildBriefing(stored.UserID, today, visits))
	}
	return s.Notifications.Notify(ctx, requests...)
}

func isBriefingDue(today day, visits []Visit, now time.Time) bool {
	if len(visits) == 0 {
		return false
	}
	dueAt := lo.Earliest(today.getTime(briefingMinute), visits[0].UsualAt.Add(-briefingLeadTime))
	return !now.Before(dueAt) && now.Sub(dueAt) < maxBriefingDelay
}

func buildLatePrompt(userID uuid.UUID, visit Visit) notification.Request {
	return notification.Request{
		UserID: userID,
		Title:  "Later than usual",
		Body: fmt.Sprintf("%s: you usually arrive around %s. Let your family know, or start a safety timer.",
			visit.Name, visit.UsualAt.Format(clockLayout)),
		Data: map[string]string{"type": "insight_late", "url": insightsURL},
		// The hour, because relearning can move the usual time by some minutes.
		DeduplicationKey: "insight_late:" + visit.UsualAt.Format("2006-01-02T15"),
	}
}

func buildBriefing(userID uuid.UUID, today day, visits []Visit) notification.Request {
	lines := lo.Map(visits, func(visit Visit, _ int) string { return describeVisit(visit) })
	if lo.SomeBy(visits, func(visit Visit) bool { return !visit.Risk.AlertStatus.IsConclusive() }) {
		lines = append(lines, "Live alerts couldn't be checked.")
	}
	return notification.Request{
		UserID:           userID,
		Title:            "Your daily briefing",
		Body:             strings.Join(lines, "\n"),
		Data:             map[string]string{"type": "insight_briefing", "url": insightsURL},
		DeduplicationKey: "insight_briefing:" + today.date.Format(time.DateOnly),
	}
}

func describeVisit(visit Visit) string {
	summary := "no crime data"
	if visit.Risk.Score != nil {
		summary = fmt.Sprintf("Worry %d", *visit.Risk.Score)
	}
	if len(visit.Risk.Alerts) > 0 {
		summary = visit.Risk.Alerts[0].Name + ", " + summary
	}
	return fmt.Sprintf("%s, %s: %s", visit.UsualAt.Format(clockLayout), visit.Name, summary)
}

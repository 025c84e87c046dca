package main

import (
	"context"
	"errors"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/samber/lo"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/internal/sos"
)

func newSOSArea(s *devServer) area {
	return area{
		seed:           s.seedSOSContacts,
		registerRoutes: func(group *echo.Group) { group.POST("/sos/:action", s.simulateSOSAction) },
	}
}

// simulateSOSAction acts as Maya, who sends, or as Sam, who is everyone's contact.
func (s *devServer) simulateSOSAction(c echo.Context) error {
	ctx, family := c.Request().Context(), s.family.Load()
	if family == nil {
		return echo.NewHTTPError(http.StatusConflict, "the demo family has not been seeded")
	}
	switch action := c.Param("action"); action {
	case "raise", "crash":
		cause := lo.Ternary(action == "crash", sos.CauseCrash, sos.CauseManual)
		return s.app.SOS.RaiseEvent(ctx, sos.Trigger{ID: uuid.New(), UserID: family.Maya.ID, Cause: cause, StartedAt: s.clock.Now()})
	case "stop":
		return s.changeOpenEvents(ctx, family.Maya.ID, s.app.SOS.StopEvent)
	case "respond":
		return s.changeOpenEvents(ctx, family.Sam.ID, s.app.SOS.AcknowledgeEvent)
	default:
		return echo.ErrNotFound
	}
}

// changeOpenEvents skips the events in which userID has the wrong role for change.
func (s *devServer) changeOpenEvents(ctx context.Context, userID uuid.UUID, change func(ctx context.Context, userID, eventID uuid.UUID) error) error {
	events, err := s.app.SOS.ListOpenEvents(ctx, userID)
	for _, event := range events {
		if err := change(ctx, userID, event.ID); err != nil && !errors.Is(err, sos.ErrNotSender) && !errors.Is(err, sos.ErrNotContact) {
			return err
		}
	}
	return err
}

func (s *devServer) seedSOSContacts(ctx context.Context, family *demofamily.Family) error {
	parentIDs := []uuid.UUID{family.Dana.ID, family.Sam.ID}
	for _, member := range family.Members {
		if err := s.app.SOS.SetMemberContacts(ctx, member.ID, lo.Without(parentIDs, member.ID)); err != nil {
			return err
		}
	}
	return s.app.SOS.SaveExternalContact(ctx, sos.ExternalContact{
		UserID: family.Maya.ID, ID: uuid.New(), Name: "Aunt Ruth", Phone: "+1 727 555 0143", Email: "ruth@rivera.example",
	})
}

package main

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/samber/lo"

	"porchlight.app/server/dev/demofamily"
	"porchlight.app/server/dev/demotown"
	"porchlight.app/server/internal/chat"
)

func newChatArea(server *devServer) area {
	return area{
		registerRoutes: func(group *echo.Group) { group.POST("/chat/messages", server.postDemoMessage) },
		seed:           server.seedConversation,
	}
}

func (s *devServer) postDemoMessage(c echo.Context) error {
	var request struct{ SenderEmail, Body string }
	if err := c.Bind(&request); err != nil {
		return err
	}
	sender, err := s.app.Accounts.GetUserByEmail(c.Request().Context(), request.SenderEmail)
	if err != nil {
		return err
	}
	return s.sendToCircle(c.Request().Context(), sender.ID, chat.Draft{Kind: chat.KindText, Body: request.Body})
}

func (s *devServer) seedConversation(ctx context.Context, family *demofamily.Family) error {
	field := family.Landmarks[demotown.SoccerField]
	place := &chat.PlaceAttachment{Name: field.Name, Lat: field.Lat, Lng: field.Lng}
	return errors.Join(
		s.sendToCircle(ctx, family.Leo.ID, chat.Draft{Kind: chat.KindText, Body: "Home! Is there anything to eat?"}),
		s.sendToCircle(ctx, family.Maya.ID, chat.Draft{Kind: chat.KindText, Body: "Heading to practice. Pick me up after?"}),
		s.sendToCircle(ctx, family.Dana.ID, chat.Draft{Kind: chat.KindText, Body: "Sure. I'll wait here at 7."}),
		s.sendToCircle(ctx, family.Dana.ID, chat.Draft{Kind: chat.KindPlace, Payload: chat.Payload{Place: place}}),
	)
}

func (s *devServer) sendToCircle(ctx context.Context, senderID uuid.UUID, draft chat.Draft) error {
	threads, err := s.app.Chat.ListThreads(ctx, senderID)
	if err != nil {
		return err
	}
	thread, _ := lo.Find(threads, func(thread chat.Summary) bool { return thread.Kind == chat.CircleThread })
	draft.ID, draft.ThreadID = uuid.New(), thread.ID
	return errors.Join(
		s.app.Chat.MarkRead(ctx, senderID, thread.ID, thread.LastSequence),
		s.app.Chat.SendMessage(ctx, senderID, draft),
	)
}

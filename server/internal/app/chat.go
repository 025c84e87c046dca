package app

import (
	"context"
	"time"

	"porchlight.app/server/internal/chat"
	"porchlight.app/server/internal/httpapi"
)

// ChatServices covers threads and messages.
type ChatServices struct {
	Chat *chat.Service
}

func (a *App) wireChat(context.Context) error {
	a.Chat = chat.NewService(chat.Dependencies{
		DB:            a.DB,
		Clock:         a.Clock,
		Circles:       a.Circles,
		Files:         a.Files,
		Locations:     a.Locations,
		Notifications: a.Notifications,
		Publisher:     httpapi.ChatPublisher{Hub: a.Hub},
		RateLimiter:   a.RateLimiter,
		Risk:          a.Risk,
	})
	a.Circles.AddJoinListener(a.Chat.AddMember)

	a.handlers.ChatHandler = httpapi.ChatHandler{Chat: a.Chat}
	a.handlers.FrameHandlers["message:send"] = a.handlers.HandleMessageSend
	a.handlers.FrameHandlers["message:read"] = a.handlers.HandleMessageRead

	a.Jobs.Schedule("release-held-messages", 10*time.Second, a.Chat.ReleaseHeldMessages)
	a.Jobs.Schedule("delete-unused-photos", 24*time.Hour, a.Chat.DeleteUnusedPhotos)
	return nil
}

// Package notification stores notifications with the event that causes them and delivers them.
package notification

import (
	"context"

	"github.com/google/uuid"
)

// Device is a push token that a phone registered.
type Device struct {
	Platform string `json:"platform"`
	Token    string `json:"token"`
}

// Push is one delivery attempt. Repeated attempts share a NotificationID.
type Push struct {
	NotificationID uuid.UUID         `json:"notificationId"`
	UserID         uuid.UUID         `json:"userId"`
	Title          string            `json:"title"`
	Body           string            `json:"body"`
	Data           map[string]string `json:"data"`
	Devices        []Device          `json:"devices"`
}

// PushSender hands a Push to a gateway.
type PushSender interface {
	Send(ctx context.Context, push Push) error
}

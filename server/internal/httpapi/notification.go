package httpapi

import (
	"context"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/notification"
)

// NotificationHandler serves /me/push-device.
type NotificationHandler struct {
	Notifications *notification.Service
}

func (h *NotificationHandler) RegisterPushDevice(ctx context.Context, request api.RegisterPushDeviceRequestObject) (api.RegisterPushDeviceResponseObject, error) {
	device := notification.Device{Platform: string(request.Body.Platform), Token: request.Body.Token}
	return api.RegisterPushDevice204Response{}, h.Notifications.RegisterDevice(ctx, getIdentity(ctx).SessionID, device)
}

package httpapi

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/chat"
	"porchlight.app/server/internal/realtime"
)

func (h *ChatHandler) HandleMessageSend(ctx context.Context, connection *realtime.Connection, payload []byte) error {
	var frame api.MessageSendFrame
	if err := json.Unmarshal(payload, &frame); err != nil {
		return errInvalidRequest.WithDetail("decode message:send: %v", err)
	}
	attachments := lo.FromPtr(frame.Data.Payload)
	return h.Chat.SendMessage(ctx, connection.UserID, chat.Draft{
		ID:       frame.Data.ID,
		ThreadID: frame.Data.ThreadID,
		Kind:     chat.Kind(frame.Data.Kind),
		Body:     frame.Data.Body,
		Payload: chat.Payload{
			Place: (*chat.PlaceAttachment)(attachments.Place),
			Storm: (*chat.StormAttachment)(attachments.Storm),
		},
		HoldWhileDriving: lo.FromPtr(frame.Data.HoldWhileDriving),
	})
}

func (h *ChatHandler) HandleMessageRead(ctx context.Context, connection *realtime.Connection, payload []byte) error {
	var frame api.MessageReadFrame
	if err := json.Unmarshal(payload, &frame); err != nil {
		return errInvalidRequest.WithDetail("decode message:read: %v", err)
	}
	return h.Chat.MarkRead(ctx, connection.UserID, frame.Data.ThreadID, frame.Data.Sequence)
}

// ChatPublisher implements chat.Publisher with the contract's frames.
type ChatPublisher struct {
	Hub *realtime.Hub
}

func (p ChatPublisher) PublishMessage(ctx context.Context, message chat.Message, userIDs []uuid.UUID) {
	p.Hub.Publish(ctx, realtime.Frame{Type: string(api.MessageFrameTypeMessageSend), Data: toMessage(message)}, userIDs...)
}

func (p ChatPublisher) PublishReadProgress(ctx context.Context, threadID, readerID uuid.UUID, sequence int64, userIDs []uuid.UUID) {
	progress := api.ReadProgress{ThreadID: threadID, UserID: readerID, Sequence: sequence}
	p.Hub.Publish(ctx, realtime.Frame{Type: string(api.ReadProgressFrameTypeMessageRead), Data: progress}, userIDs...)
}

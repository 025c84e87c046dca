package httpapi

import (
	"bytes"
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/chat"
)

// ChatHandler serves /threads, /messages and the message frames.
type ChatHandler struct {
	Chat *chat.Service
}

func (h *ChatHandler) ListThreads(ctx context.Context, _ api.ListThreadsRequestObject) (api.ListThreadsResponseObject, error) {
	summaries, err := h.Chat.ListThreads(ctx, getUserID(ctx))
	return api.ListThreads200JSONResponse{Threads: convertSlice(summaries, toThreadSummary)}, err
}

func (h *ChatHandler) GetThread(ctx context.Context, request api.GetThreadRequestObject) (api.GetThreadResponseObject, error) {
	page, err := h.Chat.GetPage(ctx, getUserID(ctx), request.ID, chat.PageQuery{
		Since:  request.Params.Since,
		Before: request.Params.Before,
		Limit:  lo.FromPtrOr(request.Params.Limit, chat.MaxPageSize),
	})
	return api.GetThread200JSONResponse{
		Messages:     convertSlice(page.Messages, toMessage),
		HeldMessages: convertSlice(page.HeldMessages, toMessage),
		HasMore:      page.HasMore,
		LastSequence: page.Thread.LastSequence,
		Participants: convertSlice(page.Thread.Participants, toThreadParticipant),
	}, err
}

func (h *ChatHandler) ListRecipientWarnings(ctx context.Context, request api.ListRecipientWarningsRequestObject) (api.ListRecipientWarningsResponseObject, error) {
	warnings, err := h.Chat.ListWarnings(ctx, getUserID(ctx), request.ID)
	return api.ListRecipientWarnings200JSONResponse{Warnings: convertSlice(warnings, func(warning chat.Warning) api.RecipientWarning {
		return api.RecipientWarning{UserID: warning.UserID, DisplayName: warning.DisplayName, Reason: api.RecipientWarningReason(warning.Reason)}
	})}, err
}

func (h *ChatHandler) SearchMessages(ctx context.Context, request api.SearchMessagesRequestObject) (api.SearchMessagesResponseObject, error) {
	messages, err := h.Chat.SearchMessages(ctx, getUserID(ctx), request.Params.Q)
	return api.SearchMessages200JSONResponse{Messages: convertSlice(messages, toMessage)}, err
}

func (h *ChatHandler) DeleteMessage(ctx context.Context, request api.DeleteMessageRequestObject) (api.DeleteMessageResponseObject, error) {
	return api.DeleteMessage204Response{}, h.Chat.DeleteMessage(ctx, getUserID(ctx), request.ID)
}

func (h *ChatHandler) ListReadReceipts(ctx context.Context, request api.ListReadReceiptsRequestObject) (api.ListReadReceiptsResponseObject, error) {
	receipts, err := h.Chat.ListReceipts(ctx, getUserID(ctx), request.ID)
	return api.ListReadReceipts200JSONResponse{Receipts: convertSlice(receipts, func(receipt chat.Receipt) api.ReadReceipt {
		return api.ReadReceipt(receipt)
	})}, err
}

func (h *ChatHandler) UploadMessagePhoto(ctx context.Context, request api.UploadMessagePhotoRequestObject) (api.UploadMessagePhotoResponseObject, error) {
	file, err := findMultipartFile(request.Body, "photo")
	if err != nil {
		return nil, err
	}
	return api.UploadMessagePhoto204Response{}, h.Chat.UploadPhoto(ctx, getUserID(ctx), request.ID, file)
}

func (h *ChatHandler) GetMessagePhoto(ctx context.Context, request api.GetMessagePhotoRequestObject) (api.GetMessagePhotoResponseObject, error) {
	content, err := h.Chat.ReadPhoto(ctx, getUserID(ctx), request.ID, lo.FromPtr(request.Params.Thumbnail))
	if err != nil {
		return nil, err
	}
	getEchoContext(ctx).Response().Header().Set("Cache-Control", "private, max-age=604800")
	return api.GetMessagePhoto200ImageJpegResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}

func toThreadSummary(summary chat.Summary) api.ThreadSummary {
	result := api.ThreadSummary{
		ID:          summary.ID,
		Kind:        api.ThreadSummaryKind(summary.Kind),
		Title:       summary.FormatTitle(),
		CanSend:     summary.CanSend(),
		UnreadCount: summary.UnreadCount,
	}
	if peer, ok := summary.FindPeer(); ok {
		result.PeerID = &peer.UserID
	}
	if message := summary.LastMessage; message != nil {
		result.LastMessage = &api.MessagePreview{SenderID: message.SenderID, Text: message.FormatPreview(), SentAt: message.SentAt}
	}
	return result
}

func toThreadParticipant(participant chat.Participant) api.ThreadParticipant {
	return api.ThreadParticipant{
		UserID:       participant.UserID,
		DisplayName:  participant.DisplayName,
		JoinSequence: participant.JoinSequence,
		ReadSequence: participant.ReadSequence,
	}
}

func toMessage(message chat.Message) api.Message {
	return api.Message{
		ID:       message.ID,
		ThreadID: message.ThreadID,
		SenderID: message.SenderID,
		Kind:     api.MessageKind(message.Kind),
		Body:     message.Body,
		Payload: api.MessagePayload{
			Photo: (*api.PhotoAttachment)(message.Payload.Photo),
			Place: (*api.PlaceAttachment)(message.Payload.Place),
			Storm: (*api.StormAttachment)(message.Payload.Storm),
		},
		SentAt:    message.SentAt,
		ReadBy:    append([]uuid.UUID{}, message.ReadBy...),
		Sequence:  message.Sequence,
		Revision:  message.Revision,
		IsDeleted: message.IsDeleted,
	}
}

package chat

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/ratelimit"
)

// High enough for a phone that drains a long offline queue.
var sendLimit = ratelimit.Limit{Name: "messages", MaxCount: 3000, Window: time.Minute}

// Draft is a message as its sender wrote it.
type Draft struct {
	ID               uuid.UUID
	ThreadID         uuid.UUID
	Kind             Kind
	Body             string
	Payload          Payload
	HoldWhileDriving bool
}

// SendMessage stores draft and publishes the result. A repeated ID is published again to its sender
// alone, except that repeating a held message without HoldWhileDriving delivers it.
func (s *Service) SendMessage(ctx context.Context, senderID uuid.UUID, draft Draft) error {
	if err := s.RateLimiter.CountAttempt(ctx, sendLimit.ForSubject(senderID.String())); err != nil {
		return err
	}
	return s.changeThread(ctx, senderID, draft.ThreadID, func(ctx context.Context, thread Thread) error {
		message, err := s.store.getMessage(ctx, draft.ID)
		isNew := errors.Is(err, ErrMessageNotFound)
		if isNew {
			message, err = s.buildMessage(ctx, thread, draft)
		}
		if err != nil {
			return err
		}
		if message.SenderID != senderID || message.ThreadID != thread.ID {
			return ErrMessageIDTaken.WithDetail("id %s belongs to another message", draft.ID)
		}

		mustWait := false
		if draft.HoldWhileDriving {
			if mustWait, err = s.hasDrivingRecipient(ctx, thread); err != nil {
				return err
			}
		}
		if message.isHeld() && !mustWait {
			return s.deliverMessage(ctx, thread, message)
		}
		if isNew {
			return s.saveRevision(ctx, thread, message)
		}
		message.ReadBy = thread.listReaderIDs(message)
		s.Publisher.PublishMessage(ctx, message, []uuid.UUID{senderID})
		return nil
	})
}

// DeleteMessage erases a message's content. The row stays, so that a resync reports the deletion.
func (s *Service) DeleteMessage(ctx context.Context, userID, messageID uuid.UUID) error {
	_, message, err := s.getReadableMessage(ctx, userID, messageID)
	if err != nil {
		return err
	}
	if message.SenderID != userID {
		return ErrNotSender.WithDetail("message %s has another sender", messageID)
	}
	err = s.changeThread(ctx, userID, message.ThreadID, func(ctx context.Context, thread Thread) error {
		// A held message may have been delivered while this call waited for the lock.
		current, err := s.store.getMessage(ctx, messageID)
		if err != nil || current.IsDeleted {
			return err
		}
		current.IsDeleted, current.Body, current.Payload = true, "", Payload{}
		return s.saveRevision(ctx, thread, current)
	})
	if err != nil {
		return err
	}
	return s.deletePhotoFiles(s.store.deletePhoto(ctx, messageID))
}

// changeThread runs change while it holds the thread's row lock. Sequences are therefore committed
// in order, and a reader that has seen one has seen all before it.
func (s *Service) changeThread(ctx context.Context, userID, threadID uuid.UUID, change func(context.Context, Thread) error) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.store.lockThread(ctx, threadID); err != nil {
			return err
		}
		thread, err := s.store.getThread(ctx, userID, threadID)
		if err != nil {
			return err
		}
		return change(ctx, thread)
	})
}

func (s *Service) buildMessage(ctx context.Context, thread Thread, draft Draft) (Message, error) {
	if !thread.CanSend() {
		return Message{}, ErrPeerLeft.WithDetail("thread %s has no other member", thread.ID)
	}
	message := Message{
		ID:       draft.ID,
		ThreadID: thread.ID,
		SenderID: thread.ViewerID,
		Kind:     draft.Kind,
		Body:     draft.Body,
		SentAt:   s.Clock.Now(),
	}
	switch draft.Kind {
	case KindPlace:
		message.Payload.Place = draft.Payload.Place
	case KindStorm:
		message.Payload.Storm = draft.Payload.Storm
	case KindPhoto:
		upload, err := s.store.getPhoto(ctx, message)
		if err != nil {
			return Message{}, err
		}
		message.Payload.Photo = &PhotoAttachment{WidthPx: upload.WidthPx, HeightPx: upload.HeightPx}
	}
	hasText := draft.Kind == KindText && strings.TrimSpace(draft.Body) != ""
	if !hasText && message.Payload == (Payload{}) {
		return Message{}, ErrEmptyMessage.WithDetail("a message of kind %q lacks its body or payload", draft.Kind)
	}
	return message, nil
}

func (s *Service) deliverMessage(ctx context.Context, thread Thread, message Message) error {
	message.Sequence = thread.LastSequence + 1
	message.SentAt = s.Clock.Now()
	if err := s.saveRevision(ctx, thread, message); err != nil {
		return err
	}
	return s.Notifications.Notify(ctx, buildNotifications(thread, message)...)
}

func (s *Service) saveRevision(ctx context.Context, thread Thread, message Message) error {
	message.Revision = thread.LastSequence + 1
	message.SearchTerms = buildSearchTerms(message)
	s.Publisher.PublishMessage(ctx, message, thread.listAudienceIDs(message))
	return s.store.saveMessage(ctx, message)
}

func buildNotifications(thread Thread, message Message) []notification.Request {
	sender, _ := lo.Find(thread.Participants, func(participant Participant) bool { return participant.UserID == message.SenderID })
	title := sender.DisplayName
	if thread.Kind == CircleThread {
		title += " in " + thread.CircleName
	}
	return lo.Map(thread.listRecipientIDs(), func(recipientID uuid.UUID, _ int) notification.Request {
		return notification.Request{
			UserID:           recipientID,
			Title:            title,
			Body:             message.FormatPreview(),
			MentionedUserIDs: []uuid.UUID{message.SenderID},
			Data: map[string]string{
				"type":      "chat",
				"messageId": message.ID.String(),
				"threadId":  thread.ID.String(),
				"url":       "porchlight://threads/" + thread.ID.String(),
			},
		}
	})
}

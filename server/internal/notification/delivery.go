package notification

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/mail"
	"porchlight.app/server/internal/realtime"
)

const (
	batchSize = 16
	// A task then frees its worker, so that a backlog does not starve another priority.
	maxBatchesPerTask = 32
	sendTimeout       = 8 * time.Second
	// A killed replica's attempts are repeated when their lease ends. It exceeds sendTimeout, so
	// that an attempt in progress is not repeated.
	leaseDuration = 12 * time.Second
	redactedBody  = "Open Porchlight to see more."
)

var (
	pushRetryDelays = []time.Duration{2 * time.Second, 10 * time.Second, 30 * time.Second}
	// An SOS repeats its pushes but not its emails, so an email has to outlast an SMTP outage.
	emailRetryDelays = slices.Concat(pushRetryDelays, slices.Repeat([]time.Duration{time.Minute}, 60))
)

// deliverBatches leases and sends the oldest due notifications of priority. A task that finds a
// backlog starts one more task, so the workers in use grow with the backlog.
func (s *Service) deliverBatches(ctx context.Context, priority Priority) error {
	for batchIndex := range maxBatchesPerTask {
		now := s.dependencies.Clock.Now()
		records, err := s.store.leaseDueRecords(ctx, priority, now, now.Add(leaseDuration))
		if err != nil || len(records) == 0 {
			return err
		}
		hasBacklog := len(records) == batchSize
		if hasBacklog && batchIndex == 0 {
			s.signalDispatcher(priority)
		}
		if err := s.deliverConcurrently(ctx, records); err != nil || !hasBacklog {
			return err
		}
	}
	return nil
}

func (s *Service) deliverConcurrently(ctx context.Context, records []record) error {
	devicesByUser, err := s.store.listDevices(ctx, lo.Map(records, func(item record, _ int) uuid.UUID { return item.UserID }))
	if err != nil {
		return err
	}

	outcomes := make([]outcome, len(records))
	var attempts sync.WaitGroup
	for index, item := range records {
		attempts.Go(func() { outcomes[index] = s.attemptDelivery(ctx, item, devicesByUser[item.UserID]) })
	}
	attempts.Wait()
	// Outcomes are saved during shutdown too, or the delivered ones would be sent again.
	return s.store.saveOutcomes(context.WithoutCancel(ctx), outcomes)
}

func (s *Service) attemptDelivery(ctx context.Context, item record, devices []Device) outcome {
	finalState, err := s.send(ctx, item, devices)
	result := outcome{ID: item.ID, AttemptCount: item.AttemptCount, State: statePending, NextAttemptAt: s.dependencies.Clock.Now()}
	retryDelays := lo.Ternary(item.EmailAddress == nil, pushRetryDelays, emailRetryDelays)
	switch {
	case err == nil:
		result.State = finalState
		if finalState == stateDelivered && (item.EmailAddress != nil || len(devices) > 0) {
			s.callSendListener(ctx, item)
		}
	case ctx.Err() != nil:
		// The replica is stopping, so the notification is due again at once.
	case item.AttemptCount <= len(retryDelays):
		result.NextAttemptAt = result.NextAttemptAt.Add(retryDelays[item.AttemptCount-1])
	default:
		result.State = stateFailed
		s.dependencies.Logger.ErrorContext(ctx, "notification failed",
			"notificationId", item.ID, "priority", item.Priority, "attemptCount", item.AttemptCount, "error", err)
	}
	return result
}

func (s *Service) callSendListener(ctx context.Context, item record) {
	if listener, isSet := s.sendListeners[item.Data["type"]]; isSet {
		s.logError(ctx, "call send listener", listener(context.WithoutCancel(ctx), item.UserID, item.Data))
	}
}

func (s *Service) send(ctx context.Context, item record, devices []Device) (state, error) {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	if item.EmailAddress != nil {
		return stateDelivered, s.dependencies.MailSender.Send(ctx, mail.Message{To: *item.EmailAddress, Subject: item.Title, Body: item.Body})
	}

	for _, subjectID := range lo.Without(item.LocationSubjectIDs, item.UserID) {
		isAllowed, err := s.canViewLocation(ctx, item.UserID, subjectID)
		if err != nil || (!isAllowed && item.Priority != PrioritySOS) {
			return stateDropped, err
		}
		if !isAllowed {
			item.Body = redactedBody
		}
	}
	data := lo.Assign(item.Data, map[string]string{"priority": string(item.Priority)})
	s.dependencies.Hub.Publish(ctx, realtime.Frame{
		Type: "notification:new",
		Data: map[string]any{"id": item.ID, "title": item.Title, "body": item.Body, "data": data},
	}, item.UserID)
	return stateDelivered, s.dependencies.PushSender.Send(ctx, Push{
		NotificationID: item.ID,
		UserID:         item.UserID,
		Title:          item.Title,
		Body:           item.Body,
		Data:           data,
		Devices:        append([]Device{}, devices...),
	})
}

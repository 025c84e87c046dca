package notification

import (
	"cmp"
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/jobs"
	"porchlight.app/server/internal/mail"
	"porchlight.app/server/internal/realtime"
)

const (
	// retentionPeriod is also how long a DeduplicationKey is remembered.
	retentionPeriod        = 30 * 24 * time.Hour
	maxEmailsPerAddressDay = 10
)

// Priority selects the workers that deliver a notification and its channel on the phone.
type Priority string

// The priorities. An empty Priority means PriorityNormal.
const (
	PriorityNormal Priority = "normal"
	PriorityHigh   Priority = "high" // Time-sensitive, such as a tornado warning.
	PrioritySOS    Priority = "sos"
)

// Request describes one push.
type Request struct {
	UserID uuid.UUID
	Title  string
	Body   string
	// Data holds "type", the event's ID, and "url", the deep link that a tap opens.
	Data map[string]string
	// DeduplicationKey, if set, limits the user to one push with that key.
	DeduplicationKey string
	Priority         Priority
	// IsAlarm asks the phone to wake its user, also in silent mode.
	IsAlarm bool
	// LocationSubjectIDs are the users whose location the text reveals. The push is dropped unless
	// its recipient may view all of them at the time of delivery. With PrioritySOS it loses only
	// its Body.
	LocationSubjectIDs []uuid.UUID
	// MentionedUserIDs are any further users whom the text names or quotes. Deleting the account of
	// one of them, or of a location subject, cancels the push.
	MentionedUserIDs []uuid.UUID
}

// LocationAuthorizer reports whether viewerID may receive subjectID's location.
type LocationAuthorizer func(ctx context.Context, viewerID, subjectID uuid.UUID) (bool, error)

// SendListener is told that the SMTP server accepted an email, or the gateway a push for at least one
// device. userID is the recipient of the push or the sender of the email. A call can be repeated.
type SendListener func(ctx context.Context, userID uuid.UUID, data map[string]string) error

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB         *database.DB
	Hub        *realtime.Hub
	Jobs       *jobs.Runner
	PushSender PushSender
	MailSender mail.Sender
	Clock      clockwork.Clock
	Logger     *slog.Logger
}

// Service stores and delivers notifications.
type Service struct {
	dependencies    Dependencies
	store           store
	canViewLocation LocationAuthorizer
	sendListeners   map[string]SendListener
	dispatchSignals map[Priority]chan struct{}
}

// NewService returns a Service, which delivers while Run is active.
func NewService(dependencies Dependencies) *Service {
	service := &Service{
		dependencies:    dependencies,
		store:           store{db: dependencies.DB},
		sendListeners:   map[string]SendListener{},
		dispatchSignals: map[Priority]chan struct{}{},
	}
	for priority := range queueByPriority {
		service.dispatchSignals[priority] = make(chan struct{}, 1)
	}
	dependencies.Jobs.Handle(deliveryTaskType, func(ctx context.Context, payload []byte) error {
		return service.deliverBatches(ctx, Priority(payload))
	})
	return service
}

// SetLocationAuthorizer must be called before Run.
func (s *Service) SetLocationAuthorizer(authorizer LocationAuthorizer) {
	s.canViewLocation = authorizer
}

// SetSendListener sets the listener of the notifications whose data has dataType as "type". It must
// be called before Run.
func (s *Service) SetSendListener(dataType string, listener SendListener) {
	s.sendListeners[dataType] = listener
}

// Notify stores requests in the transaction in ctx. Delivery starts when it commits.
func (s *Service) Notify(ctx context.Context, requests ...Request) error {
	return s.enqueue(ctx, lo.Map(requests, func(request Request, _ int) record {
		if request.IsAlarm {
			request.Data = lo.Assign(request.Data, map[string]string{"alarm": "true"})
		}
		return record{
			ID:                 uuid.Must(uuid.NewV7()),
			UserID:             request.UserID,
			Title:              request.Title,
			Body:               request.Body,
			Data:               request.Data,
			LocationSubjectIDs: request.LocationSubjectIDs,
			MentionedUserIDs:   request.MentionedUserIDs,
			DeduplicationKey:   lo.EmptyableToPtr(request.DeduplicationKey),
			Priority:           cmp.Or(request.Priority, PriorityNormal),
		}
	}))
}

// EnqueueAlertEmail stores an email that senderID causes, like Notify, and reports false if the
// address has reached its daily limit. A sender's first email of the day always passes, so that
// nobody can silence another user's alert by exhausting the limit. data is for the SendListener.
func (s *Service) EnqueueAlertEmail(ctx context.Context, senderID uuid.UUID, message mail.Message, data map[string]string) (bool, error) {
	senderIDs, err := s.store.listEmailSenderIDs(ctx, message.To, s.dependencies.Clock.Now().Add(-24*time.Hour))
	if err != nil || (len(senderIDs) >= maxEmailsPerAddressDay && lo.Contains(senderIDs, senderID)) {
		return false, err
	}
	return true, s.enqueue(ctx, []record{{
		ID:           uuid.Must(uuid.NewV7()),
		UserID:       senderID,
		EmailAddress: &message.To,
		Title:        message.Subject,
		Body:         message.Body,
		Data:         data,
		Priority:     PrioritySOS,
	}})
}

func (s *Service) enqueue(ctx context.Context, records []record) error {
	if err := s.store.insertRecords(ctx, records, s.dependencies.Clock.Now()); err != nil {
		return err
	}
	for _, priority := range lo.Uniq(lo.Map(records, func(item record, _ int) Priority { return item.Priority })) {
		database.RunAfterCommit(ctx, func(context.Context) { s.signalDispatcher(priority) })
	}
	return nil
}

// RegisterDevice makes device the only one of sessionID, and removes it from any other session.
func (s *Service) RegisterDevice(ctx context.Context, sessionID uuid.UUID, device Device) error {
	return s.store.replaceDevice(ctx, sessionID, device)
}

// DeleteMentions removes the pending notifications whose text is about userID. A finished one has no text.
func (s *Service) DeleteMentions(ctx context.Context, userID uuid.UUID) error {
	return s.store.deletePendingMentions(ctx, userID)
}

// DeleteExpired removes the notifications that are older than retentionPeriod.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.store.deleteCreatedBefore(ctx, s.dependencies.Clock.Now().Add(-retentionPeriod))
}

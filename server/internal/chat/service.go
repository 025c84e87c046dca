package chat

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/samber/lo"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/circle"
	"porchlight.app/server/internal/database"
	"porchlight.app/server/internal/filestore"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/ratelimit"
	"porchlight.app/server/internal/risk"
)

// MaxPageSize is the most messages that one Page holds.
const MaxPageSize = 1000

// The refusals of Service. What the caller may not read is reported as not found.
var (
	ErrThreadNotFound  = apperror.New(apperror.NotFound, "thread_not_found", "That chat is no longer available.")
	ErrMessageNotFound = apperror.New(apperror.NotFound, "message_not_found", "That message is no longer available.")
	ErrPeerLeft        = apperror.New(apperror.Conflict, "peer_left", "This person is no longer in your circle.")
	ErrEmptyMessage    = apperror.New(apperror.Invalid, "empty_message", "There's nothing to send.")
	ErrMessageIDTaken  = apperror.New(apperror.Conflict, "message_id_taken", "That message couldn't be sent. Write it again.")
	ErrNotSender       = apperror.New(apperror.Forbidden, "not_sender", "You can only delete your own messages.")
)

// Publisher sends frames to the sockets of userIDs, after the commit of the transaction in ctx.
type Publisher interface {
	PublishMessage(ctx context.Context, message Message, userIDs []uuid.UUID)
	PublishReadProgress(ctx context.Context, threadID, readerID uuid.UUID, sequence int64, userIDs []uuid.UUID)
}

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB            *database.DB
	Clock         clockwork.Clock
	Circles       *circle.Service
	Files         *filestore.Store
	Locations     *location.Service
	Notifications *notification.Service
	Publisher     Publisher
	RateLimiter   *ratelimit.Limiter
	Risk          *risk.Service
}

// Service sends, reads and searches messages.
type Service struct {
	Dependencies
	store store
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, store: store{db: dependencies.DB}}
}

// AddMember opens the circle's thread, from now on, and the direct threads to a user who has joined.
func (s *Service) AddMember(ctx context.Context, userID uuid.UUID) error {
	joined, err := s.Circles.GetCircle(ctx, userID)
	if err != nil {
		return err
	}
	for _, peerID := range lo.Without(joined.MemberIDs(), userID) {
		thread := threadRow{ID: deriveThreadID(joined.ID, userID, peerID), CircleID: joined.ID, Kind: DirectThread}
		if err := s.store.joinThread(ctx, thread, userID); err != nil {
			return err
		}
		if err := s.store.insertPeer(ctx, thread.ID, peerID); err != nil {
			return err
		}
	}
	return s.store.joinThread(ctx, threadRow{ID: deriveThreadID(joined.ID), CircleID: joined.ID, Kind: CircleThread}, userID)
}

// Summary is an entry of the thread list.
type Summary struct {
	Thread
	LastMessage *Message
	UnreadCount int
}

// ListThreads returns userID's threads, most recent first.
func (s *Service) ListThreads(ctx context.Context, userID uuid.UUID) ([]Summary, error) {
	threads, err := s.store.listThreads(ctx, userID)
	if err != nil {
		return nil, err
	}
	activities, err := s.store.listActivities(ctx, userID)
	if err != nil {
		return nil, err
	}
	var summaries []Summary
	for _, thread := range threads {
		if activity, ok := activities[thread.ID]; ok {
			summaries = append(summaries, Summary{Thread: thread, LastMessage: &activity.Message, UnreadCount: activity.UnreadCount})
		} else if thread.CanSend() {
			summaries = append(summaries, Summary{Thread: thread})
		}
	}
	slices.SortStableFunc(summaries, func(a, b Summary) int {
		return lo.FromPtr(b.LastMessage).SentAt.Compare(lo.FromPtr(a.LastMessage).SentAt)
	})
	return summaries, nil
}

// PageQuery selects the changes after Since, or else the newest messages before Before.
type PageQuery struct {
	Since  *int64
	Before *int64
	Limit  int
}

// Page is a part of a thread. Thread.LastSequence is read first, so a client that continues from
// it misses no change.
type Page struct {
	Thread       Thread
	Messages     []Message
	HeldMessages []Message
	HasMore      bool
}

// GetPage returns the messages that query selects among those that userID may read.
func (s *Service) GetPage(ctx context.Context, userID, threadID uuid.UUID, query PageQuery) (Page, error) {
	thread, err := s.store.getThread(ctx, userID, threadID)
	if err != nil {
		return Page{}, err
	}
	heldMessages, err := s.store.listOwnHeldMessages(ctx, thread)
	if err != nil {
		return Page{}, err
	}
	messages, hasMore, err := s.store.listMessages(ctx, thread, query)
	return Page{Thread: thread, Messages: thread.attachReaders(messages), HeldMessages: heldMessages, HasMore: hasMore}, err
}

// MarkRead records that userID has read the thread up to sequence.
func (s *Service) MarkRead(ctx context.Context, userID, threadID uuid.UUID, sequence int64) error {
	thread, err := s.store.getThread(ctx, userID, threadID)
	if err != nil {
		return err
	}
	sequence = min(sequence, thread.LastSequence)
	hasAdvanced, err := s.store.advanceReadSequence(ctx, thread, sequence, s.Clock.Now())
	if hasAdvanced {
		s.Publisher.PublishReadProgress(ctx, threadID, userID, sequence, append(thread.listRecipientIDs(), userID))
	}
	return err
}

// Receipt is the time at which a user first read a message.
type Receipt struct {
	DisplayName string
	ReadAt      time.Time
	UserID      uuid.UUID
}

// ListReceipts returns the readers of a message, earliest first.
func (s *Service) ListReceipts(ctx context.Context, userID, messageID uuid.UUID) ([]Receipt, error) {
	thread, message, err := s.getReadableMessage(ctx, userID, messageID)
	if err != nil {
		return nil, err
	}
	return s.store.listReceipts(ctx, message, thread.listReaderIDs(message))
}

func (s *Service) getReadableMessage(ctx context.Context, userID, messageID uuid.UUID) (Thread, Message, error) {
	message, err := s.store.getMessage(ctx, messageID)
	if err != nil {
		return Thread{}, Message{}, err
	}
	thread, err := s.store.getThread(ctx, userID, message.ThreadID)
	if err != nil {
		return Thread{}, Message{}, err
	}
	if !slices.Contains(thread.listAudienceIDs(message), userID) {
		return Thread{}, Message{}, ErrMessageNotFound.WithDetail("message %s is outside the caller's history", messageID)
	}
	return thread, message, nil
}

package chat

import (
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// ThreadKind distinguishes the circle's thread from a pair's.
type ThreadKind string

// The thread kinds.
const (
	CircleThread ThreadKind = "circle"
	DirectThread ThreadKind = "direct"
)

// Thread is a thread as one current participant, the viewer, sees it.
type Thread struct {
	ID           uuid.UUID
	Kind         ThreadKind
	CircleName   string
	LastSequence int64
	ViewerID     uuid.UUID
	JoinSequence int64         // The viewer reads the messages after it.
	Participants []Participant `gorm:"-"`
}

// Participant is a current or former member of a thread.
type Participant struct {
	ThreadID     uuid.UUID
	UserID       uuid.UUID
	DisplayName  string
	IsMember     bool
	JoinSequence int64
	ReadSequence int64
}

// FindPeer returns the other user of a direct thread, unless they have deleted their account.
func (t Thread) FindPeer() (Participant, bool) {
	return lo.Find(t.Participants, func(participant Participant) bool {
		return t.Kind == DirectThread && participant.UserID != t.ViewerID
	})
}

// FormatTitle returns the name of the circle or of the peer.
func (t Thread) FormatTitle() string {
	if t.Kind == CircleThread {
		return t.CircleName
	}
	if peer, ok := t.FindPeer(); ok {
		return peer.DisplayName
	}
	return "Former member"
}

// CanSend reports false for a direct thread whose peer has left the circle.
func (t Thread) CanSend() bool {
	return t.Kind == CircleThread || len(t.listRecipientIDs()) > 0
}

// listRecipientIDs returns the current members other than the viewer.
func (t Thread) listRecipientIDs() []uuid.UUID {
	return lo.FilterMap(t.Participants, func(participant Participant, _ int) (uuid.UUID, bool) {
		return participant.UserID, participant.IsMember && participant.UserID != t.ViewerID
	})
}

// listAudienceIDs returns the users who may read message.
func (t Thread) listAudienceIDs(message Message) []uuid.UUID {
	if message.Sequence == 0 {
		return []uuid.UUID{message.SenderID}
	}
	return lo.FilterMap(t.Participants, func(participant Participant, _ int) (uuid.UUID, bool) {
		return participant.UserID, participant.IsMember && participant.JoinSequence < message.Sequence
	})
}

// listReaderIDs returns the recipients who have read message.
func (t Thread) listReaderIDs(message Message) []uuid.UUID {
	return lo.FilterMap(t.Participants, func(participant Participant, _ int) (uuid.UUID, bool) {
		hasRead := participant.JoinSequence < message.Sequence && message.Sequence <= participant.ReadSequence
		return participant.UserID, hasRead && participant.UserID != message.SenderID
	})
}

func (t Thread) attachReaders(messages []Message) []Message {
	for index, message := range messages {
		messages[index].ReadBy = t.listReaderIDs(message)
	}
	return messages
}

// deriveThreadID gives a pair the same thread when one of them leaves and joins again. Without
// userIDs it returns the ID of the circle's thread.
func deriveThreadID(circleID uuid.UUID, userIDs ...uuid.UUID) uuid.UUID {
	names := uuid.UUIDs(userIDs).Strings()
	slices.Sort(names)
	return uuid.NewSHA1(circleID, []byte(strings.Join(names, "")))
}

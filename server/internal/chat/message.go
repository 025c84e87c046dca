// Package chat stores the messages of a circle's thread and of one direct thread per pair of members.
package chat

import (
	"cmp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/textutil"
)

const maxPreviewLength = 140

// Kind is the type of a message's content.
type Kind string

// The kinds.
const (
	KindText  Kind = "text"
	KindPhoto Kind = "photo"
	KindPlace Kind = "place"
	KindStorm Kind = "storm"
)

// Message is a row of messages.
type Message struct {
	ID          uuid.UUID
	ThreadID    uuid.UUID
	SenderID    uuid.UUID
	Sequence    int64 // 0 until the message is delivered.
	Revision    int64 // The thread's sequence at the last change.
	Kind        Kind
	Body        string
	Payload     Payload `gorm:"serializer:json"`
	SearchTerms string  `gorm:"->:false;<-"` // A tsvector, which is written and never read.
	SentAt      time.Time
	IsDeleted   bool
	ReadBy      []uuid.UUID `gorm:"-"`
}

// Payload holds the attachment that the message's Kind names.
type Payload struct {
	Photo *PhotoAttachment `json:"photo,omitempty"`
	Place *PlaceAttachment `json:"place,omitempty"`
	Storm *StormAttachment `json:"storm,omitempty"`
}

// PhotoAttachment lets the app reserve a photo's space before it loads.
type PhotoAttachment struct {
	HeightPx int `json:"heightPx"`
	WidthPx  int `json:"widthPx"`
}

// PlaceAttachment is a place that the sender chose to share.
type PlaceAttachment struct {
	Address *string `json:"address,omitempty"`
	Lat     float64 `json:"lat"`
	Lng     float64 `json:"lng"`
	Name    string  `json:"name"`
}

// StormAttachment is a hazard as it was when the sender shared it.
type StormAttachment struct {
	ID      string `json:"id"`
	Name    string `json:"name"`
	Summary string `json:"summary"`
}

// FormatPreview returns one line for the thread list and the push.
func (m Message) FormatPreview() string {
	body := textutil.CollapseSpaces(m.Body)
	switch {
	case m.IsDeleted:
		return "Message deleted"
	case m.Kind == KindPhoto:
		body = strings.TrimSuffix("Photo: "+body, ": ")
	}
	return lo.Ellipsis(cmp.Or(body, m.Payload.getName()), maxPreviewLength)
}

func (m Message) isHeld() bool {
	return m.Sequence == 0 && !m.IsDeleted
}

func (p Payload) getName() string {
	return lo.FromPtr(p.Place).Name + lo.FromPtr(p.Storm).Name
}

// Package sos raises, acknowledges and ends SOS events, and keeps each user's contacts.
package sos

import (
	"cmp"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/geo"
)

// A queued SOS that claims to be older than this comes from a clock that was reset.
const maxTriggerAge = 7 * 24 * time.Hour

// Cause is what raised an event. Apart from CauseManual, each is a kind of check-in.
type Cause string

// The causes.
const (
	CauseManual Cause = "manual"
	CauseCrash  Cause = "crash"
	CauseTimer  Cause = "timer"
	CauseHike   Cause = "hike"
)

var causesBySeverity = []Cause{CauseTimer, CauseHike, CauseManual, CauseCrash}

// State is the stage of an event.
type State string

// The states. The first two are open.
const (
	Active       State = "active"
	Acknowledged State = "acknowledged"
	Resolved     State = "resolved"
	Cancelled    State = "cancelled"
)

// Channel is how a recipient was alerted.
type Channel string

// The channels.
const (
	ChannelPush  Channel = "push"
	ChannelEmail Channel = "email"
	ChannelNone  Channel = "none"
)

// Trigger is one request for help. Its ID comes from the phone and makes it idempotent.
type Trigger struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Cause     Cause
	Note      string
	StartedAt time.Time
	Point     *geo.Point
	LocatedAt time.Time
}

// Event is a row of sos_events with its sender's profile and its recipients.
type Event struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	Cause        Cause
	Note         string
	State        State
	Lat          *float64
	Lng          *float64
	LocatedAt    time.Time
	StartedAt    time.Time
	AlertedAt    time.Time
	RepeatCount  int
	NextRepeatAt *time.Time
	EndedAt      *time.Time

	Sender     Sender      `gorm:"-"`
	Recipients []Recipient `gorm:"-"`
	Position   *Position   `gorm:"-"` // Set only while the event is open.
}

// TableName implements GORM's schema.Tabler.
func (Event) TableName() string { return "sos_events" }

// Sender is the part of a profile that contacts see.
type Sender struct {
	DisplayName string
	Phone       string
	AvatarID    *uuid.UUID
	TimeZone    string
}

// Recipient is a contact of an event's sender.
type Recipient struct {
	ContactID      uuid.UUID // A user's ID, or an ExternalContact's.
	Name           string
	AvatarID       *uuid.UUID
	Channel        Channel
	Delivery       Delivery
	AcknowledgedAt *time.Time
}

// Position is the newest known position of a sender.
type Position struct {
	geo.Point
	At        time.Time
	AccuracyM *float64
	Battery   *int
	Address   string
}

// IsOpen reports whether the event has not ended.
func (e Event) IsOpen() bool { return e.EndedAt == nil }

// IsResponding reports whether recipient acknowledged and no later trigger awaits an answer.
func (e Event) IsResponding(recipient Recipient) bool {
	return e.State == Acknowledged && recipient.AcknowledgedAt != nil
}

// ListResponders returns the recipients who acknowledged.
func (e Event) ListResponders() []Recipient {
	return lo.Filter(e.Recipients, func(recipient Recipient, _ int) bool { return recipient.AcknowledgedAt != nil })
}

// ListViewerIDs returns the sender and the recipients who are users.
func (e Event) ListViewerIDs() []uuid.UUID {
	return append(e.listMemberIDs(), e.UserID)
}

func (e Event) listMemberIDs() []uuid.UUID {
	return lo.FilterMap(e.Recipients, func(recipient Recipient, _ int) (uuid.UUID, bool) {
		return recipient.ContactID, recipient.Channel == ChannelPush
	})
}

func (e Event) findRecipient(contactID uuid.UUID) (Recipient, bool) {
	return lo.Find(e.Recipients, func(recipient Recipient) bool { return recipient.ContactID == contactID })
}

// applyTrigger keeps the most serious cause and the newest position of the event's triggers.
func (e *Event) applyTrigger(trigger Trigger) {
	if slices.Index(causesBySeverity, trigger.Cause) > slices.Index(causesBySeverity, e.Cause) {
		e.Cause = trigger.Cause
	}
	e.Note = cmp.Or(trigger.Note, e.Note)
	if trigger.Point != nil && !trigger.LocatedAt.Before(e.LocatedAt) {
		e.Lat, e.Lng, e.LocatedAt = &trigger.Point.Lat, &trigger.Point.Lng, trigger.LocatedAt
	}
}

func (e Event) removeLocation() Event {
	e.Lat, e.Lng, e.Position = nil, nil, nil
	return e
}

// SanitizePoint returns nil for a missing or invalid position. (0, 0) is how a receiver without a
// fix reports itself.
func SanitizePoint(lat, lng *float64) *geo.Point {
	point := geo.NewOptionalPoint(lat, lng)
	if point == nil || math.Abs(point.Lat) > 90 || math.Abs(point.Lng) > 180 || *point == (geo.Point{}) {
		return nil
	}
	return point
}

// CorrectStartTime converts startedAt from the phone's clock, which read sentAt at about now, to
// the server's. A missing or implausible time becomes now.
func CorrectStartTime(startedAt, sentAt *time.Time, now time.Time) time.Time {
	if startedAt == nil {
		return now
	}
	age := lo.FromPtrOr(sentAt, now).Sub(*startedAt)
	if age < 0 || age > maxTriggerAge {
		return now
	}
	return now.Add(-age)
}

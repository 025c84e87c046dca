package sos

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/mail"
	"porchlight.app/server/internal/notification"
	"porchlight.app/server/internal/timezone"
)

const (
	alertPushType  = "sos"
	alertEmailType = "sos_email"
	// A start or a position that is older than this is shown with its time.
	maxCurrentAge = 2 * time.Minute
)

var headlineFormats = map[Cause]string{
	CauseManual: "%s sent an SOS",
	CauseCrash:  "%s may have been in a crash",
	CauseTimer:  "%s missed a safety check-in",
	CauseHike:   "%s is overdue from a hike",
}

// FormatHeadline says what happened, to a contact.
func (e Event) FormatHeadline() string {
	return fmt.Sprintf(headlineFormats[e.Cause], e.Sender.DisplayName)
}

// FormatTime returns instant in the sender's time zone, which it names.
func (e Event) FormatTime(instant time.Time) string {
	zone, err := timezone.Load(e.Sender.TimeZone)
	if err != nil {
		zone = time.UTC
	}
	return instant.In(zone).Format("3:04 PM MST on Jan 2")
}

func describeStop(event Event) string {
	return event.Sender.DisplayName + " stopped the SOS"
}

func describeLateConfirmation(event Event) string {
	return event.Sender.DisplayName + " checked in as OK"
}

func buildAlertPushes(event Event, userIDs []uuid.UUID, now time.Time) []notification.Request {
	var sentences []string
	if now.Sub(event.StartedAt) > maxCurrentAge {
		sentences = append(sentences, fmt.Sprintf("Started at %s.", event.FormatTime(event.StartedAt)))
	}
	request := notification.Request{Title: event.FormatHeadline(), Priority: notification.PrioritySOS, IsAlarm: true}
	if position := event.Position; position != nil && position.Address != "" {
		request.LocationSubjectIDs = []uuid.UUID{event.UserID}
		if now.Sub(position.At) > maxCurrentAge {
			sentences = append(sentences, fmt.Sprintf("%s, as of %s.", position.Address, event.FormatTime(position.At)))
		} else {
			sentences = append(sentences, position.Address+".")
		}
	}
	if event.RepeatCount > 0 {
		sentences = append(sentences, "No one has responded yet.")
	}
	request.Body = strings.Join(append(sentences, "Open Porchlight to see more and respond."), " ")
	return addressPushes(request, alertPushType, event, userIDs)
}

func buildAcknowledgementPushes(event Event, responder Recipient) []notification.Request {
	return addressPushes(notification.Request{
		Title:            responder.Name + " is responding",
		Body:             fmt.Sprintf("The SOS stays active until %s stops it.", event.Sender.DisplayName),
		Priority:         notification.PriorityHigh,
		MentionedUserIDs: []uuid.UUID{responder.ContactID},
	}, "sos_acknowledged", event, lo.Without(event.ListViewerIDs(), responder.ContactID))
}

func buildEndPushes(event Event, title string) []notification.Request {
	return addressPushes(notification.Request{
		Title:    title,
		Body:     "The alert has ended.",
		Priority: notification.PrioritySOS,
	}, "sos_ended", event, event.listMemberIDs())
}

// These pushes outlive the sender's account and the contacts' access, so they have no name or URL.
func buildDeparturePushes(event Event) []notification.Request {
	return lo.Map(event.listMemberIDs(), func(userID uuid.UUID, _ int) notification.Request {
		return notification.Request{
			UserID:   userID,
			Title:    "You can no longer follow an SOS",
			Body:     "Its sender is no longer in your circle and hasn't said they're safe. Call them.",
			Data:     map[string]string{"type": "sos_unavailable", "sosId": event.ID.String()},
			Priority: notification.PrioritySOS,
		}
	})
}

func addressPushes(request notification.Request, pushType string, event Event, userIDs []uuid.UUID) []notification.Request {
	request.MentionedUserIDs = append(request.MentionedUserIDs, event.UserID)
	request.Data = map[string]string{"type": pushType, "sosId": event.ID.String(), "url": "porchlight://sos/" + event.ID.String()}
	return lo.Map(userIDs, func(userID uuid.UUID, _ int) notification.Request {
		request.UserID = userID
		return request
	})
}

// The email holds no position, because it outlives the event.
func buildAlertEmail(event Event, contact ExternalContact, liveURL string) mail.Message {
	const bodyFormat = `%s.
The alert started at %s.

See where they are and tell them that you're responding:
%s

If you think they're in danger, call emergency services. Porchlight does not call them for you.

You got this email because %s added you as an SOS contact in Porchlight.
`
	return mail.Message{
		To:      contact.Email,
		Subject: event.FormatHeadline(),
		Body:    fmt.Sprintf(bodyFormat, event.FormatHeadline(), event.FormatTime(event.StartedAt), liveURL, event.Sender.DisplayName),
	}
}

package hazard

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"
)

const maxIDLength = 200

// In /O.NEW.KLWX.TO.W.0015.…/ the action is NEW, and KLWX.TO.W.0015 identifies the event.
var vtecPattern = regexp.MustCompile(`^/[A-Z]\.([A-Z]{3})\.([A-Z]{4}\.[A-Z]{2}\.[A-Z]\.\d{4})\.`)

// Canceled, expired, and upgraded to another event.
var finalVTECActions = []string{"CAN", "EXP", "UPG"}

// findActiveEvent returns the first VTEC event that the message leaves in force.
func (m alertMessage) findActiveEvent() (event string, hasVTEC bool) {
	for _, code := range m.Parameters.VTEC {
		if match := vtecPattern.FindStringSubmatch(code); match != nil {
			if !slices.Contains(finalVTECActions, match[1]) {
				return match[2], true
			}
			hasVTEC = true
		}
	}
	return "", hasVTEC
}

// Expiry notices and some cancellations have the messageType Alert or Update.
func (m alertMessage) endsHazard() bool {
	event, hasVTEC := m.findActiveEvent()
	return m.MessageType == "Cancel" || m.Urgency == "Past" || (hasVTEC && event == "")
}

func (m alertMessage) listPredecessorIDs() []string {
	var messageIDs []string
	for _, reference := range m.References {
		messageIDs = append(messageIDs, reference.Identifier)
	}
	// Each value is a space-separated list of "sender,identifier,sent".
	for reference := range strings.FieldsSeq(strings.Join(m.Parameters.ExpiredReferences, " ")) {
		if fields := strings.Split(reference, ","); len(fields) == 3 {
			messageIDs = append(messageIDs, fields[1])
		}
	}
	return lo.Without(messageIDs, "", m.ID)
}

// Every update has a new message ID, but must keep the hazard's ID so that it sends no new push.
func (m alertMessage) resolveHazardID(hazardIDByMessageID map[string]string) string {
	messageIDs := append(m.listPredecessorIDs(), m.ID)
	knownIDs := lo.Compact(lo.Map(messageIDs, func(messageID string, _ int) string { return hazardIDByMessageID[messageID] }))
	// A warning can reference the watch that it upgrades, so the VTEC event takes precedence.
	if event, _ := m.findActiveEvent(); event != "" {
		// Event numbers restart each year.
		return lo.FindOrElse(knownIDs, fmt.Sprintf("%s.%d", event, m.Sent.UTC().Year()), func(knownID string) bool {
			return strings.HasPrefix(knownID, event)
		})
	}
	return lo.FirstOr(knownIDs, cleanText(messageIDs[0], maxIDLength))
}

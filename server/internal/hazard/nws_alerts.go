package hazard

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"

	"porchlight.app/server/internal/area"
	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/textutil"
)

const (
	maxNameLength        = 100
	maxInstructionLength = 1200
)

type alertFeature struct {
	ID         string
	Geometry   area.Geometry
	Properties alertMessage
}

type alertMessage struct {
	ID            string
	Status        string
	MessageType   string
	Event         string
	Severity      string
	Urgency       string
	SenderName    string
	Instruction   string
	Sent          time.Time
	Effective     time.Time
	Onset         time.Time
	Expires       time.Time // When the message becomes outdated.
	Ends          time.Time // When the hazard ends.
	AffectedZones []string
	References    []struct{ Identifier string }
	Parameters    struct {
		VTEC                   []string
		ExpiredReferences      []string
		EventMotionDescription []string
	}
}

// parseAlerts returns the hazards that a response of /alerts/active leaves in force, most urgent
// first. previous supplies the IDs of the hazards that the response updates.
func parseAlerts(body []byte, previous []*Hazard) ([]*Hazard, error) {
	features, decodeErr := decodeAlertFeatures(body)
	if decodeErr != nil && !errors.Is(decodeErr, feed.ErrIncomplete) {
		return nil, decodeErr
	}
	features = slices.DeleteFunc(features, func(feature alertFeature) bool { return feature.Properties.Status != "Actual" })
	supersededIDs := lo.Keyify(lo.FlatMap(features, func(feature alertFeature, _ int) []string {
		return feature.Properties.listPredecessorIDs()
	}))
	hazardIDByMessageID := lo.Associate(previous, func(hazard *Hazard) (string, string) { return hazard.MessageID, hazard.ID })

	var hazards []*Hazard
	for _, feature := range features {
		if message := feature.Properties; !lo.HasKey(supersededIDs, message.ID) && !message.endsHazard() {
			hazards = append(hazards, convertAlert(feature, message.resolveHazardID(hazardIDByMessageID)))
		}
	}
	slices.SortStableFunc(hazards, CompareUrgency)
	return hazards, decodeErr
}

func decodeAlertFeatures(body []byte) ([]alertFeature, error) {
	var collection struct{ Features []json.RawMessage }
	if err := json.Unmarshal(body, &collection); err != nil {
		return nil, fmt.Errorf("parse alerts: %w", err)
	}
	if collection.Features == nil {
		return nil, errors.New(`parse alerts: the response has no "features" array`)
	}
	var features []alertFeature
	var lastFailure error
	for index, encoded := range collection.Features {
		if feature, err := decodeAlertFeature(encoded); err != nil {
			lastFailure = fmt.Errorf("parse the alert at index %d: %w", index, err)
		} else {
			features = append(features, feature)
		}
	}
	if lastFailure != nil && len(features) > 0 {
		return features, fmt.Errorf("%w: %w", feed.ErrIncomplete, lastFailure)
	}
	return features, lastFailure
}

func decodeAlertFeature(encoded json.RawMessage) (alertFeature, error) {
	var feature alertFeature
	if err := json.Unmarshal(encoded, &feature); err != nil {
		return feature, err
	}
	message := &feature.Properties
	message.ID = cmp.Or(message.ID, feature.ID)
	message.Ends = cmp.Or(message.Ends, message.Expires)
	if message.ID == "" || message.Status == "" || message.Event == "" || message.Ends.IsZero() {
		return feature, errors.New("id, status, event and one of ends and expires are required")
	}
	return feature, nil
}

func convertAlert(feature alertFeature, hazardID string) *Hazard {
	message := feature.Properties
	hazard := &Hazard{
		ID:          hazardID,
		MessageID:   message.ID,
		Kind:        KindWarning,
		Level:       classifyEvent(message.Event),
		Severity:    Severity(strings.ToLower(message.Severity)),
		Name:        cleanText(message.Event, maxNameLength),
		Instruction: cleanText(message.Instruction, maxInstructionLength),
		IssuedBy:    cleanText(cmp.Or(message.SenderName, "National Weather Service"), maxNameLength),
		StartsAt:    cmp.Or(message.Onset, message.Effective, message.Sent).UTC(),
		EndsAt:      message.Ends.UTC(),
		Motion:      parseMotion(lo.FirstOrEmpty(message.Parameters.EventMotionDescription)),
	}
	if !slices.Contains(ascendingSeverities, hazard.Severity) {
		hazard.Severity = Minor
	}
	var err error
	if hazard.Area, err = area.ParseGeometry(feature.Geometry); err != nil {
		hazard.ZoneLinks = message.AffectedZones
	}
	return hazard
}

func classifyEvent(event string) Level {
	switch {
	case strings.HasSuffix(event, "Warning"), event == "Evacuation Immediate", event == "Civil Emergency Message":
		return LevelWarning
	case strings.HasSuffix(event, "Watch"):
		return LevelWatch
	default:
		return LevelAdvisory
	}
}

// cleanText joins hard-wrapped lines and removes NUL, which PostgreSQL rejects in a push's text.
func cleanText(text string, maxLength int) string {
	return lo.Ellipsis(textutil.CollapseSpaces(strings.ReplaceAll(text, "\x00", "")), maxLength)
}

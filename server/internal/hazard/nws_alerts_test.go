package hazard

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
)

type object = map[string]any

var noon = time.Date(2026, time.June, 10, 12, 0, 0, 0, time.UTC)

func createFeature(id string, overrides object) object {
	return object{
		"geometry": json.RawMessage(`{"type":"Polygon","coordinates":[[[-78,38],[-77,38],[-77,39],[-78,38]]]}`),
		"properties": lo.Assign(object{
			"id": id, "status": "Actual", "messageType": "Alert", "event": "Tornado Warning", "severity": "Extreme",
			"sent": "2026-06-10T08:00:00-04:00", "expires": "2026-06-10T08:30:00-04:00", "ends": nil, "instruction": nil,
			"affectedZones": []string{"/zones/county/VAC001"},
		}, overrides),
	}
}

func createVTEC(action string) object {
	return object{"VTEC": []string{"/O." + action + ".KXYZ.TO.W.0007.000000T0000Z-260610T1230Z/"}}
}

func createReferences(messageID string) []object {
	return []object{{"identifier": messageID}}
}

func encodeFeatures(features ...object) []byte {
	return lo.Must(json.Marshal(object{"features": features}))
}

func parseFeatures(t *testing.T, previous []*Hazard, features ...object) []*Hazard {
	t.Helper()
	hazards, err := parseAlerts(encodeFeatures(features...), previous)
	require.NoError(t, err)
	return hazards
}

func listMessageIDs(hazards []*Hazard) []string {
	return lo.Map(hazards, func(hazard *Hazard, _ int) string { return hazard.MessageID })
}

func TestOnlyActualMessagesAreKept(t *testing.T) {
	hazards := parseFeatures(t, nil, createFeature("a", object{"status": "Test"}), createFeature("b", object{"status": "Exercise"}), createFeature("c", nil))

	require.Equal(t, []string{"c"}, listMessageIDs(hazards))
}

func TestHazardLastsUntilEndsElseExpires(t *testing.T) {
	for ends, expectedDuration := range map[any]time.Duration{
		nil:                         30 * time.Minute,
		"2026-06-10T10:00:00-04:00": 2 * time.Hour,
		"2026-06-10T08:10:00-04:00": 10 * time.Minute,
	} {
		require.Equal(t, noon.Add(expectedDuration), parseFeatures(t, nil, createFeature("a", object{"ends": ends}))[0].EndsAt)
	}
}

func TestFinalMessageRemovesItselfAndItsPredecessor(t *testing.T) {
	for name, overrides := range map[string]object{
		"messageType Cancel": {"messageType": "Cancel"},
		"urgency Past":       {"urgency": "Past"},
		"VTEC CAN":           {"parameters": createVTEC("CAN")},
		"VTEC EXP":           {"parameters": createVTEC("EXP")},
		"VTEC UPG":           {"parameters": createVTEC("UPG")},
	} {
		t.Run(name, func(t *testing.T) {
			overrides["references"] = createReferences("a")

			require.Empty(t, parseFeatures(t, nil, createFeature("a", nil), createFeature("b", overrides)))
		})
	}
}

func TestExpiredReferencesSupersede(t *testing.T) {
	parameters := object{"expiredReferences": []string{"sender,a,2026-06-10T07:00:00-04:00 sender,b,2026-06-10T07:30:00-04:00"}}

	hazards := parseFeatures(t, nil, createFeature("a", nil), createFeature("b", nil), createFeature("c", object{"parameters": parameters}))

	require.Equal(t, []string{"c"}, listMessageIDs(hazards))
}

func TestPartialCancellationKeepsTheContinuedPart(t *testing.T) {
	hazards := parseFeatures(t, nil,
		createFeature("new", object{"parameters": createVTEC("NEW")}),
		createFeature("continued", object{"parameters": createVTEC("CON"), "references": createReferences("new")}),
		createFeature("canceled", object{"parameters": createVTEC("CAN"), "references": createReferences("new")}),
	)

	require.Equal(t, []string{"continued"}, listMessageIDs(hazards))
	require.Equal(t, "KXYZ.TO.W.0007.2026", hazards[0].ID)
}

func TestChainOfUpdatesKeepsTheFirstID(t *testing.T) {
	hazards := parseFeatures(t, nil, createFeature("a", nil))
	hazards = parseFeatures(t, hazards, createFeature("b", object{"references": createReferences("a")}))
	hazards = parseFeatures(t, hazards, createFeature("c", object{"references": createReferences("b")}))
	hazards = parseFeatures(t, hazards, createFeature("c", object{"references": createReferences("b")}))

	require.Equal(t, "a", hazards[0].ID)
}

func TestWarningThatUpgradesAWatchIsANewHazard(t *testing.T) {
	watches := parseFeatures(t, nil, createFeature("watch", object{"event": "Tornado Watch"}))

	warnings := parseFeatures(t, watches, createFeature("warning", object{"references": createReferences("watch"), "parameters": createVTEC("NEW")}))

	require.Equal(t, "KXYZ.TO.W.0007.2026", warnings[0].ID)
}

func TestMalformedAlertDoesNotDiscardTheOthers(t *testing.T) {
	hazards, err := parseAlerts(encodeFeatures(createFeature("a", object{"expires": "soon"}), createFeature("b", nil)), nil)

	require.ErrorIs(t, err, feed.ErrIncomplete)
	require.Equal(t, []string{"b"}, listMessageIDs(hazards))
}

func TestOwnPolygonIsPreferredToZones(t *testing.T) {
	require.Empty(t, parseFeatures(t, nil, createFeature("a", nil))[0].ZoneLinks)
}

func TestUnusablePolygonFallsBackToZones(t *testing.T) {
	feature := createFeature("a", nil)
	feature["geometry"] = object{"type": "Polygon", "coordinates": "none"}

	require.Equal(t, []string{"/zones/county/VAC001"}, parseFeatures(t, nil, feature)[0].ZoneLinks)
}

func TestWarningsComeBeforeAnExtremeWatch(t *testing.T) {
	hazards := parseFeatures(t, nil,
		createFeature("advisory", object{"event": "Frost Advisory", "severity": "Unknown"}),
		createFeature("watch", object{"event": "Tornado Watch"}),
		createFeature("flood", object{"event": "Flash Flood Warning", "severity": "Severe"}),
		createFeature("tornado", nil),
	)

	require.Equal(t, []string{"tornado", "flood", "watch", "advisory"}, listMessageIDs(hazards))
}

func TestMotionIsConvertedFromKnotsAndFromItsOrigin(t *testing.T) {
	motion := parseMotion("2026-06-10T12:00:00-00:00...storm...270DEG...36KT...35.5,-97.5 35.1,-97.6")

	require.Equal(t, []geo.Point{{Lat: 35.5, Lng: -97.5}, {Lat: 35.1, Lng: -97.6}}, motion.Positions)
	require.Equal(t, 90.0, motion.HeadingDeg)
	require.InDelta(t, 18.52, motion.SpeedMps, 0.001)
	require.Equal(t, noon, motion.ObservedAt)
}

func TestUnreadableMotionKeepsTheAlert(t *testing.T) {
	parameters := object{"eventMotionDescription": []string{"2026-06-10T12:00:00Z...storm...270DEG...36KT...NaN,-97.5"}}

	require.Nil(t, parseFeatures(t, nil, createFeature("a", object{"parameters": parameters}))[0].Motion)
}

func FuzzParseAlerts(f *testing.F) {
	parameters := lo.Assign(createVTEC("NEW"), object{"eventMotionDescription": []string{"2026-06-10T12:00:00Z...storm...270DEG...36KT...38.2,-77.5"}})
	f.Add(encodeFeatures(createFeature("a", object{"parameters": parameters})))
	f.Fuzz(func(t *testing.T, body []byte) {
		hazards, _ := parseAlerts(body, nil)
		for _, hazard := range buildHazardIndex(hazards).hazards {
			_, err := json.Marshal([]any{hazard, hazard.ComputeTrack()})
			require.NoError(t, err)
		}
	})
}

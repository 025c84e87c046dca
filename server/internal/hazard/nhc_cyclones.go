package hazard

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"sync"
	"time"

	"github.com/paulmach/orb"
	"github.com/samber/lo"

	"porchlight.app/server/internal/area"
	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/geo"
)

const (
	maxCycloneListBytes   = 1 << 20
	maxCycloneCount       = 50
	metersPerSecondPerMph = 0.44704
	hurricaneWindKnots    = 64
	// The lifetime of a cyclone without forecast points. Advisories are 6 hours apart at most.
	defaultCycloneLifetime = 24 * time.Hour
)

var titleByClassification = map[string]string{
	"TD":  "Tropical Depression",
	"TS":  "Tropical Storm",
	"HU":  "Hurricane",
	"STD": "Subtropical Depression",
	"STS": "Subtropical Storm",
	"PTC": "Post-Tropical Cyclone",
	"PC":  "Potential Tropical Cyclone",
}

type cycloneRecord struct {
	ID               string
	Name             string
	Classification   string
	Intensity        json.Number // Knots.
	LatitudeNumeric  *float64
	LongitudeNumeric *float64
	MovementDir      float64 // Toward, unlike the direction in an NWS alert.
	MovementSpeed    float64 // Miles per hour, unlike the speed in an NWS alert.
	LastUpdate       time.Time
	TrackCone        struct{ KMZFile string }
	ForecastTrack    struct{ KMZFile string }
}

type cycloneReader struct {
	client *feed.Client
	url    string
}

// readCyclones returns the storms of CurrentStorms.json. A storm that fails keeps its entry in
// previous, and does not hold back the others.
func (r cycloneReader) readCyclones(ctx context.Context, previous []*Hazard) ([]*Hazard, error) {
	body, err := r.client.Fetch(ctx, r.url, maxCycloneListBytes)
	if err != nil {
		return nil, err
	}
	records, err := parseCycloneList(body)
	if err != nil {
		return nil, err
	}
	previousByID := lo.KeyBy(previous, func(cyclone *Hazard) string { return cyclone.ID })
	cyclones, failures := make([]*Hazard, len(records)), make([]error, len(records))
	var reads sync.WaitGroup
	for index, record := range records {
		reads.Go(func() { cyclones[index], failures[index] = r.readCyclone(ctx, record, previousByID) })
	}
	reads.Wait()

	cyclones = lo.Compact(cyclones)
	err = errors.Join(failures...)
	if hasNewData := len(lo.Without(cyclones, previous...)) > 0; err != nil && hasNewData {
		err = fmt.Errorf("%w: %w", feed.ErrIncomplete, err)
	}
	return cyclones, err
}

// On an error, readCyclone returns the previous entry, or else what it could read.
func (r cycloneReader) readCyclone(ctx context.Context, encoded json.RawMessage, previousByID map[string]*Hazard) (*Hazard, error) {
	record, err := parseCycloneRecord(encoded)
	previous := previousByID[record.ID]
	if err != nil {
		return previous, fmt.Errorf("parse storm %q: %w", record.ID, err)
	}
	cyclone := convertCyclone(record)
	if link := record.TrackCone.KMZFile; link != "" {
		if cyclone.Area, err = fetchKMZ(ctx, r, link, parseCone); err != nil {
			return cmp.Or(previous, cyclone), fmt.Errorf("read the cone of storm %q: %w", record.ID, err)
		}
	}
	if link := record.ForecastTrack.KMZFile; link != "" {
		if cyclone.Forecast, err = fetchKMZ(ctx, r, link, parseForecast); err != nil {
			// The new cone decides who is warned, so it is kept with the previous track.
			cyclone.Forecast = lo.FromPtr(previous).Forecast
			err = fmt.Errorf("read the track of storm %q: %w", record.ID, err)
		}
	}
	cyclone.EndsAt = lo.Latest(cyclone.EndsAt, lo.LastOrEmpty(cyclone.Forecast).At)
	return cyclone, err
}

func fetchKMZ[Result any](ctx context.Context, reader cycloneReader, link string, parse func([]byte) (Result, error)) (Result, error) {
	archive, err := reader.client.FetchLink(ctx, reader.url, link, maxKMZBytes)
	if err != nil {
		return lo.Empty[Result](), err
	}
	return parse(archive)
}

func parseCycloneList(body []byte) ([]json.RawMessage, error) {
	var list struct{ ActiveStorms []json.RawMessage }
	if err := json.Unmarshal(body, &list); err != nil {
		return nil, fmt.Errorf("parse cyclones: %w", err)
	}
	if list.ActiveStorms == nil {
		return nil, errors.New(`parse cyclones: the response has no "activeStorms" array`)
	}
	if len(list.ActiveStorms) > maxCycloneCount {
		return nil, fmt.Errorf("parse cyclones: activeStorms has %d items; the limit is %d", len(list.ActiveStorms), maxCycloneCount)
	}
	return list.ActiveStorms, nil
}

func parseCycloneRecord(encoded json.RawMessage) (cycloneRecord, error) {
	var record cycloneRecord
	if err := json.Unmarshal(encoded, &record); err != nil {
		return record, err
	}
	record.ID = cleanText(record.ID, maxIDLength)
	if record.ID == "" || record.LastUpdate.IsZero() || record.LatitudeNumeric == nil || record.LongitudeNumeric == nil {
		return record, errors.New("id, lastUpdate, latitudeNumeric and longitudeNumeric are required")
	}
	if !area.IsInDegrees(orb.Point{*record.LongitudeNumeric, *record.LatitudeNumeric}) {
		return record, area.ErrNotDegrees
	}
	return record, nil
}

func convertCyclone(record cycloneRecord) *Hazard {
	windKnots, _ := record.Intensity.Int64() // 0 if absent.
	return &Hazard{
		ID:         record.ID,
		Kind:       KindCone,
		Level:      LevelForecast,
		Severity:   lo.Ternary(windKnots >= hurricaneWindKnots, Extreme, Severe),
		Name:       cleanText(cmp.Or(titleByClassification[record.Classification], "Storm")+" "+record.Name, maxNameLength),
		IssuedBy:   "National Hurricane Center",
		StartsAt:   record.LastUpdate.UTC(),
		EndsAt:     record.LastUpdate.UTC().Add(defaultCycloneLifetime),
		MaxWindMps: float64(windKnots) * metersPerSecondPerKnot,
		Motion: &Motion{
			Positions:  []geo.Point{{Lat: *record.LatitudeNumeric, Lng: math.Remainder(*record.LongitudeNumeric, 360)}},
			HeadingDeg: record.MovementDir,
			SpeedMps:   record.MovementSpeed * metersPerSecondPerMph,
			ObservedAt: record.LastUpdate.UTC(),
		},
	}
}

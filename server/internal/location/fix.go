// Package location stores pings and derives each user's latest position and status from them.
package location

import (
	"math"
	"time"

	"porchlight.app/server/internal/geo"
)

const (
	// RetentionPeriod is how long pings are kept.
	RetentionPeriod = 30 * 24 * time.Hour
	// A ping further ahead would hold the pin in place until the real time caught up with it.
	maxClockSkew = 2 * time.Minute
	// An airliner with a strong tailwind.
	maxSpeedMps = 350
	// The coarsest cell tower fixes have a radius of about 35 km.
	maxAccuracyM = 100_000
)

// Ping is a position as a phone reports it. A negative speed, heading or battery is unknown.
type Ping struct {
	geo.Point
	At         time.Time
	AccuracyM  float64
	SpeedMps   float64
	HeadingDeg float64
	Battery    int
}

// Fix is a valid Ping. A nil field is unknown.
type Fix struct {
	geo.Point
	At         time.Time
	AccuracyM  float64
	SpeedMps   *float64
	HeadingDeg *float64
	Battery    *int // Percent.
}

// RejectionCode is the reason why a Ping is invalid.
type RejectionCode string

// The rejection codes.
const (
	Malformed       RejectionCode = "malformed"
	InvalidPosition RejectionCode = "invalid_position"
	InvalidAccuracy RejectionCode = "invalid_accuracy"
	InFuture        RejectionCode = "in_future"
	Expired         RejectionCode = "expired"
)

// Rejection identifies an invalid Ping of an upload.
type Rejection struct {
	Index int
	Code  RejectionCode
}

func validatePings(pings []Ping, now time.Time) (fixes []Fix, rejections []Rejection) {
	for index, ping := range pings {
		if code, isRejected := findRejectionCode(ping, now); isRejected {
			rejections = append(rejections, Rejection{Index: index, Code: code})
			continue
		}
		fixes = append(fixes, Fix{
			Point: ping.Point,
			// PostgreSQL keeps microseconds, and a repeated ping must equal its stored copy.
			At:         ping.At.UTC().Truncate(time.Microsecond),
			AccuracyM:  ping.AccuracyM,
			SpeedMps:   toMeasurement(ping.SpeedMps, maxSpeedMps),
			HeadingDeg: toMeasurement(ping.HeadingDeg, 360),
			Battery:    toMeasurement(ping.Battery, 100),
		})
	}
	return fixes, rejections
}

// The range checks are false for NaN.
func findRejectionCode(ping Ping, now time.Time) (code RejectionCode, isRejected bool) {
	hasValidPosition := math.Abs(ping.Lat) <= 90 && math.Abs(ping.Lng) <= 180
	hasValidAccuracy := ping.AccuracyM >= 0 && ping.AccuracyM <= maxAccuracyM
	switch {
	case ping.At.IsZero():
		return Malformed, true
	case !hasValidPosition:
		return InvalidPosition, true
	case !hasValidAccuracy:
		return InvalidAccuracy, true
	case ping.At.Sub(now) > maxClockSkew:
		return InFuture, true
	case now.Sub(ping.At) > RetentionPeriod:
		return Expired, true
	default:
		return "", false
	}
}

func toMeasurement[T int | float64](value, maxValue T) *T {
	if value < 0 || value > maxValue {
		return nil
	}
	return &value
}

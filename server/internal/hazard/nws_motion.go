package hazard

import (
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"

	"porchlight.app/server/internal/geo"
)

const metersPerSecondPerKnot = 1852.0 / 3600

var motionPattern = regexp.MustCompile(`^(\S+?)\.\.\..*\.\.\.(\d{1,3})DEG\.\.\.(\d{1,3})KT\.\.\.(\S.*)$`)

// parseMotion reads "2023-08-14T20:18:00-00:00...storm...240DEG...20KT...38.77,-77.15", in which
// the direction is the one that the storm comes from. It returns nil for any other form.
func parseMotion(description string) *Motion {
	match := motionPattern.FindStringSubmatch(strings.TrimSpace(description))
	if match == nil {
		return nil
	}
	observedAt, err := time.Parse(time.RFC3339, match[1])
	if err != nil {
		return nil
	}
	fromDeg, _ := strconv.Atoi(match[2])
	speedKnots, _ := strconv.Atoi(match[3])
	motion := &Motion{
		HeadingDeg: float64((fromDeg + 180) % 360),
		SpeedMps:   float64(speedKnots) * metersPerSecondPerKnot,
		ObservedAt: observedAt.UTC(),
	}
	for tuple := range strings.FieldsSeq(match[4]) {
		lat, lng, err := parseNumberPair(tuple)
		if isValid := err == nil && math.Abs(lat) <= 90 && math.Abs(lng) <= 180; !isValid {
			return nil
		}
		motion.Positions = append(motion.Positions, geo.Point{Lat: lat, Lng: lng})
	}
	return motion
}

// parseNumberPair reads the first two numbers of a comma-separated tuple.
func parseNumberPair(tuple string) (first, second float64, err error) {
	firstText, remainder, _ := strings.Cut(tuple, ",")
	secondText, _, _ := strings.Cut(remainder, ",")
	if first, err = strconv.ParseFloat(firstText, 64); err == nil {
		second, err = strconv.ParseFloat(secondText, 64)
	}
	return first, second, err
}

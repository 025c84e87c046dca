package location

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porchlight.app/server/internal/geo"
)

var (
	origin    = geo.Point{Lat: 38.9, Lng: -77.03}
	startTime = time.Date(2026, time.June, 10, 12, 0, 0, 0, time.UTC)
)

func newFix(offsetS int, northM, speedMps float64) Fix {
	return Fix{
		Point:     geo.ComputeDestination(origin, 0, northM),
		At:        startTime.Add(time.Duration(offsetS) * time.Second),
		AccuracyM: 10,
		SpeedMps:  toMeasurement(speedMps, maxSpeedMps),
	}
}

func TestDrivingRule(t *testing.T) {
	testCases := map[string]struct {
		intervalS int
		speedsMps []float64
		expected  bool
	}{
		"starts after 60 s above 7 m/s":        {30, []float64{12, 12, 12}, true},
		"does not start after 58 s":            {29, []float64{12, 12, 12}, false},
		"does not start at exactly 7 m/s":      {30, []float64{7, 7, 7}, false},
		"restarts the 60 s after a slow fix":   {30, []float64{12, 3, 12, 12}, false},
		"counts across an unknown speed":       {30, []float64{12, -1, 12}, true},
		"continues through an unknown speed":   {60, []float64{12, 12, -1}, true},
		"continues through 2 min at a light":   {60, []float64{12, 12, 0, 0, 0}, true},
		"ends after 3 min at or below 7 m/s":   {60, []float64{12, 12, 0, 7, 0, 0}, false},
		"ends after 3 min of unknown speed":    {60, []float64{12, 12, -1, -1, -1, -1}, false},
		"restarts the 3 min after a fast fix":  {60, []float64{12, 12, 0, 0, 12, 0, 0, 0}, true},
		"does not span a gap of over 15 min":   {901, []float64{12, 12}, false},
		"needs another 60 s once it has ended": {60, []float64{12, 12, -1, -1, -1, -1, 12}, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			fixes := lo.Map(testCase.speedsMps, func(speedMps float64, index int) Fix {
				return newFix(index*testCase.intervalS, 0, speedMps)
			})

			state, _ := applyFixes(nil, fixes)

			require.Equal(t, testCase.expected, state.IsDriving)
		})
	}
}

func TestOutlierFilter(t *testing.T) {
	testCases := map[string]struct {
		offsetsM        []float64 // 10 s apart.
		expectedIndexes []int
	}{
		"ignores a 40 km jump":              {[]float64{0, 40_000, 0}, []int{0, 2}},
		"recovers from a bad first fix":     {[]float64{40_000, 0, 0, 0}, []int{0, 2, 3}},
		"keeps a steady 80 m/s":             {[]float64{0, 800, 1600, 2400}, []int{0, 1, 2, 3}},
		"ignores two jumps that disagree":   {[]float64{0, 40_000, -40_000}, []int{0}},
		"forgets a jump after a normal fix": {[]float64{0, 40_000, 0, 40_000}, []int{0, 2}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			fixes := lo.Map(testCase.offsetsM, func(northM float64, index int) Fix { return newFix(index*10, northM, 0) })

			state, accepted := applyFixes(nil, fixes)

			expected := lo.Map(testCase.expectedIndexes, func(index, _ int) Fix { return fixes[index] })
			require.Equal(t, expected, accepted)
			require.Equal(t, lo.LastOrEmpty(expected), state.Fix)
		})
	}
}

func TestRepeatedUploadLeavesLatestFixUnchanged(t *testing.T) {
	generateFix := rapid.Custom(func(t *rapid.T) Fix {
		return newFix(
			rapid.IntRange(0, 300).Draw(t, "offsetS"),
			rapid.SampledFrom([]float64{0, 100, 40_000, -40_000}).Draw(t, "northM"),
			rapid.SampledFrom([]float64{-1, 0, 12}).Draw(t, "speedMps"),
		)
	})
	rapid.Check(t, func(t *rapid.T) {
		fixes := rapid.SliceOfN(generateFix, 1, 12).Draw(t, "fixes")
		expected, _ := applyFixes(nil, fixes)

		actual, _ := applyFixes(&expected, fixes)

		require.Equal(t, expected, actual)
	})
}

//go:build realdata

package insight

import (
	"compress/gzip"
	"encoding/csv"
	"os"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/location"
	"porchlight.app/server/internal/realdata"
)

const (
	// A stay and a labelled stop match if they share half of the shortest stop.
	minOverlap = 5 * time.Minute
	// The recording is not continuous, and a label says nothing of the time between two sessions.
	maxLabelGap = time.Hour
)

type labelledStop struct {
	first, last location.Fix
	extentM     float64 // The greatest distance from the first fix.
}

func (s labelledStop) getDuration() time.Duration { return s.last.At.Sub(s.first.At) }

func (s labelledStop) computeOverlap(detected stay) time.Duration {
	return max(0, lo.Earliest(s.last.At, detected.endedAt).Sub(lo.Latest(s.first.At, detected.startedAt)))
}

func readDiary(t *testing.T) (fixes []location.Fix, stops []labelledStop) {
	file, err := os.Open(realdata.ResolvePath(t, "mobility", "ssi-utrecht1-2024.csv.gz"))
	require.NoError(t, err)
	defer file.Close()
	reader, err := gzip.NewReader(file)
	require.NoError(t, err)
	records, err := csv.NewReader(reader).ReadAll()
	require.NoError(t, err)

	wasStop := false
	for _, record := range records[1:] {
		at, err := time.Parse(time.RFC3339, record[1])
		require.NoError(t, err)
		fix := location.Fix{Point: realdata.ParsePoint(t, record[2], record[3]), At: at}
		isStop := record[4] == "TRUE"
		if isStop && wasStop && at.Sub(fixes[len(fixes)-1].At) <= maxLabelGap {
			stop := &stops[len(stops)-1]
			stop.last, stop.extentM = fix, max(stop.extentM, geo.ComputeDistanceM(stop.first.Point, fix.Point))
		} else if isStop {
			stops = append(stops, labelledStop{first: fix, last: fix})
		}
		fixes, wasStop = append(fixes, fix), isStop
	}
	return fixes, stops
}

func TestRealDataStaysMatchMostLabelledStops(t *testing.T) {
	fixes, stops := readDiary(t)
	longStops := lo.Filter(stops, func(stop labelledStop, _ int) bool { return stop.getDuration() > 10*time.Minute })

	stays := detectStays(fixes)

	foundCount := lo.CountBy(longStops, func(stop labelledStop) bool {
		overlap := lo.SumBy(stays, stop.computeOverlap)
		t.Logf("stop of %s over %.0f m: %s detected", stop.getDuration(), stop.extentM, overlap)
		return overlap >= minOverlap
	})
	correctCount := lo.CountBy(stays, func(detected stay) bool {
		return lo.SomeBy(stops, func(stop labelledStop) bool { return stop.computeOverlap(detected) >= minOverlap })
	})
	t.Logf("recall %d of %d stops; precision %d of %d stays", foundCount, len(longStops), correctCount, len(stays))
	require.GreaterOrEqual(t, float64(foundCount)/float64(len(longStops)), 0.8)
}

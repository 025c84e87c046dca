package crimecsv_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/crimecsv"
)

// buildFile has one row for each of values, which fill the columns named in header.
func buildFile(header string, values ...string) string {
	return header + ";lat;lng\n" + strings.Join(values, ";41.5;-87.5\n") + ";41.5;-87.5\n"
}

func readLocalTimes(t *testing.T, text string, options crimecsv.Options) []string {
	t.Helper()
	return lo.Map(requireExport(t, text, options).Incidents, func(incident crime.Incident, _ int) string {
		return incident.OccurredAt.Format("2006-01-02 15:04")
	})
}

func TestReadAcceptsTimestampSpellings(t *testing.T) {
	for _, value := range []string{
		"2023-07-14 21:05:00", "2023-07-14T21:05:00.000", "2023/07/14 09:05:00 PM", "20230714 21:05",
		"2023-07-15T02:05:00Z", "2023/07/15 02:05:00+00", "2023-07-14T22:05:00-04:00", "2023-07-15 02:05:00 UTC",
		"7/14/23 9:05 pm", "14/07/2023 21:05", "14.07.2023, 21:05", "14-Jul-23 21:05",
		"Jul 14, 2023 9:05PM", "Friday, July 14th, 2023 at 9:05 p.m.", "14 July 2023 21:05", "2023 Jul 14 09:05:00 PM",
	} {
		t.Run(value, func(t *testing.T) {
			assert.Equal(t, []string{"2023-07-14 21:05"}, readLocalTimes(t, buildFile("date", value), crimecsv.Options{}))
		})
	}
}

func TestReadInterpretsWholeColumn(t *testing.T) {
	for name, test := range map[string]struct {
		text     string
		expected []string
	}{
		"one day above 12 makes all dates day-first": {
			buildFile("date", "04/07/2023 10:00", "14/08/2023 10:00"), []string{"2023-07-04 10:00", "2023-08-14 10:00"},
		},
		"one day above 12 makes all dates month-first": {
			buildFile("date", "04/07/2023 10:00", "08/14/2023 10:00"), []string{"2023-04-07 10:00", "2023-08-14 10:00"},
		},
		"dates fall in one month": {
			buildFile("date", "04/07/2023 10:00", "05/07/2023 10:00"), []string{"2023-07-04 10:00", "2023-07-05 10:00"},
		},
		"12 AM and 12 PM": {
			buildFile("date", "2023-07-14 12:05 AM", "2023-07-14 12:05 PM"), []string{"2023-07-14 00:05", "2023-07-14 12:05"},
		},
		"time column of HHMM replaces midnight": {
			buildFile("date;time", "2023-07-14 12:00:00 AM;1", "2023-07-14 12:00:00 AM;2130"), []string{"2023-07-14 00:01", "2023-07-14 21:30"},
		},
		"time column of hours": {
			buildFile("date;time", "2023-07-14;1", "2023-07-14;23"), []string{"2023-07-14 01:00", "2023-07-14 23:00"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, readLocalTimes(t, test.text, crimecsv.Options{}))
		})
	}
}

func TestReadWarnsWhenBothDateOrdersFit(t *testing.T) {
	export := requireExport(t, buildFile("date", "04/07/2023 10:00", "05/07/2023 10:00"), crimecsv.Options{})

	assert.Equal(t, []string{"the dates fit both orders and were read as day-first; pass --date-order if their range is wrong"}, export.Warnings)
}

func TestDateOrderResolvesAmbiguousDate(t *testing.T) {
	actual := readLocalTimes(t, buildFile("date", "04/07/2023 10:00"), crimecsv.Options{DateOrder: crimecsv.DayFirst})

	assert.Equal(t, []string{"2023-07-04 10:00"}, actual)
}

func TestSourceTimeZoneOverridesOffset(t *testing.T) {
	actual := readLocalTimes(t, buildFile("date", "2023/07/14 21:05:00+00"), crimecsv.Options{SourceTimeZone: chicagoZone})

	assert.Equal(t, []string{"2023-07-14 21:05"}, actual)
}

func TestSourceTimeZoneAppliesWithoutOffset(t *testing.T) {
	actual := readLocalTimes(t, buildFile("date", "2023/07/14 21:05:00"), crimecsv.Options{SourceTimeZone: time.UTC})

	assert.Equal(t, []string{"2023-07-14 16:05"}, actual)
}

// buildDayWithQuietHours has 600 rows marked as UTC, and none in the four hours before firstHour.
func buildDayWithQuietHours(firstHour int) []string {
	return lo.Times(600, func(index int) string { return fmt.Sprintf("2023-07-14 %02d:30+00", (firstHour+index%20)%24) })
}

func TestLocalTimesMarkedAsUTCAreReadAsLocal(t *testing.T) {
	actual := readLocalTimes(t, buildFile("date", buildDayWithQuietHours(7)...), crimecsv.Options{})

	assert.Equal(t, "2023-07-14 07:30", actual[0])
}

func TestCorrectUTCTimesAreConverted(t *testing.T) {
	actual := readLocalTimes(t, buildFile("date", buildDayWithQuietHours(12)...), crimecsv.Options{})

	assert.Equal(t, "2023-07-14 07:30", actual[0])
}

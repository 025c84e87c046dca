package crimecsv_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/crimecsv"
)

func TestReadSkipsRowAndCountsReason(t *testing.T) {
	for row, expectedReason := range map[string]crimecsv.SkipReason{
		"A1,07/14/2023 10:00,THEFT,41.5,-87.5":         crimecsv.SkipRepeatedID,
		"A2,07/14/2023 10:00,NON - CRIMINAL,41.5,-87":  crimecsv.SkipNonCrime,
		"A2,07/14/2023 10:00,Lost Property,41.5,-87":   crimecsv.SkipNonCrime,
		"A2,07/14/2023 10:00,THEFT,,":                  crimecsv.SkipBlankCoordinates,
		"A2,07/14/2023 10:00,THEFT,NaN,-87.5":          crimecsv.SkipBlankCoordinates,
		"A2,07/14/2023 10:00,THEFT,1.5E-06,-2.5E-06":   crimecsv.SkipZeroCoordinates,
		"A2,07/14/2023 10:00,THEFT,-1,-1":              crimecsv.SkipZeroCoordinates,
		"A2,07/14/2023 10:00,THEFT,91,-87.5":           crimecsv.SkipNotDegrees,
		"A2,,THEFT,41.5,-87.5":                         crimecsv.SkipBlankDate,
		"A2,07/14/2023,THEFT,41.5,-87.5":               crimecsv.SkipNoTimeOfDay,
		"A2,07/14/2033 10:00,THEFT,41.5,-87.5":         crimecsv.SkipFutureDate,
		"A2,02/30/2023 10:00,THEFT,41.5,-87.5":         crimecsv.SkipUnreadableDate,
		"A2,07/14/2023 25:00,THEFT,41.5,-87.5":         crimecsv.SkipUnreadableDate,
		"A2,07/14/2023 10:00,THEFT,40,41.5,-87.5":      crimecsv.SkipMalformedRow,
		"A2,07/14/2023 10:00,5\" KNIFE,41.5,-87.5":     crimecsv.SkipMalformedRow,
		"A2,07/14/2023 10:00,INTERRUPTED DOWNLOAD,41.": crimecsv.SkipMalformedRow,
	} {
		t.Run(row, func(t *testing.T) {
			export := requireExport(t, chicagoFile+row, crimecsv.Options{})

			require.Len(t, export.Skips, 1)
			assert.Equal(t, expectedReason, export.Skips[0].Reason)
			assert.Len(t, export.Incidents, 1)
		})
	}
}

func TestReadKeepsFirstUsableRowOfCase(t *testing.T) {
	text := chicagoHeader + "A1,07/14/2023 10:00,THEFT,,\nA1,07/14/2023 10:00,ARSON,41.5,-87.5\nA1,07/14/2023 10:00,FRAUD,41.5,-87.5\n"

	incidents := requireExport(t, text, crimecsv.Options{}).Incidents

	require.Len(t, incidents, 1)
	assert.Equal(t, "Arson", incidents[0].Type)
}

func TestReadDoesNotMergeBlankOrRoundedIDs(t *testing.T) {
	for _, caseID := range []string{"", "2.02008E+11"} {
		text := chicagoHeader + strings.Repeat(strings.Replace(chicagoRow, "A1", caseID, 1), 2)

		assert.Len(t, requireExport(t, text, crimecsv.Options{}).Incidents, 2)
	}
}

func TestReadRefusesFileWithCause(t *testing.T) {
	for name, test := range map[string]struct{ text, expected string }{
		"empty":            {"", "the file has no CSV rows"},
		"header only":      {chicagoHeader, "the file has a header but no data rows"},
		"workbook":         {"PK\x03\x04", "the file is a workbook or a ZIP archive"},
		"gzip":             {"\x1f\x8b\x08\x00", "the file is not text"},
		"unknown header":   {"Title\nWhen,North,lng\n1,2,3\n", "pass --date-column, --lat-column with names from it: When, North, lng"},
		"state plane feet": {"date,lat,lng\n2023-07-14 10:00,1030000,884000\n", `coordinates not in degrees of latitude and longitude in 1 of 1 rows (first at line 2, lat "1030000", lng "884000")`},
		"month only":       {buildFile("date", "2024-01"), `no time of day in 1 of 1 rows (first at line 2, date "2024-01")`},
		"all at midnight":  {buildFile("date", "2023-07-14 00:00", "2023-07-15 00:00"), "no time of day: every incident is at midnight"},
		"midnight in UTC":  {buildFile("date", "2023-07-14 05:00Z", "2023-01-15 06:00Z"), "no time of day: every incident is at midnight"},
		"ambiguous dates":  {buildFile("date", "04/07/2023 10:00", "05/08/2023 10:00"), `date "04/07/2023" is ambiguous; pass --date-order`},
		"no usable row":    {chicagoHeader + "A1,07/14/2023 10:00,THEFT,,\n", "blank coordinates in 1 of 1 rows"},
		"unclosed quote":   {chicagoHeader + "\"" + chicagoRow + chicagoRow, "record on line 2"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := readText(test.text, crimecsv.Options{})

			assert.ErrorContains(t, err, test.expected)
		})
	}
}

func TestReadRefusesNamedColumnThatIsMissing(t *testing.T) {
	_, err := readText(chicagoFile, crimecsv.Options{Columns: crimecsv.Columns{Time: "Hour"}})

	assert.EqualError(t, err, `--time-column "Hour" is not in the header: Case Number, Date, Primary Type, Latitude, Longitude`)
}

func TestRefusalNamesFormatErrorDespiteMoreNonCrimes(t *testing.T) {
	text := chicagoHeader + strings.Repeat("A1,45121.5,SICK ASSIST,41.5,-87.5\n", 2) + "A2,45121.5,THEFT,41.5,-87.5\n"

	_, err := readText(text, crimecsv.Options{})

	assert.EqualError(t, err, `no time of day in 1 of 3 rows (first at line 4, Date "45121.5")`)
}

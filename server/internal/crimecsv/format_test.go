package crimecsv_test

import (
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/crimecsv"
	"porchlight.app/server/internal/geo"
	"porchlight.app/server/internal/timezone"
)

const (
	chicagoHeader = "Case Number,Date,Primary Type,Latitude,Longitude\n"
	chicagoRow    = "A1,07/14/2023 09:05:00 PM,CAFÉ THEFT,41.5,-87.25\n"
	chicagoFile   = chicagoHeader + chicagoRow
)

var chicagoZone = lo.Must(timezone.Load("America/Chicago"))

func readText(text string, options crimecsv.Options) (*crimecsv.Export, error) {
	options.TimeZone, options.Now = chicagoZone, time.Date(2026, time.June, 1, 0, 0, 0, 0, time.UTC)
	return crimecsv.Read(strings.NewReader(text), options)
}

func requireExport(t *testing.T, text string, options crimecsv.Options) *crimecsv.Export {
	t.Helper()
	export, err := readText(text, options)
	require.NoError(t, err)
	return export
}

func TestReadIgnoresHowFileWasSaved(t *testing.T) {
	expected := []crime.Incident{{
		Point:      geo.Point{Lat: 41.5, Lng: -87.25},
		OccurredAt: time.Date(2023, time.July, 14, 21, 5, 0, 0, chicagoZone),
		Type:       "Café theft",
	}}
	for name, text := range map[string]string{
		"as published":         chicagoFile,
		"semicolons":           strings.ReplaceAll(chicagoFile, ",", ";"),
		"tabs":                 strings.ReplaceAll(chicagoFile, ",", "\t"),
		"decimal commas":       strings.NewReplacer(",", ";", ".", ",").Replace(chicagoFile),
		"spaces around values": strings.ReplaceAll(chicagoFile, ",", " , "),
		"typographic minus":    strings.ReplaceAll(chicagoFile, "-", "−"),
		"other header case":    "case_number,DATE,primary_type,latitude,LONGITUDE\n" + chicagoRow,
		"title rows":           "sep=,\nCrimes, \"2023\" export\n\n" + chicagoFile,
		"empty rows":           chicagoHeader + "\n,,,,\n  \n" + chicagoRow + ",,,,\n",
		"trailing separator":   strings.ReplaceAll(chicagoFile, "\n", ",\n"),
		"CRLF":                 strings.ReplaceAll(chicagoFile, "\n", "\r\n"),
		"CR":                   strings.ReplaceAll(chicagoFile, "\n", "\r"),
		"byte order mark":      "\uFEFF" + chicagoFile,
		"UTF-16":               lo.Must(unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(chicagoFile)),
		"Windows-1252":         lo.Must(charmap.Windows1252.NewEncoder().String(chicagoFile)),
	} {
		t.Run(name, func(t *testing.T) {
			export := requireExport(t, text, crimecsv.Options{})

			assert.Equal(t, expected, export.Incidents)
			assert.Empty(t, export.Skips)
		})
	}
}

func TestReadUsesNamedColumns(t *testing.T) {
	text := "Nr;Tag;Uhrzeit;Delikt;Breite;Länge\n1;14.07.2023;21:05;Raub;47,5;9,5\n1;14.07.2023;21:05;Raub;47,5;9,5\n"
	columns := crimecsv.Columns{ID: "nr", Date: "tag", Time: "uhrzeit", Type: "delikt", Lat: "breite", Lng: "länge"}

	actual := requireExport(t, text, crimecsv.Options{Columns: columns}).Incidents

	expected := crime.Incident{Point: geo.Point{Lat: 47.5, Lng: 9.5}, OccurredAt: time.Date(2023, time.July, 14, 21, 5, 0, 0, chicagoZone), Type: "Raub"}
	assert.Equal(t, []crime.Incident{expected}, actual)
}

func TestReadFormatsTypeForUsers(t *testing.T) {
	for value, expected := range map[string]string{
		"THEFT F/AUTO":               "Theft from auto",
		"ASSAULT W/DANGEROUS WEAPON": "Assault with dangerous weapon",
		"public-disorder":            "Public disorder",
		"ACCIDENT - HIT AND RUN":     "Accident - hit and run",
		"ARSON\x00":                  "Arson",
		"":                           "Unspecified",
	} {
		export := requireExport(t, strings.Replace(chicagoFile, "CAFÉ THEFT", value, 1), crimecsv.Options{})

		assert.Equal(t, expected, export.Incidents[0].Type)
	}
}

func FuzzRead(f *testing.F) {
	f.Add(chicagoFile)
	f.Add("date;time;lat;lng\n14.07.2023;2105;41,5;-87,25\n")
	f.Fuzz(func(t *testing.T, text string) {
		export, err := readText(text, crimecsv.Options{})
		if err != nil {
			return
		}
		skippedCount := lo.SumBy(export.Skips, func(skip crimecsv.Skip) int { return skip.RowCount })
		assert.Equal(t, export.RowCount, len(export.Incidents)+skippedCount)
		for _, incident := range export.Incidents {
			assert.True(t, geo.Bounds{South: -90, West: -180, North: 90, East: 180}.Contains(incident.Point))
		}
	})
}

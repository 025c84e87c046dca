package main

import (
	"cmp"
	"compress/gzip"
	"context"
	"fmt"
	"io"
	"net/http"
	"os"
	"strings"
	"time"

	"github.com/samber/lo"
	"github.com/spf13/cobra"

	"porchlight.app/server/internal/crime"
	"porchlight.app/server/internal/crimecsv"
	"porchlight.app/server/internal/region"
	"porchlight.app/server/internal/timezone"
)

const crimeReadTimeout = 30 * time.Minute

type crimeFlags struct {
	regionFlags
	columns        crimecsv.Columns
	sourceTimeZone string
	dateOrder      string
}

func newImportCrimeCommand() *cobra.Command {
	var flags crimeFlags
	command := &cobra.Command{
		Use:   "crime --region NAME --time-zone ZONE FILE_OR_URL",
		Short: "Replace a region's incidents with a police export (.csv or .csv.gz)",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return importCrime(command, flags, arguments[0])
		},
	}
	flags.addTo(command)
	flagSet := command.Flags()
	flagSet.StringVar(&flags.columns.ID, "id-column", "", "the `COLUMN` of the case ID; rows that share one count once")
	flagSet.StringVar(&flags.columns.Date, "date-column", "", "the `COLUMN` of the date, or of the date and time")
	flagSet.StringVar(&flags.columns.Time, "time-column", "", "the `COLUMN` of the time of day, if it is separate")
	flagSet.StringVar(&flags.columns.Type, "type-column", "", "the `COLUMN` of the offense")
	flagSet.StringVar(&flags.columns.Lat, "lat-column", "", "the `COLUMN` of the latitude in degrees")
	flagSet.StringVar(&flags.columns.Lng, "lng-column", "", "the `COLUMN` of the longitude in degrees")
	flagSet.StringVar(&flags.sourceTimeZone, "source-time-zone", "", "the `ZONE` of the file's times; overrides their offsets")
	flagSet.StringVar(&flags.dateOrder, "date-order", "", "the `ORDER` of dates such as 04/07/2023: month-first or day-first (default: inferred)")
	return command
}

func importCrime(command *cobra.Command, flags crimeFlags, source string) error {
	identity, err := region.ParseIdentity(flags.name, flags.timeZone)
	if err != nil {
		return err
	}
	options := crimecsv.Options{Columns: flags.columns, TimeZone: identity.TimeZone, DateOrder: crimecsv.DateOrder(flags.dateOrder), Now: time.Now()}
	if flags.sourceTimeZone != "" {
		if options.SourceTimeZone, err = timezone.Load(flags.sourceTimeZone); err != nil {
			return fmt.Errorf("--source-time-zone: %w", err)
		}
	}
	db, err := openMigratedDatabase(command.Context())
	if err != nil {
		return err
	}
	defer db.Close()
	export, err := readCrimeExport(command, source, options)
	if err != nil {
		return fmt.Errorf("nothing was imported: %w", err)
	}
	command.PrintErrln("Storing…")
	if err := region.NewStore(db).ReplaceIncidents(command.Context(), identity, export.Incidents); err != nil {
		return err
	}
	printCrimeSummary(command, identity, export)
	return nil
}

func readCrimeExport(command *cobra.Command, source string, options crimecsv.Options) (*crimecsv.Export, error) {
	ctx, cancel := context.WithTimeout(command.Context(), crimeReadTimeout)
	defer cancel()
	body, err := openFileOrURL(ctx, source)
	if err != nil {
		return nil, err
	}
	defer body.Close()
	progress := newProgressBar(command, -1)
	defer progress.Close()
	reader := io.TeeReader(body, progress)
	if path, _, _ := strings.Cut(source, "?"); strings.HasSuffix(strings.ToLower(path), ".gz") {
		if reader, err = gzip.NewReader(reader); err != nil {
			return nil, fmt.Errorf("decompress the file: %w", err)
		}
	}
	return crimecsv.Read(reader, options)
}

// Unlike feed.Client, this follows redirects to other hosts, which portals use for downloads.
func openFileOrURL(ctx context.Context, source string) (io.ReadCloser, error) {
	if !strings.HasPrefix(source, "http://") && !strings.HasPrefix(source, "https://") {
		return os.Open(source)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, source, nil)
	if err != nil {
		return nil, err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	if response.StatusCode != http.StatusOK {
		response.Body.Close()
		return nil, fmt.Errorf("the download has HTTP status %s", response.Status)
	}
	return response.Body, nil
}

func printCrimeSummary(command *cobra.Command, identity region.Identity, export *crimecsv.Export) {
	const timeLayout = "2006-01-02 15:04 MST"
	times := lo.Map(export.Incidents, func(incident crime.Incident, _ int) time.Time { return incident.OccurredAt })
	command.Printf("Imported %d incidents from %d rows into %s.\n", len(export.Incidents), export.RowCount, identity.Name)
	command.Printf("Format: %s (%s)\n", cmp.Or(export.PortalName, "custom"), strings.Join(export.ColumnNames, ", "))
	command.Printf("Dates: %s to %s\n", lo.Earliest(times...).Format(timeLayout), lo.Latest(times...).Format(timeLayout))
	for _, skip := range export.Skips {
		command.Printf("Skipped %d: %s (first at %s)\n", skip.RowCount, skip.Reason, skip.Example)
	}
	for _, warning := range export.Warnings {
		command.Printf("Warning: %s.\n", warning)
	}
	command.Println(reloadNotice)
}

package main

import (
	"errors"
	"fmt"
	"os"
	"slices"
	"strings"

	"github.com/samber/lo"
	"github.com/spf13/cobra"

	"porchlight.app/server/internal/evacuation"
)

const maxZoneFileBytes = 512 << 20

func newImportEvacuationZonesCommand() *cobra.Command {
	var source, zoneProperty string
	command := &cobra.Command{
		Use:     "evacuation-zones --source NAME --zone-property P FILE",
		Short:   "Replace one publisher's evacuation zones with those of a GeoJSON file",
		Example: "  porchlight import evacuation-zones --source florida --zone-property EZone zones.geojson",
		Args:    cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			source, zoneProperty = strings.TrimSpace(source), strings.TrimSpace(zoneProperty)
			if source == "" || zoneProperty == "" {
				return errors.New("--source and --zone-property are required")
			}
			file, err := readZoneFile(arguments[0], zoneProperty)
			if err != nil {
				return fmt.Errorf("import %s: %w", arguments[0], err)
			}
			db, err := openMigratedDatabase(command.Context())
			if err != nil {
				return err
			}
			defer db.Close()
			if err := evacuation.ReplaceZones(command.Context(), db, source, file.Zones); err != nil {
				return err
			}
			printZoneSummary(command, source, file)
			return nil
		},
	}
	command.Flags().StringVar(&source, "source", "", "name of the publisher; importing it again replaces its zones")
	command.Flags().StringVar(&zoneProperty, "zone-property", "", "feature property that holds the zone's name")
	return command
}

func readZoneFile(path, zoneProperty string) (evacuation.ZoneFile, error) {
	file, err := os.Open(path)
	if err != nil {
		return evacuation.ZoneFile{}, err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return evacuation.ZoneFile{}, err
	}
	if info.Size() > maxZoneFileBytes {
		return evacuation.ZoneFile{}, fmt.Errorf("the file has %d bytes; the limit is %d, so import it in parts with separate sources", info.Size(), maxZoneFileBytes)
	}
	return evacuation.ParseZoneFile(file, zoneProperty)
}

func printZoneSummary(command *cobra.Command, source string, file evacuation.ZoneFile) {
	names := lo.Uniq(lo.Map(file.Zones, func(zone evacuation.Zone, _ int) string { return zone.Name }))
	slices.Sort(names)
	command.Printf("Imported %d features from source %q. Zones: %s\n", len(file.Zones), source, lo.Ellipsis(strings.Join(names, ", "), 200))
	if file.UnzonedCount > 0 {
		command.Printf("Skipped %d without a zone (blank, 0, None or N/A).\n", file.UnzonedCount)
	}
	if file.NoPolygonCount > 0 {
		command.Printf("Skipped %d without a polygon.\n", file.NoPolygonCount)
	}
}

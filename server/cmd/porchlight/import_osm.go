package main

import (
	"os"

	"github.com/samber/lo"
	"github.com/spf13/cobra"

	"porchlight.app/server/internal/geocoding"
	"porchlight.app/server/internal/osmfile"
	"porchlight.app/server/internal/region"
)

func newImportOSMCommand() *cobra.Command {
	var flags regionFlags
	command := &cobra.Command{
		Use:   "osm --region NAME --time-zone ZONE FILE",
		Short: "Replace a region's roads and places with an OpenStreetMap extract (.osm.pbf or .osm)",
		Args:  cobra.ExactArgs(1),
		RunE:  func(command *cobra.Command, arguments []string) error { return importOSM(command, flags, arguments[0]) },
	}
	flags.addTo(command)
	return command
}

func importOSM(command *cobra.Command, flags regionFlags, path string) error {
	identity, err := region.ParseIdentity(flags.name, flags.timeZone)
	if err != nil {
		return err
	}
	db, err := openMigratedDatabase(command.Context())
	if err != nil {
		return err
	}
	defer db.Close()
	extract, err := readOSMExtract(command, path)
	if err != nil {
		return err
	}
	command.PrintErrln("Storing…")
	if err := region.NewStore(db).ReplaceRoads(command.Context(), identity, extract.Network, extract.Entries); err != nil {
		return err
	}

	command.Printf("Imported into %s:\n", identity.Name)
	command.Printf("%9d roads\n", len(extract.Network.Ways))
	command.Printf("%9d turn restrictions\n", len(extract.Network.Restrictions))
	command.Printf("%9d addresses\n", lo.CountBy(extract.Entries, func(entry geocoding.Entry) bool { return entry.HouseNumber != "" }))
	command.Printf("%9d named places\n", lo.CountBy(extract.Entries, func(entry geocoding.Entry) bool { return entry.Name != "" }))
	if extract.IncompleteWayCount > 0 {
		command.Printf("Roads cut at nodes that the file lacks: %d\n", extract.IncompleteWayCount)
	}
	command.Println(reloadNotice)
	return nil
}

func readOSMExtract(command *cobra.Command, path string) (osmfile.Extract, error) {
	info, err := os.Stat(path)
	if err != nil {
		return osmfile.Extract{}, err
	}
	progress := newProgressBar(command, info.Size()*int64(osmfile.PassCount))
	defer progress.Close()
	return osmfile.Read(command.Context(), path, progress)
}

package main

import (
	"github.com/spf13/cobra"

	"porchlight.app/server/internal/region"
)

func newRegionCommand() *cobra.Command {
	command := &cobra.Command{Use: "region", Short: "Manage imported regions"}
	command.AddCommand(
		&cobra.Command{Use: "list", Short: "Print the name of each region", Args: cobra.NoArgs, RunE: listRegions},
		&cobra.Command{Use: "delete NAME", Short: "Delete a region's roads, places and incidents", Args: cobra.ExactArgs(1), RunE: deleteRegion},
	)
	return command
}

func listRegions(command *cobra.Command, _ []string) error {
	db, err := openMigratedDatabase(command.Context())
	if err != nil {
		return err
	}
	defer db.Close()
	names, err := region.NewStore(db).ListNames(command.Context())
	for _, name := range names {
		command.Println(name)
	}
	return err
}

func deleteRegion(command *cobra.Command, arguments []string) error {
	db, err := openMigratedDatabase(command.Context())
	if err != nil {
		return err
	}
	defer db.Close()
	if err := region.NewStore(db).DeleteRegion(command.Context(), arguments[0]); err != nil {
		return err
	}
	command.Printf("Deleted %s.\n", arguments[0])
	return nil
}

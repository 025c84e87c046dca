package main

import "github.com/spf13/cobra"

func newImportEvacuationZonesCommand() *cobra.Command {
	return &cobra.Command{Use: "evacuation-zones"}
}

package main

import "github.com/spf13/cobra"

func newImportOSMCommand() *cobra.Command {
	return &cobra.Command{Use: "osm"}
}

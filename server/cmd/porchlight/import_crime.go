package main

import "github.com/spf13/cobra"

func newImportCrimeCommand() *cobra.Command {
	return &cobra.Command{Use: "crime"}
}

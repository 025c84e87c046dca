// Command porchlight runs and administers the Porchlight server.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{Use: "porchlight", Short: "The Porchlight server", SilenceUsage: true}
	root.SetOut(os.Stdout) // Println writes to standard error by default.
	importCommand := &cobra.Command{Use: "import", Short: "Load roads, crime or evacuation zones"}
	importCommand.AddCommand(newImportOSMCommand(), newImportCrimeCommand(), newImportEvacuationZonesCommand())
	root.AddCommand(newServeCommand(), newMigrateCommand(), importCommand, newRegionCommand(), newPlanCommand())
	return root
}

package main

import (
	"time"

	"github.com/samber/lo"
	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"
)

const (
	progressInterval = 250 * time.Millisecond
	reloadNotice     = "Running servers use the new data within a minute."
)

// regionFlags are the flags that `import osm` and `import crime` share.
type regionFlags struct {
	name     string
	timeZone string
}

func (f *regionFlags) addTo(command *cobra.Command) {
	command.Flags().StringVar(&f.name, "region", "", "the region's `NAME`, such as washington-dc")
	command.Flags().StringVar(&f.timeZone, "time-zone", "", "the region's IANA `ZONE`, such as America/New_York")
	lo.Must0(command.MarkFlagRequired("region"))
	lo.Must0(command.MarkFlagRequired("time-zone"))
}

// newProgressBar draws on standard error, which leaves standard output to the summary. totalBytes
// is -1 if it is unknown.
func newProgressBar(command *cobra.Command, totalBytes int64) *progressbar.ProgressBar {
	return progressbar.NewOptions64(
		lo.CoalesceOrEmpty(totalBytes, -1), // A total of 0 makes every write fail.
		progressbar.OptionSetWriter(command.ErrOrStderr()),
		progressbar.OptionSetDescription("Reading"),
		progressbar.OptionShowBytes(true),
		progressbar.OptionThrottle(progressInterval),
		progressbar.OptionSetSpinnerChangeInterval(0),
		progressbar.OptionClearOnFinish(),
	)
}

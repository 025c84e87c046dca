//go:build realdata

package main

import (
	"runtime"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/realdata"
	"porchlight.app/server/internal/testserver"
)

func BenchmarkImportWashingtonRoads(b *testing.B) {
	server := testserver.Start(b)
	for b.Loop() {
		_, err := runImport(b, server, "osm", realdata.ResolvePath(b, "washington-dc", "roads.osm.pbf"))
		require.NoError(b, err)
	}
	var memory runtime.MemStats
	runtime.ReadMemStats(&memory)
	b.ReportMetric(float64(memory.Sys)/1e6, "peak-MB") // Sys never shrinks.
}

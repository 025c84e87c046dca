// Package latency reports percentiles from benchmarks.
package latency

import (
	"fmt"
	"slices"
	"sync"
	"testing"
	"time"
)

// Recorder collects durations. The zero value is ready and safe for concurrent use.
type Recorder struct {
	mutex     sync.Mutex
	durations []time.Duration
}

// Record adds one duration.
func (r *Recorder) Record(duration time.Duration) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.durations = append(r.durations, duration)
}

// Measure records the duration of operation.
func (r *Recorder) Measure(operation func()) {
	startTime := time.Now()
	operation()
	r.Record(time.Since(startTime))
}

// ComputePercentile returns the duration that percent of the samples do not exceed.
func (r *Recorder) ComputePercentile(percent int) time.Duration {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	slices.Sort(r.durations)
	return r.durations[(len(r.durations)*percent+99)/100-1]
}

// Report adds the metrics name-p50-ms, name-p95-ms and name-p99-ms to the benchmark's result.
func (r *Recorder) Report(b *testing.B, name string) {
	for _, percent := range []int{50, 95, 99} {
		b.ReportMetric(r.ComputePercentile(percent).Seconds()*1000, fmt.Sprintf("%s-p%d-ms", name, percent))
	}
}

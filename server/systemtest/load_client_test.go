//go:build system

package systemtest

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porchlight.app/server/internal/latency"
)

const (
	loadClientCount = 64
	loadDuration    = 10 * time.Second
)

type loadRequest struct {
	method, path, token, body string
}

// load is a stream of requests over loadClientCount connections.
type load struct {
	// requestsPerSecond schedules the requests. At 0, each client sends as soon as it has a response.
	requestsPerSecond int
	buildRequest      func(sequence int, sendTime time.Time) loadRequest
	// isFinished is called before each request.
	isFinished func(elapsed time.Duration) bool
}

type loadResult struct {
	requestCount int
	rate         float64
	// Measured from the scheduled time, so a stall also counts against the requests that it delays.
	latency        *latency.Recorder
	serverCPUTimeS float64
}

func stopAfter(duration time.Duration) func(time.Duration) bool {
	return func(elapsed time.Duration) bool { return elapsed >= duration }
}

// runLoad fails unless every response has status 200.
func (r *replica) runLoad(l load) loadResult {
	r.t.Helper()
	var requestCount atomic.Int64
	var clients errgroup.Group
	result := loadResult{latency: &latency.Recorder{}}
	initialCPUTimeS, startTime := r.readMetric("process_cpu_seconds_total"), time.Now()
	for range loadClientCount {
		client := r.dialLoadClient()
		clients.Go(func() (err error) {
			defer client.connection.Close()
			for err == nil && !l.isFinished(time.Since(startTime)) {
				sequence, sendTime := int(requestCount.Add(1)), time.Now()
				if l.requestsPerSecond > 0 {
					sendTime = startTime.Add(time.Duration(sequence) * time.Second / time.Duration(l.requestsPerSecond))
					time.Sleep(time.Until(sendTime))
				}
				err = client.sendRequest(l.buildRequest(sequence, sendTime))
				result.latency.Record(time.Since(sendTime))
			}
			return err
		})
	}
	require.NoError(r.t, clients.Wait())
	result.requestCount = int(requestCount.Load())
	result.rate = float64(result.requestCount) / time.Since(startTime).Seconds()
	result.serverCPUTimeS = r.readMetric("process_cpu_seconds_total") - initialCPUTimeS
	return result
}

func (r loadResult) report(b *testing.B) {
	b.ReportMetric(0, "ns/op") // Hides the duration of the whole run.
	b.ReportMetric(r.rate, "requests/s")
	b.ReportMetric(r.serverCPUTimeS*1e6/float64(r.requestCount), "server-cpu-µs/request")
	r.latency.Report(b, "response")
}

// loadClient writes requests directly, because http.Client would take a large share of the cores
// that it shares with the server.
type loadClient struct {
	connection net.Conn
	reader     *bufio.Reader
}

func (r *replica) dialLoadClient() loadClient {
	connection, err := net.Dial("tcp", strings.TrimPrefix(r.url, "http://"))
	require.NoError(r.t, err)
	require.NoError(r.t, connection.SetDeadline(time.Now().Add(waitTimeout)))
	return loadClient{connection: connection, reader: bufio.NewReader(connection)}
}

func (c loadClient) sendRequest(request loadRequest) error {
	_, err := fmt.Fprintf(c.connection,
		"%s %s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\nContent-Type: application/json\r\nContent-Length: %d\r\n\r\n%s",
		request.method, request.path, request.token, len(request.body), request.body)
	if err != nil {
		return err
	}
	response, err := http.ReadResponse(c.reader, nil)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("%s %s returned status %d", request.method, request.path, response.StatusCode)
	}
	_, err = io.Copy(io.Discard, response.Body)
	return err
}

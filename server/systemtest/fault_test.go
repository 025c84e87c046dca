//go:build system

package systemtest

import (
	"strings"
	"syscall"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

func TestWorkloadSurvivesKillingEachReplica(t *testing.T) {
	t.Parallel()
	workload := startWorkload(t)

	for _, replica := range workload.replicas {
		replica.kill()
		workload.waitForProgress()
		replica.start()
	}

	workload.requireRecovery()
}

func TestWorkloadSurvivesARollingRestart(t *testing.T) {
	t.Parallel()
	workload := startWorkload(t)

	for _, replica := range workload.replicas {
		require.Zero(t, replica.stopWithSignal(syscall.SIGTERM))
		require.NotContains(t, replica.readLog(), "Retry exhausted")
		replica.start()
		workload.waitForProgress()
	}

	workload.requireRecovery()
}

func TestWorkloadSurvivesAPostgreSQLCrash(t *testing.T) {
	t.Parallel()
	workload := startWorkload(t)

	workload.postgres.kill()
	waitUntil(t, "a request has failed", func() bool { return strings.Contains(workload.replicas[0].readLog(), "request failed") })
	workload.postgres.start()

	workload.requireRecovery()
}

func TestWorkloadSurvivesFlushingRedis(t *testing.T) {
	t.Parallel()
	workload := startWorkload(t)
	client := redis.NewClient(lo.Must(redis.ParseURL(workload.redis.url)))
	defer client.Close()

	for range 3 {
		require.NoError(t, client.FlushAll(t.Context()).Err())
		workload.waitForProgress()
	}

	workload.requireRecovery()
}

func TestWorkloadContinuesThroughARedisRestart(t *testing.T) {
	t.Parallel()
	workload := startWorkload(t)

	workload.redis.kill()
	workload.waitForProgress()
	workload.redis.start()

	workload.requireRecovery()
}

// Like a network partition, a suspended Redis causes timeouts instead of errors.
func TestWorkloadContinuesWhileRedisIsUnresponsive(t *testing.T) {
	t.Parallel()
	workload := startWorkload(t)

	require.NoError(t, workload.redis.command.Process.Signal(syscall.SIGSTOP))

	workload.requireRecovery()
}

func TestWorkloadContinuesWhileThePushGatewayStalls(t *testing.T) {
	t.Parallel()
	workload := startWorkload(t)

	workload.gateway.isStalled.Store(true)
	waitUntil(t, "the gateway holds 100 requests", func() bool { return workload.gateway.stalledRequestCount.Load() >= 100 })
	workload.waitForProgress()
	workload.gateway.isStalled.Store(false)

	workload.requireRecovery()
}

func TestAlertIsReportedAsFailedAfterThreeRetries(t *testing.T) {
	t.Parallel()
	cluster := startCluster(t)
	replica := cluster.startReplica()
	sender, _ := replica.newClient().CreateSOSFamily()
	cluster.gateway.isFailing.Store(true)

	sender.RaiseSOS(nil)

	waitUntil(t, "the metric counts the failure", func() bool { return replica.readMetric(`porchlight_failed_notifications{priority="sos"}`) > 0 })
	require.Regexp(t, `"level":"ERROR","msg":"notification failed".*"priority":"sos","attemptCount":4`, replica.readLog())
	require.NotContains(t, replica.readLog(), cluster.gateway.url)
}

package feed_test

import (
	"context"
	"errors"
	"log/slog"
	"strings"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/feed"
	"porchlight.app/server/internal/jobs"
	"porchlight.app/server/internal/testserver"
)

const feedName = "feed:test"

// replica has its own registry and runner on the database of a test server. Its job runs only
// through refresh.
type replica struct {
	*feed.Source[string, string]
	registry *feed.Registry
	runner   *jobs.Runner
	read     func(ctx context.Context) (string, error)
}

func createReplica(t *testing.T, server *testserver.Server, clock clockwork.Clock, interval time.Duration) *replica {
	logger := slog.New(slog.DiscardHandler)
	created := &replica{runner: jobs.NewRunner(server.App.DB, server.App.Redis, server.App.Metrics, clock, logger)}
	created.registry = feed.NewRegistry(server.App.DB, created.runner, client, clock, logger)
	var err error
	created.Source, err = feed.Register(t.Context(), created.registry, feed.Definition[string, string]{
		Name: feedName, URL: server.URL, Interval: interval, BuildIndex: strings.ToUpper,
		Read: func(ctx context.Context, _ string) (string, error) { return created.read(ctx) },
	})
	require.NoError(t, err)
	return created
}

func startReplica(t *testing.T) (*testserver.Server, *replica) {
	server := testserver.Start(t)
	return server, createReplica(t, server, server.Clock, time.Minute)
}

func (r *replica) refresh(t *testing.T, data string, readErr error) error {
	r.read = func(context.Context) (string, error) { return data, readErr }
	return r.runner.RunJob(t.Context(), feedName)
}

func TestFeedIsUnavailableBeforeItsFirstRead(t *testing.T) {
	t.Parallel()
	_, source := startReplica(t)

	_, status := source.Get()

	require.Equal(t, feed.Status{State: feed.Unavailable}, status)
}

func TestFailedReadKeepsThePreviousDataAndItsAge(t *testing.T) {
	t.Parallel()
	server, source := startReplica(t)
	require.NoError(t, source.refresh(t, "first", nil))
	server.AdvanceTime(4 * time.Minute)

	require.Error(t, source.refresh(t, "second", errors.New("status 503")))

	index, status := source.Get()
	require.Equal(t, "FIRST", index)
	require.Equal(t, feed.Status{State: feed.Stale, UpdatedAt: &testserver.StartTime}, status)
}

func TestUnchangedDataBecomesCurrentAgain(t *testing.T) {
	t.Parallel()
	server, source := startReplica(t)
	require.NoError(t, source.refresh(t, "first", nil))
	server.AdvanceTime(4 * time.Minute)

	require.NoError(t, source.refresh(t, "first", nil))

	index, status := source.Get()
	require.Equal(t, "FIRST", index)
	require.Equal(t, feed.Current, status.State)
}

func TestIncompleteReadIsStoredAndMarked(t *testing.T) {
	t.Parallel()
	_, source := startReplica(t)

	require.NoError(t, source.refresh(t, "partial", feed.ErrIncomplete))

	index, status := source.Get()
	require.Equal(t, "PARTIAL", index)
	require.True(t, status.IsIncomplete)
}

func TestReadIsCanceledAfterHalfAnInterval(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	source := createReplica(t, server, server.Clock, 2*time.Millisecond)
	source.read = func(ctx context.Context) (string, error) {
		<-ctx.Done()
		return "", ctx.Err()
	}

	require.ErrorIs(t, source.runner.RunJob(t.Context(), feedName), context.DeadlineExceeded)
}

func TestNewReplicaStartsWithTheStoredData(t *testing.T) {
	t.Parallel()
	server, first := startReplica(t)
	require.NoError(t, first.refresh(t, "stored", nil))

	index, _ := createReplica(t, server, server.Clock, time.Minute).Get()

	require.Equal(t, "STORED", index)
}

func TestRunningReplicaLoadsWhatAnotherHasRead(t *testing.T) {
	t.Parallel()
	server, first := startReplica(t)
	second := createReplica(t, server, server.Clock, time.Minute)
	go func() { _ = second.registry.Run(t.Context()) }()

	require.NoError(t, first.refresh(t, "stored", nil))

	testserver.WaitUntil(t, func() bool {
		server.AdvanceTime(feed.SyncInterval)
		index, _ := second.Get()
		return index == "STORED"
	})
}

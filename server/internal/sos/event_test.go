package sos_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/sos"
)

func TestCorrectStartTime(t *testing.T) {
	t.Parallel()
	now := time.Date(2026, time.June, 10, 16, 0, 0, 0, time.UTC)
	for name, testCase := range map[string]struct {
		startedAt, sentAt *time.Time
		expectedAge       time.Duration
	}{
		"missing time is now":          {},
		"past time is kept":            {startedAt: new(now.Add(-time.Hour)), expectedAge: time.Hour},
		"future time is now":           {startedAt: new(now.AddDate(1, 0, 0))},
		"time of a reset clock is now": {startedAt: new(time.Unix(0, 0))},
		"sentAt corrects a slow clock": {startedAt: new(time.Unix(0, 0)), sentAt: new(time.Unix(20, 0)), expectedAge: 20 * time.Second},
		"sentAt corrects a fast clock": {startedAt: new(now.Add(time.Hour)), sentAt: new(now.Add(65 * time.Minute)), expectedAge: 5 * time.Minute},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expectedAge, now.Sub(sos.CorrectStartTime(testCase.startedAt, testCase.sentAt, now)))
		})
	}
}

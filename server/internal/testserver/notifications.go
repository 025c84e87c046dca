package testserver

import (
	"bytes"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/notification"
)

// RegisterPushDevice sets the push token of u's session.
func (u *User) RegisterPushDevice(token string) {
	u.t.Helper()
	u.Put("/me/push-device", JSON{"platform": "ios", "token": token}).RequireSuccess()
}

// WaitForDeliveries returns once no stored notification is pending.
func (s *Server) WaitForDeliveries() {
	s.t.Helper()
	WaitUntil(s.t, func() bool {
		var pendingCount int64
		query := s.App.DB.WithContext(s.t.Context()).Table("notifications").Where("state = 'pending'")
		require.NoError(s.t, query.Count(&pendingCount).Error)
		return pendingCount == 0
	})
}

// BackdateNotifications makes every stored notification as old as age. Advancing the clock that
// far would fire each ticker once per second.
func (s *Server) BackdateNotifications(age time.Duration) {
	s.t.Helper()
	require.NoError(s.t, s.App.DB.WithContext(s.t.Context()).Exec("UPDATE notifications SET created_at = ?", s.Clock.Now().Add(-age)).Error)
}

// ListPushes returns user's pushes whose data has pushType, in the order of their creation. It
// waits for the deliveries first, so an empty result proves that none has been stored. Like a
// gateway, it drops repeated attempts: advancing the clock ends the lease of one in progress.
func (s *Server) ListPushes(user *User, pushType string) []notification.Push {
	s.t.Helper()
	s.WaitForDeliveries()
	pushes := lo.Filter(s.Pushes.Messages(), func(push notification.Push, _ int) bool {
		return push.UserID == user.ID && push.Data["type"] == pushType
	})
	// Version 7 UUIDs increase with time.
	slices.SortFunc(pushes, func(a, b notification.Push) int { return bytes.Compare(a.NotificationID[:], b.NotificationID[:]) })
	return lo.UniqBy(pushes, func(push notification.Push) uuid.UUID { return push.NotificationID })
}

// WaitForPush waits until user has a push of pushType and returns the newest one.
func (s *Server) WaitForPush(user *User, pushType string) notification.Push {
	s.t.Helper()
	WaitUntil(s.t, func() bool { return len(s.ListPushes(user, pushType)) > 0 })
	return lo.LastOrEmpty(s.ListPushes(user, pushType))
}

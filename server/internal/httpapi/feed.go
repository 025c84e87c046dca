package httpapi

import (
	"porchlight.app/server/api"
	"porchlight.app/server/internal/feed"
)

func toFeedStatus(status feed.Status) api.FeedStatus {
	return api.FeedStatus{State: api.FeedState(status.State), UpdatedAt: status.UpdatedAt, IsIncomplete: status.IsIncomplete}
}

package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/sharing"
)

// SharingHandler serves grants, the pause and the access log.
type SharingHandler struct {
	Sharing *sharing.Service
}

func (h *SharingHandler) ListGrants(ctx context.Context, _ api.ListGrantsRequestObject) (api.ListGrantsResponseObject, error) {
	accesses, err := h.Sharing.ListGrants(ctx, getUserID(ctx))
	return api.ListGrants200JSONResponse{Grants: convertSlice(accesses, toShareGrant)}, err
}

func (h *SharingHandler) SetGrant(ctx context.Context, request api.SetGrantRequestObject) (api.SetGrantResponseObject, error) {
	return api.SetGrant204Response{}, h.Sharing.SetGrant(ctx, getUserID(ctx), request.Body.ToUserID, request.Body.Enabled)
}

func (h *SharingHandler) SetPause(ctx context.Context, request api.SetPauseRequestObject) (api.SetPauseResponseObject, error) {
	return api.SetPause204Response{}, h.Sharing.SetPaused(ctx, getUserID(ctx), request.Body.Paused)
}

func (h *SharingHandler) GetAccessLog(ctx context.Context, _ api.GetAccessLogRequestObject) (api.GetAccessLogResponseObject, error) {
	entries, err := h.Sharing.ListAccessLog(ctx, getUserID(ctx))
	return api.GetAccessLog200JSONResponse{Entries: convertSlice(entries, toAccessLogEntry)}, err
}

func toShareGrant(access sharing.Access) api.ShareGrant {
	return api.ShareGrant{
		ToUserID:       access.ViewerID,
		Enabled:        access.HasGrant,
		CanViewNow:     access.CanViewLocation(),
		HasSosOverride: access.HasOverride,
	}
}

func toAccessLogEntry(entry sharing.LogEntry) api.AccessLogEntry {
	return api.AccessLogEntry{ViewerID: entry.ViewerID, DisplayName: entry.DisplayName, Date: types.Date{Time: entry.Date}}
}

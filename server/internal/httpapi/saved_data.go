package httpapi

import (
	"context"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/saveddata"
)

// SavedDataHandler serves /me/saved-data.
type SavedDataHandler struct {
	SavedData *saveddata.Service
}

func (h *SavedDataHandler) GetSavedData(ctx context.Context, request api.GetSavedDataRequestObject) (api.GetSavedDataResponseObject, error) {
	itemCount, err := h.SavedData.CountItems(ctx, getUserID(ctx), plan.Feature(request.Feature))
	return api.GetSavedData200JSONResponse{ItemCount: itemCount}, err
}

func (h *SavedDataHandler) DeleteSavedData(ctx context.Context, request api.DeleteSavedDataRequestObject) (api.DeleteSavedDataResponseObject, error) {
	return api.DeleteSavedData204Response{}, h.SavedData.DeleteItems(ctx, getUserID(ctx), plan.Feature(request.Feature))
}

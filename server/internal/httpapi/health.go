package httpapi

import (
	"context"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/database"
)

var errUnhealthy = apperror.New(apperror.Unavailable, "unavailable", "Porchlight is unavailable right now.")

// HealthHandler serves /healthz.
type HealthHandler struct {
	DB *database.DB
}

func (h *HealthHandler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if h.DB.Ping(ctx) != nil {
		return nil, errUnhealthy.WithDetail("PostgreSQL is unreachable")
	}
	return api.GetHealth200Response{}, nil
}

package httpapi

import (
	"context"

	"github.com/google/uuid"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/plan"
)

// AccountHandler serves /me.
type AccountHandler struct {
	Accounts *account.Service
	Plans    *plan.Service
}

func (h *AccountHandler) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	response, err := buildUser(ctx, h.Plans, user)
	return api.GetCurrentUser200JSONResponse{CurrentUserJSONResponse: api.CurrentUserJSONResponse(response)}, err
}

func (h *AccountHandler) UpdateCurrentUser(ctx context.Context, request api.UpdateCurrentUserRequestObject) (api.UpdateCurrentUserResponseObject, error) {
	user, err := h.Accounts.UpdateProfile(ctx, getUserID(ctx), account.ProfileUpdate{
		DisplayName: request.Body.DisplayName,
		Phone:       request.Body.Phone,
		HomeLat:     request.Body.HomeLat,
		HomeLng:     request.Body.HomeLng,
		HomeRadiusM: request.Body.HomeRadiusM,
		TimeZone:    request.Body.TimeZone,
	})
	if err != nil {
		return nil, err
	}
	response, err := buildUser(ctx, h.Plans, user)
	return api.UpdateCurrentUser200JSONResponse{CurrentUserJSONResponse: api.CurrentUserJSONResponse(response)}, err
}

func buildUser(ctx context.Context, plans *plan.Service, user account.User) (api.User, error) {
	entitlement, err := plans.GetEntitlement(ctx, user.ID)
	if err != nil {
		return api.User{}, err
	}
	return api.User{
		ID:          user.ID,
		Email:       user.Email,
		DisplayName: user.DisplayName,
		Phone:       user.Phone,
		AvatarURL:   toAvatarURL(user.AvatarID),
		HomeLat:     user.HomeLat,
		HomeLng:     user.HomeLng,
		HomeRadiusM: user.HomeRadiusM,
		TimeZone:    user.TimeZone,
		Tier:        api.Tier(user.Tier),
		Features:    convertSlice(entitlement.ListFeatures(), func(feature plan.Feature) api.Feature { return api.Feature(feature) }),
		Paused:      user.Paused,
		CreatedAt:   user.CreatedAt,
	}, nil
}

// toAvatarURL returns a path relative to the API's address.
func toAvatarURL(avatarID *uuid.UUID) *string {
	if avatarID == nil {
		return nil
	}
	return new("/avatars/" + avatarID.String())
}

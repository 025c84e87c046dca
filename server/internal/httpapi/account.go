package httpapi

import (
	"bytes"
	"context"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/plan"
)

// AccountHandler serves /me and /avatars.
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

func (h *AccountHandler) DeleteHome(ctx context.Context, _ api.DeleteHomeRequestObject) (api.DeleteHomeResponseObject, error) {
	return api.DeleteHome204Response{}, h.Accounts.DeleteHome(ctx, getUserID(ctx))
}

func (h *AccountHandler) UploadAvatar(ctx context.Context, request api.UploadAvatarRequestObject) (api.UploadAvatarResponseObject, error) {
	file, err := findMultipartFile(request.Body, "photo")
	if err != nil {
		return nil, err
	}
	return api.UploadAvatar204Response{}, h.Accounts.SetAvatar(ctx, getUserID(ctx), file)
}

func (h *AccountHandler) DeleteAvatar(ctx context.Context, _ api.DeleteAvatarRequestObject) (api.DeleteAvatarResponseObject, error) {
	return api.DeleteAvatar204Response{}, h.Accounts.DeleteAvatar(ctx, getUserID(ctx))
}

func (h *AccountHandler) GetAvatar(ctx context.Context, request api.GetAvatarRequestObject) (api.GetAvatarResponseObject, error) {
	content, err := h.Accounts.ReadAvatar(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	getEchoContext(ctx).Response().Header().Set(echo.HeaderCacheControl, "private, max-age=31536000, immutable")
	return api.GetAvatar200ImageJpegResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}

func buildUser(ctx context.Context, plans *plan.Service, user account.User) (api.User, error) {
	entitlement, err := plans.GetEntitlement(ctx, user.ID)
	if err != nil {
		return api.User{}, err
	}
	return api.User{
		ID:               user.ID,
		Email:            user.Email,
		IsEmailConfirmed: user.IsEmailConfirmed,
		DisplayName:      user.DisplayName,
		Phone:            user.Phone,
		AvatarURL:        toAvatarURL(user.AvatarID),
		HomeLat:          user.HomeLat,
		HomeLng:          user.HomeLng,
		HomeRadiusM:      user.HomeRadiusM,
		TimeZone:         user.TimeZone,
		Tier:             api.Tier(user.Tier),
		FamilyPlan:       api.CirclePlan(user.FamilyPlan),
		Features:         toPlanFeatures(entitlement),
		Paused:           user.Paused,
		CreatedAt:        user.CreatedAt,
	}, nil
}

// toAvatarURL returns a path relative to the API's address.
func toAvatarURL(avatarID *uuid.UUID) *string {
	if avatarID == nil {
		return nil
	}
	return new("/avatars/" + avatarID.String())
}

package httpapi

import (
	"context"

	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/auth"
	"porchlight.app/server/internal/plan"
)

// AuthHandler serves /auth.
type AuthHandler struct {
	Auth  *auth.Service
	Plans *plan.Service
}

func (h *AuthHandler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	body := request.Body
	result, err := h.Auth.SignUp(ctx, body.Email, body.Password, body.DisplayName, lo.FromPtr(body.DeviceName))
	if err != nil {
		return nil, err
	}
	response, err := h.buildSignInResponse(ctx, result)
	return api.SignUp200JSONResponse{SignedInJSONResponse: response}, err
}

func (h *AuthHandler) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	body := request.Body
	result, err := h.Auth.LogIn(ctx, body.Email, body.Password, lo.FromPtr(body.DeviceName))
	if err != nil {
		return nil, err
	}
	response, err := h.buildSignInResponse(ctx, result)
	return api.LogIn200JSONResponse{SignedInJSONResponse: response}, err
}

func (h *AuthHandler) buildSignInResponse(ctx context.Context, result auth.SignInResult) (api.SignedInJSONResponse, error) {
	user, err := buildUser(ctx, h.Plans, result.User)
	return api.SignedInJSONResponse{Token: result.Token, User: user}, err
}

package httpapi

import (
	"context"

	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/auth"
	"porchlight.app/server/internal/plan"
	"porchlight.app/server/internal/ratelimit"
)

// AuthHandler serves /auth, /sessions and the operations that ask for the password again.
type AuthHandler struct {
	Auth     *auth.Service
	Accounts *account.Service
	Plans    *plan.Service
	Limiter  *ratelimit.Limiter
}

func (h *AuthHandler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	body := request.Body
	response, err := h.attemptSignIn(ctx, body.Email, signUpFailureLimits, account.ErrEmailTaken, func() (auth.SignInResult, error) {
		return h.Auth.SignUp(ctx, body.Email, body.Password, body.DisplayName, lo.FromPtr(body.DeviceName))
	})
	return api.SignUp200JSONResponse{SignedInJSONResponse: response}, err
}

func (h *AuthHandler) LogIn(ctx context.Context, request api.LogInRequestObject) (api.LogInResponseObject, error) {
	body := request.Body
	response, err := h.attemptSignIn(ctx, body.Email, passwordFailureLimits, auth.ErrInvalidCredentials, func() (auth.SignInResult, error) {
		return h.Auth.LogIn(ctx, body.Email, body.Password, lo.FromPtr(body.DeviceName))
	})
	return api.LogIn200JSONResponse{SignedInJSONResponse: response}, err
}

func (h *AuthHandler) RequestOneTimeCode(ctx context.Context, request api.RequestOneTimeCodeRequestObject) (api.RequestOneTimeCodeResponseObject, error) {
	email := account.NormalizeEmail(request.Body.Email)
	if err := h.Limiter.CountAttempt(ctx, codeRequestLimits.getCounters(ctx, email)...); err != nil {
		return nil, err
	}
	return api.RequestOneTimeCode204Response{}, h.Auth.RequestCode(ctx, email)
}

func (h *AuthHandler) VerifyOneTimeCode(ctx context.Context, request api.VerifyOneTimeCodeRequestObject) (api.VerifyOneTimeCodeResponseObject, error) {
	body := request.Body
	response, err := h.attemptSignIn(ctx, body.Email, codeFailureLimits, auth.ErrInvalidCode, func() (auth.SignInResult, error) {
		return h.Auth.VerifyCode(ctx, auth.CodeVerification{
			Email:       body.Email,
			Code:        body.Code,
			NewPassword: lo.FromPtr(body.NewPassword),
			DeviceName:  lo.FromPtr(body.DeviceName),
		})
	})
	return api.VerifyOneTimeCode200JSONResponse{SignedInJSONResponse: response}, err
}

func (h *AuthHandler) CheckOneTimeCode(ctx context.Context, request api.CheckOneTimeCodeRequestObject) (api.CheckOneTimeCodeResponseObject, error) {
	var response api.CheckOneTimeCode200JSONResponse
	err := h.limitCodeFailures(ctx, request.Body.Email, func() error {
		found, err := h.Auth.FindUnconfirmedAccount(ctx, request.Body.Email, request.Body.Code)
		if found != nil {
			response.UnconfirmedAccount = &api.UnconfirmedAccount{
				DisplayName:    found.DisplayName,
				CreatedAt:      found.CreatedAt.UTC(),
				RecipientNames: lo.CoalesceSliceOrEmpty(found.RecipientNames),
			}
		}
		return err
	})
	return response, err
}

func (h *AuthHandler) DeleteUnconfirmedAccount(
	ctx context.Context, request api.DeleteUnconfirmedAccountRequestObject,
) (api.DeleteUnconfirmedAccountResponseObject, error) {
	return api.DeleteUnconfirmedAccount204Response{}, h.limitCodeFailures(ctx, request.Body.Email, func() error {
		return h.Auth.DeleteUnconfirmedAccount(ctx, request.Body.Email, request.Body.Code)
	})
}

// ConfirmEmail shares the email's counter, so a session adds no guesses at its code.
func (h *AuthHandler) ConfirmEmail(ctx context.Context, request api.ConfirmEmailRequestObject) (api.ConfirmEmailResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ConfirmEmail204Response{}, h.Limiter.LimitFailures(ctx, codeFailureLimits.getCounters(ctx, user.Email), auth.ErrIncorrectCode, func() error {
		return h.Auth.ConfirmEmail(ctx, user, request.Body.Code)
	})
}

func (h *AuthHandler) RefreshToken(ctx context.Context, _ api.RefreshTokenRequestObject) (api.RefreshTokenResponseObject, error) {
	token, err := h.Auth.RenewToken(ctx, getIdentity(ctx))
	return api.RefreshToken200JSONResponse{Token: token}, err
}

func (h *AuthHandler) LogOut(ctx context.Context, _ api.LogOutRequestObject) (api.LogOutResponseObject, error) {
	caller := getIdentity(ctx)
	return api.LogOut204Response{}, h.Auth.RevokeSessions(ctx, caller.UserID, caller.SessionID)
}

func (h *AuthHandler) ListSessions(ctx context.Context, _ api.ListSessionsRequestObject) (api.ListSessionsResponseObject, error) {
	caller := getIdentity(ctx)
	sessions, err := h.Auth.ListSessions(ctx, caller.UserID)
	return api.ListSessions200JSONResponse{Sessions: convertSlice(sessions, func(session auth.Session) api.DeviceSession {
		return api.DeviceSession{
			ID:         session.ID,
			DeviceName: session.DeviceName,
			IsCurrent:  session.ID == caller.SessionID,
			CreatedAt:  session.CreatedAt,
			RenewedAt:  session.RenewedAt,
		}
	})}, err
}

func (h *AuthHandler) RevokeSession(ctx context.Context, request api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	return api.RevokeSession204Response{}, h.Auth.RevokeSessions(ctx, getUserID(ctx), request.ID)
}

func (h *AuthHandler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, h.limitPasswordFailures(ctx, func() error {
		return h.Auth.ChangePassword(ctx, getIdentity(ctx), request.Body.CurrentPassword, request.Body.NewPassword)
	})
}

func (h *AuthHandler) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.limitPasswordFailures(ctx, func() error {
		return h.Auth.DeleteAccount(ctx, getUserID(ctx), request.Body.CurrentPassword)
	})
}

// attemptSignIn runs signIn and counts a countedError against limits.
func (h *AuthHandler) attemptSignIn(
	ctx context.Context, email string, limits attemptLimits, countedError error, signIn func() (auth.SignInResult, error),
) (api.SignedInJSONResponse, error) {
	var result auth.SignInResult
	err := h.Limiter.LimitFailures(ctx, limits.getCounters(ctx, account.NormalizeEmail(email)), countedError, func() (err error) {
		result, err = signIn()
		return err
	})
	if err != nil {
		return api.SignedInJSONResponse{}, err
	}
	user, err := buildUser(ctx, h.Plans, result.User)
	return api.SignedInJSONResponse{Token: result.Token, User: user}, err
}

func (h *AuthHandler) limitPasswordFailures(ctx context.Context, operation func() error) error {
	counters := passwordFailureLimits.getCounters(ctx, getUserID(ctx).String())
	return h.Limiter.LimitFailures(ctx, counters, auth.ErrIncorrectPassword, operation)
}

func (h *AuthHandler) limitCodeFailures(ctx context.Context, email string, operation func() error) error {
	counters := codeFailureLimits.getCounters(ctx, account.NormalizeEmail(email))
	return h.Limiter.LimitFailures(ctx, counters, auth.ErrInvalidCode, operation)
}

package httpapi

import (
	"cmp"
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/labstack/echo/v4"
	"github.com/samber/lo"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/database"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:         http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.Unprocessable:   http.StatusUnprocessableEntity,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

var errBodyTooLarge = apperror.New(apperror.TooLarge, "body_too_large", "That's too large to send. Photos can be up to 15 MB.")

func newErrorHandler(logger *slog.Logger) echo.HTTPErrorHandler {
	return func(err error, c echo.Context) {
		status, body := toErrorResponse(err)
		// The route pattern is logged instead of the URL, whose query can hold coordinates.
		if status == http.StatusInternalServerError && c.Request().Context().Err() == nil {
			logger.Error("request failed", "method", c.Request().Method, "route", c.Path(), "error", err)
		}
		if !c.Response().Committed {
			_ = c.JSON(status, body) // Fails only when the client has disconnected.
		}
	}
}

func toErrorResponse(err error) (status int, body api.ErrorBody) {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		err = errBodyTooLarge.WithDetail("the request body exceeds %d bytes", tooLarge.Limit)
	}
	if database.IsUnstorableText(err) {
		err = errInvalidRequest.WithDetail("a string contains a NUL character or invalid UTF-8")
	}
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return statusByKind[refusal.Kind], api.ErrorBody{
			Code:    refusal.Code,
			Message: refusal.Message,
			Detail:  cmp.Or(refusal.Detail, refusal.Code),
			Field:   lo.EmptyableToPtr(refusal.Field),
		}
	}
	if httpError, ok := errors.AsType[*echo.HTTPError](err); ok && httpError.Code < http.StatusInternalServerError {
		return httpError.Code, api.ErrorBody{
			Code:    errInvalidRequest.Code,
			Message: errInvalidRequest.Message,
			Detail:  fmt.Sprint(httpError.Message),
		}
	}
	return http.StatusInternalServerError, api.ErrorBody{
		Code:    "internal_error",
		Message: "Something went wrong on our side. Please try again.",
		Detail:  "the cause is in the server log",
	}
}

package httpapi

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v4"
	echomiddleware "github.com/oapi-codegen/echo-middleware"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/auth"
	"porchlight.app/server/internal/plan"
)

const (
	maxJSONBodyBytes = 1 << 20
	// A 15 MB photo and its multipart envelope.
	maxUploadBodyBytes = 16 << 20
)

var errInvalidRequest = apperror.New(apperror.Invalid, "invalid_request", "Something in that request isn't valid. Check it and try again.")

func limitBodySize(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		request := c.Request()
		limit := int64(maxJSONBodyBytes)
		if strings.HasPrefix(request.Header.Get(echo.HeaderContentType), echo.MIMEMultipartForm) {
			limit = maxUploadBodyBytes
		}
		if request.ContentLength > limit {
			return &http.MaxBytesError{Limit: limit}
		}
		request.Body = http.MaxBytesReader(c.Response(), request.Body, limit)
		return next(c)
	}
}

// newContractValidator authenticates each request, applies its operation's x-feature gate and
// validates it, in that order.
func newContractValidator(contract *openapi3.T, authService *auth.Service, plans *plan.Service) echo.MiddlewareFunc {
	authenticate := func(ctx context.Context, input *openapi3filter.AuthenticationInput) error {
		c := echomiddleware.GetEchoContext(ctx)
		scheme, token, _ := strings.Cut(c.Request().Header.Get(echo.HeaderAuthorization), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return auth.ErrInvalidSession.WithDetail("the Authorization header holds no Bearer token")
		}
		identity, err := authService.Authenticate(c.Request().Context(), token)
		if err != nil {
			return err
		}
		c.Set(identityKey, identity)
		if feature, isGated := input.RequestValidationInput.Route.Operation.Extensions["x-feature"].(string); isGated {
			return plans.RequireFeature(c.Request().Context(), identity.UserID, plan.Feature(feature))
		}
		return nil
	}
	options := &echomiddleware.Options{
		Options: openapi3filter.Options{AuthenticationFunc: authenticate, SkipSettingDefaults: true},
		// A violation inside an allOf arrives here. The default handler would echo the whole value.
		MultiErrorHandler: func(violations openapi3.MultiError) *echo.HTTPError {
			return echo.ErrBadRequest.WithInternal(&openapi3filter.RequestError{Err: violations[0]})
		},
	}
	routes := newContractRoutes(contract)
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			if err := echomiddleware.ValidateRequestFromContext(c, matchedRouter{routes: routes, context: c}, options); err != nil {
				return convertValidatorError(err)
			}
			return next(c)
		}
	}
}

func convertValidatorError(err error) error {
	// The validator reports every authentication failure as 403, a database outage included.
	if securityError, ok := errors.AsType[*openapi3filter.SecurityRequirementsError](err); ok {
		return securityError.Errors[0]
	}
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); !ok || isTooLarge {
		return err
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return errInvalidRequest.WithDetail("%.300s", requestError)
	}

	field := strings.Join(schemaError.JSONPointer(), ".")
	if requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	return describeSchemaError(field, schemaError)
}

func describeSchemaError(field string, schemaError *openapi3.SchemaError) error {
	schema := schemaError.Schema
	message, _ := schema.Extensions["x-message"].(string)
	refusal := apperror.New(apperror.Invalid, errInvalidRequest.Code, cmp.Or(message, errInvalidRequest.Message)).WithField(field)
	// An object's value may contain a password.
	if schema.Format == "password" || schema.Type.Is(openapi3.TypeObject) {
		return refusal.WithDetail("%s: %s", field, schemaError.Reason)
	}
	return refusal.WithDetail("%s is %.60q: %s", field, fmt.Sprint(schemaError.Value), schemaError.Reason)
}

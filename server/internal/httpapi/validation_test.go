package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

func TestRequestWithoutATokenGets401(t *testing.T) {
	t.Parallel()

	testserver.Start(t).NewClient().Get("/me").RequireError(http.StatusUnauthorized, "invalid_session")
}

func TestDatabaseOutageDoesNotInvalidateTheSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser("Dana")

	require.NoError(t, server.App.DB.Close())

	user.Get("/me").RequireError(http.StatusInternalServerError, "internal_error")
}

func TestSchemaViolationNamesTheFieldAndItsValue(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")

	refusal := user.Patch("/me", testserver.JSON{"homeLat": 91, "homeLng": 0}).RequireError(http.StatusBadRequest, "invalid_request")

	require.Equal(t, api.ErrorBody{
		Code:    "invalid_request",
		Message: "That location isn't on the map.",
		Detail:  `homeLat is "91": number must be at most 90`,
		Field:   new("homeLat"),
	}, refusal)
}

func TestSchemaViolationOmitsThePassword(t *testing.T) {
	t.Parallel()
	body := testserver.JSON{"email": "dana@example.com", "displayName": "Dana", "password": "hunter2"}

	refusal := testserver.Start(t).NewClient().Post("/auth/signup", body).RequireError(http.StatusBadRequest, "invalid_request")

	require.NotContains(t, refusal.Detail, "hunter2")
}

func TestNULCharacterGets400(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")

	user.Patch("/me", testserver.JSON{"displayName": "Da\x00na"}).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestJSONBodyOverOneMebibyteGets413(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")

	response := user.Patch("/me", testserver.JSON{"displayName": strings.Repeat("a", 1<<20)})

	response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestUnknownClientFrameGetsAnErrorFrame(t *testing.T) {
	t.Parallel()
	socket := testserver.Start(t).CreateUser("Dana").OpenSocket()

	socket.SendFrame("unknown", nil)

	require.Equal(t, "invalid_request", testserver.ReadFrame[api.ErrorBody](socket, "error").Code)
}

func TestResponsesAreNotCacheable(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Dana")

	require.Equal(t, "no-store", user.Get("/circle/map").Header.Get("Cache-Control"))
}

func TestPathOutsideTheContractGets404(t *testing.T) {
	t.Parallel()

	testserver.Start(t).NewClient().Get("/circle/unknown").RequireError(http.StatusNotFound, "invalid_request")
}

func TestMethodOutsideTheContractGets405(t *testing.T) {
	t.Parallel()

	testserver.Start(t).NewClient().Delete("/score").RequireError(http.StatusMethodNotAllowed, "invalid_request")
}

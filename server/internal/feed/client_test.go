package feed_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/feed"
)

var client = feed.NewClient("https://porchlight.example")

func startPublisher(t *testing.T, handler http.HandlerFunc) string {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

func startEchoingPublisher(t *testing.T, name string) string {
	return startPublisher(t, func(writer http.ResponseWriter, request *http.Request) { fmt.Fprint(writer, name, request.URL.Path) })
}

func TestRequestIdentifiesTheServer(t *testing.T) {
	address := startPublisher(t, func(writer http.ResponseWriter, request *http.Request) { fmt.Fprint(writer, request.UserAgent()) })

	body, err := client.Fetch(t.Context(), address, 100)

	require.NoError(t, err)
	require.Equal(t, "Porchlight (https://porchlight.example)", string(body))
}

func TestBodyAboveTheLimitFails(t *testing.T) {
	_, err := client.Fetch(t.Context(), startEchoingPublisher(t, "configured"), 5)

	require.ErrorContains(t, err, "limit of 5 bytes")
}

func TestErrorOmitsTheAPIKey(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"status":     http.NotFound,
		"connection": func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
	} {
		t.Run(name, func(t *testing.T) {
			_, err := client.Fetch(t.Context(), startPublisher(t, handler)+"/cameras?key=secret", 100)

			require.ErrorContains(t, err, "/cameras")
			require.NotContains(t, err.Error(), "secret")
		})
	}
}

func TestLinkIsFetchedFromTheConfiguredOrigin(t *testing.T) {
	body, err := client.FetchLink(t.Context(), startEchoingPublisher(t, "configured")+"/alerts", startEchoingPublisher(t, "other")+"/zones/1", 100)

	require.NoError(t, err)
	require.Equal(t, "configured/zones/1", string(body))
}

func TestRedirectToAnotherHostFails(t *testing.T) {
	address := startPublisher(t, http.RedirectHandler(startEchoingPublisher(t, "other"), http.StatusFound).ServeHTTP)

	_, err := client.Fetch(t.Context(), address, 100)

	require.ErrorContains(t, err, "which is not the configured one")
}

package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestProxyAddsTheBearerHeaderOnlyWhereBrowsersCannot(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		header                http.Header
		expectedAuthorization string
	}{
		"WebSocket handshake": {http.Header{"Connection": {"Upgrade"}, "Upgrade": {"websocket"}}, "Bearer abc"},
		"image":               {http.Header{"Sec-Fetch-Dest": {"image"}}, "Bearer abc"},
		"API call":            {http.Header{"Sec-Fetch-Dest": {"empty"}}, ""},
	} {
		t.Run(name, func(t *testing.T) {
			var forwarded *http.Request
			mux := http.NewServeMux()
			mux.Handle(proxyPattern, newAPIProxy(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) { forwarded = request })))
			request := httptest.NewRequest(http.MethodGet, "/dev/proxy/phone-1/me", nil)
			request.Header = testCase.header
			request.AddCookie(&http.Cookie{Name: "token", Value: "abc"})

			mux.ServeHTTP(httptest.NewRecorder(), request)

			assert.Equal(t, "/me", forwarded.URL.Path)
			assert.Equal(t, testCase.expectedAuthorization, forwarded.Header.Get("Authorization"))
		})
	}
}

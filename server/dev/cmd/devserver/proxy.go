package main

import (
	"net/http"

	"github.com/gorilla/websocket"
)

const (
	proxyPrefix  = "/dev/proxy/"
	proxyPattern = proxyPrefix + "{phoneID}/"
)

// newAPIProxy serves the API to the preview. Browsers set no header on a WebSocket handshake or an
// image request, so for those two it takes the Bearer token from a cookie. Each tab scopes that
// cookie to its own phoneID.
func newAPIProxy(apiHandler http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		needsHeader := websocket.IsWebSocketUpgrade(request) || request.Header.Get("Sec-Fetch-Dest") == "image"
		if cookie, err := request.Cookie("token"); err == nil && needsHeader {
			request.Header.Set("Authorization", "Bearer "+cookie.Value)
		}
		http.StripPrefix(proxyPrefix+request.PathValue("phoneID"), apiHandler).ServeHTTP(writer, request)
	})
}

package contracttest

import (
	"cmp"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"strings"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

// request is an example with its variables resolved.
type request struct {
	operationID string
	parameters  url.Values
	body        string
}

func (f *fixture) buildRequest(sender *testserver.User, item example) request {
	resolve := func(name string) string { return f.resolveVariable(sender, name) }
	return request{item.operationID, lo.Must(url.ParseQuery(os.Expand(item.parameters, resolve))), os.Expand(item.body, resolve)}
}

func (f *fixture) sendExample(sender *testserver.User, item example) testserver.Response {
	return f.sendRequest(sender, f.buildRequest(sender, item))
}

// sendRequest returns once the listeners of pings have run. A sign-in replaces sender's token.
func (f *fixture) sendRequest(sender *testserver.User, item request) testserver.Response {
	defer f.App.Locations.FlushListeners(f.t.Context())
	operation := operations[item.operationID]
	if operation.method == "" {
		return f.sendFrame(sender, item)
	}
	target := buildTarget(operation.path, item.parameters)
	if operation.isUpload {
		// Each of the subject's photos has its own size, so that its bytes identify it.
		sizePx := lo.Ternary(sender == f.subject, len(item.operationID), 1)
		return sender.UploadPhoto(operation.method, target, testserver.CreateJPEG(f.t, sizePx, sizePx))
	}
	response := sender.Send(operation.method, target, http.Header{"Content-Type": {"application/json"}}, []byte(item.body))
	if item.operationID == "logIn" && response.Status == http.StatusOK {
		sender.Token = testserver.Decode[api.SignInResult](response).Token
	}
	return response
}

func buildTarget(path string, parameters url.Values) string {
	query := url.Values{}
	for name, values := range parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(values[0]), 1)
		} else {
			query[name] = values
		}
	}
	return path + "?" + query.Encode()
}

// sendFrame reports an error frame's status, or else 200, with the received frames as the body.
func (f *fixture) sendFrame(sender *testserver.User, item request) testserver.Response {
	if sender.Token == "" {
		return sender.Get("/ws")
	}
	socket := sender.OpenSocket()
	defer socket.Close()
	payload := fmt.Appendf(nil, `{"type": %q, "data": %s}`, item.operationID, cmp.Or(item.body, "null"))
	require.NoError(f.t, socket.WriteMessage(websocket.TextMessage, payload))
	frames := socket.DrainAllFrames()
	refusal := api.FrameError{Status: http.StatusOK}
	if frame, isRefused := lo.Find(frames, func(frame testserver.Frame) bool { return frame.Type == "error" }); isRefused {
		require.NoError(f.t, json.Unmarshal(frame.Data, &refusal))
	}
	return testserver.Response{Status: refusal.Status, Body: lo.Must(json.Marshal(frames))}
}

package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
)

// JSON is a request body written inline.
type JSON = map[string]any

// Client calls the API at BaseURL, as a signed-in user if Token is set.
type Client struct {
	BaseURL string
	Token   string

	t          testing.TB
	httpClient *http.Client
}

// NewClient returns an anonymous client of the server at baseURL.
func NewClient(t testing.TB, baseURL string) *Client {
	return &Client{BaseURL: baseURL, t: t, httpClient: http.DefaultClient}
}

// NewClient returns an anonymous client.
func (s *Server) NewClient() *Client {
	return &Client{BaseURL: s.URL, t: s.t, httpClient: s.httpClient}
}

func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

func (c *Client) Put(path string, body any) Response { return c.SendJSON(http.MethodPut, path, body) }

func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	if body == nil {
		return c.Send(method, path, http.Header{}, nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.Send(method, path, http.Header{"Content-Type": {"application/json"}}, encoded)
}

// Send sends body as it is.
func (c *Client) Send(method, path string, header http.Header, body []byte) Response {
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.BaseURL+path, bytes.NewReader(body))
	require.NoError(c.t, err)
	request.Header = header
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.httpClient.Do(request)
	require.NoError(c.t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.t}
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Equal(r.t, 2, r.Status/100, "status %d: %s", r.Status, r.Body)
}

// RequireError fails the test unless the response is the expected refusal.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.ErrorBody {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code)
	return body
}

// Decode returns the body of a successful response.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

package feed

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
)

const maxRedirectCount = 5

// StatusError reports a response status other than 200.
type StatusError struct{ StatusCode int }

func (e *StatusError) Error() string {
	return fmt.Sprintf("the response has HTTP status %d", e.StatusCode)
}

// Client downloads from publishers. The caller's context sets the timeout. Errors omit the URL's
// query, which can hold an API key.
type Client struct {
	httpClient *http.Client
	userAgent  string
}

// NewClient returns a Client that identifies itself with publicURL, as api.weather.gov requires.
func NewClient(publicURL string) *Client {
	return &Client{httpClient: &http.Client{CheckRedirect: checkRedirect}, userAgent: "Porchlight (" + publicURL + ")"}
}

// Open returns the body at address. Reading more than maxBytes from it fails.
func (c *Client) Open(ctx context.Context, address string, maxBytes int64) (io.ReadCloser, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, address, nil)
	if err != nil {
		return nil, fmt.Errorf("parse the URL: %w", errors.Unwrap(err))
	}
	request.Header.Set("User-Agent", c.userAgent)
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("GET %s%s: %w", request.URL.Host, request.URL.Path, errors.Unwrap(err))
	}
	if response.StatusCode != http.StatusOK {
		response.Body.Close()
		return nil, fmt.Errorf("GET %s%s: %w", request.URL.Host, request.URL.Path, &StatusError{response.StatusCode})
	}
	return http.MaxBytesReader(nil, response.Body, maxBytes), nil
}

// Fetch returns the whole body at address.
func (c *Client) Fetch(ctx context.Context, address string, maxBytes int64) ([]byte, error) {
	reader, err := c.Open(ctx, address, maxBytes)
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	body, err := io.ReadAll(reader)
	if err != nil {
		return nil, fmt.Errorf("read the response with a limit of %d bytes: %w", maxBytes, err)
	}
	return body, nil
}

// FetchLink fetches a link found in the feed at feedURL. It requests the link's path from the
// feed's own origin, so that a response cannot direct the server to an unconfigured host.
func (c *Client) FetchLink(ctx context.Context, feedURL, link string, maxBytes int64) ([]byte, error) {
	base, err := url.Parse(feedURL)
	if err != nil {
		return nil, fmt.Errorf("parse the URL: %w", errors.Unwrap(err))
	}
	target, err := base.Parse(link)
	if err != nil {
		return nil, err
	}
	target.Scheme, target.User, target.Host, target.Opaque = base.Scheme, base.User, base.Host, ""
	return c.Fetch(ctx, target.String(), maxBytes)
}

func checkRedirect(request *http.Request, previous []*http.Request) error {
	if request.URL.Host != previous[0].URL.Host {
		return fmt.Errorf("redirected to host %q, which is not the configured one", request.URL.Host)
	}
	if len(previous) > maxRedirectCount {
		return fmt.Errorf("redirected more than %d times", maxRedirectCount)
	}
	return nil
}

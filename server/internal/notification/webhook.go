package notification

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
)

const (
	// The default of 2 would open a connection for nearly every push of a batch.
	maxIdleConnections    = 512
	maxDiscardedBodyBytes = 64 << 10
)

// WebhookSender is the production PushSender. It posts to the operator's gateway.
type WebhookSender struct {
	url    string
	secret []byte
	client *http.Client
}

// NewWebhookSender returns a sender that signs each body with secret.
func NewWebhookSender(url, secret string) *WebhookSender {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConns, transport.MaxIdleConnsPerHost = maxIdleConnections, maxIdleConnections
	return &WebhookSender{url: url, secret: []byte(secret), client: &http.Client{
		Transport: transport,
		// Following a 301 or 302 would turn the POST into a GET, whose 200 delivers nothing.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// Send fails unless the gateway answers 2xx.
func (s *WebhookSender) Send(ctx context.Context, push Push) error {
	body, err := json.Marshal(push)
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.url, bytes.NewReader(body))
	if err != nil {
		return err
	}
	signature := hmac.New(sha256.New, s.secret)
	signature.Write(body)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Porchlight-Signature", "sha256="+hex.EncodeToString(signature.Sum(nil)))

	response, err := s.client.Do(request)
	if err != nil {
		// The outer *url.Error quotes the URL, whose path or query can hold a credential.
		return fmt.Errorf("post to PUSH_WEBHOOK_URL: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	// Only a connection whose response was read to the end is reused.
	_, _ = io.CopyN(io.Discard, response.Body, maxDiscardedBodyBytes)
	if response.StatusCode/100 != 2 {
		return fmt.Errorf("PUSH_WEBHOOK_URL answered with status %d", response.StatusCode)
	}
	return nil
}

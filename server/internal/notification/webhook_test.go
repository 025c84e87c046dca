package notification_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/internal/notification"
)

func TestWebhookPostsASignedBody(t *testing.T) {
	t.Parallel()
	var actualBody, actualSignature string
	gateway := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		actualBody, actualSignature = string(lo.Must(io.ReadAll(request.Body))), request.Header.Get("X-Porchlight-Signature")
	}))
	defer gateway.Close()

	err := notification.NewWebhookSender(gateway.URL, "secret").Send(t.Context(), notification.Push{
		NotificationID: uuid.Nil,
		UserID:         uuid.Max,
		Title:          "Dinner",
		Body:           "At seven",
		Data:           map[string]string{"type": "test"},
		Devices:        []notification.Device{{Platform: "ios", Token: "abc"}},
	})

	require.NoError(t, err)
	require.JSONEq(t, `{
		"notificationId": "00000000-0000-0000-0000-000000000000", "userId": "ffffffff-ffff-ffff-ffff-ffffffffffff",
		"title": "Dinner", "body": "At seven", "data": {"type": "test"}, "devices": [{"platform": "ios", "token": "abc"}]
	}`, actualBody)
	// Computed with `openssl dgst -sha256 -hmac secret`.
	require.Equal(t, "sha256=c425288a7a3f2030f22789c776a9ec694d4e9c0aba37631261cb041b5cf29275", actualSignature)
}

func TestWebhookRedirectIsAFailure(t *testing.T) {
	t.Parallel()
	gateway := httptest.NewServer(http.RedirectHandler("/login", http.StatusFound))
	defer gateway.Close()

	err := notification.NewWebhookSender(gateway.URL, "secret").Send(t.Context(), notification.Push{})

	require.EqualError(t, err, "PUSH_WEBHOOK_URL answered with status 302")
}

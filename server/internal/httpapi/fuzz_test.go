package httpapi

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzDecodeClientFrameReturnsAFrameOrARefusal(f *testing.F) {
	f.Add([]byte(`{"type":"message:read","data":{"threadId":"7b0c6e52-1f0a-4c55-9d3e-58a1c2f4b6d9","sequence":1}}`))
	f.Add([]byte(`{"type":"message:send","data":{"id":1,"kind":"place","body":"","payload":{"place":{"lat":91}}}}`))
	f.Fuzz(func(t *testing.T, payload []byte) {
		frame, err := decodeClientFrame(payload)
		if err == nil {
			require.NotEmpty(t, frame.getType())
			return
		}
		status, _ := toErrorResponse(err)
		require.Equal(t, http.StatusBadRequest, status)
	})
}

func FuzzDecodePingAcceptsOnlyValidJSON(f *testing.F) {
	f.Add([]byte(`{"lat":38.9,"lng":-77.03,"accuracyM":5,"speedMps":-1,"battery":80,"at":"2026-06-10T16:00:00Z"}`))
	f.Fuzz(func(t *testing.T, encoded []byte) {
		ping := decodePing(new(json.RawMessage(encoded)))

		require.True(t, json.Valid(encoded) || ping.At.IsZero())
	})
}

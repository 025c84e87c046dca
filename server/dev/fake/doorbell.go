package fake

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"net/http"
	"regexp"
	"sync/atomic"

	"github.com/samber/lo"

	"porchlight.app/server/internal/doorbell"
)

const (
	doorbellSignatureHeader = "X-Doorbell-Signature"
	doorbellSecret          = "fake-doorbell-secret"
)

var (
	doorbellCodePattern = regexp.MustCompile(`^BELL\d{4}$`)
	errDoorbellOffline  = errors.New("the fake doorbell provider is offline")
)

// DoorbellProvider accepts each pairing code from BELL0000 to BELL9999, which is also the device's ID.
type DoorbellProvider struct {
	IsOffline            atomic.Bool
	LastUnlinkedDeviceID atomic.Pointer[string]
}

// LinkDevice returns a device called "Front door".
func (p *DoorbellProvider) LinkDevice(_ context.Context, pairingCode string) (doorbell.Device, error) {
	if p.IsOffline.Load() {
		return doorbell.Device{}, errDoorbellOffline
	}
	if !doorbellCodePattern.MatchString(pairingCode) {
		return doorbell.Device{}, doorbell.ErrUnknownPairingCode.WithDetail("pairingCode does not match %s", doorbellCodePattern)
	}
	return doorbell.Device{ID: pairingCode, Name: "Front door"}, nil
}

// UnlinkDevice sets LastUnlinkedDeviceID.
func (p *DoorbellProvider) UnlinkDevice(_ context.Context, deviceID string) error {
	if p.IsOffline.Load() {
		return errDoorbellOffline
	}
	p.LastUnlinkedDeviceID.Store(&deviceID)
	return nil
}

// VerifyRing accepts the requests of SignDoorbellRing.
func (p *DoorbellProvider) VerifyRing(header http.Header, body []byte) (event doorbell.RingEvent, err error) {
	if !hmac.Equal([]byte(header.Get(doorbellSignatureHeader)), []byte(computeDoorbellSignature(body))) {
		return event, errors.New(doorbellSignatureHeader + " does not match the body")
	}
	err = json.Unmarshal(body, &event)
	return event, err
}

// SignDoorbellRing returns the webhook request that reports event.
func SignDoorbellRing(event doorbell.RingEvent) (http.Header, []byte) {
	body := lo.Must(json.Marshal(event))
	return http.Header{"Content-Type": {"application/json"}, doorbellSignatureHeader: {computeDoorbellSignature(body)}}, body
}

func computeDoorbellSignature(body []byte) string {
	signature := hmac.New(sha256.New, []byte(doorbellSecret))
	signature.Write(body)
	return hex.EncodeToString(signature.Sum(nil))
}

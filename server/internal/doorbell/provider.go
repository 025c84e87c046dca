// Package doorbell links doorbells, and tells the owner's circle who is home at each ring.
package doorbell

import (
	"context"
	"net/http"
	"time"

	"porchlight.app/server/internal/apperror"
)

// ErrUnknownPairingCode is the Provider's refusal of a pairing code.
var ErrUnknownPairingCode = apperror.New(apperror.NotFound, "unknown_pairing_code", "No doorbell has that code. Check it in your doorbell's app.").WithField("pairingCode")

// Device is a doorbell as the Provider knows it.
type Device struct {
	ID   string
	Name string
}

// RingEvent is one press of a doorbell. A repeated delivery has the same ID.
type RingEvent struct {
	ID       string
	DeviceID string
	RangAt   time.Time
}

// Provider is the external doorbell system. It posts each ring of a linked device to
// /doorbell/webhook until it receives a 2xx response.
type Provider interface {
	// LinkDevice subscribes to the device that pairingCode identifies, or returns
	// ErrUnknownPairingCode. pairingCode is in upper case, without spaces or hyphens.
	LinkDevice(ctx context.Context, pairingCode string) (Device, error)
	UnlinkDevice(ctx context.Context, deviceID string) error
	// VerifyRing fails unless the webhook request is authentic.
	VerifyRing(header http.Header, body []byte) (RingEvent, error)
}

// Package car links a user's car. Its position is shown to that user alone.
package car

import (
	"context"
	"errors"
	"time"

	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/geo"
)

// The errors that a Provider returns for a definite answer.
var (
	ErrUnknownPairingCode = apperror.New(apperror.NotFound, "unknown_pairing_code", "No car has that code. Check it in your car's app.").WithField("pairingCode")
	ErrLinkRevoked        = errors.New("the car's owner has revoked the link")
)

// Link is one user's access to a car.
type Link struct {
	ID      string
	CarName string
}

// State is what a car last reported. A nil field is unknown.
type State struct {
	IsMoving       bool
	ParkedPosition *geo.Point
	RangeM         *int
	IsLocked       *bool
	ReportedAt     time.Time
}

// Provider is the external car system. A call with a linkID may fail with ErrLinkRevoked.
type Provider interface {
	// LinkCar returns a new Link or ErrUnknownPairingCode. pairingCode is in upper case, without
	// spaces or hyphens.
	LinkCar(ctx context.Context, pairingCode string) (Link, error)
	UnlinkCar(ctx context.Context, linkID string) error
	GetState(ctx context.Context, linkID string) (State, error)
	SendDestination(ctx context.Context, linkID string, destination geo.Waypoint) error
}

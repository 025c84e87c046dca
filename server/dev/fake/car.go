package fake

import (
	"context"
	"errors"
	"regexp"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"

	"porchlight.app/server/internal/car"
	"porchlight.app/server/internal/geo"
)

var (
	carCodePattern = regexp.MustCompile(`^CAR\d{4}$`)
	errCarOffline  = errors.New("the fake car provider is offline")
)

// CarProvider has one car, which each pairing code from CAR0000 to CAR9999 links.
type CarProvider struct {
	// ReadState supplies the car's state. It is required.
	ReadState       func() car.State
	IsOffline       atomic.Bool
	LastLinkID      atomic.Pointer[string]
	LastDestination atomic.Pointer[geo.Waypoint]

	revokedLinkIDs sync.Map
}

// LinkCar returns a link to a car called "Family SUV".
func (p *CarProvider) LinkCar(_ context.Context, pairingCode string) (car.Link, error) {
	if p.IsOffline.Load() {
		return car.Link{}, errCarOffline
	}
	if !carCodePattern.MatchString(pairingCode) {
		return car.Link{}, car.ErrUnknownPairingCode.WithDetail("pairingCode does not match %s", carCodePattern)
	}
	link := car.Link{ID: uuid.NewString(), CarName: "Family SUV"}
	p.LastLinkID.Store(&link.ID)
	return link, nil
}

// UnlinkCar revokes the link.
func (p *CarProvider) UnlinkCar(_ context.Context, linkID string) error {
	if err := p.checkLink(linkID); err != nil {
		return err
	}
	p.revokedLinkIDs.Store(linkID, true)
	return nil
}

// GetState returns the result of ReadState.
func (p *CarProvider) GetState(_ context.Context, linkID string) (car.State, error) {
	if err := p.checkLink(linkID); err != nil {
		return car.State{}, err
	}
	return p.ReadState(), nil
}

// SendDestination sets LastDestination.
func (p *CarProvider) SendDestination(_ context.Context, linkID string, destination geo.Waypoint) error {
	if err := p.checkLink(linkID); err != nil {
		return err
	}
	p.LastDestination.Store(&destination)
	return nil
}

func (p *CarProvider) checkLink(linkID string) error {
	if p.IsOffline.Load() {
		return errCarOffline
	}
	if _, isRevoked := p.revokedLinkIDs.Load(linkID); isRevoked {
		return car.ErrLinkRevoked
	}
	return nil
}

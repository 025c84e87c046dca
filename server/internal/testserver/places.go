package testserver

import (
	"github.com/google/uuid"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/geo"
)

// NewPlaceFields describes a Spot with a radius of 150 m.
func NewPlaceFields(name string, point geo.Point, isShared bool) api.PlaceFields {
	return api.PlaceFields{Name: name, Lat: point.Lat, Lng: point.Lng, RadiusM: 150, IsShared: isShared}
}

// CreateSharedPlace saves a Spot for the user's circle and returns its ID.
func (u *User) CreateSharedPlace(name string, point geo.Point) uuid.UUID {
	u.t.Helper()
	return u.createPlace(NewPlaceFields(name, point, true))
}

// CreatePrivatePlace saves a Spot for the user alone and returns its ID.
func (u *User) CreatePrivatePlace(name string, point geo.Point) uuid.UUID {
	u.t.Helper()
	return u.createPlace(NewPlaceFields(name, point, false))
}

// SetAlertEnabled switches the alert of kind for targetID, which may be nil.
func (u *User) SetAlertEnabled(kind api.AlertTopicKind, targetID *uuid.UUID, isEnabled bool) Response {
	return u.Put("/alert-settings", JSON{"topic": api.AlertTopic{Kind: kind, TargetID: targetID}, "enabled": isEnabled})
}

func (u *User) createPlace(fields api.PlaceFields) uuid.UUID {
	u.t.Helper()
	id := uuid.New()
	u.Put("/places/"+id.String(), fields).RequireSuccess()
	return id
}

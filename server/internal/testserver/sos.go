package testserver

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/api"
)

// SetSOSContacts replaces u's contacts from the circle.
func (u *User) SetSOSContacts(contacts ...*User) {
	u.t.Helper()
	contactIDs := lo.Map(contacts, func(contact *User, _ int) uuid.UUID { return contact.ID })
	u.Put("/sos/contacts", JSON{"contactIds": contactIDs}).RequireSuccess()
}

// AddExternalContact returns the new contact's ID.
func (u *User) AddExternalContact(name, email string) uuid.UUID {
	u.t.Helper()
	contactID := uuid.New()
	u.Put("/sos/contacts/external/"+contactID.String(), JSON{"name": name, "email": email}).RequireSuccess()
	return contactID
}

// RaiseSOS sends an SOS with a new ID and no position, unless fields says otherwise.
func (u *User) RaiseSOS(fields JSON) api.SosEvent {
	u.t.Helper()
	return Decode[api.SosEvent](u.Post("/sos", lo.Assign(JSON{"id": uuid.New(), "type": "sos"}, fields)))
}

func (u *User) AcknowledgeSOS(eventID uuid.UUID) api.SosEvent {
	u.t.Helper()
	return Decode[api.SosEvent](u.Post("/sos/"+eventID.String()+"/ack", nil))
}

func (u *User) StopSOS(eventID uuid.UUID) api.SosEvent {
	u.t.Helper()
	return Decode[api.SosEvent](u.Post("/sos/"+eventID.String()+"/stop", nil))
}

func (u *User) GetSOS(eventID uuid.UUID) api.SosEvent {
	u.t.Helper()
	return Decode[api.SosEvent](u.Get("/sos/" + eventID.String()))
}

// ListSOS returns the open events that u sent or receives.
func (u *User) ListSOS() []api.SosEvent {
	u.t.Helper()
	return Decode[api.SosEventList](u.Get("/sos")).Events
}

// CreateCheckIn starts a 60 s crash check-in with a new ID, unless fields says otherwise.
func (u *User) CreateCheckIn(fields JSON) api.CheckIn {
	u.t.Helper()
	return Decode[api.CheckIn](u.Post("/check-ins", lo.Assign(JSON{"id": uuid.New(), "kind": "crash", "timeoutS": 60}, fields)))
}

func (u *User) ConfirmCheckIn(checkInID uuid.UUID) {
	u.t.Helper()
	u.Post("/check-ins/"+checkInID.String()+"/confirm", nil).RequireSuccess()
}

// CreateSOSFamily returns Maya and her contact Dana, in a circle without a plan or grants.
func (c *Client) CreateSOSFamily() (sender, contact *User) {
	c.t.Helper()
	contact, sender = c.SignUp("Dana"), c.SignUp("Maya")
	CreateCircle(contact, sender)
	sender.SetSOSContacts(contact)
	return sender, contact
}

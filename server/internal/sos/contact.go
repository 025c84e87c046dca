package sos

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/apperror"
	"porchlight.app/server/internal/textutil"
)

const maxExternalContacts = 5

// The refusals of the contact operations.
var (
	ErrInvalidContact     = apperror.New(apperror.Invalid, "invalid_contact", "Choose contacts from the other members of your circle.").WithField("contactIds")
	ErrUnreachableContact = apperror.New(apperror.Invalid, "unreachable_contact", "Enter an email address or a phone number.").WithField("email")
	ErrDuplicateContact   = apperror.New(apperror.Conflict, "duplicate_contact", "Another contact already has that email address.").WithField("email")
	ErrTooManyContacts    = apperror.New(apperror.Conflict, "too_many_contacts", "You can add up to 5 contacts outside your circle.")
)

// ExternalContact is a contact without an account. Phone or Email may be empty.
type ExternalContact struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	ID     uuid.UUID `gorm:"primaryKey"`
	Name   string
	Phone  string
	Email  string
}

// TableName implements GORM's schema.Tabler.
func (ExternalContact) TableName() string { return "sos_external_contacts" }

// Contacts are the people whom a user's SOS alerts.
type Contacts struct {
	MemberIDs []uuid.UUID
	External  []ExternalContact
}

// GetContacts returns userID's contacts.
func (s *Service) GetContacts(ctx context.Context, userID uuid.UUID) (Contacts, error) {
	return s.store.getContacts(ctx, userID)
}

// SetMemberContacts replaces userID's contacts from the circle.
func (s *Service) SetMemberContacts(ctx context.Context, userID uuid.UUID, contactIDs []uuid.UUID) error {
	return s.changeContacts(ctx, userID, func(ctx context.Context, current Contacts) error {
		memberIDs, err := s.Circles.ListMemberIDs(ctx, userID)
		if err != nil {
			return err
		}
		if invalidIDs := lo.Without(contactIDs, lo.Without(memberIDs, userID)...); len(invalidIDs) > 0 {
			return ErrInvalidContact.WithDetail("contactIds holds %s, which is not another member of the caller's circle", invalidIDs[0])
		}
		s.Hub.PublishChange(ctx, "sos", lo.Without(current.MemberIDs, contactIDs...)...)
		return s.store.replaceMemberContacts(ctx, userID, contactIDs)
	})
}

// SaveExternalContact adds or changes contact.
func (s *Service) SaveExternalContact(ctx context.Context, contact ExternalContact) error {
	contact.Name = textutil.CollapseSpaces(contact.Name)
	contact.Phone = textutil.CollapseSpaces(contact.Phone)
	contact.Email = account.NormalizeEmail(contact.Email)
	if contact.Phone == "" && contact.Email == "" {
		return ErrUnreachableContact.WithDetail("phone and email are both empty")
	}
	return s.changeContacts(ctx, contact.UserID, func(ctx context.Context, current Contacts) error {
		others := lo.Reject(current.External, func(other ExternalContact, _ int) bool { return other.ID == contact.ID })
		if len(others) >= maxExternalContacts {
			return ErrTooManyContacts.WithDetail("the caller has %d external contacts; the maximum is %d", len(others), maxExternalContacts)
		}
		if contact.Email != "" && lo.SomeBy(others, func(other ExternalContact) bool { return other.Email == contact.Email }) {
			return ErrDuplicateContact.WithDetail("another external contact has email %q", contact.Email)
		}
		return s.store.upsertExternalContact(ctx, contact)
	})
}

// DeleteExternalContact removes a contact of userID, if it exists.
func (s *Service) DeleteExternalContact(ctx context.Context, userID, contactID uuid.UUID) error {
	return s.changeContacts(ctx, userID, func(ctx context.Context, _ Contacts) error {
		return s.store.deleteExternalContact(ctx, userID, contactID)
	})
}

func (s *Service) changeContacts(ctx context.Context, userID uuid.UUID, change func(context.Context, Contacts) error) error {
	return s.runLocked(ctx, userID, func(ctx context.Context) error {
		current, err := s.GetContacts(ctx, userID)
		if err != nil {
			return err
		}
		if err := change(ctx, current); err != nil {
			return err
		}
		s.Hub.PublishChange(ctx, "sosContacts", userID)
		return s.synchronizeRecipients(ctx, userID)
	})
}

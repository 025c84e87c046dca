package sos

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"porchlight.app/server/internal/database"
)

func (s store) getContacts(ctx context.Context, userID uuid.UUID) (Contacts, error) {
	var contacts Contacts
	err := s.db.WithContext(ctx).Table("sos_contacts").Where("user_id = ?", userID).
		Order("contact_id").Pluck("contact_id", &contacts.MemberIDs).Error
	if err != nil {
		return Contacts{}, err
	}
	err = s.db.WithContext(ctx).Where("user_id = ?", userID).Order("name, id").Find(&contacts.External).Error
	return contacts, err
}

// The links that stay are not rewritten, because recipients cascade from them.
func (s store) replaceMemberContacts(ctx context.Context, userID uuid.UUID, contactIDs []uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(`
		WITH removed AS (DELETE FROM sos_contacts WHERE user_id = ? AND contact_id <> ALL (?::uuid[]))
		INSERT INTO sos_contacts (user_id, contact_id) SELECT ?, unnest(?::uuid[]) ON CONFLICT DO NOTHING`,
		userID, database.NewArray(contactIDs), userID, database.NewArray(contactIDs)).Error
}

// A change of address invalidates the links that were sent to the previous one.
func (s store) upsertExternalContact(ctx context.Context, contact ExternalContact) error {
	err := s.db.WithContext(ctx).
		Delete(&ExternalContact{}, "user_id = ? AND id = ? AND email <> ?", contact.UserID, contact.ID, contact.Email).Error
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&contact).Error
}

func (s store) deleteExternalContact(ctx context.Context, userID, contactID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&ExternalContact{}, "user_id = ? AND id = ?", userID, contactID).Error
}

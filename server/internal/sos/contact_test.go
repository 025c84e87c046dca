package sos_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

func saveExternalContact(user *testserver.User, contactID uuid.UUID, fields testserver.JSON) testserver.Response {
	return user.Put("/sos/contacts/external/"+contactID.String(), fields)
}

func TestContactMustBeAnotherCircleMember(t *testing.T) {
	t.Parallel()
	server, sender, _ := startWithFamily(t)

	for _, contactID := range []uuid.UUID{sender.ID, server.CreateUser("Stranger").ID} {
		sender.Put("/sos/contacts", testserver.JSON{"contactIds": []uuid.UUID{contactID}}).RequireError(http.StatusBadRequest, "invalid_contact")
	}
}

func TestExternalContactIsNormalized(t *testing.T) {
	t.Parallel()
	user, contactID := testserver.Start(t).CreateUser("Maya"), uuid.New()

	response := saveExternalContact(user, contactID, testserver.JSON{"name": " Aunt\n Ruth ", "phone": " (202) 555-0143", "email": " Ruth@Example.com "})

	require.Equal(t, api.SosContacts{
		ContactIds:       []uuid.UUID{},
		ExternalContacts: []api.ExternalSosContact{{ID: contactID, Name: "Aunt Ruth", Phone: "(202) 555-0143", Email: "ruth@example.com"}},
	}, testserver.Decode[api.SosContacts](response))
}

func TestSixthExternalContactIsRefused(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Maya")
	for index := range 5 {
		user.AddExternalContact("Friend", fmt.Sprintf("friend%d@example.com", index))
	}

	response := saveExternalContact(user, uuid.New(), testserver.JSON{"name": "Ruth", "email": "ruth@example.com"})

	response.RequireError(http.StatusConflict, "too_many_contacts")
}

func TestExternalContactNeedsAPhoneOrAnEmail(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Maya")

	saveExternalContact(user, uuid.New(), testserver.JSON{"name": "Ruth", "phone": " "}).RequireError(http.StatusBadRequest, "unreachable_contact")
}

func TestDuplicateEmailIsRefused(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Maya")
	user.AddExternalContact("Ruth", "ruth@example.com")

	response := saveExternalContact(user, uuid.New(), testserver.JSON{"name": "Aunt Ruth", "email": "RUTH@example.com"})

	response.RequireError(http.StatusConflict, "duplicate_contact")
}

func TestContactWithoutEmailIsReportedAsNotAlerted(t *testing.T) {
	t.Parallel()
	user := testserver.Start(t).CreateUser("Maya")
	saveExternalContact(user, uuid.New(), testserver.JSON{"name": "Ruth", "phone": "202 555 0143"}).RequireSuccess()

	require.Equal(t, api.SosRecipientChannelNone, user.RaiseSOS(nil).Recipients[0].Channel)
}

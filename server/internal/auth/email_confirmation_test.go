package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight.app/server/api"
	"porchlight.app/server/internal/testserver"
)

func confirmEmail(user *testserver.User, code string) testserver.Response {
	return user.Post("/me/email-confirmation", testserver.JSON{"code": code})
}

func checkCode(server *testserver.Server, code string) testserver.Response {
	return server.NewClient().Post("/auth/code/check", testserver.JSON{"email": email, "code": code})
}

func deleteUnconfirmedAccount(server *testserver.Server, code string) testserver.Response {
	return server.NewClient().Post("/auth/code/account-deletion", testserver.JSON{"email": email, "code": code})
}

func startServerWithConfirmedUser(t *testing.T) (*testserver.Server, *testserver.User) {
	server, user := startServerWithUser(t)
	confirmEmail(user, receiveCode(t, server, server.Mail)).RequireSuccess()
	return server, user
}

func TestFirstCodeSignInEndsTheEarlierSessionAndPassword(t *testing.T) {
	server, creator := startServerWithUser(t)

	verifyCode(server, receiveCode(t, server, server.Mail)).RequireSuccess()

	creator.Get("/me").RequireError(http.StatusUnauthorized, "invalid_session")
	logIn(server, email, testserver.Password).RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestPasswordCanBeResetAfterTheFirstCodeSignIn(t *testing.T) {
	server, _ := startServerWithUser(t)
	verifyCode(server, receiveCode(t, server, server.Mail)).RequireSuccess()

	resetPassword(server, receiveCode(t, server, server.Mail), testserver.Password).RequireSuccess()

	logIn(server, email, testserver.Password).RequireSuccess()
}

func TestSecondCodeSignInKeepsTheSessionOfTheFirst(t *testing.T) {
	server, _ := startServerWithUser(t)
	device := server.NewClient()
	device.Token = testserver.Decode[api.SignInResult](verifyCode(server, receiveCode(t, server, server.Mail))).Token

	verifyCode(server, receiveCode(t, server, server.Mail)).RequireSuccess()

	device.Get("/me").RequireSuccess()
}

func TestCodeSignInRevokesNothingOnceTheEmailIsConfirmed(t *testing.T) {
	server, user := startServerWithConfirmedUser(t)

	verifyCode(server, receiveCode(t, server, server.Mail)).RequireSuccess()

	require.True(t, testserver.Decode[api.User](user.Get("/me")).IsEmailConfirmed)
	logIn(server, email, testserver.Password).RequireSuccess()
}

func TestAnotherUsersCodeConfirmsNothing(t *testing.T) {
	server, _ := startServerWithUser(t)

	confirmEmail(server.CreateUser("Maya"), receiveCode(t, server, server.Mail)).RequireError(http.StatusForbidden, "incorrect_code")
}

func TestEveryCodeOperationSharesOneFailureLimit(t *testing.T) {
	server, user := startServerWithUser(t)

	for range 5 {
		confirmEmail(user, "000000").RequireError(http.StatusForbidden, "incorrect_code")
		checkCode(server, "000000").RequireError(http.StatusUnauthorized, "invalid_code")
		deleteUnconfirmedAccount(server, "000000").RequireError(http.StatusUnauthorized, "invalid_code")
	}

	verifyCode(server, "000000").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestCheckNamesEveryoneWhoCanReceiveTheLocation(t *testing.T) {
	server, creator := startServerWithUser(t)
	viewer, contact := server.CreateUser("Maya"), server.CreateUser("Leo")
	testserver.CreateCircle(creator, viewer, contact, server.CreateUser("Sam"))
	creator.ShareWith(viewer)
	creator.SetSOSContacts(contact)
	creator.AddExternalContact("Ruth", "ruth@example.com")

	actual := testserver.Decode[api.OneTimeCodeCheck](checkCode(server, receiveCode(t, server, server.Mail))).UnconfirmedAccount

	require.Equal(t, &api.UnconfirmedAccount{DisplayName: "Dana", CreatedAt: testserver.StartTime, RecipientNames: []string{"Leo", "Maya", "Ruth"}}, actual)
}

func TestCheckOmitsAConfirmedAccount(t *testing.T) {
	server, _ := startServerWithConfirmedUser(t)

	require.Nil(t, testserver.Decode[api.OneTimeCodeCheck](checkCode(server, receiveCode(t, server, server.Mail))).UnconfirmedAccount)
}

func TestCodeCheckedOnTheFifthAttemptStillSignsIn(t *testing.T) {
	server, _ := startServerWithUser(t)
	code := receiveCode(t, server, server.Mail)
	submitIncorrectCodes(server, code, 4)

	checkCode(server, code).RequireSuccess()

	verifyCode(server, code).RequireSuccess()
}

func TestMailboxOwnerCanReplaceAnUnconfirmedAccount(t *testing.T) {
	server, creator := startServerWithUser(t)

	deleteUnconfirmedAccount(server, receiveCode(t, server, server.Mail)).RequireSuccess()

	creator.Get("/me").RequireError(http.StatusUnauthorized, "invalid_session")
	require.NotEqual(t, creator.ID, server.CreateUser("Dana").ID)
}

func TestCodeAloneCannotDeleteAConfirmedAccount(t *testing.T) {
	server, _ := startServerWithConfirmedUser(t)

	deleteUnconfirmedAccount(server, receiveCode(t, server, server.Mail)).RequireError(http.StatusConflict, "email_confirmed")
}

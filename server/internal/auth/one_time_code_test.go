package auth_test

import (
	"errors"
	"net/http"
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"porchlight.app/server/api"
	"porchlight.app/server/dev/fake"
	"porchlight.app/server/internal/app"
	"porchlight.app/server/internal/auth"
	"porchlight.app/server/internal/config"
	"porchlight.app/server/internal/mail"
	"porchlight.app/server/internal/testserver"
)

const email = "dana@example.com"

func startServerWithUser(t *testing.T, options ...testserver.Option) (*testserver.Server, *testserver.User) {
	t.Parallel()
	server := testserver.Start(t, options...)
	return server, server.CreateUser("Dana")
}

func requestCode(server *testserver.Server, email string) testserver.Response {
	return server.NewClient().Post("/auth/code/request", testserver.JSON{"email": email})
}

func receiveCode(t *testing.T, server *testserver.Server, inbox *fake.MailSender) string {
	messageCount := len(inbox.Messages())
	requestCode(server, " Dana@example.com").RequireSuccess()
	testserver.WaitUntil(t, func() bool { return len(inbox.Messages()) > messageCount })
	message := inbox.Messages()[messageCount]
	require.Equal(t, email, message.To)
	return regexp.MustCompile(`\b\d{6}\b`).FindString(message.Body)
}

func verifyCode(server *testserver.Server, code string) testserver.Response {
	return server.NewClient().Post("/auth/code/verify", testserver.JSON{"email": "DANA@example.com ", "code": code})
}

func resetPassword(server *testserver.Server, code, newPassword string) testserver.Response {
	return server.NewClient().Post("/auth/code/verify", testserver.JSON{"email": email, "code": code, "newPassword": newPassword})
}

func submitIncorrectCodes(server *testserver.Server, correctCode string, attemptCount int) {
	for range attemptCount {
		verifyCode(server, lo.Ternary(correctCode == "000000", "000001", "000000")).RequireError(http.StatusUnauthorized, "invalid_code")
	}
}

func listCodeHashes(t *testing.T, server *testserver.Server) []string {
	var codeHashes []string
	require.NoError(t, server.App.DB.WithContext(t.Context()).Table("one_time_codes").Pluck("code_hash", &codeHashes).Error)
	return codeHashes
}

func TestCodeMailedOverSMTPSignsIn(t *testing.T) {
	address, inbox := testserver.StartSMTPServer(t)
	sender, err := mail.NewSMTPSender("smtp://"+address, "Porchlight <hello@example.com>")
	require.NoError(t, err)
	server, user := startServerWithUser(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.MailSender = sender })

	result := testserver.Decode[api.SignInResult](verifyCode(server, receiveCode(t, server, inbox)))

	require.Equal(t, user.ID, result.User.ID)
}

func TestCodeIgnoresSpaces(t *testing.T) {
	server, _ := startServerWithUser(t)
	code := receiveCode(t, server, server.Mail)

	verifyCode(server, " "+code[:3]+" "+code[3:]+"\n").RequireSuccess()
}

func TestCodeIsStoredAsABcryptHash(t *testing.T) {
	server, _ := startServerWithUser(t)

	code := receiveCode(t, server, server.Mail)

	require.NoError(t, bcrypt.CompareHashAndPassword([]byte(listCodeHashes(t, server)[0]), []byte(code)))
}

func TestSimultaneousVerificationsUseACodeOnce(t *testing.T) {
	server, _ := startServerWithUser(t)
	code := receiveCode(t, server, server.Mail)
	statuses := make([]int, 4)

	var verifications sync.WaitGroup
	for index := range statuses {
		verifications.Go(func() { statuses[index] = verifyCode(server, code).Status })
	}
	verifications.Wait()

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 3}, lo.CountValues(statuses))
}

func TestCodeIsAcceptedOnTheFifthAttempt(t *testing.T) {
	server, _ := startServerWithUser(t)
	code := receiveCode(t, server, server.Mail)

	submitIncorrectCodes(server, code, 4)

	verifyCode(server, code).RequireSuccess()
}

func TestCodeIsRefusedOnTheSixthAttempt(t *testing.T) {
	server, _ := startServerWithUser(t)
	code := receiveCode(t, server, server.Mail)

	submitIncorrectCodes(server, code, 5)

	verifyCode(server, code).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestNewCodeWorksAfterThePreviousOneIsExhausted(t *testing.T) {
	server, _ := startServerWithUser(t)
	submitIncorrectCodes(server, receiveCode(t, server, server.Mail), 5)

	verifyCode(server, receiveCode(t, server, server.Mail)).RequireSuccess()
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server, _ := startServerWithUser(t)
	code := receiveCode(t, server, server.Mail)

	server.AdvanceTime(10 * time.Minute)

	verifyCode(server, code).RequireError(http.StatusUnauthorized, "invalid_code")
}

func TestExpiryJobDeletesACodeOnlyOnceItHasExpired(t *testing.T) {
	server, _ := startServerWithUser(t)
	receiveCode(t, server, server.Mail)

	for _, expectedCount := range []int{1, 0} {
		server.AdvanceTime(9 * time.Minute)
		server.RunJob(auth.ExpiryJobName)

		require.Len(t, listCodeHashes(t, server), expectedCount)
	}
}

func TestCodeRequestsGetTheSameResponsesForAnUnknownEmail(t *testing.T) {
	server, _ := startServerWithUser(t)
	server.Mail.SetFailure(errors.New("the SMTP server is down"))

	for _, requestedEmail := range []string{email, "unknown@example.com"} {
		statuses := lo.Times(6, func(int) int { return requestCode(server, requestedEmail).Status })

		require.Equal(t, []int{204, 204, 204, 204, 204, 429}, statuses, requestedEmail)
	}
}

func TestSixthRequestIssuesNoCodeEvenWithoutTheRateLimiter(t *testing.T) {
	server, _ := startServerWithUser(t)
	codes := lo.Times(5, func(int) string { return receiveCode(t, server, server.Mail) })
	server.Redis.FlushAll()

	requestCode(server, email).RequireSuccess()

	verifyCode(server, codes[4]).RequireSuccess()
}

func TestCodeSignsInWhilePasswordAttemptsAreBlocked(t *testing.T) {
	server, _ := startServerWithUser(t)
	exhaustPasswordAttempts(server, email)

	verifyCode(server, receiveCode(t, server, server.Mail)).RequireSuccess()
}

func TestCodeResetsAForgottenPassword(t *testing.T) {
	server, _ := startServerWithUser(t)

	resetPassword(server, receiveCode(t, server, server.Mail), "a new password").RequireSuccess()

	logIn(server, email, "a new password").RequireSuccess()
}

func TestPasswordResetRevokesEarlierSessions(t *testing.T) {
	server, user := startServerWithConfirmedUser(t)

	resetPassword(server, receiveCode(t, server, server.Mail), "a new password").RequireSuccess()

	user.Get("/me").RequireError(http.StatusUnauthorized, "invalid_session")
}

func TestRefusedNewPasswordDoesNotConsumeTheCode(t *testing.T) {
	server, _ := startServerWithUser(t)
	code := receiveCode(t, server, server.Mail)

	resetPassword(server, code, strings.Repeat("é", 37)).RequireError(http.StatusBadRequest, "password_too_long")

	resetPassword(server, code, "a new password").RequireSuccess()
}

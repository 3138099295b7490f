package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

const newEmail = "new@example.com"

func requestEmailChange(user *testkit.User, address string) *testkit.Response {
	return user.Post("/me/email/request", api.RequestEmailChangeJSONRequestBody{Email: address})
}

func verifyEmailChange(user *testkit.User, address, code string) *testkit.Response {
	return user.Post("/me/email/verify", api.VerifyEmailChangeJSONRequestBody{Email: address, Code: code})
}

func changeEmail(server *testkit.Server, user *testkit.User, address string) *testkit.Response {
	requestEmailChange(user, address).RequireStatus(http.StatusOK)
	return verifyEmailChange(user, address, server.GetLastCode(address))
}

func TestUpdateChangesOnlyTheGivenSettings(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()
	expected := testkit.Decode[api.User](user.Get("/me"))
	expected.TimeZone, expected.NotificationsEnabled = "Asia/Tokyo", true

	user.Patch("/me", map[string]any{"timeZone": "Asia/Tokyo", "notificationsEnabled": true}).RequireStatus(http.StatusOK)

	require.Equal(t, expected, testkit.Decode[api.User](user.Get("/me")))
}

func TestDisplayNameIsOneLineOfPlainText(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()

	updated := testkit.Decode[api.User](user.Patch("/me", map[string]any{"displayName": " Zoë \"<script>\"\r\nBcc: 😀 "}))

	require.Equal(t, `Zoë "<script>" Bcc: 😀`, updated.DisplayName)
}

func TestInvalidSettingIsRefused(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()

	for _, testCase := range []struct {
		field, value string
		expected     api.FieldErrorCode
	}{
		{"displayName", " ", api.FieldErrorCodeRequired},
		{"displayName", strings.Repeat("😀", 81), api.FieldErrorCodeTooLong},
		{"displayName", "a\x00b", api.FieldErrorCodeInvalid},
		{"timeZone", "Mars/Olympus", api.FieldErrorCodeInvalid},
	} {
		user.Patch("/me", map[string]any{testCase.field: testCase.value}).RequireFieldError(testCase.field, testCase.expected)
	}
}

func TestEmailChangeMovesTheAccount(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()

	changeEmail(server, user, newEmail).RequireStatus(http.StatusOK)

	require.Equal(t, user.ID, server.SignIn(newEmail).ID)
	require.NotEqual(t, user.ID, server.SignIn(user.Email).ID)
}

func TestEmailChangeNotifiesTheOldAddress(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()

	changeEmail(server, user, newEmail).RequireStatus(http.StatusOK)

	server.WaitUntilIdle()
	messages := server.Outbox.MessagesTo(user.Email)
	require.Len(t, messages, 1)
	require.Contains(t, messages[0].Text, "now uses "+newEmail)
}

func TestEmailChangeIsSafeToRepeat(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	changeEmail(server, user, newEmail).RequireStatus(http.StatusOK)

	repeated := testkit.Decode[api.User](verifyEmailChange(user, newEmail, server.GetLastCode(newEmail)))

	require.Equal(t, newEmail, repeated.Email)
}

func TestEmailChangeNeedsTheRightCode(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	requestEmailChange(user, newEmail).RequireStatus(http.StatusOK)

	verifyEmailChange(user, newEmail, testkit.GetWrongCode(server.GetLastCode(newEmail))).RequireProblem(api.ProblemCodeCodeWrong)

	require.Equal(t, user.Email, testkit.Decode[api.User](user.Get("/me")).Email)
}

func TestEmailChangeCodeServesOnlyItsUserAndPurpose(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	requestEmailChange(server.NewUser(), newEmail).RequireStatus(http.StatusOK)
	code := server.GetLastCode(newEmail)

	verifyEmailChange(server.NewUser(), newEmail, code).RequireProblem(api.ProblemCodeCodeExpired)
	server.VerifySignInCode(newEmail, code).RequireProblem(api.ProblemCodeCodeExpired)
}

func TestEmailChangeToAnotherAccountsAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	changeEmail(server, server.NewUser(), server.NewUser().Email).RequireProblem(api.ProblemCodeEmailTaken)
}

func TestEmailChangeToTheCurrentAddressIsRefused(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()

	requestEmailChange(user, user.Email).RequireFieldError("email", api.FieldErrorCodeDuplicate)
}

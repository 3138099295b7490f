package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

const password = "correct horse battery"

func setPassword(user *testkit.User, newPassword string) *testkit.Response {
	return user.Put("/me/password", api.SetPasswordJSONRequestBody{Password: newPassword})
}

func signInWithPassword(server *testkit.Server, typedEmail, typedPassword string) *testkit.Response {
	return server.NewClient().Post("/auth/login", api.SignInWithPasswordJSONRequestBody{Email: typedEmail, Password: typedPassword})
}

func TestPasswordSignsIn(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	setPassword(user, password).RequireStatus(http.StatusOK)

	tokens := testkit.Decode[api.Tokens](signInWithPassword(server, " "+strings.ToUpper(user.Email), password))

	require.Equal(t, user.ID, tokens.UserID)
}

func TestReplacedPasswordIsRefused(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	setPassword(user, password).RequireStatus(http.StatusOK)

	setPassword(user, "another password").RequireStatus(http.StatusOK)

	signInWithPassword(server, user.Email, password).RequireProblem(api.ProblemCodeCredentialsWrong)
}

func TestAccentsMatchInEitherEncoding(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	setPassword(user, "Zo\u00eb's password").RequireStatus(http.StatusOK)

	signInWithPassword(server, user.Email, "Zoe\u0308's password").RequireStatus(http.StatusOK)
}

func TestPasswordLengthLimits(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()

	setPassword(user, strings.Repeat("é", 7)).RequireFieldError("password", api.FieldErrorCodeTooShort)
	setPassword(user, strings.Repeat("a", 8)).RequireStatus(http.StatusOK)
	setPassword(user, strings.Repeat("😀", 18)).RequireStatus(http.StatusOK)
	setPassword(user, strings.Repeat("😀", 18)+"a").RequireFieldError("password", api.FieldErrorCodeTooLong)
}

func TestSignInDoesNotTruncateAPasswordTo72Bytes(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	setPassword(user, strings.Repeat("a", 72)).RequireStatus(http.StatusOK)

	signInWithPassword(server, user.Email, strings.Repeat("a", 73)).RequireFieldError("password", api.FieldErrorCodeTooLong)
}

func TestPasswordChangeRevokesEveryOtherSession(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	tokens := testkit.Decode[api.Tokens](setPassword(phone, password))

	requireSignedOut(server, tablet)
	require.True(t, testkit.Decode[api.User](server.NewUserWithTokens(email, tokens).Get("/me")).HasPassword)
}

func TestPasswordChangeIsAnnouncedByEmail(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()

	setPassword(user, password).RequireStatus(http.StatusOK)

	server.WaitUntilIdle()
	messages := server.Outbox.MessagesTo(user.Email)
	require.Len(t, messages, 1)
	require.Equal(t, "A password was set for your Yearpost account", messages[0].Subject)
}

func TestTwoLostPasswordResponsesDoNotSignTheUserOut(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()

	setPassword(user, password).RequireStatus(http.StatusOK)
	setPassword(user, password).RequireStatus(http.StatusOK)

	refreshUser(server, user).Get("/me").RequireStatus(http.StatusOK)
}

package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

const email = "test+kids@example.com"

func requestCode(server *testkit.Server, typedEmail string) *testkit.Response {
	return server.NewClient().Post("/auth/code/request", api.RequestSignInCodeJSONRequestBody{Email: typedEmail})
}

func TestFirstSignInCreatesTheAccount(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	user := server.SignIn(email)

	expected := api.User{ID: user.ID, Email: email, TimeZone: testkit.UserTimeZone, CreatedAt: testkit.StartTime}
	require.Equal(t, expected, testkit.Decode[api.User](user.Get("/me")))
}

func TestSignUpCreditsAreGrantedOnce(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.SignIn(email)

	credits := testkit.Decode[api.Credits](server.SignIn(email).Get("/credits"))

	require.Equal(t, []int{3, 0}, []int{credits.Short, credits.Long})
}

func TestSpellingsOfAnAddressShareOneAccount(t *testing.T) {
	t.Parallel()
	for typed, normalized := range map[string]string{
		" TesT+kids@Example.com ": email,
		"you@xn--exmple-cua.com":  "you@exämple.com",
	} {
		t.Run(normalized, func(t *testing.T) {
			server := testkit.NewServer(t)
			user := server.SignIn(normalized)

			requestCode(server, typed).RequireStatus(http.StatusOK)
			tokens := testkit.Decode[api.Tokens](server.VerifySignInCode(typed, server.GetLastCode(normalized)))

			require.Equal(t, user.ID, tokens.UserID)
		})
	}
}

func TestMalformedAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	requestCode(server, "maria@example.com\r\nBcc: eve@example.com").RequireFieldError("email", api.FieldErrorCodeInvalid)
}

func TestAddressThatTheRelayRejectsIsUnreachable(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.Outbox.BounceAddress(email)

	requestCode(server, email).RequireFieldError("email", api.FieldErrorCodeUnreachable)
}

func TestRelayOutageIsNotReportedAsSent(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.Outbox.FailAddress(email)

	requestCode(server, email).RequireProblem(api.ProblemCodeInternal)
}

func TestUnknownDeviceTimeZoneFallsBackToUTC(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	request := api.VerifySignInCodeJSONRequestBody{Email: email, Code: server.RequestSignInCode(email), TimeZone: "GMT+05:30"}

	tokens := testkit.Decode[api.Tokens](server.NewClient().Post("/auth/code/verify", request))

	require.Equal(t, "UTC", testkit.Decode[api.User](server.NewUserWithTokens(email, tokens).Get("/me")).TimeZone)
}

func TestCodeIsStoredAsABcryptHash(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.RequestSignInCode(email)

	var stored string
	require.NoError(t, server.Deps.Pool.QueryRow(t.Context(), "SELECT code_hash FROM verification_codes").Scan(&stored))

	require.True(t, strings.HasPrefix(stored, "$2a$"), stored)
}

func TestPastedCodeWithSpacesIsAccepted(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	code := server.RequestSignInCode(email)

	server.VerifySignInCode(email, "\u200b"+code[:3]+" "+code[3:]+"\n").RequireStatus(http.StatusOK)
}

func TestCodeWorksUntilTenMinutesHavePassed(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	code := server.RequestSignInCode(email)

	server.Clock.Advance(10*time.Minute - time.Second)

	server.VerifySignInCode(email, code).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	code := server.RequestSignInCode(email)

	server.Clock.Advance(10 * time.Minute)

	server.VerifySignInCode(email, code).RequireProblem(api.ProblemCodeCodeExpired)
}

func TestCodeSignsInOnlyOnce(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	code := server.RequestSignInCode(email)

	statusCounts := testkit.CountConcurrentStatuses(3, func(int) *testkit.Response { return server.VerifySignInCode(email, code) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 2}, statusCounts)
}

func TestCodeOfAnotherAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	server.VerifySignInCode(email, server.RequestSignInCode("eve@example.com")).RequireProblem(api.ProblemCodeCodeExpired)
}

func useUpAttempts(server *testkit.Server, code string, attemptCount int) {
	for range attemptCount {
		server.VerifySignInCode(email, testkit.GetWrongCode(code)).RequireProblem(api.ProblemCodeCodeWrong)
	}
}

func TestFifthAttemptCanSucceed(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	code := server.RequestSignInCode(email)
	useUpAttempts(server, code, 4)

	server.VerifySignInCode(email, code).RequireStatus(http.StatusOK)
}

func TestSixthAttemptFailsWithTheRightCode(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	code := server.RequestSignInCode(email)
	useUpAttempts(server, code, 5)

	server.VerifySignInCode(email, code).RequireProblem(api.ProblemCodeTooManyAttempts)
}

func TestNewCodeHasItsOwnAttempts(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	useUpAttempts(server, server.RequestSignInCode(email), 5)

	server.VerifySignInCode(email, server.RequestSignInCode(email)).RequireStatus(http.StatusOK)
}

func TestConcurrentGuessesShareTheFiveAttempts(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	wrongCode := testkit.GetWrongCode(server.RequestSignInCode(email))

	statusCounts := testkit.CountConcurrentStatuses(12, func(int) *testkit.Response { return server.VerifySignInCode(email, wrongCode) })

	require.Equal(t, map[int]int{http.StatusUnprocessableEntity: 5, http.StatusTooManyRequests: 7}, statusCounts)
}

func TestResponsesDoNotRevealAnAccount(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	withPassword := server.NewUser()
	setPassword(withPassword, password).RequireStatus(http.StatusOK)
	probe := func(address string) []string {
		return []string{
			string(server.VerifySignInCode(address, "123456").Body),
			string(requestCode(server, address).Body),
			string(server.VerifySignInCode(address, testkit.GetWrongCode(server.GetLastCode(address))).Body),
			string(signInWithPassword(server, address, "a wrong password").Body),
			string(requestEmailChange(server.NewUser(), address).Body),
		}
	}

	expected := probe("nobody@example.com")

	require.Equal(t, expected, probe(withPassword.Email))
	require.Equal(t, expected, probe(server.NewUser().Email))
}

func TestDeviceTimeZoneThatIsAnOffsetIsKept(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	request := api.VerifySignInCodeJSONRequestBody{Email: email, Code: server.RequestSignInCode(email), TimeZone: "GMT+02:00"}

	tokens := testkit.Decode[api.Tokens](server.NewClient().Post("/auth/code/verify", request))

	require.Equal(t, "Etc/GMT-2", testkit.Decode[api.User](server.NewUserWithTokens(email, tokens).Get("/me")).TimeZone)
}

package account_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/testkit"
)

func TestCodeLimitHoldsAcrossProcesses(t *testing.T) {
	t.Parallel()
	databaseURL := testkit.NewDatabaseURL(t)
	first, second := testkit.NewServerOn(t, databaseURL), testkit.NewServerOn(t, databaseURL)
	for range 5 {
		first.RequestSignInCode(email)
	}

	document := requestCode(second, email).RequireProblem(api.ProblemCodeRateLimited)

	require.Positive(t, *document.RetryAfterSec)
	require.Empty(t, second.Outbox.Messages())
}

func TestPasswordGuessesAreLimited(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	setPassword(user, password).RequireStatus(http.StatusOK)
	for range 10 {
		signInWithPassword(server, user.Email, "a wrong password").RequireProblem(api.ProblemCodeCredentialsWrong)
	}

	signInWithPassword(server, user.Email, password).RequireProblem(api.ProblemCodeRateLimited)
}

func TestSuccessfulPasswordSignInsAreNotLimited(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	setPassword(user, password).RequireStatus(http.StatusOK)

	for range 11 {
		signInWithPassword(server, user.Email, password).RequireStatus(http.StatusOK)
	}
}

func TestClientLimitUsesForwardedForOnlyFromTrustedProxies(t *testing.T) {
	t.Parallel()
	loopback := []string{"127.0.0.1"}
	for _, testCase := range []struct {
		name                      string
		trustedProxies            []string
		firstHeader, secondHeader string
		expectedStatus            int
	}{
		{"header of an untrusted peer is ignored", nil, "192.0.2.1", "192.0.2.2", http.StatusTooManyRequests},
		{"trusted proxy separates clients", loopback, "192.0.2.1", "192.0.2.2", http.StatusOK},
		{"entry that the client added is ignored", loopback, "192.0.2.1", "192.0.2.2, 192.0.2.1", http.StatusTooManyRequests},
		{"IPv6 subscriber counts as one client", loopback, "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			server := testkit.NewServer(t, func(deps *platform.Dependencies) {
				deps.AuthRequestsPerHour, deps.TrustedProxies = 1, testCase.trustedProxies
			})
			requestFrom := func(forwardedFor string) *testkit.Response {
				header := http.Header{"Content-Type": {"application/json"}, "X-Forwarded-For": {forwardedFor}}
				body := fmt.Appendf(nil, `{"email": "%s@example.com"}`, uuid.New())
				return server.NewClient().Send(http.MethodPost, server.URL+"/auth/code/request", header, body)
			}
			requestFrom(testCase.firstHeader).RequireStatus(http.StatusOK)

			requestFrom(testCase.secondHeader).RequireStatus(testCase.expectedStatus)
		})
	}
}

func TestNewPasswordSignsInAfterTooManyGuessesAtTheForgottenOne(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.SignIn(email)
	for range 10 {
		signInWithPassword(server, email, "a wrong password").RequireProblem(api.ProblemCodeCredentialsWrong)
	}

	setPassword(user, password).RequireStatus(http.StatusOK)

	signInWithPassword(server, email, password).RequireStatus(http.StatusOK)
}

package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

func refresh(server *testkit.Server, refreshToken string) *testkit.Response {
	return server.NewClient().Post("/auth/refresh", api.RefreshTokensJSONRequestBody{RefreshToken: refreshToken})
}

func refreshUser(server *testkit.Server, user *testkit.User) *testkit.User {
	return server.NewUserWithTokens(user.Email, testkit.Decode[api.Tokens](refresh(server, user.RefreshToken)))
}

// shiftSessionUse moves the start of the grace period, which counts in real time.
func shiftSessionUse(t *testing.T, server *testkit.Server, offset time.Duration) {
	t.Helper()
	_, err := server.Deps.Pool.Exec(t.Context(), "UPDATE sessions SET generation_used_at = generation_used_at + $1", offset)
	require.NoError(t, err)
}

func requireSignedOut(server *testkit.Server, user *testkit.User) {
	server.T.Helper()
	user.Get("/me").RequireProblem(api.ProblemCodeUnauthenticated)
	refresh(server, user.RefreshToken).RequireProblem(api.ProblemCodeUnauthenticated)
}

func TestRefreshRotatesTheRefreshToken(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()

	refreshed := refreshUser(server, user)

	require.NotEqual(t, user.RefreshToken, refreshed.RefreshToken)
	refreshed.Get("/me").RequireStatus(http.StatusOK)
}

func TestSameRefreshTokenTwiceAtOnceKeepsTheUserSignedIn(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()

	statusCounts := testkit.CountConcurrentStatuses(2, func(int) *testkit.Response { return refresh(server, user.RefreshToken) })

	require.Equal(t, map[int]int{http.StatusOK: 2}, statusCounts)
	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestReuseWithinTheGracePeriodReturnsTheCurrentRefreshToken(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	refreshed := refreshUser(server, user)
	refreshed.Get("/me").RequireStatus(http.StatusOK)
	shiftSessionUse(t, server, time.Hour)

	repeated := refreshUser(server, user)

	require.Equal(t, refreshed.RefreshToken, repeated.RefreshToken)
}

func TestReuseAfterTheGracePeriodRevokesTheTokenFamily(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	refreshed := refreshUser(server, user)
	refreshed.Get("/me").RequireStatus(http.StatusOK)
	shiftSessionUse(t, server, -31*time.Second)

	refresh(server, user.RefreshToken).RequireProblem(api.ProblemCodeUnauthenticated)

	requireSignedOut(server, refreshed)
}

func TestLostRefreshResponseDoesNotSignTheUserOut(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	refreshUser(server, user)
	user.Get("/me").RequireStatus(http.StatusOK)
	shiftSessionUse(t, server, -24*time.Hour)

	refreshUser(server, user).Get("/me").RequireStatus(http.StatusOK)
}

func TestTokenFromTwoRotationsAgoRevokesTheTokenFamily(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	latest := refreshUser(server, refreshUser(server, user))

	refresh(server, user.RefreshToken).RequireProblem(api.ProblemCodeUnauthenticated)

	requireSignedOut(server, latest)
}

func TestSessionSurvivesARestoreOfAnOlderDatabase(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	latest := refreshUser(server, refreshUser(server, server.NewUser()))
	_, err := server.Deps.Pool.Exec(t.Context(), "UPDATE sessions SET generation = 1")
	require.NoError(t, err)

	refreshUser(server, latest).Get("/me").RequireStatus(http.StatusOK)
}

func signOut(server *testkit.Server, user *testkit.User) {
	server.NewClient().Post("/auth/logout", api.SignOutJSONRequestBody{RefreshToken: user.RefreshToken}).RequireStatus(http.StatusNoContent)
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	signOut(server, phone)

	requireSignedOut(server, phone)
	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutIsSafeToRepeat(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	signOut(server, user)

	signOut(server, user)
}

func TestClockJumpSignsNobodyOut(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()

	server.Clock.Set(testkit.StartTime.AddDate(25, 0, 0))
	require.NoError(t, server.App.RunMaintenance(t.Context()))

	user.Get("/me").RequireStatus(http.StatusOK)
	refresh(server, user.RefreshToken).RequireStatus(http.StatusOK)
}

func TestDatabaseFaultIsNotReportedAsUnauthenticated(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()

	_, err := server.Deps.Pool.Exec(t.Context(), "ALTER TABLE sessions RENAME TO unavailable")

	require.NoError(t, err)
	user.Get("/me").RequireProblem(api.ProblemCodeInternal)
	refresh(server, user.RefreshToken).RequireProblem(api.ProblemCodeInternal)
}

func TestAccessTokenIsNoRefreshToken(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	refresh(server, server.NewUser().AccessToken).RequireProblem(api.ProblemCodeUnauthenticated)
}

func TestOnlyAValidAccessTokenAuthenticates(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()
	key := server.Deps.Signer.DeriveKey("access token")
	signAgain := func(method jwt.SigningMethod, key any, lifetime time.Duration) string {
		claims := jwt.MapClaims{}
		_, _, err := jwt.NewParser().ParseUnverified(user.AccessToken, claims)
		require.NoError(t, err)
		claims["exp"] = time.Now().Add(lifetime).Unix()
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}

	for name, testCase := range map[string]struct {
		token          string
		expectedStatus int
	}{
		"valid":         {signAgain(jwt.SigningMethodHS256, key, time.Hour), http.StatusOK},
		"expired":       {signAgain(jwt.SigningMethodHS256, key, -time.Second), http.StatusUnauthorized},
		"other key":     {signAgain(jwt.SigningMethodHS256, []byte("other key"), time.Hour), http.StatusUnauthorized},
		"unsigned":      {signAgain(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, time.Hour), http.StatusUnauthorized},
		"refresh token": {user.RefreshToken, http.StatusUnauthorized},
	} {
		t.Run(name, func(t *testing.T) {
			client := testkit.Client{T: t, BaseURL: server.URL, AccessToken: testCase.token}

			client.Get("/me").RequireStatus(testCase.expectedStatus)
		})
	}
}

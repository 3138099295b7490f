package deletion_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/deletion"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/testkit"
)

const clientIP = "192.0.2.1"

func TestSummaryHasTheRealCounts(t *testing.T) {
	t.Parallel()
	sender := newFullAccount(testkit.NewServer(t))

	actual := testkit.Decode[api.DeletionSummary](sender.Get("/me/deletion"))

	expected := api.DeletionSummary{ScheduledCount: 1, DeliveredCount: 2, LovedOneCount: 3, CreditCount: 360, HasActivePlan: true}
	require.Equal(t, expected, actual)
}

func TestSignInCodeDoesNotDeleteTheAccount(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user := server.NewUser()

	response := user.Post("/me/deletion", api.DeleteAccountJSONRequestBody{Code: server.RequestSignInCode(user.Email)})

	response.RequireProblem(api.ProblemCodeCodeExpired)
	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeletionRevokesTheTokens(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	sender := newFullAccount(server)

	server.DeleteAccount(sender.User, true)

	sender.Get("/credits").RequireProblem(api.ProblemCodeUnauthenticated)
	sender.Post("/auth/refresh", api.RefreshTokensJSONRequestBody{RefreshToken: sender.RefreshToken}).RequireProblem(api.ProblemCodeUnauthenticated)
}

func TestAddressIsFreeForANewAccount(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	sender := newFullAccount(server)
	server.DeleteAccount(sender.User, true)

	newcomer := server.SignIn(sender.Email)

	require.NotEqual(t, sender.ID, newcomer.ID)
	require.Zero(t, testkit.Decode[api.MemoryCounts](newcomer.Get("/memory-counts")))
}

func TestStoreTransactionOfADeletedAccountDoesNotGrantAgain(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user, yearlyReceipt := server.NewUser(), testkit.NewReceipt(receipt.ProductYearly)
	user.SendReceipt(yearlyReceipt).RequireStatus(http.StatusOK)
	server.DeleteAccount(user, false)
	newcomer := server.SignIn(user.Email)

	newcomer.SendReceipt(yearlyReceipt).RequireProblem(api.ProblemCodeReceiptUsed)

	require.Zero(t, newcomer.GetCredits().Long)
}

func TestDeletionByEmailDeletesTheAccount(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	user, service := server.NewUser(), deletion.New(server.Deps)
	require.NoError(t, service.RequestCodeForEmail(t.Context(), " "+user.Email, clientIP))

	require.NoError(t, service.DeleteByEmail(t.Context(), " "+user.Email, server.GetLastCode(user.Email), false))

	user.Get("/me").RequireProblem(api.ProblemCodeUnauthenticated)
}

func TestDeletionByEmailAnswersAlikeWithAndWithoutAnAccount(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	service := deletion.New(server.Deps)

	for _, email := range []string{server.NewUser().Email, "nobody@example.com"} {
		require.NoError(t, service.RequestCodeForEmail(t.Context(), email, clientIP))
		code := server.GetLastCode(email)
		require.True(t, problem.HasCode(service.DeleteByEmail(t.Context(), email, testkit.GetWrongCode(code), false), api.ProblemCodeCodeWrong))
		require.NoError(t, service.DeleteByEmail(t.Context(), email, code, false))
	}
}

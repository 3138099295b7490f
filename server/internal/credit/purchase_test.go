package credit_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/testkit"
)

var (
	monthEnd = testkit.StartTime.AddDate(0, 1, 0)
	yearEnd  = testkit.StartTime.AddDate(1, 0, 0)

	signupCredits = api.Credits{Short: 3, Expiries: []api.CreditExpiry{}, Entitlement: api.Entitlement{Plan: "none"}}
)

func startServer(t *testing.T, options ...testkit.Option) (*testkit.Server, *testkit.User) {
	t.Parallel()
	server := testkit.NewServer(t, options...)
	return server, server.NewUser()
}

func withVerifier(verifier receipt.Verifier) testkit.Option {
	return func(deps *platform.Dependencies) { deps.Receipts = verifier }
}

func TestNewAccountHasThreeShortCredits(t *testing.T) {
	_, user := startServer(t)

	assert.Equal(t, signupCredits, user.GetCredits())
}

func TestYearlyPurchaseGives303ShortAnd60LongCredits(t *testing.T) {
	_, user := startServer(t)

	actual := user.BuyYearlyPlan()

	assert.Equal(t, api.Credits{
		Short:       303,
		Long:        60,
		Expiries:    []api.CreditExpiry{{Kind: "short", Count: 300, ExpiresAt: yearEnd}, {Kind: "long", Count: 60, ExpiresAt: yearEnd}},
		Entitlement: api.Entitlement{Plan: "yearly", ActiveUntil: &yearEnd, StoreProductID: new(receipt.ProductYearly)},
	}, actual)
}

func TestMonthlyRenewalReplacesTheUnusedCredits(t *testing.T) {
	server, user := startServer(t)
	user.BuyProduct(receipt.ProductMonthly)
	server.Clock.Set(monthEnd)

	actual := user.BuyProduct(receipt.ProductMonthly)

	assert.Equal(t, []int{28, 5}, []int{actual.Short, actual.Long})
	assert.Equal(t, new(monthEnd.AddDate(0, 1, 0)), actual.Entitlement.ActiveUntil)
}

func TestSingleAndSignupCreditsNeverExpire(t *testing.T) {
	server, user := startServer(t)
	user.BuyProduct(receipt.ProductSingle)

	server.Clock.Set(testkit.StartTime.AddDate(30, 0, 0))

	expected := signupCredits
	expected.Long = 1
	assert.Equal(t, expected, user.GetCredits())
}

func TestPlanCreditsExpireAtTheEndOfThePeriod(t *testing.T) {
	server, user := startServer(t)
	user.BuyProduct(receipt.ProductMonthly)

	server.Clock.Set(monthEnd.Add(-time.Second))
	assert.Equal(t, 28, user.GetCredits().Short)

	server.Clock.Set(monthEnd)
	expected := signupCredits
	expected.Entitlement = api.Entitlement{Plan: "none", ActiveUntil: &monthEnd, StoreProductID: new(receipt.ProductMonthly)}
	assert.Equal(t, expected, user.GetCredits())
}

func TestReceiptOfAnExpiredPlanGrantsNothing(t *testing.T) {
	_, user := startServer(t)

	actual := testkit.Decode[api.Credits](user.SendReceipt(testkit.NewReceipt(receipt.ProductYearly) + ":expired"))

	assert.Equal(t, []int{3, 0}, []int{actual.Short, actual.Long})
	assert.Equal(t, api.EntitlementPlanNone, actual.Entitlement.Plan)
}

func TestRestoredReceiptChangesNothing(t *testing.T) {
	server, user := startServer(t)
	text := testkit.NewReceipt(receipt.ProductYearly)
	expected := testkit.Decode[api.Credits](user.SendReceipt(text))
	server.Clock.Advance(24 * time.Hour)

	assert.Equal(t, expected, testkit.Decode[api.Credits](user.SendReceipt(text)))
}

func TestConcurrentCopiesOfAReceiptGrantOnceAcrossAccounts(t *testing.T) {
	server, first := startServer(t)
	users := []*testkit.User{first, server.NewUser()}
	text := testkit.NewReceipt(receipt.ProductSingle)

	statusCounts := testkit.CountConcurrentStatuses(20, func(index int) *testkit.Response {
		return users[index%2].SendReceipt(text)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 10, http.StatusConflict: 10}, statusCounts)
	assert.Equal(t, 1, users[0].GetCredits().Long+users[1].GetCredits().Long)
}

func TestReceiptStaysUsedAfterItsAccountIsDeleted(t *testing.T) {
	server, user := startServer(t)
	text := testkit.NewReceipt(receipt.ProductSingle)
	user.SendReceipt(text).RequireStatus(http.StatusOK)
	server.DeleteAccount(user, false)

	server.NewUser().SendReceipt(text).RequireProblem(api.ProblemCodeReceiptUsed)
}

func TestUnrecognizedReceiptIsRefused(t *testing.T) {
	_, user := startServer(t)

	for _, text := range []string{"receipt", "dev:app.yearpost.lifetime:1", "dev:app.yearpost.single:", "dev:app.yearpost.single:\x00"} {
		user.SendReceipt(text).RequireProblem(api.ProblemCodeReceiptInvalid)
	}
}

func TestReleaseVerifierGrantsNothingForAFakeReceipt(t *testing.T) {
	_, user := startServer(t, withVerifier(receipt.RejectAll{}))

	user.SendReceipt(testkit.NewReceipt(receipt.ProductYearly)).RequireProblem(api.ProblemCodeReceiptInvalid)

	assert.Equal(t, signupCredits, user.GetCredits())
}

type unreachableStore struct{}

func (unreachableStore) Verify(context.Context, string, time.Time) (receipt.Purchase, error) {
	return receipt.Purchase{}, errors.New("store is unreachable")
}

func TestUnreachableStoreIsNotReportedAsAnInvalidReceipt(t *testing.T) {
	_, user := startServer(t, withVerifier(unreachableStore{}))

	user.SendReceipt("receipt").RequireProblem(api.ProblemCodeInternal)
}

func listHistory(user *testkit.User, query string) api.ListCreditHistory200JSONResponse {
	return testkit.Decode[api.ListCreditHistory200JSONResponse](user.Get("/credits/history" + query))
}

func listSources(page api.ListCreditHistory200JSONResponse) []api.CreditEntrySource {
	var sources []api.CreditEntrySource
	for _, entry := range page.Items {
		sources = append(sources, entry.Source)
	}
	return sources
}

func scheduleLongMemory(user *testkit.User) api.Memory {
	return user.ScheduleMemory(testkit.MemoryInput{
		LovedOneID: user.CreateLovedOne("lise@example.com").ID, LocalDateTime: testkit.LongRangeDate,
	})
}

func TestHistoryIsPagedNewestFirstAndNamesTheMemory(t *testing.T) {
	_, user := startServer(t)
	user.BuyProduct(receipt.ProductSingle)
	user.Delete(testkit.GetMemoryPath(scheduleLongMemory(user).ID)).RequireStatus(http.StatusNoContent)

	first := listHistory(user, "?limit=2")
	require.NotNil(t, first.NextCursor)
	second := listHistory(user, "?limit=2&cursor="+*first.NextCursor)

	assert.Equal(t, []api.CreditEntrySource{"refund", "consume"}, listSources(first))
	assert.Equal(t, new(testkit.DefaultTitle), first.Items[0].MemoryTitle)
	assert.Equal(t, []api.CreditEntrySource{"single", "signup"}, listSources(second))
	assert.Nil(t, second.NextCursor)
}

func TestHistoryOmitsTheRefundOfAnExpiredCredit(t *testing.T) {
	server, user := startServer(t)
	user.BuyProduct(receipt.ProductMonthly)
	memory := scheduleLongMemory(user)
	server.Clock.Set(monthEnd)

	user.Delete(testkit.GetMemoryPath(memory.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.CreditEntrySource{"consume", "monthly", "monthly", "signup"}, listSources(listHistory(user, "")))
}

func TestHistoryRefusesAnInvalidCursor(t *testing.T) {
	_, user := startServer(t)

	user.Get("/credits/history?cursor=invalid").RequireFieldError("cursor", api.FieldErrorCodeInvalid)
}

package openpage_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/testkit"
)

func (f *fixture) requestDeletionCode(email string) *testkit.Response {
	f.T.Helper()
	return f.postForm(f.URL+"/delete-account", url.Values{"email": {email}})
}

func (f *fixture) confirmDeletion(email, code, choice string) *testkit.Response {
	f.T.Helper()
	return f.postForm(f.URL+"/delete-account/confirm", url.Values{"email": {email}, "code": {code}, "scheduled": {choice}})
}

func TestWebDeletionAppliesTheChoiceForScheduledMemories(t *testing.T) {
	t.Parallel()
	expectedStatuses := map[string]int{"keep": http.StatusOK, "": http.StatusOK, "erase": http.StatusNotFound}
	for choice, expectedStatus := range expectedStatuses {
		t.Run("choice="+choice, func(t *testing.T) {
			f := scheduleMemory(t, testkit.MemoryInput{})
			f.requestDeletionCode(f.sender.Email).RequireStatus(http.StatusOK)

			f.confirmDeletion(f.sender.Email, f.GetLastCode(f.sender.Email), choice).RequireStatus(http.StatusOK)

			f.sender.Get("/me").RequireStatus(http.StatusUnauthorized)
			f.get(f.pageURL).RequireStatus(expectedStatus)
		})
	}
}

func TestWebDeletionDoesNotRevealWhetherAnAddressHasAnAccount(t *testing.T) {
	t.Parallel()
	f := scheduleMemory(t, testkit.MemoryInput{})
	recordResponses := func(email string) []any {
		request, refusal := f.requestDeletionCode(email), f.confirmDeletion(email, "wrong", "keep")
		pages := strings.ReplaceAll(string(request.Body)+string(refusal.Body), email, "")
		return []any{request.Status, refusal.Status, pages}
	}

	require.Equal(t, recordResponses(f.sender.Email), recordResponses("nobody@example.com"))
}

func TestAWrongDeletionCodeKeepsTheAccountAndTheChoice(t *testing.T) {
	t.Parallel()
	f := scheduleMemory(t, testkit.MemoryInput{})
	f.requestDeletionCode(f.sender.Email)

	page := string(f.confirmDeletion(f.sender.Email, "wrong", "erase").RequireStatus(http.StatusUnprocessableEntity).Body)

	require.Contains(t, page, "That code isn’t right.")
	require.Contains(t, page, `value="erase" checked`)
	f.sender.Get("/me").RequireStatus(http.StatusOK)
}

func TestAMalformedAddressStaysInTheDeletionForm(t *testing.T) {
	t.Parallel()
	f := &fixture{Server: testkit.NewServer(t)}

	page := string(f.requestDeletionCode("anna@").RequireStatus(http.StatusUnprocessableEntity).Body)

	require.Contains(t, page, "Enter the email address you sign in with.")
	require.Contains(t, page, `value="anna@"`)
}

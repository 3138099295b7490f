package openpage_test

import (
	"fmt"
	"net/http"
	"net/url"
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/qrcode"
	"yearpost.app/server/testkit"
)

const childEmail = "mia@example.com"

func (f *fixture) postForward(address string) *testkit.Response {
	f.T.Helper()
	response := f.postForm(f.pageURL+"/forward", url.Values{"to": {address}})
	f.WaitUntilIdle()
	return response
}

func TestAForwardSendsTheRecipientLinkAndIsShownAsPassedOn(t *testing.T) {
	t.Parallel()
	f := deliverToTrustedContacts(t)

	f.postForward(" Mia@Example.com ").RequireStatus(http.StatusSeeOther)

	require.Equal(t, f.sender.GetRecipientURL(f.memory.ID), f.GetLastPageURL(childEmail))
	require.Contains(t, f.getHTML(f.pageURL), "Passed on to <strong>mia@example.com</strong>")
	require.Contains(t, f.getHTML(f.pageURL), "Passed on 10 July 2027")
}

func TestTheOtherContactSeesAForwardWithoutItsAddress(t *testing.T) {
	t.Parallel()
	f := deliverToTrustedContacts(t)
	f.postForward(childEmail)

	page := f.getHTML(f.GetLastPageURL(omaEmail))

	require.Contains(t, page, "Passed on by <strong>Jonas</strong>")
	require.NotContains(t, page, childEmail)
}

func TestABouncedForwardDoesNotCountAsPassedOn(t *testing.T) {
	t.Parallel()
	f := deliverToTrustedContacts(t)
	f.Outbox.BounceAddress(childEmail)
	f.postForward(childEmail)

	page := f.getHTML(f.pageURL)

	require.Contains(t, page, "didn’t reach <strong>mia@example.com</strong>")
	require.Contains(t, page, "It hasn’t been passed on yet.")
}

func TestADoubleSubmitForwardsOnce(t *testing.T) {
	t.Parallel()
	f := deliverToTrustedContacts(t)

	f.postForward(childEmail).RequireStatus(http.StatusSeeOther)
	f.postForward(childEmail).RequireStatus(http.StatusSeeOther)

	require.Len(t, f.Outbox.MessagesTo(childEmail), 1)
}

func TestARefusedAddressStaysInTheFormWithItsReason(t *testing.T) {
	t.Parallel()
	f := deliverToTrustedContacts(t)
	expectedErrors := map[string]string{
		"mia@":             "Enter an email address",
		"001 202 555 0143": "European numbers only",
	}
	for address, expectedError := range expectedErrors {
		page := string(f.postForward(address).RequireStatus(http.StatusUnprocessableEntity).Body)

		require.Contains(t, page, expectedError)
		require.Contains(t, page, `value="`+address+`"`)
	}
}

func TestANumberWithoutItsCountryCodeIsCompletedForConfirmation(t *testing.T) {
	t.Parallel()
	f := deliverToTrustedContacts(t)
	for _, typed := range []string{"0172 1234567", "0172/123 45 67", "(0172) 123-4567", "49 172 1234567", "０１７２\u00a01234567"} {
		page := string(f.postForward(typed).RequireStatus(http.StatusUnprocessableEntity).Body)

		require.Contains(t, page, `value="&#43;49 172 1234567"`, typed)
		require.Contains(t, page, "We added the country code", typed)
	}
	require.Empty(t, f.Outbox.MessagesTo("+491721234567"))
}

func TestAnAddressIsAcceptedAsPeoplePasteIt(t *testing.T) {
	t.Parallel()
	expectedByTyped := map[string]string{
		"Mia Keller <Mia@Example.com>":          childEmail,
		"mailto:mia@example.com":                childEmail,
		"\u200bmia@example.com.\r\n":            childEmail,
		"+49 (0) 172 / 123 45 67":               "+491721234567",
		"0049 172 1234567":                      "+491721234567",
		"tel:+49-172-1234567":                   "+491721234567",
		"\u202a+49\u00a0172\u20111234567\u202c": "+491721234567",
	}
	for typed, expected := range expectedByTyped {
		t.Run(typed, func(t *testing.T) {
			f := deliverToTrustedContacts(t)

			f.postForward(typed).RequireStatus(http.StatusSeeOther)

			require.Len(t, f.Outbox.MessagesTo(expected), 1)
		})
	}
}

func TestTheSixthForwardOfADayIsRefused(t *testing.T) {
	t.Parallel()
	f := deliverToTrustedContacts(t)
	for index := range 5 {
		f.postForward(fmt.Sprintf("mia%d@example.com", index)).RequireStatus(http.StatusSeeOther)
	}

	response := f.postForward(childEmail).RequireStatus(http.StatusTooManyRequests)

	require.Contains(t, string(response.Body), "5 times a day")
}

func TestARecipientLinkCannotForward(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})

	response := f.postForward(childEmail).RequireStatus(http.StatusForbidden)

	require.NotContains(t, string(response.Body), "/forward")
	require.Empty(t, f.Outbox.MessagesTo(childEmail))
}

func TestTheListOfMemoriesForwardedTogetherSurvivesAReply(t *testing.T) {
	t.Parallel()
	f := deliverToTrustedContacts(t)
	later := f.sender.ScheduleMemory(testkit.MemoryInput{LovedOneID: f.memory.LovedOneID, LocalDateTime: "2027-08-01T09:00"})
	f.RunPassAt(later.DeliverAt)
	f.postForm(f.pageURL+"/forward", url.Values{"to": {childEmail}, "scope": {"all"}}).RequireStatus(http.StatusSeeOther)
	f.WaitUntilIdle()
	replyURL := strings.Replace(f.GetLastPageURL(childEmail), "?", "/reply?", 1)

	response := f.postForm(replyURL, url.Values{"note": {"Thank you"}}).RequireStatus(http.StatusSeeOther)

	require.Contains(t, f.getHTML(f.URL+response.Header.Get("Location")), "More memories for you")
}

func TestATrustedContactsCardCarriesTheRecipientLink(t *testing.T) {
	t.Parallel()
	f := deliverToTrustedContacts(t)
	recipientURL := f.sender.GetRecipientURL(f.memory.ID)
	expected, err := qrcode.Encode(recipientURL)
	require.NoError(t, err)

	page := f.getHTML(f.pageURL + "/card")

	require.Contains(t, page, expected.Path)
	require.Contains(t, page, path.Base(recipientURL))
}

package openpage_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/reply"
	"yearpost.app/server/testkit"
)

func TestTheSenderSeesAReplyAndASecondOneIsRefused(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})

	f.postForm(f.pageURL+"/reply", url.Values{"reaction": {"❤️"}, "note": {"Thank you"}}).RequireStatus(http.StatusSeeOther)
	f.postNote("One more thing").RequireStatus(http.StatusConflict)

	replies := f.listReplies()
	require.Len(t, replies, 1)
	expected := api.Reply{
		ID: replies[0].ID, CreatedAt: replies[0].CreatedAt,
		Reaction: new("❤️"), Note: new("Thank you"), FromRole: api.RoleRecipient, FromName: "Lise",
	}
	require.Equal(t, expected, replies[0])
}

func TestAReplyReachesTheSendersOpenSocket(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", f.sender.AccessToken}}
	socket, response, err := dialer.Dial(strings.Replace(f.URL, "http", "ws", 1)+"/events", nil)
	require.NoError(t, err)
	defer response.Body.Close()
	defer socket.Close()

	f.postNote("Thank you").RequireStatus(http.StatusSeeOther)

	var actual api.LiveEvent
	require.NoError(t, socket.ReadJSON(&actual))
	require.Equal(t, api.LiveEvent{Type: api.LiveEventTypeReplyReceived, MemoryID: f.memory.ID}, actual)
}

func TestAcceptedNotes(t *testing.T) {
	t.Parallel()
	lines := strings.Repeat("1234\n", 99) + "12345"
	testCases := []struct{ name, note, expected string }{
		{"500 emoji", strings.Repeat("😀", 500), strings.Repeat("😀", 500)},
		{"500 characters posted with CR LF", strings.ReplaceAll(lines, "\n", "\r\n"), lines},
		{"surrounding white space", " \r\nHello \r\n", "Hello"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			f := deliverMemory(t, testkit.MemoryInput{})

			f.postNote(testCase.note).RequireStatus(http.StatusSeeOther)

			require.Equal(t, testCase.expected, *f.listReplies()[0].Note)
		})
	}
}

func TestARefusedReplyKeepsWhatWasTypedAndSaysWhy(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})
	testCases := []struct{ name, reaction, note, expectedError string }{
		{"501 emoji", "", strings.Repeat("😀", 501), "longer than 500 characters"},
		{"nothing", "", " ", "Choose a reaction or write a note"},
		{"an unknown reaction", "not an emoji", "Hello", "a character we can’t send"},
		{"a control character", "", "Hello\a", "a character we can’t send"},
	}
	for _, testCase := range testCases {
		response := f.postForm(f.pageURL+"/reply", url.Values{"reaction": {testCase.reaction}, "note": {testCase.note}})

		require.Equal(t, http.StatusUnprocessableEntity, response.Status, testCase.name)
		require.Contains(t, string(response.Body), testCase.expectedError, testCase.name)
		require.Contains(t, string(response.Body), testCase.note+"</textarea>", testCase.name)
	}
	require.Empty(t, f.listReplies())
}

func TestAFormPastTheSizeLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})

	f.postNote(strings.Repeat("a", 1<<20)).RequireStatus(http.StatusBadRequest)
}

func TestAReactionAloneIsAReply(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})

	f.postForm(f.pageURL+"/reply", url.Values{"reaction": {reply.Reactions[1].Emoji}}).RequireStatus(http.StatusSeeOther)

	require.Nil(t, f.listReplies()[0].Note)
}

func TestOnlyOneOfSeveralConcurrentRepliesIsStored(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})
	statuses := make([]int, 3)

	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = f.postNote(fmt.Sprintf("Note %d", index)).Status })
	}
	requests.Wait()

	require.ElementsMatch(t, []int{http.StatusSeeOther, http.StatusConflict, http.StatusConflict}, statuses)
	require.Len(t, f.listReplies(), 1)
}

func TestADoubleSubmitIsOneReplyAndOneEmail(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})
	f.sender.Patch("/me", map[string]bool{"notificationsEnabled": true}).RequireStatus(http.StatusOK)

	f.postNote("Thank you").RequireStatus(http.StatusSeeOther)
	f.postNote("Thank you").RequireStatus(http.StatusSeeOther)
	f.WaitUntilIdle()

	messages := f.Outbox.MessagesTo(f.sender.Email)
	require.Len(t, messages, 1)
	require.Equal(t, "Lise replied to your memory", messages[0].Subject)
	require.Contains(t, messages[0].Text, "> Thank you")
}

func TestASenderWhoHasNotOptedInGetsNoEmail(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})

	f.postNote("Thank you").RequireStatus(http.StatusSeeOther)
	f.WaitUntilIdle()

	require.Empty(t, f.Outbox.MessagesTo(f.sender.Email))
}

func TestASecondReplyIsShownBackToItsWriter(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})
	f.postNote("Thank you")

	for _, note := range []string{"One more thing", strings.Repeat("Too long. ", 51)} {
		page := string(f.postNote(note).Body)

		require.Contains(t, page, "this one wasn’t sent")
		require.Contains(t, page, note)
	}
}

func TestAReplyIsShownToItsWriterAfterSending(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})

	response := f.postNote("Thank you").RequireStatus(http.StatusSeeOther)

	require.Contains(t, f.getHTML(f.URL+response.Header.Get("Location")), "Thank you</p>")
}

func TestATrustedContactsNoteIsHiddenFromTheOtherLinks(t *testing.T) {
	t.Parallel()
	f := deliverToTrustedContacts(t)

	f.postNote("Between the two of us").RequireStatus(http.StatusSeeOther)

	require.NotContains(t, f.getHTML(f.GetLastPageURL(omaEmail)), "Between the two of us")
	require.NotContains(t, f.getHTML(f.sender.GetRecipientURL(f.memory.ID)), "Between the two of us")
}

func TestTheChildsNoteIsHiddenFromAContactWhoPrintedTheCard(t *testing.T) {
	t.Parallel()
	f := deliverToTrustedContacts(t)
	cardURL := f.sender.GetRecipientURL(f.memory.ID)

	f.postForm(cardURL+"/reply", url.Values{"note": {"Between the two of us"}}).RequireStatus(http.StatusSeeOther)

	require.NotContains(t, f.getHTML(cardURL), "Between the two of us")
}

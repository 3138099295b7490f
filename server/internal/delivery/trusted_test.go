package delivery_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/delivery"
	"yearpost.app/server/testkit"
)

const strangerEmail = "stranger@example.com"

func (f *fixture) createChildOfOma() api.LovedOne {
	return f.sender.CreateChild(testkit.NewTrustedContact("Oma", omaEmail))
}

// setContactEmail changes the address of a child's only trusted contact.
func (f *fixture) setContactEmail(child api.LovedOne, email string) {
	contact := testkit.NewTrustedContact("Oma", email)
	contact.ID = child.TrustedContacts[0].ID
	f.sender.SaveLovedOne(child.ID, testkit.NewChildInput(contact))
}

func (f *fixture) listHeld(trusted db.Link) []delivery.LinkedMemory {
	held, err := f.service.ListHeld(f.T.Context(), trusted)
	require.NoError(f.T, err)
	return held
}

func getTitles(memories []delivery.LinkedMemory) []string {
	return mapSlice(memories, func(memory delivery.LinkedMemory) string { return memory.Title })
}

func TestEachTrustedContactGetsTheirOwnLinkOnEachChannel(t *testing.T) {
	f := newFixture(t)
	oma := testkit.NewTrustedContact("Oma", omaEmail)
	oma.MobileE164 = new(germanMobile)

	memory := f.deliverMemory(f.sender.CreateChild(oma, testkit.NewTrustedContact("Tom", uncleEmail)), "")

	require.Equal(t, []string{"email oma@example.com sent", "sms +491721234567 sent", "email uncle@example.com sent"}, describeLog(memory))
	require.Equal(t, f.GetLastPageURL(omaEmail), f.GetLastPageURL(germanMobile))
	require.NotEqual(t, f.GetLastPageURL(omaEmail), f.GetLastPageURL(uncleEmail))
	require.Equal(t, db.LinkRoleTrusted, f.getLastLink(omaEmail).Role)
}

func TestTrustedEmailSaysWhomTheMemoryIsForAndWhatToDo(t *testing.T) {
	f := newFixture(t)

	f.deliverMemory(f.createChildOfOma(), "")

	email := f.getOnlyMessage(omaEmail)
	require.Equal(t, "A memory for Mia from Maria Keller: For your birthday", email.Subject)
	require.Contains(t, email.Text, "It comes to you as Mia’s trusted contact.")
	require.Contains(t, email.Text, "forward it to Mia")
}

func TestMyselfAsTrustedContactFollowsTheAccountsEmail(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleMemory(f.sender.CreateChild(api.TrustedContactInput{ID: uuid.New(), IsSender: true}))
	f.executeSQL("UPDATE users SET email = 'moved@example.com'")

	f.RunPassAt(memory.DeliverAt)

	require.Contains(t, f.getOnlyMessage("moved@example.com").Text, "you made this memory for Mia")
}

func TestAddressThatTwoContactsShareIsMessagedOnce(t *testing.T) {
	f := newFixture(t)
	child := f.sender.CreateChild(testkit.NewTrustedContact("Oma", omaEmail), api.TrustedContactInput{ID: uuid.New(), IsSender: true})
	f.executeSQL("UPDATE users SET email = $1", omaEmail)

	require.Equal(t, []string{"email oma@example.com sent"}, describeLog(f.deliverMemory(child, "")))
}

func TestScheduledMemoryGoesDirectlyOnceTheChildHasAnAddress(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleMemory(f.createChildOfOma())
	f.setOwnEmail(memory.LovedOneID, miaEmail)

	f.RunPassAt(memory.DeliverAt)

	require.Equal(t, []string{"email mia@example.com sent"}, describeLog(f.reloadMemory(memory)))
}

func TestLinkListsEarlierAndLaterMemoriesAtTheSameAddress(t *testing.T) {
	f := newFixture(t)
	child := f.createChildOfOma()
	f.deliverMemory(child, "First")
	firstURL := f.GetLastPageURL(omaEmail)
	f.deliverMemory(child, "Second")
	secondLink := f.getLastLink(omaEmail)
	f.deliverMemory(child, "Third")

	actual := f.listHeld(secondLink)

	require.Equal(t, []string{"First", "Third"}, getTitles(actual))
	require.Equal(t, firstURL, actual[0].URL)
}

func TestLinkListsNoScheduledMemory(t *testing.T) {
	f := newFixture(t)
	child := f.createChildOfOma()
	f.scheduleMemory(child)
	f.deliverMemory(child, "First")

	require.Empty(t, f.listHeld(f.getLastLink(omaEmail)))
}

func TestLinkListsNoMemoryOfAnotherChild(t *testing.T) {
	f := newFixture(t)
	f.deliverMemory(f.createChildOfOma(), "For a sibling")
	f.deliverMemory(f.createChildOfOma(), "For Mia")

	require.Empty(t, f.listHeld(f.getLastLink(omaEmail)))
}

func TestLinkAtAFormerAddressReachesNoLaterMemory(t *testing.T) {
	f := newFixture(t)
	child := f.createChildOfOma()
	f.deliverMemory(child, "First")
	f.setContactEmail(child, "oma.new@example.com")
	f.deliverMemory(child, "Second")

	require.Empty(t, f.listHeld(f.getLastLink(omaEmail)))
}

func TestLinkAtANewAddressListsEarlierMemoriesWithoutTheirLinks(t *testing.T) {
	f := newFixture(t)
	child := f.createChildOfOma()
	f.deliverMemory(child, "First")
	f.setContactEmail(child, "oma.new@example.com")
	f.deliverMemory(child, "Second")

	actual := f.listHeld(f.getLastLink("oma.new@example.com"))

	require.Equal(t, []string{"First"}, getTitles(actual))
	require.Empty(t, actual[0].URL)
}

func TestLinkAtAWrongAddressLosesEarlierMemoriesAfterAResend(t *testing.T) {
	f := newFixture(t)
	child := f.createChildOfOma()
	f.deliverMemory(child, "First")
	f.setContactEmail(child, strangerEmail)
	second := f.deliverMemory(child, "Second")
	f.setContactEmail(child, omaEmail)

	f.resendMemory(second).RequireStatus(http.StatusOK)

	require.Empty(t, f.listHeld(f.getLastLink(strangerEmail)))
	require.Equal(t, []string{"First"}, getTitles(f.listHeld(f.getLastLink(omaEmail))))
}

func TestLinkAtANewAddressListsAMemoryThatBouncedAtTheOldOne(t *testing.T) {
	f := newFixture(t)
	child := f.sender.CreateChild(testkit.NewTrustedContact("Oma", bouncingEmail))
	f.deliverMemory(child, "Bounced")
	f.setContactEmail(child, omaEmail)
	f.deliverMemory(child, "Second")

	require.Equal(t, []string{"Bounced"}, getTitles(f.listHeld(f.getLastLink(omaEmail))))
}

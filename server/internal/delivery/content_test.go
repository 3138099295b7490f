package delivery_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

func TestEmailNamesTheSenderTheDatesAndTheLink(t *testing.T) {
	f := newFixture(t)

	memory := f.deliverToEmail(liseEmail)

	email := f.getOnlyMessage(liseEmail)
	require.Equal(t, "A memory from Maria Keller: For your birthday", email.Subject)
	for _, part := range []string{email.Text, email.HTML} {
		require.Contains(t, part, "On 10 January 2027, Maria Keller made this memory for you")
		require.Contains(t, part, "until 11 January 2027")
		require.Contains(t, part, "Yearpost never asks for a password or a payment")
		require.Contains(t, part, f.sender.GetRecipientURL(memory.ID))
	}
}

func TestEmailHoldsNoneOfTheBody(t *testing.T) {
	f := newFixture(t)

	f.deliverToEmail(liseEmail)

	email := f.getOnlyMessage(liseEmail)
	require.NotContains(t, email.Text+email.HTML, testkit.DefaultText)
}

func TestEmailGivesTheDateInTheMemorysTimeZone(t *testing.T) {
	f := newFixture(t)
	memory := f.sender.ScheduleMemory(testkit.MemoryInput{LovedOneID: f.sender.CreateLovedOne(liseEmail).ID, LocalDateTime: "2027-07-10T00:30"})

	f.RunPassAt(memory.DeliverAt)

	require.Contains(t, f.getOnlyMessage(liseEmail).Text, "until 10 July 2027")
}

func TestTextNamesTheSenderAndEndsWithTheWholeLink(t *testing.T) {
	f := newFixture(t)
	f.sender.Patch("/me", api.UpdateUserJSONRequestBody{DisplayName: new("Zoë 😀")}).RequireStatus(http.StatusOK)

	memory := f.deliverMemory(f.sender.SaveLovedOne(uuid.New(), api.LovedOneInput{Name: "Lise", MobileE164: new(germanMobile)}), "")

	text := f.getOnlyMessage(germanMobile).Text
	require.Contains(t, text, "Zoë 😀 made a memory for you")
	require.True(t, strings.HasSuffix(text, " "+f.sender.GetRecipientURL(memory.ID)), text)
}

func TestEmailOfADeletedSenderStatesThePurgeDate(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleMemory(f.sender.CreateLovedOne(liseEmail))
	f.DeleteAccount(f.sender, true)

	f.RunPassAt(memory.DeliverAt)

	require.Contains(t, f.getOnlyMessage(liseEmail).Text, "before 10 July 2028. Maria Keller has closed their Yearpost account")
}

func TestDeletedSenderIsNotToldOfAFailure(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleMemory(f.sender.CreateLovedOne(bouncingEmail))
	f.DeleteAccount(f.sender, true)
	f.WaitUntilIdle()
	f.Outbox.Reset()

	f.RunPassAt(memory.DeliverAt)

	require.Empty(t, f.Outbox.Messages())
}

func TestSenderIsToldOfAFailureWithoutOptingIn(t *testing.T) {
	f := newFixture(t)

	f.deliverToEmail(bouncingEmail)

	email := f.getOnlyMessage(f.sender.Email)
	require.Equal(t, "We couldn’t deliver your memory for Lise", email.Subject)
	require.Contains(t, email.Text, "nobody@bounce.example doesn’t exist")
}

func TestSenderIsNotToldOfADeliveryByDefault(t *testing.T) {
	f := newFixture(t)

	f.deliverToEmail(liseEmail)

	require.Empty(t, f.Outbox.MessagesTo(f.sender.Email))
}

func TestSenderWhoOptedInIsToldOnceForTwoChannels(t *testing.T) {
	f := newFixture(t)
	f.enableNotifications()

	f.deliverMemory(f.sender.SaveLovedOne(uuid.New(), api.LovedOneInput{Name: "Lise", Email: new(liseEmail), MobileE164: new(germanMobile)}), "")

	require.Equal(t, "Your memory for Lise was delivered", f.getOnlyMessage(f.sender.Email).Subject)
}

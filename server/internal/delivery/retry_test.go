package delivery_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/mail"
	"yearpost.app/server/testkit"
)

const day = 24 * time.Hour

// exhaustAttempts runs the retries of a memory until it has failed.
func (f *fixture) exhaustAttempts(memory api.Memory) api.Memory {
	for memory.Status == api.MemoryStatusDelivering {
		memory = f.runNextAttempt(memory)
	}
	require.Equal(f.T, api.MemoryStatusFailed, memory.Status)
	return memory
}

// failDuringOutage returns a memory for liseEmail that failed in an outage which has since ended.
func (f *fixture) failDuringOutage() api.Memory {
	f.Outbox.FailAddress(liseEmail)
	defer f.Outbox.AcceptAddress(liseEmail)
	return f.exhaustAttempts(f.deliverToEmail(liseEmail))
}

func TestRetryGoesToTheAddressThatTheSenderHasCorrected(t *testing.T) {
	f := newFixture(t)
	f.Outbox.FailAddress(strangerEmail)
	memory := f.deliverToEmail(strangerEmail)
	f.Outbox.AcceptAddress(strangerEmail)
	f.setOwnEmail(memory.LovedOneID, liseEmail)

	actual := f.runNextAttempt(memory)

	require.Equal(t, []string{"email stranger@example.com failed", "email lise@example.com sent"}, describeLog(actual))
}

func TestRetryAfterACorrectionRepeatsNoBouncedAddress(t *testing.T) {
	f := newFixture(t)
	f.Outbox.FailAddress(strangerEmail)
	f.Outbox.BounceAddress(germanMobile)
	input := api.LovedOneInput{Name: "Lise", Email: new(strangerEmail), MobileE164: new(germanMobile)}
	memory := f.deliverMemory(f.sender.SaveLovedOne(uuid.New(), input), "")
	input.Email = new(liseEmail)
	f.sender.SaveLovedOne(memory.LovedOneID, input)

	actual := f.runNextAttempt(memory)

	expected := []string{"email stranger@example.com failed", "sms +491721234567 bounced", "email lise@example.com sent"}
	require.Equal(t, expected, describeLog(actual))
}

func TestRetryOfAForwardKeepsTheTypedAddress(t *testing.T) {
	f := newFixture(t)
	f.deliverMemory(f.createChildOfOma(), "")
	f.Outbox.FailAddress(miaEmail)
	require.NoError(t, f.forwardAsOma(miaEmail, false))
	f.Outbox.AcceptAddress(miaEmail)

	f.runPassAfter(time.Minute)

	require.Len(t, f.Outbox.MessagesTo(miaEmail), 1)
}

func TestLinkAtAFormerAddressReachesNoMemoryWhoseRetryWasRedirected(t *testing.T) {
	f := newFixture(t)
	child := f.createChildOfOma()
	f.deliverMemory(child, "First")
	f.Outbox.FailAddress(omaEmail)
	second := f.deliverMemory(child, "Second")
	f.setContactEmail(child, "oma.new@example.com")

	f.runNextAttempt(second)

	require.Empty(t, f.listHeld(f.getLastLink(omaEmail)))
}

func TestMemoryThatFailedInOurOutageIsDeliveredAfterIt(t *testing.T) {
	f := newFixture(t)
	memory := f.failDuringOutage()

	f.runPassAfter(day)

	require.Equal(t, api.MemoryStatusDelivered, f.reloadMemory(memory).Status)
}

func TestDailyRetriesEndAfterThirtyDays(t *testing.T) {
	f := newFixture(t)
	f.Outbox.FailAddress(liseEmail)
	memory := f.deliverToEmail(liseEmail)
	f.executeSQL("UPDATE deliveries SET attempts = 6 + 28")

	memory = f.runNextAttempt(f.runNextAttempt(memory))

	require.Equal(t, 6+30, memory.Deliveries[0].Attempts)
	require.Nil(t, memory.Deliveries[0].NextAttemptAt)
}

func TestDailyRetriesSendNoFurtherFailureEmail(t *testing.T) {
	f := newFixture(t)
	f.Outbox.FailAddress(omaEmail)
	f.Outbox.FailAddress(germanMobile)
	oma := testkit.NewTrustedContact("Oma", omaEmail)
	oma.MobileE164 = new(germanMobile)
	memory := f.exhaustAttempts(f.deliverMemory(f.sender.CreateChild(oma), ""))
	f.Outbox.QueueAddress(germanMobile)

	f.runNextAttempt(memory)
	f.runPassAfter(time.Hour)

	require.Len(t, f.Outbox.MessagesTo(f.sender.Email), 1)
}

func TestFullMailboxGetsNoDailyRetry(t *testing.T) {
	f := newFixture(t, interceptMail(func(message mail.Message) error {
		if message.To == liseEmail {
			return mail.ErrMailboxFull
		}
		return nil
	}))

	actual := f.exhaustAttempts(f.deliverToEmail(liseEmail))

	require.Nil(t, actual.Deliveries[0].NextAttemptAt)
}

func TestResendEndsTheDailyRetries(t *testing.T) {
	f := newFixture(t)
	memory := f.failDuringOutage()

	f.resendMemory(memory).RequireStatus(http.StatusOK)
	f.runPassAfter(day)

	require.Len(t, f.Outbox.MessagesTo(liseEmail), 1)
}

func TestDeletingTheLovedOneEndsTheDailyRetries(t *testing.T) {
	f := newFixture(t)
	memory := f.failDuringOutage()
	f.sender.Delete("/loved-ones/" + memory.LovedOneID.String()).RequireStatus(http.StatusNoContent)

	f.runPassAfter(day)

	require.Empty(t, f.Outbox.MessagesTo(liseEmail))
}

func TestDeletedSendersMemoryIsDeliveredAfterAnOutageOfSeveralDays(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleMemory(f.sender.CreateLovedOne(liseEmail))
	f.DeleteAccount(f.sender, true)
	f.Outbox.FailAddress(liseEmail)
	for dayCount := range 7 {
		f.RunPassAt(memory.DeliverAt.AddDate(0, 0, dayCount))
	}
	f.Outbox.AcceptAddress(liseEmail)

	f.runPassAfter(day)

	require.Len(t, f.Outbox.MessagesTo(liseEmail), 1)
}

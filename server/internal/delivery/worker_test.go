package delivery_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/mail"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/testkit"
)

type mailFunc func(ctx context.Context, message mail.Message) error

func (send mailFunc) Send(ctx context.Context, message mail.Message) error { return send(ctx, message) }

// interceptMail runs before for each email, and sends the email if it returns nil.
func interceptMail(before func(message mail.Message) error) testkit.Option {
	return func(deps *platform.Dependencies) {
		next := deps.Mail
		deps.Mail = mailFunc(func(ctx context.Context, message mail.Message) error {
			if err := before(message); err != nil {
				return err
			}
			return next.Send(ctx, message)
		})
	}
}

func TestRetriesFollowTheBackoffAndThenTheMemoryFails(t *testing.T) {
	f := newFixture(t)
	f.Outbox.FailAddress(liseEmail)
	memory := f.deliverToEmail(liseEmail)

	var delays []float64
	for memory.Status == api.MemoryStatusDelivering {
		delays = append(delays, memory.Deliveries[0].NextAttemptAt.Sub(f.Clock.Now()).Minutes())
		memory = f.runNextAttempt(memory)
	}

	require.Equal(t, []float64{1, 5, 30, 120, 720}, delays)
	require.Equal(t, api.MemoryStatusFailed, memory.Status)
	require.Equal(t, 6, memory.Deliveries[0].Attempts)
	require.Equal(t, api.DeliveryLastErrorServiceUnavailable, *memory.Deliveries[0].LastError)
	require.Contains(t, f.getOnlyMessage(f.sender.Email).Text, "The address may well be right.")
}

func TestRetryIsNotMadeBeforeItsMinute(t *testing.T) {
	f := newFixture(t)
	f.Outbox.FailAddress(liseEmail)
	memory := f.deliverToEmail(liseEmail)

	f.runPassAfter(59 * time.Second)

	require.Equal(t, 1, f.reloadMemory(memory).Deliveries[0].Attempts)
}

func TestRetryDeliversOnceTheRelayRecovers(t *testing.T) {
	f := newFixture(t)
	f.Outbox.FailAddress(liseEmail)
	memory := f.deliverToEmail(liseEmail)
	f.Outbox.AcceptAddress(liseEmail)

	actual := f.runNextAttempt(memory)

	require.Equal(t, api.MemoryStatusDelivered, actual.Status)
	require.Nil(t, actual.Deliveries[0].LastError)
	require.Equal(t, f.Clock.Now(), *actual.Deliveries[0].SentAt)
}

func TestEveryAttemptHasTheSameMessageID(t *testing.T) {
	ids := make(chan string, 2)
	f := newFixture(t, interceptMail(func(message mail.Message) error {
		ids <- message.ID
		return errors.New("relay unavailable")
	}))

	memory := f.runNextAttempt(f.deliverToEmail(liseEmail))

	expected := memory.Deliveries[0].ID.String()
	require.Equal(t, []string{expected, expected}, []string{<-ids, <-ids})
}

func TestRejectedAddressBouncesAndIsNotRetried(t *testing.T) {
	f := newFixture(t)
	memory := f.deliverToEmail(bouncingEmail)

	f.runPassAfter(24 * time.Hour)

	actual := f.reloadMemory(memory)
	require.Equal(t, api.MemoryStatusFailed, actual.Status)
	require.Equal(t, api.DeliveryStatusBounced, actual.Deliveries[0].Status)
	require.Equal(t, 1, actual.Deliveries[0].Attempts)
}

func TestOneSuccessfulChannelDeliversTheMemory(t *testing.T) {
	f := newFixture(t)
	lovedOne := f.sender.SaveLovedOne(uuid.New(), api.LovedOneInput{Name: "Lise", Email: new(bouncingEmail), MobileE164: new(germanMobile)})

	actual := f.deliverMemory(lovedOne, "")

	require.Equal(t, api.MemoryStatusDelivered, actual.Status)
	require.Empty(t, f.Outbox.MessagesTo(f.sender.Email))
}

func TestPanicInOneSendIsAFailedAttempt(t *testing.T) {
	f := newFixture(t, interceptMail(func(mail.Message) error { panic("broken transport") }))

	actual := f.deliverToEmail(liseEmail)

	require.Equal(t, api.DeliveryLastErrorServiceUnavailable, *actual.Deliveries[0].LastError)
}

func TestStalledSendHoldsUpNoOtherMemoryOfItsJob(t *testing.T) {
	release := make(chan struct{})
	defer close(release)
	var firstSend sync.Once
	f := newFixture(t, interceptMail(func(mail.Message) error {
		isFirst := false
		if firstSend.Do(func() { isFirst = true }); isFirst {
			<-release
		}
		return nil
	}))
	testkit.SeedMemories(t, f.Deps.Pool, 20, testkit.StartTime)

	require.NoError(t, f.App.RunPass(t.Context()))

	testkit.WaitUntil(t, "the other memories are delivered", func() bool {
		return testkit.CountMemories(t, f.Deps.Pool, db.MemoryStatusDelivered) == 19
	})
}

func TestSignInCodeIsSentWhileABurstIsStalled(t *testing.T) {
	release := make(chan struct{})
	defer close(release)
	f := newFixture(t, interceptMail(func(message mail.Message) error {
		if message.IsBulk {
			<-release
		}
		return nil
	}))
	testkit.SeedMemories(t, f.Deps.Pool, 200, testkit.StartTime)
	require.NoError(t, f.App.RunPass(t.Context()))

	f.RequestSignInCode("newcomer@example.com")

	require.Len(t, f.Outbox.Messages(), 1)
}

func TestRerunJobSendsNothingThatWasRecorded(t *testing.T) {
	f := newFixture(t)
	f.deliverToEmail(liseEmail)

	f.executeSQL("UPDATE river_job SET state = 'available', finalized_at = NULL")
	f.WaitUntilIdle()

	require.Len(t, f.Outbox.Messages(), 1)
}

func TestLogsHoldNoAddressAndNoLink(t *testing.T) {
	f := newFixture(t)
	f.Outbox.FailAddress(liseEmail)

	f.deliverToEmail(liseEmail)

	require.Contains(t, f.GetLogs(), "delivery attempt failed")
	require.NotRegexp(t, `lise@|/m/[a-z2-7]{32}`, f.GetLogs())
}

func TestSendingPausesWhileOutcomesCannotBeRecorded(t *testing.T) {
	const memoryCount = 100
	isLocked := make(chan struct{})
	f := newFixture(t, interceptMail(func(mail.Message) error {
		<-isLocked
		return nil
	}))
	maxUnrecordedCount := 2 * f.Deps.SendConcurrency
	testkit.SeedMemories(t, f.Deps.Pool, memoryCount, testkit.StartTime)
	require.NoError(t, f.App.RunPass(t.Context()))

	var actual int
	require.NoError(t, f.Deps.RunTransaction(t.Context(), func(tx platform.Transaction) error {
		_, err := tx.Tx.Exec(t.Context(), "SELECT FROM deliveries FOR UPDATE")
		close(isLocked)
		testkit.WaitUntil(t, "the first messages are sent", func() bool { return len(f.Outbox.Messages()) >= maxUnrecordedCount })
		// The pause can only reveal a send beyond the limit; a slow machine cannot fail the test.
		time.Sleep(200 * time.Millisecond)
		actual = len(f.Outbox.Messages())
		return err
	}))

	require.Equal(t, maxUnrecordedCount, actual)
}

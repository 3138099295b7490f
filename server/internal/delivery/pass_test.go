package delivery_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"yearpost.app/server/api"
	"yearpost.app/server/dev/fake"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/testkit"
)

func TestMemoryIsDeliveredAfterTheSubscriptionHasExpired(t *testing.T) {
	f := newFixture(t)
	planEnd := *f.sender.BuyProduct(receipt.ProductMonthly).Entitlement.ActiveUntil
	memory := f.sender.ScheduleMemory(testkit.MemoryInput{
		LovedOneID: f.sender.CreateLovedOne(liseEmail).ID, LocalDateTime: testkit.LongRangeDate,
	})
	f.RunPassAt(memory.DeliverAt.Add(-2 * time.Minute))
	require.True(t, planEnd.Before(f.Clock.Now()))
	require.Equal(t, api.EntitlementPlanNone, f.sender.GetCredits().Entitlement.Plan)

	f.runPassAfter(2 * time.Minute)

	actual := f.reloadMemory(memory)
	require.Equal(t, api.MemoryStatusDelivered, actual.Status)
	require.Equal(t, []string{"email lise@example.com sent"}, describeLog(actual))
}

func TestEmailAndEuropeanMobileGiveTwoDeliveries(t *testing.T) {
	f := newFixture(t)
	lovedOne := f.sender.SaveLovedOne(uuid.New(), api.LovedOneInput{Name: "Lise", Email: new(liseEmail), MobileE164: new(germanMobile)})

	actual := f.deliverMemory(lovedOne, "")

	require.Equal(t, []string{"email lise@example.com sent", "sms +491721234567 sent"}, describeLog(actual))
	require.Equal(t, f.GetLastPageURL(liseEmail), f.GetLastPageURL(germanMobile))
}

func TestNonEuropeanMobileGetsEmailOnly(t *testing.T) {
	f := newFixture(t)
	lovedOne := f.sender.SaveLovedOne(uuid.New(), api.LovedOneInput{Name: "Lise", Email: new(liseEmail), MobileE164: new("+12133734253")})

	require.Equal(t, []string{"email lise@example.com sent"}, describeLog(f.deliverMemory(lovedOne, "")))
}

func TestNothingIsSentBeforeDeliverAt(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleMemory(f.sender.CreateLovedOne(liseEmail))

	f.RunPassAt(memory.DeliverAt.Add(-time.Second))

	require.Empty(t, f.Outbox.Messages())
	require.Equal(t, api.MemoryStatusScheduled, f.reloadMemory(memory).Status)
}

func TestCancelledMemoryIsNotSent(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleMemory(f.sender.CreateLovedOne(liseEmail))
	f.sender.Delete(testkit.GetMemoryPath(memory.ID) + "?keepContent=true").RequireStatus(http.StatusNoContent)

	f.RunPassAt(memory.DeliverAt)

	require.Empty(t, f.Outbox.Messages())
}

func TestLaterPassSendsNothingAgain(t *testing.T) {
	f := newFixture(t)
	f.deliverToEmail(liseEmail)

	f.runPassAfter(24 * time.Hour)

	require.Len(t, f.Outbox.Messages(), 1)
}

func TestAddressIsReadAtDeliveryTime(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleMemory(f.sender.CreateLovedOne(liseEmail))
	f.setOwnEmail(memory.LovedOneID, "new@example.com")

	f.RunPassAt(memory.DeliverAt)

	require.Equal(t, []string{"email new@example.com sent"}, describeLog(f.reloadMemory(memory)))
}

func TestOnePassAfterDowntimeSendsMoreThanOneBatch(t *testing.T) {
	f := newFixture(t)
	expected := testkit.SeedMemories(t, f.Deps.Pool, 620, testkit.StartTime.AddDate(0, -1, 0))

	f.RunPass()

	require.ElementsMatch(t, expected, mapSlice(f.Outbox.Messages(), func(message fake.Message) string { return message.To }))
	require.Equal(t, len(expected), testkit.CountMemories(t, f.Deps.Pool, db.MemoryStatusDelivered))
}

// Not parallel, because four servers hold many database connections.
func TestFourProcessesSendTwoHundredMemoriesExactlyOnce(t *testing.T) {
	databaseURL, outbox := testkit.NewDatabaseURL(t), fake.NewOutbox()
	var servers []*testkit.Server
	for range 4 {
		servers = append(servers, testkit.NewServerOn(t, databaseURL, func(deps *platform.Dependencies) { deps.Mail = outbox.Mail() }))
	}
	expected := testkit.SeedMemories(t, servers[0].Deps.Pool, 200, testkit.StartTime)

	var passes errgroup.Group
	for _, server := range servers {
		passes.Go(func() error { return server.App.RunPass(t.Context()) })
	}
	require.NoError(t, passes.Wait())
	servers[0].WaitUntilIdle()

	require.ElementsMatch(t, expected, mapSlice(outbox.Messages(), func(message fake.Message) string { return message.To }))
}

func TestMemoryClaimedByAStoppedProcessIsSentByAnother(t *testing.T) {
	t.Parallel()
	databaseURL := testkit.NewDatabaseURL(t)
	stopped := testkit.NewServerOn(t, databaseURL)
	require.NoError(t, stopped.App.Stop(t.Context()))
	testkit.SeedMemories(t, stopped.Deps.Pool, 1, testkit.StartTime)
	require.NoError(t, stopped.App.RunPass(t.Context()))

	successor := testkit.NewServerOn(t, databaseURL)
	successor.WaitUntilIdle()

	require.Len(t, successor.Outbox.Messages(), 1)
}

func TestMemoryThatCannotBeClaimedHoldsUpNoOther(t *testing.T) {
	f := newFixture(t)
	testkit.SeedMemories(t, f.Deps.Pool, 20, testkit.StartTime)
	f.executeSQL("ALTER TABLE deliveries ADD CHECK (address <> 'recipient-7@example.com')")

	err := f.App.RunPass(t.Context())
	f.WaitUntilIdle()

	require.ErrorContains(t, err, "start memory")
	require.Equal(t, 19, testkit.CountMemories(t, f.Deps.Pool, db.MemoryStatusDelivered))
	require.Equal(t, 1, testkit.CountMemories(t, f.Deps.Pool, db.MemoryStatusScheduled))
}

func TestMemoryWithADamagedLinkHoldsUpNoOther(t *testing.T) {
	f := newFixture(t)
	testkit.SeedMemories(t, f.Deps.Pool, 20, testkit.StartTime)
	f.executeSQL("UPDATE links SET token_wrapped = 'damaged' WHERE id = (SELECT id FROM links LIMIT 1)")

	f.RunPass()

	require.Equal(t, 19, testkit.CountMemories(t, f.Deps.Pool, db.MemoryStatusDelivered))
	require.Equal(t, 1, testkit.CountMemories(t, f.Deps.Pool, db.MemoryStatusDelivering))
}

func TestMemoryWithoutAnyAddressFailsAndTheSenderIsTold(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleMemory(f.sender.CreateLovedOne(liseEmail))
	f.executeSQL("UPDATE loved_ones SET email = NULL")

	f.RunPassAt(memory.DeliverAt)

	require.Equal(t, api.MemoryStatusFailed, f.reloadMemory(memory).Status)
	require.Contains(t, f.getOnlyMessage(f.sender.Email).Text, "We have no email address")
}

func TestScheduleRunsAPassWhenItStarts(t *testing.T) {
	f := newFixture(t)
	testkit.SeedMemories(t, f.Deps.Pool, 1, testkit.StartTime)

	require.NoError(t, f.App.StartSchedule(t.Context()))

	testkit.WaitUntil(t, "the memory is sent", func() bool { return len(f.Outbox.MessagesTo("recipient-0@example.com")) == 1 })
}

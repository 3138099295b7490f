package memory_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/testkit"
)

const requestCount = 50

// insertDrafts writes to the database, because the API allows an account only 5 drafts.
func (f *fixture) insertDrafts(draftCount int) []uuid.UUID {
	ctx, queries := f.T.Context(), f.server.Deps.Queries
	body, err := queries.GetMemoryBody(ctx, f.createDraft())
	require.NoError(f.T, err)
	ids := make([]uuid.UUID, draftCount)
	for index := range ids {
		ids[index] = uuid.New()
		body.MemoryID = ids[index]
		_, err := queries.InsertDraftMemory(ctx, db.InsertDraftMemoryParams{
			ID: ids[index], UserID: f.ID, LovedOneID: f.lovedOneID, Title: testkit.DefaultTitle, Now: testkit.StartTime,
		})
		require.NoError(f.T, err)
		require.NoError(f.T, queries.SaveMemoryBody(ctx, db.SaveMemoryBodyParams(body)))
	}
	return ids
}

func TestFiftyConcurrentConfirmsOnOneCreditScheduleOneMemory(t *testing.T) {
	f := newFixture(t)
	f.BuyProduct(receipt.ProductSingle)
	ids := f.insertDrafts(requestCount)

	statusCounts := testkit.CountConcurrentStatuses(requestCount, func(index int) *testkit.Response {
		return f.ConfirmMemory(ids[index], testkit.LongRangeDate)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusPaymentRequired: requestCount - 1}, statusCounts)
	assert.Equal(t, api.MemoryCounts{Scheduled: 1}, f.getCounts())
	assert.Equal(t, balance{short: 3}, f.getBalance())
}

func TestConcurrentConfirmsOfOneMemoryConsumeOneCredit(t *testing.T) {
	f := newFixture(t)
	memoryID := f.createDraft()

	statusCounts := testkit.CountConcurrentStatuses(requestCount, func(int) *testkit.Response {
		return f.ConfirmMemory(memoryID, testkit.ShortRangeDate)
	})

	assert.Equal(t, map[int]int{http.StatusOK: requestCount}, statusCounts)
	assert.Equal(t, balance{short: 2}, f.getBalance())
}

func TestConcurrentCancelsRefundOneCredit(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)

	statusCounts := testkit.CountConcurrentStatuses(requestCount, func(int) *testkit.Response { return f.cancelMemory(memory.ID) })

	assert.Equal(t, map[int]int{http.StatusNoContent: requestCount}, statusCounts)
	assert.Equal(t, balance{short: 3}, f.getBalance())
}

func TestCancelRacingTheSchedulerIsEitherDeliveredOrRefunded(t *testing.T) {
	f := newFixture(t)
	for range 30 {
		f.server.Clock.Set(testkit.StartTime)
		f.server.Outbox.Reset()
		sender := newSender(f.server)
		memory := sender.scheduleAt(testkit.ShortRangeDate)
		f.server.Clock.Set(memory.DeliverAt)

		var cancellation *testkit.Response
		testkit.RunConcurrently(func() { cancellation = sender.cancelMemory(memory.ID) }, f.server.RunPass)
		f.server.RunPass()

		emailCount := len(f.server.Outbox.MessagesTo(recipientEmail))
		if cancellation.Status == http.StatusNoContent {
			require.Equal(t, []int{0, 3}, []int{emailCount, sender.getBalance().short})
		} else {
			cancellation.RequireProblem(api.ProblemCodeMemoryAlreadySent)
			require.Equal(t, []int{1, 2}, []int{emailCount, sender.getBalance().short})
		}
	}
}

func TestCancelWaitsForAClaimInProgressAndRefundsNothing(t *testing.T) {
	f := newFixture(t)
	memory, ctx, pool := f.scheduleAt(testkit.ShortRangeDate), t.Context(), f.server.Deps.Pool
	claim, err := pool.Begin(ctx)
	require.NoError(t, err)
	defer func() { _ = claim.Rollback(ctx) }()
	_, err = claim.Exec(ctx, "UPDATE memories SET status = 'delivering'")
	require.NoError(t, err)

	var cancellation *testkit.Response
	testkit.RunConcurrently(func() { cancellation = f.cancelMemory(memory.ID) }, func() {
		testkit.WaitUntil(t, "the cancel waits for the lock", func() (isWaiting bool) {
			const query = "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid)))"
			require.NoError(t, pool.QueryRow(ctx, query, claim.Conn().PgConn().PID()).Scan(&isWaiting))
			return isWaiting
		})
		require.NoError(t, claim.Commit(ctx))
	})

	cancellation.RequireProblem(api.ProblemCodeMemoryAlreadySent)
	assert.Equal(t, balance{short: 2}, f.getBalance())
}

func TestConfirmRacingTheLovedOnesDeletionLetsOnlyOneSucceed(t *testing.T) {
	f := newFixture(t)
	for range 20 {
		sender := newSender(f.server)
		memoryID := sender.createDraft()

		var confirmation, deletion *testkit.Response
		testkit.RunConcurrently(
			func() { confirmation = sender.ConfirmMemory(memoryID, testkit.ShortRangeDate) },
			func() { deletion = sender.Delete("/loved-ones/" + sender.lovedOneID.String()) },
		)

		require.NotEqual(t, confirmation.Status == http.StatusOK, deletion.Status == http.StatusNoContent)
	}
}

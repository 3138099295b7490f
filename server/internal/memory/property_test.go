package memory_test

import (
	"encoding/json"
	"flag"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/internal/schedule"
	"yearpost.app/server/testkit"
)

const day = 24 * time.Hour

var (
	// The durations lie on both sides of each limit and each plan period.
	leadTimes = rapid.SampledFrom([]time.Duration{
		100 * day, 366 * day, 10 * time.Minute, 365 * day, 40 * day, 3000 * day, 367 * day, 9 * time.Minute, 9131 * day, 9132 * day,
	})
	clockJumps = rapid.SampledFrom([]time.Duration{31 * day, 4 * time.Minute, 5 * time.Minute, 30 * day, 100 * day, 365 * day})
	productIDs = rapid.SampledFrom([]string{receipt.ProductSingle, receipt.ProductMonthly, receipt.ProductYearly})
)

// The flags -rapid.seed and -rapid.checks override these defaults.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "20270110", "rapid.checks": "40"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	m.Run()
}

func TestCreditsMatchTheReferenceModel(t *testing.T) {
	server := newFixture(t).server
	rapid.Check(t, func(t *rapid.T) {
		server.Clock.Set(testkit.StartTime)
		machine := &creditMachine{sender: newSender(server), model: referenceModel{now: testkit.StartTime}}
		machine.model.grant(3, 0, neverExpires)
		t.Repeat(rapid.StateMachineActions(machine))
	})
}

// creditMachine applies each action to the server and to the model. rapid calls its exported
// methods in random order, and Check after each.
type creditMachine struct {
	sender   *fixture
	model    referenceModel
	receipts []string
}

func (m *creditMachine) Purchase(t *rapid.T) {
	m.buyProduct(t, productIDs.Draw(t, "productID"))
}

func (m *creditMachine) RenewPlan(t *rapid.T) {
	entitlement := m.sender.GetCredits().Entitlement
	if entitlement.Plan == api.EntitlementPlanNone {
		return
	}
	m.setClock(*entitlement.ActiveUntil)
	m.buyProduct(t, *entitlement.StoreProductID)
}

func (m *creditMachine) RepeatReceipt(t *rapid.T) {
	if len(m.receipts) > 0 {
		requireResult(t, accepted, m.sender.SendReceipt(rapid.SampledFrom(m.receipts).Draw(t, "receipt")))
	}
}

func (m *creditMachine) ConfirmDrafts(t *rapid.T) {
	for range rapid.IntRange(1, 3).Draw(t, "draftCount") {
		memory := &modelMemory{id: m.sender.createDraft(), status: api.MemoryStatusDraft}
		m.confirm(t, memory, false)
		if memory.status == api.MemoryStatusDraft {
			requireResult(t, accepted, m.sender.cancelMemory(memory.id))
		} else {
			m.model.memories = append(m.model.memories, memory)
		}
	}
}

func (m *creditMachine) ConfirmAgain(t *rapid.T) {
	if memory := m.drawMemory(t); memory != nil {
		m.confirm(t, memory, rapid.Bool().Draw(t, "shouldReopen"))
	}
}

func (m *creditMachine) Reschedule(t *rapid.T) {
	if memory := m.drawMemory(t); memory != nil {
		date := m.model.now.Add(leadTimes.Draw(t, "leadTime"))
		requireResult(t, m.model.reschedule(memory, date), m.sender.rescheduleMemory(memory.id, date.Format(schedule.LocalDateTimeLayout)))
	}
}

func (m *creditMachine) Cancel(t *rapid.T) {
	memory := m.drawMemory(t)
	if memory == nil {
		return
	}
	if rapid.Bool().Draw(t, "shouldKeep") && m.model.getCounts().Kept < 20 {
		requireResult(t, m.model.cancel(memory, true), m.sender.keepMemory(memory.id))
	} else {
		requireResult(t, m.model.cancel(memory, false), m.sender.cancelMemory(memory.id))
	}
}

func (m *creditMachine) JumpClock(t *rapid.T) {
	m.setClock(m.model.now.Add(clockJumps.Draw(t, "jump")))
	if rapid.Bool().Draw(t, "shouldRunPass") {
		m.sender.server.RunPass()
		m.model.deliverDue()
	}
}

func (m *creditMachine) Check(t *rapid.T) {
	require.Equal(t, m.model.getBalance(), m.sender.getBalance())
	require.Equal(t, m.model.getCounts(), m.sender.getCounts())

	// These read the ledger itself, not the sums that the server keeps.
	const query = `SELECT
		(SELECT coalesce(sum(delta), 0) FROM credit_ledger WHERE user_id = $1 AND kind = 'short' AND coalesce(expires_at > $2, true)),
		(SELECT coalesce(sum(delta), 0) FROM credit_ledger WHERE user_id = $1 AND kind = 'long' AND coalesce(expires_at > $2, true)),
		EXISTS (SELECT FROM credit_ledger WHERE user_id = $1 GROUP BY coalesce(grant_id, id) HAVING sum(delta) < 0),
		EXISTS (
			SELECT FROM memories, unnest(enum_range(NULL::credit_kind)) AS checked (kind)
			WHERE user_id = $1 AND (status <> 'cancelled' AND credit_kind = checked.kind)::integer <> (
				SELECT -coalesce(sum(delta), 0) FROM credit_ledger WHERE memory_id = memories.id AND kind = checked.kind
			)
		)`
	var ledgerBalance balance
	var hasNegativeGrant, hasWrongHolding bool
	row := m.sender.server.Deps.Pool.QueryRow(t.Context(), query, m.sender.ID, m.model.now)
	require.NoError(t, row.Scan(&ledgerBalance.short, &ledgerBalance.long, &hasNegativeGrant, &hasWrongHolding))
	require.Equal(t, m.model.getBalance(), ledgerBalance)
	require.False(t, hasNegativeGrant, "a grant is overdrawn")
	require.False(t, hasWrongHolding, "a memory must hold one credit of its kind, or none once cancelled")
}

func (m *creditMachine) buyProduct(t *rapid.T, productID string) {
	text := testkit.NewReceipt(productID)
	m.receipts = append(m.receipts, text)
	m.model.purchase(productID)
	requireResult(t, accepted, m.sender.SendReceipt(text))
}

func (m *creditMachine) confirm(t *rapid.T, memory *modelMemory, shouldReopen bool) {
	date := m.model.now.Add(leadTimes.Draw(t, "leadTime"))
	request := api.ConfirmMemoryJSONRequestBody{LocalDateTime: date.Format(schedule.LocalDateTimeLayout), TimeZone: "UTC", Reopen: &shouldReopen}
	requireResult(t, m.model.confirm(memory, date, shouldReopen), m.sender.Post(testkit.GetMemoryPath(memory.id)+"/confirm", request))
}

func (m *creditMachine) setClock(now time.Time) {
	m.model.now = now
	m.sender.server.Clock.Set(now)
}

// drawMemory returns nil while the account has no memory.
func (m *creditMachine) drawMemory(t *rapid.T) *modelMemory {
	if len(m.model.memories) == 0 {
		return nil
	}
	return m.model.memories[rapid.IntRange(0, len(m.model.memories)-1).Draw(t, "memoryIndex")]
}

func requireResult(t *rapid.T, expected api.ProblemCode, response *testkit.Response) {
	var actual api.Problem
	if response.Status >= http.StatusBadRequest {
		require.NoError(t, json.Unmarshal(response.Body, &actual))
	}
	require.Equal(t, expected, actual.Code)
}

package memory_test

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/internal/schedule"
)

// accepted is the model's result for a request that the server must not refuse.
const accepted api.ProblemCode = ""

var neverExpires = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)

// referenceModel restates the credit rules with one object for each credit and no ledger. Every
// date is in UTC.
type referenceModel struct {
	now      time.Time
	unspent  []modelCredit
	memories []*modelMemory
}

type modelCredit struct {
	isLong    bool
	expiresAt time.Time
}

type modelMemory struct {
	id        uuid.UUID
	status    api.MemoryStatus
	isKept    bool
	deliverAt time.Time
	credit    modelCredit
}

func (m *referenceModel) grant(shortCount, longCount int, expiresAt time.Time) {
	for index := range shortCount + longCount {
		m.unspent = append(m.unspent, modelCredit{isLong: index >= shortCount, expiresAt: expiresAt})
	}
}

func (m *referenceModel) purchase(productID string) {
	switch productID {
	case receipt.ProductYearly:
		m.grant(300, 60, schedule.AddMonths(m.now, 12))
	case receipt.ProductMonthly:
		m.grant(25, 5, schedule.AddMonths(m.now, 1))
	default:
		m.grant(0, 1, neverExpires)
	}
}

// listUsable returns the unexpired credits of one kind.
func (m *referenceModel) listUsable(isLong bool) []modelCredit {
	return slices.DeleteFunc(slices.Clone(m.unspent), func(credit modelCredit) bool {
		return credit.isLong != isLong || !credit.expiresAt.After(m.now)
	})
}

func (m *referenceModel) getBalance() balance {
	return balance{short: len(m.listUsable(false)), long: len(m.listUsable(true))}
}

func (m *referenceModel) isWithinYears(date time.Time, yearCount int) bool {
	return cmp.Or(date.Year()-yearCount-m.now.Year(), int(date.Month()-m.now.Month()), date.Day()-m.now.Day()) <= 0
}

func (m *referenceModel) checkDate(date time.Time) api.ProblemCode {
	switch {
	case date.Sub(m.now) < 10*time.Minute:
		return api.ProblemCodeDateTooSoon
	case !m.isWithinYears(date, 25):
		return api.ProblemCodeDateTooFar
	}
	return accepted
}

// spendCredit moves the credit that fits date to memory, and schedules it.
func (m *referenceModel) spendCredit(memory *modelMemory, date time.Time) api.ProblemCode {
	candidates := m.listUsable(false)
	if len(candidates) == 0 || !m.isWithinYears(date, 1) {
		candidates = m.listUsable(true)
	}
	if len(candidates) == 0 {
		return api.ProblemCodeCreditRequired
	}
	memory.credit = slices.MinFunc(candidates, func(first, second modelCredit) int { return first.expiresAt.Compare(second.expiresAt) })
	index := slices.Index(m.unspent, memory.credit)
	m.unspent = slices.Delete(m.unspent, index, index+1)
	memory.status, memory.deliverAt, memory.isKept = api.MemoryStatusScheduled, date, false
	return accepted
}

func (m *referenceModel) confirm(memory *modelMemory, date time.Time, shouldReopen bool) api.ProblemCode {
	switch {
	case memory.status == api.MemoryStatusScheduled, memory.status == api.MemoryStatusDelivered:
		return accepted
	case memory.status == api.MemoryStatusCancelled && (!shouldReopen || !memory.isKept):
		return api.ProblemCodeMemoryCancelled
	case m.checkDate(date) != accepted:
		return m.checkDate(date)
	}
	return m.spendCredit(memory, date)
}

func (m *referenceModel) reschedule(memory *modelMemory, date time.Time) api.ProblemCode {
	switch {
	case memory.status == api.MemoryStatusCancelled:
		return api.ProblemCodeMemoryCancelled
	case memory.status == api.MemoryStatusDelivered:
		return api.ProblemCodeMemoryAlreadySent
	case memory.deliverAt.Sub(m.now) <= 5*time.Minute:
		return api.ProblemCodeMemoryLocked
	case date.Equal(memory.deliverAt):
		return accepted
	case m.checkDate(date) != accepted:
		return m.checkDate(date)
	case memory.credit.isLong || m.isWithinYears(date, 1):
		memory.deliverAt = date
		return accepted
	}
	previous := memory.credit
	result := m.spendCredit(memory, date)
	if result == accepted {
		m.unspent = append(m.unspent, previous)
	}
	return result
}

func (m *referenceModel) cancel(memory *modelMemory, shouldKeep bool) api.ProblemCode {
	if memory.status == api.MemoryStatusDelivered {
		return api.ProblemCodeMemoryAlreadySent
	}
	if memory.status == api.MemoryStatusScheduled {
		m.unspent = append(m.unspent, memory.credit)
		memory.status, memory.isKept = api.MemoryStatusCancelled, true
	}
	memory.isKept = memory.isKept && shouldKeep
	return accepted
}

func (m *referenceModel) deliverDue() {
	for _, memory := range m.memories {
		if memory.status == api.MemoryStatusScheduled && !memory.deliverAt.After(m.now) {
			memory.status = api.MemoryStatusDelivered
		}
	}
}

func (m *referenceModel) getCounts() (counts api.MemoryCounts) {
	for _, memory := range m.memories {
		switch {
		case memory.status == api.MemoryStatusScheduled:
			counts.Scheduled++
		case memory.status == api.MemoryStatusDelivered:
			counts.Delivered++
		case memory.isKept:
			counts.Kept++
		}
	}
	return counts
}

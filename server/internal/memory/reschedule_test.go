package memory_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/testkit"
)

func (f *fixture) requestQuote(localDateTime string, memoryID *uuid.UUID) *testkit.Response {
	return f.Post("/schedule/quote", api.QuoteScheduleJSONRequestBody{
		LocalDateTime: localDateTime, TimeZone: testkit.UserTimeZone, MemoryID: memoryID, LovedOneID: &f.lovedOneID,
	})
}

func TestRescheduleIntoTheLongRangeSwapsTheCredit(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	f.BuyProduct(receipt.ProductSingle)

	actual := testkit.Decode[api.Memory](f.rescheduleMemory(memory.ID, testkit.LongRangeDate))

	assert.Equal(t, testkit.LongRangeDate, actual.LocalDateTime)
	assert.Equal(t, api.CreditKindLong, actual.CreditKind)
	assert.Equal(t, balance{short: 3}, f.getBalance())
}

func TestRescheduleWithoutALongCreditChangesNothing(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)

	f.rescheduleMemory(memory.ID, testkit.LongRangeDate).RequireProblem(api.ProblemCodeCreditRequired)

	assert.Equal(t, memory.DeliverAt, f.GetMemory(memory.ID).DeliverAt)
	assert.Equal(t, balance{short: 2}, f.getBalance())
}

func TestRescheduleIntoTheShortRangeKeepsALongCredit(t *testing.T) {
	f := newFixture(t)
	f.BuyProduct(receipt.ProductSingle)
	memory := f.scheduleAt(testkit.LongRangeDate)

	actual := testkit.Decode[api.Memory](f.rescheduleMemory(memory.ID, testkit.ShortRangeDate))

	assert.Equal(t, api.CreditKindLong, actual.CreditKind)
	assert.Equal(t, balance{short: 3}, f.getBalance())
}

func TestShortRangeCountsFromTheDayOfRescheduling(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	f.server.Clock.Set(testkit.StartTime.AddDate(0, 5, 0))

	actual := testkit.Decode[api.Memory](f.rescheduleMemory(memory.ID, "2028-06-10T09:00"))

	assert.Equal(t, api.CreditKindShort, actual.CreditKind)
}

func TestRepeatedRescheduleSucceedsOnceTheDateIsNear(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	f.rescheduleMemory(memory.ID, "2027-01-10T13:10").RequireStatus(http.StatusOK)
	f.server.Clock.Advance(time.Minute)

	f.rescheduleMemory(memory.ID, "2027-01-10T13:10").RequireStatus(http.StatusOK)
}

func TestRescheduledMemoryIsDeliveredOnlyAtItsNewTime(t *testing.T) {
	f := newFixture(t)
	original := f.scheduleAt(testkit.ShortRangeDate)
	moved := testkit.Decode[api.Memory](f.rescheduleMemory(original.ID, "2027-08-01T09:00"))

	f.server.RunPassAt(original.DeliverAt)
	assert.Empty(t, f.server.Outbox.MessagesTo(recipientEmail))

	f.server.RunPassAt(moved.DeliverAt)
	assert.Len(t, f.server.Outbox.MessagesTo(recipientEmail), 1)
}

func TestRescheduleRefusesAZoneWithoutADate(t *testing.T) {
	f := newFixture(t)
	path := testkit.GetMemoryPath(f.scheduleAt(testkit.ShortRangeDate).ID)

	f.Patch(path, api.UpdateMemoryJSONRequestBody{TimeZone: new("Asia/Tokyo")}).RequireFieldError("localDateTime", api.FieldErrorCodeRequired)
}

func TestQuoteNamesTheInstantTheCreditAndTheAge(t *testing.T) {
	f := newFixture(t)
	f.SaveLovedOne(f.lovedOneID, api.LovedOneInput{
		Name: "Lise", Email: new(recipientEmail), Birthday: &api.Birthday{Month: 5, Day: 3, Year: new(2020)},
	})

	actual := testkit.Decode[api.Quote](f.requestQuote(testkit.ShortRangeDate, nil))

	assert.Equal(t, api.Quote{
		DeliverAt:     time.Date(2027, time.July, 10, 7, 0, 0, 0, time.UTC),
		LocalDateTime: testkit.ShortRangeDate,
		Range:         api.CreditKindShort,
		CreditKind:    new(api.CreditKindShort),
		Age:           new(7),
	}, actual)
}

func TestQuoteWithoutAFittingCreditHasANullCreditKind(t *testing.T) {
	f := newFixture(t)

	actual := testkit.Decode[map[string]any](f.requestQuote(testkit.LongRangeDate, nil))

	assert.Subset(t, actual, map[string]any{"range": "long", "creditKind": nil})
}

func TestQuoteRefusesADateOutsideBothRanges(t *testing.T) {
	f := newFixture(t)

	f.requestQuote("2027-01-10T13:09", nil).RequireStatus(http.StatusUnprocessableEntity).RequireProblem(api.ProblemCodeDateTooSoon)
	f.requestQuote("2052-01-11T00:00", nil).RequireStatus(http.StatusUnprocessableEntity).RequireProblem(api.ProblemCodeDateTooFar)
}

func TestQuoteExplainsACreditSwap(t *testing.T) {
	f := newFixture(t)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	f.BuyProduct(receipt.ProductSingle)

	actual := testkit.Decode[api.Quote](f.requestQuote(testkit.LongRangeDate, &memory.ID))

	assert.False(t, actual.KeepsCredit)
	assert.Equal(t, new(api.CreditKindLong), actual.CreditKind)
	assert.Equal(t, new(api.CreditKindShort), actual.RefundedKind)
}

func TestQuotePromisesNoRefundOfAnExpiredCredit(t *testing.T) {
	f := newFixture(t)
	f.BuyProduct(receipt.ProductMonthly)
	memory := f.scheduleAt(testkit.ShortRangeDate)
	f.server.Clock.Set(testkit.StartTime.AddDate(0, 1, 0))

	actual := testkit.Decode[api.Quote](f.requestQuote(testkit.LongRangeDate, &memory.ID))

	assert.Nil(t, actual.RefundedKind)
}

func TestScheduleOptionsStartWithTheLovedOnesBirthday(t *testing.T) {
	f := newFixture(t)
	f.SaveLovedOne(f.lovedOneID, api.LovedOneInput{Name: "Lise", Email: new(recipientEmail), Birthday: &api.Birthday{Month: 12, Day: 24}})

	actual := testkit.Decode[api.ScheduleOptions](f.Post("/schedule/options", api.ListScheduleOptionsJSONRequestBody{
		TimeZone: testkit.UserTimeZone, LovedOneID: &f.lovedOneID,
	}))

	assert.Equal(t, api.ScheduleOption{Kind: "next_birthday", LocalDateTime: "2027-12-24T09:00"}, actual.Options[0])
}

func TestScheduleOptionsRefuseAnUnknownZone(t *testing.T) {
	f := newFixture(t)

	f.Post("/schedule/options", api.ListScheduleOptionsJSONRequestBody{TimeZone: "Mars/Olympus"}).RequireFieldError("timeZone", api.FieldErrorCodeInvalid)
}

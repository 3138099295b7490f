package memory_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/testkit"
)

func TestConfirmSchedulesTheMemoryOnAShortCredit(t *testing.T) {
	f := newFixture(t)

	actual := f.scheduleAt("2027-07-10T09:00")

	assert.Equal(t, api.MemoryStatusScheduled, actual.Status)
	assert.Equal(t, time.Date(2027, time.July, 10, 7, 0, 0, 0, time.UTC), actual.DeliverAt)
	assert.Equal(t, 181, actual.DaysUntilDelivery)
	assert.Equal(t, api.CreditKindShort, actual.CreditKind)
	assert.JSONEq(t, testkit.NewDocument(testkit.DefaultText), string(actual.Body))
	assert.Equal(t, balance{short: 2}, f.getBalance())
}

func TestConfirmKeepsMediaInDeclaredOrderWithTheirThumbnails(t *testing.T) {
	f := newFixture(t)
	photo := f.newPhoto()
	thumbnail := testkit.NewThumbnail(t, photo, []byte("thumbnail"))
	voice := testkit.NewFile(t, api.MediaTypeVoice, []byte("voice"))
	voice.Waveform = &api.Waveform{0, 50, 100}
	video := testkit.NewFile(t, api.MediaTypeVideo, []byte("video"))

	actual := f.scheduleAt(testkit.ShortRangeDate, video, thumbnail, photo, voice)

	require.Equal(t, []uuid.UUID{video.ID, photo.ID, voice.ID}, listMediaIDs(actual))
	assert.Nil(t, actual.Media[0].ThumbnailURL)
	assert.Contains(t, *actual.Media[1].ThumbnailURL, thumbnail.ID.String())
	assert.Equal(t, voice.Waveform, actual.Media[2].Waveform)
	assert.Equal(t, []int{1, 1, 10}, []int{actual.PhotoCount, actual.VideoCount, actual.VoiceDurationSec})
}

func TestLongDateWithoutALongCreditAnswers402AndStaysADraft(t *testing.T) {
	f := newFixture(t)
	memoryID := f.createDraft()

	refusal := f.ConfirmMemory(memoryID, "2032-01-10T09:00").RequireProblem(api.ProblemCodeCreditRequired)

	assert.Equal(t, http.StatusPaymentRequired, refusal.Status)
	assert.Equal(t, new(api.CreditKindLong), refusal.CreditKind)
	assert.Equal(t, balance{short: 3}, f.getBalance())
	assert.Zero(t, f.getCounts())
}

func TestRefusedDraftIsConfirmedAfterAPurchaseWithoutAnotherUpload(t *testing.T) {
	f := newFixture(t)
	memoryID := f.createDraft(f.newPhoto())
	f.ConfirmMemory(memoryID, testkit.LongRangeDate).RequireProblem(api.ProblemCodeCreditRequired)
	f.BuyProduct(receipt.ProductSingle)

	actual := testkit.Decode[api.Memory](f.ConfirmMemory(memoryID, testkit.LongRangeDate))

	assert.Equal(t, 1, actual.PhotoCount)
	assert.Equal(t, balance{short: 3}, f.getBalance())
}

func TestDateThatBecameTooSoonIsReplacedWithoutAnotherUpload(t *testing.T) {
	f := newFixture(t)
	memoryID := f.createDraft(f.newPhoto())
	f.server.Clock.Advance(6 * time.Minute)
	f.ConfirmMemory(memoryID, "2027-01-10T13:15").RequireProblem(api.ProblemCodeDateTooSoon)

	actual := testkit.Decode[api.Memory](f.ConfirmMemory(memoryID, "2027-01-10T13:30"))

	assert.Equal(t, 1, actual.PhotoCount)
}

func TestShortDateUsesALongCreditOnlyAfterTheShortOnes(t *testing.T) {
	f := newFixture(t)
	f.BuyProduct(receipt.ProductSingle)

	var actual []api.CreditKind
	for range 4 {
		actual = append(actual, f.scheduleAt(testkit.ShortRangeDate).CreditKind)
	}

	assert.Equal(t, []api.CreditKind{"short", "short", "short", "long"}, actual)
}

func TestConfirmSpendsTheCreditThatExpiresFirst(t *testing.T) {
	f := newFixture(t)
	f.BuyProduct(receipt.ProductYearly)
	f.BuyProduct(receipt.ProductMonthly)

	f.scheduleAt(testkit.ShortRangeDate)

	f.server.Clock.Set(testkit.StartTime.AddDate(0, 1, 0))
	assert.Equal(t, balance{short: 303, long: 60}, f.getBalance())
}

func TestRepeatedConfirmConsumesOneCreditEvenOnceTheDateIsNear(t *testing.T) {
	f := newFixture(t)
	first := f.scheduleAt("2027-01-10T13:10")
	f.server.Clock.Advance(time.Minute)

	second := testkit.Decode[api.Memory](f.ConfirmMemory(first.ID, "2027-01-10T13:10"))

	assert.Equal(t, first.DeliverAt, second.DeliverAt)
	assert.Equal(t, balance{short: 2}, f.getBalance())
}

func TestConfirmRefusesAnIncompleteUpload(t *testing.T) {
	f := newFixture(t)
	request := testkit.NewCreateRequest(t, testkit.MemoryInput{LovedOneID: f.lovedOneID, Files: []testkit.File{f.newPhoto()}})
	f.Post("/memories", request).RequireStatus(http.StatusOK)

	f.ConfirmMemory(request.ID, testkit.ShortRangeDate).RequireProblem(api.ProblemCodeUploadIncomplete)

	assert.Equal(t, balance{short: 3}, f.getBalance())
}

func TestConfirmRequiresADisplayName(t *testing.T) {
	f := newFixture(t)
	unnamed := f.server.SignIn("unnamed@example.com")
	memoryID := unnamed.CreateDraft(testkit.MemoryInput{LovedOneID: unnamed.CreateLovedOne(recipientEmail).ID})

	unnamed.ConfirmMemory(memoryID, testkit.ShortRangeDate).RequireProblem(api.ProblemCodeDisplayNameRequired)
}

func TestConfirmRefusesALovedOneDeletedAfterTheUpload(t *testing.T) {
	f := newFixture(t)
	memoryID := f.createDraft()
	f.Delete("/loved-ones/" + f.lovedOneID.String()).RequireStatus(http.StatusNoContent)

	f.ConfirmMemory(memoryID, testkit.ShortRangeDate).RequireProblem(api.ProblemCodeLovedOneDeleted)
}

func TestMemoryStaysInItsZoneAfterTheSenderMoves(t *testing.T) {
	f := newFixture(t)
	scheduled := f.scheduleAt(testkit.ShortRangeDate)
	f.Patch("/me", api.UpdateUserJSONRequestBody{TimeZone: new("Asia/Tokyo")}).RequireStatus(http.StatusOK)

	actual := f.GetMemory(scheduled.ID)

	assert.Equal(t, testkit.ShortRangeDate, actual.LocalDateTime)
	assert.Equal(t, testkit.UserTimeZone, actual.TimeZone)
	assert.Equal(t, scheduled.DeliverAt, actual.DeliverAt)
}

func TestRecipientLinkIsStableAndHasAQRCode(t *testing.T) {
	f := newFixture(t)
	memoryID := f.scheduleAt(testkit.ShortRangeDate).ID

	actual := testkit.Decode[api.RecipientLink](f.Get(testkit.GetMemoryPath(memoryID) + "/link"))

	assert.Regexp(t, "^"+f.server.URL+"/m/[a-z2-7]{32}$", actual.URL)
	assert.Equal(t, actual.URL, f.GetRecipientURL(memoryID))
	assert.Equal(t, actual.URL+"/card", actual.CardURL)
	assert.NotEmpty(t, actual.QrCode.Path)
}

func TestDraftHasNoRecipientLink(t *testing.T) {
	f := newFixture(t)

	f.Get(testkit.GetMemoryPath(f.createDraft()) + "/link").RequireProblem(api.ProblemCodeNotFound)
}

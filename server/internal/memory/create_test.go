package memory_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/testkit"
)

func (f *fixture) newCreateRequest() api.CreateMemoryJSONRequestBody {
	return testkit.NewCreateRequest(f.T, testkit.MemoryInput{LovedOneID: f.lovedOneID})
}

func (f *fixture) createWithTitle(title string) *testkit.Response {
	request := f.newCreateRequest()
	request.Title = title
	return f.Post("/memories", request)
}

func (f *fixture) createWithBody(body api.EncryptedBody) *testkit.Response {
	request := f.newCreateRequest()
	request.Body = body
	return f.Post("/memories", request)
}

func TestCreateAgainReplacesTheDraft(t *testing.T) {
	f := newFixture(t)
	request := f.newCreateRequest()
	request.ID, request.Title = f.createDraft(f.newPhoto()), "Second title"

	f.Post("/memories", request).RequireStatus(http.StatusOK)

	actual := testkit.Decode[api.Memory](f.ConfirmMemory(request.ID, testkit.ShortRangeDate))
	assert.Equal(t, "Second title", actual.Title)
	assert.Empty(t, actual.Media)
}

func TestCreateDoesNotChangeAConfirmedMemory(t *testing.T) {
	f := newFixture(t)
	request := f.newCreateRequest()
	request.ID, request.Title = f.scheduleAt(testkit.ShortRangeDate).ID, "Second title"

	actual := testkit.Decode[api.UploadState](f.Post("/memories", request))

	assert.Equal(t, api.UploadState{Status: api.MemoryStatusScheduled, Uploads: []api.Upload{}}, actual)
	assert.Equal(t, testkit.DefaultTitle, f.GetMemory(request.ID).Title)
}

func TestCreateRefusesTheMemoryIDOfAnotherAccount(t *testing.T) {
	f := newFixture(t)
	request := f.newCreateRequest()
	request.ID = newSender(f.server).createDraft()

	f.Post("/memories", request).RequireProblem(api.ProblemCodeNotFound)
}

func TestCreateRefusesASixthDraft(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.createDraft()
	}

	f.Post("/memories", f.newCreateRequest()).RequireProblem(api.ProblemCodeTooManyUnconfirmed)
}

func TestPastedTitleIsStoredAsOneTrimmedLine(t *testing.T) {
	f := newFixture(t)

	actual := f.ScheduleMemory(testkit.MemoryInput{LovedOneID: f.lovedOneID, Title: "  For\r\n<b>you</b> "})

	assert.Equal(t, "For <b>you</b>", actual.Title)
}

func TestTitleHas1To120CodePoints(t *testing.T) {
	f := newFixture(t)

	f.createWithTitle(strings.Repeat("😀", 120)).RequireStatus(http.StatusOK)
	f.createWithTitle(strings.Repeat("😀", 121)).RequireFieldError("title", api.FieldErrorCodeTooLong)
	f.createWithTitle(" ").RequireFieldError("title", api.FieldErrorCodeRequired)
}

func TestBodyHasAtMostTwoMillionBytes(t *testing.T) {
	f := newFixture(t)
	longestText := strings.Repeat("a", 2_000_000-len(testkit.NewDocument("")))

	f.createWithBody(testkit.EncryptBody(t, testkit.NewDocument(longestText))).RequireStatus(http.StatusOK)
	f.createWithBody(testkit.EncryptBody(t, testkit.NewDocument(longestText+"a"))).RequireFieldError("body", api.FieldErrorCodeTooLong)
}

func TestBodyThatCouldNotBeShownIsRefused(t *testing.T) {
	f := newFixture(t)
	valid := testkit.EncryptBody(t, testkit.NewDocument("text"))

	for _, body := range []api.EncryptedBody{
		{Cipher: valid.Cipher, Key: encryption.NewKey()},
		{Cipher: valid.Cipher, Key: valid.Key[:16]},
		{Cipher: valid.Cipher[:2], Key: valid.Key},
		{Cipher: []byte{}, Key: valid.Key},
		testkit.EncryptBody(t, "not JSON"),
	} {
		f.createWithBody(body).RequireFieldError("body", api.FieldErrorCodeInvalid)
	}
}

func TestBodyAndItsKeyAreNotStoredInTheClear(t *testing.T) {
	f := newFixture(t)
	request := f.newCreateRequest()
	f.Post("/memories", request).RequireStatus(http.StatusOK)

	stored, err := f.server.Deps.Queries.GetMemoryBody(t.Context(), request.ID)

	require.NoError(t, err)
	assert.NotContains(t, string(stored.BodyCipher), testkit.DefaultText)
	assert.NotContains(t, string(stored.EncKeyWrapped), string(request.Body.Key))
}

package upload_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/blob"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/upload"
	"yearpost.app/server/testkit"
)

func newDeclarations(t *testing.T, mediaType api.MediaType, count int) []api.MediaDeclaration {
	declarations := make([]api.MediaDeclaration, count)
	for index := range declarations {
		declarations[index] = testkit.NewFile(t, mediaType, []byte("content")).MediaDeclaration
	}
	return declarations
}

func TestFileCountsAreAcceptedUpToTheirLimits(t *testing.T) {
	f := newFixture(t)
	cases := []struct {
		mediaType api.MediaType
		limit     int
		expected  api.ProblemCode
	}{
		{api.MediaTypePhoto, 20, api.ProblemCodeTooManyPhotos},
		{api.MediaTypeVideo, 10, api.ProblemCodeTooManyVideos},
		{api.MediaTypeVoice, 50, api.ProblemCodeVoiceTooLong},
	}
	for _, testCase := range cases {
		declarations := newDeclarations(t, testCase.mediaType, testCase.limit+1)

		f.declare(declarations[1:]...).RequireStatus(http.StatusOK)
		f.declare(declarations...).RequireProblem(testCase.expected)
	}
}

func TestVoiceIsAcceptedUpTo900SecondsInTotal(t *testing.T) {
	f := newFixture(t)
	recordings := newDeclarations(t, api.MediaTypeVoice, 2)
	recordings[0].DurationSec = new(890)

	recordings[1].DurationSec = new(10)
	f.declare(recordings...).RequireStatus(http.StatusOK)

	recordings[1].DurationSec = new(11)
	f.declare(recordings...).RequireProblem(api.ProblemCodeVoiceTooLong)
}

func TestVideoIsAcceptedUpTo500MillionBytes(t *testing.T) {
	f := newFixture(t)

	f.video.Bytes = 500_000_000
	f.declare(f.video.MediaDeclaration).RequireStatus(http.StatusOK)

	f.video.Bytes++
	f.declare(f.video.MediaDeclaration).RequireProblem(api.ProblemCodeMediaTooLarge)
}

func TestInvalidDeclarationNamesItsField(t *testing.T) {
	f := newFixture(t)
	photo := testkit.NewFile(t, api.MediaTypePhoto, []byte("photo"))
	thumbnail := testkit.NewThumbnail(t, photo, []byte("thumbnail"))
	cases := []struct {
		mediaType api.MediaType
		modify    func(*api.MediaDeclaration)
		field     string
		expected  api.FieldErrorCode
	}{
		{"photo", func(d *api.MediaDeclaration) { d.ID = photo.ID }, "id", "duplicate"},
		{"photo", func(d *api.MediaDeclaration) { d.ContentType = "video/mp4" }, "contentType", "invalid"},
		{"photo", func(d *api.MediaDeclaration) { d.Key = d.Key[:16] }, "key", "invalid"},
		{"photo", func(d *api.MediaDeclaration) { d.ThumbnailOf = &photo.ID }, "thumbnailOf", "invalid"},
		{"voice", func(d *api.MediaDeclaration) { d.DurationSec = nil }, "durationSec", "required"},
		{"thumbnail", func(d *api.MediaDeclaration) { d.ThumbnailOf = nil }, "thumbnailOf", "required"},
		{"thumbnail", func(d *api.MediaDeclaration) { d.ThumbnailOf = new(uuid.New()) }, "thumbnailOf", "invalid"},
		{"thumbnail", func(d *api.MediaDeclaration) { d.ThumbnailOf = &thumbnail.ID }, "thumbnailOf", "invalid"},
		{"thumbnail", func(d *api.MediaDeclaration) { d.ThumbnailOf = &photo.ID }, "thumbnailOf", "duplicate"},
	}
	for _, testCase := range cases {
		invalid := newDeclarations(t, testCase.mediaType, 1)[0]
		testCase.modify(&invalid)

		f.declare(photo.MediaDeclaration, thumbnail.MediaDeclaration, invalid).RequireFieldError("media.2."+testCase.field, testCase.expected)
	}
}

func TestEmptyFileIsRefused(t *testing.T) {
	f := newFixture(t)
	f.video.Bytes = 0

	f.declare(f.video.MediaDeclaration).RequireProblem(api.ProblemCodeInvalidRequest)
}

func TestFileDeclaredUnderANewKeyStartsAgain(t *testing.T) {
	f := newFixture(t)
	f.sendRange(0, packageSize).RequireStatus(http.StatusOK)
	replacement := testkit.NewFile(t, api.MediaTypeVideo, f.video.Plaintext)
	replacement.ID = f.video.ID
	f.video = replacement

	require.Zero(t, f.getStoredOffset())
	f.sendRemainder(0).RequireStatus(http.StatusOK)

	require.NoError(t, f.server.App.RunMaintenance(t.Context()))
	assert.Len(t, f.server.Blobs.ListKeys(), 1)
	f.requireIntactDownload()
}

func TestFileWhoseBlobIsMissingStartsAgain(t *testing.T) {
	f := newFixture(t)
	f.sendRemainder(0).RequireStatus(http.StatusOK)
	require.NoError(t, f.server.Blobs.Delete(t.Context(), f.server.Blobs.ListKeys()[0]))

	require.Zero(t, f.getStoredOffset())
	f.sendRemainder(0).RequireStatus(http.StatusOK)

	f.requireIntactDownload()
}

func TestMediaIDOfAnotherMemoryIsRefusedAndLeftUnchanged(t *testing.T) {
	f := newFixture(t)
	f.sendRemainder(0).RequireStatus(http.StatusOK)

	newDraft(f.server).declare(f.video.MediaDeclaration).RequireProblem(api.ProblemCodeMediaConflict)

	f.requireIntactDownload()
}

func TestRolledBackDeletionKeepsTheBlob(t *testing.T) {
	f := newFixture(t)
	f.sendRemainder(0).RequireStatus(http.StatusOK)
	errRollback := errors.New("rollback")
	require.ErrorIs(t, f.server.Deps.RunTransaction(t.Context(), func(tx platform.Transaction) error {
		require.NoError(t, tx.DeleteDraftMemory(t.Context(), f.request.ID))
		return errRollback
	}), errRollback)

	require.NoError(t, f.server.App.RunMaintenance(t.Context()))

	f.requireIntactDownload()
}

type undeletableStore struct{ blob.Store }

func (undeletableStore) Delete(context.Context, string) error { return errors.New("disk is read-only") }

func TestFailedBlobDeletionIsRepeated(t *testing.T) {
	f := newFixture(t)
	f.sendRemainder(0).RequireStatus(http.StatusOK)
	f.declare().RequireStatus(http.StatusOK)
	failingDeps := *f.server.Deps
	failingDeps.Blobs = undeletableStore{}
	require.ErrorContains(t, upload.New(&failingDeps).DeleteQueuedBlobs(t.Context()), "read-only")

	require.NoError(t, upload.New(f.server.Deps).DeleteQueuedBlobs(t.Context()))

	assert.Empty(t, f.server.Blobs.ListKeys())
}

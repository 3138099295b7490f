package upload_test

import (
	"bytes"
	"math/rand/v2"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/upload"
	"yearpost.app/server/testkit"
)

func TestStoredBlobIsTheUploadedCiphertext(t *testing.T) {
	directory := t.TempDir()
	f := newFixture(t, withFileStore(t, directory))

	f.sendRange(0, 2*packageSize).RequireStatus(http.StatusOK)
	actual := testkit.Decode[api.Upload](f.sendRemainder(2 * packageSize))

	assert.EqualValues(t, len(f.video.Ciphertext), actual.Offset)
	paths, err := filepath.Glob(filepath.Join(directory, "*", "*"))
	require.NoError(t, err)
	require.Len(t, paths, 1)
	stored, err := os.ReadFile(paths[0])
	require.NoError(t, err)
	assert.True(t, bytes.Equal(f.video.Ciphertext, stored))
}

func TestRepeatedOrSkippingChunkAnswers409WithTheStoredOffset(t *testing.T) {
	f := newFixture(t)
	f.sendRange(0, packageSize).RequireStatus(http.StatusOK)

	for _, offset := range []int{0, 2 * packageSize} {
		refusal := f.sendRemainder(offset).RequireStatus(http.StatusConflict).RequireProblem(api.ProblemCodeOffsetMismatch)

		assert.Equal(t, new(int64(packageSize)), refusal.Offset)
	}
}

func TestSameChunkManyTimesAtOnceIsStoredOnce(t *testing.T) {
	f := newFixture(t, withFileStore(t, t.TempDir()))

	statusCounts := testkit.CountConcurrentStatuses(10, func(int) *testkit.Response { return f.sendRange(0, 5*packageSize) })

	assert.Equal(t, 10, statusCounts[http.StatusOK]+statusCounts[http.StatusConflict])
	f.sendRemainder(5 * packageSize).RequireStatus(http.StatusOK)
	f.requireIntactDownload()
}

// startSlowChunk sends half of the video's ciphertext and returns once the server is storing it.
func (f *fixture) startSlowChunk() (connection net.Conn, unsent []byte) {
	half := len(f.video.Ciphertext) / 2
	connection = f.openChunk(0, len(f.video.Ciphertext))
	f.writeBody(connection, f.video.Ciphertext[:half])
	testkit.WaitUntil(f.T, "the first package is accepted", func() bool {
		items, err := f.server.Deps.Queries.ListMediaItems(f.T.Context(), f.request.ID)
		require.NoError(f.T, err)
		return items[0].Nonce != nil
	})
	return connection, f.video.Ciphertext[half:]
}

func TestStalledChunkDoesNotBlockOrDamageItsRetry(t *testing.T) {
	f := newFixture(t, withFileStore(t, t.TempDir()))
	stalled, unsent := f.startSlowChunk()

	f.sendRemainder(0).RequireStatus(http.StatusOK)
	f.writeBody(stalled, make([]byte, len(unsent)))

	assert.Equal(t, http.StatusUnprocessableEntity, f.readStatus(stalled))
	f.requireIntactDownload()
}

func TestChunkOfADraftDiscardedMeanwhileLeavesNoBlob(t *testing.T) {
	f := newFixture(t)
	connection, unsent := f.startSlowChunk()
	f.Delete(testkit.GetMemoryPath(f.request.ID)).RequireStatus(http.StatusNoContent)
	require.NoError(t, f.server.App.RunMaintenance(t.Context()))

	f.writeBody(connection, unsent)

	assert.Equal(t, http.StatusNotFound, f.readStatus(connection))
	assert.Empty(t, f.server.Blobs.ListKeys())
}

func TestChunkThatFailsAuthenticationIsRefusedWhole(t *testing.T) {
	f := newFixture(t)
	damaged := bytes.Clone(f.video.Ciphertext)
	damaged[len(damaged)-1] ^= 1

	f.sendChunk(0, damaged).RequireProblem(api.ProblemCodeChunkInvalid)

	assert.Zero(t, f.getStoredOffset())
}

func TestDamagedNonceDoesNotPreventTheRetry(t *testing.T) {
	f := newFixture(t)
	damaged := bytes.Clone(f.video.Ciphertext)
	damaged[5] ^= 1
	f.sendChunk(0, damaged).RequireProblem(api.ProblemCodeChunkInvalid)

	f.sendRemainder(0).RequireStatus(http.StatusOK)
}

func TestChunkEncryptedAgainUnderAnotherNonceIsRefused(t *testing.T) {
	f := newFixture(t)
	f.sendRange(0, packageSize).RequireStatus(http.StatusOK)
	otherCiphertext, err := encryption.Encrypt(f.video.Key, f.video.Plaintext)
	require.NoError(t, err)

	f.sendChunk(packageSize, otherCiphertext[packageSize:]).RequireProblem(api.ProblemCodeChunkInvalid)
}

func TestChunkOfPartialPackagesIsRefused(t *testing.T) {
	f := newFixture(t)

	for _, end := range []int{0, packageSize - 1, packageSize + 1} {
		f.sendRange(0, end).RequireProblem(api.ProblemCodeChunkInvalid)
	}
}

func TestChunkPastTheDeclaredSizeIsRefused(t *testing.T) {
	f := newFixture(t)

	f.sendChunk(0, append(f.video.Ciphertext, 0)).RequireProblem(api.ProblemCodeChunkInvalid)
}

func TestOversizedChunkIsRefusedBeforeItsBodyIsSent(t *testing.T) {
	f := newFixture(t)

	connection := f.openChunk(0, upload.MaxChunkBytes+1)

	assert.Equal(t, http.StatusRequestEntityTooLarge, f.readStatus(connection))
}

func TestLargestChunkIsAccepted(t *testing.T) {
	f := newFixture(t)
	f.video = testkit.NewFile(t, api.MediaTypeVideo, testkit.GenerateBytes(128*encryption.PayloadSize))

	f.sendRemainder(f.getStoredOffset()).RequireStatus(http.StatusOK)
}

func TestChunkForAnotherAccountIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.server.NewUser().UploadChunk(f.request.ID, f.video.ID, 0, f.video.Ciphertext).RequireProblem(api.ProblemCodeNotFound)
}

func TestUploadResumesAfterAFailedChunk(t *testing.T) {
	f := newFixture(t)
	f.sendRange(0, packageSize).RequireStatus(http.StatusOK)
	f.server.Blobs.FailNextChunk()
	f.sendRemainder(packageSize).RequireProblem(api.ProblemCodeInternal)

	require.Equal(t, packageSize, f.getStoredOffset())
	f.sendRemainder(packageSize).RequireStatus(http.StatusOK)

	f.requireIntactDownload()
}

func TestUploadResumesOnARestartedServer(t *testing.T) {
	t.Parallel()
	databaseURL, directory := testkit.NewDatabaseURL(t), t.TempDir()
	f := newDraft(testkit.NewServerOn(t, databaseURL, withFileStore(t, directory)))
	f.sendRange(0, packageSize).RequireStatus(http.StatusOK)

	f.BaseURL = testkit.NewServerOn(t, databaseURL, withFileStore(t, directory)).URL
	require.Equal(t, packageSize, f.getStoredOffset())
	f.sendRemainder(packageSize).RequireStatus(http.StatusOK)

	f.requireIntactDownload()
}

func TestUploadInterruptedAt100SeededPointsDownloadsIntact(t *testing.T) {
	server := newFixture(t, withFileStore(t, t.TempDir())).server
	random := rand.New(rand.NewPCG(2027, 110))
	const chunkSize = 6 * packageSize

	for range 100 {
		f := newDraft(server)
		interruption := random.IntN(len(f.video.Ciphertext))
		start := interruption / chunkSize * chunkSize
		if start > 0 {
			f.sendRange(0, start).RequireStatus(http.StatusOK)
		}
		connection := f.openChunk(start, min(chunkSize, len(f.video.Ciphertext)-start))
		f.writeBody(connection, f.video.Ciphertext[start:interruption])
		require.NoError(t, connection.Close())

		require.Equal(t, start, f.getStoredOffset(), "interruption at byte %d", interruption)
		f.sendRemainder(start).RequireStatus(http.StatusOK)
		f.requireIntactDownload()
	}
}

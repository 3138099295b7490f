package blob_test

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/dev/fake"
	"yearpost.app/server/internal/blob"
)

const key = "0a1b2c"

func newFileStore(t *testing.T, directory string) blob.Store {
	t.Helper()
	store, err := blob.NewFileStore(directory)
	require.NoError(t, err)
	return store
}

// runOnEachStore keeps the in-memory store faithful to the file store.
func runOnEachStore(t *testing.T, run func(t *testing.T, store blob.Store)) {
	t.Run("file", func(t *testing.T) { run(t, newFileStore(t, t.TempDir())) })
	t.Run("memory", func(t *testing.T) { run(t, fake.NewBlobStore()) })
}

func writeText(t *testing.T, store blob.Store, offset int64, text string) {
	t.Helper()
	require.NoError(t, store.WriteChunk(t.Context(), key, offset, strings.NewReader(text)))
}

func readText(t *testing.T, store blob.Store) string {
	t.Helper()
	reader, err := store.Open(t.Context(), key)
	require.NoError(t, err)
	defer reader.Close()
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	return string(content)
}

func TestRepeatedFirstChunkDoesNotTruncate(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store blob.Store) {
		writeText(t, store, 0, "first")
		writeText(t, store, 5, "second")

		writeText(t, store, 0, "first")

		assert.Equal(t, "firstsecond", readText(t, store))
	})
}

func TestLaterChunkDoesNotCreateAMissingBlob(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store blob.Store) {
		err := store.WriteChunk(t.Context(), key, 5, strings.NewReader("second"))

		assert.ErrorIs(t, err, blob.ErrNotFound)
	})
}

func TestDeleteCanBeRepeated(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store blob.Store) {
		writeText(t, store, 0, "first")

		require.NoError(t, store.Delete(t.Context(), key))
		require.NoError(t, store.Delete(t.Context(), key))

		_, err := store.Open(t.Context(), key)
		assert.ErrorIs(t, err, blob.ErrNotFound)
	})
}

func TestFileStoresShareADirectory(t *testing.T) {
	directory := t.TempDir()
	first, second := newFileStore(t, directory), newFileStore(t, directory)

	writeText(t, first, 0, "first")
	writeText(t, second, 5, "second")

	assert.Equal(t, "firstsecond", readText(t, first))
}

func TestFileStoreRefusesAKeyThatIsAPath(t *testing.T) {
	store := newFileStore(t, t.TempDir())

	for _, invalidKey := range []string{"", "a", "abc/def", "..abc"} {
		assert.ErrorContains(t, store.WriteChunk(t.Context(), invalidKey, 0, strings.NewReader("first")), "does not match")
	}
}

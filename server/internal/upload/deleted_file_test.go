package upload_test

import (
	"context"
	"io"
	"net/http"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/upload"
	"yearpost.app/server/testkit"
)

// hookedReader calls beforeRead before each read.
type hookedReader struct {
	io.Reader
	beforeRead func()
}

func (r hookedReader) Read(buffer []byte) (int, error) {
	r.beforeRead()
	return r.Reader.Read(buffer)
}

func TestChunkOfAMissingBlobIsNotFound(t *testing.T) {
	f := newFixture(t)
	f.sendRange(0, packageSize).RequireStatus(http.StatusOK)
	require.NoError(t, f.server.Blobs.Delete(t.Context(), f.server.Blobs.ListKeys()[0]))

	f.sendRemainder(packageSize).RequireProblem(api.ProblemCodeNotFound)
}

func TestInterruptedChunkOfADeletedFileLeavesNoBlob(t *testing.T) {
	f := newFixture(t)
	service := upload.New(f.server.Deps)
	ctx, disconnect := context.WithCancel(t.Context())
	defer disconnect()
	body := hookedReader{Reader: iotest.ErrReader(io.ErrUnexpectedEOF), beforeRead: func() {
		f.Delete(testkit.GetMemoryPath(f.request.ID)).RequireStatus(http.StatusNoContent)
		require.NoError(t, service.DeleteQueuedBlobs(ctx))
		disconnect()
	}}

	_, err := service.StoreChunk(ctx, f.ID, upload.ChunkRequest{MemoryID: f.request.ID, MediaID: f.video.ID, Length: packageSize, Body: body})

	require.Error(t, err)
	require.Empty(t, f.server.Blobs.ListKeys())
}

package openpage_test

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/blob"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/testkit"
)

func TestTheRangeThatSafariProbesWithIsAnswered(t *testing.T) {
	t.Parallel()
	f, video, videoURL := deliverVideo(t, 1000)

	response := f.get(videoURL, "Range", "bytes=0-1").RequireStatus(http.StatusPartialContent)

	require.Equal(t, "bytes 0-1/1000", response.Header.Get("Content-Range"))
	require.Equal(t, video.Plaintext[:2], response.Body)
}

func TestRangesReturnTheirPlaintext(t *testing.T) {
	t.Parallel()
	const boundary, size = encryption.PayloadSize, 9*encryption.PayloadSize + 7
	f, video, videoURL := deliverVideo(t, size)
	testCases := []struct {
		name, header               string
		expectedStatus, start, end int
	}{
		{"no range", "", http.StatusOK, 0, size},
		{"across a package boundary", fmt.Sprintf("bytes=%d-%d", boundary-1, boundary), http.StatusPartialContent, boundary - 1, boundary + 1},
		{"open-ended", "bytes=100000-", http.StatusPartialContent, 100_000, size},
		{"suffix", "bytes=-10", http.StatusPartialContent, size - 10, size},
		{"last byte", fmt.Sprintf("bytes=%d-", size-1), http.StatusPartialContent, size - 1, size},
		{"end past the size", "bytes=5-99999999", http.StatusPartialContent, 5, size},
		{"several ranges", "bytes=0-1,5-6", http.StatusOK, 0, size},
	}
	for _, testCase := range testCases {
		response := f.get(videoURL, "Range", testCase.header)

		require.Equal(t, testCase.expectedStatus, response.Status, testCase.name)
		require.Equal(t, video.Plaintext[testCase.start:testCase.end], response.Body, testCase.name)
	}
}

func TestARangePastTheEndIsRefused(t *testing.T) {
	t.Parallel()
	f, _, videoURL := deliverVideo(t, 1000)

	response := f.get(videoURL, "Range", "bytes=1000-").RequireStatus(http.StatusRequestedRangeNotSatisfiable)

	require.Equal(t, "bytes */1000", response.Header.Get("Content-Range"))
}

func TestHeadDescribesAFile(t *testing.T) {
	t.Parallel()
	f, _, videoURL := deliverVideo(t, 1000)

	header := f.NewClient().Send(http.MethodHead, videoURL, nil, nil).RequireStatus(http.StatusOK).Header

	require.Equal(t, "1000", header.Get("Content-Length"))
	require.Equal(t, "video/mp4", header.Get("Content-Type"))
	require.Equal(t, "bytes", header.Get("Accept-Ranges"))
}

func TestACachedFileIsNotSentAgain(t *testing.T) {
	t.Parallel()
	f, _, videoURL := deliverVideo(t, 1000)

	f.get(videoURL, "If-None-Match", f.get(videoURL).Header.Get("ETag")).RequireStatus(http.StatusNotModified)
}

func TestADownloadAlwaysHasTheExtensionOfItsType(t *testing.T) {
	t.Parallel()
	f, _, videoURL := deliverVideo(t, 10)

	response := f.get(videoURL + "?download=../page.html")

	require.Equal(t, "attachment; filename=page.html.mp4", response.Header.Get("Content-Disposition"))
}

func TestAContentTypeOutsideTheAllowlistIsNotServed(t *testing.T) {
	t.Parallel()
	f, _, videoURL := deliverVideo(t, 10)
	_, err := f.Deps.Pool.Exec(t.Context(), "UPDATE media_items SET content_type = 'text/html'")
	require.NoError(t, err)

	f.get(videoURL).RequireStatus(http.StatusInternalServerError)
}

func TestAMissingBlobIsAnUncachedServerError(t *testing.T) {
	t.Parallel()
	f, _, videoURL := deliverVideo(t, 10)
	require.NoError(t, f.Blobs.Delete(t.Context(), f.Blobs.ListKeys()[0]))

	response := f.get(videoURL, "Range", "bytes=0-1").RequireStatus(http.StatusInternalServerError)

	require.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	require.Contains(t, string(response.Body), "Something went wrong")
}

func TestDamageInTheMiddleOfAFileBreaksTheDownload(t *testing.T) {
	t.Parallel()
	f, _, videoURL := deliverVideo(t, 1_000_000)
	f.corruptOnlyBlob(900_000)

	requireBrokenDownload(t, videoURL)
}

// pausedStore pauses each Open until resume is closed.
type pausedStore struct {
	blob.Store
	opened, resume chan struct{}
}

func (s pausedStore) Open(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	s.opened <- struct{}{}
	<-s.resume
	return s.Store.Open(ctx, key)
}

func TestAStreamHoldsNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	f, _, videoURL := deliverVideo(t, 1000)
	store := pausedStore{Store: f.Blobs, opened: make(chan struct{}), resume: make(chan struct{})}
	f.Deps.Blobs = store
	defer close(store.resume)

	for _, address := range []string{videoURL, f.pageURL + "/archive"} {
		go func() {
			if response, err := http.Get(address); err == nil {
				response.Body.Close()
			}
		}()
		<-store.opened
	}

	testkit.WaitUntil(t, "no connection is in use", func() bool { return f.Deps.Pool.Stat().AcquiredConns() == 0 })
}

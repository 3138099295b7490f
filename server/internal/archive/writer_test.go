package archive_test

import (
	"archive/zip"
	"bytes"
	"crypto/sha256"
	"fmt"
	"io"
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/archive"
)

const zeroBlockSize = 1_000_000

var zeroBlock = make([]byte, zeroBlockSize)

// sparseFile stores every write but the blocks of zeros, so that it can hold gigabytes.
type sparseFile struct {
	size    int64
	extents map[int64][]byte
}

func (f *sparseFile) Write(data []byte) (int, error) {
	if len(data) > zeroBlockSize || !bytes.Equal(data, zeroBlock[:len(data)]) {
		f.extents[f.size] = bytes.Clone(data)
	}
	f.size += int64(len(data))
	return len(data), nil
}

func (f *sparseFile) ReadAt(buffer []byte, offset int64) (int, error) {
	clear(buffer)
	for start, data := range f.extents {
		if start < offset+int64(len(buffer)) && start+int64(len(data)) > offset {
			copy(buffer[max(start-offset, 0):], data[max(offset-start, 0):])
		}
	}
	return len(buffer), nil
}

func TestAPhotoAfterTenLargeVideosIsReadableThroughZIP64(t *testing.T) {
	const videoCount, videoSize = 10, 500_000_000
	modifiedAt := time.Date(2027, time.January, 10, 12, 0, 0, 0, time.UTC)
	photo := bytes.Repeat([]byte("photo"), 1000)
	file := &sparseFile{extents: map[int64][]byte{}}
	writer := archive.NewWriter(file)
	for index := range videoCount {
		entry, err := writer.CreateMedia(fmt.Sprintf("video-%d.mp4", index), modifiedAt)
		require.NoError(t, err)
		for range videoSize / zeroBlockSize {
			_, err = entry.Write(zeroBlock)
			require.NoError(t, err)
		}
	}
	require.NoError(t, writer.AddDocument("photo.jpg", modifiedAt, photo))
	require.NoError(t, writer.Close())

	reader, err := zip.NewReader(file, file.size)
	require.NoError(t, err)
	lastEntry := reader.File[videoCount]
	offset, err := lastEntry.DataOffset()
	require.NoError(t, err)
	content, err := lastEntry.Open()
	require.NoError(t, err)
	actual, err := io.ReadAll(content)
	require.NoError(t, err)

	require.Greater(t, offset, int64(math.MaxUint32))
	require.Equal(t, sha256.Sum256(photo), sha256.Sum256(actual))
}

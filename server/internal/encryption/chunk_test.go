package encryption

import (
	"bytes"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (f testFile) newChunk(start, end int) *Chunk {
	return &Chunk{
		Source:     bytes.NewReader(f.ciphertext[start:end]),
		Key:        f.key,
		Offset:     int64(start),
		Length:     int64(end - start),
		FileSize:   int64(len(f.ciphertext)),
		ClaimNonce: func(nonce []byte) ([]byte, error) { return nonce, nil },
	}
}

func requireRefusedUnwritten(t *testing.T, chunk *Chunk) {
	t.Helper()
	writtenCount, err := chunk.WriteTo(io.Discard)
	require.ErrorIs(t, err, ErrAuthentication)
	require.Zero(t, writtenCount)
}

func TestChunksOfAFileAreCopiedUnchanged(t *testing.T) {
	for _, size := range []int{PayloadSize + 1, 2 * PayloadSize, 9*PayloadSize - 1} {
		file := newTestFile(t, size)
		var actual bytes.Buffer

		first, second := file.newChunk(0, PackageSize), file.newChunk(PackageSize, len(file.ciphertext))
		_, err := first.WriteTo(&actual)
		require.NoError(t, err)
		second.Nonce = first.Nonce
		_, err = second.WriteTo(&actual)

		require.NoError(t, err)
		assert.True(t, bytes.Equal(file.ciphertext, actual.Bytes()), "size %d", size)
	}
}

func TestChunkWithAModifiedByteIsRefused(t *testing.T) {
	const size = PayloadSize + 100
	for _, index := range []int{0, 1, 2, nonceOffset + 1, headerSize, PackageSize - 1, PackageSize + 2, size + 2*packageOverhead - 1} {
		file := newTestFile(t, size)
		file.ciphertext[index] ^= 1

		requireRefusedUnwritten(t, file.newChunk(0, len(file.ciphertext)))
	}
}

func TestChunkFromAnotherOffsetIsRefused(t *testing.T) {
	chunk := newTestFile(t, 3*PayloadSize).newChunk(0, PackageSize)
	chunk.Offset = PackageSize

	requireRefusedUnwritten(t, chunk)
}

func TestChunkUnderAnotherNonceIsRefused(t *testing.T) {
	chunk := newTestFile(t, 2*PayloadSize).newChunk(0, PackageSize)
	chunk.Nonce = make([]byte, headerSize-nonceOffset)

	requireRefusedUnwritten(t, chunk)
}

func TestChunkThatLosesTheNonceClaimIsRefused(t *testing.T) {
	chunk := newTestFile(t, 2*PayloadSize).newChunk(0, PackageSize)
	chunk.ClaimNonce = func(nonce []byte) ([]byte, error) { return make([]byte, len(nonce)), nil }

	requireRefusedUnwritten(t, chunk)
}

func TestChunkWithAnEarlyFinalFlagIsRefused(t *testing.T) {
	chunk := newTestFile(t, PayloadSize).newChunk(0, PackageSize)
	chunk.FileSize = 2 * PackageSize

	requireRefusedUnwritten(t, chunk)
}

func TestLastChunkWithoutTheFinalFlagIsRefused(t *testing.T) {
	chunk := newTestFile(t, 2*PayloadSize).newChunk(0, PackageSize)
	chunk.FileSize = PackageSize

	requireRefusedUnwritten(t, chunk)
}

func TestChunkWhoseSourceEndsEarlyIsIncomplete(t *testing.T) {
	chunk := newTestFile(t, 2*PayloadSize).newChunk(0, PackageSize)
	chunk.Length = 2 * PackageSize

	_, err := chunk.WriteTo(io.Discard)

	assert.ErrorIs(t, err, ErrChunkIncomplete)
}

func TestChunkBoundsMustBeWholePackagesInsideTheFile(t *testing.T) {
	const fileSize = 2*PackageSize + 100
	for _, bounds := range [][2]int64{
		{0, 0}, {0, PackageSize - 1}, {0, PackageSize + 1}, {1, PackageSize - 1},
		{0, fileSize - 1}, {0, fileSize + 1}, {0, 3 * PackageSize}, {fileSize, 1},
	} {
		chunk := Chunk{Offset: bounds[0], Length: bounds[1], FileSize: fileSize}

		assert.Error(t, chunk.CheckBounds(), "offset and length %v", bounds)
	}
}

package encryption

import (
	"bytes"
	"crypto/rand"
	"errors"
	"io"
	"testing"
	"testing/iotest"

	"github.com/minio/sio"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const blockPayloadSize = packagesPerBlock * PayloadSize

type testFile struct{ key, plaintext, ciphertext []byte }

func newTestFile(t testing.TB, size int) testFile {
	t.Helper()
	file := testFile{key: NewKey(), plaintext: make([]byte, size)}
	rand.Read(file.plaintext)
	var err error
	file.ciphertext, err = Encrypt(file.key, file.plaintext)
	require.NoError(t, err)
	return file
}

func (f testFile) decryptRange(destination io.Writer, offset, length int) error {
	return DecryptRange(destination, bytes.NewReader(f.ciphertext), f.key, int64(offset), int64(length))
}

var errWriteFailed = errors.New("write failed")

type failingWriter struct{}

func (failingWriter) Write([]byte) (int, error) { return 0, errWriteFailed }

func TestCiphertextSizeMatchesAroundPackageBoundaries(t *testing.T) {
	for _, size := range []int{1, PayloadSize - 1, PayloadSize, PayloadSize + 1, 2 * PayloadSize} {
		assert.EqualValues(t, len(newTestFile(t, size).ciphertext), GetCiphertextSize(int64(size)))
	}
}

func TestEncryptRefusesEmptyPlaintext(t *testing.T) {
	_, err := Encrypt(NewKey(), nil)

	assert.ErrorContains(t, err, "empty")
}

func TestDecryptReturnsThePlaintext(t *testing.T) {
	file := newTestFile(t, PayloadSize+1)

	actual, err := Decrypt(file.key, file.ciphertext)

	require.NoError(t, err)
	assert.Equal(t, file.plaintext, actual)
}

func TestDecryptRefusesTruncatedCiphertext(t *testing.T) {
	file := newTestFile(t, PayloadSize+1)

	for _, size := range []int{0, 1, headerSize, PackageSize, len(file.ciphertext) - 1} {
		_, err := Decrypt(file.key, file.ciphertext[:size])

		assert.ErrorIs(t, err, ErrAuthentication, "size %d", size)
	}
}

func TestDecryptRefusesOtherVersionsAndCiphers(t *testing.T) {
	key := NewKey()
	for _, config := range []sio.Config{
		{Key: key, MaxVersion: sio.Version10, CipherSuites: []byte{sio.AES_GCM}},
		{Key: key, CipherSuites: []byte{sio.CHACHA20_POLY1305}},
	} {
		var ciphertext bytes.Buffer
		_, err := sio.Encrypt(&ciphertext, bytes.NewReader([]byte("plaintext")), config)
		require.NoError(t, err)

		_, err = Decrypt(key, ciphertext.Bytes())

		assert.ErrorIs(t, err, ErrAuthentication)
	}
}

func TestDecryptRangeReturnsEveryRangeAroundABoundary(t *testing.T) {
	const size = 3*blockPayloadSize + 5
	file := newTestFile(t, size)
	boundaries := []int{0, 1, PayloadSize - 1, PayloadSize, PayloadSize + 1, blockPayloadSize, blockPayloadSize + 1, size - 1, size}

	for index, start := range boundaries {
		for _, end := range boundaries[index:] {
			var actual bytes.Buffer
			require.NoError(t, file.decryptRange(&actual, start, end-start))
			assert.True(t, bytes.Equal(file.plaintext[start:end], actual.Bytes()), "bytes %d to %d", start, end)
		}
	}
}

func TestDecryptRangeWritesNothingFromADamagedBlock(t *testing.T) {
	file := newTestFile(t, 2*blockPayloadSize)
	file.ciphertext[len(file.ciphertext)-1] ^= 1
	var actual bytes.Buffer

	err := file.decryptRange(&actual, 0, len(file.plaintext))

	assert.ErrorIs(t, err, ErrAuthentication)
	assert.True(t, bytes.Equal(file.plaintext[:blockPayloadSize], actual.Bytes()))
}

func TestDecryptRangeReportsATruncatedFile(t *testing.T) {
	file := newTestFile(t, 2*PayloadSize)
	file.ciphertext = file.ciphertext[:PackageSize]

	assert.ErrorIs(t, file.decryptRange(io.Discard, 0, len(file.plaintext)), ErrAuthentication)
}

func TestDecryptRangeDoesNotReportAReadErrorAsDamage(t *testing.T) {
	source := struct {
		io.Reader
		io.Seeker
	}{iotest.ErrReader(iotest.ErrTimeout), bytes.NewReader(nil)}

	assert.Equal(t, iotest.ErrTimeout, DecryptRange(io.Discard, source, NewKey(), 0, 1))
}

func TestDecryptRangeStopsReadingAfterAWriteError(t *testing.T) {
	file := newTestFile(t, 16*blockPayloadSize)
	source := bytes.NewReader(file.ciphertext)

	err := DecryptRange(failingWriter{}, source, file.key, 0, int64(len(file.plaintext)))

	assert.ErrorIs(t, err, errWriteFailed)
	assert.Greater(t, source.Len(), len(file.ciphertext)/2)
}

func BenchmarkDecryptRange(b *testing.B) {
	file := newTestFile(b, 64<<20)
	b.SetBytes(int64(len(file.plaintext)))
	for b.Loop() {
		require.NoError(b, file.decryptRange(io.Discard, 0, len(file.plaintext)))
	}
}

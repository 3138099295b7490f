// Package encryption reads and writes content in the DARE 2.0 format, and wraps its keys.
package encryption

import (
	"bytes"
	"crypto/rand"
	"errors"
	"fmt"
	"io"

	"github.com/minio/sio"
)

const (
	// KeySize is the size of a content key (AES-256).
	KeySize = 32
	// PayloadSize is the plaintext size of every package but the last.
	PayloadSize = 64 << 10
	// PackageSize is the ciphertext size of every package but the last.
	PackageSize = PayloadSize + packageOverhead

	headerSize      = 16
	tagSize         = 16
	packageOverhead = headerSize + tagSize
)

// ErrAuthentication reports ciphertext that is modified, truncated or under another key.
var ErrAuthentication = errors.New("ciphertext failed authentication")

// NewKey returns a random content key.
func NewKey() []byte {
	key := make([]byte, KeySize)
	rand.Read(key)
	return key
}

// GetCiphertextSize returns the encrypted size of plaintextSize bytes.
func GetCiphertextSize(plaintextSize int64) int64 {
	packageCount := (plaintextSize + PayloadSize - 1) / PayloadSize
	return plaintextSize + packageCount*packageOverhead
}

// Encrypt returns the ciphertext that the app produces for plaintext, under a random nonce.
func Encrypt(key, plaintext []byte) ([]byte, error) {
	if len(plaintext) == 0 {
		return nil, errors.New("plaintext is empty, which DARE cannot represent")
	}
	ciphertext := bytes.NewBuffer(make([]byte, 0, GetCiphertextSize(int64(len(plaintext)))+bytes.MinRead))
	_, err := sio.Encrypt(ciphertext, bytes.NewReader(plaintext), newConfig(key, 0))
	return ciphertext.Bytes(), err
}

// Decrypt returns the plaintext of a whole ciphertext that is in memory.
func Decrypt(key, ciphertext []byte) ([]byte, error) {
	// sio.DecryptBuffer panics on input that is shorter than a header.
	reader, err := sio.DecryptReader(bytes.NewReader(ciphertext), newConfig(key, 0))
	if err != nil {
		return nil, err
	}
	plaintext, err := io.ReadAll(reader)
	if err != nil {
		return nil, classifyError(err)
	}
	return plaintext, nil
}

// DecryptRange writes length bytes of plaintext, starting at offset, to destination. It writes
// only authenticated bytes, and its memory use does not depend on length. Offset 0 and the
// plaintext size select the whole file.
func DecryptRange(destination io.Writer, ciphertext io.ReadSeeker, key []byte, offset, length int64) error {
	packageIndex := offset / PayloadSize
	if _, err := ciphertext.Seek(packageIndex*PackageSize, io.SeekStart); err != nil {
		return err
	}
	reader, err := sio.DecryptReader(ciphertext, newConfig(key, packageIndex))
	if err != nil {
		return err
	}
	if _, err := io.CopyN(io.Discard, reader, offset%PayloadSize); err != nil {
		return classifyError(err)
	}
	_, err = copyBlocks(destination, length, packagesPerBlock*PayloadSize, func(block []byte) error {
		_, err := io.ReadFull(reader, block)
		return classifyError(err)
	})
	return err
}

// newConfig pins the version and the cipher; sio's default also accepts DARE 1.0 and ChaCha20.
func newConfig(key []byte, packageIndex int64) sio.Config {
	return sio.Config{
		MinVersion:     sio.Version20,
		MaxVersion:     sio.Version20,
		CipherSuites:   []byte{sio.AES_GCM},
		Key:            key,
		SequenceNumber: uint32(packageIndex),
	}
}

// classifyError separates damaged or short ciphertext from a failure to read it.
func classifyError(err error) error {
	_, isFormatError := errors.AsType[sio.Error](err)
	if isFormatError || errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
		return fmt.Errorf("%w: %s", ErrAuthentication, err.Error())
	}
	return err
}

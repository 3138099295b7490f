package encryption

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/minio/sio"
)

const (
	nonceOffset = 4
	// finalFlag is the bit of the nonce's first byte that marks the last package of a file.
	finalFlag = 0x80
)

// ErrChunkIncomplete reports that a chunk's source ended or failed before Length bytes.
var ErrChunkIncomplete = errors.New("chunk is incomplete")

// Chunk is a run of whole packages of one file, to be read from an untrusted source.
type Chunk struct {
	Source io.Reader
	Key    []byte
	// Offset, Length and FileSize count ciphertext bytes.
	Offset   int64
	Length   int64
	FileSize int64
	// Nonce is the nonce of the file, or nil if no package of it has been accepted yet.
	Nonce []byte
	// ClaimNonce is called when Nonce is nil, with the nonce of the first authentic package. It
	// returns the nonce of the file, which differs if a concurrent chunk claimed another.
	ClaimNonce func(nonce []byte) ([]byte, error)
}

// CheckBounds returns an error unless the chunk consists of whole packages inside the file.
func (c *Chunk) CheckBounds() error {
	end := c.Offset + c.Length
	endsOnBoundary := end%PackageSize == 0 || end == c.FileSize
	if c.Length <= 0 || end > c.FileSize || c.Offset%PackageSize != 0 || !endsOnBoundary {
		return fmt.Errorf("bytes %d to %d are not whole packages of a file of %d bytes", c.Offset, end, c.FileSize)
	}
	return nil
}

// WriteTo copies the chunk to destination. It writes a package only after authenticating it for
// its position in the file, so concurrent or failed copies cannot damage stored bytes.
func (c *Chunk) WriteTo(destination io.Writer) (int64, error) {
	if err := c.CheckBounds(); err != nil {
		return 0, err
	}
	offset := c.Offset
	return copyBlocks(destination, c.Length, packagesPerBlock*PackageSize, func(block []byte) error {
		if _, err := io.ReadFull(c.Source, block); err != nil {
			return fmt.Errorf("%w at offset %d: %w", ErrChunkIncomplete, offset, err)
		}
		if err := authenticateBlock(c.Key, block, offset); err != nil {
			return fmt.Errorf("block at offset %d: %w", offset, err)
		}
		for ciphertextPackage := range slices.Chunk(block, PackageSize) {
			if err := c.checkHeader(ciphertextPackage, offset); err != nil {
				return err
			}
			offset += int64(len(ciphertextPackage))
		}
		return nil
	})
}

func authenticateBlock(key, block []byte, offset int64) error {
	writer, err := sio.DecryptWriter(io.Discard, newConfig(key, offset/PackageSize))
	if err != nil {
		return err
	}
	_, err = writer.Write(block)
	if closeErr := writer.Close(); err == nil {
		err = closeErr
	}
	return classifyError(err)
}

// checkHeader refuses what authenticates in a chunk alone but makes the whole file undecryptable.
func (c *Chunk) checkHeader(ciphertextPackage []byte, offset int64) error {
	nonce := bytes.Clone(ciphertextPackage[nonceOffset:headerSize])
	isFinal := nonce[0]&finalFlag != 0
	nonce[0] &^= finalFlag
	if isLast := offset+int64(len(ciphertextPackage)) == c.FileSize; isFinal != isLast {
		return fmt.Errorf("%w: the final flag is %t at offset %d", ErrAuthentication, isFinal, offset)
	}
	if c.Nonce == nil {
		var err error
		if c.Nonce, err = c.ClaimNonce(nonce); err != nil {
			return err
		}
	}
	if !bytes.Equal(nonce, c.Nonce) {
		return fmt.Errorf("%w: the nonce at offset %d differs from the file's", ErrAuthentication, offset)
	}
	return nil
}

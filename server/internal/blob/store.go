// Package blob stores media ciphertext under opaque keys.
package blob

import (
	"context"
	"errors"
	"io"
)

// ErrNotFound reports that no blob has the requested key.
var ErrNotFound = errors.New("blob not found")

// Store holds blobs. It is safe for concurrent use.
type Store interface {
	// WriteChunk copies chunk into the blob at offset and returns once the bytes are durable.
	// Offset 0 creates a missing blob, and no write truncates one. After an error, any prefix of
	// chunk may have been written, so the caller records how many bytes of a blob are valid.
	WriteChunk(ctx context.Context, key string, offset int64, chunk io.WriterTo) error
	// Open returns the blob's content, or ErrNotFound.
	Open(ctx context.Context, key string) (io.ReadSeekCloser, error)
	// Delete removes the blob. A missing blob is not an error.
	Delete(ctx context.Context, key string) error
}

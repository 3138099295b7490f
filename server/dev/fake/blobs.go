package fake

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"
	"sync"

	"yearpost.app/server/internal/blob"
)

// ErrChunkFailed is the error of a write that FailNextChunk forced to fail.
var ErrChunkFailed = errors.New("forced chunk failure")

// BlobStore is an in-memory blob.Store.
type BlobStore struct {
	mutex           sync.Mutex
	blobs           map[string][]byte
	shouldFailChunk bool
}

// NewBlobStore returns an empty store.
func NewBlobStore() *BlobStore {
	return &BlobStore{blobs: map[string][]byte{}}
}

// FailNextChunk makes the next WriteChunk store half of its chunk and fail, as a full disk does.
func (s *BlobStore) FailNextChunk() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.shouldFailChunk = true
}

// ListKeys returns the key of every blob, sorted.
func (s *BlobStore) ListKeys() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Sorted(maps.Keys(s.blobs))
}

// WriteChunk implements blob.Store.
func (s *BlobStore) WriteChunk(_ context.Context, key string, offset int64, chunk io.WriterTo) error {
	var buffer bytes.Buffer
	_, err := chunk.WriteTo(&buffer)

	s.mutex.Lock()
	defer s.mutex.Unlock()
	previous, exists := s.blobs[key]
	if !exists && offset > 0 {
		return fmt.Errorf("%w: %s", blob.ErrNotFound, key)
	}
	if s.shouldFailChunk {
		s.shouldFailChunk = false
		buffer.Truncate(buffer.Len() / 2)
		err = ErrChunkFailed
	}
	// Open readers hold the previous slice, so it is replaced and never modified.
	content := make([]byte, max(len(previous), int(offset)+buffer.Len()))
	copy(content, previous)
	copy(content[offset:], buffer.Bytes())
	s.blobs[key] = content
	return err
}

// Open implements blob.Store.
func (s *BlobStore) Open(_ context.Context, key string) (io.ReadSeekCloser, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	content, exists := s.blobs[key]
	if !exists {
		return nil, fmt.Errorf("%w: %s", blob.ErrNotFound, key)
	}
	return blobReader{bytes.NewReader(content)}, nil
}

// Delete implements blob.Store.
func (s *BlobStore) Delete(_ context.Context, key string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.blobs, key)
	return nil
}

type blobReader struct{ *bytes.Reader }

func (blobReader) Close() error { return nil }

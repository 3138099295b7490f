// Package content decrypts the stored body and media of a memory. The caller checks access.
package content

import (
	"context"
	"io"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/platform"
)

// DecryptBody returns the ProseMirror JSON of body.
func DecryptBody(keyring *encryption.Keyring, body db.MemoryBody) ([]byte, error) {
	key, err := keyring.Unwrap(body.KeyID, body.EncKeyWrapped)
	if err != nil {
		return nil, err
	}
	return encryption.Decrypt(key, body.BodyCipher)
}

// Media is one open media file. It is not safe for concurrent use.
type Media struct {
	ciphertext io.ReadSeekCloser
	key        []byte
	size       int64
}

// OpenMedia opens the blob of item. A missing blob or key fails here, before any byte is written.
func OpenMedia(ctx context.Context, deps *platform.Dependencies, item db.MediaItem) (*Media, error) {
	key, err := deps.Keyring.Unwrap(item.KeyID, item.EncKeyWrapped)
	if err != nil {
		return nil, err
	}
	ciphertext, err := deps.Blobs.Open(ctx, item.StorageKey)
	if err != nil {
		return nil, err
	}
	return &Media{ciphertext: ciphertext, key: key, size: item.Bytes}, nil
}

// CopyRange writes length bytes of plaintext, starting at offset, to destination.
func (m *Media) CopyRange(destination io.Writer, offset, length int64) error {
	return encryption.DecryptRange(destination, m.ciphertext, m.key, offset, length)
}

// CopyAll writes the whole plaintext to destination.
func (m *Media) CopyAll(destination io.Writer) error {
	return m.CopyRange(destination, 0, m.size)
}

// Close closes the blob.
func (m *Media) Close() error {
	return m.ciphertext.Close()
}

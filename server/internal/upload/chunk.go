package upload

import (
	"cmp"
	"context"
	"errors"
	"io"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/blob"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
)

// MaxChunkBytes is the size limit of one chunk.
const MaxChunkBytes = 128 * encryption.PackageSize

// Service stores and deletes blobs.
type Service struct {
	deps *platform.Dependencies
}

// New returns a Service.
func New(deps *platform.Dependencies) *Service {
	return &Service{deps: deps}
}

// ChunkRequest is Length bytes of ciphertext for one file.
type ChunkRequest struct {
	MemoryID uuid.UUID
	MediaID  uuid.UUID
	Offset   int64
	Length   int64
	Body     io.Reader
}

// StoreChunk authenticates a chunk, syncs it to disk and only then advances the stored offset. It
// holds no lock and no database connection while it reads the body.
func (s *Service) StoreChunk(ctx context.Context, userID uuid.UUID, request ChunkRequest) (api.Upload, error) {
	lookup := db.GetOwnedMediaItemParams{ID: request.MediaID, MemoryID: request.MemoryID, UserID: userID}
	item, err := s.deps.Queries.GetOwnedMediaItem(ctx, lookup)
	if err != nil {
		return api.Upload{}, problem.MapNoRows(err, "media")
	}
	if request.Offset != item.StoredBytes {
		refusal := problem.New(api.ProblemCodeOffsetMismatch, "offset is %d, expected %d", request.Offset, item.StoredBytes)
		refusal.Offset = &item.StoredBytes
		return api.Upload{}, refusal
	}

	storedBytes, err := s.writeChunk(ctx, item, request)
	if err == nil {
		return api.Upload{MediaID: item.ID, Offset: storedBytes}, nil
	}

	// If the file was deleted meanwhile, this write may have created its blob again. The client may
	// have disconnected, which cancels ctx.
	ctx = context.WithoutCancel(ctx)
	current, lookupErr := s.deps.Queries.GetOwnedMediaItem(ctx, lookup)
	if errors.Is(lookupErr, pgx.ErrNoRows) || (lookupErr == nil && current.StorageKey != item.StorageKey) {
		return api.Upload{}, cmp.Or[error](s.deps.Blobs.Delete(ctx, item.StorageKey), problem.NotFound("media"))
	}
	return api.Upload{}, mapWriteError(err, request)
}

func mapWriteError(err error, request ChunkRequest) error {
	switch {
	case errors.Is(err, encryption.ErrAuthentication):
		return problem.New(api.ProblemCodeChunkInvalid, "%s", err)
	case errors.Is(err, encryption.ErrChunkIncomplete):
		return problem.New(api.ProblemCodeInvalidRequest, "the body ended before %d bytes", request.Length)
	case errors.Is(err, blob.ErrNotFound):
		// Declaring the file again restarts it.
		return problem.NotFound("media")
	default:
		return err
	}
}

func (s *Service) writeChunk(ctx context.Context, item db.MediaItem, request ChunkRequest) (storedBytes int64, err error) {
	key, err := s.deps.Keyring.Unwrap(item.KeyID, item.EncKeyWrapped)
	if err != nil {
		return 0, err
	}
	chunk := &encryption.Chunk{
		Source:   request.Body,
		Key:      key,
		Offset:   request.Offset,
		Length:   request.Length,
		FileSize: encryption.GetCiphertextSize(item.Bytes),
		Nonce:    item.Nonce,
		ClaimNonce: func(nonce []byte) ([]byte, error) {
			return s.deps.Queries.SetMediaNonce(ctx, db.SetMediaNonceParams{ID: item.ID, StorageKey: item.StorageKey, Nonce: nonce})
		},
	}
	if err := chunk.CheckBounds(); err != nil {
		return 0, problem.New(api.ProblemCodeChunkInvalid, "%s", err)
	}
	if err := s.deps.Blobs.WriteChunk(ctx, item.StorageKey, request.Offset, chunk); err != nil {
		return 0, err
	}
	return s.deps.Queries.AdvanceMediaOffset(ctx, db.AdvanceMediaOffsetParams{
		ID: item.ID, StorageKey: item.StorageKey, StoredBytes: request.Offset + request.Length, Now: s.deps.Clock.Now(),
	})
}

package maintenance

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"yearpost.app/server/internal/content"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/link"
)

const (
	verificationBatchSize   = 500
	verificationConcurrency = 4
)

// Damage is one stored object of a memory that cannot be read.
type Damage struct {
	MemoryID uuid.UUID
	// Object is "body", "link <id>" or "<media type> <storage key>".
	Object string
	Cause  error
}

// VerifyStorage decrypts every body, link and completely uploaded file, and calls report for each
// one that fails. It changes nothing, and returns the number of memories that it checked.
func (s *Service) VerifyStorage(ctx context.Context, report func(Damage)) (memoryCount int, err error) {
	afterID := uuid.Nil
	for {
		ids, err := s.deps.Queries.ListMemoryIDs(ctx, db.ListMemoryIDsParams{AfterID: afterID, BatchSize: verificationBatchSize})
		if err != nil || len(ids) == 0 {
			return memoryCount, err
		}
		damages, err := s.verifyBatch(ctx, ids)
		if err != nil {
			return memoryCount, err
		}
		for _, damage := range damages {
			report(damage)
		}
		memoryCount, afterID = memoryCount+len(ids), ids[len(ids)-1]
	}
}

func (s *Service) verifyBatch(ctx context.Context, ids []uuid.UUID) ([]Damage, error) {
	damages := make([][]Damage, len(ids))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(verificationConcurrency)
	for index, id := range ids {
		group.Go(func() (err error) {
			damages[index], err = s.verifyMemory(ctx, id)
			if len(damages[index]) > 0 {
				// A memory that was edited or deleted during the check passes the second time.
				damages[index], err = s.verifyMemory(ctx, id)
			}
			return err
		})
	}
	err := group.Wait()
	return slices.Concat(damages...), err
}

// verifyMemory returns an error only when the database fails.
func (s *Service) verifyMemory(ctx context.Context, memoryID uuid.UUID) ([]Damage, error) {
	var damages []Damage
	record := func(object string, cause error) {
		if cause != nil {
			damages = append(damages, Damage{MemoryID: memoryID, Object: object, Cause: cause})
		}
	}

	bodyDamage, err := s.verifyBody(ctx, memoryID)
	if err != nil {
		return nil, fmt.Errorf("read the body of memory %s: %w", memoryID, err)
	}
	record("body", bodyDamage)

	links, err := s.deps.Queries.ListLinksToVerify(ctx, memoryID)
	if err != nil {
		return nil, fmt.Errorf("list the links of memory %s: %w", memoryID, err)
	}
	for _, stored := range links {
		record("link "+stored.ID.String(), s.verifyLink(stored))
	}

	items, err := s.deps.Queries.ListMediaToVerify(ctx, memoryID)
	if err != nil {
		return nil, fmt.Errorf("list the media of memory %s: %w", memoryID, err)
	}
	for _, item := range items {
		record(string(item.Type)+" "+item.StorageKey, s.verifyMedia(ctx, item))
	}
	return damages, nil
}

func (s *Service) verifyBody(ctx context.Context, memoryID uuid.UUID) (damage, err error) {
	body, err := s.deps.Queries.GetMemoryBody(ctx, memoryID)
	if errors.Is(err, pgx.ErrNoRows) {
		isRequired, err := s.deps.Queries.IsMemoryBodyRequired(ctx, memoryID)
		if isRequired {
			return errors.New("the row is missing"), nil
		}
		return nil, err
	}
	if err != nil {
		return nil, err
	}
	_, damage = content.DecryptBody(s.deps.Keyring, body)
	return damage, nil
}

func (s *Service) verifyLink(stored db.Link) error {
	token, err := link.UnwrapToken(s.deps.Keyring, stored)
	if err == nil && !bytes.Equal(link.HashToken(token), stored.TokenHash) {
		return errors.New("the token does not match its hash")
	}
	return err
}

func (s *Service) verifyMedia(ctx context.Context, item db.MediaItem) error {
	media, err := content.OpenMedia(ctx, s.deps, item)
	if err != nil {
		return err
	}
	defer media.Close()
	return media.CopyAll(io.Discard)
}

package maintenance

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"yearpost.app/server/internal/notice"
	"yearpost.app/server/internal/platform"
)

const rotationBatchSize = 1000

// Rotation is the result of RotateKey.
type Rotation struct {
	RewrappedCount int
	// RemainingCount is the number of values that are still under another secret. They were
	// locked, are damaged, or were written by a process that still wraps under that secret.
	RemainingCount int
}

type wrappedValue struct {
	ID      uuid.UUID
	KeyID   string
	Wrapped []byte
}

// RotateKey wraps every stored key, link token and queued notice again under the keyring's current
// secret. Each batch commits alone and skips locked rows, so servers keep running and a rerun resumes.
func (s *Service) RotateKey(ctx context.Context) (rotation Rotation, err error) {
	rotation.RewrappedCount, rotation.RemainingCount, err = notice.RewrapQueued(ctx, s.deps)
	if err != nil {
		return rotation, err
	}
	for _, column := range WrappedColumns {
		rewrappedCount, err := s.rewrapColumn(ctx, column)
		if err != nil {
			return rotation, fmt.Errorf("rotate %s: %w", column.Table, err)
		}
		remainingCount, err := s.countRemaining(ctx, column)
		if err != nil {
			return rotation, fmt.Errorf("count the remaining values of %s: %w", column.Table, err)
		}
		rotation.RewrappedCount += rewrappedCount
		rotation.RemainingCount += remainingCount
	}
	return rotation, nil
}

func (s *Service) rewrapColumn(ctx context.Context, column WrappedColumn) (rewrappedCount int, err error) {
	afterID := uuid.Nil
	for {
		var values []wrappedValue
		err := s.deps.RunTransaction(ctx, func(tx platform.Transaction) (err error) {
			if values, err = s.lockBatch(ctx, tx.Tx, column, afterID); err != nil {
				return err
			}
			batchCount, err := s.rewrapBatch(ctx, tx.Tx, column, values)
			rewrappedCount += batchCount
			return err
		})
		if err != nil || len(values) == 0 {
			return rewrappedCount, err
		}
		afterID = values[len(values)-1].ID
	}
}

func (s *Service) lockBatch(ctx context.Context, tx pgx.Tx, column WrappedColumn, afterID uuid.UUID) ([]wrappedValue, error) {
	statement := fmt.Sprintf(`
		SELECT %[2]s, key_id, %[3]s FROM %[1]s WHERE %[2]s > $1 AND key_id <> $2
		ORDER BY %[2]s LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED`, column.Table, column.IDColumn, column.Column)
	rows, err := tx.Query(ctx, statement, afterID, s.deps.Keyring.CurrentKeyID(), rotationBatchSize)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[wrappedValue])
}

func (s *Service) rewrapBatch(ctx context.Context, tx pgx.Tx, column WrappedColumn, values []wrappedValue) (int, error) {
	var ids []uuid.UUID
	var rewrapped [][]byte
	for _, value := range values {
		plaintext, err := s.deps.Keyring.Unwrap(value.KeyID, value.Wrapped)
		if err != nil {
			s.deps.Logger.ErrorContext(ctx, "value cannot be unwrapped", "table", column.Table, "id", value.ID, "error", err)
			continue
		}
		_, wrapped := s.deps.Keyring.Wrap(plaintext)
		ids, rewrapped = append(ids, value.ID), append(rewrapped, wrapped)
	}
	statement := fmt.Sprintf(`
		UPDATE %[1]s SET key_id = $1, %[3]s = batch.wrapped
		FROM unnest($2::uuid[], $3::bytea[]) AS batch (id, wrapped)
		WHERE %[1]s.%[2]s = batch.id`, column.Table, column.IDColumn, column.Column)
	_, err := tx.Exec(ctx, statement, s.deps.Keyring.CurrentKeyID(), ids, rewrapped)
	return len(ids), err
}

func (s *Service) countRemaining(ctx context.Context, column WrappedColumn) (count int, err error) {
	statement := fmt.Sprintf(`SELECT count(*) FROM %s WHERE key_id <> $1`, column.Table)
	err = s.deps.Pool.QueryRow(ctx, statement, s.deps.Keyring.CurrentKeyID()).Scan(&count)
	return count, err
}

// Package maintenance implements the operator's work on stored data: checking and rotating the
// key management secret, and verifying storage.
package maintenance

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/platform"
)

// WrappedColumn is a column of values wrapped by the keyring, in a table with a key_id column.
// The statements over these columns differ only in their names, which sqlc cannot parameterize.
type WrappedColumn struct {
	Table    string
	IDColumn string
	Column   string
}

// WrappedColumns lists every such column. A test compares it with the schema.
var WrappedColumns = []WrappedColumn{
	{Table: "memory_bodies", IDColumn: "memory_id", Column: "enc_key_wrapped"},
	{Table: "media_items", IDColumn: "id", Column: "enc_key_wrapped"},
	{Table: "links", IDColumn: "id", Column: "token_wrapped"},
}

// Service implements the maintenance operations.
type Service struct {
	deps *platform.Dependencies
}

// New returns a Service.
func New(deps *platform.Dependencies) *Service { return &Service{deps: deps} }

// CheckSecrets returns an error if a stored value was wrapped under a secret that the keyring
// lacks. One damaged value is no error here, because it must not stop every other delivery.
func (s *Service) CheckSecrets(ctx context.Context) error {
	for _, column := range WrappedColumns {
		if err := s.checkKeyIDs(ctx, column); err != nil {
			return err
		}
	}
	return nil
}

// checkKeyIDs reads one row for each distinct key id.
func (s *Service) checkKeyIDs(ctx context.Context, column WrappedColumn) error {
	selectNextKeyID := fmt.Sprintf(`SELECT key_id, %s FROM %s WHERE key_id > $1 ORDER BY key_id LIMIT 1`, column.Column, column.Table)
	var keyID string
	var wrapped []byte
	for {
		err := s.deps.Pool.QueryRow(ctx, selectNextKeyID, keyID).Scan(&keyID, &wrapped)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("list the key ids of %s: %w", column.Table, err)
		}
		if _, err := s.deps.Keyring.Unwrap(keyID, wrapped); errors.Is(err, encryption.ErrUnknownKeyID) {
			return fmt.Errorf("cannot unwrap the keys in %s: %w", column.Table, err)
		}
	}
}

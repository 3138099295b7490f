package memory

import (
	"context"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/richtext"
	"yearpost.app/server/internal/usertext"
)

const (
	maxTitleLength = 120
	maxBodyBytes   = 2_000_000
)

// memoryText is a validated title and body.
type memoryText struct {
	title string
	body  api.EncryptedBody
}

// parseText validates a title and a body. fieldPrefix is their path in the request.
func parseText(fieldPrefix, title string, body api.EncryptedBody) (memoryText, error) {
	var fields problem.Fields
	title, err := usertext.ParseLine(title, maxTitleLength)
	fields.Add(fieldPrefix+"title", err)
	fields.Add(fieldPrefix+"body", validateBody(body))
	return memoryText{title: title, body: body}, fields.Err()
}

// validateBody decrypts body now, so that an unreadable one is not discovered on the delivery day.
func validateBody(body api.EncryptedBody) error {
	if int64(len(body.Cipher)) > encryption.GetCiphertextSize(maxBodyBytes) {
		return problem.ErrTooLong
	}
	if len(body.Key) != encryption.KeySize {
		return problem.ErrInvalid
	}
	plaintext, err := encryption.Decrypt(body.Key, body.Cipher)
	if err != nil {
		return err
	}
	return richtext.Validate(plaintext)
}

func (s *Service) saveText(ctx context.Context, queries *db.Queries, memoryID, lovedOneID uuid.UUID, text memoryText, now time.Time) error {
	err := queries.UpdateMemoryContent(ctx, db.UpdateMemoryContentParams{
		ID: memoryID, LovedOneID: lovedOneID, Title: text.title, Now: now,
	})
	if err != nil {
		return err
	}
	body := db.SaveMemoryBodyParams{MemoryID: memoryID, BodyCipher: text.body.Cipher}
	body.KeyID, body.EncKeyWrapped = s.deps.Keyring.Wrap(text.body.Key)
	return queries.SaveMemoryBody(ctx, body)
}

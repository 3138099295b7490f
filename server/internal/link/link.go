// Package link makes the secret links that open a memory, and the addresses of its web pages.
package link

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base32"
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/internal/db"
	"yearpost.app/server/internal/encryption"
)

// tokenEntropyBytes encodes to 32 characters.
const tokenEntropyBytes = 20

// Letters and digits only: mail and SMS clients drop trailing punctuation from a link.
var tokenEncoding = base32.NewEncoding("abcdefghijklmnopqrstuvwxyz234567")

// NewRecipientLink returns an unsaved recipient link with a new token.
func NewRecipientLink(keyring *encryption.Keyring, memoryID uuid.UUID, now time.Time) db.Link {
	entropy := make([]byte, tokenEntropyBytes)
	rand.Read(entropy)
	token := tokenEncoding.EncodeToString(entropy)
	keyID, wrapped := keyring.Wrap([]byte(token))
	return db.Link{
		ID:           uuid.New(),
		MemoryID:     memoryID,
		Role:         db.LinkRoleRecipient,
		TokenHash:    HashToken(token),
		KeyID:        keyID,
		TokenWrapped: wrapped,
		CreatedAt:    now,
	}
}

// NewTrustedLink returns an unsaved link for one trusted contact, with a new token.
func NewTrustedLink(keyring *encryption.Keyring, memoryID, contactID uuid.UUID, contactName string, now time.Time) db.Link {
	link := NewRecipientLink(keyring, memoryID, now)
	link.Role, link.TrustedContactID, link.TrustedContactName = db.LinkRoleTrusted, &contactID, &contactName
	return link
}

// Insert saves a link from NewRecipientLink or NewTrustedLink.
func Insert(ctx context.Context, queries *db.Queries, link db.Link) error {
	return queries.InsertLink(ctx, db.InsertLinkParams(link))
}

// HashToken returns the token_hash by which the link of token is looked up.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// UnwrapToken returns the token of link.
func UnwrapToken(keyring *encryption.Keyring, link db.Link) (string, error) {
	token, err := keyring.Unwrap(link.KeyID, link.TokenWrapped)
	return string(token), err
}

// GetRecipientToken returns the token of the recipient link, which a memory has from its confirm
// until it is cancelled. Otherwise it returns pgx.ErrNoRows.
func GetRecipientToken(ctx context.Context, queries *db.Queries, keyring *encryption.Keyring, memoryID uuid.UUID) (string, error) {
	link, err := queries.GetRecipientLink(ctx, memoryID)
	if err != nil {
		return "", err
	}
	return UnwrapToken(keyring, link)
}

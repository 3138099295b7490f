// Package signing makes and checks signed ids for addresses that carry their own authority.
package signing

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base32"
	"encoding/binary"
	"strings"
	"time"

	"github.com/google/uuid"
)

const (
	idSize        = 16
	expirySize    = 8
	signatureSize = 16
)

// The alphabet has one case, so a token survives a mail server that changes the case of an address.
var tokenEncoding = base32.NewEncoding("abcdefghijklmnopqrstuvwxyz234567").WithPadding(base32.NoPadding)

// Signer signs with one secret. A signature is valid only for the purpose that it was made for.
type Signer struct {
	secret []byte
}

// NewSigner returns a Signer for secret.
func NewSigner(secret []byte) *Signer { return &Signer{secret: secret} }

// DeriveKey returns the 32-byte key of purpose.
func (s *Signer) DeriveKey(purpose string) []byte {
	return computeHMAC(s.secret, []byte(purpose))
}

// Sign returns a 52-character token for id that never expires.
func (s *Signer) Sign(purpose string, id uuid.UUID) string {
	return s.encodeToken(purpose, id[:])
}

// Verify returns the id of a token from Sign.
func (s *Signer) Verify(purpose, token string) (uuid.UUID, bool) {
	payload, ok := s.decodeToken(purpose, token, idSize)
	if !ok {
		return uuid.Nil, false
	}
	return uuid.UUID(payload), true
}

// SignExpiring returns a token for id that is valid until expiresAt.
func (s *Signer) SignExpiring(purpose string, id uuid.UUID, expiresAt time.Time) string {
	return s.encodeToken(purpose, binary.BigEndian.AppendUint64(id[:], uint64(expiresAt.Unix())))
}

// VerifyExpiring returns the id of a token from SignExpiring that has not expired at now.
func (s *Signer) VerifyExpiring(purpose, token string, now time.Time) (uuid.UUID, bool) {
	payload, ok := s.decodeToken(purpose, token, idSize+expirySize)
	if !ok || now.Unix() >= int64(binary.BigEndian.Uint64(payload[idSize:])) {
		return uuid.Nil, false
	}
	return uuid.UUID(payload[:idSize]), true
}

func (s *Signer) encodeToken(purpose string, payload []byte) string {
	return tokenEncoding.EncodeToString(append(payload, s.computeSignature(purpose, payload)...))
}

func (s *Signer) decodeToken(purpose, token string, payloadSize int) ([]byte, bool) {
	decoded, err := tokenEncoding.DecodeString(strings.ToLower(token))
	if err != nil || len(decoded) != payloadSize+signatureSize {
		return nil, false
	}
	payload, signature := decoded[:payloadSize], decoded[payloadSize:]
	return payload, hmac.Equal(signature, s.computeSignature(purpose, payload))
}

func (s *Signer) computeSignature(purpose string, payload []byte) []byte {
	return computeHMAC(s.DeriveKey(purpose), payload)[:signatureSize]
}

func computeHMAC(key, message []byte) []byte {
	hash := hmac.New(sha256.New, key)
	hash.Write(message)
	return hash.Sum(nil)
}

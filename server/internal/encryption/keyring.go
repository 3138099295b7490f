package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
)

const (
	// MinSecretLength is the minimum length of a key management secret, in bytes.
	MinSecretLength = 32
	keyIDSize       = 8
)

// ErrUnknownKeyID reports a value that was wrapped under a secret that the keyring lacks.
var ErrUnknownKeyID = errors.New("no configured secret has this key id")

// Keyring wraps content keys and link tokens under the key management secret.
type Keyring struct {
	currentKeyID string
	ciphers      map[string]cipher.AEAD
}

// NewKeyring returns a keyring that wraps under currentSecret and unwraps under every secret.
func NewKeyring(currentSecret string, previousSecrets ...string) (*Keyring, error) {
	keyring := &Keyring{ciphers: map[string]cipher.AEAD{}}
	for index, secret := range append([]string{currentSecret}, previousSecrets...) {
		keyID, aead, err := deriveCipher(secret)
		if err != nil {
			return nil, err
		}
		keyring.ciphers[keyID] = aead
		if index == 0 {
			keyring.currentKeyID = keyID
		}
	}
	return keyring, nil
}

// CurrentKeyID returns the key id under which Wrap encrypts.
func (k *Keyring) CurrentKeyID() string {
	return k.currentKeyID
}

// Wrap encrypts value under the current secret. Unwrap needs both results.
func (k *Keyring) Wrap(value []byte) (keyID string, wrapped []byte) {
	return k.currentKeyID, k.ciphers[k.currentKeyID].Seal(nil, nil, value, nil)
}

// Unwrap returns the value that Wrap encrypted.
func (k *Keyring) Unwrap(keyID string, wrapped []byte) ([]byte, error) {
	aead, isKnown := k.ciphers[keyID]
	if !isKnown {
		return nil, fmt.Errorf("%w: %s", ErrUnknownKeyID, keyID)
	}
	value, err := aead.Open(nil, nil, wrapped, nil)
	if err != nil {
		return nil, fmt.Errorf("%w: unwrap under key id %s: %w", ErrAuthentication, keyID, err)
	}
	return value, nil
}

// deriveCipher derives the key id from the secret, so that the two cannot be configured apart.
// The derivation is part of the storage format.
func deriveCipher(secret string) (string, cipher.AEAD, error) {
	if len(secret) < MinSecretLength {
		return "", nil, fmt.Errorf("secret has %d bytes, expected at least %d", len(secret), MinSecretLength)
	}
	derived, err := hkdf.Key(sha256.New, []byte(secret), nil, "yearpost key wrapping v1", KeySize+keyIDSize)
	if err != nil {
		return "", nil, err
	}
	block, err := aes.NewCipher(derived[:KeySize])
	if err != nil {
		return "", nil, err
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	return hex.EncodeToString(derived[KeySize:]), aead, err
}

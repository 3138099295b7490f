package encryption

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	oldSecret = strings.Repeat("o", MinSecretLength)
	newSecret = strings.Repeat("n", MinSecretLength)
)

func newTestKeyring(t *testing.T, currentSecret string, previousSecrets ...string) *Keyring {
	t.Helper()
	keyring, err := NewKeyring(currentSecret, previousSecrets...)
	require.NoError(t, err)
	return keyring
}

func TestKeyringUnwrapsUnderAPreviousSecret(t *testing.T) {
	expected := NewKey()
	keyID, wrapped := newTestKeyring(t, oldSecret).Wrap(expected)

	actual, err := newTestKeyring(t, newSecret, oldSecret).Unwrap(keyID, wrapped)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestKeyringWrapsUnderTheCurrentSecret(t *testing.T) {
	keyID, _ := newTestKeyring(t, newSecret, oldSecret).Wrap(NewKey())

	assert.Equal(t, newTestKeyring(t, newSecret).CurrentKeyID(), keyID)
}

func TestKeyringWithoutTheSecretReportsTheKeyID(t *testing.T) {
	keyID, wrapped := newTestKeyring(t, oldSecret).Wrap(NewKey())

	_, err := newTestKeyring(t, newSecret).Unwrap(keyID, wrapped)

	assert.ErrorIs(t, err, ErrUnknownKeyID)
	assert.ErrorContains(t, err, keyID)
}

func TestKeyringRefusesAModifiedValue(t *testing.T) {
	keyring := newTestKeyring(t, newSecret)
	keyID, wrapped := keyring.Wrap(NewKey())
	wrapped[len(wrapped)/2] ^= 1

	_, err := keyring.Unwrap(keyID, wrapped)

	assert.ErrorIs(t, err, ErrAuthentication)
}

func TestKeyringRefusesAShortSecret(t *testing.T) {
	_, err := NewKeyring(newSecret[1:])

	assert.ErrorContains(t, err, "31 bytes")
}

package link_test

import (
	"path"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/link"
	"yearpost.app/server/internal/signing"
)

var (
	secret      = strings.Repeat("s", encryption.MinSecretLength)
	signer      = signing.NewSigner([]byte(secret))
	memoryID    = uuid.New()
	windowStart = time.Date(2027, time.January, 10, 12, 0, 0, 0, time.UTC)
)

func buildPreviewToken(now time.Time) string {
	return path.Base(link.BuildPreviewURL("", signer, memoryID, now))
}

func TestLinkStoresItsTokenOnlyHashedAndWrapped(t *testing.T) {
	keyring, err := encryption.NewKeyring(secret)
	require.NoError(t, err)
	row := link.NewRecipientLink(keyring, memoryID, windowStart)

	token, err := link.UnwrapToken(keyring, row)

	require.NoError(t, err)
	assert.Len(t, token, 32)
	assert.Equal(t, link.HashToken(token), row.TokenHash)
	assert.NotContains(t, string(row.TokenWrapped), token)
}

func TestPreviewAddressIsStableWithinAnHour(t *testing.T) {
	assert.Equal(t, buildPreviewToken(windowStart), buildPreviewToken(windowStart.Add(59*time.Minute)))
}

func TestPreviewAddressLastsAtLeastOneHour(t *testing.T) {
	issuedAt := windowStart.Add(time.Hour - time.Second)

	actual, isValid := link.VerifyPreviewToken(signer, buildPreviewToken(issuedAt), issuedAt.Add(time.Hour))

	assert.True(t, isValid)
	assert.Equal(t, memoryID, actual)
}

func TestPreviewAddressExpiresWithinTwoHours(t *testing.T) {
	_, isValid := link.VerifyPreviewToken(signer, buildPreviewToken(windowStart), windowStart.Add(2*time.Hour))

	assert.False(t, isValid)
}

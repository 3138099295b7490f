package signing_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/signing"
)

var signer = signing.NewSigner([]byte("first secret"))

func TestTokenVerifiesInEitherCase(t *testing.T) {
	expected := uuid.New()

	actual, ok := signer.Verify("bounce", strings.ToUpper(signer.Sign("bounce", expected)))

	require.True(t, ok)
	require.Equal(t, expected, actual)
}

func TestTokenIsRefusedForAnotherPurpose(t *testing.T) {
	_, ok := signer.Verify("preview", signer.Sign("bounce", uuid.New()))

	require.False(t, ok)
}

func TestTokenIsRefusedUnderAnotherSecret(t *testing.T) {
	_, ok := signing.NewSigner([]byte("second secret")).Verify("bounce", signer.Sign("bounce", uuid.New()))

	require.False(t, ok)
}

func TestExpiringTokenEndsAtItsExpiry(t *testing.T) {
	expiresAt := time.Date(2027, time.January, 10, 12, 0, 0, 0, time.UTC)
	token := signer.SignExpiring("preview", uuid.New(), expiresAt)

	_, isValidBefore := signer.VerifyExpiring("preview", token, expiresAt.Add(-time.Second))
	_, isValidAtExpiry := signer.VerifyExpiring("preview", token, expiresAt)

	require.True(t, isValidBefore)
	require.False(t, isValidAtExpiry)
}

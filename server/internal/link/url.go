package link

import (
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/internal/signing"
)

const (
	previewPurpose = "memory preview"
	// A preview address is the same throughout one window, so that the app's image cache is hit.
	// It stays valid until the end of the next window.
	previewWindow = time.Hour
)

// BuildPageURL returns the address of the page that token opens. An empty publicURL gives a path.
func BuildPageURL(publicURL, token string) string {
	return publicURL + "/m/" + token
}

// BuildPreviewURL returns the address of the sender's view of a memory. now is real time, and the
// address is valid for 1 to 2 hours from it.
func BuildPreviewURL(publicURL string, signer *signing.Signer, memoryID uuid.UUID, now time.Time) string {
	expiresAt := now.Truncate(previewWindow).Add(2 * previewWindow)
	return publicURL + "/preview/" + signer.SignExpiring(previewPurpose, memoryID, expiresAt)
}

// VerifyPreviewToken returns the memory id in the last path segment of a preview address.
func VerifyPreviewToken(signer *signing.Signer, token string, now time.Time) (uuid.UUID, bool) {
	return signer.VerifyExpiring(previewPurpose, token, now)
}

// BuildMediaURL returns the address of one file under a page or preview address.
func BuildMediaURL(pageURL string, mediaID uuid.UUID) string {
	return pageURL + "/media/" + mediaID.String()
}

// BuildArchiveURL returns the address of the ZIP under a page or preview address.
func BuildArchiveURL(pageURL string) string {
	return pageURL + "/archive"
}

// BuildCardURL returns the address of the printable QR card under a page address.
func BuildCardURL(pageURL string) string {
	return pageURL + "/card"
}

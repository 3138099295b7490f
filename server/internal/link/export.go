package link

import (
	"time"

	"github.com/google/uuid"

	"yearpost.app/server/internal/signing"
)

const (
	exportPurpose = "account export"
	// exportLifetime bounds only the start of a download; a running one continues.
	exportLifetime = 15 * time.Minute
)

// BuildExportURL returns the address of the ZIP of everything that a user has. now is real time.
func BuildExportURL(publicURL string, signer *signing.Signer, userID uuid.UUID, now time.Time) string {
	return publicURL + "/export/" + signer.SignExpiring(exportPurpose, userID, now.Add(exportLifetime))
}

// VerifyExportToken returns the user id in the last path segment of an export address.
func VerifyExportToken(signer *signing.Signer, token string, now time.Time) (uuid.UUID, bool) {
	return signer.VerifyExpiring(exportPurpose, token, now)
}

package main

import (
	"encoding/pem"
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit/smtprelay"
)

var codeRequest = api.RequestSignInCodeJSONRequestBody{Email: "you@example.com"}

// newTLSInstallation returns an installation whose relay has a certificate of a private authority.
func newTLSInstallation(t *testing.T) *installation {
	t.Helper()
	site := newInstallation(t)
	site.relay = smtprelay.New(t, smtprelay.Options{UseSTARTTLS: true})
	site.setVariables("SMTP_PORT=" + strconv.Itoa(site.relay.Port))
	return site
}

func TestRelayIsVerifiedWithTheCAFile(t *testing.T) {
	t.Parallel()
	site, path := newTLSInstallation(t), filepath.Join(t.TempDir(), "ca.pem")
	certificate := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: site.relay.Certificate.Certificate[0]})
	require.NoError(t, os.WriteFile(path, certificate, 0o600))
	site.setVariables("SMTP_CA_FILE=" + path)

	site.startServe().Post("/auth/code/request", codeRequest).RequireStatus(http.StatusOK)

	require.True(t, site.relay.Messages()[0].IsEncrypted)
}

func TestRelayWithAnUnknownAuthorityIsSentNothing(t *testing.T) {
	t.Parallel()
	site := newTLSInstallation(t)

	site.startServe().Post("/auth/code/request", codeRequest).RequireProblem(api.ProblemCodeInternal)

	require.Empty(t, site.relay.Messages())
}

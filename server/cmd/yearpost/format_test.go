package main

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/platform"
)

// firstFormatDirectory holds made-up data as the first release stored it. Never regenerate it:
// when these tests fail, a release has lost the ability to read what users stored.
const firstFormatDirectory = "testdata/format1"

type manifest struct {
	KeySecret, SenderEmail, SenderPassword string
	Delivered                              struct{ LinkPath, Text, PhotoID, PhotoSHA256 string }
	Scheduled                              struct {
		DeliverAt time.Time
		To, Text  string
	}
}

// upgradeFirstFormat restores the fixture and applies every later migration.
func upgradeFirstFormat(t *testing.T) (*installation, manifest) {
	t.Helper()
	encoded, err := os.ReadFile(firstFormatDirectory + "/manifest.json")
	require.NoError(t, err)
	var fixture manifest
	require.NoError(t, json.Unmarshal(encoded, &fixture))
	dump, err := os.ReadFile(firstFormatDirectory + "/database.sql")
	require.NoError(t, err)

	site := newEmptyInstallation(t)
	site.executeSQL(string(dump))
	require.NoError(t, os.CopyFS(site.blobDirectory, os.DirFS(firstFormatDirectory+"/blobs")))
	site.setVariables("KEY_SECRET=" + fixture.KeySecret)
	migration := site.runCommand("migrate")
	require.Zero(t, migration.exitCode, migration.stderr)
	return site, fixture
}

func TestFirstFormatLinkOpens(t *testing.T) {
	t.Parallel()
	site, fixture := upgradeFirstFormat(t)
	server := site.startServe()

	page := server.Get(fixture.Delivered.LinkPath)
	photo := server.Get(fixture.Delivered.LinkPath + "/media/" + fixture.Delivered.PhotoID)

	require.Contains(t, string(page.Body), fixture.Delivered.Text)
	require.Equal(t, fixture.Delivered.PhotoSHA256, fmt.Sprintf("%x", sha256.Sum256(photo.Body)))
}

func TestFirstFormatMemoryIsDeliveredAfter25Years(t *testing.T) {
	t.Parallel()
	site, fixture := upgradeFirstFormat(t)
	keyring, err := encryption.NewKeyring(fixture.KeySecret)
	require.NoError(t, err)
	server := site.startTestServer(func(deps *platform.Dependencies) { deps.Keyring = keyring })

	server.RunPassAt(fixture.Scheduled.DeliverAt)

	page := server.NewClient().Send(http.MethodGet, server.GetLastPageURL(fixture.Scheduled.To), nil, nil)
	require.Contains(t, string(page.Body), fixture.Scheduled.Text)
}

func TestFirstFormatPasswordSignsIn(t *testing.T) {
	t.Parallel()
	site, fixture := upgradeFirstFormat(t)

	response := site.startServe().Post("/auth/login", api.SignInWithPasswordJSONRequestBody{Email: fixture.SenderEmail, Password: fixture.SenderPassword})

	response.RequireStatus(http.StatusOK)
}

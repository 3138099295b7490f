package main

import (
	"bufio"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/blob"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/testkit"
	"yearpost.app/server/testkit/smtprelay"
)

const (
	recipientEmail = "lise@example.com"
	otherSecret    = "another-secret-that-only-tests-use-0123"
)

var photoBytes = testkit.GenerateBytes(100_000)

// installation is a database and a blob directory, with the environment that names them.
type installation struct {
	t             *testing.T
	databaseURL   string
	blobDirectory string
	environment   []string
	relay         *smtprelay.Relay
}

type result struct {
	exitCode       int
	stdout, stderr string
}

func newInstallation(t *testing.T) *installation {
	t.Helper()
	// Takes the place of Kannel, to which these tests send nothing.
	gateway := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(gateway.Close)
	relay := smtprelay.New(t, smtprelay.Options{})

	site := &installation{t: t, databaseURL: testkit.NewDatabaseURL(t), blobDirectory: t.TempDir(), relay: relay}
	site.setVariables(
		"DATABASE_URL="+site.databaseURL, "DATABASE_CONNECTIONS=4", "BLOB_DIRECTORY="+site.blobDirectory,
		"KEY_SECRET="+testkit.Secret, "SIGNING_SECRET="+testkit.Secret, "PUBLIC_URL=https://yearpost.example",
		"HTTP_ADDRESS=127.0.0.1:0", "METRICS_ADDRESS=127.0.0.1:0",
		"SMTP_HOST="+smtprelay.Host, "SMTP_PORT="+strconv.Itoa(relay.Port), "MAIL_FROM=hello@yearpost.example",
		"KANNEL_URL="+gateway.URL, "KANNEL_USERNAME=yearpost", "KANNEL_PASSWORD=password",
	)
	return site
}

// newEmptyInstallation returns an installation whose database has no tables.
func newEmptyInstallation(t *testing.T) *installation {
	t.Helper()
	site := newInstallation(t)
	site.executeSQL("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	return site
}

func (i *installation) setVariables(entries ...string) {
	i.environment = append(i.environment, entries...)
}

func (i *installation) executeSQL(script string) {
	i.t.Helper()
	pool := testkit.OpenPool(i.t, i.databaseURL)
	defer pool.Close()
	_, err := pool.Exec(i.t.Context(), script)
	require.NoError(i.t, err)
}

// startTestServer serves the installation with a settable clock and captured messages.
func (i *installation) startTestServer(options ...testkit.Option) *testkit.Server {
	i.t.Helper()
	store, err := blob.NewFileStore(i.blobDirectory)
	require.NoError(i.t, err)
	useFileStore := func(deps *platform.Dependencies) { deps.Blobs = store }
	return testkit.NewServerOn(i.t, i.databaseURL, append(options, useFileStore)...)
}

// deliverMemory delivers a memory with photoBytes to recipientEmail.
func deliverMemory(server *testkit.Server) (*testkit.User, api.Memory) {
	server.T.Helper()
	user := server.NewUser()
	memory := user.ScheduleMemory(testkit.MemoryInput{
		LovedOneID: user.CreateLovedOne(recipientEmail).ID,
		Files:      []testkit.File{testkit.NewFile(server.T, api.MediaTypePhoto, photoBytes)},
	})
	server.RunPassAt(memory.DeliverAt)
	return user, memory
}

func (i *installation) runCommand(arguments ...string) result {
	return i.runCommandWithInput("", arguments...)
}

func (i *installation) runCommandWithInput(stdin string, arguments ...string) result {
	var stdout, stderr strings.Builder
	exitCode := runCommand(i.t.Context(), process{
		arguments: arguments, environment: i.environment, stdin: strings.NewReader(stdin), stdout: &stdout, stderr: &stderr,
	})
	return result{exitCode: exitCode, stdout: stdout.String(), stderr: stderr.String()}
}

// runningServer is `yearpost serve`.
type runningServer struct {
	*testkit.Client
	metricsURL string
}

func (i *installation) startServe() runningServer {
	i.t.Helper()
	ctx, cancel := context.WithCancel(context.Background())
	logReader, logWriter := io.Pipe()
	var running sync.WaitGroup
	running.Go(func() {
		defer logWriter.Close()
		runCommand(ctx, process{arguments: []string{"serve"}, environment: i.environment, stderr: logWriter})
	})
	i.t.Cleanup(func() {
		cancel()
		running.Wait()
	})

	var record struct{ Msg, Address, MetricsAddress string }
	for lines := bufio.NewScanner(logReader); record.Msg != "serving"; {
		require.True(i.t, lines.Scan(), "serve exited before it logged its address")
		require.NoError(i.t, json.Unmarshal(lines.Bytes(), &record), lines.Text())
	}
	go func() { _, _ = io.Copy(io.Discard, logReader) }()
	client := &testkit.Client{T: i.t, BaseURL: "http://" + record.Address}
	return runningServer{Client: client, metricsURL: "http://" + record.MetricsAddress + "/metrics"}
}

// requireMemoryOpens checks the page and the photo of a memory from deliverMemory.
func requireMemoryOpens(client *testkit.Client, pageURL string, memory api.Memory) {
	client.T.Helper()
	parsed, err := url.Parse(pageURL)
	require.NoError(client.T, err)
	require.Contains(client.T, string(client.Get(parsed.Path).RequireStatus(http.StatusOK).Body), testkit.DefaultText)
	require.Equal(client.T, photoBytes, client.Get(parsed.Path+"/media/"+memory.Media[0].ID.String()).Body)
}

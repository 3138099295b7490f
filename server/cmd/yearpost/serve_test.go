package main

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/testkit"
)

func TestUnknownCommandPrintsTheUsage(t *testing.T) {
	t.Parallel()

	actual := (&installation{t: t}).runCommand("start")

	require.Equal(t, result{exitCode: exitUsage, stderr: usage}, actual)
}

func TestServeRefusesToStartWithoutASecret(t *testing.T) {
	t.Parallel()
	site := newInstallation(t)
	site.setVariables("KEY_SECRET=")

	actual := site.runCommand("serve")

	require.Equal(t, exitFailure, actual.exitCode)
	require.Contains(t, actual.stderr, "KEY_SECRET")
}

func TestServeRefusesASecretThatCannotUnwrapTheStoredKeys(t *testing.T) {
	t.Parallel()
	site := newInstallation(t)
	deliverMemory(site.startTestServer())
	site.setVariables("KEY_SECRET=" + otherSecret)

	actual := site.runCommand("serve")

	require.Equal(t, exitFailure, actual.exitCode)
	require.Contains(t, actual.stderr, "cannot unwrap")
}

func TestServeRefusesAnUnmigratedDatabase(t *testing.T) {
	t.Parallel()

	actual := newEmptyInstallation(t).runCommand("serve")

	require.Equal(t, exitFailure, actual.exitCode)
	require.Contains(t, actual.stderr, "yearpost migrate")
}

func TestMigrateMakesAnEmptyDatabaseReady(t *testing.T) {
	t.Parallel()
	site := newEmptyInstallation(t)

	require.Equal(t, result{stdout: "The database is up to date.\n"}, site.runCommand("migrate"))

	site.startServe().Get("/readyz").RequireStatus(http.StatusOK)
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	server := newInstallation(t).startServe()

	server.Get("/metrics").RequireStatus(http.StatusNotFound)

	response := server.Send(http.MethodGet, server.metricsURL, nil, nil)
	require.Contains(t, string(response.Body), `yearpost_http_request_duration_seconds_count{code="404",method="get"} 1`)
}

func TestReleaseServerRejectsADevelopmentReceipt(t *testing.T) {
	t.Parallel()
	site := newInstallation(t)
	user := site.startTestServer().NewUser()
	user.BaseURL = site.startServe().BaseURL

	user.SendReceipt(testkit.NewReceipt(receipt.ProductYearly)).RequireProblem(api.ProblemCodeReceiptInvalid)
}

func TestReleaseServerUpgradesToAWebSocket(t *testing.T) {
	t.Parallel()
	site := newInstallation(t)
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", site.startTestServer().NewUser().AccessToken}}

	connection, response, err := dialer.Dial(strings.Replace(site.startServe().BaseURL, "http", "ws", 1)+"/events", nil)

	require.NoError(t, err)
	defer response.Body.Close()
	require.NoError(t, connection.Close())
}

func TestReleaseServerSignsInWithACodeSentOverSMTP(t *testing.T) {
	t.Parallel()
	const email = "you@exämple.com"
	site := newInstallation(t)
	server := site.startServe()

	server.Post("/auth/code/request", api.RequestSignInCodeJSONRequestBody{Email: email}).RequireStatus(http.StatusOK)

	received := site.relay.Messages()[0]
	require.Equal(t, "you@xn--exmple-cua.com", received.To)
	code := regexp.MustCompile(`(?m)^\d{6}\r?$`).FindString(string(received.Content))
	request := api.VerifySignInCodeJSONRequestBody{Email: email, Code: code, TimeZone: testkit.UserTimeZone}
	server.Post("/auth/code/verify", request).RequireStatus(http.StatusOK)
}

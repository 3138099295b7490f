//go:build kannel

package kannel_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/sms"
	"yearpost.app/server/testkit"
)

const (
	documentedConfigPath = "../../../docs/kannel.conf"
	rejectedMobile       = "+491729999999"
)

// carrierLine is one line of carrier.mjs's output.
type carrierLine struct {
	Port int    `json:"port"`
	To   string `json:"to"`
	Text string `json:"text"`
}

// carrier is a running carrier.mjs.
type carrier struct {
	t     *testing.T
	input io.Writer
	lines chan carrierLine
}

// startCarrier starts carrier.mjs in state "up" or "down".
func startCarrier(t *testing.T, state string) *carrier {
	t.Helper()
	command := exec.Command("node", "carrier.mjs", rejectedMobile, state)
	command.Stderr = os.Stderr
	input, err := command.StdinPipe()
	require.NoError(t, err)
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	startCommand(t, command)

	lines := make(chan carrierLine, 16)
	go func() {
		defer close(lines)
		for decoder := json.NewDecoder(output); ; {
			var line carrierLine
			if decoder.Decode(&line) != nil {
				return
			}
			lines <- line
		}
	}()
	return &carrier{t: t, input: input, lines: lines}
}

func (c *carrier) readLine() carrierLine {
	c.t.Helper()
	select {
	case line, isOpen := <-c.lines:
		require.True(c.t, isOpen, "the carrier has exited")
		return line
	case <-time.After(time.Minute):
		require.FailNow(c.t, "timeout waiting for the carrier's output")
		return carrierLine{}
	}
}

func (c *carrier) acceptConnections() {
	_, err := io.WriteString(c.input, "\n")
	require.NoError(c.t, err)
}

// startKannel runs bearerbox and smsbox from the documented configuration, with only its ports,
// paths and carrier address replaced.
func startKannel(t *testing.T, carrierPort int) sms.KannelConfig {
	t.Helper()
	directory, ports := t.TempDir(), findFreePorts(t, 3)
	adminPort, boxPort, sendPort := ports[0], ports[1], ports[2]
	documented, err := os.ReadFile(documentedConfigPath)
	require.NoError(t, err)
	config := strings.NewReplacer(
		"13000", adminPort, "13001", boxPort, "13013", sendPort,
		"change-carrier-host", "127.0.0.1", "2775", strconv.Itoa(carrierPort),
		"/var/log/kannel", directory, "/var/spool/kannel", directory,
	).Replace(string(documented))
	configPath := filepath.Join(directory, "kannel.conf")
	require.NoError(t, os.WriteFile(configPath, []byte(config), 0o600))
	for _, name := range []string{"store", "reports"} {
		require.NoError(t, os.Mkdir(filepath.Join(directory, name), 0o700))
	}

	startBox(t, "bearerbox", configPath, boxPort)
	startBox(t, "smsbox", configPath, sendPort)
	return sms.KannelConfig{URL: "http://127.0.0.1:" + sendPort, Username: "yearpost", Password: "change-sendsms-password"}
}

func startBox(t *testing.T, name, configPath, port string) {
	t.Helper()
	path, err := exec.LookPath(name)
	if err != nil {
		// Debian installs Kannel outside an ordinary user's PATH.
		path, err = exec.LookPath(filepath.Join("/usr/sbin", name))
	}
	require.NoError(t, err, "install Kannel to run this test")
	startCommand(t, exec.Command(path, configPath))
	t.Cleanup(func() {
		if t.Failed() {
			log, _ := os.ReadFile(filepath.Join(filepath.Dir(configPath), name+".log"))
			t.Logf("%s:\n%.5000s", name, log)
		}
	})
	testkit.WaitUntil(t, fmt.Sprintf("%s listens on port %s", name, port), func() bool {
		connection, err := net.Dial("tcp", "127.0.0.1:"+port)
		return err == nil && connection.Close() == nil
	})
}

func startCommand(t *testing.T, command *exec.Cmd) {
	t.Helper()
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		_ = command.Process.Kill()
		_ = command.Wait()
	})
}

func findFreePorts(t *testing.T, count int) []string {
	t.Helper()
	ports := make([]string, count)
	for index := range ports {
		listener, err := net.Listen("tcp", "127.0.0.1:0")
		require.NoError(t, err)
		defer listener.Close()
		ports[index] = strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
	}
	return ports
}

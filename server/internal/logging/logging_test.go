package logging_test

import (
	"bytes"
	"errors"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/logging"
)

func TestAddressesInAnErrorAreMasked(t *testing.T) {
	var output bytes.Buffer

	logging.New(&output, slog.LevelInfo).Error("send failed", "error", errors.New("550 <ana@exämple.com> and +4915123456789 unknown"))

	require.Contains(t, output.String(), `"error":"550 <[address]> and [address] unknown"`)
}

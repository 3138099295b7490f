// Package bounce reads the delivery status notifications that come back to the signed return path.
package bounce

import (
	"bytes"
	"context"
	"fmt"
	"io"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/delivery"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/problem"
)

// maxReportBytes is how much of a report is parsed. The status comes before the returned message.
const maxReportBytes = 1 << 20

// Result says what Ingest did with a message.
type Result string

// Every Result is final: the mail server need not offer the message again.
const (
	ResultRecorded   Result = "recorded the failure"
	ResultNotFailure Result = "ignored: the report names no failure"
	ResultNotReport  Result = "ignored: not a delivery status notification"
	ResultUnsigned   Result = "ignored: not addressed to a signed return path"
)

// Ingest reads one message from source and records the failure that it reports. envelopeRecipient
// is the address that it was delivered to; when it is empty, the message's headers are used.
// An error is temporary. Ingesting the same report twice is safe.
func Ingest(ctx context.Context, deps *platform.Dependencies, source io.Reader, envelopeRecipient string) (Result, error) {
	raw, err := io.ReadAll(io.LimitReader(source, maxReportBytes))
	if err == nil {
		// A mail server treats a pipe that closes early as a failure.
		_, err = io.Copy(io.Discard, source)
	}
	if err != nil {
		return "", fmt.Errorf("read the report: %w", err)
	}
	report, isReport := parseReport(bytes.NewReader(removeMboxLine(raw)))
	if !isReport {
		return ResultNotReport, nil
	}
	if !report.isFailed {
		return ResultNotFailure, nil
	}
	if envelopeRecipient != "" {
		report.tags = []string{extractTag(envelopeRecipient)}
	}
	for _, tag := range report.tags {
		err := delivery.New(deps).RecordBounce(ctx, tag, report.status)
		if err == nil {
			return ResultRecorded, nil
		}
		if !problem.HasCode(err, api.ProblemCodeNotFound) {
			return "", err
		}
	}
	return ResultUnsigned, nil
}

// removeMboxLine drops the "From sender date" line that local delivery agents put before the headers.
func removeMboxLine(raw []byte) []byte {
	if bytes.HasPrefix(raw, []byte("From ")) {
		_, raw, _ = bytes.Cut(raw, []byte("\n"))
	}
	return raw
}

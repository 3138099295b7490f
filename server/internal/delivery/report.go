package delivery

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"yearpost.app/server/internal/mail"
	"yearpost.app/server/internal/problem"
	"yearpost.app/server/internal/sms"
)

const (
	returnPathPurpose = "email return path"
	// SMSReportPath is followed by /<attempt>/<token> in the address that the gateway reports to.
	SMSReportPath = "/sms/reports"
	// policyStatusPrefix is the RFC 3463 class of a refusal for security or policy, such as failed DKIM.
	policyStatusPrefix = "5.7."
)

func getSMSReportPurpose(attempt int) string { return "sms report " + strconv.Itoa(attempt) }

func (s *Service) buildReportURL(deliveryID uuid.UUID, attempt int) string {
	token := s.deps.Signer.Sign(getSMSReportPurpose(attempt), deliveryID)
	return fmt.Sprintf("%s%s/%d/%s", s.deps.PublicURL, SMSReportPath, attempt, token)
}

// RecordSMSReport applies the gateway's report on one attempt. A token that was not signed for that
// attempt gives a "not_found" problem.
func (s *Service) RecordSMSReport(ctx context.Context, token string, attempt int, report sms.Report) error {
	deliveryID, isValid := s.deps.Signer.Verify(getSMSReportPurpose(attempt), token)
	if !isValid {
		return problem.NotFound("report address")
	}
	reported := outcome{attempt: attempt}
	switch report {
	case sms.ReportAccepted:
		reported.result = resultAccepted
	case sms.ReportRejected:
		reported.result, reported.reason = resultBounced, reasonAddressRejected
	case sms.ReportRefused:
		reported.result, reported.reason = resultFailed, reasonServiceUnavailable
	case sms.ReportExpired:
		reported.result, reported.reason = resultLost, reasonLost
	case sms.ReportIgnored:
		return nil
	}
	return s.recordForMessage(ctx, deliveryID, reported)
}

// RecordBounce applies a failure report with an RFC 3463 status to the email whose return path had
// tag. A tag that this server did not sign gives a "not_found" problem.
func (s *Service) RecordBounce(ctx context.Context, tag, status string) error {
	deliveryID, isValid := s.deps.Signer.Verify(returnPathPurpose, tag)
	if !isValid {
		return problem.NotFound("return path")
	}
	reported := outcome{attempt: latestAttempt, result: resultBounced, reason: reasonNotConfirmed}
	if statusErr := mail.ClassifyStatus(status); statusErr != nil {
		_, reported.reason = classifySendError(statusErr)
	} else if strings.HasPrefix(status, policyStatusPrefix) {
		// The fault is our domain's or our relay's, so the address is tried again.
		reported.result, reported.reason = resultLost, reasonLost
	}
	return s.recordForMessage(ctx, deliveryID, reported)
}

// recordForMessage applies reported to every delivery that was sent in one message with deliveryID.
func (s *Service) recordForMessage(ctx context.Context, deliveryID uuid.UUID, reported outcome) error {
	deliveries, err := s.deps.Queries.ListDeliveriesOfMessage(ctx, deliveryID)
	if err != nil {
		return fmt.Errorf("list the deliveries sent with %s: %w", deliveryID, err)
	}
	outcomes := make([]outcome, len(deliveries))
	for index, delivery := range deliveries {
		reported.deliveryID, reported.memoryID = delivery.ID, delivery.MemoryID
		outcomes[index] = reported
	}
	return s.recordOutcomes(ctx, outcomes)
}

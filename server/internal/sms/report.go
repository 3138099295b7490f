package sms

import (
	"net/url"
	"strings"
)

// Report is what a gateway says about a message after Send has returned.
type Report int

const (
	// ReportIgnored is an intermediate or unknown report.
	ReportIgnored Report = iota
	// ReportAccepted means that the carrier accepted or delivered the message.
	ReportAccepted
	// ReportRejected means that the number cannot receive the message.
	ReportRejected
	// ReportRefused means that the carrier refused the message for a reason other than the number.
	ReportRefused
	// ReportExpired means that the carrier accepted the message and could not reach the phone in time.
	ReportExpired
)

// invalidNumberReply is SMPP's ESME_RINVDSTADR as Kannel reports it.
const invalidNumberReply = "nack/0x0000000b"

// ParseReport reads the query that Kannel added to Message.ReportURL.
func ParseReport(query url.Values) Report {
	reply := strings.ToLower(query.Get("reply"))
	switch query.Get("type") {
	case "1", "8":
		return ReportAccepted
	case "2":
		if strings.Contains(reply, "stat:expired") {
			return ReportExpired
		}
		return ReportRejected
	case "16":
		if strings.HasPrefix(reply, invalidNumberReply) {
			return ReportRejected
		}
		return ReportRefused
	default:
		return ReportIgnored
	}
}

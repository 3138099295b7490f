package sms

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const (
	kannelTimeout = 20 * time.Second
	// reportMask asks for report types 1 (delivered), 2 (undelivered), 8 (accepted) and 16 (rejected).
	reportMask = "27"
	// reportQuery is appended to Message.ReportURL. Kannel fills in the report type and the carrier's reply.
	reportQuery = "?type=%d&reply=%A"
	codingUCS2  = "2"
	// gsmAlphabet is the GSM 03.38 default alphabet without its extension table, whose two-septet
	// characters can be split between the parts of a long text.
	gsmAlphabet = "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?" +
		"¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)

// KannelConfig describes a Kannel smsbox and one of its sendsms users.
type KannelConfig struct {
	// URL is the smsbox's base address, such as "http://127.0.0.1:13013".
	URL      string
	Username string
	Password string
	// From is the sender id or number. Empty uses the sendsms user's default-sender.
	From string
}

// KannelSender is a Sender for Kannel's HTTP interface.
type KannelSender struct {
	config  KannelConfig
	sendURL string
	client  *http.Client
}

// NewKannelSender validates config.
func NewKannelSender(config KannelConfig) (*KannelSender, error) {
	base, err := url.Parse(config.URL)
	if err != nil || (base.Scheme != "http" && base.Scheme != "https") || base.Host == "" {
		return nil, fmt.Errorf("URL %q of Kannel is not an http or https address", config.URL)
	}
	return &KannelSender{
		config:  config,
		sendURL: base.JoinPath("cgi-bin", "sendsms").String(),
		client:  &http.Client{Timeout: kannelTimeout},
	}, nil
}

// Send implements Sender. It returns StatusQueued, because Kannel answers before it asks the carrier.
// No error is ErrRecipientRejected: only a report can say that a number is invalid.
func (s *KannelSender) Send(ctx context.Context, message Message) (Status, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, s.sendURL, nil)
	if err != nil {
		return StatusQueued, fmt.Errorf("build Kannel request: %w", err)
	}
	request.URL.RawQuery = s.buildQuery(message).Encode()
	response, err := s.client.Do(request)
	if err != nil {
		// The *url.Error is unwrapped because its text holds the URL, with the password and the link.
		return StatusQueued, fmt.Errorf("call Kannel: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	body, _ := io.ReadAll(io.LimitReader(response.Body, 200))
	if response.StatusCode != http.StatusAccepted {
		return StatusQueued, fmt.Errorf("call Kannel: status %d: %q", response.StatusCode, body)
	}
	return StatusQueued, nil
}

func (s *KannelSender) buildQuery(message Message) url.Values {
	query := url.Values{
		"username": {s.config.Username},
		"password": {s.config.Password},
		"to":       {message.To},
		"text":     {message.Text},
		"charset":  {"UTF-8"},
	}
	if s.config.From != "" {
		query.Set("from", s.config.From)
	}
	if strings.ContainsFunc(message.Text, func(r rune) bool { return !strings.ContainsRune(gsmAlphabet, r) }) {
		query.Set("coding", codingUCS2)
	}
	if message.ReportURL != "" {
		query.Set("dlr-mask", reportMask)
		query.Set("dlr-url", message.ReportURL+reportQuery)
	}
	return query
}

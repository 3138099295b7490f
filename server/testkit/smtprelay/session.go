package smtprelay

import (
	"io"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

type session struct {
	relay           *Relay
	message         Message
	isAuthenticated bool
}

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		if s.isAuthenticated = password == s.relay.options.Password; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Mail(from string, _ *smtp.MailOptions) error {
	if s.relay.options.Password != "" && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	s.message.From = from
	return nil
}

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.message.To = to
	if s.relay.options.CheckRecipient == nil {
		return nil
	}
	return s.relay.options.CheckRecipient(to)
}

func (s *session) Data(content io.Reader) error {
	var err error
	if s.message.Content, err = io.ReadAll(content); err != nil {
		return err
	}
	s.relay.storeMessage(s.message)
	if s.relay.options.OnMessage != nil {
		s.relay.options.OnMessage(s.message)
	}
	return nil
}

func (s *session) Reset() {}

func (s *session) Logout() error { return nil }

package mail

import (
	"cmp"
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"time"

	"github.com/jackc/puddle/v2"
	gomail "github.com/wneessen/go-mail"
	"github.com/wneessen/go-mail/smtp"
)

const (
	defaultMaxConnections = 32
	// priorityConnectionCount is the size of the separate pool for messages without IsBulk.
	priorityConnectionCount = 4
	// smtpTimeout bounds a dial and, separately, a transaction.
	smtpTimeout = 20 * time.Second
	// maxIdleTime is short enough that no firewall has silently dropped a connection that is reused.
	maxIdleTime     = 30 * time.Second
	implicitTLSPort = 465
)

// SMTPConfig describes the relay and the sending identity.
type SMTPConfig struct {
	Host string
	// Port 465 uses implicit TLS; any other port uses STARTTLS, which only a loopback Host may lack.
	Port     int
	Username string
	Password string
	// From is the From header, such as "Yearpost <hello@example.com>".
	From string
	// ReturnPath receives bounces, such as "bounces@example.com". Empty uses From.
	ReturnPath string
	// MaxConnections is the pool size for bulk messages. Zero means 32.
	MaxConnections int
	// RootCAs verifies the relay's certificate. Nil uses the system's roots.
	RootCAs *x509.CertPool
}

type pooledClient struct {
	*smtp.Client
	hasSent bool
}

type connectionPool = puddle.Pool[*pooledClient]

// SMTPSender is a Sender that keeps pools of connections to one relay.
type SMTPSender struct {
	encoder      encoder
	bulkPool     *connectionPool
	priorityPool *connectionPool
}

// NewSMTPSender validates config. Connections are opened on first use.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse From %q: %w", config.From, err)
	}
	returnPath, err := netmail.ParseAddress(cmp.Or(config.ReturnPath, config.From))
	if err != nil {
		return nil, fmt.Errorf("parse ReturnPath %q: %w", config.ReturnPath, err)
	}
	client, err := gomail.NewClient(config.Host, buildClientOptions(config)...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	bulkPool, err := newConnectionPool(client, cmp.Or(config.MaxConnections, defaultMaxConnections))
	if err != nil {
		return nil, err
	}
	priorityPool, err := newConnectionPool(client, priorityConnectionCount)
	if err != nil {
		return nil, err
	}
	return &SMTPSender{encoder: encoder{from, returnPath}, bulkPool: bulkPool, priorityPool: priorityPool}, nil
}

// Send implements Sender. A pooled connection that the relay has closed is replaced without an error.
// A transaction that has begun is finished even if ctx ends, so that its result is known.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	encoded, err := s.encoder.encode(message)
	if err != nil {
		return err
	}
	pool := s.priorityPool
	if message.IsBulk {
		pool = s.bulkPool
	}
	start := time.Now()
	for {
		connection, err := pool.Acquire(ctx)
		if err != nil {
			return fmt.Errorf("connect to SMTP relay: %w", err)
		}
		client := connection.Value()
		if client.hasSent && connection.IdleDuration() > maxIdleTime {
			connection.Destroy()
			continue
		}
		if err = client.UpdateDeadline(smtpTimeout); err == nil {
			err = transmit(client.Client, encoded)
		}
		if err == nil {
			client.hasSent = true
			connection.Release()
			return nil
		}
		connection.Destroy()
		if !client.hasSent || !errors.Is(err, errConnectionUnusable) || time.Since(start) > smtpTimeout {
			return err
		}
	}
}

// Close waits for running sends and closes every connection.
func (s *SMTPSender) Close() {
	s.bulkPool.Close()
	s.priorityPool.Close()
}

func newConnectionPool(client *gomail.Client, size int) (*connectionPool, error) {
	pool, err := puddle.NewPool(&puddle.Config[*pooledClient]{
		Constructor: func(ctx context.Context) (*pooledClient, error) {
			connection, err := client.DialToSMTPClientWithContext(ctx)
			return &pooledClient{Client: connection}, err
		},
		// No QUIT: after a failed transaction the relay's state is unknown, and it may not answer.
		Destructor: func(connection *pooledClient) { _ = connection.Close() },
		MaxSize:    int32(size),
	})
	if err != nil {
		return nil, fmt.Errorf("create SMTP pool of %d connections: %w", size, err)
	}
	return pool, nil
}

func buildClientOptions(config SMTPConfig) []gomail.Option {
	options := []gomail.Option{
		gomail.WithPort(config.Port),
		gomail.WithTimeout(smtpTimeout),
		gomail.WithTLSPolicy(selectTLSPolicy(config.Host)),
		gomail.WithTLSConfig(&tls.Config{ServerName: config.Host, RootCAs: config.RootCAs, MinVersion: tls.VersionTLS12}),
	}
	if config.Port == implicitTLSPort {
		options = append(options, gomail.WithSSL())
	}
	if config.Username != "" {
		// go-mail sends PLAIN and LOGIN credentials only over TLS or to localhost.
		options = append(options,
			gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlain, gomail.SMTPAuthLogin),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}
	return options
}

func selectTLSPolicy(host string) gomail.TLSPolicy {
	if host == "localhost" || net.ParseIP(host).IsLoopback() {
		return gomail.TLSOpportunistic
	}
	return gomail.TLSMandatory
}

// Package smtprelay runs a real SMTP server on loopback for tests.
package smtprelay

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// Host is the address that a Relay listens on.
const Host = "127.0.0.1"

// Options configure a Relay. The zero value accepts everything, without TLS.
type Options struct {
	UseSTARTTLS bool
	// Password, when set, is required with AUTH PLAIN.
	Password string
	// CheckRecipient answers RCPT. It may block.
	CheckRecipient func(address string) error
	// OnMessage runs after a message is stored and before the relay replies. It may block.
	OnMessage func(message Message)
}

// Message is an accepted email.
type Message struct {
	From        string
	To          string
	Content     []byte
	IsEncrypted bool
}

// Relay is an SMTP server that can go down and come back on the same port.
type Relay struct {
	Port int
	// RootCAs verifies the relay's certificate.
	RootCAs *x509.CertPool
	// Certificate is what the relay presents after STARTTLS.
	Certificate tls.Certificate

	options Options

	mutex       sync.Mutex
	messages    []Message
	connections []net.Conn
	isDown      bool
}

// New starts a Relay on a free port, and stops it after t.
func New(t testing.TB, options Options) *Relay {
	t.Helper()
	listener, err := net.Listen("tcp", Host+":0")
	require.NoError(t, err)
	relay := &Relay{Port: listener.Addr().(*net.TCPAddr).Port, RootCAs: x509.NewCertPool(), options: options}
	server := smtp.NewServer(smtp.BackendFunc(relay.newSession))
	server.ErrorLog = log.New(io.Discard, "", 0)
	if options.UseSTARTTLS {
		// httptest supplies a certificate that is valid for Host.
		source := httptest.NewTLSServer(nil)
		defer source.Close()
		server.TLSConfig = &tls.Config{Certificates: source.TLS.Certificates}
		relay.RootCAs.AddCert(source.Certificate())
		relay.Certificate = source.TLS.Certificates[0]
	}
	go func() { _ = server.Serve(trackingListener{Listener: listener, relay: relay}) }()
	t.Cleanup(func() {
		_ = listener.Close()
		relay.CloseConnections()
	})
	return relay
}

// SetDown makes the relay drop every new connection, or accept them again. The port stays bound,
// so that no other program can take it meanwhile.
func (r *Relay) SetDown(isDown bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isDown = isDown
}

// CloseConnections closes every open connection without a reply.
func (r *Relay) CloseConnections() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, connection := range r.connections {
		_ = connection.Close()
	}
}

// Messages returns the accepted messages, oldest first.
func (r *Relay) Messages() []Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.messages)
}

// CountConnections returns the number of connections that the relay has accepted.
func (r *Relay) CountConnections() int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return len(r.connections)
}

func (r *Relay) newSession(connection *smtp.Conn) (smtp.Session, error) {
	_, isEncrypted := connection.TLSConnectionState()
	return &session{relay: r, message: Message{IsEncrypted: isEncrypted}}, nil
}

func (r *Relay) storeMessage(message Message) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, message)
}

func (r *Relay) admitConnection(connection net.Conn) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if !r.isDown {
		r.connections = append(r.connections, connection)
	}
	return !r.isDown
}

type trackingListener struct {
	net.Listener
	relay *Relay
}

func (l trackingListener) Accept() (net.Conn, error) {
	for {
		connection, err := l.Listener.Accept()
		if err != nil || l.relay.admitConnection(connection) {
			return connection, err
		}
		_ = connection.Close()
	}
}

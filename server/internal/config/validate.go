package config

import (
	"crypto/x509"
	"errors"
	"fmt"
	"math"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"os"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"

	"yearpost.app/server/internal/encryption"
)

const (
	minDatabaseConnections = 4
	maxConnections         = 1000
)

// The messages never repeat a value, because it may be a secret.
func check(isValid bool, format string, arguments ...any) error {
	if isValid {
		return nil
	}
	return fmt.Errorf(format, arguments...)
}

func checkRange(name string, value, minimum, maximum int) error {
	return check(value >= minimum && value <= maximum, "%s must be between %d and %d", name, minimum, maximum)
}

// checkSecret refuses white space, because a stray line break would silently give another key.
func checkSecret(name, secret string) error {
	isValid := len(secret) >= encryption.MinSecretLength && !strings.ContainsAny(secret, ", \t\r\n")
	return check(isValid, "%s must have at least %d characters and no comma or white space; generate one with `openssl rand -hex 32`",
		name, encryption.MinSecretLength)
}

func (d Database) validate() error {
	_, err := pgxpool.ParseConfig(d.DatabaseURL)
	return errors.Join(
		check(err == nil, "DATABASE_URL must be a PostgreSQL connection string"),
		checkRange("DATABASE_CONNECTIONS", d.DatabaseConnections, minDatabaseConnections, maxConnections),
	)
}

func (k Keys) validate() error {
	errs := []error{k.Database.validate(), checkSecret("KEY_SECRET", k.KeySecret)}
	for _, secret := range k.ExtraKeySecrets {
		errs = append(errs, checkSecret("each of EXTRA_KEY_SECRETS", secret))
	}
	return errors.Join(errs...)
}

// validate requires the directory to exist: creating it would hide a volume that is not mounted.
func (s Storage) validate() error {
	info, err := os.Stat(s.BlobDirectory)
	return errors.Join(s.Keys.validate(), check(err == nil && info.IsDir(), "BLOB_DIRECTORY must be an existing directory"))
}

func (l Links) validate() error {
	return errors.Join(
		checkSecret("SIGNING_SECRET", l.SigningSecret),
		check(isPublicOrigin(l.PublicURL), "PUBLIC_URL must be an https origin without a path; http is allowed only on loopback"),
	)
}

func (b Bounce) validate() error { return errors.Join(b.Keys.validate(), b.Links.validate()) }

func (s SMTP) validate() error {
	return errors.Join(
		checkRange("SMTP_PORT", s.SMTPPort, 1, math.MaxUint16),
		checkRange("SMTP_CONNECTIONS", s.SMTPConnections, 1, maxConnections),
		check((s.SMTPUsername == "") == (s.SMTPPassword == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
		check(s.SMTPCACertificates == "" || s.GetRootCAs() != nil, "SMTP_CA_FILE must name a file of PEM certificates"),
		check(isMailAddress(s.MailFrom), "MAIL_FROM must be an email address, with or without a name"),
		check(s.MailReturnPath == "" || isMailAddress(s.MailReturnPath), "MAIL_RETURN_PATH must be an email address"),
	)
}

func (s Serve) validate() error {
	return errors.Join(
		s.Storage.validate(),
		s.Links.validate(),
		s.SMTP.validate(),
		check(parseHTTPURL(s.KannelURL) != nil, "KANNEL_URL must be an http or https address"),
		check(isListenAddress(s.HTTPAddress), "HTTP_ADDRESS must have the form host:port"),
		check(isListenAddress(s.MetricsAddress), "METRICS_ADDRESS must have the form host:port"),
		check(!slices.ContainsFunc(s.TrustedProxies, isNotIPRange), "TRUSTED_PROXIES must list IP addresses or CIDR ranges, separated by commas alone"),
		check(s.AuthRequestsPerHour >= 0, "AUTH_REQUESTS_PER_HOUR must not be negative"),
		check(s.ShutdownTimeout > 0, "SHUTDOWN_TIMEOUT must be positive"),
	)
}

// GetRootCAs returns the certificates of SMTP_CA_FILE, or nil when there are none.
func (s SMTP) GetRootCAs() *x509.CertPool {
	pool := x509.NewCertPool()
	if !pool.AppendCertsFromPEM([]byte(s.SMTPCACertificates)) {
		return nil
	}
	return pool
}

// GetOrigin returns PUBLIC_URL without a trailing slash.
func (l Links) GetOrigin() string { return strings.TrimSuffix(l.PublicURL, "/") }

func parseHTTPURL(text string) *url.URL {
	parsed, err := url.Parse(text)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return nil
	}
	return parsed
}

func isPublicOrigin(text string) bool {
	parsed := parseHTTPURL(text)
	if parsed == nil || strings.TrimSuffix(text, "/") != parsed.Scheme+"://"+parsed.Host {
		return false
	}
	return parsed.Scheme == "https" || parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback()
}

func isMailAddress(text string) bool {
	_, err := mail.ParseAddress(text)
	return err == nil
}

func isListenAddress(text string) bool {
	_, _, err := net.SplitHostPort(text)
	return err == nil
}

func isNotIPRange(text string) bool {
	_, addressError := netip.ParseAddr(text)
	_, prefixError := netip.ParsePrefix(text)
	return addressError != nil && prefixError != nil
}

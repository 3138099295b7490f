// Package config reads the release server's settings from the environment.
// Each command loads only the group that it needs. No secret has a default.
package config

import (
	"errors"
	"log/slog"
	"time"

	"github.com/caarlos0/env/v11"
)

// Database is what every command needs.
type Database struct {
	DatabaseURL         string `env:"DATABASE_URL,required,notEmpty"`
	DatabaseConnections int    `env:"DATABASE_CONNECTIONS" envDefault:"20"`
}

// Keys adds the key management secrets.
type Keys struct {
	Database
	KeySecret string `env:"KEY_SECRET,required,notEmpty"`
	// ExtraKeySecrets only unwrap. They are set during a rotation.
	ExtraKeySecrets []string `env:"EXTRA_KEY_SECRETS"`
}

// Storage adds the blob directory.
type Storage struct {
	Keys
	BlobDirectory string `env:"BLOB_DIRECTORY,required,notEmpty"`
}

// Links adds what is needed to build and check signed addresses.
type Links struct {
	SigningSecret string `env:"SIGNING_SECRET,required,notEmpty"`
	PublicURL     string `env:"PUBLIC_URL,required,notEmpty"`
}

// Bounce is the configuration of `yearpost ingest-bounce`.
type Bounce struct {
	Keys
	Links
}

// Serve is the configuration of `yearpost serve`.
type Serve struct {
	Storage
	Links
	SMTP
	Kannel
	HTTPAddress         string        `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress      string        `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9464"`
	TrustedProxies      []string      `env:"TRUSTED_PROXIES"`
	AuthRequestsPerHour int           `env:"AUTH_REQUESTS_PER_HOUR" envDefault:"300"`
	ShutdownTimeout     time.Duration `env:"SHUTDOWN_TIMEOUT" envDefault:"25s"`
	LogLevel            slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
}

// SMTP describes the mail relay.
type SMTP struct {
	SMTPHost        string `env:"SMTP_HOST,required,notEmpty"`
	SMTPPort        int    `env:"SMTP_PORT" envDefault:"587"`
	SMTPUsername    string `env:"SMTP_USERNAME"`
	SMTPPassword    string `env:"SMTP_PASSWORD"`
	SMTPConnections int    `env:"SMTP_CONNECTIONS" envDefault:"32"`
	// SMTPCACertificates is the content of the PEM file that the variable names.
	SMTPCACertificates string `env:"SMTP_CA_FILE,file"`
	MailFrom           string `env:"MAIL_FROM,required,notEmpty"`
	MailReturnPath     string `env:"MAIL_RETURN_PATH"`
}

// Kannel describes the SMS gateway.
type Kannel struct {
	KannelURL      string `env:"KANNEL_URL,required,notEmpty"`
	KannelUsername string `env:"KANNEL_USERNAME,required,notEmpty"`
	KannelPassword string `env:"KANNEL_PASSWORD,required,notEmpty"`
	SMSFrom        string `env:"SMS_FROM"`
}

type group interface {
	validate() error
}

// Load reads a group from environment, whose entries have the form "NAME=value".
// The error names every variable that is missing or, if none is, every one that is invalid.
func Load[Group group](environment []string) (Group, error) {
	loaded, err := env.ParseAsWithOptions[Group](env.Options{Environment: env.ToMap(environment)})
	if aggregate, ok := errors.AsType[env.AggregateError](err); ok {
		return loaded, errors.Join(aggregate.Errors...)
	}
	if err != nil {
		return loaded, err
	}
	return loaded, loaded.validate()
}

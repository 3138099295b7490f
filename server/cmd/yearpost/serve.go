package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"time"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"yearpost.app/server/internal/app"
	"yearpost.app/server/internal/blob"
	"yearpost.app/server/internal/config"
	"yearpost.app/server/internal/httpserver"
	"yearpost.app/server/internal/logging"
	"yearpost.app/server/internal/mail"
	"yearpost.app/server/internal/metrics"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/internal/receipt"
	"yearpost.app/server/internal/signing"
	"yearpost.app/server/internal/sms"
)

// stallTimeout allows for a browser that pauses a video download while its buffer is full.
const stallTimeout = 2 * time.Minute

func serve(ctx context.Context, process process) error {
	settings, err := config.Load[config.Serve](process.environment)
	if err != nil {
		return err
	}
	deps, err := openDependencies(ctx, settings.Keys, logging.New(process.stderr, settings.LogLevel))
	if err != nil {
		return err
	}
	defer deps.Pool.Close()

	mailSender, err := newMailSender(settings.SMTP)
	if err != nil {
		return err
	}
	defer mailSender.Close()
	deps.Mail = mailSender
	if deps.SMS, err = newSMSSender(settings.Kannel); err != nil {
		return err
	}
	if deps.Blobs, err = blob.NewFileStore(settings.BlobDirectory); err != nil {
		return err
	}
	deps.Signer = signing.NewSigner([]byte(settings.SigningSecret))
	deps.Receipts = receipt.RejectAll{}
	deps.PublicURL = settings.GetOrigin()
	deps.TrustedProxies = settings.TrustedProxies
	deps.AuthRequestsPerHour = settings.AuthRequestsPerHour
	deps.BcryptCost = bcrypt.DefaultCost
	deps.SendConcurrency = settings.SMTPConnections
	return runServer(ctx, deps, settings)
}

// runServer returns after ctx is cancelled and the running requests and jobs have finished.
func runServer(ctx context.Context, deps *platform.Dependencies, settings config.Serve) error {
	application, err := app.New(deps)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	defer listener.Close()
	metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	defer metricsListener.Close()
	if err := application.Start(ctx); err != nil {
		return err
	}
	if err := application.StartSchedule(ctx); err != nil {
		return errors.Join(err, application.Stop(ctx))
	}

	registry := metrics.NewRegistry(deps)
	options := httpserver.Options{StallTimeout: stallTimeout, ShutdownTimeout: settings.ShutdownTimeout, Logger: deps.Logger}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		return httpserver.Serve(ctx, listener, registry.Instrument(application.Handler), options)
	})
	group.Go(func() error { return httpserver.Serve(ctx, metricsListener, registry.NewHandler(), options) })
	group.Go(func() error {
		<-ctx.Done()
		deps.Logger.Info("stopping")
		stopCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), settings.ShutdownTimeout)
		defer cancel()
		return application.Stop(stopCtx)
	})
	deps.Logger.Info("serving", "address", listener.Addr().String(), "metricsAddress", metricsListener.Addr().String(),
		"keyId", deps.Keyring.CurrentKeyID())
	defer deps.Logger.Info("stopped")
	return group.Wait()
}

func newMailSender(settings config.SMTP) (*mail.SMTPSender, error) {
	return mail.NewSMTPSender(mail.SMTPConfig{
		Host:           settings.SMTPHost,
		Port:           settings.SMTPPort,
		Username:       settings.SMTPUsername,
		Password:       settings.SMTPPassword,
		From:           settings.MailFrom,
		ReturnPath:     settings.MailReturnPath,
		MaxConnections: settings.SMTPConnections,
		RootCAs:        settings.GetRootCAs(),
	})
}

func newSMSSender(settings config.Kannel) (*sms.KannelSender, error) {
	return sms.NewKannelSender(sms.KannelConfig{
		URL:      settings.KannelURL,
		Username: settings.KannelUsername,
		Password: settings.KannelPassword,
		From:     settings.SMSFrom,
	})
}

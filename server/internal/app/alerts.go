package app

import (
	"context"
	"net/url"
	"time"

	"rankline/server/internal/alert"
	"rankline/server/internal/config"
	"rankline/server/internal/google"
	"rankline/server/internal/live"
	"rankline/server/internal/mail"
	"rankline/server/internal/performance"
)

// buildLiveHub returns a hub that receives the updates of every replica.
func (s *Server) buildLiveHub() *live.Hub {
	hub := &live.Hub{}
	s.backgroundTasks = append(s.backgroundTasks, func(ctx context.Context) error {
		return s.database.RelayUpdates(ctx, hub, s.logger)
	})
	return hub
}

func buildAlertService(settings config.Config, dependencies Dependencies, googleClient *google.Client, reader *performance.Reader, store alert.Store) (*alert.Service, error) {
	mailer, err := buildMailer(settings, dependencies.MailSender)
	if err != nil {
		return nil, err
	}
	service := &alert.Service{Store: store, Reader: reader, Mailer: mailer, Now: time.Now}
	if settings.ServiceAccountKey != "" {
		service.ServiceAccount, err = googleClient.NewServiceAccount(settings.ServiceAccountKey)
	}
	return service, err
}

// buildMailer returns nil if there is neither a sender nor an SMTP host.
func buildMailer(settings config.Config, sender mail.Sender) (alert.Mailer, error) {
	if sender == nil && settings.SMTPHost == "" {
		return nil, nil
	}
	publicURL, err := url.Parse(settings.PublicURL)
	if err != nil {
		return nil, err
	}
	if sender == nil {
		sender, err = mail.NewSMTPSender(mail.SMTPServer{
			Host:     settings.SMTPHost,
			Port:     settings.SMTPPort,
			Username: settings.SMTPUsername,
			Password: settings.SMTPPassword,
		})
	}
	return mail.Mailer{Sender: sender, FromAddress: settings.MailFrom, PublicURL: *publicURL}, err
}

package app

import (
	"cmp"
	"log/slog"
	"net/http"
	"os"

	"rankline/server/internal/config"
	"rankline/server/internal/google"
	"rankline/server/internal/httpapi"
	"rankline/server/internal/jobs"
	"rankline/server/internal/logging"
	"rankline/server/internal/mail"
	"rankline/server/internal/sitemap/sitemapfile"
)

// Dependencies holds what the dev entry and tests replace. None of it can be
// set from the environment.
type Dependencies struct {
	Logger          *slog.Logger
	GoogleTransport http.RoundTripper
	// SiteTransport downloads sitemap files from users' sites.
	SiteTransport http.RoundTripper
	// ConsentURL defaults to Google's consent page.
	ConsentURL        string
	GetAppRedirectURL func(state string) string
	RateLimits        httpapi.RateLimits
	JobTiming         jobs.Timing
	// MailSender defaults to the SMTP server of the settings, if there is one.
	MailSender mail.Sender
}

// NewDependencies returns the dependencies of a release.
func NewDependencies(settings config.Config) Dependencies {
	appRedirectURL := cmp.Or(settings.AppRedirectURL, settings.PublicURL+httpapi.AppRedirectPath)
	return Dependencies{
		Logger:            logging.NewLogger(os.Stdout, slog.LevelInfo),
		GoogleTransport:   google.NewTransport(),
		SiteTransport:     sitemapfile.NewPublicTransport(),
		GetAppRedirectURL: func(string) string { return appRedirectURL },
		RateLimits:        httpapi.DefaultRateLimits,
		JobTiming:         jobs.DefaultTiming,
	}
}

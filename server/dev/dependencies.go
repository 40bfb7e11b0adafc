package main

import (
	"fmt"
	"log/slog"
	"math"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"strconv"
	"strings"

	"rankline/server/internal/app"
	"rankline/server/internal/config"
	"rankline/server/internal/google"
	"rankline/server/internal/httpapi"
	"rankline/server/internal/logging"
)

const (
	previewStatePrefix = "preview."
	phoneRedirectURL   = "app.rankline://oauth"
)

func buildConfig(variables environment) config.Config {
	return config.Config{
		DatabaseURL:        variables.DatabaseURL,
		PublicURL:          fmt.Sprintf("http://localhost:%d", variables.Port),
		GoogleClientID:     "rankline-dev",
		GoogleClientSecret: "rankline-dev-secret",
		PageSpeedAPIKey:    "rankline-dev-key",
		MailFrom:           "alerts@rankline.example",
		// A server deletes the images that its own database does not list.
		UploadDirectory: filepath.Join(os.TempDir(), "rankline-uploads", strconv.Itoa(variables.Port)),
	}
}

func buildDependencies(settings config.Config, variables environment) app.Dependencies {
	dependencies := app.NewDependencies(settings)
	dependencies.Logger = logging.NewLogger(os.Stdout, slog.LevelWarn)
	dependencies.GoogleTransport = fakeGoogleTransport{target: variables.FakeGoogleURL, base: google.NewTransport()}
	dependencies.SiteTransport = dependencies.GoogleTransport
	dependencies.ConsentURL = variables.FakeGoogleURL.JoinPath("o/oauth2/v2/auth").String()
	dependencies.GetAppRedirectURL = func(state string) string {
		if strings.HasPrefix(state, previewStatePrefix) {
			return variables.PreviewURL + "/auth-redirect"
		}
		return phoneRedirectURL
	}
	dependencies.MailSender = fileMailSender{outputDirectory: filepath.Join(os.TempDir(), "rankline-mail")}
	// End-to-end tests and load benchmarks share one address and a few logins.
	dependencies.RateLimits = httpapi.RateLimits{PerAccount: math.MaxInt32, PerAddress: math.MaxInt32}
	return dependencies
}

// fakeGoogleTransport sends every request to target, with its original Host header.
type fakeGoogleTransport struct {
	target url.URL
	base   http.RoundTripper
}

func (t fakeGoogleTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	request = request.Clone(request.Context())
	request.Host = request.URL.Host
	request.URL.Scheme, request.URL.Host = t.target.Scheme, t.target.Host
	return t.base.RoundTrip(request)
}

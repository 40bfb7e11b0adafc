// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// Config holds the settings that docs/deployment.md describes.
type Config struct {
	Port           int      `env:"PORT" envDefault:"8080" validate:"min=1,max=65535"`
	DatabaseURL    string   `env:"DATABASE_URL" validate:"required"`
	PublicURL      string   `env:"PUBLIC_URL" validate:"required,http_url"`
	TrustedProxies []string `env:"TRUSTED_PROXIES" validate:"dive,cidr"`

	UploadDirectory string `env:"UPLOAD_DIRECTORY" envDefault:"uploads"`

	GoogleClientID     string `env:"GOOGLE_CLIENT_ID" validate:"required"`
	GoogleClientSecret string `env:"GOOGLE_CLIENT_SECRET" validate:"required"`
	PageSpeedAPIKey    string `env:"PAGESPEED_API_KEY"`

	AppRedirectURL          string   `env:"APP_REDIRECT_URL" validate:"omitempty,url"`
	AppleTeamID             string   `env:"APPLE_TEAM_ID" validate:"omitempty,len=10"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS" validate:"dive,len=95"`

	// ServiceAccountKey is the content of the file that the variable names.
	ServiceAccountKey string `env:"GOOGLE_SERVICE_ACCOUNT_KEY_FILE,file" validate:"omitempty,json"`

	SMTPHost     string `env:"SMTP_HOST" validate:"omitempty,hostname_rfc1123|ip"`
	SMTPPort     int    `env:"SMTP_PORT" envDefault:"587" validate:"min=1,max=65535"`
	SMTPUsername string `env:"SMTP_USERNAME"`
	SMTPPassword string `env:"SMTP_PASSWORD"`
	MailFrom     string `env:"MAIL_FROM" validate:"required_with=SMTPHost,omitempty,email"`
}

// Load parses and validates environment, which has the form of os.Environ. The
// error names each invalid variable, and never its value.
func Load(environment []string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	if err := validateConfig(settings); err != nil {
		return Config{}, err
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	return settings, nil
}

func validateConfig(settings Config) error {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("env") })
	err := validate.Struct(settings)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	failures := make([]error, len(fieldErrors))
	for index, fieldError := range fieldErrors {
		rule := strings.TrimSuffix(fieldError.Tag()+"="+fieldError.Param(), "=")
		failures[index] = fmt.Errorf("environment variable %s must satisfy the rule %s", fieldError.Field(), rule)
	}
	return errors.Join(failures...)
}

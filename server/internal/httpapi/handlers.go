package httpapi

import (
	"rankline/server/internal/account"
	"rankline/server/internal/alert"
	"rankline/server/internal/live"
	"rankline/server/internal/performance"
	"rankline/server/internal/reportlink"
	"rankline/server/internal/sitemap"
	"rankline/server/internal/speed"
)

// Handlers implements api.StrictServerInterface on the features' services.
type Handlers struct {
	PublicURL string
	// GetAppRedirectURL returns the app address that receives the consent with state.
	GetAppRedirectURL func(state string) string

	Verifier   *account.TokenVerifier
	SignIn     *account.SignInService
	Links      *account.LinkService
	Grants     GrantRevoker
	Properties PropertyLister
	Sitemaps   *sitemap.Service
	Speed      *speed.Service

	Performance  *performance.Service
	ReportReader *performance.Reader
	ReportLinks  *reportlink.Service

	Alerts        *alert.Service
	AlertDelivery AlertDelivery
	LiveHub       *live.Hub
}

package app

import (
	"context"
	"time"

	"rankline/server/internal/account"
	"rankline/server/internal/config"
	"rankline/server/internal/google"
	"rankline/server/internal/httpapi"
	"rankline/server/internal/jobs"
	"rankline/server/internal/performance"
	"rankline/server/internal/postgres"
	"rankline/server/internal/reportlink"
	"rankline/server/internal/sitemap"
	"rankline/server/internal/sitemap/sitemapfile"
	"rankline/server/internal/speed"
)

// wireFeatures builds each feature's service, registers its jobs and sets
// s.Handler, s.jobRunner and s.backgroundTasks.
func (s *Server) wireFeatures(ctx context.Context, settings config.Config, dependencies Dependencies) error {
	googleClient, err := google.NewClient(ctx, google.Options{
		Transport:    dependencies.GoogleTransport,
		ClientID:     settings.GoogleClientID,
		ClientSecret: settings.GoogleClientSecret,
		CallbackURL:  settings.PublicURL + "/auth/callback",
		ConsentURL:   dependencies.ConsentURL,
	})
	if err != nil {
		return err
	}
	jobRunner, err := jobs.NewRunner(s.database.Pool, s.logger, dependencies.JobTiming)
	if err != nil {
		return err
	}
	s.jobRunner = jobRunner

	verifier := account.NewTokenVerifier(googleClient)
	links := account.NewLinkService(postgres.NewLinkStore(s.database))
	jobRunner.RegisterLinkExpiry(links)
	reportReader := performance.NewReader(googleClient)

	handlers := &httpapi.Handlers{
		PublicURL:         settings.PublicURL,
		GetAppRedirectURL: dependencies.GetAppRedirectURL,
		Verifier:          verifier,
		SignIn:            &account.SignInService{Authorizer: googleClient, Verifier: verifier, Links: links},
		Links:             links,
		Performance:       performance.NewService(reportReader),
		ReportReader:      reportReader,
		Grants:            googleClient,
		Properties:        googleClient,
	}

	handlers.ReportLinks, err = reportlink.NewService(postgres.NewReportLinkStore(s.database), settings.UploadDirectory)
	if err != nil {
		return err
	}
	jobRunner.RegisterReportLinkExpiry(handlers.ReportLinks)

	sitemapStore := postgres.NewSitemapStore(s.database, jobRunner)
	handlers.Sitemaps = &sitemap.Service{Google: googleClient, Reports: reportReader, Coverage: sitemapStore, Evidence: sitemapStore, Logger: s.logger, Now: time.Now}
	jobRunner.RegisterInspectionExpiry(handlers.Sitemaps)
	temporaryStorage := sitemapfile.NewTemporaryStorage(sitemapfile.MaxTemporaryBytes)
	sitemapDownloader := sitemapfile.NewDownloader(dependencies.SiteTransport, temporaryStorage)
	sitemapCounter := sitemap.NewCounter(sitemapDownloader, temporaryStorage, sitemapStore, time.Now)
	if err := jobRunner.RegisterSitemapCount(sitemapCounter); err != nil {
		return err
	}

	pageSpeed, err := googleClient.NewPageSpeed(ctx, settings.PageSpeedAPIKey)
	if err != nil {
		return err
	}
	handlers.Speed = &speed.Service{Store: postgres.NewSpeedStore(s.database, jobRunner), Measurer: pageSpeed, Logger: s.logger}
	if err := jobRunner.RegisterSpeedRuns(handlers.Speed); err != nil {
		return err
	}

	handlers.LiveHub = s.buildLiveHub()
	alertStore := postgres.NewAlertStore(s.database, jobRunner)
	handlers.AlertDelivery = alertStore
	handlers.Alerts, err = buildAlertService(settings, dependencies, googleClient, reportReader, alertStore)
	if err != nil {
		return err
	}
	if err := jobRunner.RegisterAlerts(handlers.Alerts); err != nil {
		return err
	}

	s.Handler, err = httpapi.NewRouter(handlers, httpapi.Options{
		Logger:         s.logger,
		RateLimits:     dependencies.RateLimits,
		TrustedProxies: settings.TrustedProxies,
		AppLinks:       httpapi.AppLinks{AppleTeamID: settings.AppleTeamID, AndroidCertFingerprints: settings.AndroidCertFingerprints},
	})
	return err
}

package sitemap_test

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/google/googletest"
	"rankline/server/internal/performance"
	"rankline/server/internal/postgres"
	"rankline/server/internal/postgres/postgrestest"
	"rankline/server/internal/sitemap"
	"rankline/server/internal/sitemap/sitemapfile"
)

const (
	accessToken = "token"
	origin      = "https://example.com"
	day         = 24 * time.Hour
)

var (
	site   = sitemap.Site{AccountID: "ana", SiteURL: "sc-domain:example.com"}
	target = sitemap.Target{Site: site, Path: origin + "/sitemap.xml"}
	// startTime is noon on November 1 in Google's time zone.
	startTime = time.Date(2026, time.November, 1, 20, 0, 0, 0, time.UTC)
)

// fixture runs the service on real PostgreSQL, with a clock and a job queue
// that the test advances.
type fixture struct {
	t         testing.TB
	now       time.Time
	queuedIDs []int64
	google    *googletest.Server
	database  *postgres.Database
	service   *sitemap.Service
	counter   *sitemap.Counter
}

// newFixture lists target at Google, and serves pagePaths as its content.
func newFixture(t testing.TB, pagePaths ...string) *fixture {
	t.Helper()
	f := &fixture{t: t, now: startTime, google: googletest.StartServer(t), database: postgrestest.AcquireDatabase(t)}
	getNow := func() time.Time { return f.now }
	store := postgres.NewSitemapStore(f.database, f)
	client := f.google.NewClient(t)
	f.service = &sitemap.Service{
		Google: client, Reports: performance.NewReader(client), Coverage: store, Evidence: store,
		Logger: slog.New(slog.NewTextHandler(t.Output(), nil)), Now: getNow,
	}
	f.createCounter(store, sitemapfile.MaxTemporaryBytes)

	f.executeSQL("INSERT INTO accounts (id) VALUES ('ana'), ('ben')")
	f.setListedSitemaps("/sitemap.xml")
	f.setImpressions("2026-10-20")
	f.setUnindexedPages(nil)
	f.servePages("/sitemap.xml", pagePaths...)
	return f
}

// createCounter replaces f.counter, and returns its storage.
func (f *fixture) createCounter(store sitemap.SnapshotStore, maxTemporaryBytes int64) *sitemapfile.TemporaryStorage {
	storage := sitemapfile.NewTemporaryStorage(maxTemporaryBytes)
	f.counter = sitemap.NewCounter(sitemapfile.NewDownloader(f.google, storage), storage, store, f.service.Now)
	return storage
}

func (f *fixture) EnqueueSitemapCount(_ context.Context, _ pgx.Tx, snapshotID int64) error {
	f.queuedIDs = append(f.queuedIDs, snapshotID)
	return nil
}

type observedStore struct {
	sitemap.SnapshotStore
	onPagesAdded func()
}

func (s observedStore) AddPages(ctx context.Context, snapshot sitemap.Snapshot, chunk sitemap.PageChunk) error {
	defer s.onPagesAdded()
	return s.SnapshotStore.AddPages(ctx, snapshot, chunk)
}

// observeStoredPages calls onPagesAdded after each chunk that a count stores.
func (f *fixture) observeStoredPages(onPagesAdded func()) {
	f.counter.Store = observedStore{SnapshotStore: f.counter.Store, onPagesAdded: onPagesAdded}
}

func (f *fixture) advanceClock(duration time.Duration) {
	f.now = f.now.Add(duration)
}

func (f *fixture) executeSQL(statement string) {
	f.t.Helper()
	_, err := f.database.Pool.Exec(f.t.Context(), statement)
	require.NoError(f.t, err)
}

func (f *fixture) runJobs() {
	f.t.Helper()
	for _, snapshotID := range f.queuedIDs {
		require.NoError(f.t, f.counter.CountSitemap(f.t.Context(), snapshotID, false))
	}
	f.queuedIDs = nil
}

func (f *fixture) getCoverage(target sitemap.Target) sitemap.Coverage {
	f.t.Helper()
	coverage, err := f.service.GetCoverage(f.t.Context(), accessToken, target, false)
	require.NoError(f.t, err)
	return coverage
}

// countSitemap forces a count, runs it and returns the result.
func (f *fixture) countSitemap(target sitemap.Target) sitemap.Coverage {
	f.t.Helper()
	_, err := f.service.GetCoverage(f.t.Context(), accessToken, target, true)
	require.NoError(f.t, err)
	f.runJobs()
	return f.getCoverage(target)
}

func (f *fixture) inspectPage(pagePath string) {
	f.t.Helper()
	_, err := f.service.InspectURL(f.t.Context(), accessToken, site, origin+pagePath)
	require.NoError(f.t, err)
}

func (f *fixture) checkPages(target sitemap.Target, maxCount int) sitemap.CheckResult {
	f.t.Helper()
	result, err := f.service.CheckPages(f.t.Context(), accessToken, target, maxCount)
	require.NoError(f.t, err)
	return result
}

func (f *fixture) listPages(target sitemap.Target, query sitemap.PageQuery) sitemap.PageList {
	f.t.Helper()
	list, err := f.service.ListPages(f.t.Context(), target, query)
	require.NoError(f.t, err)
	return list
}

func (f *fixture) addUsage(age time.Duration, inspectionCount int) {
	f.t.Helper()
	require.NoError(f.t, f.service.Evidence.AddUsage(f.t.Context(), site, f.now.Add(-age), inspectionCount))
}

func getChildTarget(filePath string) sitemap.Target {
	return sitemap.Target{Site: site, Path: target.Path, ChildPath: origin + filePath}
}

func getAccountTarget(accountID string) sitemap.Target {
	return sitemap.Target{Site: sitemap.Site{AccountID: accountID, SiteURL: site.SiteURL}, Path: target.Path}
}

func getPagePaths(list sitemap.PageList) []string {
	var pagePaths []string
	for _, page := range list.Pages {
		pagePaths = append(pagePaths, page.URL[len(origin):])
	}
	return pagePaths
}

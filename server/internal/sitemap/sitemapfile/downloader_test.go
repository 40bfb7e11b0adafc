package sitemapfile

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func startSite(t *testing.T, handler http.Handler) *httptest.Server {
	t.Helper()
	site := httptest.NewServer(handler)
	t.Cleanup(site.Close)
	return site
}

func newTestDownloader(transport http.RoundTripper) *Downloader {
	return NewDownloader(transport, NewTemporaryStorage(MaxTemporaryBytes))
}

func serveContent(content string, headers map[string]string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		for name, value := range headers {
			writer.Header().Set(name, value)
		}
		_, _ = io.WriteString(writer, content)
	}
}

func TestDownloadReturnsAReadableFile(t *testing.T) {
	target := startSite(t, serveContent(plainURLSet, nil))
	for name, handler := range map[string]http.Handler{
		"redirect":           http.RedirectHandler(target.URL, http.StatusMovedPermanently),
		"wrong content type": serveContent(plainURLSet, map[string]string{"Content-Type": "application/gzip"}),
		"gzipped twice":      serveContent(gzipText(gzipText(plainURLSet)), map[string]string{"Content-Encoding": "gzip"}),
	} {
		t.Run(name, func(t *testing.T) {
			site := startSite(t, handler)

			file, err := newTestDownloader(site.Client().Transport).Download(t.Context(), site.URL+"/sitemap.xml.gz")
			require.NoError(t, err)
			defer file.Close()
			document, err := Read(file)

			require.NoError(t, err)
			assert.Equal(t, []string{firstPage, secondPage}, listAddresses(document))
		})
	}
}

func TestDownloadNamesTheFailureButNotTheSite(t *testing.T) {
	for expected, handler := range map[Failure]http.Handler{
		{Reason: ReasonHTTPError, HTTPStatus: 404}: http.NotFoundHandler(),
		{Reason: ReasonTooManyRedirects}:           http.RedirectHandler("/", http.StatusFound),
		{Reason: ReasonFileTooLarge}:               serveContent("", map[string]string{"Content-Length": "52428801"}),
		{Reason: ReasonUnreachable}:                serveContent(firstPage, map[string]string{"Content-Length": "1000"}),
	} {
		t.Run(string(expected.Reason), func(t *testing.T) {
			site := startSite(t, handler)

			_, err := newTestDownloader(site.Client().Transport).Download(t.Context(), site.URL)

			require.ErrorIs(t, err, expected)
			assert.NotContains(t, err.Error(), site.Listener.Addr().String())
		})
	}
}

func TestDownloadTimesOutOnASiteThatHangs(t *testing.T) {
	site := startSite(t, http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() }))
	downloader := newTestDownloader(site.Client().Transport)
	downloader.client.Timeout = time.Millisecond

	_, err := downloader.Download(t.Context(), site.URL)

	assert.ErrorIs(t, err, Failure{Reason: ReasonTimeout})
}

func TestCanceledDownloadIsNotAFailureOfTheSite(t *testing.T) {
	site := startSite(t, serveContent(plainURLSet, nil))
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := newTestDownloader(site.Client().Transport).Download(ctx, site.URL)

	assert.ErrorIs(t, err, context.Canceled)
}

package google

import (
	"context"
	"strings"
	"time"

	"google.golang.org/api/searchconsole/v1"

	"rankline/server/internal/sitemap"
)

// ListSitemaps returns the sitemaps that were submitted for siteURL.
func (c *Client) ListSitemaps(ctx context.Context, accessToken, siteURL string) ([]sitemap.Sitemap, error) {
	reply, err := callAPI(ctx, accessToken, func(ctx context.Context) (*searchconsole.SitemapsListResponse, error) {
		return c.searchConsole.Sitemaps.List(siteURL).Context(ctx).Do()
	})
	if err != nil {
		return nil, err
	}
	sitemaps := make([]sitemap.Sitemap, len(reply.Sitemap))
	for index, entry := range reply.Sitemap {
		sitemaps[index] = decodeSitemap(entry)
	}
	return sitemaps, nil
}

// SubmitSitemap needs the write scope. Repeating it creates no duplicate.
func (c *Client) SubmitSitemap(ctx context.Context, accessToken, siteURL, path string) error {
	_, err := callAPI(ctx, accessToken, func(ctx context.Context) (struct{}, error) {
		return struct{}{}, c.searchConsole.Sitemaps.Submit(siteURL, path).Context(ctx).Do()
	})
	return err
}

// DeleteSitemap needs the write scope. A path that Google does not list gives not_found.
func (c *Client) DeleteSitemap(ctx context.Context, accessToken, siteURL, path string) error {
	_, err := callAPI(ctx, accessToken, func(ctx context.Context) (struct{}, error) {
		return struct{}{}, c.searchConsole.Sitemaps.Delete(siteURL, path).Context(ctx).Do()
	})
	return err
}

func decodeSitemap(entry *searchconsole.WmxSitemap) sitemap.Sitemap {
	decoded := sitemap.Sitemap{
		Path:           entry.Path,
		Type:           entry.Type,
		LastSubmitted:  parseTimestamp(entry.LastSubmitted),
		LastDownloaded: parseTimestamp(entry.LastDownloaded),
		IsPending:      entry.IsPending,
		IsIndex:        entry.IsSitemapsIndex,
		WarningCount:   int(entry.Warnings),
		ErrorCount:     int(entry.Errors),
	}
	for _, content := range entry.Contents {
		// Real replies spell the type in lower case, the discovery document in upper case.
		switch strings.ToLower(content.Type) {
		case "web":
			decoded.SubmittedCount, decoded.IndexedCount = int(content.Submitted), int(content.Indexed)
		case "image":
			decoded.ImageCount = int(content.Submitted)
		case "video":
			decoded.VideoCount = int(content.Submitted)
		case "news":
			decoded.NewsCount = int(content.Submitted)
		}
	}
	return decoded
}

// parseTimestamp returns the zero time for a missing timestamp.
func parseTimestamp(timestamp string) time.Time {
	instant, _ := time.Parse(time.RFC3339, timestamp)
	return instant
}

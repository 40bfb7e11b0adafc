package httpapi

import (
	"context"

	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/sitemap"
)

func (h *Handlers) ListSitemaps(ctx context.Context, request api.ListSitemapsRequestObject) (api.ListSitemapsResponseObject, error) {
	sitemaps, err := h.Sitemaps.ListSitemaps(ctx, getCaller(ctx).AccessToken, request.Params.SiteURL)
	if err != nil {
		return nil, err
	}
	return api.ListSitemaps200JSONResponse{Sitemaps: mapSlice(sitemaps, encodeSitemap)}, nil
}

func (h *Handlers) SubmitSitemap(ctx context.Context, request api.SubmitSitemapRequestObject) (api.SubmitSitemapResponseObject, error) {
	target := decodeSitemapTarget(ctx, request.Params.SiteURL, request.Params.Path, nil)
	return api.SubmitSitemap204Response{}, h.Sitemaps.SubmitSitemap(ctx, getCaller(ctx).AccessToken, target)
}

func (h *Handlers) DeleteSitemap(ctx context.Context, request api.DeleteSitemapRequestObject) (api.DeleteSitemapResponseObject, error) {
	target := decodeSitemapTarget(ctx, request.Params.SiteURL, request.Params.Path, nil)
	return api.DeleteSitemap204Response{}, h.Sitemaps.DeleteSitemap(ctx, getCaller(ctx).AccessToken, target)
}

func decodeSite(ctx context.Context, siteURL string) sitemap.Site {
	return sitemap.Site{AccountID: getCaller(ctx).AccountID, SiteURL: siteURL}
}

func decodeSitemapTarget(ctx context.Context, siteURL, path string, childPath *string) sitemap.Target {
	return sitemap.Target{Site: decodeSite(ctx, siteURL), Path: path, ChildPath: getValue(childPath)}
}

func encodeSitemap(entry sitemap.Sitemap) api.Sitemap {
	return api.Sitemap{
		Path:           entry.Path,
		Type:           omitZero(entry.Type),
		LastSubmitted:  omitZero(entry.LastSubmitted.UTC()),
		LastDownloaded: omitZero(entry.LastDownloaded.UTC()),
		IsPending:      entry.IsPending,
		IsIndex:        entry.IsIndex,
		Submitted:      entry.SubmittedCount,
		Indexed:        omitZero(entry.IndexedCount),
		ImageCount:     entry.ImageCount,
		VideoCount:     entry.VideoCount,
		NewsCount:      entry.NewsCount,
		Warnings:       entry.WarningCount,
		Errors:         entry.ErrorCount,
	}
}

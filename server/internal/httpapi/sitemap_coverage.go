package httpapi

import (
	"context"

	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/sitemap"
	"rankline/server/internal/sitemap/sitemapfile"
)

func (h *Handlers) GetSitemapCoverage(ctx context.Context, request api.GetSitemapCoverageRequestObject) (api.GetSitemapCoverageResponseObject, error) {
	body := request.Body
	target := decodeSitemapTarget(ctx, body.SiteURL, body.Path, body.ChildPath)
	coverage, err := h.Sitemaps.GetCoverage(ctx, getCaller(ctx).AccessToken, target, getValue(body.Refresh))
	if err != nil {
		return nil, err
	}
	return api.GetSitemapCoverage200JSONResponse(encodeCoverage(coverage)), nil
}

func (h *Handlers) ListSitemapPages(ctx context.Context, request api.ListSitemapPagesRequestObject) (api.ListSitemapPagesResponseObject, error) {
	body := request.Body
	list, err := h.Sitemaps.ListPages(ctx, decodeSitemapTarget(ctx, body.SiteURL, body.Path, body.ChildPath), sitemap.PageQuery{
		State:         sitemap.State(body.State),
		CoverageState: getValue(body.CoverageState),
		Search:        getValue(body.Search),
		Cursor:        getValue(body.Cursor),
		RowLimit:      getValue(body.RowLimit),
	})
	if err != nil {
		return nil, err
	}
	return api.ListSitemapPages200JSONResponse{Pages: mapSlice(list.Pages, encodeSitemapPage), NextCursor: omitZero(list.NextCursor)}, nil
}

func (h *Handlers) CheckSitemapPages(ctx context.Context, request api.CheckSitemapPagesRequestObject) (api.CheckSitemapPagesResponseObject, error) {
	body := request.Body
	target := decodeSitemapTarget(ctx, body.SiteURL, body.Path, body.ChildPath)
	result, err := h.Sitemaps.CheckPages(ctx, getCaller(ctx).AccessToken, target, getValue(body.MaxCount))
	if err != nil {
		return nil, err
	}
	return api.CheckSitemapPages200JSONResponse{
		CheckedCount:      result.CheckedCount,
		FailedCount:       result.FailedCount,
		IsLimitReached:    result.IsLimitReached,
		RetryAfterSeconds: omitZero(int(result.RetryAfter.Seconds())),
		Coverage:          encodeCoverage(result.Coverage),
	}, nil
}

func encodeCoverage(coverage sitemap.Coverage) api.SitemapCoverage {
	return api.SitemapCoverage{
		Status:             api.CoverageStatus(coverage.Status),
		Failure:            encodeSitemapFailure(coverage.Failure),
		CountedAt:          omitZero(coverage.CountedAt.UTC()),
		URLCount:           coverage.Counts.GetTotal(),
		IndexedCount:       coverage.Counts[sitemap.StateIndexed],
		NotIndexedCount:    coverage.Counts[sitemap.StateNotIndexed],
		UncheckedCount:     coverage.Counts[sitemap.StateUnchecked],
		RecheckCount:       coverage.RecheckCount,
		SkippedCount:       coverage.SkippedCount,
		RemainingAllowance: coverage.Usage.GetDailyAllowance(),
		Reasons:            mapSlice(coverage.Reasons, func(reason sitemap.Reason) api.CoverageReason { return api.CoverageReason(reason) }),
		Children:           mapSlice(coverage.Children, encodeChildSitemap),
	}
}

func encodeChildSitemap(child sitemap.Child) api.ChildSitemap {
	return api.ChildSitemap{
		Path:            child.Path,
		Failure:         encodeSitemapFailure(child.Failure),
		CountedAt:       omitZero(child.CountedAt.UTC()),
		URLCount:        child.Counts.GetTotal(),
		IndexedCount:    child.Counts[sitemap.StateIndexed],
		NotIndexedCount: child.Counts[sitemap.StateNotIndexed],
		UncheckedCount:  child.Counts[sitemap.StateUnchecked],
	}
}

func encodeSitemapFailure(failure sitemapfile.Failure) *api.SitemapFailure {
	return omitZero(api.SitemapFailure{Reason: api.SitemapFailureReason(failure.Reason), HTTPStatus: omitZero(failure.HTTPStatus)})
}

func encodeSitemapPage(page sitemap.Page) api.SitemapPage {
	return api.SitemapPage{URL: page.URL, CoverageState: omitZero(page.CoverageState), CheckedAt: omitZero(page.CheckedAt.UTC())}
}

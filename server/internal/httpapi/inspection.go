package httpapi

import (
	"context"

	"rankline/server/internal/httpapi/api"
)

func (h *Handlers) InspectURL(ctx context.Context, request api.InspectURLRequestObject) (api.InspectURLResponseObject, error) {
	inspection, err := h.Sitemaps.InspectURL(ctx, getCaller(ctx).AccessToken, decodeSite(ctx, request.Body.SiteURL), request.Body.URL)
	if err != nil {
		return nil, err
	}
	return api.InspectURL200JSONResponse{
		URL:              inspection.URL,
		Verdict:          api.InspectionVerdict(inspection.Verdict),
		CoverageState:    inspection.CoverageState,
		RobotsTxtState:   omitZero(inspection.RobotsTxtState),
		IndexingState:    omitZero(inspection.IndexingState),
		PageFetchState:   omitZero(inspection.PageFetchState),
		CrawledAs:        omitZero(inspection.CrawledAs),
		LastCrawlTime:    omitZero(inspection.LastCrawlTime.UTC()),
		GoogleCanonical:  omitZero(inspection.GoogleCanonical),
		UserCanonical:    omitZero(inspection.UserCanonical),
		SearchConsoleURL: omitZero(inspection.SearchConsoleURL),
		CheckedAt:        inspection.CheckedAt.UTC(),
	}, nil
}

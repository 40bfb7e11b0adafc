package httpapi

import (
	"context"

	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/sitemap"
)

func (h *Handlers) InspectURL(ctx context.Context, request api.InspectURLRequestObject) (api.InspectURLResponseObject, error) {
	inspection, err := h.Sitemaps.InspectURL(ctx, getCaller(ctx).AccessToken, decodeSite(ctx, request.Body.SiteURL), request.Body.URL)
	if err != nil {
		return nil, err
	}
	return api.InspectURL200JSONResponse(encodeInspection(inspection)), nil
}

func (h *Handlers) FindStoredInspection(ctx context.Context, request api.FindStoredInspectionRequestObject) (api.FindStoredInspectionResponseObject, error) {
	inspection, err := h.Sitemaps.FindStoredInspection(ctx, decodeSite(ctx, request.Body.SiteURL), request.Body.URL)
	if err != nil {
		return nil, err
	}
	if inspection == nil {
		return api.FindStoredInspection200JSONResponse{}, nil
	}
	return api.FindStoredInspection200JSONResponse{Inspection: new(encodeInspection(*inspection))}, nil
}

func encodeInspection(inspection sitemap.Inspection) api.Inspection {
	return api.Inspection{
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
	}
}

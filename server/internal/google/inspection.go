package google

import (
	"context"
	"strings"

	"google.golang.org/api/searchconsole/v1"

	"rankline/server/internal/domain"
	"rankline/server/internal/sitemap"
)

// inspectionLanguage is fixed because pages are grouped by the text of coverageState.
const inspectionLanguage = "en-US"

// verdicts has no entry for VERDICT_UNSPECIFIED, which is no evidence about the page.
var verdicts = map[string]sitemap.Verdict{
	"PASS":    sitemap.VerdictPass,
	"PARTIAL": sitemap.VerdictPass, // Formerly "Valid with warnings".
	"NEUTRAL": sitemap.VerdictNeutral,
	"FAIL":    sitemap.VerdictFail,
}

// InspectURL returns the index status of pageURL, without CheckedAt.
func (c *Client) InspectURL(ctx context.Context, accessToken, siteURL, pageURL string) (sitemap.Inspection, error) {
	request := &searchconsole.InspectUrlIndexRequest{SiteUrl: siteURL, InspectionUrl: pageURL, LanguageCode: inspectionLanguage}
	reply, err := callAPI(ctx, accessToken, func(ctx context.Context) (*searchconsole.InspectUrlIndexResponse, error) {
		return c.searchConsole.UrlInspection.Index.Inspect(request).Context(ctx).Do()
	})
	if domain.CodeOf(err) == domain.CodeQuotaExceeded {
		err = domain.Errorf(domain.CodeInspectionLimitReached, "the inspection quota of siteUrl is used up: %w", err)
	}
	if err != nil {
		return sitemap.Inspection{}, err
	}
	result := reply.InspectionResult
	if result == nil || result.IndexStatusResult == nil || verdicts[result.IndexStatusResult.Verdict] == "" {
		return sitemap.Inspection{}, domain.Errorf(domain.CodeGoogleUnavailable, "Google sent an inspection without a verdict")
	}
	status := result.IndexStatusResult
	return sitemap.Inspection{
		URL:              pageURL,
		Verdict:          verdicts[status.Verdict],
		CoverageState:    status.CoverageState,
		RobotsTxtState:   omitUnspecified(status.RobotsTxtState),
		IndexingState:    omitUnspecified(status.IndexingState),
		PageFetchState:   omitUnspecified(status.PageFetchState),
		CrawledAs:        omitUnspecified(status.CrawledAs),
		LastCrawlTime:    parseTimestamp(status.LastCrawlTime),
		GoogleCanonical:  status.GoogleCanonical,
		UserCanonical:    status.UserCanonical,
		SearchConsoleURL: result.InspectionResultLink,
	}, nil
}

func omitUnspecified(enumValue string) string {
	if strings.HasSuffix(enumValue, "_UNSPECIFIED") {
		return ""
	}
	return enumValue
}

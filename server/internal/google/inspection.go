package google

import (
	"context"
	"errors"
	"net/http"
	"strings"

	"google.golang.org/api/googleapi"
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
		reply, err := c.searchConsole.UrlInspection.Index.Inspect(request).Context(ctx).Do()
		if isPropertyQuotaError(err) {
			return nil, domain.Errorf(domain.CodeInspectionLimitReached, "the inspection quota of siteUrl is used up")
		}
		return reply, err
	})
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

// isPropertyQuotaError excludes the general per-minute limit, whose message
// names a quota metric instead of the property.
func isPropertyQuotaError(err error) bool {
	apiError, ok := errors.AsType[*googleapi.Error](err)
	return ok && apiError.Code == http.StatusTooManyRequests && !strings.Contains(apiError.Message, "quota metric")
}

func omitUnspecified(enumValue string) string {
	if strings.HasSuffix(enumValue, "_UNSPECIFIED") {
		return ""
	}
	return enumValue
}

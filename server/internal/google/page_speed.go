package google

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"google.golang.org/api/googleapi"
	"google.golang.org/api/option"
	"google.golang.org/api/pagespeedonline/v5"

	"rankline/server/internal/domain"
	"rankline/server/internal/speed"
)

// pageFailureReasons holds the Lighthouse error codes that the page itself causes.
var pageFailureReasons = map[string]speed.FailureReason{
	"FAILED_DOCUMENT_REQUEST":   speed.ReasonPageUnreachable,
	"DNS_FAILURE":               speed.ReasonPageUnreachable,
	"INSECURE_DOCUMENT_REQUEST": speed.ReasonPageUnreachable,
	"CHROME_INTERSTITIAL_ERROR": speed.ReasonPageUnreachable,
	"ERRORED_DOCUMENT_REQUEST":  speed.ReasonPageError,
	"NO_FCP":                    speed.ReasonPageBlank,
	"NO_LCP":                    speed.ReasonNoScore,
	"PAGE_HUNG":                 speed.ReasonPageHung,
	"NOT_HTML":                  speed.ReasonNotHTML,
}

// PageSpeed calls PageSpeed Insights with the operator's key, and never with a user's token.
type PageSpeed struct {
	service *pagespeedonline.Service
	apiKey  string
}

// NewPageSpeed makes no network call. With an empty apiKey, every measurement fails.
func (c *Client) NewPageSpeed(ctx context.Context, apiKey string) (*PageSpeed, error) {
	service, err := pagespeedonline.NewService(ctx, option.WithHTTPClient(c.httpClient))
	if err != nil {
		return nil, fmt.Errorf("create PageSpeed client: %w", err)
	}
	return &PageSpeed{service: service, apiKey: apiKey}, nil
}

// MeasurePage makes one attempt; the job that calls it retries.
func (p *PageSpeed) MeasurePage(ctx context.Context, target speed.Target) (speed.Result, error) {
	if p.apiKey == "" {
		return speed.Result{}, fmt.Errorf("%w: PAGESPEED_API_KEY is not set", speed.Failure{Reason: speed.ReasonNotConfigured})
	}
	call := p.service.Pagespeedapi.Runpagespeed(target.URL).Strategy(strings.ToUpper(string(target.Strategy))).Locale("en")
	// Unlike the key parameter, the header stays out of the URL that an error quotes.
	call.Header().Set("X-Goog-Api-Key", p.apiKey)
	reply, err := call.Context(ctx).Do()
	if apiError, ok := errors.AsType[*googleapi.Error](err); ok {
		return speed.Result{}, fmt.Errorf("%w: %w", speed.Failure{Reason: getSpeedFailureReason(apiError)}, classifyError(err))
	}
	if err != nil {
		return speed.Result{}, classifyError(err)
	}
	return decodeSpeedResult(reply)
}

func getSpeedFailureReason(apiError *googleapi.Error) speed.FailureReason {
	lighthouseCode, _, _ := strings.Cut(strings.TrimPrefix(apiError.Message, "Lighthouse returned error: "), ".")
	switch {
	case pageFailureReasons[lighthouseCode] != "":
		return pageFailureReasons[lighthouseCode]
	case getErrorCode(apiError) == domain.CodeQuotaExceeded:
		return speed.ReasonQuotaExceeded
	case apiError.Code == http.StatusForbidden, slices.Contains(listReasons(apiError), "API_KEY_INVALID"):
		return speed.ReasonNotConfigured
	case apiError.Code == http.StatusBadRequest:
		return speed.ReasonPageUnreachable
	default:
		return speed.ReasonGoogleUnavailable
	}
}

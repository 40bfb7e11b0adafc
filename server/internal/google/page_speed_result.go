package google

import (
	"cmp"
	"math"

	"google.golang.org/api/pagespeedonline/v5"

	"rankline/server/internal/speed"
)

// vitalBucketCount is the length of a distribution: good, needs improvement, poor.
const vitalBucketCount = 3

// fieldMetrics lists the Core Web Vitals first. Google sends CLS times 100.
var fieldMetrics = []struct {
	key, metric string
	divisor     float64
}{
	{"LARGEST_CONTENTFUL_PAINT_MS", "lcpMs", 1},
	{"INTERACTION_TO_NEXT_PAINT", "inpMs", 1},
	{"CUMULATIVE_LAYOUT_SHIFT_SCORE", "cls", 100},
	{"FIRST_CONTENTFUL_PAINT_MS", "fcpMs", 1},
	{"EXPERIMENTAL_TIME_TO_FIRST_BYTE", "ttfbMs", 1},
}

func decodeSpeedResult(reply *pagespeedonline.PagespeedApiPagespeedResponseV5) (speed.Result, error) {
	report := reply.LighthouseResult
	score, err := decodeScore(report)
	if err != nil {
		return speed.Result{}, err
	}
	return speed.Result{
		FinalURL:     cmp.Or(report.MainDocumentUrl, report.FinalUrl),
		Score:        score,
		LCPMs:        roundToInt(report.Audits["largest-contentful-paint"].NumericValue),
		CLS:          roundCLS(report.Audits["cumulative-layout-shift"].NumericValue),
		TBTMs:        roundToInt(report.Audits["total-blocking-time"].NumericValue),
		FCPMs:        roundToInt(report.Audits["first-contentful-paint"].NumericValue),
		SpeedIndexMs: roundToInt(report.Audits["speed-index"].NumericValue),
		FieldData:    decodeFieldData(reply),
		Fixes:        decodeFixes(report),
	}, nil
}

// decodeScore finds the failures that Google reports with status 200.
func decodeScore(report *pagespeedonline.LighthouseResultV5) (int, error) {
	if report == nil {
		return 0, speed.Failure{Reason: speed.ReasonGoogleUnavailable}
	}
	if report.RuntimeError != nil && report.RuntimeError.Code != "NO_ERROR" {
		return 0, speed.Failure{Reason: cmp.Or(pageFailureReasons[report.RuntimeError.Code], speed.ReasonGoogleUnavailable)}
	}
	if report.Categories == nil || report.Categories.Performance == nil {
		return 0, speed.Failure{Reason: speed.ReasonGoogleUnavailable}
	}
	// The score is null if any of the five lab metrics is missing.
	score, hasScore := report.Categories.Performance.Score.(float64)
	if !hasScore {
		return 0, speed.Failure{Reason: speed.ReasonNoScore}
	}
	return roundToInt(score * 100), nil
}

func decodeFieldData(reply *pagespeedonline.PagespeedApiPagespeedResponseV5) *speed.FieldData {
	if vitals := decodeVitals(reply.LoadingExperience); len(vitals) > 0 {
		return &speed.FieldData{IsSiteWide: reply.LoadingExperience.OriginFallback, Vitals: vitals}
	}
	if vitals := decodeVitals(reply.OriginLoadingExperience); len(vitals) > 0 {
		return &speed.FieldData{IsSiteWide: true, Vitals: vitals}
	}
	return nil
}

func decodeVitals(experience *pagespeedonline.PagespeedApiLoadingExperienceV5) []speed.Vital {
	if experience == nil {
		return nil
	}
	var vitals []speed.Vital
	for _, field := range fieldMetrics {
		measured := experience.Metrics[field.key]
		if len(measured.Distributions) != vitalBucketCount {
			continue
		}
		vitals = append(vitals, speed.Vital{
			Metric:    field.metric,
			Value:     float64(measured.Percentile) / field.divisor,
			GoodShare: measured.Distributions[0].Proportion,
			PoorShare: measured.Distributions[2].Proportion,
		})
	}
	return vitals
}

func roundToInt(value float64) int {
	return int(math.Round(value))
}

// roundCLS keeps three decimals, as Lighthouse's report does.
func roundCLS(value float64) float64 {
	return math.Round(value*1000) / 1000
}

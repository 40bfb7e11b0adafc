package performance

import (
	"math"

	"rankline/server/internal/domain"
)

// Metric names a figure of a row.
type Metric string

const (
	MetricClicks      Metric = "clicks"
	MetricImpressions Metric = "impressions"
	MetricCTR         Metric = "ctr"
	MetricPosition    Metric = "position"
)

// Sort orders a list by Metric. The zero value keeps the list's own order.
type Sort struct {
	Metric      Metric
	IsAscending bool
}

// isDefaultOrder reports whether this is Google's order: most clicks first.
func (s Sort) isDefaultOrder() bool {
	return s == Sort{} || s == Sort{Metric: MetricClicks}
}

// getSortKey puts rows that lack the metric last, in both directions.
func (s Sort) getSortKey(metrics domain.Metrics) float64 {
	value, isDefined := float64(metrics.Clicks), true
	switch s.Metric {
	case MetricImpressions:
		value = float64(metrics.Impressions)
	case MetricCTR:
		value, isDefined = metrics.GetCTR()
	case MetricPosition:
		value, isDefined = metrics.Position, metrics.HasPosition()
	}
	switch {
	case !isDefined:
		return math.Inf(1)
	case s.IsAscending:
		return value
	default:
		return -value
	}
}

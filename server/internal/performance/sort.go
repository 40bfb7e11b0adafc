package performance

import (
	"cmp"
	"math"
	"slices"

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

// isDefaultOrder reports whether a rowSet is already in this order.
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

// sortByKey returns a copy of items in ascending order of getKey. compareTie gets
// the indexes of two items with equal keys. Sorting precomputed keys is several
// times faster than a sort that moves whole rows.
func sortByKey[T any](items []T, getKey func(T) float64, compareTie func(a, b int) int) []T {
	type entry struct {
		key   float64
		index int
	}
	entries := make([]entry, len(items))
	for index, item := range items {
		entries[index] = entry{key: getKey(item), index: index}
	}
	slices.SortFunc(entries, func(a, b entry) int {
		if a.key == b.key {
			return compareTie(a.index, b.index)
		}
		return cmp.Compare(a.key, b.key)
	})
	sorted := make([]T, len(items))
	for index, entry := range entries {
		sorted[index] = items[entry.index]
	}
	return sorted
}

package speed

import (
	"cmp"
	"slices"
)

const (
	maxFixCount = 5
	// msPerCLS makes layout shifts comparable with times. From good to poor is
	// 0.15 for CLS and 1,500 ms for LCP, and both have the same weight in the score.
	msPerCLS = 10_000
)

// Fix is a failed Lighthouse audit with its estimated savings.
type Fix struct {
	Title       string  `json:"title"`
	Description string  `json:"description"`
	GuideURL    string  `json:"guideUrl"`
	SavedMs     int     `json:"savedMs"`
	SavedBytes  int     `json:"savedBytes"`
	SavedCLS    float64 `json:"savedCls"`
}

func (f Fix) estimateImpactMs() float64 {
	return float64(f.SavedMs) + f.SavedCLS*msPerCLS
}

// selectTopFixes orders by time saved, then by bytes, and drops fixes that save nothing.
func selectTopFixes(fixes []Fix) []Fix {
	fixes = slices.DeleteFunc(slices.Clone(fixes), func(fix Fix) bool {
		return fix.estimateImpactMs() == 0 && fix.SavedBytes == 0
	})
	slices.SortStableFunc(fixes, func(first, second Fix) int {
		return cmp.Or(
			cmp.Compare(second.estimateImpactMs(), first.estimateImpactMs()),
			cmp.Compare(second.SavedBytes, first.SavedBytes),
		)
	})
	return fixes[:min(len(fixes), maxFixCount)]
}

package google

import (
	"cmp"
	"encoding/json"
	"regexp"
	"strings"

	"google.golang.org/api/pagespeedonline/v5"

	"rankline/server/internal/speed"
)

const minPassingAuditScore = 0.9

// Audit descriptions are Markdown with only links and code spans.
var (
	markdownLink  = regexp.MustCompile(`\[([^\]]+)\]\((https://[^)\s]+)\)`)
	learnMoreLink = regexp.MustCompile(`\s*\[Learn [^\]]+\]\([^)]+\)[^.]*\.?`)
)

// decodeFixes returns the failed audits. Lighthouse 12 has an audit and an
// insight for the same fix, and puts one of them in the group "hidden".
func decodeFixes(report *pagespeedonline.LighthouseResultV5) []speed.Fix {
	var fixes []speed.Fix
	for _, reference := range report.Categories.Performance.AuditRefs {
		audit := report.Audits[reference.Id]
		score, hasScore := audit.Score.(float64)
		if hasScore && score < minPassingAuditScore && reference.Group != "metrics" && reference.Group != "hidden" {
			fixes = append(fixes, decodeFix(audit))
		}
	}
	return fixes
}

func decodeFix(audit pagespeedonline.LighthouseAuditResultV5) speed.Fix {
	var details struct {
		OverallSavingsMs    float64
		OverallSavingsBytes float64
		DebugData           struct{ WastedBytes float64 }
	}
	// An audit without details of this shape has only its metric savings.
	_ = json.Unmarshal(audit.Details, &details)
	savings := cmp.Or(audit.MetricSavings, &pagespeedonline.MetricSavings{})
	fix := speed.Fix{
		Title:       removeMarkdown(audit.Title),
		Description: removeMarkdown(learnMoreLink.ReplaceAllString(audit.Description, "")),
		SavedMs:     roundToInt(cmp.Or(max(savings.LCP, savings.FCP, savings.TBT), details.OverallSavingsMs)),
		SavedBytes:  roundToInt(cmp.Or(details.OverallSavingsBytes, details.DebugData.WastedBytes)),
		SavedCLS:    roundCLS(savings.CLS),
	}
	if links := markdownLink.FindAllStringSubmatch(audit.Description, -1); len(links) > 0 {
		fix.GuideURL = links[len(links)-1][2]
	}
	return fix
}

func removeMarkdown(text string) string {
	return strings.ReplaceAll(markdownLink.ReplaceAllString(text, "$1"), "`", "")
}

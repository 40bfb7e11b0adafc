package mail

import (
	"fmt"
	"math"
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"rankline/server/internal/domain"
)

const missingValue = "—"

// tone holds the light colors, which mail clients need inline, and the CSS
// class of the dark ones.
type tone struct{ Class, Color, Background string }

var (
	accentTone   = tone{"accent", "#4f46e5", "#eef2ff"}
	positiveTone = tone{"positive", "#047857", "#d1fae5"}
	negativeTone = tone{"negative", "#b91c1c", "#fee2e2"}
	warningTone  = tone{"warning", "#92400e", "#fef3c7"}
)

type badge struct {
	Text string
	Tone tone
}

// createCountBadge returns nil if the change rounds to 0%.
func createCountBadge(current, previous float64) *badge {
	switch {
	case current == previous || math.Round(100*(current-previous)/previous) == 0:
		return nil
	case previous == 0:
		return &badge{"new", positiveTone}
	default:
		return createChangeBadge(formatPercentChange(current, previous), current > previous)
	}
}

// createPositionBadge returns nil if a position is missing or the change rounds to 0.
func createPositionBadge(current, previous float64) *badge {
	if current == 0 || previous == 0 || math.Round(10*(current-previous)) == 0 {
		return nil
	}
	return createChangeBadge(formatPosition(math.Abs(current-previous)), current < previous)
}

func createChangeBadge(amount string, isImprovement bool) *badge {
	if isImprovement {
		return &badge{"↑ " + amount, positiveTone}
	}
	return &badge{"↓ " + amount, negativeTone}
}

func formatCount(count float64) string {
	return message.NewPrinter(language.English).Sprintf("%.0f", math.Round(count))
}

func formatPercentChange(current, previous float64) string {
	return formatCount(100*math.Abs(current-previous)/previous) + "%"
}

func formatPosition(position float64) string {
	if position == 0 {
		return missingValue
	}
	return fmt.Sprintf("%.1f", position)
}

func formatCTR(metrics domain.Metrics) string {
	if metrics.Impressions == 0 {
		return missingValue
	}
	return fmt.Sprintf("%.1f%%", 100*float64(metrics.Clicks)/float64(metrics.Impressions))
}

func formatLongDate(date domain.Date) string {
	return date.Time().Format("Monday, January 2")
}

func formatPeriod(period domain.Period) string {
	if period.Start == period.End {
		return formatLongDate(period.End)
	}
	return period.Start.Time().Format("Jan 2") + " – " + period.End.Time().Format("Jan 2")
}

// formatSiteName keeps the scheme of a URL-prefix property, which tells it
// from the domain property of the same site.
func formatSiteName(siteURL string) string {
	for _, prefix := range []string{"sc-domain:", "sc-creator-profile:"} {
		siteURL = strings.TrimPrefix(siteURL, prefix)
	}
	return strings.TrimSuffix(siteURL, "/")
}

package mail

import (
	"cmp"
	"fmt"
	"slices"

	"rankline/server/internal/alert"
)

// content is the input of both templates.
type content struct {
	Subject        string
	Category       badge
	Headline       string
	Introduction   string
	Sections       []section
	NextStep       string
	UnsubscribeURL string
}

type section struct {
	SiteName string
	Period   string
	Figures  []figure
}

type figure struct {
	Label  string
	Value  string
	Change *badge
}

// createContent takes one alert, or several summaries of one type.
func createContent(alerts []alert.Alert) content {
	switch first := alerts[0]; {
	case first.Traffic != nil:
		return createTrafficContent(first)
	case first.Ranking != nil:
		return createRankingContent(first)
	case first.Summary != nil:
		return createSummaryContent(alerts)
	default:
		return createProofLapsedContent()
	}
}

func createTrafficContent(source alert.Alert) content {
	category, verb := badge{"Traffic spike", positiveTone}, "rose"
	if source.Type == alert.TypeDrop {
		category, verb = badge{"Traffic drop", negativeTone}, "fell"
	}
	siteName := formatSiteName(source.SiteURL)
	clicks, average := float64(source.Traffic.Clicks), source.Traffic.AverageClicks
	headline := fmt.Sprintf("Clicks %s %s", verb, formatPercentChange(clicks, average))
	introduction := fmt.Sprintf("%s, compared with the seven days before.", formatLongDate(source.Date))
	if source.Traffic.IsUsual {
		introduction += fmt.Sprintf(" This is usual for a %s.", source.Date.Time().Weekday())
	}
	return content{
		Subject:      headline + " on " + siteName,
		Category:     category,
		Headline:     headline,
		Introduction: introduction,
		Sections: []section{{SiteName: siteName, Figures: []figure{
			{Label: "Clicks", Value: formatCount(clicks), Change: createCountBadge(clicks, average)},
			{Label: "7-day average", Value: formatCount(average)},
		}}},
		NextStep: "Open Rankline to see the pages and queries behind it.",
	}
}

func createRankingContent(source alert.Alert) content {
	siteName, ranking := formatSiteName(source.SiteURL), source.Ranking
	headline := fmt.Sprintf("“%s” reached position 1", ranking.Query)
	return content{
		Subject:      headline + " on " + siteName,
		Category:     badge{"Watchlist", positiveTone},
		Headline:     headline,
		Introduction: fmt.Sprintf("It rose to the top of Google’s results on %s.", formatLongDate(source.Date)),
		Sections: []section{{SiteName: siteName, Figures: []figure{
			{
				Label:  "Average position",
				Value:  formatPosition(ranking.Position),
				Change: createPositionBadge(ranking.Position, ranking.PreviousPosition),
			},
			{Label: "Before", Value: formatPosition(ranking.PreviousPosition)},
		}}},
		NextStep: "Open your watchlist in Rankline to see its history.",
	}
}

func createSummaryContent(alerts []alert.Alert) content {
	name, introduction := "Daily summary", "The latest complete day, compared with the same day a week earlier."
	if alerts[0].Type == alert.TypeWeekly {
		name, introduction = "Weekly digest", "The latest seven complete days, compared with the seven before."
	}
	headline := formatSiteName(alerts[0].SiteURL)
	if len(alerts) > 1 {
		headline = fmt.Sprintf("%d properties", len(alerts))
	}
	sections := make([]section, len(alerts))
	for index, source := range alerts {
		sections[index] = createSummarySection(source)
	}
	slices.SortFunc(sections, func(a, b section) int { return cmp.Compare(a.SiteName, b.SiteName) })
	return content{
		Subject:      name + " for " + headline,
		Category:     badge{name, accentTone},
		Headline:     headline + " in Google Search",
		Introduction: introduction,
		Sections:     sections,
		NextStep:     "Google takes about two days to finish counting. Open Rankline for charts and queries.",
	}
}

func createSummarySection(source alert.Alert) section {
	current := source.Summary.Current
	clicks := figure{Label: "Clicks", Value: formatCount(float64(current.Clicks))}
	impressions := figure{Label: "Impressions", Value: formatCount(float64(current.Impressions))}
	position := figure{Label: "Average position", Value: formatPosition(current.Position)}
	if previous := source.Summary.WeekBefore; previous != nil {
		clicks.Change = createCountBadge(float64(current.Clicks), float64(previous.Clicks))
		impressions.Change = createCountBadge(float64(current.Impressions), float64(previous.Impressions))
		position.Change = createPositionBadge(current.Position, previous.Position)
	}
	return section{
		SiteName: formatSiteName(source.SiteURL),
		Period:   formatPeriod(source.Summary.Period),
		Figures:  []figure{clicks, impressions, {Label: "CTR", Value: formatCTR(current)}, position},
	}
}

// createProofLapsedContent names no property, because one email covers them all.
func createProofLapsedContent() content {
	return content{
		Subject:  "Your Rankline alerts are paused",
		Category: badge{"Alerts paused", warningTone},
		Headline: "Open Rankline to keep your alerts",
		Introduction: "Rankline checks your properties without your phone for up to 14 days. " +
			"After that it needs to confirm that you still have access to them.",
		NextStep: "Opening the app is enough. Checks resume straight away, and cover the days that they missed.",
	}
}

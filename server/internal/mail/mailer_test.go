package mail

import (
	"bytes"
	"io"
	"net/url"
	"testing"

	mailreader "github.com/emersion/go-message/mail"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/alert"
	"rankline/server/internal/domain"
)

type parsedEmail struct {
	header              mailreader.Header
	subject, text, html string
}

func renderEmail(t *testing.T, alerts ...alert.Alert) parsedEmail {
	t.Helper()
	mailer := Mailer{FromAddress: "alerts@rankline.example", PublicURL: url.URL{Scheme: "https", Host: "rankline.example"}}
	message, err := mailer.createMessage(alert.Email{ID: "1", Address: "ana@mail.example", UnsubscribeKey: "k1", Alerts: alerts})
	require.NoError(t, err)
	var encoded bytes.Buffer
	_, err = message.WriteTo(&encoded)
	require.NoError(t, err)

	reader, err := mailreader.CreateReader(&encoded)
	require.NoError(t, err)
	subject, err := reader.Header.Subject()
	require.NoError(t, err)
	return parsedEmail{header: reader.Header, subject: subject, text: readPart(t, reader), html: readPart(t, reader)}
}

func readPart(t *testing.T, reader *mailreader.Reader) string {
	t.Helper()
	part, err := reader.NextPart()
	require.NoError(t, err)
	body, err := io.ReadAll(part.Body)
	require.NoError(t, err)
	return string(body)
}

func createTrafficAlert(alertType alert.Type, clicks int) alert.Alert {
	traffic := alert.Traffic{Clicks: clicks, AverageClicks: 310}
	return alert.Alert{Type: alertType, SiteURL: "sc-domain:bakery.example", Date: "2027-01-09", Traffic: &traffic}
}

func createRankingAlert(query string) alert.Alert {
	ranking := alert.Ranking{Query: query, Position: 1.2, PreviousPosition: 2.8}
	return alert.Alert{Type: alert.TypeReachedOne, SiteURL: "https://bakery.example/", Date: "2027-01-09", Ranking: &ranking}
}

func createDigest(current, weekBefore domain.Metrics) alert.Alert {
	summary := alert.Summary{Period: domain.Period{Start: "2027-01-03", End: "2027-01-09"}, Current: current, WeekBefore: &weekBefore}
	return alert.Alert{Type: alert.TypeWeekly, SiteURL: "sc-domain:bakery.example", Summary: &summary}
}

func TestSubjectNamesTheFindingAndTheProperty(t *testing.T) {
	for expected, source := range map[string]alert.Alert{
		"Clicks fell 40% on bakery.example":                          createTrafficAlert(alert.TypeDrop, 186),
		"Clicks rose 1,000% on bakery.example":                       createTrafficAlert(alert.TypeSpike, 3410),
		"“rye starter” reached position 1 on https://bakery.example": createRankingAlert("rye starter"),
		"Weekly digest for bakery.example":                           createDigest(domain.Metrics{}, domain.Metrics{}),
		"Your Rankline alerts are paused":                            {Type: alert.TypeProofLapsed, SiteURL: "sc-domain:bakery.example"},
	} {
		assert.Equal(t, expected, renderEmail(t, source).subject)
	}
}

func TestEmailNamesTheDaysThatItDescribes(t *testing.T) {
	assert.Contains(t, renderEmail(t, createTrafficAlert(alert.TypeDrop, 186)).text, "Saturday, January 9")
	assert.Contains(t, renderEmail(t, createDigest(domain.Metrics{}, domain.Metrics{})).text, "Jan 3 – Jan 9")
}

func TestSummaryFigures(t *testing.T) {
	current := domain.Metrics{Clicks: 3412, Impressions: 104_000, Position: 8.2}
	previous := domain.Metrics{Clicks: 3046, Impressions: 130_000, Position: 9.4}
	for expected, source := range map[string]alert.Alert{
		"Clicks: 3,412 (↑ 12%)":         createDigest(current, previous),
		"Impressions: 104,000 (↓ 20%)":  createDigest(current, previous),
		"Average position: 8.2 (↑ 1.2)": createDigest(current, previous),
		"Clicks: 3,412":                 createDigest(current, current),
		"Clicks: 3,412 (new)":           createDigest(current, domain.Metrics{}),
		"CTR: —":                        createDigest(domain.Metrics{}, current),
		"Average position: —":           createDigest(domain.Metrics{}, current),
	} {
		assert.Contains(t, renderEmail(t, source).text, expected+"\r\n")
	}
}

func TestMarkupInAQueryStaysText(t *testing.T) {
	email := renderEmail(t, createRankingAlert("<img src=x> & co"))

	assert.NotContains(t, email.html, "<img")
	assert.Contains(t, email.html, "&lt;img src=x&gt; &amp; co")
	assert.Contains(t, email.text, "<img src=x> & co")
}

func TestLineBreakInAQueryAddsNoHeader(t *testing.T) {
	email := renderEmail(t, createRankingAlert("rye\r\nBcc: ben@mail.example"))

	assert.False(t, email.header.Has("Bcc"))
}

func TestEmailOffersOneClickUnsubscription(t *testing.T) {
	const expected = "https://rankline.example/alerts/unsubscribe?key=k1"

	email := renderEmail(t, createRankingAlert("rye starter"))

	assert.Equal(t, "<"+expected+">", email.header.Get("List-Unsubscribe"))
	assert.Equal(t, "List-Unsubscribe=One-Click", email.header.Get("List-Unsubscribe-Post"))
	assert.Contains(t, email.text, expected)
	assert.Contains(t, email.html, `href="`+expected+`"`)
}

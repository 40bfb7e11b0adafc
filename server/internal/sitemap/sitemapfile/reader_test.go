package sitemapfile

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	firstPage   = "https://example.com/a"
	secondPage  = "https://example.com/b?x=1&copy=2"
	twoEntries  = `<url><loc>https://example.com/a</loc></url><url><loc>https://example.com/b?x=1&amp;copy=2</loc></url>`
	plainURLSet = `<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">` + twoEntries + `</urlset>`
)

// Each of these files lists firstPage and secondPage.
var equivalentFiles = map[string]string{
	"urlset":            plainURLSet,
	"gzipped urlset":    gzipText(plainURLSet),
	"no namespace":      `<urlset>` + twoEntries + `</urlset>`,
	"leading output":    "\ufeff\n\ufeff \r\n" + `<?xml version="1.0"?><?xml-stylesheet href="a.xsl"?><!-- plugin -->` + plainURLSet,
	"trailing output":   plainURLSet + "<!-- cached -- 0.2 s --><script>1 < 2</script>\x00",
	"wrong declaration": `<?xml version="1.0" encoding="utf-16"?>` + plainURLSet,
	"UTF-16":            "\xff\xfe" + strings.Join(strings.Split(plainURLSet, ""), "\x00") + "\x00",
	"repeated page":     `<urlset>` + twoEntries + `<url><loc>https://EXAMPLE.com/%61#top</loc></url></urlset>`,
	"prefixed namespace": `<s:urlset xmlns:s="http://www.google.com/schemas/sitemap/0.84">
		<s:url><s:loc>https://example.com/a</s:loc></s:url>
		<s:url><s:loc>https://example.com/b?x=1&#038;copy=2</s:loc></s:url></s:urlset>`,
	"CDATA and unescaped ampersand": `<urlset><url><loc>
		<![CDATA[https://example.com/a]]>
		</loc></url><url><loc>https://example.com/b?x=1&copy=2</loc></url></urlset>`,
	"extensions": `<urlset xmlns:image="urn:image"><url>
		<image:image><image:loc>https://example.com/a.jpg</image:loc><image:title>A&nbsp;B</image:title></image:image>
		<loc>https://example.com/a</loc><xhtml:link rel="alternate" hreflang="de" href="https://example.com/de"/></url>
		<url><image:loc>https://example.com/b.jpg</image:loc><loc>https://example.com/b?x=1&amp;copy=2</loc></url>
		<!-- <url><loc>https://example.com/draft</loc></url> --></urlset>`,
	"RSS": `<rss version="2.0" xmlns:atom="http://www.w3.org/2005/Atom"><channel><link>https://example.com/</link>
		<image><link>https://example.com/logo</link></image>
		<item><atom:link href="https://example.com/feed"/><link>https://example.com/a</link></item>
		<item><description><![CDATA[One<br>two]]></description><link>https://example.com/b?x=1&amp;copy=2</link></item></channel></rss>`,
	"Atom": `<feed xmlns="http://www.w3.org/2005/Atom"><link href="https://example.com/"/>
		<entry><link rel="replies" href="https://example.com/comments"/><link rel="alternate" href="https://example.com/a"/></entry>
		<entry><source><link href="https://other.test/"/></source><link href="https://example.com/b?x=1&amp;copy=2"/></entry></feed>`,
	"HTML element names": `<rss><channel><title/><script><![CDATA[</script>]]></script>
		<item><title><![CDATA[The </title> tag]]></title><link>https://example.com/a</link></item>
		<item><plaintext/><link>https://example.com/b?x=1&#x26;copy=2</link></item></channel></rss>`,
	"processing instruction": `<urlset><?note a > b <url><loc>https://example.com/draft</loc></url> ?>` +
		twoEntries + `</urlset>`,
	"document type":     `<!DOCTYPE urlset [<!ELEMENT url (loc)><!ELEMENT loc (#PCDATA)>]>` + plainURLSet,
	"text":              firstPage + "\n" + secondPage,
	"gzipped text":      gzipText(firstPage + "\n" + secondPage + "\n"),
	"text from Windows": "\ufeff" + firstPage + " \r\n\r\n\t" + secondPage + "\r\n",
	"text with CR":      firstPage + "\r" + secondPage + "\r",
}

func gzipText(content string) string {
	var compressed bytes.Buffer
	writer, _ := gzip.NewWriterLevel(&compressed, gzip.BestSpeed)
	_, _ = writer.Write([]byte(content))
	_ = writer.Close()
	return compressed.String()
}

func buildURLList(urlCount int) string {
	var content []byte
	for index := range urlCount {
		content = fmt.Appendf(content, "https://example.com/%d\n", index)
	}
	return string(content)
}

func readDocument(t *testing.T, content string) Document {
	t.Helper()
	document, err := Read(strings.NewReader(content))
	require.NoError(t, err)
	return document
}

func listAddresses(document Document) []string {
	var addresses []string
	for _, pageURL := range document.URLs {
		addresses = append(addresses, pageURL.Address)
	}
	return addresses
}

func TestReadFindsThePagesOfEveryFormat(t *testing.T) {
	for name, content := range equivalentFiles {
		t.Run(name, func(t *testing.T) {
			document := readDocument(t, content)

			assert.Equal(t, []string{firstPage, secondPage}, listAddresses(document))
			assert.False(t, document.IsIndex)
			assert.Zero(t, document.InvalidURLCount)
		})
	}
}

func TestReadFindsTheChildrenOfAnIndex(t *testing.T) {
	document := readDocument(t, `<sitemapindex><sitemap><loc>https://example.com/posts.xml</loc></sitemap></sitemapindex>`)

	assert.True(t, document.IsIndex)
	assert.Equal(t, []string{"https://example.com/posts.xml"}, listAddresses(document))
}

func TestReadAcceptsASitemapWithoutEntries(t *testing.T) {
	assert.Equal(t, Document{}, readDocument(t, `<urlset/>`))
}

func TestReadCountsInvalidEntriesAndKeepsTheRest(t *testing.T) {
	document := readDocument(t, `<urlset><url><loc>/relative</loc></url><url/>`+twoEntries+`</urlset>`)

	assert.Len(t, document.URLs, 2)
	assert.Equal(t, 2, document.InvalidURLCount)
}

func TestReadDecodesNoReferenceInCDATA(t *testing.T) {
	document := readDocument(t, `<urlset><url><loc><![CDATA[https://example.com/?a&amp;b]]></loc></url></urlset>`)

	assert.Equal(t, []string{"https://example.com/?a&amp;b"}, listAddresses(document))
}

func TestReadRefusesALinkWhoseCDATAEndsInALaterEntry(t *testing.T) {
	_, err := Read(strings.NewReader(`<urlset><url><loc><![CDATA[https://example.com/c</loc></url>` + twoEntries +
		`<url><loc><![CDATA[https://example.com/d]]></loc></url></urlset>`))

	assert.Equal(t, Failure{Reason: ReasonMalformed}, err)
}

func TestReadDecodesNoHTMLEntityInAnAtomLink(t *testing.T) {
	document := readDocument(t, `<feed><entry><link href="https://example.com/?a&reg_id=1"/></entry></feed>`)

	assert.Equal(t, []string{"https://example.com/?a&reg_id=1"}, listAddresses(document))
}

func TestReadAcceptsFiftyThousandURLs(t *testing.T) {
	assert.Len(t, readDocument(t, buildURLList(50_000)).URLs, 50_000)
}

func TestReadNamesTheReasonForARefusal(t *testing.T) {
	for name, testCase := range map[string]struct {
		content  string
		expected Reason
	}{
		"empty file":     {" \n", ReasonNotSitemap},
		"web page":       {"<!DOCTYPE html><html><body>Not found", ReasonNotSitemap},
		"robots.txt":     {"User-agent: *\nSitemap: https://example.com/sitemap.xml", ReasonNotSitemap},
		"one long line":  {strings.Repeat("x", 100_000), ReasonNotSitemap},
		"truncated XML":  {`<urlset>` + twoEntries, ReasonMalformed},
		"truncated gzip": {gzipText(buildURLList(1000))[:500], ReasonMalformed},
		"stray end tag":  {`<urlset>` + twoEntries + `</url>` + twoEntries + `</urlset>`, ReasonMalformed},
		"unclosed entry": {`<urlset><url><loc>https://example.com/c</loc>` + twoEntries + `</urlset>`, ReasonMalformed},
		"deep nesting":   {`<urlset>` + strings.Repeat("<a>", 2000) + strings.Repeat("</a>", 2000) + `</urlset>`, ReasonMalformed},
		"3 MB token":     {`<urlset note="` + strings.Repeat("x", 3<<20) + `"/>`, ReasonNotSitemap},
		"space in tags":  {`<urlset>< url><loc>https://example.com/c</loc></ url>` + twoEntries + `</urlset>`, ReasonMalformed},
		"unclosed <?":    {`<urlset><?note <url><loc>https://example.com/c</loc>` + twoEntries + `</urlset>`, ReasonMalformed},
		"unclosed CDATA": {`<urlset>` + twoEntries + `<url><loc><![CDATA[https://example.com/c</loc></url></urlset>`, ReasonMalformed},
		"unclosed quote": {`<urlset><url note="a><loc>https://example.com/c</loc></url><url note=b"></url></urlset>`, ReasonMalformed},
		"cut end tag":    {`<urlset><url><loc>https://example.com/c</loc></` + twoEntries + `</urlset>`, ReasonMalformed},
		"relative URLs":  {`<urlset><url><loc>/about/</loc></url></urlset>`, ReasonInvalidURLs},
		"50,001 URLs":    {buildURLList(50_001), ReasonTooManyURLs},
		"51 MB unpacked": {strings.Repeat(gzipText(strings.Repeat(strings.Repeat("x", 4095)+"\n", 256)), 51), ReasonFileTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := Read(strings.NewReader(testCase.content))

			assert.Equal(t, Failure{Reason: testCase.expected}, err)
		})
	}
}

func FuzzRead(f *testing.F) {
	for _, content := range equivalentFiles {
		f.Add(content)
	}
	f.Fuzz(func(t *testing.T, content string) {
		document, _ := Read(strings.NewReader(content))
		if len(document.URLs) == 0 {
			t.Skip()
		}
		addresses := listAddresses(document)

		assert.Equal(t, addresses, listAddresses(readDocument(t, strings.Join(addresses, "\n"))))
	})
}

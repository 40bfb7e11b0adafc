package sitemapfile

import (
	"io"
	"strings"

	"golang.org/x/net/html"
)

// xmlFormat locates the URLs in one kind of document. The root has depth 1.
type xmlFormat struct {
	entryName  string
	entryDepth int
	// linkName is the child of an entry that holds the URL.
	linkName string
	hasHref  bool
	isIndex  bool
}

var xmlFormatsByRoot = map[string]xmlFormat{
	"urlset":       {entryName: "url", entryDepth: 2, linkName: "loc"},
	"sitemapindex": {entryName: "sitemap", entryDepth: 2, linkName: "loc", isIndex: true},
	"rss":          {entryName: "item", entryDepth: 3, linkName: "link"},
	"feed":         {entryName: "entry", entryDepth: 2, linkName: "link", hasHref: true},
}

// readXML stops at the end of the root element, because caching plugins and
// hosts append comments and scripts after it.
func readXML(text io.Reader, builder *documentBuilder) error {
	reader := newXMLReader(text)
	format, isKnown := reader.readFormat()
	if !isKnown {
		return Failure{Reason: ReasonNotSitemap}
	}
	builder.IsIndex = format.isIndex
	return reader.visitContent(func(token html.Token) error {
		if token.Type != html.StartTagToken || reader.getDepth() != format.entryDepth || getLocalName(token) != format.entryName {
			return nil
		}
		rawURL, err := reader.readEntryURL(token, format)
		if err != nil {
			return err
		}
		return builder.addURL(rawURL)
	})
}

func (r *xmlReader) readFormat() (format xmlFormat, isKnown bool) {
	for {
		token, err := r.readToken()
		if err != nil {
			return xmlFormat{}, false
		}
		if token.Type == html.StartTagToken {
			format, isKnown = xmlFormatsByRoot[getLocalName(token)]
			return format, isKnown
		}
	}
}

// readEntryURL returns the entry's first link, or "" without one. The link must
// share the entry's prefix, which excludes image:loc and atom:link.
func (r *xmlReader) readEntryURL(entry html.Token, format xmlFormat) (string, error) {
	linkName := strings.TrimSuffix(entry.Data, format.entryName) + format.linkName
	var rawURL string
	err := r.visitContent(func(token html.Token) (err error) {
		if token.Type != html.StartTagToken || rawURL != "" || r.getDepth() != format.entryDepth+1 || token.Data != linkName {
			return nil
		}
		if format.hasHref {
			rawURL = getPageHref(token)
			return nil
		}
		rawURL, err = r.readElementText()
		return err
	})
	return rawURL, err
}

func getLocalName(tag html.Token) string {
	if _, localName, hasPrefix := strings.Cut(tag.Data, ":"); hasPrefix {
		return localName
	}
	return tag.Data
}

// getPageHref returns "" for an Atom link to anything but the entry's page.
func getPageHref(link html.Token) string {
	var href string
	for _, attribute := range link.Attr {
		if attribute.Key == "rel" && attribute.Val != "alternate" {
			return ""
		}
		if attribute.Key == "href" {
			href = attribute.Val
		}
	}
	return href
}

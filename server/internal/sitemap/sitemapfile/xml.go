package sitemapfile

import (
	"encoding/xml"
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
	return reader.visitContent(func(token xmlToken) error {
		if token.kind != html.StartTagToken || reader.getDepth() != format.entryDepth || getLocalName(token) != format.entryName {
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
		if token.kind == html.StartTagToken {
			format, isKnown = xmlFormatsByRoot[getLocalName(token)]
			return format, isKnown
		}
	}
}

// readEntryURL returns the entry's first link, or "" without one. The link must
// share the entry's prefix, which excludes image:loc and atom:link.
func (r *xmlReader) readEntryURL(entry xmlToken, format xmlFormat) (string, error) {
	linkName := strings.TrimSuffix(entry.name, format.entryName) + format.linkName
	var rawURL string
	err := r.visitContent(func(token xmlToken) (err error) {
		if token.kind != html.StartTagToken || rawURL != "" || r.getDepth() != format.entryDepth+1 || token.name != linkName {
			return nil
		}
		if format.hasHref {
			rawURL, err = parsePageHref(token)
			return err
		}
		rawURL, err = r.readElementText()
		return err
	})
	return rawURL, err
}

func getLocalName(tag xmlToken) string {
	if _, localName, hasPrefix := strings.Cut(tag.name, ":"); hasPrefix {
		return localName
	}
	return tag.name
}

// parsePageHref returns "" for an Atom link to anything but the entry's page.
// The tokenizer's attribute values would have HTML's entities decoded.
func parsePageHref(link xmlToken) (string, error) {
	decoder := xml.NewDecoder(strings.NewReader(link.source))
	decoder.Strict = false
	token, err := decoder.RawToken()
	element, _ := token.(xml.StartElement)
	var href string
	for _, attribute := range element.Attr {
		if attribute.Name.Local == "rel" && attribute.Value != "alternate" {
			return "", nil
		}
		if attribute.Name.Local == "href" {
			href = attribute.Value
		}
	}
	return href, err
}

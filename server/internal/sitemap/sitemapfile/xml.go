package sitemapfile

import (
	"encoding/xml"
	"io"
	"strings"
)

// These limits bound memory. Without them, 50 MB of nested elements or of
// attributes would decode to gigabytes.
const (
	maxXMLDepth   = 1000
	maxTokenBytes = 2 << 20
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

type xmlReader struct {
	decoder *xml.Decoder
	// input is the decoder's source. Its limit restarts with each token.
	input        *io.LimitedReader
	openElements []xml.Name
}

// readXML stops at the end of the root element, because caching plugins and
// hosts append comments and scripts after it.
func readXML(text io.Reader, builder *documentBuilder) error {
	input := &io.LimitedReader{R: text}
	decoder := xml.NewDecoder(input)
	// Generators leave "&" unescaped in URLs and use HTML entities in titles.
	decoder.Strict = false
	// text is already UTF-8, whichever encoding the XML declaration names.
	decoder.CharsetReader = func(_ string, source io.Reader) (io.Reader, error) { return source, nil }
	reader := xmlReader{decoder: decoder, input: input}

	format, isKnown := reader.readFormat()
	if !isKnown {
		return Failure{Reason: ReasonNotSitemap}
	}
	builder.IsIndex = format.isIndex
	return reader.visitContent(func(token xml.Token) error {
		entry, isStart := token.(xml.StartElement)
		if !isStart || reader.getDepth() != format.entryDepth || entry.Name.Local != format.entryName {
			return nil
		}
		rawURL, err := reader.readEntryURL(entry, format)
		if err != nil {
			return err
		}
		if hasUnclosedCDATA(rawURL) {
			return Failure{Reason: ReasonMalformed}
		}
		return builder.addURL(rawURL)
	})
}

// hasUnclosedCDATA reports a section that ran on to the "]]>" of a later link.
// The XML is then well-formed, but the entries between the two are lost.
func hasUnclosedCDATA(linkText string) bool {
	return strings.Contains(linkText, "<![CDATA[") && strings.Contains(linkText, "</")
}

func (r *xmlReader) readFormat() (format xmlFormat, isKnown bool) {
	for {
		token, err := r.readToken()
		if err != nil {
			return xmlFormat{}, false
		}
		if root, isStart := token.(xml.StartElement); isStart {
			format, isKnown = xmlFormatsByRoot[root.Name.Local]
			return format, isKnown
		}
	}
}

// readEntryURL returns the entry's first link, or "" without one. The link must
// share the entry's prefix, which excludes image:loc and atom:link.
func (r *xmlReader) readEntryURL(entry xml.StartElement, format xmlFormat) (string, error) {
	linkName := xml.Name{Space: entry.Name.Space, Local: format.linkName}
	var rawURL string
	err := r.visitContent(func(token xml.Token) (err error) {
		link, isStart := token.(xml.StartElement)
		if !isStart || rawURL != "" || r.getDepth() != format.entryDepth+1 || link.Name != linkName {
			return nil
		}
		if format.hasHref {
			rawURL = getPageHref(link)
			return nil
		}
		rawURL, err = r.readElementText()
		return err
	})
	return rawURL, err
}

func (r *xmlReader) readElementText() (string, error) {
	var text strings.Builder
	err := r.visitContent(func(token xml.Token) error {
		if characters, isText := token.(xml.CharData); isText {
			text.Write(characters)
		}
		return nil
	})
	return text.String(), err
}

// visitContent passes each token to visit until the current element ends.
func (r *xmlReader) visitContent(visit func(xml.Token) error) error {
	for elementDepth := r.getDepth(); r.getDepth() >= elementDepth; {
		token, err := r.readToken()
		if err != nil {
			return err
		}
		if err := visit(token); err != nil {
			return err
		}
	}
	return nil
}

// readToken matches tags itself. The non-strict decoder would invent missing
// end tags, and thereby drop entries without an error.
func (r *xmlReader) readToken() (xml.Token, error) {
	r.input.N = maxTokenBytes
	token, err := r.decoder.RawToken()
	depth := r.getDepth()
	switch element := token.(type) {
	case xml.StartElement:
		if depth == maxXMLDepth {
			return nil, Failure{Reason: ReasonMalformed}
		}
		r.openElements = append(r.openElements, element.Name)
	case xml.EndElement:
		if depth == 0 || r.openElements[depth-1] != element.Name {
			return nil, Failure{Reason: ReasonMalformed}
		}
		r.openElements = r.openElements[:depth-1]
	}
	return token, err
}

func (r *xmlReader) getDepth() int {
	return len(r.openElements)
}

// getPageHref returns "" for an Atom link to anything but the entry's page.
func getPageHref(link xml.StartElement) string {
	var href string
	for _, attribute := range link.Attr {
		if attribute.Name.Local == "rel" && attribute.Value != "alternate" {
			return ""
		}
		if attribute.Name.Local == "href" {
			href = attribute.Value
		}
	}
	return href
}

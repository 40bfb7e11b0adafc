package sitemapfile

import (
	"io"
	"regexp"
	"strings"

	"golang.org/x/net/html"
)

// These limits bound memory and time. Without them, 50 MB of nested elements or
// of attributes would decode to gigabytes.
const (
	maxXMLDepth       = 1000
	maxAttributeCount = 100
	maxTokenBytes     = 2 << 20
)

// characterReferences leaves out HTML's entities, because generators leave the
// "&" of a query such as ?a=1&copy=2 unescaped.
var characterReferences = regexp.MustCompile(`&(?:amp|lt|gt|quot|apos|#[0-9]+|#x[0-9A-Fa-f]+);`)

// xmlReader tokenizes with the HTML package, which is twice as fast as
// encoding/xml. A tag's Data is its name in lower case, with its prefix.
type xmlReader struct {
	tokenizer    *html.Tokenizer
	openElements []string
	// isSelfClosing reports that the last open element has no end tag in the input.
	isSelfClosing bool
}

func newXMLReader(text io.Reader) *xmlReader {
	tokenizer := html.NewTokenizer(text)
	tokenizer.AllowCDATA(true)
	tokenizer.SetMaxBuf(maxTokenBytes)
	return &xmlReader{tokenizer: tokenizer}
}

// readToken returns a self-closing tag as a start tag and an end tag. Tokens
// other than tags have only their Type.
func (r *xmlReader) readToken() (html.Token, error) {
	if r.isSelfClosing {
		r.isSelfClosing = false
		return r.closeElement(html.Token{Type: html.EndTagToken, Data: r.openElements[r.getDepth()-1]})
	}
	switch tokenType := r.tokenizer.Next(); tokenType {
	case html.ErrorToken:
		return html.Token{}, r.tokenizer.Err()
	case html.StartTagToken, html.SelfClosingTagToken:
		// Unlike in HTML, elements such as title can hold markup.
		r.tokenizer.NextIsNotRawText()
		return r.openElement(r.tokenizer.Token())
	case html.EndTagToken:
		return r.closeElement(r.tokenizer.Token())
	default:
		return html.Token{Type: tokenType}, nil
	}
}

func (r *xmlReader) openElement(tag html.Token) (html.Token, error) {
	if r.getDepth() == maxXMLDepth || len(tag.Attr) > maxAttributeCount {
		return html.Token{}, Failure{Reason: ReasonMalformed}
	}
	r.openElements = append(r.openElements, tag.Data)
	r.isSelfClosing = tag.Type == html.SelfClosingTagToken
	tag.Type = html.StartTagToken
	return tag, nil
}

// closeElement refuses an unmatched tag, which could drop entries without an error.
func (r *xmlReader) closeElement(tag html.Token) (html.Token, error) {
	depth := r.getDepth()
	if depth == 0 || r.openElements[depth-1] != tag.Data {
		return html.Token{}, Failure{Reason: ReasonMalformed}
	}
	r.openElements = r.openElements[:depth-1]
	return tag, nil
}

func (r *xmlReader) getDepth() int {
	return len(r.openElements)
}

// visitContent passes each token to visit until the current element ends.
func (r *xmlReader) visitContent(visit func(html.Token) error) error {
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

func (r *xmlReader) readElementText() (string, error) {
	var text strings.Builder
	err := r.visitContent(func(token html.Token) error {
		if token.Type == html.TextToken {
			text.WriteString(decodeText(string(r.tokenizer.Raw())))
		}
		return nil
	})
	return text.String(), err
}

func decodeText(rawText string) string {
	if content, isCDATA := strings.CutPrefix(rawText, "<![CDATA["); isCDATA {
		return strings.TrimSuffix(content, "]]>")
	}
	if !strings.Contains(rawText, "&") {
		return rawText
	}
	return characterReferences.ReplaceAllStringFunc(rawText, html.UnescapeString)
}

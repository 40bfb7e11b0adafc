package sitemapfile

import (
	"bytes"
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

const whitespace = " \t\r\n"

// characterReferences leaves out HTML's entities, because generators leave the
// "&" of a query such as ?a=1&copy=2 unescaped.
var characterReferences = regexp.MustCompile(`&(?:amp|lt|gt|quot|apos|#[0-9]+|#x[0-9A-Fa-f]+);`)

// xmlToken has a name and source only if it is a start tag.
type xmlToken struct {
	kind html.TokenType
	// name includes the namespace prefix.
	name   string
	source string
}

// xmlReader finds tokens with the HTML tokenizer, which is twice as fast as
// encoding/xml, and applies XML's rules for names, nesting and references itself.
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

// readToken returns a self-closing tag as a start tag and an end tag.
func (r *xmlReader) readToken() (xmlToken, error) {
	if r.isSelfClosing {
		r.isSelfClosing = false
		return r.closeElement(), nil
	}
	switch kind := r.tokenizer.Next(); kind {
	case html.ErrorToken:
		return xmlToken{}, r.tokenizer.Err()
	case html.StartTagToken, html.SelfClosingTagToken:
		r.isSelfClosing = kind == html.SelfClosingTagToken
		return r.readStartTag()
	case html.EndTagToken:
		return r.readEndTag()
	case html.CommentToken:
		return r.readComment()
	default:
		return xmlToken{kind: kind}, nil
	}
}

// readStartTag refuses a tag that contains another, which an unclosed quote
// causes and which would drop entries without an error.
func (r *xmlReader) readStartTag() (xmlToken, error) {
	source := string(r.tokenizer.Raw())
	if strings.Count(source, "<") > 1 || r.getDepth() == maxXMLDepth || r.hasTooManyAttributes() {
		return xmlToken{}, Failure{Reason: ReasonMalformed}
	}
	// Unlike in HTML, elements such as title can hold markup.
	r.tokenizer.NextIsNotRawText()
	name := source[len("<"):strings.IndexAny(source, whitespace+"/>")]
	r.openElements = append(r.openElements, name)
	return xmlToken{kind: html.StartTagToken, name: name, source: source}, nil
}

func (r *xmlReader) hasTooManyAttributes() bool {
	for range maxAttributeCount {
		if _, _, hasMore := r.tokenizer.TagAttr(); !hasMore {
			return false
		}
	}
	return true
}

func (r *xmlReader) readEndTag() (xmlToken, error) {
	name := bytes.TrimRight(r.tokenizer.Raw()[len("</"):], whitespace+">")
	if depth := r.getDepth(); depth == 0 || r.openElements[depth-1] != string(name) {
		return xmlToken{}, Failure{Reason: ReasonMalformed}
	}
	return r.closeElement(), nil
}

// readComment refuses an end tag that is cut short, which the tokenizer takes
// for a comment that includes the next tag.
func (r *xmlReader) readComment() (xmlToken, error) {
	if content, isEndTag := bytes.CutPrefix(r.tokenizer.Raw(), []byte("</")); isEndTag && bytes.ContainsRune(content, '<') {
		return xmlToken{}, Failure{Reason: ReasonMalformed}
	}
	return xmlToken{kind: html.CommentToken}, nil
}

func (r *xmlReader) closeElement() xmlToken {
	r.openElements = r.openElements[:r.getDepth()-1]
	return xmlToken{kind: html.EndTagToken}
}

func (r *xmlReader) getDepth() int {
	return len(r.openElements)
}

// visitContent passes each token to visit until the current element ends.
func (r *xmlReader) visitContent(visit func(xmlToken) error) error {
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
	err := r.visitContent(func(token xmlToken) error {
		if token.kind == html.TextToken {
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

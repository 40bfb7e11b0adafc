// Package pageurl normalizes page URLs, so that a sitemap entry, a report row
// and an inspection of one page compare equal, and tests them against a property.
package pageurl

import (
	"crypto/sha256"
	"encoding/binary"
	"errors"
	"net/url"
	"strings"
	"unicode"

	"golang.org/x/net/idna"
)

// maxLength is the sitemap protocol's limit on a percent-encoded URL.
const maxLength = 2048

// ErrInvalid never quotes the URL, because errors reach the log.
var ErrInvalid = errors.New("must be an absolute http or https URL of at most 2048 characters")

var (
	defaultPorts = map[string]string{"http": "80", "https": "443"}
	// Unlike idna.Lookup, this profile accepts hosts such as my_blog.example.com, as browsers do.
	hostProfile = idna.New(idna.MapForLookup(), idna.StrictDomainName(false), idna.CheckHyphens(false))
)

// URL is an absolute http or https URL without credentials or a fragment.
type URL struct {
	// Address is the URL as a browser requests it. It keeps the original escapes.
	Address string
	// Key is equal for all spellings of the URL. It is percent-decoded as far as
	// that keeps the URL's structure, and is always valid UTF-8.
	Key string

	hostname string
}

// origin is the scheme and authority of a URL, as written and normalized.
type origin struct {
	scheme, authority string
	address, hostname string
}

// Parser normalizes an origin once for consecutive URLs that share it. Its zero
// value is ready to use.
type Parser struct {
	lastOrigin origin
}

// Parse normalizes rawURL, or returns ErrInvalid.
func Parse(rawURL string) (URL, error) {
	return new(Parser).Parse(rawURL)
}

// Parse gives the same result as the function Parse.
func (p *Parser) Parse(rawURL string) (URL, error) {
	text, _, _ := strings.Cut(strings.TrimFunc(rawURL, isInvisible), "#")
	scheme, remainder, _ := strings.Cut(text, "://")
	scheme = strings.ToLower(scheme)
	if defaultPorts[scheme] == "" || len(text) > maxLength || strings.ContainsFunc(text, isForbidden) {
		return URL{}, ErrInvalid
	}

	// url.Parse rejects paths that Google indexes, such as /50%, so it sees only the origin.
	remainder, query, _ := strings.Cut(remainder, "?")
	authority, path, _ := strings.Cut(remainder, "/")
	if scheme != p.lastOrigin.scheme || authority != p.lastOrigin.authority {
		parsed, err := parseOrigin(scheme, authority)
		if err != nil {
			return URL{}, err
		}
		p.lastOrigin = parsed
	}
	target := removeDotSegments("/" + path)
	if query != "" {
		target += "?" + query
	}

	address := p.lastOrigin.address + escapeUnsafeBytes(target)
	if len(address) > maxLength {
		return URL{}, ErrInvalid
	}
	return URL{Address: address, Key: decodeEscapes(address), hostname: p.lastOrigin.hostname}, nil
}

// Hash identifies the URL in storage. Among a million URLs, the probability of
// any collision is 3e-8.
func (u URL) Hash() int64 {
	digest := sha256.Sum256([]byte(u.Key))
	return int64(binary.BigEndian.Uint64(digest[:]))
}

// GetHostname returns the ASCII host without its port. An IPv6 address keeps its brackets.
func (u URL) GetHostname() string {
	return u.hostname
}

// GetSearchText returns the form of the URL in which ToSearchText's result is found.
func (u URL) GetSearchText() string {
	return strings.ToLower(u.Key)
}

// ToSearchText converts a URL, or a typed part of one, so that a substring
// search ignores letter case and percent-encoding.
func ToSearchText(text string) string {
	if parsed, err := Parse(text); err == nil {
		return parsed.GetSearchText()
	}
	return strings.ToLower(decodeEscapes(escapeUnsafeBytes(strings.TrimSpace(text))))
}

func parseOrigin(scheme, authority string) (origin, error) {
	parsed, err := url.Parse(scheme + "://" + authority)
	if err != nil {
		return origin{}, ErrInvalid
	}
	hostname, err := normalizeHostname(parsed.Hostname())
	if err != nil {
		return origin{}, err
	}
	if strings.Contains(hostname, ":") {
		hostname = "[" + hostname + "]"
	}
	address := scheme + "://" + hostname
	if port := parsed.Port(); port != "" && port != defaultPorts[scheme] {
		address += ":" + port
	}
	return origin{scheme: scheme, authority: authority, address: address, hostname: hostname}, nil
}

func normalizeHostname(hostname string) (string, error) {
	asciiHostname, err := hostProfile.ToASCII(hostname)
	asciiHostname = strings.TrimRight(asciiHostname, ".")
	if err != nil || asciiHostname == "" || strings.ContainsFunc(asciiHostname, isForbiddenInHost) {
		return "", ErrInvalid
	}
	return asciiHostname, nil
}

func removeDotSegments(path string) string {
	decodedPath := strings.ReplaceAll(strings.ReplaceAll(path, "%2e", "."), "%2E", ".")
	if !strings.Contains(decodedPath, "/.") {
		return path
	}
	return new(url.URL).ResolveReference(&url.URL{Path: decodedPath}).Path
}

func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}

// The replacement character stands for bytes that were not valid UTF-8.
func isForbidden(character rune) bool {
	return unicode.IsControl(character) || character == unicode.ReplacementChar
}

func isForbiddenInHost(character rune) bool {
	return !strings.ContainsRune("abcdefghijklmnopqrstuvwxyz0123456789.-_:", character)
}

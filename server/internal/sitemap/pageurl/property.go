package pageurl

import (
	"errors"
	"strings"
	"unicode"
)

const domainPropertyPrefix = "sc-domain:"

// ErrNotWebsite is returned for a property without pages, such as a creator profile.
var ErrNotWebsite = errors.New("siteUrl must be a domain or URL-prefix property")

// Property is the set of URLs that a Search Console property covers.
// Exactly one of its fields is set.
type Property struct {
	domain    string
	keyPrefix string
}

// ParseProperty parses a siteUrl as Google lists it, or returns ErrNotWebsite.
func ParseProperty(siteURL string) (Property, error) {
	siteURL = strings.Map(dropBidiControl, siteURL)
	if hostname, isDomain := strings.CutPrefix(siteURL, domainPropertyPrefix); isDomain {
		domain, err := normalizeHostname(hostname)
		if err != nil {
			return Property{}, ErrNotWebsite
		}
		return Property{domain: domain}, nil
	}
	prefix, err := Parse(siteURL)
	if err != nil {
		return Property{}, ErrNotWebsite
	}
	return Property{keyPrefix: prefix.Key}, nil
}

// Contains reports whether page is inside the property. A domain property
// covers both schemes, every port and every subdomain.
func (p Property) Contains(page URL) bool {
	if p.domain == "" {
		return strings.HasPrefix(page.Key, p.keyPrefix)
	}
	return page.hostname == p.domain || strings.HasSuffix(page.hostname, "."+p.domain)
}

// Google wraps right-to-left hosts in bidirectional control characters.
func dropBidiControl(character rune) rune {
	if unicode.Is(unicode.Bidi_Control, character) {
		return -1
	}
	return character
}

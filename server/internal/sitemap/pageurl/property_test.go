package pageurl_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/sitemap/pageurl"
)

func TestPropertyContains(t *testing.T) {
	for _, testCase := range []struct {
		siteURL, pageURL string
		expected         bool
	}{
		{"sc-domain:example.com", "http://blog.example.com/a", true},
		{"sc-domain:example.com", "https://example.com/team/@ana", true},
		{"sc-domain:example.com", " HTTPS://Example.com/a ", true},
		{"sc-domain:example.com", "https://notexample.com/", false},
		{"sc-domain:example.com", "https://example.com.other.test/", false},
		{"sc-domain:example.com", "https://example.com@other.test/", false},
		{"sc-domain:xn--bcher-kva.example", "https://www.bücher.example/", true},
		{"https://example.com/blog/", "https://example.com/blog/a", true},
		{"https://example.com/blog/", "https://example.com/blogger", false},
		{"https://example.com/blog/", "http://example.com/blog/a", false},
		{"https://example.com/blog/", "https://example.com/blog/../a", false},
		{"https://example.com/blog/", "https://example.com/blog/%2e%2e/a", false},
		{"https://example.com/", "https://example.com", true},
		{"https://example.com/", "https://www.example.com/a", false},
		{"https://example.com/", "https://example.com:8443/a", false},
		{"https://example.com/café/", "https://example.com/caf%C3%A9/menu", true},
		{"https://bücher.example/", "https://xn--bcher-kva.example/a", true},
		{"https://\u202bمثال.example\u202c/", "https://xn--mgbh0fb.example/a", true},
	} {
		property, err := pageurl.ParseProperty(testCase.siteURL)
		require.NoError(t, err)
		assert.Equal(t, testCase.expected, property.Contains(parseURL(t, testCase.pageURL)), testCase)
	}
}

func TestCreatorProfileIsNotAWebsite(t *testing.T) {
	_, err := pageurl.ParseProperty("sc-creator-profile:instagram.com/ana")
	assert.ErrorIs(t, err, pageurl.ErrNotWebsite)
}

package pageurl_test

import (
	"fmt"
	"math/rand/v2"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/sitemap/pageurl"
)

func parseURL(t *testing.T, rawURL string) pageurl.URL {
	t.Helper()
	parsed, err := pageurl.Parse(rawURL)
	require.NoError(t, err, rawURL)
	return parsed
}

func TestParseReturnsTheAddressThatABrowserRequests(t *testing.T) {
	for rawURL, expected := range map[string]string{
		" HTTPS://Example.com:443/A#top\u200b": "https://example.com/A",
		"http://example.com.:8080?q=1":         "http://example.com:8080/?q=1",
		"https://bücher.example/café au lait":  "https://xn--bcher-kva.example/caf%C3%A9%20au%20lait",
		"https://my_blog.example.com/a%2cb":    "https://my_blog.example.com/a%2cb",
		"https://example.com/50%":              "https://example.com/50%",
		"https://example.com/a/../b%2Fc/./":    "https://example.com/b%2Fc/",
		"https://[2001:DB8::1]/a":              "https://[2001:db8::1]/a",
	} {
		assert.Equal(t, expected, parseURL(t, rawURL).Address)
	}
}

func TestSpellingsOfOnePageShareAHash(t *testing.T) {
	for first, second := range map[string]string{
		"https://example.com/caf%c3%a9":     "https://EXAMPLE.com/café",
		"https://example.com/%7Eana/%40%28": "https://example.com/~ana/@(",
		"https://example.com/a%2fb%e9":      "https://example.com/a%2Fb%E9",
		"https://example.com/?q=a%20b%2Fc":  "https://example.com?q=a+b/c",
		"https://bücher.example/a#reviews":  "https://xn--bcher-kva.example/a",
		"https://b%C3%BCcher.example/":      "https://BÜCHER.example",
	} {
		assert.Equal(t, parseURL(t, first).Hash(), parseURL(t, second).Hash(), first)
	}
}

func TestDifferentPagesHaveDifferentHashes(t *testing.T) {
	for first, second := range map[string]string{
		"https://example.com/a":        "https://example.com/a/",
		"https://example.com/b":        "https://example.com/B",
		"https://example.com/c":        "http://example.com/c",
		"https://example.com/d":        "https://www.example.com/d",
		"https://example.com/a%2Fb":    "https://example.com/a/b",
		"https://example.com/%2541":    "https://example.com/%41",
		"https://example.com/?a=1%26b": "https://example.com/?a=1&b",
		"https://example.com/?q=c%2B":  "https://example.com/?q=c+",
	} {
		assert.NotEqual(t, parseURL(t, first).Hash(), parseURL(t, second).Hash(), first)
	}
}

func TestRandomPercentEncodingKeepsTheKey(t *testing.T) {
	const segment = "Café 東京_(a,b)@~'!.html"
	random := rand.New(rand.NewPCG(1, 2))
	for range 500 {
		var encoded []byte
		for _, character := range segment {
			format := []string{"%s", "%%%x", "%%%X"}[random.IntN(3)]
			for _, value := range []byte(string(character)) {
				encoded = fmt.Appendf(encoded, format, []byte{value})
			}
		}
		assert.Equal(t, "https://example.com/"+segment, parseURL(t, "https://example.com/"+string(encoded)).Key)
	}
}

func TestParseRejectsWhatIsNotAWebURL(t *testing.T) {
	for _, rawURL := range []string{
		"", "/about", "example.com/a", "ftp://example.com/", "https://", "https://exa mple.com/",
		`https://other.test\@example.com/`, "https://example.com/a\nb", "https://example.com/caf\xe9",
		"https://example.com/" + strings.Repeat("é", 400),
	} {
		_, err := pageurl.Parse(rawURL)
		assert.ErrorIs(t, err, pageurl.ErrInvalid, rawURL)
	}
}

func TestSearchTextIgnoresCaseAndPercentEncoding(t *testing.T) {
	pageText := parseURL(t, "https://bücher.example/Caf%C3%A9/50%").GetSearchText()
	for _, search := range []string{" CAFÉ ", "caf%c3%a9", "50%", "https://Bücher.example/café#menu"} {
		assert.Contains(t, pageText, pageurl.ToSearchText(search))
	}
}

func FuzzParse(f *testing.F) {
	f.Add("/caf%C3%A9/../50%?q=a b#top")
	f.Add("/%2e%2E/%00%ff")
	f.Fuzz(func(t *testing.T, target string) {
		parsed, err := pageurl.Parse("https://example.com/" + target)
		if err != nil {
			t.Skip()
		}
		assert.Equal(t, parsed, parseURL(t, parsed.Address))
		assert.True(t, utf8.ValidString(parsed.Key))
		assert.NotContains(t, parsed.Key, "\x00")
	})
}

func TestParserAgreesWithParseWhenTheOriginChanges(t *testing.T) {
	var parser pageurl.Parser
	for _, rawURL := range []string{
		"https://example.com/a", "https://example.com/b", "http://example.com/b",
		"http://bad host/", "http://bad host/", "http://Other.test:8080/", "https://example.com/c",
	} {
		expected, _ := pageurl.Parse(rawURL)
		actual, _ := parser.Parse(rawURL)

		assert.Equal(t, expected, actual)
	}
}

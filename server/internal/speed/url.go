package speed

import (
	"net/netip"
	"path"
	"slices"
	"strings"

	"rankline/server/internal/domain"
	"rankline/server/internal/sitemap/pageurl"
	"rankline/server/internal/sitemap/sitemapfile"
)

// localSuffixes end the names of a local network. "" stands for a name without a dot.
var localSuffixes = []string{"", ".localhost", ".local", ".internal", ".lan"}

// normalizePublicURL drops credentials and the fragment, and refuses a local
// address, which Google cannot load and should not learn.
func normalizePublicURL(rawURL string) (string, error) {
	page, err := pageurl.Parse(rawURL)
	if err != nil {
		return "", domain.Errorf(domain.CodeInvalidRequest, "url %w", err)
	}
	if !isPublicHost(page.GetHostname()) {
		return "", domain.Errorf(domain.CodeInvalidRequest, "url must have a public host, got %q", page.GetHostname())
	}
	return page.Address, nil
}

func isPublicHost(hostname string) bool {
	if address, err := netip.ParseAddr(strings.Trim(hostname, "[]")); err == nil {
		return sitemapfile.IsPublicAddress(address)
	}
	return !slices.Contains(localSuffixes, path.Ext(hostname))
}

package sitemapfile

import (
	"net/http"
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIsPublicAddressAcceptsRoutableAddresses(t *testing.T) {
	for _, address := range []string{"93.184.216.34", "172.32.0.1", "::ffff:93.184.216.34", "2606:2800:220:1::1"} {
		assert.True(t, IsPublicAddress(netip.MustParseAddr(address)), address)
	}
}

func TestIsPublicAddressRejectsSpecialPurposeAddresses(t *testing.T) {
	for _, address := range []string{
		"0.0.0.0", "0.1.2.3", "10.0.0.1", "100.64.0.1", "127.0.0.1", "169.254.1.1", "172.16.0.1", "192.168.1.1",
		"198.18.0.1", "224.0.0.1", "255.255.255.255", "::", "::1", "::ffff:10.0.0.1", "64:ff9b::a00:1",
		"2001::1", "2002:a00:1::", "fd00::1", "fe80::1%eth0", "ff02::1",
	} {
		assert.False(t, IsPublicAddress(netip.MustParseAddr(address)), address)
	}
}

func TestPublicTransportRefusesLoopbackByAddressAndByName(t *testing.T) {
	site := startSite(t, serveContent(plainURLSet, nil))
	for _, address := range []string{site.URL, strings.Replace(site.URL, "127.0.0.1", "localhost", 1)} {
		_, err := newTestDownloader(NewPublicTransport()).Download(t.Context(), address)

		assert.ErrorIs(t, err, Failure{Reason: ReasonBlockedAddress}, address)
	}
}

func TestGuardChecksTheTargetOfARedirect(t *testing.T) {
	blockedSite := startSite(t, serveContent(plainURLSet, nil))
	allowedSite := startSite(t, http.RedirectHandler(blockedSite.URL, http.StatusFound))
	transport := newGuardedTransport(func(target netip.AddrPort) bool {
		return target.String() != blockedSite.Listener.Addr().String()
	})

	_, err := newTestDownloader(transport).Download(t.Context(), allowedSite.URL)

	assert.ErrorIs(t, err, Failure{Reason: ReasonBlockedAddress})
}

func TestDownloadRefusesARedirectToAnotherScheme(t *testing.T) {
	site := startSite(t, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		http.Redirect(writer, request, "ftp://"+request.Host+"/sitemap.xml", http.StatusFound)
	}))

	_, err := newTestDownloader(site.Client().Transport).Download(t.Context(), site.URL)

	assert.ErrorIs(t, err, Failure{Reason: ReasonBlockedAddress})
}

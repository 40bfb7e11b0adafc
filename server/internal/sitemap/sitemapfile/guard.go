package sitemapfile

import (
	"net"
	"net/http"
	"net/netip"
	"slices"
	"syscall"
	"time"
)

const (
	connectTimeout        = 10 * time.Second
	idleConnectionTimeout = 30 * time.Second
)

// globalIPv6Prefix is the only IPv6 range from which public addresses are allocated.
var globalIPv6Prefix = netip.MustParsePrefix("2000::/3")

// reservedPrefixes are the special-purpose ranges that netip counts as global unicast.
var reservedPrefixes = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),       // This network
	netip.MustParsePrefix("100.64.0.0/10"),   // Carrier-grade NAT
	netip.MustParsePrefix("192.0.0.0/24"),    // Protocol assignments
	netip.MustParsePrefix("192.0.2.0/24"),    // Documentation
	netip.MustParsePrefix("192.88.99.0/24"),  // 6to4 relays
	netip.MustParsePrefix("198.18.0.0/15"),   // Benchmarking
	netip.MustParsePrefix("198.51.100.0/24"), // Documentation
	netip.MustParsePrefix("203.0.113.0/24"),  // Documentation
	netip.MustParsePrefix("240.0.0.0/4"),     // Reserved
	netip.MustParsePrefix("2001::/23"),       // Protocol assignments, including Teredo
	netip.MustParsePrefix("2001:db8::/32"),   // Documentation
	netip.MustParsePrefix("2002::/16"),       // 6to4, which embeds an IPv4 address
	netip.MustParsePrefix("3fff::/20"),       // Documentation
}

// IsPublicAddress reports whether address is routable on the public internet.
func IsPublicAddress(address netip.Addr) bool {
	address = address.Unmap()
	if !address.IsGlobalUnicast() || address.IsPrivate() {
		return false
	}
	if address.Is6() && !globalIPv6Prefix.Contains(address) {
		return false
	}
	return !slices.ContainsFunc(reservedPrefixes, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}

// NewPublicTransport returns a transport that connects only to public addresses.
// It checks the resolved address of each connection, which covers redirects and
// DNS rebinding. It ignores proxy settings, because a proxy would hide that address.
func NewPublicTransport() *http.Transport {
	return newGuardedTransport(func(target netip.AddrPort) bool { return IsPublicAddress(target.Addr()) })
}

func newGuardedTransport(isAllowed func(netip.AddrPort) bool) *http.Transport {
	dialer := net.Dialer{
		Timeout: connectTimeout,
		Control: func(_, address string, _ syscall.RawConn) error {
			if target, err := netip.ParseAddrPort(address); err != nil || !isAllowed(target) {
				return Failure{Reason: ReasonBlockedAddress}
			}
			return nil
		},
	}
	return &http.Transport{
		DialContext:         dialer.DialContext,
		ForceAttemptHTTP2:   true,
		TLSHandshakeTimeout: connectTimeout,
		IdleConnTimeout:     idleConnectionTimeout,
	}
}

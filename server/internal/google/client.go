// Package google calls Google's APIs. Every method takes the user's token as an
// argument, keeps no copy of it, and returns errors that have a domain code.
package google

import (
	"cmp"
	"context"
	"fmt"
	"net/http"

	"github.com/MicahParks/keyfunc/v3"
	"github.com/klauspost/compress/gzhttp"
	"github.com/maypok86/otter/v2"
	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"
	"google.golang.org/api/option"
	"google.golang.org/api/searchconsole/v1"
)

const defaultConsentURL = "https://accounts.google.com/o/oauth2/v2/auth"

// Options configures a Client.
type Options struct {
	Transport    http.RoundTripper
	ClientID     string
	ClientSecret string
	CallbackURL  string
	// ConsentURL defaults to Google's consent page.
	ConsentURL string
}

// Client is safe for concurrent use by all accounts.
type Client struct {
	httpClient    *http.Client
	oauth         oauth2.Config
	searchConsole *searchconsole.Service
	keySets       *otter.Cache[string, keyfunc.Keyfunc]
}

// NewClient makes no network call.
func NewClient(ctx context.Context, options Options) (*Client, error) {
	httpClient := &http.Client{
		// gzhttp decompresses faster than net/http.
		Transport: headerTransport{base: gzhttp.Transport(options.Transport, gzhttp.TransportEnableZstd(false))},
		// Following a redirect would send the token to its target.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	searchConsole, err := searchconsole.NewService(ctx, option.WithHTTPClient(httpClient))
	if err != nil {
		return nil, fmt.Errorf("create Search Console client: %w", err)
	}
	endpoint := google.Endpoint
	endpoint.AuthURL = cmp.Or(options.ConsentURL, defaultConsentURL)
	return &Client{
		httpClient: httpClient,
		oauth: oauth2.Config{
			ClientID:     options.ClientID,
			ClientSecret: options.ClientSecret,
			RedirectURL:  options.CallbackURL,
			Endpoint:     endpoint,
		},
		searchConsole: searchConsole,
		keySets:       newKeySetCache(),
	}, nil
}

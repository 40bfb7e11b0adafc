package google

import (
	"bytes"
	"context"
	"io"
	"net"
	"net/http"
	"time"

	"github.com/cenkalti/backoff/v5"
	"github.com/segmentio/encoding/json"
	"google.golang.org/api/googleapi"
)

const (
	// Google compresses a reply only if the User-Agent contains "gzip".
	userAgent = "rankline (gzip)"

	maxAttemptCount   = 3
	initialRetryDelay = 100 * time.Millisecond
	retryDelayFactor  = 4
)

// NewTransport returns a transport that keeps connections open for many
// concurrent calls to one host, and detects dead HTTP/2 connections.
func NewTransport() *http.Transport {
	return &http.Transport{
		Proxy:               http.ProxyFromEnvironment,
		DialContext:         (&net.Dialer{Timeout: 5 * time.Second}).DialContext,
		TLSHandshakeTimeout: 5 * time.Second,
		ForceAttemptHTTP2:   true,
		HTTP2:               &http.HTTP2Config{SendPingTimeout: 30 * time.Second},
		MaxIdleConnsPerHost: 256,
		IdleConnTimeout:     90 * time.Second,
	}
}

type accessTokenKey struct{}

// headerTransport adds the User-Agent, and the token that callAPI put into the
// request's context.
type headerTransport struct {
	base http.RoundTripper
}

func (t headerTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	request = request.Clone(request.Context())
	request.Header.Set("User-Agent", userAgent)
	if accessToken, ok := request.Context().Value(accessTokenKey{}).(string); ok {
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	return t.base.RoundTrip(request)
}

// callAPI runs call with a context that authorizes its requests with
// accessToken, retries transient failures and classifies the final error.
func callAPI[T any](ctx context.Context, accessToken string, call func(ctx context.Context) (T, error)) (T, error) {
	result, err := retryTransient(context.WithValue(ctx, accessTokenKey{}, accessToken), call)
	return result, classifyError(err)
}

// retryTransient repeats the whole call, so that it also covers a reply that
// ends early.
func retryTransient[T any](ctx context.Context, call func(ctx context.Context) (T, error)) (T, error) {
	delays := backoff.NewExponentialBackOff()
	delays.InitialInterval = initialRetryDelay
	delays.Multiplier = retryDelayFactor
	return backoff.Retry(ctx, func() (T, error) {
		result, err := call(ctx)
		if err != nil && !isTransient(err) {
			return result, backoff.Permanent(err)
		}
		return result, err
	}, backoff.WithBackOff(delays), backoff.WithMaxTries(maxAttemptCount))
}

// fetchJSON sends one request and decodes the reply.
func fetchJSON[T any](ctx context.Context, client *http.Client, method, url string, jsonBody []byte) (T, error) {
	var reply T
	body, err := openReply(ctx, client, method, url, jsonBody)
	if err != nil {
		return reply, err
	}
	defer body.Close()
	content, err := io.ReadAll(body)
	if err != nil {
		return reply, err
	}
	err = json.Unmarshal(content, &reply)
	return reply, err
}

// openReply sends one request and returns the reply's body. A status outside 2xx
// gives a *googleapi.Error, as it does in Google's generated clients.
func openReply(ctx context.Context, client *http.Client, method, url string, jsonBody []byte) (io.ReadCloser, error) {
	request, err := http.NewRequestWithContext(ctx, method, url, bytes.NewReader(jsonBody))
	if err != nil {
		return nil, err
	}
	if jsonBody != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	response, err := client.Do(request)
	if err != nil {
		return nil, err
	}
	if err := googleapi.CheckResponse(response); err != nil {
		response.Body.Close()
		return nil, err
	}
	return response.Body, nil
}

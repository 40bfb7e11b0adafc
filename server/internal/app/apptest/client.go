package apptest

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
	"rankline/server/internal/google/googletest"
	"rankline/server/internal/httpapi/api"
)

// Client sends requests to a Server. It follows no redirects.
type Client struct {
	// Header is sent with every request.
	Header http.Header

	server *Server
}

// Response is a reply that has been read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   string

	t testing.TB
}

// GetDeviceSecret returns the secret of the device that tests call deviceName.
func GetDeviceSecret(deviceName string) string {
	return googletest.SecretMarker + "-device-secret-" + deviceName
}

// NewAnonymousClient returns a client without credentials.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{Header: http.Header{"Content-Type": {"application/json"}}, server: s}
}

// NewClient returns a client with valid credentials. It creates no link.
func (s *Server) NewClient(accountID, deviceName string) *Client {
	client := s.NewAnonymousClient()
	client.Header.Set("Authorization", "Bearer "+googletest.GetAccessToken(accountID))
	client.Header.Set("X-Account-Id", accountID)
	client.Header.Set("X-Device-Secret", GetDeviceSecret(deviceName))
	return client
}

// SignIn returns a client whose device is linked to accountID.
func (s *Server) SignIn(accountID, deviceName string) *Client {
	s.t.Helper()
	client := s.NewClient(accountID, deviceName)
	response := client.Send(http.MethodPut, "/device/link", nil)
	require.Equal(s.t, http.StatusNoContent, response.Status, response.Body)
	return client
}

// Send sends a string body as it is, and any other non-nil body as JSON.
func (c *Client) Send(method, path string, body any) Response {
	t := c.server.t
	t.Helper()
	content, isString := body.(string)
	if !isString && body != nil {
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		content = string(encoded)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, strings.NewReader(content))
	require.NoError(t, err)
	request.Header = c.Header.Clone()
	response, err := c.server.transport.RoundTrip(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: string(responseBody), t: t}
}

// GetErrorCode returns the code of a failure, and "" for any other response.
func (r Response) GetErrorCode() domain.Code {
	r.t.Helper()
	if r.Status < http.StatusBadRequest {
		return ""
	}
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal([]byte(r.Body), &body), r.Body)
	return domain.Code(body.Code)
}

// DecodeBody requires a 2xx response and decodes its JSON.
func DecodeBody[T any](response Response) T {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, response.Body)
	var body T
	require.NoError(response.t, json.Unmarshal([]byte(response.Body), &body), response.Body)
	return body
}

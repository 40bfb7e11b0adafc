package googletest

import (
	"fmt"
	"net/http"
)

const (
	// PageSpeedRoute is a pattern for Server.Handle.
	PageSpeedRoute  = "GET /pagespeedonline/v5/runPagespeed"
	PageSpeedAPIKey = SecretMarker + "-api-key"
)

// ReplyLighthouseError returns a handler that fails a PageSpeed run with message.
func ReplyLighthouseError(status int, message string) http.HandlerFunc {
	return ReplyJSON(status, fmt.Sprintf(`{"error":{"code":%d,"message":"Lighthouse returned error: %s"}}`, status, message))
}

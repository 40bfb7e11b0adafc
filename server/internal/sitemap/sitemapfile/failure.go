package sitemapfile

// Reason is the cause of a Failure. The values are part of the API.
type Reason string

// The API's SitemapFailureReason schema describes each value.
const (
	ReasonUnreachable      Reason = "unreachable"
	ReasonTimeout          Reason = "timeout"
	ReasonHTTPError        Reason = "http_error"
	ReasonTooManyRedirects Reason = "too_many_redirects"
	ReasonBlockedAddress   Reason = "blocked_address"
	ReasonNotSitemap       Reason = "not_sitemap"
	ReasonMalformed        Reason = "malformed"
	ReasonInvalidURLs      Reason = "invalid_urls"
	ReasonOutsideProperty  Reason = "outside_property"
	ReasonNestedIndex      Reason = "nested_index"
	ReasonFileTooLarge     Reason = "file_too_large"
	ReasonTooManyURLs      Reason = "too_many_urls"
	ReasonIndexTooLarge    Reason = "index_too_large"
	ReasonInternal         Reason = "internal"
)

// Failure is the cause, shown to the user, for which a file has no count.
// It holds no address, so it is safe to log.
type Failure struct {
	Reason Reason
	// HTTPStatus is set only with ReasonHTTPError.
	HTTPStatus int
}

func (f Failure) Error() string {
	return "sitemap file cannot be read: " + string(f.Reason)
}

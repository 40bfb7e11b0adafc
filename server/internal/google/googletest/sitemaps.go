package googletest

// Patterns of the sitemap and inspection calls, for Server.Handle.
const (
	SitemapsRoute      = "GET /webmasters/v3/sites/{siteUrl}/sitemaps"
	SubmitSitemapRoute = "PUT /webmasters/v3/sites/{siteUrl}/sitemaps/{feedpath}"
	DeleteSitemapRoute = "DELETE /webmasters/v3/sites/{siteUrl}/sitemaps/{feedpath}"
	InspectionRoute    = "POST /v1/urlInspection/index:inspect"
)

package httpapi

import (
	"context"
	_ "embed"
	"html/template"

	"rankline/server/internal/domain"
	"rankline/server/internal/httpapi/api"
)

//go:embed report_page.html.tmpl
var reportTemplateText string

// reportTemplate shows an api.ReportLink.
var reportTemplate = template.Must(template.New("report").Parse(reportTemplateText))

func (h *Handlers) GetReportPage(ctx context.Context, request api.GetReportPageRequestObject) (api.GetReportPageResponseObject, error) {
	link, err := h.ReportLinks.GetLink(ctx, request.ID)
	if err != nil {
		return renderReportFailure(ctx, err)
	}
	page, err := renderPage(reportTemplate, h.encodeReportLink(link))
	return api.GetReportPage200TextHTMLResponse{HTMLPageTextHTMLResponse: page}, err
}

// renderReportFailure responds with HTML, because the client is the recipient's browser.
func renderReportFailure(ctx context.Context, failure error) (api.GetReportPageResponseObject, error) {
	// An id that is not UTF-8 fails with CodeInvalidRequest.
	if code := domain.CodeOf(failure); code == domain.CodeNotFound || code == domain.CodeInvalidRequest {
		page, err := renderMessagePage(messagePage{
			Headline: "This report is no longer available",
			Message:  "Its link has expired or was revoked. Ask the sender for a new one.",
		})
		return api.GetReportPage404TextHTMLResponse{Body: page.Body}, err
	}
	recordFailure(ctx, failure)
	page, err := renderMessagePage(messagePage{
		Headline: "This report can’t be shown right now",
		Message:  "The problem is on our side. Try the same link again in a few minutes.",
	})
	return api.GetReportPage503TextHTMLResponse{Body: page.Body}, err
}

// GetReportImage leaves closing the file to the generated response.
func (h *Handlers) GetReportImage(ctx context.Context, request api.GetReportImageRequestObject) (api.GetReportImageResponseObject, error) {
	image, err := h.ReportLinks.OpenImage(ctx, request.ID)
	return api.GetReportImage200ImagePngResponse{Body: image}, err
}

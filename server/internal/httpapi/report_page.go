package httpapi

import (
	"bytes"
	"context"
	_ "embed"
	"html/template"

	"rankline/server/internal/domain"
	"rankline/server/internal/httpapi/api"
)

//go:embed report_page.html.tmpl
var reportTemplateText string

// reportTemplate shows an api.ReportLink, or for nil that the link has ended.
var reportTemplate = template.Must(template.New("report").Parse(reportTemplateText))

func (h *Handlers) GetReportPage(ctx context.Context, request api.GetReportPageRequestObject) (api.GetReportPageResponseObject, error) {
	var body bytes.Buffer
	link, err := h.ReportLinks.GetLink(ctx, request.ID)
	if domain.CodeOf(err) == domain.CodeNotFound {
		return api.GetReportPage404TextHTMLResponse{Body: &body}, reportTemplate.Execute(&body, nil)
	}
	if err != nil {
		return nil, err
	}
	page := api.HTMLPageTextHTMLResponse{Body: &body}
	return api.GetReportPage200TextHTMLResponse{HTMLPageTextHTMLResponse: page}, reportTemplate.Execute(&body, h.encodeReportLink(link))
}

// GetReportImage leaves closing the file to the generated response.
func (h *Handlers) GetReportImage(ctx context.Context, request api.GetReportImageRequestObject) (api.GetReportImageResponseObject, error) {
	image, err := h.ReportLinks.OpenImage(ctx, request.ID)
	return api.GetReportImage200ImagePngResponse{Body: image}, err
}

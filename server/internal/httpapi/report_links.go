package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"

	"rankline/server/internal/domain"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/reportlink"
)

func (h *Handlers) CreateReportLink(ctx context.Context, request api.CreateReportLinkRequestObject) (api.CreateReportLinkResponseObject, error) {
	fields, err := readFormFields(request.Body)
	if err != nil {
		return nil, domain.Errorf(domain.CodeInvalidRequest, "the body must be a complete multipart form: %w", err)
	}
	link, err := h.ReportLinks.CreateLink(ctx, getCaller(ctx).AccountID, reportlink.Upload{
		PropertyName: string(fields["propertyName"]),
		PeriodLabel:  string(fields["periodLabel"]),
		Image:        fields["image"],
		ReuseLink:    string(fields["reuseLink"]) == "true",
	})
	return api.CreateReportLink201JSONResponse(h.encodeReportLink(link)), err
}

func (h *Handlers) ListReportLinks(ctx context.Context, _ api.ListReportLinksRequestObject) (api.ListReportLinksResponseObject, error) {
	links, err := h.ReportLinks.ListLinks(ctx, getCaller(ctx).AccountID)
	return api.ListReportLinks200JSONResponse{Links: mapSlice(links, h.encodeReportLink)}, err
}

func (h *Handlers) RevokeReportLink(ctx context.Context, request api.RevokeReportLinkRequestObject) (api.RevokeReportLinkResponseObject, error) {
	return api.RevokeReportLink204Response{}, h.ReportLinks.RevokeLink(ctx, getCaller(ctx).AccountID, request.ID)
}

func (h *Handlers) encodeReportLink(link reportlink.Link) api.ReportLink {
	return api.ReportLink{
		ID:           link.ID,
		URL:          h.PublicURL + "/reports/" + link.ID,
		PropertyName: link.PropertyName,
		PeriodLabel:  link.PeriodLabel,
		ExpiresAt:    link.ExpiresAt.UTC(),
	}
}

// readFormFields reads every part into memory, which x-max-body-bytes bounds.
func readFormFields(reader *multipart.Reader) (map[string][]byte, error) {
	fields := map[string][]byte{}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return fields, nil
		}
		if err != nil {
			return nil, err
		}
		if fields[part.FormName()], err = io.ReadAll(part); err != nil {
			return nil, err
		}
	}
}

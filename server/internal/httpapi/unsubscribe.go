package httpapi

import (
	"bytes"
	"context"
	_ "embed"
	"html/template"

	"rankline/server/internal/httpapi/api"
)

//go:embed unsubscribe.html.tmpl
var unsubscribeTemplateText string

var unsubscribeTemplate = template.Must(template.New("unsubscribe").Parse(unsubscribeTemplateText))

type unsubscribePage struct {
	Headline  string
	Message   string
	HasButton bool
}

func (h *Handlers) GetUnsubscribePage(context.Context, api.GetUnsubscribePageRequestObject) (api.GetUnsubscribePageResponseObject, error) {
	page, err := renderUnsubscribePage(unsubscribePage{
		Headline:  "Stop alert emails?",
		Message:   "This applies to all properties of your account. Alerts on your phone stay on.",
		HasButton: true,
	})
	return api.GetUnsubscribePage200TextHTMLResponse{HTMLPageTextHTMLResponse: page}, err
}

func (h *Handlers) UnsubscribeFromEmails(ctx context.Context, request api.UnsubscribeFromEmailsRequestObject) (api.UnsubscribeFromEmailsResponseObject, error) {
	isFound, err := h.AlertDelivery.UnsubscribeAccount(ctx, request.Params.Key)
	if err != nil {
		return nil, err
	}
	if !isFound {
		page, err := renderUnsubscribePage(unsubscribePage{
			Headline: "This link has expired",
			Message:  "If emails still arrive, use the link in the latest one, or turn them off under Alerts in Rankline.",
		})
		return api.UnsubscribeFromEmails404TextHTMLResponse{Body: page.Body}, err
	}
	page, err := renderUnsubscribePage(unsubscribePage{
		Headline: "You’re unsubscribed",
		Message:  "Your email address has been deleted from our server. You can turn emails on again under Alerts in Rankline.",
	})
	return api.UnsubscribeFromEmails200TextHTMLResponse{HTMLPageTextHTMLResponse: page}, err
}

func renderUnsubscribePage(page unsubscribePage) (api.HTMLPageTextHTMLResponse, error) {
	var body bytes.Buffer
	err := unsubscribeTemplate.Execute(&body, page)
	return api.HTMLPageTextHTMLResponse{Body: &body}, err
}

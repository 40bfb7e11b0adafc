package httpapi

import (
	"context"

	"rankline/server/internal/httpapi/api"
)

func (h *Handlers) GetUnsubscribePage(context.Context, api.GetUnsubscribePageRequestObject) (api.GetUnsubscribePageResponseObject, error) {
	page, err := renderMessagePage(messagePage{
		Headline:    "Stop alert emails?",
		Message:     "This applies to all properties of your account. Alerts on your phone stay on.",
		ButtonLabel: "Unsubscribe",
	})
	return api.GetUnsubscribePage200TextHTMLResponse{HTMLPageTextHTMLResponse: page}, err
}

func (h *Handlers) UnsubscribeFromEmails(ctx context.Context, request api.UnsubscribeFromEmailsRequestObject) (api.UnsubscribeFromEmailsResponseObject, error) {
	isFound, err := h.AlertDelivery.UnsubscribeAccount(ctx, request.Params.Key)
	if err != nil {
		return nil, err
	}
	if !isFound {
		page, err := renderMessagePage(messagePage{
			Headline: "This link has expired",
			Message:  "If emails still arrive, use the link in the latest one, or turn them off under Alerts in Rankline.",
		})
		return api.UnsubscribeFromEmails404TextHTMLResponse{Body: page.Body}, err
	}
	page, err := renderMessagePage(messagePage{
		Headline: "You’re unsubscribed",
		Message:  "Your email address has been deleted from our server. You can turn emails on again under Alerts in Rankline.",
	})
	return api.UnsubscribeFromEmails200TextHTMLResponse{HTMLPageTextHTMLResponse: page}, err
}

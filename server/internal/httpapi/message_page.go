package httpapi

import (
	"bytes"
	_ "embed"
	"html/template"

	"rankline/server/internal/httpapi/api"
)

//go:embed message_page.html.tmpl
var messageTemplateText string

var messageTemplate = template.Must(template.New("message").Parse(messageTemplateText))

// messagePage is a short message to a person who opened one of our links in a browser.
type messagePage struct {
	Headline string
	Message  string
	// ButtonLabel, unless empty, adds a button that posts to the page's own URL.
	ButtonLabel string
}

func renderMessagePage(page messagePage) (api.HTMLPageTextHTMLResponse, error) {
	return renderPage(messageTemplate, page)
}

func renderPage(pageTemplate *template.Template, data any) (api.HTMLPageTextHTMLResponse, error) {
	var body bytes.Buffer
	err := pageTemplate.Execute(&body, data)
	return api.HTMLPageTextHTMLResponse{Body: &body}, err
}

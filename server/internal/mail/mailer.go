// Package mail formats alerts as emails and sends them with go-mail.
package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"net/url"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"

	"rankline/server/internal/alert"
)

//go:embed templates
var templateFiles embed.FS

var (
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/email.html.tmpl"))
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/email.txt.tmpl"))
)

// Sender delivers finished messages. *gomail.Client implements it.
type Sender interface {
	DialAndSendWithContext(ctx context.Context, messages ...*gomail.Msg) error
}

// Mailer implements alert.Mailer.
type Mailer struct {
	Sender      Sender
	FromAddress string
	// PublicURL is the server's address, which unsubscribe links point to.
	PublicURL url.URL
}

// SendEmail sends one email. Its errors never contain the recipient's address,
// because they are logged and stored with the job.
func (m Mailer) SendEmail(ctx context.Context, email alert.Email) error {
	message, err := m.createMessage(email)
	if err != nil {
		return err
	}
	err = m.Sender.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		// A failure to close the session must not cause a second delivery.
		return nil
	}
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError {
		return fmt.Errorf("SMTP status %d while %s", sendError.ErrorCode(), sendError.Reason)
	}
	return err
}

func (m Mailer) createMessage(email alert.Email) (*gomail.Msg, error) {
	unsubscribeURL := m.PublicURL.JoinPath("alerts", "unsubscribe")
	unsubscribeURL.RawQuery = url.Values{"key": {email.UnsubscribeKey}}.Encode()
	body := createContent(email.Alerts)
	body.UnsubscribeURL = unsubscribeURL.String()

	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if message.To(email.Address) != nil {
		return nil, errors.New("email.Address is not a valid address")
	}
	message.Subject(body.Subject)
	// A constant Message-ID lets mailboxes drop a copy that is sent after a crash.
	message.SetMessageIDWithValue(email.ID + "@" + m.PublicURL.Hostname())
	message.SetGenHeaderPreformatted(gomail.HeaderListUnsubscribe, "<"+body.UnsubscribeURL+">")
	message.SetGenHeader(gomail.HeaderListUnsubscribePost, "List-Unsubscribe=One-Click")
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	return message, errors.Join(
		message.FromFormat("Rankline", m.FromAddress),
		message.SetBodyTextTemplate(textTemplate, body),
		message.AddAlternativeHTMLTemplate(htmlTemplate, body),
	)
}

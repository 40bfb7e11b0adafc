package mail

import (
	"net"

	gomail "github.com/wneessen/go-mail"
)

// SMTPServer is the operator's mail relay. Username may be empty.
type SMTPServer struct {
	Host     string
	Port     int
	Username string
	Password string
}

// NewSMTPSender requires TLS, implicit on port 465 and STARTTLS on others,
// unless the relay runs on this machine.
func NewSMTPSender(server SMTPServer) (Sender, error) {
	options := []gomail.Option{gomail.WithPort(server.Port)}
	switch {
	case server.Port == gomail.DefaultPortSSL:
		options = append(options, gomail.WithSSL())
	case server.Host == "localhost" || net.ParseIP(server.Host).IsLoopback():
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if server.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(server.Username),
			gomail.WithPassword(server.Password),
		)
	}
	return gomail.NewClient(server.Host, options...)
}

package alert_test

import (
	"bytes"
	"io"
	"net"
	"net/mail"
	"net/netip"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/app"
	"rankline/server/internal/config"
)

// smtpServer accepts every message, after refusing refusalCount recipients.
type smtpServer struct {
	port         int
	messages     chan *mail.Message
	refusalCount atomic.Int32
}

func startSMTPServer(t *testing.T) *smtpServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	session := &smtpServer{port: int(netip.MustParseAddrPort(listener.Addr().String()).Port()), messages: make(chan *mail.Message, 100)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return session
}

// applySettings is an apptest.Option.
func (s *smtpServer) applySettings(settings *config.Config, _ *app.Dependencies) {
	settings.SMTPHost, settings.SMTPPort, settings.MailFrom = "127.0.0.1", s.port, "alerts@rankline.example"
}

func (s *smtpServer) waitForMessage(t *testing.T) *mail.Message {
	t.Helper()
	return receiveValue(t, s.messages)
}

func receiveValue[T any](t *testing.T, values <-chan T) (value T) {
	t.Helper()
	select {
	case value = <-values:
	case <-time.After(waitTimeout):
		t.Fatalf("no %T arrived within %s", value, waitTimeout)
	}
	return value
}

func (s *smtpServer) Rcpt(address string, _ *smtp.RcptOptions) error {
	if s.refusalCount.Add(-1) >= 0 {
		return &smtp.SMTPError{Code: 451, Message: "try " + address + " later"}
	}
	return nil
}

func (s *smtpServer) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	message, err := mail.ReadMessage(bytes.NewReader(content))
	s.messages <- message
	return err
}

func (*smtpServer) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpServer) Reset()                               {}
func (*smtpServer) Logout() error                        { return nil }

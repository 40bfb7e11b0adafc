package main

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/cenkalti/backoff/v5"
	gomail "github.com/wneessen/go-mail"
)

// fakeGoogleStartTimeout allows for the fake starting at the same time as the server.
const fakeGoogleStartTimeout = 30 * time.Second

// fileMailSender writes each email to a file that a mail client can open.
type fileMailSender struct {
	outputDirectory string
}

func (s fileMailSender) DialAndSendWithContext(_ context.Context, messages ...*gomail.Msg) error {
	if err := os.MkdirAll(s.outputDirectory, 0o700); err != nil {
		return err
	}
	for _, message := range messages {
		path := filepath.Join(s.outputDirectory, strings.Trim(message.GetMessageID(), "<>")+".eml")
		if err := message.WriteToFile(path); err != nil {
			return err
		}
		fmt.Println("Email written to", path)
	}
	return nil
}

// createServiceAccountKey returns the JSON key of a new service account at the fake Google.
func createServiceAccountKey(ctx context.Context, fakeGoogleURL url.URL) (string, error) {
	commandURL := fakeGoogleURL.JoinPath("control/createServiceAccountKey").String()
	return backoff.Retry(ctx, func() (string, error) {
		response, err := http.Post(commandURL, "application/json", strings.NewReader("{}"))
		if err != nil {
			return "", fmt.Errorf("FAKE_GOOGLE_URL is unreachable: %w", err)
		}
		defer response.Body.Close()
		var reply struct{ Result json.RawMessage }
		err = json.NewDecoder(response.Body).Decode(&reply)
		return string(reply.Result), err
	}, backoff.WithMaxElapsedTime(fakeGoogleStartTimeout))
}

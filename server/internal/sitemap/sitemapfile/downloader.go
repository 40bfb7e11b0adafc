package sitemapfile

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"net/http"
	"os"
	"time"
)

const (
	downloadTimeout = time.Minute
	maxRedirects    = 10
	userAgent       = "Mozilla/5.0 (compatible; Rankline sitemap reader)"
)

// Downloader fetches sitemap files. It buffers them on disk, so that concurrent
// downloads cost no memory.
type Downloader struct {
	client  *http.Client
	storage *TemporaryStorage
}

// NewDownloader returns a Downloader that connects through transport and writes to storage.
func NewDownloader(transport http.RoundTripper, storage *TemporaryStorage) *Downloader {
	return &Downloader{
		client:  &http.Client{Transport: transport, CheckRedirect: checkRedirect, Timeout: downloadTimeout},
		storage: storage,
	}
}

// Download returns the complete file at address, which the caller must close.
// A fault of the site is returned as a Failure.
func (d *Downloader) Download(ctx context.Context, address string) (io.ReadCloser, error) {
	file, err := d.storage.CreateFile()
	if err != nil {
		return nil, err
	}
	if err := d.copyResponse(ctx, address, file); err != nil {
		return nil, errors.Join(classifyDownloadError(ctx, err), file.Close())
	}
	return file, nil
}

func (d *Downloader) copyResponse(ctx context.Context, address string, file io.Writer) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, address, nil)
	if err != nil {
		return err
	}
	request.Header.Set("User-Agent", userAgent)
	request.Header.Set("Accept", "application/xml, text/xml, */*;q=0.8")
	response, err := d.client.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()

	if response.StatusCode != http.StatusOK {
		return Failure{Reason: ReasonHTTPError, HTTPStatus: response.StatusCode}
	}
	if response.ContentLength > MaxFileBytes {
		return Failure{Reason: ReasonFileTooLarge}
	}
	byteCount, err := io.Copy(file, io.LimitReader(response.Body, MaxFileBytes+1))
	if err != nil {
		return err
	}
	if byteCount > MaxFileBytes {
		return Failure{Reason: ReasonFileTooLarge}
	}
	return nil
}

func checkRedirect(request *http.Request, previousRequests []*http.Request) error {
	if request.URL.Scheme != "http" && request.URL.Scheme != "https" {
		return Failure{Reason: ReasonBlockedAddress}
	}
	if len(previousRequests) > maxRedirects {
		return Failure{Reason: ReasonTooManyRedirects}
	}
	return nil
}

// classifyDownloadError drops the text of network errors, which names the site.
func classifyDownloadError(ctx context.Context, err error) error {
	if ctx.Err() != nil {
		return ctx.Err()
	}
	if failure, isFailure := errors.AsType[Failure](err); isFailure {
		return failure
	}
	if diskError, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return diskError
	}
	if os.IsTimeout(err) {
		return Failure{Reason: ReasonTimeout}
	}
	return Failure{Reason: ReasonUnreachable}
}

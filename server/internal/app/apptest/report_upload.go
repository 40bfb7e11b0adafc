package apptest

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rankline/server/internal/reportlink"
)

// CreateReportUpload returns a valid upload.
func CreateReportUpload(t testing.TB) reportlink.Upload {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, image.NewGray(image.Rect(0, 0, 2, 2))))
	return reportlink.Upload{PropertyName: "example.com", PeriodLabel: "Jan 1 – Jan 7, 2027", Image: file.Bytes()}
}

// UploadReport sends upload to POST /report-links as a multipart form.
func (c *Client) UploadReport(upload reportlink.Upload) Response {
	t := c.server.t
	t.Helper()
	var body strings.Builder
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("propertyName", upload.PropertyName))
	require.NoError(t, form.WriteField("periodLabel", upload.PeriodLabel))
	if upload.ReuseLink {
		require.NoError(t, form.WriteField("reuseLink", "true"))
	}
	file, err := form.CreateFormFile("image", "report.png")
	require.NoError(t, err)
	_, err = file.Write(upload.Image)
	require.NoError(t, err)
	require.NoError(t, form.Close())

	formClient := Client{Header: c.Header.Clone(), server: c.server}
	formClient.Header.Set("Content-Type", form.FormDataContentType())
	return formClient.Send(http.MethodPost, "/report-links", body.String())
}

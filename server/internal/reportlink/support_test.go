package reportlink_test

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/reportlink"
)

func createUpload(t *testing.T) reportlink.Upload {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, image.NewGray(image.Rect(0, 0, 2, 2))))
	return reportlink.Upload{PropertyName: "example.com", PeriodLabel: "Jan 1 – Jan 7, 2027", Image: file.Bytes()}
}

func sendUpload(t *testing.T, client *apptest.Client, upload reportlink.Upload) apptest.Response {
	t.Helper()
	var body strings.Builder
	form := multipart.NewWriter(&body)
	require.NoError(t, form.WriteField("propertyName", upload.PropertyName))
	require.NoError(t, form.WriteField("periodLabel", upload.PeriodLabel))
	file, err := form.CreateFormFile("image", "report.png")
	require.NoError(t, err)
	_, err = file.Write(upload.Image)
	require.NoError(t, err)
	require.NoError(t, form.Close())

	formClient := *client
	formClient.Header = client.Header.Clone()
	formClient.Header.Set("Content-Type", form.FormDataContentType())
	return formClient.Send(http.MethodPost, "/report-links", body.String())
}

func createLink(t *testing.T, client *apptest.Client) api.ReportLink {
	t.Helper()
	return apptest.DecodeBody[api.ReportLink](sendUpload(t, client, createUpload(t)))
}

func listLinkIDs(client *apptest.Client) []string {
	var ids []string
	for _, link := range apptest.DecodeBody[api.ReportLinkList](client.Send(http.MethodGet, "/report-links", nil)).Links {
		ids = append(ids, link.ID)
	}
	return ids
}

func openURL(server *apptest.Server, url string) apptest.Response {
	return server.NewAnonymousClient().Send(http.MethodGet, strings.TrimPrefix(url, server.URL), nil)
}

func listImageNames(t *testing.T, server *apptest.Server) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(server.UploadDirectory, "*", "*", "*"))
	require.NoError(t, err)
	var names []string
	for _, path := range paths {
		names = append(names, filepath.Base(path))
	}
	return names
}

func expireLink(t *testing.T, server *apptest.Server, link api.ReportLink) {
	t.Helper()
	_, err := server.Database.Pool.Exec(t.Context(), "UPDATE report_links SET expires_at = now() WHERE id = $1", link.ID)
	require.NoError(t, err)
}

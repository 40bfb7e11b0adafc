package reportlink_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/httpapi/api"
)

func createLink(t *testing.T, client *apptest.Client) api.ReportLink {
	t.Helper()
	return apptest.DecodeBody[api.ReportLink](client.UploadReport(apptest.CreateReportUpload(t)))
}

func listLinks(client *apptest.Client) []api.ReportLink {
	return apptest.DecodeBody[api.ReportLinkList](client.Send(http.MethodGet, "/report-links", nil)).Links
}

func listLinkIDs(client *apptest.Client) []string {
	var ids []string
	for _, link := range listLinks(client) {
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

// makeUploadDirectoryUnwritable replaces the directory with a file.
func makeUploadDirectoryUnwritable(t *testing.T, server *apptest.Server) {
	t.Helper()
	require.NoError(t, os.RemoveAll(server.UploadDirectory))
	require.NoError(t, os.WriteFile(server.UploadDirectory, nil, 0o600))
}

package reportlink_test

import (
	"net/http"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/domain"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/reportlink"
)

func createReusableUpload(t *testing.T) reportlink.Upload {
	t.Helper()
	upload := apptest.CreateReportUpload(t)
	upload.ReuseLink = true
	return upload
}

func createReusableLink(t *testing.T, client *apptest.Client) api.ReportLink {
	t.Helper()
	return apptest.DecodeBody[api.ReportLink](client.UploadReport(createReusableUpload(t)))
}

func TestARetryOnAnotherReplicaReturnsTheSameLink(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	link := createReusableLink(t, server.SignIn("ana", "phone"))

	assert.Equal(t, link.ID, createReusableLink(t, server.StartReplica().NewClient("ana", "phone")).ID)
}

func TestConcurrentRetriesCreateOneLink(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn("ana", "phone")

	var uploads sync.WaitGroup
	for range 4 {
		uploads.Go(func() { client.UploadReport(createReusableUpload(t)) })
	}
	uploads.Wait()

	assert.Len(t, listLinkIDs(client), 1)
}

func TestARetrySucceedsAtTheQuota(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn("ana", "phone")
	for range 49 {
		createLink(t, client)
	}
	link := createReusableLink(t, client)

	assert.Equal(t, link.ID, createReusableLink(t, client).ID)
}

func TestARetryWritesTheImageOfAnInterruptedUpload(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn("ana", "phone")
	link := createReusableLink(t, client)
	require.NoError(t, os.RemoveAll(server.UploadDirectory))

	createReusableLink(t, client)

	assert.Equal(t, string(createReusableUpload(t).Image), openURL(server, link.URL+"/report.png").Body)
}

func TestAFailedRetryKeepsTheLink(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn("ana", "phone")
	link := createReusableLink(t, client)
	makeUploadDirectoryUnwritable(t, server)

	require.Equal(t, domain.CodeInternal, client.UploadReport(createReusableUpload(t)).GetErrorCode())

	assert.Equal(t, []string{link.ID}, listLinkIDs(client))
}

func TestAReusedLinkLastsAnother7Days(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn("ana", "phone")
	createReusableLink(t, client)
	_, err := server.Database.Pool.Exec(t.Context(), "UPDATE report_links SET expires_at = now() + interval '1 hour'")
	require.NoError(t, err)

	createReusableLink(t, client)

	links := listLinks(client)
	require.Len(t, links, 1)
	assert.WithinDuration(t, time.Now().Add(168*time.Hour), links[0].ExpiresAt, time.Minute)
}

func TestADifferentUploadGetsANewLink(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn("ana", "phone")
	link := createReusableLink(t, client)
	for fieldName, changeUpload := range map[string]func(*reportlink.Upload){
		"propertyName": func(u *reportlink.Upload) { u.PropertyName = "example.org" },
		"periodLabel":  func(u *reportlink.Upload) { u.PeriodLabel = "Jan 8, 2027" },
		"image":        func(u *reportlink.Upload) { u.Image = append(u.Image, 0) },
		"reuseLink":    func(u *reportlink.Upload) { u.ReuseLink = false },
	} {
		upload := createReusableUpload(t)
		changeUpload(&upload)

		assert.NotEqual(t, link.ID, apptest.DecodeBody[api.ReportLink](client.UploadReport(upload)).ID, fieldName)
	}
}

func TestAnotherAccountsLinkIsNotReused(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	link := createReusableLink(t, server.SignIn("ana", "phone"))

	assert.NotEqual(t, link.ID, createReusableLink(t, server.SignIn("ben", "phone")).ID)
}

func TestAnExpiredLinkIsNotReused(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn("ana", "phone")
	link := createReusableLink(t, client)

	expireLink(t, server, link)

	assert.NotEqual(t, link.ID, createReusableLink(t, client).ID)
}

func TestARevokedLinkIsNotReused(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn("ana", "phone")
	link := createReusableLink(t, client)

	client.Send(http.MethodDelete, "/report-links/"+link.ID, nil)

	assert.NotEqual(t, link.ID, createReusableLink(t, client).ID)
}

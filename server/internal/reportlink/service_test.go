package reportlink_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/httpapi/api"
	"rankline/server/internal/postgres"
	"rankline/server/internal/postgres/postgrestest"
	"rankline/server/internal/reportlink"
)

func TestAnyReplicaServesTheImageWithoutCredentials(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	link := createLink(t, server.SignIn("ana", "phone"))

	response := openURL(server.StartReplica(), "/reports/"+link.ID+"/report.png")

	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
	assert.Equal(t, string(apptest.CreateReportUpload(t).Image), response.Body)
}

func TestALinkLasts7Days(t *testing.T) {
	t.Parallel()
	link := createLink(t, apptest.StartServer(t).SignIn("ana", "phone"))

	assert.WithinDuration(t, time.Now().Add(168*time.Hour), link.ExpiresAt, time.Minute)
}

func TestThePageAndTheImageForbidIndexing(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	link := createLink(t, server.SignIn("ana", "phone"))

	assert.Equal(t, "noindex", openURL(server, link.URL).Header.Get("X-Robots-Tag"))
	assert.Equal(t, "noindex", openURL(server, link.URL+"/report.png").Header.Get("X-Robots-Tag"))
}

func TestThePageShowsThePropertyNameAsText(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	upload := apptest.CreateReportUpload(t)
	upload.PropertyName = "bücher.example/<b>"
	link := apptest.DecodeBody[api.ReportLink](server.SignIn("ana", "phone").UploadReport(upload))

	assert.Contains(t, openURL(server, link.URL).Body, "<title>bücher.example/&lt;b&gt; · Search report</title>")
}

func TestTheListHasTheAccountsActiveLinksNewestFirst(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn("ana", "phone")
	olderLink, newerLink := createLink(t, client), createLink(t, client)
	expireLink(t, server, createLink(t, client))
	createLink(t, server.SignIn("ben", "phone"))

	assert.Equal(t, []string{newerLink.ID, olderLink.ID}, listLinkIDs(client))
}

func TestAnExpiredLinkIsNotServed(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	link := createLink(t, server.SignIn("ana", "phone"))

	expireLink(t, server, link)

	assert.Contains(t, openURL(server, link.URL).Body, "This report is no longer available")
	assert.Equal(t, http.StatusNotFound, openURL(server, link.URL+"/report.png").Status)
}

func TestAMalformedLinkShowsTheNotFoundPage(t *testing.T) {
	t.Parallel()
	response := openURL(apptest.StartServer(t), "/reports/A%FF")

	assert.Contains(t, response.Body, "This report is no longer available")
}

func TestThePageAsksToRetryDuringADatabaseOutage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	link := createLink(t, server.SignIn("ana", "phone"))
	postgrestest.StartOutage(t, server.Database)

	response := openURL(server, link.URL)

	assert.Equal(t, http.StatusServiceUnavailable, response.Status)
	assert.Contains(t, response.Body, "Try the same link again")
}

func TestRevokingDeletesOnlyThatLinkAndItsImage(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn("ana", "phone")
	revokedLink, otherLink := createLink(t, client), createLink(t, client)

	client.Send(http.MethodDelete, "/report-links/"+revokedLink.ID, nil)

	assert.Equal(t, http.StatusNotFound, openURL(server, revokedLink.URL).Status)
	assert.Equal(t, []string{otherLink.ID + ".png"}, listImageNames(t, server))
}

func TestAnotherAccountCannotRevokeALink(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	link := createLink(t, server.SignIn("ana", "phone"))

	server.SignIn("ben", "phone").Send(http.MethodDelete, "/report-links/"+link.ID, nil)

	assert.Equal(t, http.StatusOK, openURL(server, link.URL+"/report.png").Status)
}

func TestRemovingAnAccountDeletesItsImages(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn("ana", "phone")
	createLink(t, client)
	otherLink := createLink(t, server.SignIn("ben", "phone"))

	client.Send(http.MethodDelete, "/device/links/ana", nil)

	assert.Equal(t, []string{otherLink.ID + ".png"}, listImageNames(t, server))
}

func TestImagesStayWhileAnotherDeviceHasTheAccount(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	link := createLink(t, server.SignIn("ana", "tablet"))

	server.SignIn("ana", "phone").Send(http.MethodDelete, "/device/links/ana", nil)

	assert.Equal(t, []string{link.ID + ".png"}, listImageNames(t, server))
}

func TestExpiryDeletesTheImagesOfExpiredLinks(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	expireLink(t, server, createLink(t, server.SignIn("ana", "phone")))
	activeLink := createLink(t, server.SignIn("ben", "phone"))
	service, err := reportlink.NewService(postgres.NewReportLinkStore(server.Database), server.UploadDirectory)
	require.NoError(t, err)

	require.NoError(t, service.DeleteExpiredLinks(t.Context()))

	assert.Equal(t, []string{activeLink.ID + ".png"}, listImageNames(t, server))
}

package reportlink_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/app/apptest"
	"rankline/server/internal/domain"
)

func TestAnImageMustBeAPNGFile(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn("ana", "phone")
	for _, content := range []string{"", "<svg/>", "\xff\xd8\xff\xe0 a JPEG file", "\x89PNG\r\n\x1a\n"} {
		upload := apptest.CreateReportUpload(t)
		upload.Image = []byte(content)

		assert.Equal(t, domain.CodeInvalidRequest, client.UploadReport(upload).GetErrorCode(), "%q", content)
	}
}

func TestAnImageMayHaveAtMost5MiB(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn("ana", "phone")
	for byteCount, expected := range map[int]domain.Code{5_242_880: "", 5_242_881: domain.CodePayloadTooLarge, 5_310_000: domain.CodePayloadTooLarge} {
		upload := apptest.CreateReportUpload(t)
		upload.Image = append(upload.Image, make([]byte, byteCount-len(upload.Image))...)

		assert.Equal(t, expected, client.UploadReport(upload).GetErrorCode(), byteCount)
	}
}

func TestAMissingFieldIsNamed(t *testing.T) {
	t.Parallel()
	upload := apptest.CreateReportUpload(t)
	upload.PeriodLabel = ""

	response := apptest.StartServer(t).SignIn("ana", "phone").UploadReport(upload)

	assert.Contains(t, response.Body, "periodLabel must have between 1 and 2048 bytes, got 0")
}

func TestABodyThatIsNotAFormIsRefused(t *testing.T) {
	t.Parallel()
	response := apptest.StartServer(t).SignIn("ana", "phone").Send(http.MethodPost, "/report-links", "{}")

	assert.Equal(t, domain.CodeInvalidRequest, response.GetErrorCode())
}

func TestConcurrentUploadsStopAtTheQuota(t *testing.T) {
	t.Parallel()
	client := apptest.StartServer(t).SignIn("ana", "phone")
	for range 48 {
		createLink(t, client)
	}

	codes := make([]domain.Code, 4)
	var uploads sync.WaitGroup
	for index := range codes {
		uploads.Go(func() { codes[index] = client.UploadReport(apptest.CreateReportUpload(t)).GetErrorCode() })
	}
	uploads.Wait()

	assert.ElementsMatch(t, []domain.Code{"", "", domain.CodeReportLinkLimitReached, domain.CodeReportLinkLimitReached}, codes)
}

func TestAFailedWriteLeavesNoLink(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	client := server.SignIn("ana", "phone")
	makeUploadDirectoryUnwritable(t, server)

	response := client.UploadReport(apptest.CreateReportUpload(t))

	assert.Equal(t, domain.CodeInternal, response.GetErrorCode())
	assert.Empty(t, listLinkIDs(client))
}

func TestARemovedAccountCannotUpload(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)

	response := server.NewClient("ana", "phone").UploadReport(apptest.CreateReportUpload(t))

	assert.Equal(t, domain.CodeLinkRequired, response.GetErrorCode())
	assert.Empty(t, listImageNames(t, server))
}

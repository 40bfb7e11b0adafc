package google

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/api/searchconsole/v1"

	"rankline/server/internal/admission"
	"rankline/server/internal/domain"
)

// rowFormats differ in which fields they have, and in how they spell values.
var rowFormats = []string{
	`{"keys":["rye %d"],"clicks":3,"impressions":9,"position":3.5555555555555554}`,
	`{"keys":["2027-01-06","café \u00e9 \ud83c\udf5e %d"],"clicks":12.0,"impressions":1.2345678E7,"position":1}`,
	`{"keys":["},{\"keys\":[ %d ,{"],"clicks":0,"impressions":1,"position":16.153846153846153}`,
	`{"keys":["/discover/%d"],"impressions":5}`,
}

func buildReply(rowCount int) string {
	rows := make([]string, rowCount)
	for index := range rows {
		rows[index] = fmt.Sprintf(rowFormats[index%len(rowFormats)], index)
	}
	return `{"rows":[` + strings.Join(rows, ",") + `]}`
}

// padReply inserts spaces before the first row, so that the first batch ends
// after byteCount bytes of reply.
func padReply(reply string, byteCount int) string {
	return strings.Replace(reply, rowsOpening, rowsOpening+strings.Repeat(" ", batchBytes-byteCount), 1)
}

func decodeWithGeneratedClient(t *testing.T, reply string) []domain.Row {
	t.Helper()
	var response searchconsole.SearchAnalyticsQueryResponse
	require.NoError(t, json.Unmarshal([]byte(reply), &response))
	rows := make([]domain.Row, len(response.Rows))
	for index, row := range response.Rows {
		copy(rows[index].Key[:], row.Keys)
		rows[index].Metrics = domain.Metrics{Clicks: int(row.Clicks), Impressions: int(row.Impressions), Position: row.Position}
	}
	return rows
}

func TestDecodedRowsEqualThoseOfGooglesGeneratedClient(t *testing.T) {
	t.Parallel()
	var indented bytes.Buffer
	require.NoError(t, json.Indent(&indented, []byte(buildReply(1000)), "", "  "))
	for name, reply := range map[string]string{"one batch": buildReply(4), "many batches": buildReply(5000), "indented": indented.String()} {
		t.Run(name, func(t *testing.T) {
			page, err := decodeReportPage(t.Context(), strings.NewReader(reply), domain.MaxPageSize)

			require.NoError(t, err)
			assert.Equal(t, decodeWithGeneratedClient(t, reply), page.Rows)
		})
	}
}

func TestABatchCanEndAtAnyByteOfAReply(t *testing.T) {
	t.Parallel()
	reply := buildReply(4)
	for byteCount := range len(reply) + 1 {
		page, err := decodeReportPage(t.Context(), strings.NewReader(padReply(reply, byteCount)), domain.MaxPageSize)

		require.NoError(t, err, byteCount)
		assert.Equal(t, decodeWithGeneratedClient(t, reply), page.Rows, byteCount)
	}
}

func TestCompleteRowsAreDecodedBeforeTheReplyEnds(t *testing.T) {
	t.Parallel()
	var decoder pageDecoder
	decoder.undecoded.WriteString(`{"rows":[{"keys":["rye"]},{"keys":["oat"]},{"keys":["spe`)

	require.True(t, decoder.decodeBatch())

	assert.Equal(t, []domain.Row{{Key: domain.RowKey{"rye"}}, {Key: domain.RowKey{"oat"}}}, decoder.rows)
}

func TestMetadataIsReadOnEitherSideOfManyBatches(t *testing.T) {
	t.Parallel()
	rows, metadata := strings.Trim(buildReply(2000), "{}"), `"metadata":{"firstIncompleteDate":"2027-01-07"}`
	for _, fields := range []string{rows + "," + metadata, metadata + "," + rows} {
		page, err := decodeReportPage(t.Context(), strings.NewReader("{"+fields+"}"), domain.MaxPageSize)

		require.NoError(t, err)
		assert.Equal(t, domain.Date("2027-01-07"), page.FirstIncompleteDate)
	}
}

func TestAReplyTruncatedAtAnyByteIsAnError(t *testing.T) {
	t.Parallel()
	reply := buildReply(8)
	for byteCount := range len(reply) {
		_, err := decodeReportPage(t.Context(), strings.NewReader(padReply(reply[:byteCount], len(reply)/2)), domain.MaxPageSize)

		assert.Error(t, err, byteCount)
	}
}

func TestAReadErrorAfterTheLastRowIsReturned(t *testing.T) {
	t.Parallel()
	body := io.MultiReader(strings.NewReader(buildReply(4)), iotest.ErrReader(io.ErrUnexpectedEOF))

	_, err := decodeReportPage(t.Context(), body, domain.MaxPageSize)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

// decodeWithoutFreeSlot fails at once where a request would wait for an admission slot.
func decodeWithoutFreeSlot(t *testing.T, reply string) error {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	ctx, release := admission.NewLimiter(0).TrackRequest(ctx)
	defer release()
	_, err := decodeReportPage(ctx, strings.NewReader(reply), domain.MaxPageSize)
	return err
}

func TestALargeReplyNeedsAnAdmissionSlot(t *testing.T) {
	t.Parallel()
	assert.Equal(t, domain.CodeRateLimited, domain.CodeOf(decodeWithoutFreeSlot(t, buildReply(5000))))
}

func TestASmallReplyNeedsNoAdmissionSlot(t *testing.T) {
	t.Parallel()
	assert.NoError(t, decodeWithoutFreeSlot(t, buildReply(2000)))
}

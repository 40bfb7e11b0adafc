package google

import (
	"bytes"
	"context"
	"errors"
	"io"

	"github.com/segmentio/encoding/json"

	"rankline/server/internal/admission"
	"rankline/server/internal/domain"
)

const (
	batchBytes = 32 << 10
	// largeBodyBytes is the size from which reading a reply needs an admission slot.
	largeBodyBytes = 8 * batchBytes

	rowsOpening  = `{"rows":[`
	rowSeparator = `,{"keys":`
)

// searchAnalyticsReply replaces the generated client's type, whose custom
// unmarshalers parse every row and number a second time.
type searchAnalyticsReply struct {
	Rows     []searchAnalyticsRow `json:"rows"`
	Metadata struct {
		FirstIncompleteDate domain.Date `json:"firstIncompleteDate"`
	} `json:"metadata"`
}

type searchAnalyticsRow struct {
	Keys        domain.RowKey `json:"keys"`
	Clicks      float64       `json:"clicks"`
	Impressions float64       `json:"impressions"`
	Position    float64       `json:"position"`
}

// pageDecoder decodes a reply in batches of rows while it arrives, so that its
// megabytes of JSON are never in memory at once.
type pageDecoder struct {
	// undecoded is the reply so far, less the rows that are already decoded.
	undecoded bytes.Buffer
	rows      []domain.Row

	// Every batch reuses these two.
	batchText bytes.Buffer
	batch     []searchAnalyticsRow
}

// decodeReportPage reads the reply to a request for up to rowLimit rows. Once a
// batch fails, as in an indented reply, the remainder is decoded in one call.
func decodeReportPage(ctx context.Context, body io.Reader, rowLimit int) (domain.ReportPage, error) {
	var decoder pageDecoder
	isBatching := true
	for byteCount := 0; ; byteCount += batchBytes {
		if byteCount == largeBodyBytes {
			if err := admission.AcquireSlot(ctx); err != nil {
				return domain.ReportPage{}, err
			}
			decoder.rows = append(make([]domain.Row, 0, rowLimit), decoder.rows...)
		}
		_, err := io.CopyN(&decoder.undecoded, body, batchBytes)
		if errors.Is(err, io.EOF) {
			return decoder.decodeRemainder()
		}
		if err != nil {
			return domain.ReportPage{}, err
		}
		isBatching = isBatching && decoder.decodeBatch()
	}
}

// decodeBatch moves the rows before the last rowSeparator from d.undecoded to
// d.rows. Their text makes a valid array only if that separator is between two
// rows, so one inside or after an unknown field gives false.
func (d *pageDecoder) decodeBatch() (isDecoded bool) {
	text, hasOpening := bytes.CutPrefix(d.undecoded.Bytes(), []byte(rowsOpening))
	commaIndex := bytes.LastIndex(text, []byte(rowSeparator))
	if !hasOpening || commaIndex < 0 {
		return false
	}
	d.batchText.Reset()
	d.batchText.WriteByte('[')
	d.batchText.Write(text[:commaIndex])
	d.batchText.WriteByte(']')
	// Unmarshal would keep the last batch's values for absent fields.
	clear(d.batch)
	if json.Unmarshal(d.batchText.Bytes(), &d.batch) != nil {
		return false
	}
	d.appendRows(d.batch)

	remainder := bytes.Clone(text[commaIndex+1:])
	d.undecoded.Truncate(len(rowsOpening))
	d.undecoded.Write(remainder)
	return true
}

func (d *pageDecoder) decodeRemainder() (domain.ReportPage, error) {
	var reply searchAnalyticsReply
	if err := json.Unmarshal(d.undecoded.Bytes(), &reply); err != nil {
		return domain.ReportPage{}, err
	}
	d.appendRows(reply.Rows)
	return domain.ReportPage{Rows: d.rows, FirstIncompleteDate: reply.Metadata.FirstIncompleteDate}, nil
}

func (d *pageDecoder) appendRows(rows []searchAnalyticsRow) {
	for _, row := range rows {
		metrics := domain.Metrics{Clicks: int(row.Clicks), Impressions: int(row.Impressions), Position: row.Position}
		d.rows = append(d.rows, domain.Row{Key: row.Keys, Metrics: metrics})
	}
}

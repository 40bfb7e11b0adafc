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

	// rowSeparator precedes each row but the first. No string can contain it,
	// since a string's quotes are escaped.
	rowSeparator = `,{"keys":`
	rowsOpening  = `{"rows":[`
	rowsClosing  = `]}`
)

// searchAnalyticsReply replaces the generated client's type, whose custom
// unmarshalers parse every row and number a second time.
type searchAnalyticsReply struct {
	Rows []struct {
		Keys        domain.RowKey `json:"keys"`
		Clicks      float64       `json:"clicks"`
		Impressions float64       `json:"impressions"`
		Position    float64       `json:"position"`
	} `json:"rows"`
	Metadata struct {
		FirstIncompleteDate domain.Date `json:"firstIncompleteDate"`
	} `json:"metadata"`
}

// pageDecoder decodes a reply in batches of rows while it arrives, so that its
// megabytes of JSON are never in memory at once. Each batch is a valid reply.
type pageDecoder struct {
	undecoded bytes.Buffer
	batch     searchAnalyticsReply
	rows      []domain.Row
}

// decodeReportPage reads the reply to a request for up to rowLimit rows.
func decodeReportPage(ctx context.Context, body io.Reader, rowLimit int) (domain.ReportPage, error) {
	var decoder pageDecoder
	for byteCount := 0; ; byteCount += batchBytes {
		if byteCount == largeBodyBytes {
			if err := admission.AcquireSlot(ctx); err != nil {
				return domain.ReportPage{}, err
			}
			decoder.rows = append(make([]domain.Row, 0, rowLimit), decoder.rows...)
		}
		_, err := io.CopyN(&decoder.undecoded, body, batchBytes)
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return domain.ReportPage{}, err
		}
		if err := decoder.decodeCompleteRows(); err != nil {
			return domain.ReportPage{}, err
		}
	}
	if err := decoder.decodeBatch(); err != nil {
		return domain.ReportPage{}, err
	}
	return domain.ReportPage{Rows: decoder.rows, FirstIncompleteDate: decoder.batch.Metadata.FirstIncompleteDate}, nil
}

// decodeCompleteRows leaves the last row undecoded, since it may be incomplete.
// A reply without rowSeparator, such as an indented one, stays a single batch.
func (d *pageDecoder) decodeCompleteRows() error {
	commaIndex := bytes.LastIndex(d.undecoded.Bytes(), []byte(rowSeparator))
	if commaIndex < 0 {
		return nil
	}
	lastRow := string(d.undecoded.Bytes()[commaIndex+1:])
	d.undecoded.Truncate(commaIndex)
	d.undecoded.WriteString(rowsClosing)
	if err := d.decodeBatch(); err != nil {
		return err
	}
	d.undecoded.WriteString(rowsOpening + lastRow)
	return nil
}

// decodeBatch moves all of d.undecoded to d.rows.
func (d *pageDecoder) decodeBatch() error {
	// Unmarshal reuses the rows of the last batch, and would keep their values for absent fields.
	clear(d.batch.Rows)
	if err := json.Unmarshal(d.undecoded.Bytes(), &d.batch); err != nil {
		return err
	}
	d.undecoded.Reset()
	for _, row := range d.batch.Rows {
		metrics := domain.Metrics{Clicks: int(row.Clicks), Impressions: int(row.Impressions), Position: row.Position}
		d.rows = append(d.rows, domain.Row{Key: row.Keys, Metrics: metrics})
	}
	return nil
}

package performance

import (
	"context"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/sync/errgroup"

	"rankline/server/internal/domain"
)

const (
	// maxExpressionLength is Google's limit for a filter.
	maxExpressionLength = 4096
	maxParallelBatches  = 4
)

// HistoryRequest names the queries whose daily metrics are read.
type HistoryRequest struct {
	SiteURL    string
	SearchType domain.SearchType
	Period     domain.Period
	// Queries may have any letter case and spacing.
	Queries []string
}

// QueryHistory holds the days on which Query had impressions, oldest first.
// Query is spelled as in the request, and each row's key is its date.
type QueryHistory struct {
	Query string
	Rows  []domain.Row
}

// ReadQueryHistories returns a history for each of request.Queries, in order.
// One call to Google covers many queries.
func (r *Reader) ReadQueryHistories(ctx context.Context, accessToken string, request HistoryRequest) ([]QueryHistory, error) {
	expressions := buildBatchExpressions(request.Queries, request.Period.CountDays())
	reports := make([]Report, len(expressions))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxParallelBatches)
	for index, expression := range expressions {
		group.Go(func() (err error) {
			reports[index], err = r.ReadDays(ctx, accessToken, domain.ReportQuery{
				SiteURL:    request.SiteURL,
				SearchType: request.SearchType,
				Period:     request.Period,
				Dimensions: []domain.Dimension{domain.DimensionDate, domain.DimensionQuery},
				Filters:    []domain.Filter{{Dimension: domain.DimensionQuery, Operator: domain.OperatorIncludingRegex, Expression: expression}},
			})
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return groupByQuery(request.Queries, reports), nil
}

func groupByQuery(queries []string, reports []Report) []QueryHistory {
	rowsByQuery := map[string][]domain.Row{}
	for _, report := range reports {
		for _, row := range report.Rows {
			date, query := row.Key[0], row.Key[1]
			rowsByQuery[query] = append(rowsByQuery[query], domain.Row{Key: domain.RowKey{date}, Metrics: row.Metrics})
		}
	}
	histories := make([]QueryHistory, len(queries))
	for index, query := range queries {
		histories[index] = QueryHistory{Query: query, Rows: rowsByQuery[normalizeQuery(query)]}
	}
	return histories
}

// buildBatchExpressions returns regular expressions that together match exactly
// queries. Each is short enough for Google, and its rows fit on one page.
func buildBatchExpressions(queries []string, dayCount int) []string {
	literals := make([]string, len(queries))
	for index, query := range queries {
		literals[index] = regexp.QuoteMeta(normalizeQuery(query))
	}
	slices.Sort(literals)
	literals = slices.Compact(literals)

	var expressions []string
	for len(literals) > 0 {
		size := min(len(literals), max(1, (domain.MaxPageSize-1)/dayCount))
		for size > 1 && len(joinAlternatives(literals[:size])) > maxExpressionLength {
			size--
		}
		expressions = append(expressions, joinAlternatives(literals[:size]))
		literals = literals[size:]
	}
	return expressions
}

func joinAlternatives(literals []string) string {
	return "^(?:" + strings.Join(literals, "|") + ")$"
}

// normalizeQuery spells text as Google reports queries: in lower case, with
// single spaces.
func normalizeQuery(text string) string {
	return strings.Join(strings.Fields(strings.ToLower(text)), " ")
}

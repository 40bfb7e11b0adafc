package performance

import (
	"context"
	"net/url"
	"runtime"
	"slices"
	"strings"
	"time"

	"golang.org/x/sync/errgroup"

	"rankline/server/internal/domain"
)

const (
	// searchTimeout bounds the processor time that one expression can take.
	searchTimeout   = 5 * time.Second
	searchChunkSize = 1000
)

// Search keeps the rows whose key matches Expression, in any letter case.
// Operator is OperatorContains, OperatorNotContains or OperatorIncludingRegex.
type Search struct {
	Operator   domain.Operator
	Expression string
}

// keyMatcher reports whether a row is kept. A nil keyMatcher keeps every row.
type keyMatcher func(key domain.RowKey) bool

func compileSearch(search Search) (keyMatcher, error) {
	substring := foldText(normalizeQuery(search.Expression))
	if substring == "" {
		return nil, nil
	}
	matchText := func(text string) bool { return strings.Contains(foldText(text), substring) }
	if search.Operator == domain.OperatorIncludingRegex {
		var err error
		if matchText, err = compileRegex(search.Expression); err != nil {
			return nil, err
		}
	}
	isNegated := search.Operator == domain.OperatorNotContains
	return func(key domain.RowKey) bool {
		isMatch := matchValue(key[0], matchText) || matchValue(key[1], matchText)
		return isMatch != isNegated
	}, nil
}

// foldText also straightens the apostrophe that phone keyboards type.
func foldText(text string) string {
	return strings.ReplaceAll(strings.ToLower(text), "’", "'")
}

// matchValue also tries value without percent-encoding, as the app shows pages.
func matchValue(value string, matchText func(string) bool) bool {
	if value == "" {
		return false
	}
	if matchText(value) {
		return true
	}
	if !strings.Contains(value, "%") {
		return false
	}
	decoded, err := url.PathUnescape(value)
	return err == nil && matchText(decoded)
}

// validateFilters refuses a bad regular expression before it costs a call.
func validateFilters(filters []domain.Filter) error {
	for _, filter := range filters {
		if filter.Operator != domain.OperatorIncludingRegex && filter.Operator != domain.OperatorExcludingRegex {
			continue
		}
		if _, err := compileRegex(filter.Expression); err != nil {
			return err
		}
	}
	return nil
}

// searchRows uses every core, since a regular expression can take microseconds a row.
func searchRows(ctx context.Context, rows []domain.Row, matchKey keyMatcher) ([]domain.Row, error) {
	if matchKey == nil {
		return rows, nil
	}
	ctx, cancel := context.WithTimeout(ctx, searchTimeout)
	defer cancel()
	chunks := slices.Collect(slices.Chunk(rows, searchChunkSize))
	matches := make([][]domain.Row, len(chunks))
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, chunk := range chunks {
		group.Go(func() error {
			for _, row := range chunk {
				if err := ctx.Err(); err != nil {
					return domain.Errorf(domain.CodeInvalidExpression, "expression takes too long to match: %w", err)
				}
				if matchKey(row.Key) {
					matches[index] = append(matches[index], row)
				}
			}
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return slices.Concat(matches...), nil
}

package performance

import (
	"context"
	"net/url"
	"regexp"
	"strings"

	"rankline/server/internal/domain"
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
	substring := normalizeQuery(search.Expression)
	if substring == "" {
		return nil, nil
	}
	matchText := func(text string) bool { return strings.Contains(strings.ToLower(text), substring) }
	if search.Operator == domain.OperatorIncludingRegex {
		pattern, err := compileExpression("(?i)" + search.Expression)
		if err != nil {
			return nil, err
		}
		matchText = pattern.MatchString
	}
	isNegated := search.Operator == domain.OperatorNotContains
	return func(key domain.RowKey) bool {
		isMatch := matchValue(key[0], matchText) || matchValue(key[1], matchText)
		return isMatch != isNegated
	}, nil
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

func compileExpression(expression string) (*regexp.Regexp, error) {
	pattern, err := regexp.Compile(expression)
	if err != nil {
		return nil, domain.Errorf(domain.CodeInvalidExpression, "expression is not valid RE2: %w", err)
	}
	return pattern, nil
}

// validateFilters refuses a bad regular expression before it costs a call.
func validateFilters(filters []domain.Filter) error {
	for _, filter := range filters {
		if filter.Operator != domain.OperatorIncludingRegex && filter.Operator != domain.OperatorExcludingRegex {
			continue
		}
		if _, err := compileExpression(filter.Expression); err != nil {
			return err
		}
	}
	return nil
}

// searchRows stops when ctx ends, since an expression can be expensive.
func searchRows(ctx context.Context, rows []domain.Row, matchKey keyMatcher) ([]domain.Row, error) {
	if matchKey == nil {
		return rows, nil
	}
	var matches []domain.Row
	for _, row := range rows {
		if err := ctx.Err(); err != nil {
			return nil, domain.Errorf(domain.CodeInvalidExpression, "expression takes too long to match: %w", err)
		}
		if matchKey(row.Key) {
			matches = append(matches, row)
		}
	}
	return matches, nil
}

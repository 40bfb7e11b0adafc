package performance

import (
	"regexp"
	"regexp/syntax"
	"slices"
	"strings"
	"unicode"

	"rankline/server/internal/domain"
)

// compileRegex returns a case-insensitive matcher for an RE2 expression. It
// first looks for the expression's literals, which is many times faster than
// package regexp and rules out most rows.
func compileRegex(expression string) (matchText func(string) bool, err error) {
	tree, err := syntax.Parse(expression, syntax.Perl)
	if err != nil {
		return nil, domain.Errorf(domain.CodeInvalidExpression, "expression is not valid RE2: %w", err)
	}
	pattern, err := regexp.Compile("(?i)" + expression)
	if err != nil {
		return nil, domain.Errorf(domain.CodeInvalidExpression, "expression cannot be matched in any letter case: %w", err)
	}
	literals := findRequiredLiterals(tree)
	if literals == nil {
		return pattern.MatchString, nil
	}
	return func(text string) bool {
		lowerText := strings.ToLower(text)
		hasLiteral := slices.ContainsFunc(literals, func(literal string) bool { return strings.Contains(lowerText, literal) })
		return hasLiteral && pattern.MatchString(text)
	}, nil
}

// findRequiredLiterals returns lower-case strings of which every match of tree
// contains at least one, or nil if it finds none.
func findRequiredLiterals(tree *syntax.Regexp) []string {
	var literals []string
	switch tree.Op {
	case syntax.OpLiteral:
		// Outside ASCII, lower-casing and case folding can disagree.
		if slices.Max(tree.Rune) <= unicode.MaxASCII {
			literals = []string{strings.ToLower(string(tree.Rune))}
		}
	case syntax.OpCapture, syntax.OpPlus, syntax.OpConcat:
		for _, part := range tree.Sub {
			if candidates := findRequiredLiterals(part); getShortestLength(candidates) > getShortestLength(literals) {
				literals = candidates
			}
		}
	case syntax.OpAlternate:
		for _, alternative := range tree.Sub {
			candidates := findRequiredLiterals(alternative)
			if candidates == nil {
				return nil
			}
			literals = append(literals, candidates...)
		}
	}
	return literals
}

func getShortestLength(literals []string) int {
	if literals == nil {
		return 0
	}
	return len(slices.MinFunc(literals, func(a, b string) int { return len(a) - len(b) }))
}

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
// first looks for the literals and repeated characters that a match requires,
// which is many times faster than package regexp and rules out most rows.
func compileRegex(expression string) (matchText func(string) bool, err error) {
	tree, err := syntax.Parse(expression, syntax.Perl|syntax.FoldCase)
	if err != nil {
		return nil, domain.Errorf(domain.CodeInvalidExpression, "expression is not valid RE2: %w", err)
	}
	pattern, err := regexp.Compile("(?i)" + expression)
	if err != nil {
		return nil, domain.Errorf(domain.CodeInvalidExpression, "expression cannot be matched in any letter case: %w", err)
	}
	literals, repeats := findRequiredLiterals(tree), findRequiredRepeats(tree, 1)
	return func(text string) bool {
		return hasAnyLiteral(text, literals) && hasAllRepeats(text, repeats) && pattern.MatchString(text)
	}, nil
}

// hasAnyLiteral is true for nil literals.
func hasAnyLiteral(text string, literals []string) bool {
	if literals == nil {
		return true
	}
	// The long s matches "s" in any letter case, but is already lower case.
	lowerText := strings.ReplaceAll(strings.ToLower(text), "ſ", "s")
	return slices.ContainsFunc(literals, func(literal string) bool { return strings.Contains(lowerText, literal) })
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

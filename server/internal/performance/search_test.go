package performance

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rankline/server/internal/domain"
)

func TestSearch(t *testing.T) {
	service := newServiceWithRows(
		buildRow("rye bread", 4, 9, 1),
		buildRow("c++ books", 3, 9, 1),
		buildRow("/Caf%C3%A9", 2, 9, 1),
		buildRow("/50%", 1, 9, 1),
	)
	for name, test := range map[string]struct {
		search   Search
		expected []string
	}{
		"ignores case and spacing":     {Search{domain.OperatorContains, " RYE  Bread "}, []string{"rye bread"}},
		"takes symbols literally":      {Search{domain.OperatorContains, "c++"}, []string{"c++ books"}},
		"matches a decoded page":       {Search{domain.OperatorContains, "café"}, []string{"/Caf%C3%A9"}},
		"matches a malformed encoding": {Search{domain.OperatorContains, "50%"}, []string{"/50%"}},
		"can exclude":                  {Search{domain.OperatorNotContains, "/"}, []string{"rye bread", "c++ books"}},
		"takes a regular expression":   {Search{domain.OperatorIncludingRegex, `^RYE|\d%$`}, []string{"rye bread", "/50%"}},
		"keeps every row when blank":   {Search{domain.OperatorNotContains, " "}, []string{"rye bread", "c++ books", "/Caf%C3%A9", "/50%"}},
	} {
		t.Run(name, func(t *testing.T) {
			request := buildRequest()
			request.Search = test.search

			assert.Equal(t, test.expected, listKeys(getPage(t, service, request).Rows))
		})
	}
}

func TestSearchMatchesEitherApostrophe(t *testing.T) {
	service := newServiceWithRows(buildRow("men's boots", 2, 9, 1), buildRow("men’s hats", 1, 9, 1))
	request := buildRequest()
	request.Search = Search{Operator: domain.OperatorContains, Expression: "men’s"}

	assert.Len(t, getPage(t, service, request).Rows, 2)
}

func TestSearchCoversGooglesLastPage(t *testing.T) {
	request := buildRequest()
	request.Search = Search{Operator: domain.OperatorContains, Expression: "59999"}

	assert.Equal(t, []string{"query 59999"}, listKeys(getPage(t, newServiceWithRows(buildRows(60_000)...), request).Rows))
}

func TestABadExpressionIsRefusedBeforeAnyCall(t *testing.T) {
	for name, request := range map[string]Request{
		"search": {Search: Search{Operator: domain.OperatorIncludingRegex, Expression: "(rye"}},
		"filter": {Query: domain.ReportQuery{Filters: []domain.Filter{{Operator: domain.OperatorExcludingRegex, Expression: "(?!rye)"}}}},
	} {
		t.Run(name, func(t *testing.T) {
			source := &fakeSource{}

			_, err := source.newService().GetReport(t.Context(), ana, request)

			assert.Equal(t, domain.CodeInvalidExpression, domain.CodeOf(err))
			assert.Empty(t, source.calls)
		})
	}
}

func assertAgreementWithPackageRegexp(t *testing.T, expressions, texts []string) {
	t.Helper()
	for _, expression := range expressions {
		matchText, err := compileRegex(expression)
		require.NoError(t, err)
		pattern := regexp.MustCompile("(?i)" + expression)
		for _, text := range texts {
			require.Equal(t, pattern.MatchString(text), matchText(text), "%s on %q", expression, text)
		}
	}
}

func TestCompileRegexAgreesWithPackageRegexpOnLiterals(t *testing.T) {
	expressions := []string{`(wool|linen).*rug`, `^(how|what)\b`, `rugs?$`, `(big )?rug`, `wool|\d`, `wool|`, `(ru)+g`, `x*rug`, `(wool){0,2}rug`, `οδος`, `ſ`, `[^a-z ]`}
	texts := []string{"Wool Rug", "linen rugs", "rug", "how to", "2027", "ΟΔΟΣ", "οδοσ", "rugſ", "towel"}

	assertAgreementWithPackageRegexp(t, expressions, texts)
}

func TestCompileRegexAgreesWithPackageRegexpOnRepeats(t *testing.T) {
	expressions := []string{`(\S+\s){2,}`, `^(\w+ ){2}\w+$`, `([^" "]*\s){3,}?`, `(\w+\s?){3}`, `(\s{2}){0,2}a`, `((ab){2}){2}`, `(a|\d){4}`, `[a-b]{4}`, `\d{4}|rug`, `σ{2}`, `[^\s\S]{2}`}
	texts := []string{"", "rug", "wool rug", "a wool rug", "a\tbig wool rug", "ABab", "abABabab", "2027", "a1a1", "Σς"}

	assertAgreementWithPackageRegexp(t, expressions, texts)
}

package performance

import (
	"fmt"
	"math/rand/v2"
	"strings"
	"testing"
)

var (
	// \u212a is the Kelvin sign, and \xff is invalid UTF-8, as a decoded page can be.
	textCharacters = []string{"a", "A", "s", "S", "ſ", "k", "\u212a", "i", "İ", "ı", "σ", "ς", "Σ", "ß", "ẞ", "1", " ", "\n", "\xff"}
	regexAtoms     = []string{
		"", "a", "A", "s", "ſ", "k", "\u212a", "i", "İ", "ς", "ß", "1", " ", "as", "Sk",
		`\x{fffd}`, ".", `\w`, `\W`, `\s`, `\S`, `\d`, `\b`, "^", "$", "[a-k]", "[^s]", "[kK]", `\p{Lu}`, `\p{Greek}`,
	}
	regexFormats = []string{
		"%s%s", "%s|%s", "(%s|%s)", "(%s)?%s", "(%s)*%s", "(%s)+%s",
		"(%s){2}%s", "(?:%s){2,}?%s", "(%s){0,2}%s", "(?-i:%s)%s", "%s(?-i)%s",
	}
)

func pickString(random *rand.Rand, choices []string) string {
	return choices[random.IntN(len(choices))]
}

func buildRandomExpression(random *rand.Rand, maxDepth int) string {
	if maxDepth == 0 || random.IntN(4) == 0 {
		return pickString(random, regexAtoms)
	}
	return fmt.Sprintf(pickString(random, regexFormats), buildRandomExpression(random, maxDepth-1), buildRandomExpression(random, maxDepth-1))
}

func buildRandomText(random *rand.Rand) string {
	var text strings.Builder
	for range random.IntN(6) {
		text.WriteString(strings.Repeat(pickString(random, textCharacters), 1+random.IntN(2)))
	}
	return text.String()
}

func TestCompileRegexAgreesWithPackageRegexpOnRandomExpressions(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 0))
	expressions, texts := make([]string, 3000), make([]string, 200)
	for index := range expressions {
		expressions[index] = buildRandomExpression(random, 3)
	}
	for index := range texts {
		texts[index] = buildRandomText(random)
	}

	assertAgreementWithPackageRegexp(t, expressions, texts)
}

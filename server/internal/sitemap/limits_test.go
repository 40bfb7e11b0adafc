package sitemap

import (
	"fmt"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"rankline/server/internal/sitemap/pageurl"
	"rankline/server/internal/sitemap/sitemapfile"
)

func TestFileThatTakesAnIndexPastAMillionURLsIsRefused(t *testing.T) {
	run := countRun{urlCount: 999_999}

	err := run.addFile(File{}, make([]pageurl.URL, 2))

	assert.Equal(t, sitemapfile.Failure{Reason: "index_too_large"}, err)
}

func TestPageExpressionsMatchEveryPageWithinGooglesLengthLimit(t *testing.T) {
	conflictsByPage := map[string]conflict{}
	for index := range 300 {
		conflictsByPage[fmt.Sprintf("https://example.com/c++_(%d)?page=2", index)] = conflict{}
	}

	expressions := buildPageExpressions(conflictsByPage)

	for _, expression := range expressions {
		assert.LessOrEqual(t, len(expression), 4096)
	}
	anyPage := regexp.MustCompile(strings.Join(expressions, "|"))
	for page := range conflictsByPage {
		assert.Regexp(t, anyPage, page)
	}
}

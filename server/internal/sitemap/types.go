// Package sitemap manages a property's sitemaps, inspects URLs, and counts the
// indexed pages of each sitemap, which Google's API no longer reports.
package sitemap

import (
	"time"

	"rankline/server/internal/sitemap/sitemapfile"
)

// Site is one account's view of a property.
type Site struct {
	AccountID string
	SiteURL   string
}

// Target names a sitemap, or one child of it if ChildPath is set.
type Target struct {
	Site
	Path      string
	ChildPath string
}

// Sitemap is an entry of Google's list. Its times are zero where Google has none.
type Sitemap struct {
	Path           string
	Type           string
	LastSubmitted  time.Time
	LastDownloaded time.Time
	IsPending      bool
	IsIndex        bool
	SubmittedCount int
	IndexedCount   int
	ImageCount     int
	VideoCount     int
	NewsCount      int
	WarningCount   int
	ErrorCount     int
}

// Verdict is the overall result of an inspection.
type Verdict string

const (
	VerdictPass    Verdict = "PASS"
	VerdictNeutral Verdict = "NEUTRAL"
	VerdictFail    Verdict = "FAIL"
)

// Inspection is what Google's index holds about a URL. Unspecified values are zero.
// It is stored as JSON.
type Inspection struct {
	URL              string    `json:"url"`
	Verdict          Verdict   `json:"verdict"`
	CoverageState    string    `json:"coverageState"`
	RobotsTxtState   string    `json:"robotsTxtState"`
	IndexingState    string    `json:"indexingState"`
	PageFetchState   string    `json:"pageFetchState"`
	CrawledAs        string    `json:"crawledAs"`
	LastCrawlTime    time.Time `json:"lastCrawlTime"`
	GoogleCanonical  string    `json:"googleCanonical"`
	UserCanonical    string    `json:"userCanonical"`
	SearchConsoleURL string    `json:"searchConsoleUrl"`
	CheckedAt        time.Time `json:"checkedAt"`
}

// State is what the newest evidence says about a page.
type State string

const (
	StateIndexed    State = "indexed"
	StateNotIndexed State = "not_indexed"
	StateUnchecked  State = "unchecked"
)

// Evidence is the state of a page. CoverageState and CheckedAt are set only if
// an inspection decided it.
type Evidence struct {
	State         State
	CoverageState string
	CheckedAt     time.Time
}

// Status is the outcome of the latest attempt to count a sitemap.
type Status string

const (
	StatusPending Status = "pending"
	StatusReady   Status = "ready"
	StatusFailed  Status = "failed"
)

// Counts holds the number of pages in each state.
type Counts map[State]int

// GetTotal returns the number of pages in any state.
func (c Counts) GetTotal() int {
	return c[StateIndexed] + c[StateNotIndexed] + c[StateUnchecked]
}

// Coverage joins the latest attempt to count a sitemap with the latest result.
type Coverage struct {
	// Status, Failure and ExpiresAt describe the attempt, and are zero without one.
	Status    Status
	Failure   sitemapfile.Failure
	ExpiresAt time.Time

	// CountedAt is zero until a count has succeeded.
	CountedAt    time.Time
	Counts       Counts
	RecheckCount int
	SkippedCount int
	Reasons      []Reason
	Children     []Child

	Usage Usage
}

// NarrowToChild gives the coverage of an index the date and failure of one
// child. A pending or failed attempt on the index applies to the child as well.
func (c *Coverage) NarrowToChild(child Child) {
	c.CountedAt, c.Children = child.CountedAt, nil
	if c.Status == StatusReady && child.Failure.Reason != "" {
		c.Status, c.Failure = StatusFailed, child.Failure
	}
}

// Reason is a group of unindexed pages.
type Reason struct {
	CoverageState string
	PageCount     int
}

// Child is a file of an index. With a Failure, Counts dates from CountedAt.
type Child struct {
	Path      string
	Failure   sitemapfile.Failure
	CountedAt time.Time
	Counts    Counts
}

// PageQuery selects pages of a counted sitemap. Empty strings do not filter.
type PageQuery struct {
	State         State
	CoverageState string
	Search        string
	Cursor        int
	RowLimit      int
}

// Page is a URL of a counted sitemap.
type Page struct {
	URL string
	Evidence
}

// PageList is the result of a PageQuery. NextCursor is 0 after the last page.
type PageList struct {
	Pages      []Page
	NextCursor int
}

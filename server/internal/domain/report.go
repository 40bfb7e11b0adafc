package domain

// MaxPageSize is the most rows that one search analytics call returns.
const MaxPageSize = 25_000

// Dimension is a value that a report groups or filters by.
type Dimension string

const (
	DimensionDate    Dimension = "date"
	DimensionQuery   Dimension = "query"
	DimensionPage    Dimension = "page"
	DimensionCountry Dimension = "country"
	DimensionDevice  Dimension = "device"
)

// SearchType is a Google surface, in Google's spelling.
type SearchType string

// SearchTypeWeb is the default surface.
const SearchTypeWeb SearchType = "web"

// Operator compares a dimension's value with an expression.
type Operator string

const (
	OperatorEquals         Operator = "equals"
	OperatorNotEquals      Operator = "notEquals"
	OperatorContains       Operator = "contains"
	OperatorNotContains    Operator = "notContains"
	OperatorIncludingRegex Operator = "includingRegex"
	OperatorExcludingRegex Operator = "excludingRegex"
)

// Filter restricts a report to the traffic whose Dimension matches Expression.
type Filter struct {
	Dimension  Dimension
	Operator   Operator
	Expression string
}

// ReportQuery identifies a search analytics report, apart from paging.
type ReportQuery struct {
	SiteURL string
	Period  Period
	// Dimensions has at most as many entries as a RowKey.
	Dimensions []Dimension
	Filters    []Filter
	// SearchType defaults to SearchTypeWeb.
	SearchType SearchType
}

// Metrics are the figures of one row. Position is 0 where Google reports none.
type Metrics struct {
	Clicks      int
	Impressions int
	Position    float64
}

// GetCTR returns clicks per impression, which is undefined without impressions.
func (m Metrics) GetCTR() (ctr float64, isDefined bool) {
	if m.Impressions == 0 {
		return 0, false
	}
	return float64(m.Clicks) / float64(m.Impressions), true
}

// HasPosition is false without impressions, and for Discover.
func (m Metrics) HasPosition() bool {
	return m.Impressions > 0 && m.Position > 0
}

// RowKey holds a row's values in the order of ReportQuery.Dimensions.
type RowKey [2]string

// Row is one row of a report.
type Row struct {
	Key RowKey
	Metrics
}

// ReportPage is the reply to one search analytics call.
type ReportPage struct {
	Rows []Row
	// FirstIncompleteDate is set if a report by date has unfinished days.
	FirstIncompleteDate Date
}

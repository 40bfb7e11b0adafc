// Package speed queues page speed runs and records their outcomes.
package speed

import (
	"fmt"
	"time"
)

// Strategy is the device that Google emulates: "mobile" or "desktop".
type Strategy string

// Target is what a run measures.
type Target struct {
	URL      string
	Strategy Strategy
}

// Run is one measurement of a Target.
type Run struct {
	ID string
	Target
	CreatedAt time.Time
	Outcome
}

// Outcome is empty while the run is running, and then has exactly one field set.
// It is stored as JSON.
type Outcome struct {
	Result        *Result       `json:"result,omitempty"`
	FailureReason FailureReason `json:"failureReason,omitempty"`
}

// Result holds the figures of a successful run.
type Result struct {
	// FinalURL is the address after redirects. It may be empty.
	FinalURL     string     `json:"finalUrl"`
	Score        int        `json:"score"`
	LCPMs        int        `json:"lcpMs"`
	CLS          float64    `json:"cls"`
	TBTMs        int        `json:"tbtMs"`
	FCPMs        int        `json:"fcpMs"`
	SpeedIndexMs int        `json:"speedIndexMs"`
	FieldData    *FieldData `json:"fieldData"`
	Fixes        []Fix      `json:"fixes"`
}

// FieldData is what Chrome measured for real users in the last 28 days.
type FieldData struct {
	// IsSiteWide is true if Google has too few visits of the page itself.
	IsSiteWide bool    `json:"isSiteWide"`
	Vitals     []Vital `json:"vitals"`
}

// Vital is one metric of FieldData. SpeedVital in openapi.yaml describes its fields.
type Vital struct {
	Metric    string  `json:"metric"`
	Value     float64 `json:"value"`
	GoodShare float64 `json:"goodShare"`
	PoorShare float64 `json:"poorShare"`
}

// FailureReason has the values of SpeedFailureReason in openapi.yaml.
type FailureReason string

const (
	ReasonPageUnreachable   FailureReason = "page_unreachable"
	ReasonPageError         FailureReason = "page_error"
	ReasonPageBlank         FailureReason = "page_blank"
	ReasonPageHung          FailureReason = "page_hung"
	ReasonNotHTML           FailureReason = "not_html"
	ReasonNoScore           FailureReason = "no_score"
	ReasonTimeout           FailureReason = "timeout"
	ReasonQuotaExceeded     FailureReason = "quota_exceeded"
	ReasonNotConfigured     FailureReason = "not_configured"
	ReasonGoogleUnavailable FailureReason = "google_unavailable"
)

func (r FailureReason) isTransient() bool {
	return r == ReasonGoogleUnavailable || r == ReasonTimeout
}

// Failure is an error whose cause the user can be told.
type Failure struct {
	Reason FailureReason
}

func (f Failure) Error() string {
	return fmt.Sprintf("the speed run failed with reason %s", f.Reason)
}

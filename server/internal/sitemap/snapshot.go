package sitemap

import (
	"context"
	"slices"
	"time"

	"rankline/server/internal/sitemap/pageurl"
	"rankline/server/internal/sitemap/sitemapfile"
)

// How long a snapshot in each stage keeps a request from starting another count.
const (
	// pendingLifetime is renewed by a job that runs or waits for a slot, so it
	// ends only if the job was lost in a crash or cannot reach PostgreSQL.
	pendingLifetime = time.Minute
	readyLifetime   = 24 * time.Hour
	failedLifetime  = 15 * time.Minute
)

// getFailureLifetime repeats the count of an oversized index only daily, because
// it downloads maxIndexURLs pages before it fails.
func getFailureLifetime(failure sitemapfile.Failure) time.Duration {
	if failure.Reason == sitemapfile.ReasonIndexTooLarge {
		return readyLifetime
	}
	return failedLifetime
}

// Snapshot is one attempt to count a sitemap.
type Snapshot struct {
	ID int64
	Target
	// ImpressionHashes is sorted.
	ImpressionHashes []int64
}

// GetEvidence decides the state of a page, given the stored inspections by URL
// hash. A stored inspection is the newest evidence, because saving impressions
// deletes the inspections that they supersede.
func (s Snapshot) GetEvidence(urlHash int64, inspections map[int64]Evidence) Evidence {
	if evidence, isInspected := inspections[urlHash]; isInspected {
		return evidence
	}
	if _, hasImpressions := slices.BinarySearch(s.ImpressionHashes, urlHash); hasImpressions {
		return Evidence{State: StateIndexed}
	}
	return Evidence{State: StateUnchecked}
}

// File is the sitemap itself, or one child of an index if ChildPath is set.
type File struct {
	ChildPath string
	// Index is the file's position in the snapshot, and FirstPosition that of its first page.
	Index         int
	FirstPosition int
	URLCount      int
	SkippedCount  int
	Failure       sitemapfile.Failure
	// CountedAt is when the pages were read, and zero if the file was never read.
	CountedAt time.Time
}

// PageChunk holds consecutive pages of File.
type PageChunk struct {
	File File
	// FirstPosition is the position of URLs[0] in the snapshot.
	FirstPosition int
	URLs          []pageurl.URL
}

// SnapshotStore builds a pending snapshot, which readers see only once it is
// finished. A snapshot that is no longer pending gives not_found.
type SnapshotStore interface {
	RenewSnapshot(ctx context.Context, snapshotID int64, expiresAt time.Time) (accountID string, err error)
	// StartSnapshot discards the files of an interrupted run.
	StartSnapshot(ctx context.Context, snapshotID int64) (Snapshot, error)
	// AddPages must receive the chunks in the order of their positions.
	AddPages(ctx context.Context, snapshot Snapshot, chunk PageChunk) error
	AddFiles(ctx context.Context, snapshot Snapshot, files []File) error
	// GetCountedURLs returns the pages that target had at its latest successful read.
	GetCountedURLs(ctx context.Context, target Target) (addresses []string, countedAt time.Time, err error)
	// PublishSnapshot replaces the sitemap's other snapshots.
	PublishSnapshot(ctx context.Context, snapshot Snapshot, now, expiresAt time.Time) error
	// FailSnapshot keeps the sitemap's published snapshot.
	FailSnapshot(ctx context.Context, snapshot Snapshot, failure sitemapfile.Failure, now, expiresAt time.Time) error
}

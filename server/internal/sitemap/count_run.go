package sitemap

import (
	"cmp"
	"context"
	"errors"
	"io"
	"slices"
	"sync"

	"rankline/server/internal/domain"
	"rankline/server/internal/sitemap/pageurl"
	"rankline/server/internal/sitemap/sitemapfile"
)

const (
	maxIndexURLs          = 1_000_000
	parallelDownloadCount = 4
)

// countRun adds the files of one sitemap to its snapshot. It holds the pages of
// one file at a time.
type countRun struct {
	*Counter
	snapshot Snapshot
	property pageurl.Property
	spool    *pageSpool
	files    []File
	urlCount int
	// childError is the failure of the first child that could not be read.
	childError error
}

// download holds either the content of a file or the error that prevented it.
type download struct {
	content io.ReadCloser
	err     error
}

// countPages reads every file before it stores a page. Storing is the slow step,
// so an index past maxIndexURLs fails without it.
func (r *countRun) countPages(ctx context.Context) error {
	if err := r.readSitemap(ctx); err != nil {
		return err
	}
	for range r.spool.chunkCount {
		if err := r.storeChunk(ctx); err != nil {
			return err
		}
	}
	return r.Store.AddFiles(ctx, r.snapshot, r.files)
}

func (r *countRun) readSitemap(ctx context.Context) error {
	sitemapURL, err := pageurl.Parse(r.snapshot.Path)
	if err != nil {
		return sitemapfile.Failure{Reason: sitemapfile.ReasonBlockedAddress}
	}
	childURLs, err := r.readRoot(ctx, r.downloadFile(ctx, sitemapURL))
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(childURLs, parallelDownloadCount) {
		if err := r.readChildren(ctx, batch); err != nil {
			return err
		}
	}
	if r.urlCount == 0 {
		// With a failed child, a count of 0 would be false.
		return r.childError
	}
	return nil
}

// readRoot adds the sitemap's own file, and returns its children if it is an index.
func (r *countRun) readRoot(ctx context.Context, root download) ([]pageurl.URL, error) {
	defer root.closeContent()
	if err := r.processingSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer r.processingSlots.Release(1)

	document, err := root.readDocument()
	if err != nil {
		return nil, err
	}
	if document.IsIndex {
		return document.URLs, r.addFile(File{SkippedCount: document.InvalidURLCount, CountedAt: r.Now()}, nil)
	}
	file, pageURLs, err := r.buildFile(document)
	if err != nil {
		return nil, err
	}
	return nil, r.addFile(file, pageURLs)
}

// readChildren downloads in parallel, then reads in order.
func (r *countRun) readChildren(ctx context.Context, childURLs []pageurl.URL) error {
	downloads := make([]download, len(childURLs))
	var group sync.WaitGroup
	for index, childURL := range childURLs {
		group.Go(func() { downloads[index] = r.downloadFile(ctx, childURL) })
	}
	group.Wait()
	for _, child := range downloads {
		defer child.closeContent()
	}

	for index, child := range downloads {
		if err := r.addChild(ctx, childURLs[index].Address, child); err != nil {
			return err
		}
	}
	return nil
}

func (r *countRun) addChild(ctx context.Context, childPath string, child download) error {
	if err := r.processingSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer r.processingSlots.Release(1)

	file, pageURLs, err := r.readChild(child)
	if failure, isFailure := errors.AsType[sitemapfile.Failure](err); isFailure {
		r.childError = cmp.Or(r.childError, err)
		file, pageURLs, err = r.restoreChild(ctx, childPath, failure)
	}
	if err != nil {
		return err
	}
	file.ChildPath = childPath
	return r.addFile(file, pageURLs)
}

func (r *countRun) readChild(child download) (File, []pageurl.URL, error) {
	document, err := child.readDocument()
	if err != nil {
		return File{}, nil, err
	}
	if document.IsIndex {
		return File{}, nil, sitemapfile.Failure{Reason: sitemapfile.ReasonNestedIndex}
	}
	return r.buildFile(document)
}

// restoreChild keeps the pages of the previous count, so that one failed
// download does not shrink the index.
func (r *countRun) restoreChild(ctx context.Context, childPath string, failure sitemapfile.Failure) (File, []pageurl.URL, error) {
	target := r.snapshot.Target
	target.ChildPath = childPath
	addresses, countedAt, err := r.Store.GetCountedURLs(ctx, target)
	if err != nil && domain.CodeOf(err) != domain.CodeNotFound {
		return File{}, nil, err
	}
	return File{Failure: failure, CountedAt: countedAt}, parseStoredURLs(addresses), nil
}

// buildFile skips pages outside the property, for which Google has no evidence to give.
func (r *countRun) buildFile(document sitemapfile.Document) (File, []pageurl.URL, error) {
	listedCount := len(document.URLs)
	pageURLs := slices.DeleteFunc(document.URLs, func(pageURL pageurl.URL) bool { return !r.property.Contains(pageURL) })
	if len(pageURLs) == 0 && listedCount > 0 {
		return File{}, nil, sitemapfile.Failure{Reason: sitemapfile.ReasonOutsideProperty}
	}
	return File{SkippedCount: document.InvalidURLCount + listedCount - len(pageURLs), CountedAt: r.Now()}, pageURLs, nil
}

func (r *countRun) addFile(file File, pageURLs []pageurl.URL) error {
	file.Index, file.FirstPosition, file.URLCount = len(r.files), r.urlCount, len(pageURLs)
	r.files = append(r.files, file)
	r.urlCount += file.URLCount
	if r.urlCount > maxIndexURLs {
		return sitemapfile.Failure{Reason: sitemapfile.ReasonIndexTooLarge}
	}
	return r.spool.writePages(file, pageURLs)
}

func (r *countRun) storeChunk(ctx context.Context) error {
	if err := r.processingSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer r.processingSlots.Release(1)

	chunk, err := r.spool.readChunk()
	if err != nil {
		return err
	}
	return r.Store.AddPages(ctx, r.snapshot, chunk)
}

func (r *countRun) downloadFile(ctx context.Context, fileURL pageurl.URL) download {
	content, err := r.Downloader.Download(ctx, fileURL.Address)
	return download{content: content, err: err}
}

func (d download) readDocument() (sitemapfile.Document, error) {
	if d.err != nil {
		return sitemapfile.Document{}, d.err
	}
	return sitemapfile.Read(d.content)
}

func (d download) closeContent() {
	if d.err == nil {
		_ = d.content.Close()
	}
}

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
	snapshot  Snapshot
	property  pageurl.Property
	fileCount int
	urlCount  int
	// childError is the failure of the first child that could not be read.
	childError error
}

// download holds either the content of a file or the error that prevented it.
type download struct {
	content io.ReadCloser
	err     error
}

func (r *countRun) readSitemap(ctx context.Context) error {
	sitemapURL, err := pageurl.Parse(r.snapshot.Path)
	if err != nil {
		return sitemapfile.Failure{Reason: sitemapfile.ReasonBlockedAddress}
	}
	root := r.downloadFile(ctx, sitemapURL)
	defer root.closeContent()
	document, err := root.readDocument()
	if err != nil {
		return err
	}
	if document.IsIndex {
		return r.readIndex(ctx, document)
	}
	file, err := r.buildFile(document)
	if err != nil {
		return err
	}
	return r.addFile(ctx, file)
}

func (r *countRun) readIndex(ctx context.Context, index sitemapfile.Document) error {
	if err := r.addFile(ctx, File{SkippedCount: index.InvalidURLCount, CountedAt: r.Now()}); err != nil {
		return err
	}
	for childURLs := range slices.Chunk(index.URLs, parallelDownloadCount) {
		if err := r.readChildren(ctx, childURLs); err != nil {
			return err
		}
	}
	if r.urlCount == 0 {
		// With a failed child, a count of 0 would be false.
		return r.childError
	}
	return nil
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
		childPath := childURLs[index].Address
		file, err := r.readChild(child)
		if failure, isFailure := errors.AsType[sitemapfile.Failure](err); isFailure {
			r.childError = cmp.Or(r.childError, err)
			file, err = r.restoreChild(ctx, childPath, failure)
		}
		if err != nil {
			return err
		}
		file.ChildPath = childPath
		if err := r.addFile(ctx, file); err != nil {
			return err
		}
	}
	return nil
}

func (r *countRun) readChild(child download) (File, error) {
	document, err := child.readDocument()
	if err != nil {
		return File{}, err
	}
	if document.IsIndex {
		return File{}, sitemapfile.Failure{Reason: sitemapfile.ReasonNestedIndex}
	}
	return r.buildFile(document)
}

// restoreChild keeps the pages of the previous count, so that one failed
// download does not shrink the index.
func (r *countRun) restoreChild(ctx context.Context, childPath string, failure sitemapfile.Failure) (File, error) {
	target := r.snapshot.Target
	target.ChildPath = childPath
	addresses, countedAt, err := r.Store.GetCountedURLs(ctx, target)
	if err != nil && domain.CodeOf(err) != domain.CodeNotFound {
		return File{}, err
	}
	return File{URLs: parseStoredURLs(addresses), Failure: failure, CountedAt: countedAt}, nil
}

// buildFile skips pages outside the property, for which Google has no evidence to give.
func (r *countRun) buildFile(document sitemapfile.Document) (File, error) {
	listedCount := len(document.URLs)
	pageURLs := slices.DeleteFunc(document.URLs, func(pageURL pageurl.URL) bool { return !r.property.Contains(pageURL) })
	if len(pageURLs) == 0 && listedCount > 0 {
		return File{}, sitemapfile.Failure{Reason: sitemapfile.ReasonOutsideProperty}
	}
	return File{URLs: pageURLs, SkippedCount: document.InvalidURLCount + listedCount - len(pageURLs), CountedAt: r.Now()}, nil
}

func (r *countRun) addFile(ctx context.Context, file File) error {
	file.Index, file.FirstPosition = r.fileCount, r.urlCount
	r.fileCount++
	r.urlCount += len(file.URLs)
	if r.urlCount > maxIndexURLs {
		return sitemapfile.Failure{Reason: sitemapfile.ReasonIndexTooLarge}
	}
	return r.Store.AddFile(ctx, r.snapshot, file, r.Now().Add(runningLifetime))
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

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
	// pageChunkSize bounds the rows in memory, and the time for which storing them
	// makes an inspection wait.
	pageChunkSize = 5000
)

// countRun adds the files of one sitemap to its snapshot. Whatever grows with the
// sitemap is in memory only while the count holds a processing slot.
type countRun struct {
	*Counter
	snapshot Snapshot
	property pageurl.Property
	// childBatches holds the addresses of an index's children, parallelDownloadCount an item.
	childBatches spool[[]string]
	files        spool[File]
	chunks       spool[PageChunk]
	urlCount     int
	// childError is the failure of the first child that could not be read.
	childError error
}

// download holds either the content of a file or the error that prevented it.
type download struct {
	content io.ReadCloser
	err     error
}

func (c *Counter) newCountRun(snapshot Snapshot, property pageurl.Property) *countRun {
	return &countRun{
		Counter:      c,
		snapshot:     snapshot,
		property:     property,
		childBatches: spool[[]string]{storage: c.storage},
		files:        spool[File]{storage: c.storage},
		chunks:       spool[PageChunk]{storage: c.storage},
	}
}

// countPages reads every file before it stores a page. Storing is the slow step,
// so an index past maxIndexURLs fails without it.
func (r *countRun) countPages(ctx context.Context) error {
	defer r.childBatches.deleteFile()
	defer r.files.deleteFile()
	defer r.chunks.deleteFile()

	if err := r.readSitemap(ctx); err != nil {
		return err
	}
	for range r.chunks.itemCount {
		if err := r.runInProcessingSlot(ctx, func() error { return r.storeChunk(ctx) }); err != nil {
			return err
		}
	}
	return r.runInProcessingSlot(ctx, func() error { return r.storeFiles(ctx) })
}

func (r *countRun) readSitemap(ctx context.Context) error {
	if err := r.readRoot(ctx); err != nil {
		return err
	}
	for range r.childBatches.itemCount {
		if err := r.readChildBatch(ctx); err != nil {
			return err
		}
	}
	if r.urlCount == 0 {
		// With a failed child, a count of 0 would be false.
		return r.childError
	}
	return nil
}

func (r *countRun) readRoot(ctx context.Context) error {
	sitemapURL, err := pageurl.Parse(r.snapshot.Path)
	if err != nil {
		return sitemapfile.Failure{Reason: sitemapfile.ReasonBlockedAddress}
	}
	root := r.downloadFile(ctx, sitemapURL.Address)
	defer root.closeContent()
	return r.runInProcessingSlot(ctx, func() error { return r.addRoot(root) })
}

// addRoot adds the sitemap's own file, and queues its children if it is an index.
func (r *countRun) addRoot(root download) error {
	document, err := root.readDocument()
	if err != nil {
		return err
	}
	if document.IsIndex {
		return r.addIndex(document)
	}
	file, pageURLs, err := r.buildFile(document)
	if err != nil {
		return err
	}
	return r.addFile(file, pageURLs)
}

func (r *countRun) addIndex(document sitemapfile.Document) error {
	for childURLs := range slices.Chunk(document.URLs, parallelDownloadCount) {
		var childPaths []string
		for _, childURL := range childURLs {
			childPaths = append(childPaths, childURL.Address)
		}
		if err := r.childBatches.writeItem(childPaths); err != nil {
			return err
		}
	}
	return r.addFile(File{SkippedCount: document.InvalidURLCount, CountedAt: r.Now()}, nil)
}

// readChildBatch downloads in parallel, then reads in order.
func (r *countRun) readChildBatch(ctx context.Context) error {
	childPaths, err := r.childBatches.readItem()
	if err != nil {
		return err
	}
	downloads := make([]download, len(childPaths))
	var group sync.WaitGroup
	for index, childPath := range childPaths {
		group.Go(func() { downloads[index] = r.downloadFile(ctx, childPath) })
	}
	group.Wait()
	for _, child := range downloads {
		defer child.closeContent()
	}

	for index, child := range downloads {
		if err := r.runInProcessingSlot(ctx, func() error { return r.addChild(ctx, childPaths[index], child) }); err != nil {
			return err
		}
	}
	return nil
}

func (r *countRun) addChild(ctx context.Context, childPath string, child download) error {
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
	file.Index, file.FirstPosition, file.URLCount = r.files.itemCount, r.urlCount, len(pageURLs)
	r.urlCount += file.URLCount
	if r.urlCount > maxIndexURLs {
		return sitemapfile.Failure{Reason: sitemapfile.ReasonIndexTooLarge}
	}
	position := file.FirstPosition
	for chunkURLs := range slices.Chunk(pageURLs, pageChunkSize) {
		if err := r.chunks.writeItem(PageChunk{File: file, FirstPosition: position, URLs: chunkURLs}); err != nil {
			return err
		}
		position += len(chunkURLs)
	}
	return r.files.writeItem(file)
}

func (r *countRun) storeChunk(ctx context.Context) error {
	chunk, err := r.chunks.readItem()
	if err != nil {
		return err
	}
	return r.Store.AddPages(ctx, r.snapshot, chunk)
}

func (r *countRun) storeFiles(ctx context.Context) error {
	var files []File
	for range r.files.itemCount {
		file, err := r.files.readItem()
		if err != nil {
			return err
		}
		files = append(files, file)
	}
	return r.Store.AddFiles(ctx, r.snapshot, files)
}

func (r *countRun) downloadFile(ctx context.Context, address string) download {
	content, err := r.Downloader.Download(ctx, address)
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

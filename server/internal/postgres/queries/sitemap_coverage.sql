-- name: ListSitemapSnapshots :many
SELECT snapshot.id, status, failure_reason, http_status, finished_at, expires_at
FROM sitemap_snapshots snapshot JOIN sitemap_properties property ON property.id = snapshot.property_id
WHERE account_id = $1 AND site_url = $2 AND path = $3
ORDER BY snapshot.id;

-- name: GetPageRange :one
-- An empty child_path selects every file of the ready snapshot.
SELECT file.snapshot_id, min(first_position)::integer AS first_position,
    max(first_position + url_count)::integer AS end_position
FROM sitemap_files file
WHERE file.snapshot_id = (
    SELECT snapshot.id
    FROM sitemap_snapshots snapshot JOIN sitemap_properties property ON property.id = snapshot.property_id
    WHERE account_id = @account_id AND site_url = @site_url AND path = @path AND status = 'ready'
) AND (@child_path::text = '' OR child_path = @child_path::text)
GROUP BY file.snapshot_id;

-- name: ListSitemapFiles :many
SELECT file_index, child_path, skipped_count, failure_reason, http_status, counted_at FROM sitemap_files
WHERE snapshot_id = @snapshot_id AND (@child_path::text = '' OR child_path = @child_path::text)
ORDER BY file_index;

-- name: SumSitemapCounts :many
SELECT file_index, is_duplicate, state, coverage_state, sum(page_count)::integer AS page_count
FROM sitemap_counts WHERE snapshot_id = $1
GROUP BY file_index, is_duplicate, state, coverage_state HAVING sum(page_count) > 0;

-- name: CountPagesToRecheck :one
SELECT count(*) FROM sitemap_pages
WHERE state = 'not_indexed' AND snapshot_id = @snapshot_id
    AND position >= @first_position AND position < @end_position AND (@includes_duplicates::boolean OR NOT is_duplicate)
    AND checked_at <= @checked_before::timestamptz;

-- name: ListSitemapPages :many
SELECT position, url, coverage_state, checked_at FROM sitemap_pages
WHERE state = @state AND snapshot_id = @snapshot_id
    AND position >= @first_position AND position < @end_position AND (@includes_duplicates::boolean OR NOT is_duplicate)
    AND (@coverage_state::text = '' OR coverage_state = @coverage_state::text)
    AND strpos(search_text, @search::text) > 0
ORDER BY position LIMIT @row_limit;

-- name: ListUnattemptedURLs :many
SELECT url FROM sitemap_pages
WHERE state = 'unchecked' AND snapshot_id = @snapshot_id
    AND position >= @first_position AND position < @end_position AND (@includes_duplicates::boolean OR NOT is_duplicate)
    AND attempted_at IS NULL
ORDER BY position LIMIT @row_limit;

-- name: ListURLsToReattempt :many
SELECT url FROM sitemap_pages
WHERE state <> 'indexed' AND attempted_at IS NOT NULL AND snapshot_id = @snapshot_id
    AND position >= @first_position AND position < @end_position AND (@includes_duplicates::boolean OR NOT is_duplicate)
    AND (checked_at IS NULL OR checked_at <= @checked_before::timestamptz)
ORDER BY attempted_at, position LIMIT @row_limit;

-- name: ListURLsInRange :many
-- Naming every state lets the query use sitemap_pages_by_state.
SELECT url FROM sitemap_pages
WHERE state IN ('indexed', 'not_indexed', 'unchecked') AND snapshot_id = @snapshot_id
    AND position >= @first_position AND position < @end_position
ORDER BY position;

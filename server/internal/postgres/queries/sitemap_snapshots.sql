-- name: DeleteExpiredPendingSnapshot :exec
DELETE FROM sitemap_snapshots
WHERE property_id = @property_id AND path = @path AND status = 'pending' AND expires_at <= @now;

-- name: InsertPendingSnapshot :one
INSERT INTO sitemap_snapshots (property_id, path, expires_at) VALUES ($1, $2, $3)
ON CONFLICT DO NOTHING RETURNING id;

-- name: ExpireFinishedSnapshots :exec
UPDATE sitemap_snapshots SET expires_at = @now
WHERE property_id = @property_id AND path = @path AND status <> 'pending';

-- name: DeleteSnapshots :exec
DELETE FROM sitemap_snapshots WHERE property_id = @property_id AND path = @path AND status = ANY (@statuses::text[]);

-- name: DeleteUnlistedSnapshots :exec
DELETE FROM sitemap_snapshots WHERE property_id = @property_id AND path <> ALL (@listed_paths::text[]);

-- name: ListSnapshotIDs :many
SELECT id FROM sitemap_snapshots WHERE property_id = $1;

-- name: GetSnapshotInput :one
SELECT account_id, site_url, path, impression_hashes
FROM sitemap_snapshots snapshot JOIN sitemap_properties property ON property.id = snapshot.property_id
WHERE snapshot.id = $1;

-- name: RenewPendingSnapshot :one
UPDATE sitemap_snapshots snapshot SET expires_at = $2
FROM sitemap_properties property
WHERE snapshot.id = $1 AND status = 'pending' AND property.id = snapshot.property_id
RETURNING property.account_id;

-- name: GetPendingSnapshotID :one
SELECT id FROM sitemap_snapshots WHERE id = $1 AND status = 'pending';

-- name: ClearSnapshot :exec
WITH deleted_pages AS (DELETE FROM sitemap_pages WHERE snapshot_id = @snapshot_id::bigint),
    deleted_counts AS (DELETE FROM sitemap_counts WHERE snapshot_id = @snapshot_id::bigint)
DELETE FROM sitemap_files WHERE snapshot_id = @snapshot_id::bigint;

-- name: FinishSnapshot :exec
UPDATE sitemap_snapshots
SET status = @status, failure_reason = @failure_reason, http_status = @http_status,
    finished_at = @finished_at::timestamptz, expires_at = @expires_at
WHERE id = @id;

-- name: CopySitemapFiles :copyfrom
INSERT INTO sitemap_files (
    snapshot_id, file_index, child_path, first_position, url_count, skipped_count, failure_reason, http_status, counted_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: ListStoredPageHashes :many
-- LATERAL forces one index lookup a hash. With = ANY, the planner scans the
-- whole snapshot, which has no statistics yet, and a count takes quadratic time.
SELECT page.url_hash FROM unnest(@url_hashes::bigint[]) AS candidate_hash, LATERAL (
    SELECT url_hash FROM sitemap_pages WHERE snapshot_id = @snapshot_id::bigint AND url_hash = candidate_hash LIMIT 1
) page;

-- name: CopySitemapPages :copyfrom
INSERT INTO sitemap_pages (
    snapshot_id, url_hash, position, file_index, checked_at, attempted_at, is_duplicate, state, coverage_state, url, search_text
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11);

-- name: CopySitemapCounts :copyfrom
INSERT INTO sitemap_counts (snapshot_id, file_index, is_duplicate, state, coverage_state, page_count)
VALUES ($1, $2, $3, $4, $5, $6);

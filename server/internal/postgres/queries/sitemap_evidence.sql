-- name: EnsureSitemapProperty :exec
INSERT INTO sitemap_properties (account_id, site_url) VALUES ($1, $2) ON CONFLICT DO NOTHING;

-- name: LockSitemapProperty :one
SELECT id FROM sitemap_properties WHERE account_id = $1 AND site_url = $2 FOR NO KEY UPDATE;

-- name: HasImpressionsReadSince :one
SELECT EXISTS (
    SELECT FROM sitemap_properties
    WHERE account_id = @account_id AND site_url = @site_url AND impressions_read_at > @since::timestamptz
);

-- name: SetImpressions :exec
UPDATE sitemap_properties SET impression_hashes = @url_hashes, impressions_read_at = @read_at::timestamptz
WHERE id = @property_id;

-- name: DeleteSupersededInspections :exec
DELETE FROM page_inspections
WHERE property_id = @property_id AND url_hash = ANY (@url_hashes::bigint[]) AND checked_at < @read_at;

-- name: ListUnindexedInspections :many
SELECT url_hash, checked_at FROM page_inspections
WHERE property_id = (SELECT id FROM sitemap_properties WHERE account_id = $1 AND site_url = $2)
    AND state = 'not_indexed';

-- name: ListInspectionsByHash :many
SELECT url_hash, state, coverage_state, checked_at FROM page_inspections
WHERE property_id = @property_id AND url_hash = ANY (@url_hashes::bigint[]);

-- name: GetInspectionResult :one
SELECT result FROM page_inspections
WHERE property_id = (SELECT id FROM sitemap_properties WHERE account_id = @account_id AND site_url = @site_url)
    AND url_hash = @url_hash AND checked_at > @checked_after AND result IS NOT NULL;

-- name: ClearInspectionResults :exec
-- Skipping locked rows avoids a deadlock with a statement that deletes several.
UPDATE page_inspections SET result = NULL
WHERE (property_id, url_hash) IN (
    SELECT expired.property_id, expired.url_hash FROM page_inspections expired
    WHERE expired.result IS NOT NULL AND expired.checked_at <= @checked_until
    FOR UPDATE SKIP LOCKED
);

-- name: SavePageInspection :exec
-- Every part of the statement sees the pages as they were before it.
WITH saved_inspection AS (
    INSERT INTO page_inspections (property_id, url_hash, state, coverage_state, checked_at, result)
    VALUES (@property_id::bigint, @url_hash::bigint, @state::text, @coverage_state::text, @checked_at::timestamptz, @result::jsonb)
    ON CONFLICT (property_id, url_hash) DO UPDATE
    SET state = excluded.state, coverage_state = excluded.coverage_state, checked_at = excluded.checked_at,
        result = excluded.result
), updated_pages AS (
    UPDATE sitemap_pages
    SET state = @state::text, coverage_state = @coverage_state::text,
        checked_at = @checked_at::timestamptz, attempted_at = @checked_at::timestamptz
    WHERE snapshot_id = ANY (@snapshot_ids::bigint[]) AND url_hash = @url_hash::bigint
)
INSERT INTO sitemap_counts (snapshot_id, file_index, is_duplicate, state, coverage_state, page_count)
SELECT page.snapshot_id, page.file_index, page.is_duplicate, change.state, change.coverage_state, change.page_count
FROM sitemap_pages page, LATERAL (
    VALUES (page.state, page.coverage_state, -1), (@state::text, @coverage_state::text, 1)
) AS change (state, coverage_state, page_count)
WHERE page.snapshot_id = ANY (@snapshot_ids::bigint[]) AND page.url_hash = @url_hash::bigint;

-- name: SetPageAttemptedAt :exec
UPDATE sitemap_pages SET attempted_at = @attempted_at::timestamptz
WHERE snapshot_id = ANY (@snapshot_ids::bigint[]) AND url_hash = @url_hash;

-- name: LockInspectionUsage :exec
SELECT pg_advisory_xact_lock(hashtextextended('inspection_usage ' || @site_url::text, 0));

-- name: GetInspectionUsage :one
-- Google's quota belongs to the property, so this sums over all accounts.
SELECT coalesce(sum(inspection_count), 0)::integer AS last_day_count,
    coalesce(sum(inspection_count) FILTER (WHERE used_at > @minute_start), 0)::integer AS last_minute_count
FROM inspection_usage
WHERE property_id IN (SELECT id FROM sitemap_properties WHERE site_url = @site_url) AND used_at > @day_start;

-- name: AddInspectionUsage :exec
WITH property AS (
    SELECT id FROM sitemap_properties WHERE account_id = @account_id AND site_url = @site_url
), expired_usage AS (
    DELETE FROM inspection_usage
    WHERE property_id = (SELECT id FROM property) AND used_at <= @day_start::timestamptz
)
INSERT INTO inspection_usage (property_id, used_at, inspection_count)
SELECT id, @used_at::timestamptz, @inspection_count::integer FROM property WHERE @inspection_count::integer <> 0;

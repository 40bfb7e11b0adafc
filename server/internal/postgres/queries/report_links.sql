-- name: InsertReportLink :exec
INSERT INTO report_links (id, account_id, property_name, period_label, expires_at, upload_hash)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: RenewReportLink :one
UPDATE report_links SET expires_at = @expires_at
WHERE account_id = @account_id AND upload_hash = @upload_hash AND expires_at > now()
RETURNING id;

-- name: GetActiveReportLink :one
SELECT * FROM report_links WHERE id = $1 AND expires_at > now();

-- name: ListActiveReportLinks :many
SELECT * FROM report_links WHERE account_id = $1 AND expires_at > now() ORDER BY expires_at DESC;

-- name: FilterReportLinkIDs :many
SELECT id FROM report_links WHERE id = ANY(@ids::text[]);

-- name: DeleteReportLink :exec
DELETE FROM report_links WHERE account_id = $1 AND id = $2;

-- name: DeleteExpiredReportLinks :exec
DELETE FROM report_links WHERE expires_at <= now();

-- name: LockAccountForSpeedRun :exec
SELECT FROM accounts WHERE id = @account_id FOR NO KEY UPDATE;

-- name: FindRunningSpeedRun :one
SELECT * FROM speed_runs
WHERE account_id = @account_id AND url = @url AND strategy = @strategy AND outcome IS NULL;

-- name: CountSpeedRuns :one
SELECT count(*) FROM speed_runs WHERE account_id = @account_id AND created_at > @since;

-- name: InsertSpeedRun :one
INSERT INTO speed_runs (account_id, url, strategy) VALUES (@account_id, @url, @strategy) RETURNING *;

-- name: GetSpeedRun :one
SELECT * FROM speed_runs WHERE id = @id AND account_id = @account_id;

-- name: GetRunningSpeedRun :one
SELECT * FROM speed_runs WHERE id = @id AND outcome IS NULL;

-- name: FinishSpeedRun :many
WITH finished AS (
    UPDATE speed_runs SET outcome = @outcome WHERE speed_runs.id = @id AND outcome IS NULL RETURNING account_id
)
SELECT device_links.device_id FROM device_links JOIN finished ON finished.account_id = device_links.account_id;

-- name: DeleteSpeedRunsBefore :exec
DELETE FROM speed_runs WHERE created_at < @cutoff;

-- The upserts update a conflicting row only to lock it against deletion.

-- name: UpsertAccount :exec
INSERT INTO accounts (id) VALUES ($1)
ON CONFLICT (id) DO UPDATE SET created_at = accounts.created_at;

-- name: UpsertDevice :one
INSERT INTO devices (secret_hash) VALUES ($1)
ON CONFLICT (secret_hash) DO UPDATE SET created_at = devices.created_at
RETURNING id;

-- name: UpsertLink :one
INSERT INTO device_links (device_id, account_id) VALUES ($1, $2)
ON CONFLICT (device_id, account_id) DO UPDATE SET last_seen_at = now()
RETURNING id, device_id, account_id;

-- name: TouchLink :one
UPDATE device_links SET last_seen_at = now()
FROM devices
WHERE devices.id = device_id AND secret_hash = $1 AND account_id = $2
RETURNING device_links.id, device_id, account_id;

-- name: GetDeviceID :one
SELECT id FROM devices WHERE secret_hash = $1;

-- name: ListLinksUnseenSince :many
SELECT device_id, account_id FROM device_links WHERE last_seen_at < $1;

-- name: LockAccount :exec
SELECT id FROM accounts WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockDevice :exec
SELECT id FROM devices WHERE id = $1 FOR NO KEY UPDATE;

-- name: LockLink :one
SELECT id FROM device_links WHERE device_id = $1 AND account_id = $2 FOR UPDATE;

-- name: DeleteLink :exec
DELETE FROM device_links WHERE device_id = $1 AND account_id = $2;

-- name: DeleteUnlinkedAccount :exec
DELETE FROM accounts
WHERE accounts.id = $1 AND NOT EXISTS (SELECT 1 FROM device_links WHERE account_id = $1);

-- name: DeleteUnlinkedDevice :exec
DELETE FROM devices
WHERE devices.id = $1 AND NOT EXISTS (SELECT 1 FROM device_links WHERE device_id = $1);

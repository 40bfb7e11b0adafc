-- name: InsertAlertEvent :execrows
INSERT INTO alert_events (link_id, device_id, deduplication_key, alert)
SELECT link.id, link.device_id, @deduplication_key, @alert
FROM device_links AS link
WHERE link.device_id = @device_id AND link.account_id = @account_id
ON CONFLICT DO NOTHING;

-- name: ListAlertEvents :many
SELECT id, is_acknowledged, alert FROM alert_events
WHERE device_id = @device_id AND (NOT is_acknowledged OR @include_acknowledged::boolean)
ORDER BY created_at DESC, alert ->> 'date' DESC, alert ->> 'siteUrl', deduplication_key
LIMIT 500;

-- name: FindStoredAlertKeys :many
SELECT deduplication_key FROM alert_events WHERE device_id = @device_id AND deduplication_key = ANY (@keys::text[]);

-- name: AcknowledgeAlertEvents :exec
UPDATE alert_events SET is_acknowledged = true WHERE device_id = @device_id AND id = ANY (@event_ids::text[]);

-- name: TransferAlertEvents :exec
-- A rule can name any property, so the other account must also have proved its access.
UPDATE alert_events AS event
SET link_id = subscription.link_id, alert = event.alert || jsonb_build_object('accountId', subscription.account_id)
FROM alert_subscription_details AS subscription
WHERE event.link_id = $1 AND subscription.link_id <> event.link_id AND subscription.device_id = event.device_id
    AND subscription.access_proved_at IS NOT NULL
    AND event.alert ->> 'siteUrl' = subscription.site_url
    AND event.alert ->> 'type' = ANY (subscription.types)
    AND (event.alert -> 'ranking' IS NULL OR event.alert #>> '{ranking,query}' = ANY (subscription.watched_queries));

-- name: DeleteAlertEventsBefore :exec
DELETE FROM alert_events WHERE created_at < $1;

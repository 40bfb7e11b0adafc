-- name: InsertAlertEmail :many
INSERT INTO alert_emails (link_id, account_id, deduplication_key, notification_id, alert)
SELECT link.id, link.account_id, @deduplication_key, @notification_id, @alert
FROM device_links AS link
JOIN alert_settings ON alert_settings.link_id = link.id
WHERE link.device_id = @device_id AND link.account_id = @account_id AND email_address IS NOT NULL
ON CONFLICT DO NOTHING
RETURNING alert_emails.id;

-- name: MarkAlertEmailSent :many
UPDATE alert_emails AS email SET is_sent = true
FROM alert_emails AS queued
JOIN alert_settings ON alert_settings.link_id = queued.link_id
JOIN accounts ON accounts.id = queued.account_id
WHERE queued.id = $1 AND email.link_id = queued.link_id AND email.notification_id = queued.notification_id
    AND NOT email.is_sent AND email_address IS NOT NULL
RETURNING email.alert, email_address::text, unsubscribe_key;

-- name: IsAlertEmailOn :one
SELECT EXISTS (SELECT 1 FROM alert_settings WHERE link_id = $1 AND email_address IS NOT NULL);

-- name: UnsubscribeFromAlertEmails :execrows
UPDATE alert_settings SET email_address = NULL, unsubscribed_enabled_at = email_enabled_at
FROM device_links
JOIN accounts ON accounts.id = device_links.account_id
WHERE device_links.id = alert_settings.link_id AND unsubscribe_key = $1;

-- name: TransferAlertEmails :exec
UPDATE alert_emails AS email SET link_id = other.id
FROM device_links AS other
JOIN alert_settings AS settings ON settings.link_id = other.id
JOIN alert_subscriptions AS subscription ON subscription.link_id = other.id
WHERE email.link_id = $1 AND other.id <> email.link_id AND other.account_id = email.account_id
    AND email.alert ->> 'siteUrl' = subscription.site_url
    AND (email.alert ->> 'type' = ANY (subscription.types) OR email.alert ->> 'type' = 'proofLapsed')
    AND (email.alert -> 'ranking' IS NULL OR email.alert #>> '{ranking,query}' = ANY (subscription.watched_queries))
    AND settings.email_address IS NOT NULL;

-- name: DeleteAlertEmailsBefore :exec
DELETE FROM alert_emails WHERE created_at < $1;

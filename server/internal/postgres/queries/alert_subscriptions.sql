-- name: UpsertAlertSettings :exec
INSERT INTO alert_settings AS settings (
    link_id, is_pro, pro_expires_at, time_zone, summary_time, next_summary_at,
    mute_weekly_pattern, email_address, email_enabled_at
) VALUES (
    @link_id, @is_pro, @pro_expires_at, @time_zone, @summary_time, @next_summary_at,
    @mute_weekly_pattern, nullif(@email_address::text, ''), @email_enabled_at
)
ON CONFLICT (link_id) DO UPDATE SET
    is_pro = excluded.is_pro,
    pro_expires_at = excluded.pro_expires_at,
    time_zone = excluded.time_zone,
    summary_time = excluded.summary_time,
    next_summary_at = CASE
        WHEN settings.time_zone = excluded.time_zone AND settings.summary_time = excluded.summary_time
            AND EXISTS (SELECT 1 FROM alert_subscriptions WHERE alert_subscriptions.link_id = settings.link_id)
        THEN settings.next_summary_at
        ELSE excluded.next_summary_at
    END,
    mute_weekly_pattern = excluded.mute_weekly_pattern,
    email_address = CASE
        WHEN excluded.email_enabled_at = settings.unsubscribed_enabled_at THEN NULL
        ELSE excluded.email_address
    END,
    email_enabled_at = excluded.email_enabled_at;

-- name: UpsertAlertSubscription :exec
INSERT INTO alert_subscriptions (link_id, site_url, types, watched_queries)
VALUES (@link_id, @site_url, @types, coalesce(@watched_queries::text[], '{}'))
ON CONFLICT (link_id, site_url) DO UPDATE SET types = excluded.types, watched_queries = excluded.watched_queries;

-- name: DeleteOtherAlertSubscriptions :exec
DELETE FROM alert_subscriptions WHERE link_id = @link_id AND site_url <> ALL (@site_urls::text[]);

-- name: GetAlertSubscription :one
SELECT * FROM alert_subscription_details WHERE id = $1;

-- name: ListAlertSubscriptions :many
SELECT * FROM alert_subscription_details WHERE device_id = $1 ORDER BY last_checked_at NULLS FIRST, id;

-- name: ListProAlertSubscriptionIDs :many
SELECT id FROM alert_subscriptions JOIN alert_settings USING (link_id)
WHERE is_pro AND (pro_expires_at IS NULL OR pro_expires_at > now())
ORDER BY id;

-- name: UpdateAlertSnapshot :exec
UPDATE alert_subscriptions SET
    snapshot = @snapshot,
    last_checked_at = @checked_at::timestamptz,
    has_lost_access = false,
    access_proved_at = CASE WHEN @used_service_account::boolean THEN access_proved_at ELSE @checked_at END,
    is_service_account_added = is_service_account_added OR @used_service_account
WHERE id = @id;

-- name: MarkAlertAccessLost :exec
UPDATE alert_subscriptions
SET snapshot = '{}', last_checked_at = @checked_at::timestamptz, has_lost_access = true, access_proved_at = NULL
WHERE site_url = @site_url AND link_id IN (SELECT id FROM device_links WHERE account_id = @account_id);

-- name: MarkServiceAccountRefused :exec
UPDATE alert_subscriptions SET is_service_account_added = false WHERE id = $1;

-- name: ListDevicesWithDueSummaries :many
SELECT DISTINCT device_id FROM alert_subscription_details WHERE next_summary_at <= $1;

-- name: UpdateNextSummaryTime :exec
UPDATE alert_settings SET next_summary_at = $2 WHERE link_id = $1;

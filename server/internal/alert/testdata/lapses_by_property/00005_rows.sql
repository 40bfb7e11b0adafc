-- Two lapsed proofs as version 5 reported them: an event and an email for each property.
INSERT INTO accounts (id) VALUES ('ana');
-- The hash of apptest.GetDeviceSecret("phone").
INSERT INTO devices (secret_hash) VALUES ('\xd638ef614e2b1d40beaaba3982f207d44225d4db9cbfcf1906caed202283c5ac');
INSERT INTO device_links (device_id, account_id) VALUES (1, 'ana');

INSERT INTO alert_settings (link_id, is_pro, time_zone, summary_time, next_summary_at, mute_weekly_pattern, email_address, email_enabled_at)
VALUES (1, true, 'UTC', '08:00', now() + interval '1 day', true, 'ana@mail.example', now());

INSERT INTO alert_subscriptions (link_id, site_url, types, watched_queries, access_proved_at, is_service_account_added)
SELECT 1, site_url, '{drop}', '{}', '2026-01-01T12:00:00Z', true
FROM unnest(ARRAY['sc-domain:bakery.example', 'https://trails.example/']) AS site_url;

INSERT INTO alert_events (link_id, device_id, deduplication_key, alert)
SELECT
    1, 1, 'proofLapsed-2026-01-15-' || left(encode(sha256(convert_to(site_url || E'\n', 'UTF8')), 'hex'), 24),
    jsonb_build_object(
        'type', 'proofLapsed', 'accountId', 'ana', 'siteUrl', site_url,
        'date', '2026-01-15', 'firedAt', '2026-01-15T13:00:00Z', 'isMuted', false
    )
FROM alert_subscriptions;

INSERT INTO alert_emails (link_id, account_id, deduplication_key, notification_id, alert, is_sent)
SELECT link_id, 'ana', deduplication_key, deduplication_key, alert, true FROM alert_events;

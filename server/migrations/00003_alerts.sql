-- +goose Up
ALTER TABLE accounts ADD COLUMN unsubscribe_key text NOT NULL UNIQUE DEFAULT gen_random_uuid()::text;

CREATE TABLE alert_settings (
    link_id bigint PRIMARY KEY REFERENCES device_links (id) ON DELETE CASCADE,
    is_pro boolean NOT NULL,
    pro_expires_at timestamptz,
    time_zone text NOT NULL,
    summary_time text NOT NULL,
    next_summary_at timestamptz NOT NULL,
    mute_weekly_pattern boolean NOT NULL,
    -- Set only while emails are on.
    email_address text,
    email_enabled_at timestamptz,
    -- The email_enabled_at that the user unsubscribed from.
    unsubscribed_enabled_at timestamptz
);
CREATE INDEX ON alert_settings (next_summary_at);

CREATE TABLE alert_subscriptions (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    link_id bigint NOT NULL REFERENCES alert_settings (link_id) ON DELETE CASCADE,
    site_url text NOT NULL,
    types text[] NOT NULL,
    watched_queries text[] NOT NULL,
    snapshot jsonb NOT NULL DEFAULT '{}',
    last_checked_at timestamptz,
    access_proved_at timestamptz,
    has_lost_access boolean NOT NULL DEFAULT false,
    is_service_account_added boolean NOT NULL DEFAULT false,
    UNIQUE (link_id, site_url)
);

CREATE TABLE alert_events (
    id text PRIMARY KEY DEFAULT gen_random_uuid()::text,
    link_id bigint NOT NULL REFERENCES device_links (id) ON DELETE CASCADE,
    -- Copied from the link, so that accounts on one device share the unique key.
    device_id bigint NOT NULL,
    deduplication_key text NOT NULL,
    alert jsonb NOT NULL,
    is_acknowledged boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (device_id, deduplication_key)
);
CREATE INDEX ON alert_events (link_id);
CREATE INDEX ON alert_events (device_id, (alert ->> 'siteUrl')) WHERE alert ->> 'type' = 'reachedOne';

CREATE TABLE alert_emails (
    id text PRIMARY KEY DEFAULT gen_random_uuid()::text,
    link_id bigint NOT NULL REFERENCES device_links (id) ON DELETE CASCADE,
    -- Copied from the link, so that an account's devices share the unique key.
    account_id text NOT NULL,
    deduplication_key text NOT NULL,
    notification_id text NOT NULL,
    alert jsonb NOT NULL,
    is_sent boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (account_id, deduplication_key)
);
CREATE INDEX ON alert_emails (link_id, notification_id);

CREATE VIEW alert_subscription_details AS
SELECT
    subscription.id, subscription.link_id, link.device_id, link.account_id,
    is_pro, pro_expires_at, time_zone, summary_time, next_summary_at, mute_weekly_pattern,
    subscription.site_url, subscription.types, subscription.watched_queries, subscription.snapshot,
    subscription.last_checked_at, subscription.has_lost_access, subscription.is_service_account_added,
    proof.access_proved_at,
    (
        SELECT coalesce(jsonb_object_agg(alert #>> '{ranking,query}', alert ->> 'date' ORDER BY alert ->> 'date'), '{}')
        FROM alert_events
        WHERE alert_events.device_id = link.device_id
            AND alert ->> 'siteUrl' = subscription.site_url
            AND alert ->> 'type' = 'reachedOne'
    )::jsonb AS reached_one_dates
FROM alert_subscriptions AS subscription
JOIN alert_settings AS settings ON settings.link_id = subscription.link_id
JOIN device_links AS link ON link.id = subscription.link_id
-- A proof belongs to the account, so any of its devices can renew it.
LEFT JOIN alert_subscriptions AS proof ON proof.id = (
    SELECT other.id
    FROM device_links AS other_link
    JOIN alert_subscriptions AS other ON other.link_id = other_link.id
    WHERE other_link.account_id = link.account_id AND other.site_url = subscription.site_url
    ORDER BY other.access_proved_at DESC NULLS LAST
    LIMIT 1
);

-- +goose Down
DROP VIEW alert_subscription_details;
DROP TABLE alert_emails, alert_events, alert_subscriptions, alert_settings;
ALTER TABLE accounts DROP COLUMN unsubscribe_key;

-- +goose Up

-- A lapse's key no longer has its property's hash. One row for each day takes
-- the new key, or the next check would report that lapse again.
UPDATE alert_events SET deduplication_key = 'proofLapsed-' || (alert ->> 'date')
WHERE id IN (
    -- A row that already has the new key sorts first.
    SELECT DISTINCT ON (device_id, alert ->> 'date') id FROM alert_events
    WHERE alert ->> 'type' = 'proofLapsed'
    ORDER BY device_id, alert ->> 'date', length(deduplication_key)
);

-- The day's other rows now make the same notification.
UPDATE alert_events SET is_acknowledged = true
WHERE alert ->> 'type' = 'proofLapsed' AND deduplication_key <> 'proofLapsed-' || (alert ->> 'date');

UPDATE alert_emails SET deduplication_key = 'proofLapsed-' || (alert ->> 'date')
WHERE id IN (
    SELECT DISTINCT ON (account_id, alert ->> 'date') id FROM alert_emails
    WHERE alert ->> 'type' = 'proofLapsed'
    ORDER BY account_id, alert ->> 'date', length(deduplication_key)
);

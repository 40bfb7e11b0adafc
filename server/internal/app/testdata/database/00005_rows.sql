-- A database at migration 5. Times that a cleanup job reads are relative to now.

INSERT INTO accounts (id, unsubscribe_key) VALUES ('ana', 'unsubscribe-1');
-- The hash of apptest.GetDeviceSecret("phone").
INSERT INTO devices (secret_hash) VALUES ('\xd638ef614e2b1d40beaaba3982f207d44225d4db9cbfcf1906caed202283c5ac');
INSERT INTO device_links (device_id, account_id) VALUES (1, 'ana');

INSERT INTO sitemap_properties (account_id, site_url, impression_hashes, impressions_read_at)
VALUES ('ana', 'https://trails.example/', '{5813146010719109175}', now());
INSERT INTO page_inspections (property_id, url_hash, state, coverage_state, checked_at)
VALUES (1, -2410979314222928268, 'not_indexed', 'Page with redirect', now());
INSERT INTO inspection_usage (property_id, used_at, inspection_count) VALUES (1, now(), 1);
INSERT INTO sitemap_snapshots (property_id, path, status, finished_at, expires_at)
VALUES (1, 'https://trails.example/sitemap.xml', 'ready', now(), now() + interval '1 day');
INSERT INTO sitemap_files (snapshot_id, file_index, child_path, first_position, url_count, skipped_count, failure_reason, http_status, counted_at)
VALUES (1, 0, '', 0, 3, 1, '', 0, now());
INSERT INTO sitemap_pages (snapshot_id, url_hash, position, file_index, checked_at, attempted_at, is_duplicate, state, coverage_state, url, search_text)
VALUES
    (1, 5813146010719109175, 0, 0, NULL, NULL, false, 'indexed', '', 'https://trails.example/gear', 'https://trails.example/gear'),
    (1, -2410979314222928268, 1, 0, now(), now(), false, 'not_indexed', 'Page with redirect', 'https://trails.example/old-route', 'https://trails.example/old-route'),
    (1, -4935397441828888015, 2, 0, NULL, NULL, false, 'unchecked', '', 'https://trails.example/maps', 'https://trails.example/maps');
INSERT INTO sitemap_counts (snapshot_id, file_index, is_duplicate, state, coverage_state, page_count)
VALUES (1, 0, false, 'indexed', '', 1), (1, 0, false, 'not_indexed', 'Page with redirect', 1), (1, 0, false, 'unchecked', '', 1);

INSERT INTO alert_settings (link_id, is_pro, time_zone, summary_time, next_summary_at, mute_weekly_pattern, email_address, email_enabled_at)
VALUES (1, true, 'Europe/Berlin', '08:00', now() + interval '12 hours', true, 'ana@mail.example', '2027-01-02T10:00:00Z');
INSERT INTO alert_subscriptions (link_id, site_url, types, watched_queries, last_checked_at, access_proved_at, snapshot)
VALUES (1, 'https://trails.example/', '{drop,reachedOne,daily}', '{"winter hikes"}', now(), now(), '{
    "latestFinalDate": "2027-01-06", "isBelowFloor": false,
    "summaries": {"daily": {
        "period": {"Start": "2027-01-06", "End": "2027-01-06"},
        "current": {"Clicks": 60, "Impressions": 2000, "Position": 8.4},
        "weekBefore": {"Clicks": 100, "Impressions": 2500, "Position": 7.9}
    }}
}');
INSERT INTO alert_events (id, link_id, device_id, deduplication_key, is_acknowledged, created_at, alert)
VALUES
    ('event-1', 1, 1, 'reachedOne-2027-01-05-46cb31b002abce4e77f4d3e5', true, now() - interval '1 day', '{
        "type": "reachedOne", "accountId": "ana", "siteUrl": "https://trails.example/", "date": "2027-01-05",
        "firedAt": "2027-01-08T06:00:00Z", "isMuted": false,
        "ranking": {"query": "winter hikes", "position": 1.2, "previousPosition": 2.6}
    }'),
    ('event-2', 1, 1, 'drop-2027-01-06-93dd9566421d4bc7a7e5dd7a', false, now(), '{
        "type": "drop", "accountId": "ana", "siteUrl": "https://trails.example/", "date": "2027-01-06",
        "firedAt": "2027-01-09T06:00:00Z", "isMuted": false,
        "traffic": {"clicks": 60, "averageClicks": 100, "isUsual": false}
    }');
INSERT INTO alert_emails (link_id, account_id, deduplication_key, notification_id, alert, is_sent)
SELECT link_id, 'ana', deduplication_key, deduplication_key, alert, true FROM alert_events WHERE id = 'event-2';

INSERT INTO speed_runs (id, account_id, url, strategy, outcome)
VALUES ('run-1', 'ana', 'https://trails.example/gear', 'mobile', '{"result": {
    "finalUrl": "https://trails.example/gear/", "score": 84,
    "lcpMs": 3100, "cls": 0.02, "tbtMs": 140, "fcpMs": 1200, "speedIndexMs": 2900,
    "fieldData": {"isSiteWide": true, "vitals": [{"metric": "lcpMs", "value": 2400, "goodShare": 0.77, "poorShare": 0.08}]},
    "fixes": [{"title": "Improve image delivery", "description": "Serve smaller images.", "guideUrl": "https://guide.example/images", "savedMs": 450, "savedBytes": 182000, "savedCls": 0}]
}}');

INSERT INTO report_links (id, account_id, property_name, period_label, expires_at)
VALUES ('REPORT1', 'ana', 'trails.example', 'Jan 1 – Jan 6, 2027', now() + interval '6 days');

-- +goose Up

CREATE TABLE report_links (
    id text PRIMARY KEY, -- Random. Whoever knows it can see the report.
    account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
    property_name text NOT NULL,
    period_label text NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX ON report_links (account_id);

-- +goose Down
DROP TABLE report_links;

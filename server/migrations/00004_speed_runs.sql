-- +goose Up
CREATE TABLE speed_runs (
    id text PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
    url text NOT NULL,
    strategy text NOT NULL CHECK (strategy IN ('mobile', 'desktop')),
    created_at timestamptz NOT NULL DEFAULT now(),
    outcome json -- A speed.Outcome, or NULL while the run is running.
);

CREATE INDEX ON speed_runs (account_id, created_at);

-- +goose Down
DROP TABLE speed_runs;

-- +goose Up

-- Every other table cascades from accounts or device_links.
CREATE TABLE accounts (
    id text PRIMARY KEY, -- The sub claim of Google's tokens.
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE devices (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    secret_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE device_links (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
    account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
    last_seen_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (device_id, account_id)
);

CREATE INDEX ON device_links (account_id);

-- +goose Down
DROP TABLE device_links, devices, accounts;

-- +goose Up

-- Writers lock this row, so that an inspection and a count never miss each other.
CREATE TABLE sitemap_properties (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
    site_url text NOT NULL,
    -- The sorted URL hashes of the pages with impressions in the last 28 days.
    impression_hashes bigint[] NOT NULL DEFAULT '{}',
    impressions_read_at timestamptz,
    UNIQUE (account_id, site_url)
);
CREATE INDEX sitemap_properties_by_site ON sitemap_properties (site_url);

-- The latest inspection of each page, unless later impressions contradict it.
CREATE TABLE page_inspections (
    property_id bigint NOT NULL REFERENCES sitemap_properties ON DELETE CASCADE,
    url_hash bigint NOT NULL,
    state text NOT NULL CHECK (state IN ('indexed', 'not_indexed')),
    coverage_state text NOT NULL,
    checked_at timestamptz NOT NULL,
    PRIMARY KEY (property_id, url_hash)
);

-- A ledger of Google's inspection quota. A negative count returns unused inspections.
CREATE TABLE inspection_usage (
    property_id bigint NOT NULL REFERENCES sitemap_properties ON DELETE CASCADE,
    used_at timestamptz NOT NULL,
    inspection_count integer NOT NULL
);
CREATE INDEX inspection_usage_by_time ON inspection_usage (property_id, used_at);

-- One attempt to count a sitemap. The ready snapshot stays until another succeeds.
CREATE TABLE sitemap_snapshots (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    property_id bigint NOT NULL REFERENCES sitemap_properties ON DELETE CASCADE,
    path text NOT NULL,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'ready', 'failed')),
    failure_reason text NOT NULL DEFAULT '',
    http_status integer NOT NULL DEFAULT 0,
    finished_at timestamptz,
    -- After this time, a request for the coverage starts another attempt.
    expires_at timestamptz NOT NULL,
    UNIQUE (property_id, path, status)
);

-- The sitemap itself, and each child of an index.
CREATE TABLE sitemap_files (
    snapshot_id bigint NOT NULL REFERENCES sitemap_snapshots ON DELETE CASCADE,
    file_index integer NOT NULL,
    -- Empty for the sitemap itself.
    child_path text NOT NULL,
    -- The file owns the pages from first_position to first_position + url_count - 1.
    first_position integer NOT NULL,
    url_count integer NOT NULL,
    skipped_count integer NOT NULL,
    failure_reason text NOT NULL,
    http_status integer NOT NULL,
    counted_at timestamptz,
    PRIMARY KEY (snapshot_id, child_path)
);

-- Each row holds its own evidence, so that lists are index scans without a join.
CREATE TABLE sitemap_pages (
    snapshot_id bigint NOT NULL REFERENCES sitemap_snapshots ON DELETE CASCADE,
    url_hash bigint NOT NULL,
    position integer NOT NULL,
    file_index integer NOT NULL,
    checked_at timestamptz,
    -- Unlike checked_at, this also advances when an inspection fails.
    attempted_at timestamptz,
    -- An earlier file of the index lists the same page.
    is_duplicate boolean NOT NULL,
    state text COLLATE "C" NOT NULL CHECK (state IN ('indexed', 'not_indexed', 'unchecked')),
    coverage_state text NOT NULL,
    url text NOT NULL,
    search_text text NOT NULL
);
CREATE INDEX sitemap_pages_by_hash ON sitemap_pages (snapshot_id, url_hash);
-- With snapshot_id first, the planner would also choose this index for hash
-- lookups in a snapshot that has no statistics yet.
CREATE INDEX sitemap_pages_by_state ON sitemap_pages (state, snapshot_id, position);
CREATE INDEX sitemap_pages_by_attempt ON sitemap_pages (snapshot_id, attempted_at)
    WHERE attempted_at IS NOT NULL AND state <> 'indexed';

-- A ledger of page counts, so that reading a coverage never scans its pages.
-- An inspection appends -1 for the page's old state and +1 for the new one.
CREATE TABLE sitemap_counts (
    snapshot_id bigint NOT NULL REFERENCES sitemap_snapshots ON DELETE CASCADE,
    file_index integer NOT NULL,
    is_duplicate boolean NOT NULL,
    state text NOT NULL,
    coverage_state text NOT NULL,
    page_count integer NOT NULL
);
CREATE INDEX sitemap_counts_by_snapshot ON sitemap_counts (snapshot_id);

-- +goose Down
DROP TABLE sitemap_counts, sitemap_pages, sitemap_files, sitemap_snapshots,
    inspection_usage, page_inspections, sitemap_properties;

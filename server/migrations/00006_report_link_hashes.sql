-- +goose Up

-- NULL unless the upload asked for reuseLink.
ALTER TABLE report_links ADD COLUMN upload_hash bytea;

-- +goose Down
ALTER TABLE report_links DROP COLUMN upload_hash;

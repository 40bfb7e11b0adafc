-- +goose Up

-- Google's whole answer, so that opening the page costs no second inspection.
-- It names URLs, and is cleared after a day.
ALTER TABLE page_inspections ADD COLUMN result jsonb;
CREATE INDEX page_inspections_with_result ON page_inspections (checked_at) WHERE result IS NOT NULL;

-- +goose Down
ALTER TABLE page_inspections DROP COLUMN result;

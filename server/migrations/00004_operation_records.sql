-- +goose Up
-- Idempotency records. They hold ids and outcomes, never item content.
CREATE TABLE operation_records (
    account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
    operation_id uuid NOT NULL,
    source_id text NOT NULL,
    -- Empty while a task create is unfinished.
    status text NOT NULL CHECK (status IN ('', 'ok', 'conflict', 'rejected')),
    reason text NOT NULL,
    created_task_id text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, operation_id)
);

-- A task belongs to one create, also when several have the same content.
CREATE UNIQUE INDEX operation_records_created_task
    ON operation_records (account_id, source_id, created_task_id)
    WHERE created_task_id <> '';

-- +goose Down
DROP TABLE operation_records;

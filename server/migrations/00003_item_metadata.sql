-- +goose Up
-- Group and priority of the items that cannot hold them in Google.
CREATE TABLE item_metadata (
    account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
    source_id text NOT NULL,
    remote_id text NOT NULL,
    -- Empty for no group.
    group_id text NOT NULL,
    priority smallint NOT NULL CHECK (priority BETWEEN 0 AND 3),
    PRIMARY KEY (account_id, source_id, remote_id)
);

-- +goose Down
DROP TABLE item_metadata;

-- +goose Up
-- A row with an empty name reserves the id of a group that was assigned before its first backup.
CREATE TABLE groups (
    id uuid PRIMARY KEY,
    creator_session_id uuid REFERENCES sessions ON DELETE SET NULL,
    name text NOT NULL,
    color text NOT NULL,
    archived boolean NOT NULL,
    deleted boolean NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX groups_creator_session_id ON groups (creator_session_id);

-- A grant makes a group visible to every session that holds the account.
CREATE TABLE group_grants (
    group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
    account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
    PRIMARY KEY (group_id, account_id)
);
CREATE INDEX group_grants_account_id ON group_grants (account_id);

-- +goose Down
DROP TABLE group_grants, groups;

-- +goose Up
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

-- id is derived from Google's `sub` claim.
CREATE TABLE accounts (
    id text PRIMARY KEY,
    email text NOT NULL
);

-- One row is one account's authorization on one phone.
CREATE TABLE session_accounts (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
    encrypted_refresh_token bytea NOT NULL,
    status text NOT NULL CHECK (status IN ('active', 'needs_reauth')),
    PRIMARY KEY (session_id, account_id)
);
CREATE INDEX session_accounts_account_id ON session_accounts (account_id);

-- +goose Down
DROP TABLE session_accounts, accounts, sessions;

-- +goose Up
-- One row for each watched calendar. An empty channel_id records that Google offers no push for it.
CREATE TABLE watch_channels (
    source_id text PRIMARY KEY,
    account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
    channel_id text NOT NULL,
    resource_id text NOT NULL,
    token_hash text NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX watch_channels_account_id ON watch_channels (account_id);
CREATE INDEX watch_channels_channel_id ON watch_channels (channel_id);

ALTER TABLE session_accounts ADD COLUMN is_reconnect_mail_sent boolean NOT NULL DEFAULT false;

CREATE INDEX operation_records_created_at ON operation_records (created_at);

-- +goose Down
DROP INDEX operation_records_created_at;
ALTER TABLE session_accounts DROP COLUMN is_reconnect_mail_sent;
DROP TABLE watch_channels;

-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    -- NULL once the account is deleted, which frees the address.
    email text CONSTRAINT users_email_unique UNIQUE,
    display_name text NOT NULL DEFAULT '',
    time_zone text NOT NULL,
    password_hash text,
    notifications_enabled boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CONSTRAINT users_email_until_deleted CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);

CREATE TYPE code_purpose AS ENUM ('sign_in', 'email_change', 'account_deletion');

-- A new code replaces the previous one of the same address and purpose.
CREATE TABLE verification_codes (
    email text NOT NULL,
    purpose code_purpose NOT NULL,
    -- The account that asked for an email change; NULL for the other purposes.
    user_id uuid REFERENCES users ON DELETE CASCADE,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (email, purpose)
);
CREATE INDEX verification_codes_by_user ON verification_codes (user_id) WHERE user_id IS NOT NULL;

-- A session is one token family. Each rotation increments its generation.
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    generation integer NOT NULL DEFAULT 1,
    -- When a token of the current generation was first presented; NULL until then.
    generation_used_at timestamptz,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

-- One fixed window for each limit and subject. The key is a hash, so no address is stored.
CREATE TABLE rate_limits (
    key_hash bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

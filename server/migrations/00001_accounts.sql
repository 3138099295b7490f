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

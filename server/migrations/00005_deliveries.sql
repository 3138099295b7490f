-- +goose Up
CREATE TYPE delivery_channel AS ENUM ('email', 'sms');
CREATE TYPE delivery_status AS ENUM ('queued', 'sent', 'failed', 'bounced');

CREATE TABLE deliveries (
    id uuid PRIMARY KEY,
    memory_id uuid NOT NULL REFERENCES memories ON DELETE CASCADE,
    link_id uuid NOT NULL REFERENCES links ON DELETE CASCADE,
    channel delivery_channel NOT NULL,
    address text NOT NULL,
    addressee_name text NOT NULL,
    role link_role NOT NULL,
    -- The name of the person who passed the memory on; NULL for the scheduled delivery.
    forwarded_by text,
    status delivery_status NOT NULL,
    attempts integer NOT NULL DEFAULT 0,
    last_error text,
    next_attempt_at timestamptz,
    sent_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX deliveries_by_memory ON deliveries (memory_id);
CREATE INDEX deliveries_by_link ON deliveries (link_id);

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
    -- The name of the person who passed the memory on; NULL unless this is a forward.
    forwarded_by text,
    -- Shared by the rows of one forward or resend; NULL for the scheduled delivery. Rows with the
    -- same request_id and address are sent as one message.
    request_id uuid,
    -- The link whose daily limit the request counts against.
    source_link_id uuid,
    status delivery_status NOT NULL,
    -- The attempts begun, the running one included.
    attempts integer NOT NULL DEFAULT 1,
    last_error text,
    -- NULL while a job holds the attempt. With is_awaiting_report, the time at which the wait ends.
    next_attempt_at timestamptz,
    is_awaiting_report boolean NOT NULL DEFAULT false,
    -- The sender has replaced this address and sent the memory again.
    is_superseded boolean NOT NULL DEFAULT false,
    sent_at timestamptz,
    created_at timestamptz NOT NULL
) WITH (fillfactor = 80);
CREATE INDEX deliveries_by_memory ON deliveries (memory_id);
CREATE INDEX deliveries_by_link ON deliveries (link_id);
CREATE INDEX deliveries_due ON deliveries (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX deliveries_by_request ON deliveries (request_id) WHERE request_id IS NOT NULL;
CREATE INDEX deliveries_by_source_link ON deliveries (source_link_id, created_at) WHERE source_link_id IS NOT NULL;

-- A trusted contact has received the memory, and nothing is on its way to the loved one.
ALTER TABLE memories ADD COLUMN is_held boolean NOT NULL DEFAULT false;
CREATE INDEX memories_held ON memories (loved_one_id) WHERE is_held;

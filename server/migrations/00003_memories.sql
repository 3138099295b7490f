-- +goose Up
CREATE TYPE memory_status AS ENUM ('draft', 'scheduled', 'delivering', 'delivered', 'failed', 'cancelled');
CREATE TYPE credit_kind AS ENUM ('short', 'long');
CREATE TYPE media_type AS ENUM ('photo', 'thumbnail', 'voice', 'video');
CREATE TYPE link_role AS ENUM ('recipient', 'trusted');

CREATE TABLE memories (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    loved_one_id uuid NOT NULL REFERENCES loved_ones,
    title text NOT NULL,
    status memory_status NOT NULL,
    -- The schedule columns are NULL until the memory is confirmed.
    local_date_time timestamp,
    time_zone text,
    deliver_at timestamptz,
    credit_kind credit_kind,
    written_at timestamptz,
    -- Set when the sender deletes the account: 1 year after deliver_at.
    purge_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX memories_by_user ON memories (user_id, status, deliver_at, id);
CREATE INDEX memories_by_loved_one ON memories (loved_one_id, status, deliver_at);
CREATE INDEX memories_due ON memories (deliver_at) WHERE status = 'scheduled';
CREATE INDEX memories_to_purge ON memories (purge_at) WHERE purge_at IS NOT NULL;

-- A cancelled memory has a body only if its content was kept as a draft.
CREATE TABLE memory_bodies (
    memory_id uuid PRIMARY KEY REFERENCES memories ON DELETE CASCADE,
    body_cipher bytea NOT NULL,
    key_id text NOT NULL,
    enc_key_wrapped bytea NOT NULL
);

CREATE TABLE media_items (
    id uuid PRIMARY KEY,
    memory_id uuid NOT NULL REFERENCES memories ON DELETE CASCADE,
    type media_type NOT NULL,
    content_type text NOT NULL,
    -- The plaintext size.
    bytes bigint NOT NULL,
    position integer NOT NULL,
    thumbnail_of uuid,
    duration_sec integer,
    width integer,
    height integer,
    waveform integer[],
    storage_key text NOT NULL,
    key_id text NOT NULL,
    enc_key_wrapped bytea NOT NULL,
    -- A staged file belongs to an unfinished edit and is never shown.
    is_staged boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX media_items_by_memory ON media_items (memory_id);

CREATE TABLE links (
    id uuid PRIMARY KEY,
    memory_id uuid NOT NULL REFERENCES memories ON DELETE CASCADE,
    role link_role NOT NULL,
    -- Not a foreign key: a link outlives the removal of its trusted contact.
    trusted_contact_id uuid,
    trusted_contact_name text,
    token_hash bytea NOT NULL CONSTRAINT links_token_unique UNIQUE,
    key_id text NOT NULL,
    token_wrapped bytea NOT NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT links_contact_matches_role CHECK ((role = 'trusted') = (trusted_contact_id IS NOT NULL))
);
CREATE UNIQUE INDEX links_one_recipient ON links (memory_id) WHERE role = 'recipient';
CREATE INDEX links_by_memory ON links (memory_id);
CREATE INDEX links_by_trusted_contact ON links (trusted_contact_id) WHERE trusted_contact_id IS NOT NULL;

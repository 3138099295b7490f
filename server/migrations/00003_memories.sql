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
    -- The schedule columns are NULL in a draft, and in a cancelled memory whose content is discarded.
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
CREATE INDEX memories_by_loved_one ON memories (loved_one_id, status, deliver_at, id);
CREATE INDEX memories_due ON memories (deliver_at) WHERE status = 'scheduled';
CREATE INDEX memories_unconfirmed ON memories (updated_at) WHERE status = 'draft';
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
    -- A staged file belongs to a draft or an unfinished edit and is never shown. Every other file
    -- is completely uploaded.
    is_staged boolean NOT NULL,
    -- The ciphertext bytes that are authenticated and synced to disk.
    stored_bytes bigint NOT NULL DEFAULT 0,
    -- The nonce of the first package, which every later package must repeat.
    nonce bytea,
    created_at timestamptz NOT NULL,
    -- The time of the last declaration or chunk.
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX media_items_by_memory ON media_items (memory_id);
CREATE INDEX media_items_staged ON media_items (memory_id) WHERE is_staged;

-- A blob is deleted only after the transaction that deleted its row has committed. A storage key
-- is never reused, so a queued key cannot name a live blob.
CREATE TABLE blob_deletions (storage_key text PRIMARY KEY);

-- +goose StatementBegin
CREATE FUNCTION queue_blob_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO blob_deletions (storage_key) VALUES (OLD.storage_key) ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER media_items_queue_blob_deletion AFTER DELETE ON media_items
    FOR EACH ROW EXECUTE FUNCTION queue_blob_deletion();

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

-- The number of memories that have a deliver_at, maintained by triggers so that reading it does not
-- scan the memories. A count is the sum of its rows: a writer that finds every row locked adds
-- another, so concurrent deliveries never wait for each other or deadlock here.
CREATE TABLE memory_counts (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    loved_one_id uuid NOT NULL REFERENCES loved_ones ON DELETE CASCADE,
    status memory_status NOT NULL,
    memory_count integer NOT NULL
) WITH (fillfactor = 70);
CREATE INDEX memory_counts_by_loved_one ON memory_counts (loved_one_id, status);

-- +goose StatementBegin
CREATE FUNCTION add_memory_count(target_loved_one_id uuid, target_status memory_status, delta bigint)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    UPDATE memory_counts SET memory_count = memory_count + delta
    WHERE id = (
        SELECT id FROM memory_counts WHERE loved_one_id = target_loved_one_id AND status = target_status
        LIMIT 1 FOR UPDATE SKIP LOCKED
    );
    IF NOT FOUND THEN
        INSERT INTO memory_counts (loved_one_id, status, memory_count)
        SELECT id, target_status, delta FROM loved_ones WHERE id = target_loved_one_id;
    END IF;
END $$;

CREATE FUNCTION update_memory_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' THEN
        PERFORM add_memory_count(loved_one_id, status, -count(*))
        FROM old_rows WHERE deliver_at IS NOT NULL GROUP BY loved_one_id, status;
    END IF;
    IF TG_OP <> 'DELETE' THEN
        PERFORM add_memory_count(loved_one_id, status, count(*))
        FROM new_rows WHERE deliver_at IS NOT NULL GROUP BY loved_one_id, status;
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER memories_count_inserts AFTER INSERT ON memories
    REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION update_memory_counts();
CREATE TRIGGER memories_count_updates AFTER UPDATE ON memories
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows EXECUTE FUNCTION update_memory_counts();
CREATE TRIGGER memories_count_deletes AFTER DELETE ON memories
    REFERENCING OLD TABLE AS old_rows EXECUTE FUNCTION update_memory_counts();

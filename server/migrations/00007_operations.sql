-- +goose Up
-- These let the server list the key ids in use at start without reading every row.
CREATE INDEX memory_bodies_by_key_id ON memory_bodies (key_id);
CREATE INDEX media_items_by_key_id ON media_items (key_id);
CREATE INDEX links_by_key_id ON links (key_id);

-- With memories_due, this keeps a metrics scrape independent of the number of memories.
CREATE INDEX memories_being_delivered ON memories (deliver_at) WHERE status = 'delivering';

-- GetOldestOverdueTimes returns now for a status that has no overdue memory.
-- name: GetOldestOverdueTimes :one
SELECT
    least(@now::timestamptz, (SELECT min(deliver_at) FROM memories WHERE status = 'scheduled'))::timestamptz AS scheduled,
    least(@now::timestamptz, (SELECT min(deliver_at) FROM memories WHERE status = 'delivering'))::timestamptz AS delivering;

-- name: ListMemoryIDs :many
SELECT id FROM memories WHERE id > @after_id ORDER BY id LIMIT @batch_size;

-- name: ListMediaToVerify :many
SELECT * FROM media_items WHERE memory_id = @memory_id AND NOT is_staged ORDER BY position, id;

-- name: ListLinksToVerify :many
SELECT * FROM links WHERE memory_id = @memory_id;

-- name: IsMemoryBodyRequired :one
SELECT EXISTS (SELECT FROM memories WHERE id = @id AND status <> 'cancelled');

-- name: ListMediaItems :many
SELECT * FROM media_items WHERE memory_id = @memory_id ORDER BY is_staged, position;

-- StageMediaItem keeps the stored bytes of a file that is declared again. It changes neither a
-- committed file nor a file of another memory.
-- name: StageMediaItem :batchexec
INSERT INTO media_items (
    id, memory_id, type, content_type, bytes, position, thumbnail_of, duration_sec, width, height, waveform,
    storage_key, key_id, enc_key_wrapped, is_staged, created_at, updated_at
) VALUES (
    @id, @memory_id, @type, @content_type, @bytes, @position, @thumbnail_of, @duration_sec, @width, @height, @waveform,
    @storage_key, @key_id, @enc_key_wrapped, true, @now, @now
)
ON CONFLICT (id) DO UPDATE
SET content_type = excluded.content_type, position = excluded.position, thumbnail_of = excluded.thumbnail_of,
    duration_sec = excluded.duration_sec, width = excluded.width, height = excluded.height,
    waveform = excluded.waveform, updated_at = excluded.updated_at
WHERE media_items.memory_id = excluded.memory_id AND media_items.is_staged;

-- name: DeleteStagedMediaItemsExcept :exec
DELETE FROM media_items WHERE memory_id = @memory_id AND is_staged AND id <> ALL (@kept_ids::uuid[]);

-- CommitMediaItems makes ids the memory's files, in that order, and deletes every other file.
-- name: CommitMediaItems :exec
WITH deleted AS (
    DELETE FROM media_items WHERE media_items.memory_id = @memory_id AND media_items.id <> ALL (@ids::uuid[])
)
UPDATE media_items SET is_staged = false, position = array_position(@ids::uuid[], media_items.id) - 1
WHERE media_items.memory_id = @memory_id AND media_items.id = ANY (@ids::uuid[]);

-- name: GetOwnedMediaItem :one
SELECT media_items.* FROM media_items
JOIN memories ON memories.id = media_items.memory_id
WHERE media_items.id = @id AND media_items.memory_id = @memory_id AND memories.user_id = @user_id;

-- SetMediaNonce returns the nonce that was set first.
-- name: SetMediaNonce :one
UPDATE media_items SET nonce = coalesce(nonce, @nonce) WHERE id = @id AND storage_key = @storage_key
RETURNING nonce;

-- name: AdvanceMediaOffset :one
UPDATE media_items SET stored_bytes = greatest(stored_bytes, @stored_bytes), updated_at = @now
WHERE id = @id AND storage_key = @storage_key
RETURNING stored_bytes;

-- DeleteIdleStagedMediaItems locks each memory, so that it cannot interleave with a commit.
-- name: DeleteIdleStagedMediaItems :exec
DELETE FROM media_items WHERE is_staged AND media_items.updated_at <= @idle_since::timestamptz AND memory_id IN (
    SELECT memories.id FROM memories
    WHERE memories.status <> 'draft' AND memories.id IN (
        SELECT staged.memory_id FROM media_items AS staged WHERE staged.is_staged
        GROUP BY staged.memory_id HAVING max(staged.updated_at) <= @idle_since::timestamptz
    )
    FOR NO KEY UPDATE SKIP LOCKED
);

-- name: ListBlobDeletions :many
SELECT storage_key FROM blob_deletions WHERE storage_key > @after_key ORDER BY storage_key LIMIT @row_limit::integer;

-- name: DeleteBlobDeletions :exec
DELETE FROM blob_deletions WHERE storage_key = ANY (@storage_keys::text[]);

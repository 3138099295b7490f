-- name: GetOwnedMemory :one
SELECT * FROM memories WHERE id = @id AND user_id = @user_id;

-- LockOwnedMemory also excludes the scheduler, which skips a locked memory until its next pass.
-- name: LockOwnedMemory :one
SELECT * FROM memories WHERE id = @id AND user_id = @user_id FOR NO KEY UPDATE;

-- name: GetMemoryRecipient :one
SELECT * FROM loved_ones WHERE id = @id AND user_id = @user_id;

-- name: InsertDraftMemory :execrows
INSERT INTO memories (id, user_id, loved_one_id, title, status, created_at, updated_at)
VALUES (@id, @user_id, @loved_one_id, @title, 'draft', @now, @now)
ON CONFLICT (id) DO NOTHING;

-- name: CountDraftMemories :one
SELECT count(*)::integer FROM memories WHERE user_id = @user_id AND status = 'draft';

-- name: UpdateMemoryContent :exec
UPDATE memories SET loved_one_id = @loved_one_id, title = @title, updated_at = @now WHERE id = @id;

-- name: ScheduleMemory :exec
UPDATE memories
SET status = 'scheduled', local_date_time = @local_date_time, time_zone = @time_zone, deliver_at = @deliver_at,
    credit_kind = @credit_kind, written_at = @written_at, updated_at = @now
WHERE id = @id;

-- name: CancelMemory :exec
UPDATE memories SET status = 'cancelled', updated_at = @now WHERE id = @id;

-- DiscardMemoryContent keeps the row, so that a repeated confirm cannot schedule the memory again.
-- name: DiscardMemoryContent :exec
WITH deleted_body AS (DELETE FROM memory_bodies WHERE memory_id = @id::uuid),
    deleted_media AS (DELETE FROM media_items WHERE memory_id = @id::uuid)
UPDATE memories SET local_date_time = NULL, time_zone = NULL, deliver_at = NULL, credit_kind = NULL
WHERE memories.id = @id::uuid;

-- name: DeleteDraftMemory :exec
DELETE FROM memories WHERE id = @id AND status = 'draft';

-- name: DeleteIdleDraftMemories :exec
DELETE FROM memories WHERE id IN (
    SELECT draft.id FROM memories AS draft
    WHERE draft.status = 'draft' AND draft.updated_at <= @idle_since
        AND NOT EXISTS (
            SELECT FROM media_items WHERE memory_id = draft.id AND media_items.updated_at > @idle_since
        )
    FOR UPDATE SKIP LOCKED
);

-- name: SaveMemoryBody :exec
INSERT INTO memory_bodies (memory_id, body_cipher, key_id, enc_key_wrapped)
VALUES (@memory_id, @body_cipher, @key_id, @enc_key_wrapped)
ON CONFLICT (memory_id) DO UPDATE
SET body_cipher = excluded.body_cipher, key_id = excluded.key_id, enc_key_wrapped = excluded.enc_key_wrapped;

-- name: GetMemoryBody :one
SELECT * FROM memory_bodies WHERE memory_id = @memory_id;

-- ListPendingSchedules returns each schedule once, however many memories share it.
-- name: ListPendingSchedules :many
SELECT deliver_at::timestamptz AS deliver_at, local_date_time::timestamp AS local_date_time,
    time_zone::text AS time_zone
FROM memories
WHERE status = 'scheduled' AND deliver_at >= @start_at::timestamptz AND deliver_at < @end_at::timestamptz
GROUP BY memories.deliver_at, memories.local_date_time, memories.time_zone
ORDER BY memories.deliver_at
LIMIT @row_limit::integer;

-- MoveDeliveryInstant skips a memory that was rescheduled or claimed after the schedule was read.
-- It locks in id order, as account deletion does.
-- name: MoveDeliveryInstant :exec
UPDATE memories SET deliver_at = @deliver_at::timestamptz WHERE id IN (
    SELECT outdated.id FROM memories AS outdated
    WHERE outdated.status = 'scheduled' AND outdated.deliver_at = @stored_deliver_at::timestamptz
        AND outdated.local_date_time = @local_date_time::timestamp AND outdated.time_zone = @time_zone::text
    ORDER BY outdated.id FOR NO KEY UPDATE
);

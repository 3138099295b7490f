-- ListMemoryKeys returns the first row_limit keys after the cursor for each status, in no order.
-- The parameters select one branch, and each branch is an index range scan, so the cost does not
-- depend on the size of the account.
-- name: ListMemoryKeys :many
SELECT page.id::uuid AS id, page.deliver_at::timestamptz AS deliver_at
FROM unnest(@statuses::text[]) AS listed (status), LATERAL (
    (SELECT m.id, m.deliver_at FROM memories AS m
    WHERE NOT @is_descending::boolean AND sqlc.narg(loved_one_id)::uuid IS NULL
        AND m.user_id = @user_id::uuid AND m.status = listed.status::memory_status
        AND (m.deliver_at, m.id) > (@cursor_deliver_at::timestamptz, @cursor_id::uuid)
    ORDER BY m.deliver_at, m.id LIMIT @row_limit::integer)
    UNION ALL
    (SELECT m.id, m.deliver_at FROM memories AS m
    WHERE @is_descending::boolean AND sqlc.narg(loved_one_id)::uuid IS NULL
        AND m.user_id = @user_id::uuid AND m.status = listed.status::memory_status
        AND (m.deliver_at, m.id) < (@cursor_deliver_at::timestamptz, @cursor_id::uuid)
    ORDER BY m.deliver_at DESC, m.id DESC LIMIT @row_limit::integer)
    UNION ALL
    (SELECT m.id, m.deliver_at FROM memories AS m
    WHERE NOT @is_descending::boolean
        AND m.loved_one_id = sqlc.narg(loved_one_id)::uuid AND m.status = listed.status::memory_status
        AND (m.deliver_at, m.id) > (@cursor_deliver_at::timestamptz, @cursor_id::uuid)
    ORDER BY m.deliver_at, m.id LIMIT @row_limit::integer)
    UNION ALL
    (SELECT m.id, m.deliver_at FROM memories AS m
    WHERE @is_descending::boolean
        AND m.loved_one_id = sqlc.narg(loved_one_id)::uuid AND m.status = listed.status::memory_status
        AND (m.deliver_at, m.id) < (@cursor_deliver_at::timestamptz, @cursor_id::uuid)
    ORDER BY m.deliver_at DESC, m.id DESC LIMIT @row_limit::integer)
) AS page;

-- ListMemorySummaries returns the listed memories that have a schedule, in the order of ids.
-- The subquery hides the length of ids from the planner, which otherwise plans every call again.
-- No index serves IS NOT DISTINCT FROM, so the plan starts from ids and never scans the account.
-- name: ListMemorySummaries :many
SELECT sqlc.embed(memories), loved_ones.name AS loved_one_name,
    loved_ones.birthday_month, loved_ones.birthday_day, loved_ones.birthday_year,
    media.photo_count, media.video_count, media.voice_duration_sec,
    (SELECT count(*) FROM replies WHERE replies.memory_id = memories.id)::integer AS reply_count
FROM memories
JOIN loved_ones ON loved_ones.id = memories.loved_one_id,
LATERAL (
    SELECT (count(*) FILTER (WHERE type = 'photo'))::integer AS photo_count,
        (count(*) FILTER (WHERE type = 'video'))::integer AS video_count,
        coalesce(sum(duration_sec) FILTER (WHERE type = 'voice'), 0)::integer AS voice_duration_sec
    FROM media_items WHERE media_items.memory_id = memories.id AND NOT is_staged
) AS media
WHERE memories.id = ANY (ARRAY(SELECT unnest(@ids::uuid[])))
    AND memories.user_id IS NOT DISTINCT FROM @user_id::uuid AND memories.deliver_at IS NOT NULL
ORDER BY array_position(@ids::uuid[], memories.id);

-- name: GetMemoryCounts :one
SELECT
    coalesce(sum(memory_count) FILTER (WHERE status = 'delivered'), 0)::integer AS delivered,
    coalesce(sum(memory_count) FILTER (WHERE status = 'failed'), 0)::integer AS failed,
    coalesce(sum(memory_count) FILTER (WHERE status = 'cancelled'), 0)::integer AS kept,
    coalesce(sum(memory_count) FILTER (WHERE status IN ('scheduled', 'delivering')), 0)::integer AS scheduled
FROM memory_counts
JOIN loved_ones ON loved_ones.id = memory_counts.loved_one_id
WHERE loved_ones.user_id = @user_id;

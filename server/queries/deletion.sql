-- name: CountLovedOnesToDelete :one
SELECT count(*)::integer FROM loved_ones WHERE user_id = @user_id AND deleted_at IS NULL;

-- The id order is that of the scheduler, which avoids a deadlock with it.
-- name: LockMemoriesOfUser :exec
SELECT FROM memories WHERE user_id = @user_id ORDER BY id FOR UPDATE;

-- name: DeleteMemoriesOfUser :exec
DELETE FROM memories
WHERE user_id = @user_id AND NOT (@keep_scheduled::boolean AND status IN ('scheduled', 'delivering'));

-- name: SchedulePurgeOfMemories :exec
UPDATE memories SET purge_at = (deliver_at AT TIME ZONE 'UTC' + interval '1 year') AT TIME ZONE 'UTC'
WHERE user_id = @user_id;

-- name: DeleteStagedMediaOfUser :exec
DELETE FROM media_items USING memories
WHERE memories.id = media_items.memory_id AND memories.user_id = @user_id AND media_items.is_staged;

-- name: DeleteRepliesOfUser :exec
DELETE FROM replies USING memories WHERE memories.id = replies.memory_id AND memories.user_id = @user_id;

-- name: DeleteLovedOnesWithoutMemories :exec
DELETE FROM loved_ones
WHERE loved_ones.user_id = @user_id AND NOT EXISTS (SELECT FROM memories WHERE loved_one_id = loved_ones.id);

-- name: ClearLovedOneDetails :exec
UPDATE loved_ones SET relationship = NULL, birthday_month = NULL, birthday_day = NULL, birthday_year = NULL
WHERE user_id = @user_id;

-- "Myself" reads the account's name and email, so it gets its own copy before those are cleared.
-- name: DetachSenderContacts :exec
UPDATE trusted_contacts SET is_sender = false, name = users.display_name, email = users.email
FROM loved_ones JOIN users ON users.id = loved_ones.user_id
WHERE loved_ones.id = trusted_contacts.loved_one_id AND users.id = @user_id AND trusted_contacts.is_sender;

-- name: MarkUserDeleted :exec
UPDATE users SET
    email = NULL,
    password_hash = NULL,
    time_zone = 'UTC',
    notifications_enabled = false,
    deleted_at = @deleted_at::timestamptz
WHERE id = @id;

-- name: DeleteUserWithoutMemories :exec
DELETE FROM users
WHERE users.id = @id AND deleted_at IS NOT NULL AND NOT EXISTS (SELECT FROM memories WHERE user_id = users.id);

-- A memory whose delivery has not ended is never purged, however late it is.
-- name: LockNextUserToPurge :one
SELECT users.id FROM memories JOIN users ON users.id = memories.user_id
WHERE memories.purge_at <= @now::timestamptz AND memories.status IN ('delivered', 'failed')
ORDER BY memories.purge_at
LIMIT 1
FOR UPDATE OF users SKIP LOCKED;

-- name: PurgeMemoriesOfUser :exec
DELETE FROM memories WHERE id IN (
    SELECT due.id FROM memories AS due
    WHERE due.user_id = @user_id AND due.purge_at <= @now::timestamptz AND due.status IN ('delivered', 'failed')
    ORDER BY due.id FOR UPDATE
);

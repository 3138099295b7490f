-- name: GetPageLink :one
SELECT * FROM links WHERE token_hash = @token_hash;

-- name: GetPageMemory :one
SELECT sqlc.embed(memories), users.display_name AS sender_name, loved_ones.name AS recipient_name,
    loved_ones.no_direct_contact, loved_ones.birthday_month, loved_ones.birthday_day, loved_ones.birthday_year
FROM memories
JOIN users ON users.id = memories.user_id
JOIN loved_ones ON loved_ones.id = memories.loved_one_id
WHERE memories.id = @id AND memories.deliver_at IS NOT NULL;

-- name: ListPageMedia :many
SELECT * FROM media_items WHERE memory_id = @memory_id AND NOT is_staged ORDER BY position, id;

-- GetLinkMedia authorizes and loads a file in one round trip, because a player sends many requests.
-- name: GetLinkMedia :one
SELECT media_items.*
FROM links
JOIN memories ON memories.id = links.memory_id
JOIN media_items ON media_items.memory_id = memories.id
WHERE links.token_hash = @token_hash AND media_items.id = @media_id AND NOT media_items.is_staged
    AND memories.status IN ('delivering', 'delivered', 'failed');

-- name: GetPreviewMedia :one
SELECT media_items.*
FROM media_items JOIN memories ON memories.id = media_items.memory_id
WHERE media_items.id = @media_id AND memories.id = @memory_id AND NOT media_items.is_staged
    AND memories.purge_at IS NULL;

-- name: ListExportMemoryIDs :many
SELECT id FROM memories WHERE user_id = @user_id AND deliver_at IS NOT NULL ORDER BY deliver_at, id;

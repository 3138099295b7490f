-- name: ListReplies :many
SELECT * FROM replies WHERE memory_id = @memory_id ORDER BY created_at, id;

-- CreateReply affects no row if the role has already replied.
-- name: CreateReply :execrows
INSERT INTO replies (id, memory_id, from_role, from_name, reaction, note, created_at)
VALUES (@id, @memory_id, @from_role, @from_name, NULLIF(@reaction::text, ''), NULLIF(@note::text, ''), @created_at)
ON CONFLICT ON CONSTRAINT replies_one_per_role DO NOTHING;

-- name: GetSameReplyID :one
SELECT id FROM replies
WHERE memory_id = @memory_id AND from_role = @from_role AND from_name = @from_name
    AND COALESCE(reaction, '') = @reaction::text AND COALESCE(note, '') = @note::text;

-- name: InsertLink :exec
INSERT INTO links (id, memory_id, role, trusted_contact_id, trusted_contact_name, token_hash, key_id, token_wrapped, created_at)
VALUES (@id, @memory_id, @role, @trusted_contact_id, @trusted_contact_name, @token_hash, @key_id, @token_wrapped, @created_at);

-- name: GetRecipientLink :one
SELECT * FROM links WHERE memory_id = @memory_id AND role = 'recipient';

-- name: DeleteLinksOfMemory :exec
DELETE FROM links WHERE memory_id = @memory_id;

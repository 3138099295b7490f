-- name: GetUser :one
SELECT * FROM users WHERE id = @id AND deleted_at IS NULL;

-- LockUser serializes the transactions that change one account's credits, memories or loved ones.
-- name: LockUser :one
SELECT * FROM users WHERE id = @id AND deleted_at IS NULL FOR NO KEY UPDATE;

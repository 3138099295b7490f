-- name: CreateSession :one
INSERT INTO sessions (id, user_id, expires_at) VALUES (@id, @user_id, @expires_at) RETURNING *;

-- name: GetSession :one
SELECT * FROM sessions WHERE id = @id;

-- name: LockSession :one
SELECT * FROM sessions WHERE id = @id FOR UPDATE;

-- name: RotateSession :one
UPDATE sessions SET generation = generation + 1, generation_used_at = NULL, expires_at = @expires_at
WHERE id = @id
RETURNING *;

-- name: MarkSessionGenerationUsed :exec
UPDATE sessions SET generation_used_at = @now::timestamptz
WHERE id = @id AND generation = @generation AND generation_used_at IS NULL;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteSessionsOfUser :exec
DELETE FROM sessions WHERE user_id = @user_id;

-- name: DeleteOtherSessionsOfUser :exec
DELETE FROM sessions WHERE user_id = @user_id AND id <> @kept_session_id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: CreateUserIfAbsent :execrows
INSERT INTO users (id, email, time_zone, created_at)
VALUES (@id, @email::text, @time_zone, @created_at)
ON CONFLICT (email) DO NOTHING;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = @email::text;

-- name: LockUserByEmail :one
SELECT * FROM users WHERE email = @email::text FOR NO KEY UPDATE;

-- name: UpdateUserSettings :one
UPDATE users SET
    display_name = coalesce(sqlc.narg(display_name), display_name),
    time_zone = coalesce(sqlc.narg(time_zone), time_zone),
    notifications_enabled = coalesce(sqlc.narg(notifications_enabled), notifications_enabled)
WHERE id = @id AND deleted_at IS NULL
RETURNING *;

-- name: UpdateUserPassword :exec
UPDATE users SET password_hash = @password_hash::text WHERE id = @id;

-- name: UpdateUserEmail :exec
UPDATE users SET email = @email::text WHERE id = @id;

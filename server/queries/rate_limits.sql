-- name: CountRateLimitedRequest :one
INSERT INTO rate_limits AS stored (key_hash, request_count, expires_at)
VALUES (@key_hash, 1, @expires_at)
ON CONFLICT (key_hash) DO UPDATE SET
    request_count = CASE WHEN stored.expires_at <= @now THEN 1 ELSE stored.request_count + 1 END,
    expires_at = CASE WHEN stored.expires_at <= @now THEN excluded.expires_at ELSE stored.expires_at END
RETURNING request_count, expires_at;

-- name: DeleteRateLimit :exec
DELETE FROM rate_limits WHERE key_hash = @key_hash;

-- name: DeleteExpiredRateLimits :exec
DELETE FROM rate_limits WHERE expires_at <= @now;

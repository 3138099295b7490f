package httpapi_test

import (
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/httpapi"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/testkit"
)

func TestHealthCheckAnswers(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	response := server.NewClient().Get("/healthz")

	require.Equal(t, http.StatusOK, response.Status)
}

func TestErrorIsAProblemDocument(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	response := server.NewClient().Get("/credits")

	response.RequireStatus(http.StatusUnauthorized).RequireProblem(api.ProblemCodeUnauthenticated)
	require.Equal(t, "application/problem+json", response.Header.Get("Content-Type"))
}

func TestRequestThatBreaksTheSchemaIsRefused(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	response := server.NewClient().Post("/auth/code/request", map[string]any{"email": 7})

	response.RequireProblem(api.ProblemCodeInvalidRequest)
}

func TestReadinessFailsWithoutTheDatabase(t *testing.T) {
	t.Parallel()
	pool := testkit.OpenPool(t, testkit.NewDatabaseURL(t))
	router, err := httpapi.NewRouter(&platform.Dependencies{Pool: pool, Logger: slog.New(slog.DiscardHandler)})
	require.NoError(t, err)
	pool.Close()

	require.HTTPStatusCode(t, router.ServeHTTP, http.MethodGet, "/readyz", nil, http.StatusServiceUnavailable)
	require.HTTPStatusCode(t, router.ServeHTTP, http.MethodGet, "/healthz", nil, http.StatusOK)
}

package httpapi_test

import (
	"bufio"
	"bytes"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/upload"
	"yearpost.app/server/testkit"
)

// A phone writes the whole request before it reads, and refreshes its token only on a 401.
func TestChunkWithAnExpiredTokenGetsIts401AfterTheWholeBody(t *testing.T) {
	t.Parallel()
	url := testkit.NewServer(t).URL + testkit.GetChunkPath(uuid.New(), uuid.New(), 0)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPut, url, bytes.NewReader(make([]byte, upload.MaxChunkBytes)))
	require.NoError(t, err)
	connection, err := net.Dial("tcp", request.Host)
	require.NoError(t, err)
	defer connection.Close()

	require.NoError(t, request.Write(connection))
	response, err := http.ReadResponse(bufio.NewReader(connection), request)

	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusUnauthorized, response.StatusCode)
}

func TestOversizedJSONBodyIsRefused(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	response := server.NewClient().Post("/auth/code/request", map[string]any{"email": strings.Repeat("a", 130<<10)})

	response.RequireProblem(api.ProblemCodeBodyTooLarge)
}

func TestSchemaErrorDoesNotQuoteTheRequest(t *testing.T) {
	t.Parallel()
	const password = "correct horse battery"
	server := testkit.NewServer(t)

	response := server.NewClient().Post("/auth/login", map[string]any{"password": password})

	response.RequireProblem(api.ProblemCodeInvalidRequest)
	require.NotContains(t, string(response.Body), password)
}

func TestCipherThatIsNotBase64IsRefused(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).NewUser()
	body := map[string]any{"cipher": "not base64!", "key": ""}

	response := user.Post("/memories", map[string]any{"id": uuid.New(), "lovedOneId": uuid.New(), "title": "Hello", "body": body, "media": []any{}})

	response.RequireProblem(api.ProblemCodeInvalidRequest)
}

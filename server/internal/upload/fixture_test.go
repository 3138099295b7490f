package upload_test

import (
	"bufio"
	"crypto/sha256"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/blob"
	"yearpost.app/server/internal/encryption"
	"yearpost.app/server/internal/platform"
	"yearpost.app/server/testkit"
)

const packageSize = encryption.PackageSize

// fixture is a draft with one declared video of 9 whole packages and a short one.
type fixture struct {
	*testkit.User
	server  *testkit.Server
	request api.CreateMemoryJSONRequestBody
	video   testkit.File
}

func newFixture(t *testing.T, options ...testkit.Option) *fixture {
	t.Helper()
	t.Parallel()
	return newDraft(testkit.NewServer(t, options...))
}

func newDraft(server *testkit.Server) *fixture {
	f := &fixture{User: server.NewUser(), server: server}
	f.video = testkit.NewFile(f.T, api.MediaTypeVideo, testkit.GenerateBytes(9*encryption.PayloadSize+100))
	f.request = testkit.NewCreateRequest(f.T, testkit.MemoryInput{LovedOneID: f.CreateLovedOne("lise@example.com").ID})
	f.getStoredOffset()
	return f
}

func withFileStore(t testing.TB, directory string) testkit.Option {
	store, err := blob.NewFileStore(directory)
	require.NoError(t, err)
	return func(deps *platform.Dependencies) { deps.Blobs = store }
}

func (f *fixture) declare(declarations ...api.MediaDeclaration) *testkit.Response {
	f.request.Media = append([]api.MediaDeclaration{}, declarations...)
	return f.Post("/memories", f.request)
}

// getStoredOffset declares the video again, as the app does to resume.
func (f *fixture) getStoredOffset() int {
	return int(testkit.Decode[api.UploadState](f.declare(f.video.MediaDeclaration)).Uploads[0].Offset)
}

func (f *fixture) sendChunk(offset int, chunk []byte) *testkit.Response {
	return f.UploadChunk(f.request.ID, f.video.ID, offset, chunk)
}

func (f *fixture) sendRange(start, end int) *testkit.Response {
	return f.sendChunk(start, f.video.Ciphertext[start:end])
}

func (f *fixture) sendRemainder(start int) *testkit.Response {
	return f.sendRange(start, len(f.video.Ciphertext))
}

// requireIntactDownload confirms the draft and compares the SHA-256 of the downloaded video.
func (f *fixture) requireIntactDownload() {
	f.T.Helper()
	memory := testkit.Decode[api.Memory](f.ConfirmMemory(f.request.ID, testkit.ShortRangeDate))
	download := f.Send(http.MethodGet, memory.Media[0].URL, nil, nil).RequireStatus(http.StatusOK)
	require.Equal(f.T, sha256.Sum256(f.video.Plaintext), sha256.Sum256(download.Body))
}

// openChunk sends only the head of a chunk request, and leaves the body to the caller.
func (f *fixture) openChunk(offset, length int) net.Conn {
	connection, err := net.Dial("tcp", strings.TrimPrefix(f.BaseURL, "http://"))
	require.NoError(f.T, err)
	f.T.Cleanup(func() { connection.Close() })
	_, err = fmt.Fprintf(connection,
		"PUT %s HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Type: application/octet-stream\r\nContent-Length: %d\r\n\r\n",
		testkit.GetChunkPath(f.request.ID, f.video.ID, offset), f.AccessToken, length)
	require.NoError(f.T, err)
	return connection
}

func (f *fixture) writeBody(connection net.Conn, body []byte) {
	_, err := connection.Write(body)
	require.NoError(f.T, err)
}

func (f *fixture) readStatus(connection net.Conn) int {
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(f.T, err)
	require.NoError(f.T, response.Body.Close())
	return response.StatusCode
}

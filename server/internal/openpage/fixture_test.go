package openpage_test

import (
	"archive/zip"
	"bytes"
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/link"
	"yearpost.app/server/testkit"
)

const (
	recipientEmail = "lise@example.com"
	jonasEmail     = "jonas@example.com"
	omaEmail       = "oma@example.com"
)

// fixture is one memory and a visitor who has no account.
type fixture struct {
	*testkit.Server
	sender  *testkit.User
	memory  api.Memory
	pageURL string
}

func scheduleMemory(t *testing.T, input testkit.MemoryInput) *fixture {
	t.Helper()
	server := testkit.NewServer(t)
	sender := server.NewUser()
	input.LovedOneID = sender.CreateLovedOne(recipientEmail).ID
	memory := sender.ScheduleMemory(input)
	return &fixture{Server: server, sender: sender, memory: memory, pageURL: sender.GetRecipientURL(memory.ID)}
}

func deliverMemory(t *testing.T, input testkit.MemoryInput) *fixture {
	t.Helper()
	f := scheduleMemory(t, input)
	f.RunPassAt(f.memory.DeliverAt)
	return f
}

// deliverToTrustedContacts delivers a memory for Mia to Jonas and Oma. pageURL is Jonas's link.
func deliverToTrustedContacts(t *testing.T) *fixture {
	t.Helper()
	server := testkit.NewServer(t)
	sender := server.NewUser()
	child := sender.CreateChild(testkit.NewTrustedContact("Jonas", jonasEmail), testkit.NewTrustedContact("Oma", omaEmail))
	memory := sender.ScheduleMemory(testkit.MemoryInput{LovedOneID: child.ID})
	server.RunPassAt(memory.DeliverAt)
	return &fixture{Server: server, sender: sender, memory: memory, pageURL: server.GetLastPageURL(jonasEmail)}
}

// deliverVideo delivers a memory with one video of size bytes, and returns the video's address.
func deliverVideo(t *testing.T, size int) (*fixture, testkit.File, string) {
	t.Helper()
	video := testkit.NewFile(t, api.MediaTypeVideo, testkit.GenerateBytes(size))
	f := deliverMemory(t, testkit.MemoryInput{Files: []testkit.File{video}})
	return f, video, link.BuildMediaURL(f.pageURL, video.ID)
}

// get sends headers, which are pairs of a name and a value.
func (f *fixture) get(address string, headers ...string) *testkit.Response {
	f.T.Helper()
	header := http.Header{}
	for index := 0; index < len(headers); index += 2 {
		header.Set(headers[index], headers[index+1])
	}
	return f.NewClient().Send(http.MethodGet, address, header, nil)
}

func (f *fixture) getHTML(address string) string {
	f.T.Helper()
	return string(f.get(address).RequireStatus(http.StatusOK).Body)
}

func (f *fixture) postForm(address string, form url.Values) *testkit.Response {
	f.T.Helper()
	header := http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}
	return f.NewClient().Send(http.MethodPost, address, header, []byte(form.Encode()))
}

func (f *fixture) postNote(note string) *testkit.Response {
	f.T.Helper()
	return f.postForm(f.pageURL+"/reply", url.Values{"note": {note}})
}

func (f *fixture) listReplies() []api.Reply {
	f.T.Helper()
	return f.sender.GetMemory(f.memory.ID).Replies
}

// downloadZIP returns the content of each entry by its path.
func (f *fixture) downloadZIP(address string) map[string]string {
	f.T.Helper()
	body := f.get(address).RequireStatus(http.StatusOK).Body
	reader, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(f.T, err)
	entries := map[string]string{}
	for _, file := range reader.File {
		entry, err := file.Open()
		require.NoError(f.T, err)
		content, err := io.ReadAll(entry)
		require.NoError(f.T, err)
		require.NotContains(f.T, entries, file.Name)
		entries[file.Name] = string(content)
	}
	return entries
}

// corruptOnlyBlob overwrites ciphertext at offset.
func (f *fixture) corruptOnlyBlob(offset int64) {
	f.T.Helper()
	keys := f.Blobs.ListKeys()
	require.Len(f.T, keys, 1)
	require.NoError(f.T, f.Blobs.WriteChunk(f.T.Context(), keys[0], offset, strings.NewReader("corrupt")))
}

// requireBrokenDownload fails the test unless the response starts and then breaks off.
func requireBrokenDownload(t *testing.T, address string) {
	t.Helper()
	response, err := http.Get(address)
	require.NoError(t, err)
	defer response.Body.Close()
	_, err = io.Copy(io.Discard, response.Body)
	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

package openpage_test

import (
	"mime"
	"net/http"
	"net/url"
	"path"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/link"
	"yearpost.app/server/testkit"
)

func buildEveryKindOfFile(t *testing.T) []testkit.File {
	t.Helper()
	photo := testkit.NewFile(t, api.MediaTypePhoto, []byte("first photo"))
	return []testkit.File{
		photo,
		testkit.NewThumbnail(t, photo, []byte("thumbnail")),
		testkit.NewFile(t, api.MediaTypePhoto, []byte("second photo")),
		testkit.NewFile(t, api.MediaTypeVoice, []byte("voice")),
		testkit.NewFile(t, api.MediaTypeVideo, testkit.GenerateBytes(300_000)),
	}
}

// requireLinksResolve fails the test unless every address in the page at pagePath is an entry.
func requireLinksResolve(t *testing.T, entries map[string]string, pagePath string) {
	t.Helper()
	matches := regexp.MustCompile(`(?:href|src)="([^"]+)"`).FindAllStringSubmatch(entries[pagePath], -1)
	require.NotEmpty(t, matches)
	for _, match := range matches {
		address, err := url.Parse(match[1])
		require.NoError(t, err)
		_, exists := entries[path.Join(path.Dir(pagePath), address.Path)]
		require.True(t, exists, "%s links to %s", pagePath, match[1])
	}
}

func (f *fixture) createExportURL() string {
	f.T.Helper()
	return testkit.Decode[api.CreateExportLink200JSONResponse](f.sender.Post("/me/export", nil)).URL
}

func TestTheZIPHoldsTheTextAndEveryFile(t *testing.T) {
	t.Parallel()
	files := buildEveryKindOfFile(t)
	f := deliverMemory(t, testkit.MemoryInput{Files: files})

	entries := f.downloadZIP(f.pageURL + "/archive")

	require.Equal(t, "For your birthday\n\nFrom Maria Keller, for Lise\nWritten 10 January 2027\n\nI am thinking of you today.\n", entries["For your birthday.txt"])
	require.Equal(t, "first photo", entries["Photos/Photo 01.jpg"])
	require.Equal(t, "second photo", entries["Photos/Photo 02.jpg"])
	require.Equal(t, "voice", entries["Voice/Recording 01.m4a"])
	require.Equal(t, string(files[4].Plaintext), entries["Videos/Video 01.mp4"])
}

func TestTheZIPsPageNeedsNothingOutsideTheZIP(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{Files: buildEveryKindOfFile(t)})

	entries := f.downloadZIP(f.pageURL + "/archive")

	require.Contains(t, entries["index.html"], testkit.DefaultText)
	requireLinksResolve(t, entries, "index.html")
}

func TestATitleWithReservedCharactersGivesValidNames(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{Title: "サンプル / Żółć: 1?"})

	_, parameters, err := mime.ParseMediaType(f.get(f.pageURL + "/archive").Header.Get("Content-Disposition"))

	require.NoError(t, err)
	require.Equal(t, "サンプル Żółć 1.zip", parameters["filename"])
	require.Contains(t, f.downloadZIP(f.pageURL+"/archive"), "サンプル Żółć 1.txt")
}

func TestTheSenderDownloadsTheZIPBeforeDelivery(t *testing.T) {
	t.Parallel()
	f := scheduleMemory(t, testkit.MemoryInput{})

	require.Contains(t, f.downloadZIP(f.memory.ArchiveURL)["index.html"], testkit.DefaultText)
}

func TestADamagedFileBreaksTheZIPDownload(t *testing.T) {
	t.Parallel()
	f, _, _ := deliverVideo(t, 1_000_000)
	f.corruptOnlyBlob(900_000)

	requireBrokenDownload(t, f.pageURL+"/archive")
}

func TestTheExportKeepsMemoriesWithTheSameTitleAndDateApart(t *testing.T) {
	t.Parallel()
	const title = "100% #1"
	f := scheduleMemory(t, testkit.MemoryInput{Title: title, Files: buildEveryKindOfFile(t)})
	f.sender.ScheduleMemory(testkit.MemoryInput{LovedOneID: f.memory.LovedOneID, Title: title})

	entries := f.downloadZIP(f.createExportURL())

	for _, pagePath := range []string{"index.html", "2027-07-10 100% #1/index.html", "2027-07-10 100% #1 (2)/index.html"} {
		requireLinksResolve(t, entries, pagePath)
	}
}

func TestTheExportHoldsRepliesAndLovedOnes(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})
	f.postNote("Thank you, my dear").RequireStatus(http.StatusSeeOther)

	entries := f.downloadZIP(f.createExportURL())

	require.Contains(t, entries["2027-07-10 For your birthday/index.html"], "Thank you, my dear")
	require.Contains(t, entries["account.json"], recipientEmail)
}

func TestTheExportHoldsACancelledMemoryOnlyIfItWasKeptAsADraft(t *testing.T) {
	t.Parallel()
	f := scheduleMemory(t, testkit.MemoryInput{Title: "Kept"})
	discarded := f.sender.ScheduleMemory(testkit.MemoryInput{LovedOneID: f.memory.LovedOneID, Title: "Discarded"})
	f.sender.Delete(testkit.GetMemoryPath(f.memory.ID) + "?keepContent=true").RequireStatus(http.StatusNoContent)
	f.sender.Delete(testkit.GetMemoryPath(discarded.ID)).RequireStatus(http.StatusNoContent)

	entries := f.downloadZIP(f.createExportURL())

	require.Contains(t, entries["2027-07-10 Kept/index.html"], testkit.DefaultText)
	require.NotContains(t, entries["index.html"], "Discarded")
}

func TestTheExportHoldsNothingOfAnotherAccount(t *testing.T) {
	t.Parallel()
	f := scheduleMemory(t, testkit.MemoryInput{})
	f.sender = f.NewUser()

	entries := f.downloadZIP(f.createExportURL())

	require.Contains(t, entries["index.html"], "You haven’t scheduled a memory yet.")
	require.NotContains(t, entries["account.json"], recipientEmail)
}

func TestAnExportLinkExpires(t *testing.T) {
	t.Parallel()
	f := scheduleMemory(t, testkit.MemoryInput{})

	expiredURL := link.BuildExportURL(f.URL, f.Deps.Signer, f.sender.ID, time.Now().Add(-16*time.Minute))

	f.get(expiredURL).RequireStatus(http.StatusNotFound)
}

func TestAnExportLinkEndsWithItsAccount(t *testing.T) {
	t.Parallel()
	f := scheduleMemory(t, testkit.MemoryInput{})
	exportURL := f.createExportURL()

	f.DeleteAccount(f.sender, true)

	f.get(exportURL).RequireStatus(http.StatusNotFound)
}

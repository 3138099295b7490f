package openpage_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/testkit"
)

func TestThePageNamesTheSenderAndTheDateOfWriting(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})

	page := f.getHTML(f.pageURL)

	require.Contains(t, page, "From <bdi>"+testkit.UserDisplayName+"</bdi>, for <bdi>Lise</bdi>")
	require.Contains(t, page, "Written 10 January 2027")
	require.Contains(t, page, "6 months ago")
}

func TestMarkupInATitleNameOrBodyStaysText(t *testing.T) {
	t.Parallel()
	const markup = `<script>"x"</script>`
	f := deliverMemory(t, testkit.MemoryInput{Title: markup, Document: testkit.NewDocument(markup)})
	f.sender.Patch("/me", map[string]string{"displayName": markup}).RequireStatus(http.StatusOK)
	f.postNote(markup).RequireStatus(http.StatusSeeOther)

	pages := []string{f.getHTML(f.pageURL), f.getHTML(f.pageURL + "/card"), f.downloadZIP(f.pageURL + "/archive")["index.html"]}

	for _, page := range pages {
		require.Contains(t, page, "&lt;script&gt;&#34;x&#34;&lt;/script&gt;")
		require.NotContains(t, page, "<script>")
	}
}

func TestTheGalleryLoadsThumbnailsAndLinksToPhotos(t *testing.T) {
	t.Parallel()
	photo := testkit.NewFile(t, api.MediaTypePhoto, []byte("photo"))
	thumbnail := testkit.NewThumbnail(t, photo, []byte("thumbnail"))
	f := deliverMemory(t, testkit.MemoryInput{Files: []testkit.File{photo, thumbnail}})

	tiles := regexp.MustCompile(`<a href="([^"]+)"[^>]*><img src="([^"]+)"`).FindAllStringSubmatch(f.getHTML(f.pageURL), -1)

	require.Len(t, tiles, 1)
	require.Equal(t, photo.Plaintext, f.get(f.URL+tiles[0][1]).Body)
	require.Equal(t, thumbnail.Plaintext, f.get(f.URL+tiles[0][2]).Body)
}

func TestEveryPrivateResponseHasTheSecurityHeaders(t *testing.T) {
	t.Parallel()
	f, _, videoURL := deliverVideo(t, 10)

	for _, address := range []string{f.pageURL, videoURL, f.pageURL + "/archive", f.pageURL + "/card", f.pageURL + "/unknown", f.memory.PreviewURL} {
		header := f.get(address).Header

		require.Contains(t, header.Get("Content-Security-Policy"), "default-src 'none'", address)
		require.NotContains(t, header.Get("Content-Security-Policy"), "unsafe", address)
		require.Equal(t, "no-referrer", header.Get("Referrer-Policy"), address)
		require.Equal(t, "nosniff", header.Get("X-Content-Type-Options"), address)
		require.Contains(t, header.Get("X-Robots-Tag"), "noindex", address)
		require.Regexp(t, "no-store|private", header.Get("Cache-Control"), address)
	}
}

func TestADeletedSendersMemoryStatesItsPurgeDateAndTakesNoReply(t *testing.T) {
	t.Parallel()
	f := scheduleMemory(t, testkit.MemoryInput{})
	f.DeleteAccount(f.sender, true)
	f.RunPassAt(f.memory.DeliverAt)

	page := f.getHTML(f.pageURL)

	require.Contains(t, page, "This page stays open until 10 July 2028.")
	require.NotContains(t, page, "<form")
	f.postNote("Hello").RequireStatus(http.StatusForbidden)
}

func TestAServerErrorShowsAPageThatKeepsTheTypedNote(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})
	_, err := f.Deps.Pool.Exec(t.Context(), "ALTER TABLE replies RENAME TO unavailable")
	require.NoError(t, err)

	page := string(f.postNote("Words worth keeping").RequireStatus(http.StatusInternalServerError).Body)

	require.Contains(t, page, "Something went wrong")
	require.Contains(t, page, "Words worth keeping")
	require.NotContains(t, page, "SQLSTATE")
}

func TestEveryAssetThatAPageNamesIsServed(t *testing.T) {
	t.Parallel()
	f := &fixture{Server: testkit.NewServer(t)}
	pageAssets := regexp.MustCompile(`"/static/([^"]+)"`).FindAllStringSubmatch(f.getHTML(f.URL), -1)
	fonts := regexp.MustCompile(`url\(([^)]+)\)`).FindAllStringSubmatch(f.getHTML(f.URL+"/static/page.css"), -1)
	require.NotEmpty(t, pageAssets)
	require.NotEmpty(t, fonts)

	for _, match := range append(pageAssets, fonts...) {
		response := f.get(f.URL + "/static/" + match[1]).RequireStatus(http.StatusOK)

		require.Contains(t, response.Header.Get("Cache-Control"), "public", match[1])
	}
}

func TestRobotsAreKeptAwayFromMemories(t *testing.T) {
	t.Parallel()
	f := &fixture{Server: testkit.NewServer(t)}

	require.Contains(t, f.getHTML(f.URL+"/robots.txt"), "Disallow: /m/\n")
}

func TestAnUnknownRouteGivesABrowserAPageAndAnAPIClientAProblem(t *testing.T) {
	t.Parallel()
	f := &fixture{Server: testkit.NewServer(t)}

	page := f.get(f.URL+"/unknown", "Accept", "text/html").RequireStatus(http.StatusNotFound)

	require.Contains(t, string(page.Body), "Nothing to open here")
	f.get(f.URL + "/unknown").RequireProblem(api.ProblemCodeNotFound)
}

func TestAMemoryOpensAfterItsTimeZoneWasDropped(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{Title: "Still here"})

	_, err := f.Deps.Pool.Exec(t.Context(), "UPDATE memories SET time_zone = 'Europe/Atlantis'")

	require.NoError(t, err)
	require.Contains(t, f.getHTML(f.pageURL), "Still here")
}

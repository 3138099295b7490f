package openpage_test

import (
	"net/http"
	"net/url"
	"path"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/link"
	"yearpost.app/server/testkit"
)

func TestNoRouteGivesOutContentBeforeDelivery(t *testing.T) {
	t.Parallel()
	photo := testkit.NewFile(t, api.MediaTypePhoto, []byte("the photo's bytes"))
	f := scheduleMemory(t, testkit.MemoryInput{Files: []testkit.File{photo}})
	// The time has come, but no scheduler pass has started the delivery.
	f.Clock.Set(f.memory.DeliverAt)
	routes := []struct {
		method, url    string
		expectedStatus int
	}{
		{http.MethodGet, f.pageURL, http.StatusOK},
		{http.MethodGet, f.pageURL + "/card", http.StatusOK},
		{http.MethodGet, f.pageURL + "/reply", http.StatusOK},
		{http.MethodGet, f.pageURL + "/forward", http.StatusOK},
		{http.MethodGet, f.pageURL + "/archive", http.StatusForbidden},
		{http.MethodGet, link.BuildMediaURL(f.pageURL, photo.ID), http.StatusNotFound},
		{http.MethodPost, f.pageURL + "/reply", http.StatusForbidden},
		{http.MethodPost, f.pageURL + "/forward", http.StatusForbidden},
		{http.MethodGet, f.URL + "/preview/" + path.Base(f.pageURL), http.StatusNotFound},
	}
	secrets := []string{testkit.DefaultTitle, testkit.DefaultText, testkit.UserDisplayName, "Lise", photo.ID.String(), string(photo.Plaintext)}

	for _, route := range routes {
		response := f.NewClient().Send(route.method, route.url, nil, nil).RequireStatus(route.expectedStatus)

		for _, secret := range secrets {
			require.NotContains(t, string(response.Body), secret, "%s %s", route.method, route.url)
		}
	}
}

func TestTheNotYetPageStatesTheLocalDateAndTime(t *testing.T) {
	t.Parallel()
	f := scheduleMemory(t, testkit.MemoryInput{})

	page := f.getHTML(f.pageURL)

	require.Contains(t, page, "Opens in 6 months")
	require.Contains(t, page, "Saturday, 10 July 2027")
	require.Contains(t, page, "at 09:00, Berlin time")
}

func TestACancelledLinkLooksLikeAnUnknownOne(t *testing.T) {
	t.Parallel()
	f := scheduleMemory(t, testkit.MemoryInput{})
	f.sender.Delete(testkit.GetMemoryPath(f.memory.ID))

	cancelled := f.get(f.pageURL).RequireStatus(http.StatusNotFound)
	unknown := f.get(f.URL + "/m/unknown").RequireStatus(http.StatusNotFound)

	require.Equal(t, string(unknown.Body), string(cancelled.Body))
}

func TestALinkOpensAMemoryWhoseChannelsAllFailed(t *testing.T) {
	t.Parallel()
	f := scheduleMemory(t, testkit.MemoryInput{})
	f.Outbox.BounceAddress(recipientEmail)
	f.RunPassAt(f.memory.DeliverAt)
	require.Equal(t, api.MemoryStatusFailed, f.sender.GetMemory(f.memory.ID).Status)

	require.Contains(t, f.getHTML(f.pageURL), testkit.DefaultText)
}

func TestALinkOpensWhenTypedInCapitalsOrPastedWithPunctuation(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})

	page := f.getHTML(link.BuildPageURL(f.URL, strings.ToUpper(path.Base(f.pageURL))+")."))

	require.Contains(t, page, testkit.DefaultText)
}

func TestALinkDoesNotOpenAFileOfAnotherMemory(t *testing.T) {
	t.Parallel()
	f := scheduleMemory(t, testkit.MemoryInput{})
	photo := testkit.NewFile(t, api.MediaTypePhoto, []byte("photo"))
	f.sender.ScheduleMemory(testkit.MemoryInput{LovedOneID: f.memory.LovedOneID, Files: []testkit.File{photo}})
	f.RunPassAt(f.memory.DeliverAt)

	f.get(link.BuildMediaURL(f.pageURL, photo.ID)).RequireStatus(http.StatusNotFound)
	f.get(link.BuildMediaURL(f.memory.PreviewURL, photo.ID)).RequireStatus(http.StatusNotFound)
}

func TestAFileOfAnUnfinishedEditIsNeverServed(t *testing.T) {
	t.Parallel()
	f := scheduleMemory(t, testkit.MemoryInput{})
	photo := testkit.NewFile(t, api.MediaTypePhoto, []byte("photo"))
	f.sender.StageFiles(f.memory.ID, photo).RequireStatus(http.StatusOK)
	f.sender.UploadFiles(f.memory.ID, photo)
	f.RunPassAt(f.memory.DeliverAt)

	require.NotContains(t, f.getHTML(f.pageURL), photo.ID.String())
	f.get(link.BuildMediaURL(f.pageURL, photo.ID)).RequireStatus(http.StatusNotFound)
}

func TestAMailScannerChangesNothing(t *testing.T) {
	t.Parallel()
	f := deliverMemory(t, testkit.MemoryInput{})
	expected := f.getHTML(f.pageURL)

	for _, suffix := range []string{"", "/reply?note=hello", "/forward?to=a@example.com", "/archive", "/card"} {
		for _, method := range []string{http.MethodHead, http.MethodGet} {
			require.Less(t, f.NewClient().Send(method, f.pageURL+suffix, nil, nil).Status, http.StatusBadRequest)
		}
	}

	require.Equal(t, expected, f.getHTML(f.pageURL))
	require.Contains(t, expected, "Send reply")
}

func TestThePreviewShowsAScheduledMemoryWithItsFormDisabled(t *testing.T) {
	t.Parallel()
	f := scheduleMemory(t, testkit.MemoryInput{})

	page := f.getHTML(f.memory.PreviewURL)

	require.Contains(t, page, testkit.DefaultText)
	require.Contains(t, page, `<fieldset class="stack" disabled>`)
	f.postForm(f.memory.PreviewURL+"/reply", url.Values{"note": {"Hello"}}).RequireStatus(http.StatusNotFound)
}

func TestAnExpiredPreviewOpensNothing(t *testing.T) {
	t.Parallel()
	f, video, _ := deliverVideo(t, 10)
	expiredURL := link.BuildPreviewURL(f.URL, f.Deps.Signer, f.memory.ID, time.Now().Add(-3*time.Hour))

	for _, address := range []string{expiredURL, link.BuildArchiveURL(expiredURL), link.BuildMediaURL(expiredURL, video.ID)} {
		require.Contains(t, string(f.get(address).RequireStatus(http.StatusNotFound).Body), "This link has expired")
	}
}

func TestDeletingTheAccountEndsItsPreviews(t *testing.T) {
	t.Parallel()
	photo := testkit.NewFile(t, api.MediaTypePhoto, []byte("photo"))
	f := scheduleMemory(t, testkit.MemoryInput{Files: []testkit.File{photo}})

	f.DeleteAccount(f.sender, true)

	f.get(f.memory.PreviewURL).RequireStatus(http.StatusNotFound)
	f.get(link.BuildMediaURL(f.memory.PreviewURL, photo.ID)).RequireStatus(http.StatusNotFound)
}

func TestNoTokenReachesTheLog(t *testing.T) {
	t.Parallel()
	f, _, videoURL := deliverVideo(t, 1000)
	f.corruptOnlyBlob(100)

	f.get(f.pageURL)
	f.get(f.pageURL + "/unknown-route")
	f.get(f.memory.PreviewURL)
	f.get(videoURL).RequireStatus(http.StatusInternalServerError)
	f.postNote("A private note")

	require.Contains(t, f.GetLogs(), "/m/:token/media/:mediaId")
	for _, secret := range []string{path.Base(f.pageURL), path.Base(f.memory.PreviewURL), "A private note"} {
		require.NotContains(t, f.GetLogs(), secret)
	}
}

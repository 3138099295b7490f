package openpage

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"yearpost.app/server/api"
	"yearpost.app/server/internal/problem"
)

var (
	errUnknownLink    = problem.NotFound("link")
	errExpiredLink    = errors.New("the signed address is invalid or has expired")
	errUnreadableForm = errors.New("the form is malformed or exceeds the size limit")
)

// statusPage is a page that holds only a message.
type statusPage struct {
	Icon       string
	Heading    string
	Advice     string
	Paragraphs []string
	RetryPath  string
	UnsentNote string
}

// A cancelled, a purged and a mistyped link get the same page, so that none can be told apart.
var unknownLinkPage = statusPage{
	Icon:    "mail",
	Heading: "Nothing to open here",
	Advice:  "Is the link complete?",
	Paragraphs: []string{
		"A long link can get cut in two. Go back to the email or text message and open it from there, or scan the card again.",
		"If the link is whole, the memory was withdrawn or is no longer kept.",
	},
}

var expiredLinkPage = statusPage{
	Icon:    "clock",
	Heading: "This link has expired",
	Advice:  "Open it again from the app",
	Paragraphs: []string{
		"Previews and downloads work only for a short while, to keep your memories private. Nothing has changed in your account.",
	},
}

var unreadableFormPage = statusPage{
	Icon:       "alert",
	Heading:    "That wasn’t sent",
	Advice:     "Go back and try again",
	Paragraphs: []string{"What you entered was too long, or didn’t reach us in one piece."},
}

var serverErrorPage = statusPage{
	Icon:    "alert",
	Heading: "Something went wrong",
	Advice:  "It’s us, not your link",
	Paragraphs: []string{
		"We couldn’t do that just now. Please keep your link and try again in a few minutes.",
	},
}

// writeErrorPage ends the request with the page for err.
func writeErrorPage(c *gin.Context, err error) {
	if c.Writer.Written() {
		// Breaking the connection keeps a partial download from looking complete.
		_ = c.Error(err)
		panic(http.ErrAbortHandler)
	}
	for _, name := range []string{"Content-Type", "Content-Length", "Content-Range", "Content-Disposition", "ETag"} {
		c.Writer.Header().Del(name)
	}
	c.Header("Cache-Control", "no-store")
	status, page := selectErrorPage(c, err)
	if err := writePage(c, status, statusTemplate, page); err != nil {
		_ = c.AbortWithError(http.StatusInternalServerError, err)
	}
}

func selectErrorPage(c *gin.Context, err error) (int, statusPage) {
	switch {
	case problem.HasCode(err, api.ProblemCodeNotFound):
		return http.StatusNotFound, unknownLinkPage
	case errors.Is(err, errExpiredLink):
		return http.StatusNotFound, expiredLinkPage
	case errors.Is(err, errUnreadableForm):
		return http.StatusBadRequest, unreadableFormPage
	}
	_ = c.Error(err)
	page := serverErrorPage
	page.RetryPath = c.Request.URL.RequestURI()
	page.UnsentNote = c.Request.PostForm.Get("note")
	return http.StatusInternalServerError, page
}

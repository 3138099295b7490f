// Package openpage serves the web pages: a memory's page with its files, replies and forwarding,
// the sender's preview and export, and the public pages. Every page works without JavaScript.
package openpage

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"yearpost.app/server/internal/platform"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; " +
	"img-src 'self'; media-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

const robotsRules = "User-agent: *\nDisallow: /m/\nDisallow: /preview/\nDisallow: /export/\n"

// maxFormBytes is far above any valid form, so that an overlong note is shown again and not lost.
const maxFormBytes = 1 << 20

type handlers struct {
	deps *platform.Dependencies
}

// handlerFunc returns an error instead of writing an error page.
type handlerFunc func(c *gin.Context) error

// Register adds the web pages to router.
func Register(router gin.IRouter, deps *platform.Dependencies) {
	h := &handlers{deps: deps}

	public := router.Group("", setSecurityHeaders)
	addReadRoute(public, "/", serveStaticPage(landingTemplate))
	addReadRoute(public, "/terms", serveStaticPage(termsTemplate))
	addReadRoute(public, "/privacy", serveStaticPage(privacyTemplate))
	addReadRoute(public, "/robots.txt", serveRobotsRules)
	addReadRoute(public, assetPath+"*name", serveAsset)
	addReadRoute(public, "/delete-account", showDeletionForm)
	addFormRoute(public, "/delete-account", h.requestDeletionCode)
	addReadRoute(public, "/delete-account/confirm", redirectToDeletionForm)
	addFormRoute(public, "/delete-account/confirm", h.confirmDeletion)

	private := public.Group("", forbidIndexing)
	addReadRoute(private, "/m/:token", h.withOpenLink(http.StatusOK, h.showMemory))
	addReadRoute(private, "/m/:token/media/:mediaId", h.serveLinkMedia)
	addReadRoute(private, "/m/:token/archive", h.withOpenLink(http.StatusForbidden, h.serveArchive))
	addReadRoute(private, "/m/:token/card", h.showCard)
	addFormRoute(private, "/m/:token/reply", h.withOpenLink(http.StatusForbidden, h.submitReply))
	addFormRoute(private, "/m/:token/forward", h.withOpenLink(http.StatusForbidden, h.submitForward))
	// A refused form leaves its action in the address bar, from where it may be opened again.
	addReadRoute(private, "/m/:token/reply", h.withOpenLink(http.StatusOK, redirectToMemory))
	addReadRoute(private, "/m/:token/forward", h.withOpenLink(http.StatusOK, redirectToMemory))

	addReadRoute(private, "/preview/:token", h.withPreview(h.showMemory))
	addReadRoute(private, "/preview/:token/media/:mediaId", h.servePreviewMedia)
	addReadRoute(private, "/preview/:token/archive", h.withPreview(h.serveArchive))
	addReadRoute(private, "/export/:token", h.serveExport)
}

// ServeNotFound is middleware that answers a browser with a page when no route matches. Other
// clients go on to the router's own answer.
func ServeNotFound(c *gin.Context) {
	isPageRequest := strings.Contains(c.GetHeader("Accept"), "text/html") || strings.HasPrefix(c.Request.URL.Path, "/m/")
	if c.FullPath() != "" || !isPageRequest {
		return
	}
	c.Abort()
	setSecurityHeaders(c)
	forbidIndexing(c)
	writeErrorPage(c, errUnknownLink)
}

// addReadRoute also answers HEAD, which mail scanners and players send.
func addReadRoute(router gin.IRoutes, pattern string, handle handlerFunc) {
	router.Match([]string{http.MethodGet, http.MethodHead}, pattern, adaptHandler(handle))
}

func addFormRoute(router gin.IRoutes, pattern string, handle handlerFunc) {
	router.POST(pattern, adaptHandler(func(c *gin.Context) error {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxFormBytes)
		if err := c.Request.ParseForm(); err != nil {
			return errUnreadableForm
		}
		return handle(c)
	}))
}

func adaptHandler(handle handlerFunc) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handle(c); err != nil {
			writeErrorPage(c, err)
		}
	}
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "no-store")
}

func forbidIndexing(c *gin.Context) {
	c.Header("X-Robots-Tag", "noindex, nofollow, noarchive")
}

func serveRobotsRules(c *gin.Context) error {
	c.String(http.StatusOK, robotsRules)
	return nil
}

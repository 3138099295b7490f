package openpage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
)

//go:embed templates
var templateFiles embed.FS

var (
	memoryTemplate        = parsePage("memory.html")
	notYetTemplate        = parsePage("not_yet.html")
	cardTemplate          = parsePage("card.html")
	statusTemplate        = parsePage("status.html")
	landingTemplate       = parsePage("landing.html")
	privacyTemplate       = parsePage("privacy.html")
	termsTemplate         = parsePage("terms.html")
	deleteAccountTemplate = parsePage("delete_account.html")
	offlineMemoryTemplate = parsePage("offline_memory.html")
	offlineExportTemplate = parsePage("offline_export.html")
)

// layoutData is the input of layout.html, which passes Content to the page's blocks.
type layoutData struct {
	AssetPath    string
	AssetVersion string
	// IsOffline marks a page inside a ZIP file, which has no script and no link to the server.
	IsOffline bool
	Content   any
}

// formField is an input's submitted value and the error to show beside it.
type formField struct {
	Name  string
	Value string
	Error string
}

func parsePage(name string) *template.Template {
	return template.Must(template.ParseFS(templateFiles,
		"templates/layout.html", "templates/partials/*.html", "templates/pages/"+name))
}

func renderDocument(page *template.Template, data layoutData) ([]byte, error) {
	var document bytes.Buffer
	if err := page.Execute(&document, data); err != nil {
		return nil, fmt.Errorf("render page: %w", err)
	}
	return document.Bytes(), nil
}

// writePage renders the whole page before it writes, so that a failure never sends half of one.
func writePage(c *gin.Context, status int, page *template.Template, content any) error {
	document, err := renderDocument(page, layoutData{AssetPath: assetPath, AssetVersion: assetVersion, Content: content})
	if err != nil {
		return err
	}
	c.Data(status, "text/html; charset=utf-8", document)
	return nil
}

func serveStaticPage(page *template.Template) handlerFunc {
	return func(c *gin.Context) error { return writePage(c, http.StatusOK, page, nil) }
}

package openpage

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"embed"
	"encoding/hex"
	"io/fs"
	"net/http"
	"path"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
)

const (
	assetPath      = "/static/"
	stylesheetName = "page.css"
	scriptName     = "page.js"
)

//go:embed static
var staticFiles embed.FS

var assetTypes = map[string]string{
	".css":   "text/css; charset=utf-8",
	".js":    "text/javascript; charset=utf-8",
	".svg":   "image/svg+xml",
	".txt":   "text/plain; charset=utf-8",
	".woff2": "font/woff2",
}

// assets maps a path under assetPath to its content. Style sheets are listed in cascade order.
var assets = loadAssets(map[string][]string{
	stylesheetName: {
		"tokens.gen.css", "fonts.css", "base.css", "sky.css", "forms.css",
		"letter.css", "players.css", "card.css", "print.css",
	},
	scriptName: {"lightbox.js", "players.js", "forms.js"},
	"icon.svg": {"icon.svg"},
})

// compressedAssets holds the gzip form of the assets that gain from it.
var compressedAssets = map[string][]byte{
	stylesheetName: compressContent(assets[stylesheetName]),
	scriptName:     compressContent(assets[scriptName]),
}

// assetVersion changes the address of the style sheet and the script whenever either changes.
var assetVersion = hashContent(slices.Concat(assets[stylesheetName], assets[scriptName]))

// loadAssets concatenates the sources of each bundle and adds the fonts. It panics on a missing
// source, which is a build error.
func loadAssets(bundles map[string][]string) map[string][]byte {
	fonts, err := fs.ReadDir(staticFiles, "static/fonts")
	if err != nil {
		panic(err)
	}
	for _, font := range fonts {
		name := "fonts/" + font.Name()
		bundles[name] = []string{name}
	}
	contents := map[string][]byte{}
	for name, sources := range bundles {
		for _, source := range sources {
			content, err := staticFiles.ReadFile("static/" + source)
			if err != nil {
				panic(err)
			}
			contents[name] = append(contents[name], content...)
		}
	}
	return contents
}

func compressContent(content []byte) []byte {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	// Writing to a bytes.Buffer cannot fail.
	_, _ = writer.Write(content)
	_ = writer.Close()
	return compressed.Bytes()
}

func hashContent(content []byte) string {
	hash := sha256.Sum256(content)
	return hex.EncodeToString(hash[:6])
}

func serveAsset(c *gin.Context) error {
	name := strings.TrimPrefix(c.Param("name"), "/")
	content, exists := assets[name]
	if !exists {
		return errUnknownLink
	}
	// During an upgrade, a page may ask this process for another process's version.
	if version := c.Query("v"); version == "" || version == assetVersion {
		c.Header("Cache-Control", "public, max-age=2592000")
	}
	c.Header("Vary", "Accept-Encoding")
	if compressed, exists := compressedAssets[name]; exists && strings.Contains(c.GetHeader("Accept-Encoding"), "gzip") {
		c.Header("Content-Encoding", "gzip")
		content = compressed
	}
	c.Data(http.StatusOK, assetTypes[path.Ext(name)], content)
	return nil
}

package richtext

import (
	"fmt"
	"html/template"
	"slices"
	"strings"
)

var blockTags = map[string]string{
	nodeParagraph:  "p",
	nodeBlockquote: "blockquote",
	nodeBulletList: "ul",
	nodeListItem:   "li",
}

var markTags = []struct {
	mark Mark
	tag  string
}{
	{Mark{Type: "bold"}, "strong"},
	{Mark{Type: "italic"}, "em"},
	{Mark{Type: "underline"}, "u"},
}

// RenderHTML returns the document as HTML. Tags come from a fixed set, the only attributes are
// integers, and all text is escaped, so the result is safe to embed in a page.
func RenderHTML(document Node) template.HTML {
	var output strings.Builder
	writeChildrenHTML(&output, document, false)
	return template.HTML(output.String())
}

func writeChildrenHTML(output *strings.Builder, parent Node, isInTextBlock bool) {
	for _, child := range parent.Content {
		writeNodeHTML(output, child, isInTextBlock)
	}
}

func writeNodeHTML(output *strings.Builder, node Node, isInTextBlock bool) {
	switch {
	case node.Type == nodeHardBreak:
		output.WriteString("<br>")
	case node.isInline():
		writeTextHTML(output, node)
	case isInTextBlock:
		writeChildrenHTML(output, node, true)
	default:
		writeBlockHTML(output, node)
	}
}

func writeBlockHTML(output *strings.Builder, node Node) {
	tag, attributes := blockTags[node.Type], ""
	switch {
	case node.Type == nodeHeading && node.HasText():
		// The page's title is the only h1. The level sets the size, so the outline skips no rank.
		tag = "h2"
		attributes = fmt.Sprintf(` data-level="%d"`, node.getPositiveAttribute("level"))
	case node.Type == nodeOrderedList:
		tag = "ol"
		attributes = fmt.Sprintf(` start="%d"`, node.getPositiveAttribute("start"))
	case tag == "" && node.hasInlineContent():
		tag = "p"
	case tag == "":
		writeChildrenHTML(output, node, false)
		return
	}
	output.WriteString("<" + tag + attributes + ">")
	writeChildrenHTML(output, node, node.hasInlineContent())
	output.WriteString("</" + tag + ">")
}

func writeTextHTML(output *strings.Builder, node Node) {
	html := template.HTMLEscapeString(node.Text)
	for _, format := range markTags {
		if slices.Contains(node.Marks, format.mark) {
			html = "<" + format.tag + ">" + html + "</" + format.tag + ">"
		}
	}
	output.WriteString(html)
}

package richtext

import (
	"strconv"
	"strings"
)

// RenderText returns the document as plain text, with a blank line between blocks.
func RenderText(document Node) string {
	return strings.TrimRight(renderNodeText(document), "\n")
}

func renderNodeText(node Node) string {
	switch {
	case node.Type == nodeHardBreak:
		return "\n"
	case node.isInline():
		return node.Text
	case node.hasInlineContent():
		return joinChildrenText(node, "")
	case node.Type == nodeBlockquote:
		return prefixLines(joinChildrenText(node, "\n\n"), "> ", "> ")
	case node.Type == nodeBulletList, node.Type == nodeOrderedList:
		return renderListText(node)
	case node.Type == nodeListItem:
		return joinChildrenText(node, "\n")
	default:
		return joinChildrenText(node, "\n\n")
	}
}

func joinChildrenText(parent Node, separator string) string {
	parts := make([]string, len(parent.Content))
	for index, child := range parent.Content {
		parts[index] = renderNodeText(child)
	}
	return strings.Join(parts, separator)
}

func renderListText(list Node) string {
	items := make([]string, len(list.Content))
	for index, item := range list.Content {
		marker := "- "
		if list.Type == nodeOrderedList {
			marker = strconv.Itoa(list.getPositiveAttribute("start")+index) + ". "
		}
		items[index] = prefixLines(renderNodeText(item), marker, strings.Repeat(" ", len(marker)))
	}
	return strings.Join(items, "\n")
}

func prefixLines(text, firstPrefix, nextPrefix string) string {
	return firstPrefix + strings.ReplaceAll(text, "\n", "\n"+nextPrefix)
}

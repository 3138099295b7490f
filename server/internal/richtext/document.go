// Package richtext parses a memory's body, which is ProseMirror JSON, and renders it as HTML or
// plain text. A node or mark outside the supported set loses its formatting and keeps its text.
package richtext

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"
)

// MaxDepth is the deepest accepted nesting of nodes. A list level uses two.
const MaxDepth = 100

const (
	nodeDocument    = "doc"
	nodeText        = "text"
	nodeHardBreak   = "hardBreak"
	nodeParagraph   = "paragraph"
	nodeHeading     = "heading"
	nodeBlockquote  = "blockquote"
	nodeBulletList  = "bulletList"
	nodeOrderedList = "orderedList"
	nodeListItem    = "listItem"
)

// Node is a ProseMirror node.
type Node struct {
	Type       string         `json:"type"`
	Text       string         `json:"text"`
	Attributes map[string]any `json:"attrs"`
	Marks      []Mark         `json:"marks"`
	Content    []Node         `json:"content"`
}

// Mark is an inline format of a text node.
type Mark struct {
	Type string `json:"type"`
}

// Parse decodes a document. It fails unless data is UTF-8 JSON with a root of type "doc" and at
// most MaxDepth levels. Its errors never quote the document's text.
func Parse(data []byte) (Node, error) {
	if !utf8.Valid(data) {
		return Node{}, errors.New("document is not valid UTF-8")
	}
	var root Node
	if err := json.Unmarshal(data, &root); err != nil {
		return Node{}, errors.New("document is not ProseMirror JSON")
	}
	if root.Type != nodeDocument {
		return Node{}, fmt.Errorf("root node type must be %q", nodeDocument)
	}
	if depth := root.measureDepth(); depth > MaxDepth {
		return Node{}, fmt.Errorf("document depth %d exceeds the limit of %d", depth, MaxDepth)
	}
	return root, nil
}

// Validate reports why Parse would reject data.
func Validate(data []byte) error {
	_, err := Parse(data)
	return err
}

// HasText reports whether the node or a descendant holds anything but white space.
func (n Node) HasText() bool {
	return strings.TrimSpace(n.Text) != "" || slices.ContainsFunc(n.Content, Node.HasText)
}

func (n Node) measureDepth() int {
	childDepth := 0
	for _, child := range n.Content {
		childDepth = max(childDepth, child.measureDepth())
	}
	return childDepth + 1
}

// isInline reports whether the node is part of a line of text.
func (n Node) isInline() bool {
	return n.Type == nodeText || n.Type == nodeHardBreak || n.Text != ""
}

// hasInlineContent reports whether the node is a text block, whatever its type.
func (n Node) hasInlineContent() bool {
	return slices.ContainsFunc(n.Content, Node.isInline)
}

// getPositiveAttribute returns the named numeric attribute, or 1 if it is absent or out of range.
func (n Node) getPositiveAttribute(name string) int {
	const maxValue = 1_000_000
	value, isNumber := n.Attributes[name].(float64)
	if !isNumber || value < 1 || value > maxValue {
		return 1
	}
	return int(value)
}

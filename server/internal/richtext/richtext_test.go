package richtext_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"yearpost.app/server/internal/richtext"
)

func buildNode(nodeType string, children ...string) string {
	return `{"type":"` + nodeType + `","content":[` + strings.Join(children, ",") + `]}`
}

func buildText(text string) string {
	return `{"type":"text","text":"` + text + `"}`
}

func buildParagraph(text string) string {
	return buildNode("paragraph", buildText(text))
}

func buildNestedDocument(depth int) []byte {
	node := buildParagraph("deep")
	for range depth - 3 {
		node = buildNode("blockquote", node)
	}
	return []byte(buildNode("doc", node))
}

func TestRender(t *testing.T) {
	testCases := []struct{ name, content, expectedHTML, expectedText string }{
		{"an empty document", "", "", ""},
		{
			"paragraphs", buildParagraph("One") + "," + buildParagraph("Two"),
			"<p>One</p><p>Two</p>", "One\n\nTwo",
		},
		{
			"a line break", buildNode("paragraph", buildText("a"), `{"type":"hardBreak"}`, buildText("b")),
			"<p>a<br>b</p>", "a\nb",
		},
		{
			"marks",
			buildNode("paragraph", `{"type":"text","text":"a","marks":[{"type":"underline"},{"type":"bold"},{"type":"italic"}]}`),
			"<p><u><em><strong>a</strong></em></u></p>", "a",
		},
		{
			"a heading", `{"type":"heading","attrs":{"level":3},"content":[` + buildText("Hi") + `]}`,
			`<h2 data-level="3">Hi</h2>`, "Hi",
		},
		{
			"a quote", buildNode("blockquote", buildParagraph("a"), buildParagraph("b")),
			"<blockquote><p>a</p><p>b</p></blockquote>", "> a\n> \n> b",
		},
		{
			"nested lists",
			`{"type":"orderedList","attrs":{"start":9},"content":[` +
				buildNode("listItem", buildParagraph("a"), buildNode("bulletList", buildNode("listItem", buildParagraph("b")))) + `]}`,
			`<ol start="9"><li><p>a</p><ul><li><p>b</p></li></ul></li></ol>`, "9. a\n   - b",
		},
		{
			"markup in text stays text", buildParagraph(`<script>\"&`),
			"<p>&lt;script&gt;&#34;&amp;</p>", `<script>"&`,
		},
		{
			"markup in an attribute is dropped",
			`{"type":"heading","attrs":{"level":"\"><script>"},"content":[` + buildText("Hi") + `]}`,
			`<h2 data-level="1">Hi</h2>`, "Hi",
		},
		{"an unknown text block keeps its text", buildNode("codeBlock", buildText("x")), "<p>x</p>", "x"},
		{"an unknown container keeps its blocks", buildNode("table", buildParagraph("x")), "<p>x</p>", "x"},
		{
			"an unknown inline node keeps its text",
			buildNode("paragraph", buildText("a"), buildNode("mention", buildText("b"))),
			"<p>ab</p>", "ab",
		},
		{
			"an unknown mark keeps its text",
			buildNode("paragraph", `{"type":"text","text":"a","marks":[{"type":"link","attrs":{"href":"javascript:1"}}]}`),
			"<p>a</p>", "a",
		},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			document, err := richtext.Parse([]byte(buildNode("doc", testCase.content)))
			require.NoError(t, err)

			require.Equal(t, testCase.expectedHTML, string(richtext.RenderHTML(document)))
			require.Equal(t, testCase.expectedText, richtext.RenderText(document))
		})
	}
}

func TestValidateRejectsMalformedDocuments(t *testing.T) {
	documents := map[string]string{
		"empty input":           "",
		"null":                  "null",
		"an array":              "[]",
		"another root type":     buildParagraph("a"),
		"content of no nodes":   `{"type":"doc","content":"a"}`,
		"trailing data":         buildNode("doc") + "{}",
		"invalid UTF-8 in text": buildNode("doc", buildParagraph("\xff")),
	}
	for name, document := range documents {
		t.Run(name, func(t *testing.T) {
			require.Error(t, richtext.Validate([]byte(document)))
		})
	}
}

func TestValidateAcceptsTheMaximumDepth(t *testing.T) {
	require.NoError(t, richtext.Validate(buildNestedDocument(richtext.MaxDepth)))
}

func TestValidateRejectsOneLevelPastTheMaximumDepth(t *testing.T) {
	require.ErrorContains(t, richtext.Validate(buildNestedDocument(richtext.MaxDepth+1)), "depth 101")
}

package mail

import (
	"embed"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
)

//go:embed layout.html layout.txt
var layouts embed.FS

var (
	htmlLayout = htmltemplate.Must(htmltemplate.ParseFS(layouts, "layout.html"))
	textLayout = texttemplate.Must(texttemplate.ParseFS(layouts, "layout.txt"))
)

// Message is the content of one email. Every field is plain text, which the HTML layout escapes.
// The fields after Body are optional.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	// Body has one paragraph per line.
	Body string `json:"body"`
	// Heading defaults to Subject.
	Heading      string `json:"heading,omitempty"`
	BusinessName string `json:"businessName,omitempty"`
	// Code is shown in large type below Body.
	Code        string `json:"code,omitempty"`
	ActionLabel string `json:"actionLabel,omitempty"`
	ActionURL   string `json:"actionUrl,omitempty"`
	Footer      string `json:"footer,omitempty"`
}

// ListParagraphs returns the non-empty lines of Body.
func (m Message) ListParagraphs() []string {
	return strings.FieldsFunc(m.Body, func(character rune) bool { return character == '\n' })
}

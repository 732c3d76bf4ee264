package waiver

import (
	"fmt"
	"slices"

	"passfold/server/internal/apperror"
)

// FieldType decides which answers a Field accepts.
type FieldType string

// The types of the WaiverField schema in openapi.yaml.
const (
	FieldText     FieldType = "text"
	FieldBoolean  FieldType = "boolean"
	FieldCheckbox FieldType = "checkbox"
	FieldChoice   FieldType = "choice"
	FieldDate     FieldType = "date"
)

// Field is one question.
type Field struct {
	Key        string    `json:"key"`
	Label      string    `json:"label"`
	Type       FieldType `json:"type"`
	IsRequired bool      `json:"required"`
	Options    []string  `json:"options,omitempty"`
}

// Content is the text and the questions of one version.
type Content struct {
	Title  string
	Body   string
	Fields []Field `gorm:"serializer:json"`
}

func (c Content) validateFields() error {
	problems := map[string]string{}
	for index, field := range c.Fields {
		if hasField(c.Fields[:index], field.Key) {
			problems[fmt.Sprintf("fields.%d.key", index)] = "must differ from the other keys"
		}
		if problem := field.findOptionsProblem(); problem != "" {
			problems[fmt.Sprintf("fields.%d.options", index)] = problem
		}
	}
	if len(problems) > 0 {
		return apperror.NewInvalidFields(problems)
	}
	return nil
}

func (f Field) findOptionsProblem() string {
	distinctOptions := slices.Compact(slices.Sorted(slices.Values(f.Options)))
	switch {
	case f.Type == FieldChoice && len(f.Options) == 0:
		return "is required for a choice field"
	case f.Type != FieldChoice && len(f.Options) > 0:
		return "is allowed only for a choice field"
	case len(distinctOptions) < len(f.Options):
		return "must be distinct"
	}
	return ""
}

func hasField(fields []Field, key string) bool {
	return slices.ContainsFunc(fields, func(field Field) bool { return field.Key == key })
}

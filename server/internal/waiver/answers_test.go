package waiver

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFindAnswerProblem(t *testing.T) {
	choice := Field{Type: FieldChoice, Options: []string{"Light", "Firm"}}
	tests := map[string]struct {
		field    Field
		answer   any
		expected string
	}{
		"required boolean accepts false":     {Field{Type: FieldBoolean, IsRequired: true}, false, ""},
		"required checkbox refuses false":    {Field{Type: FieldCheckbox, IsRequired: true}, false, "must be true"},
		"optional checkbox accepts false":    {Field{Type: FieldCheckbox}, false, ""},
		"boolean refuses a string":           {Field{Type: FieldBoolean}, "yes", "must be a boolean"},
		"required text refuses no answer":    {Field{Type: FieldText, IsRequired: true}, nil, "is required"},
		"required text refuses empty text":   {Field{Type: FieldText, IsRequired: true}, "", "is required"},
		"text refuses an object":             {Field{Type: FieldText}, map[string]any{}, "must be a string"},
		"text counts characters, not bytes":  {Field{Type: FieldText}, strings.Repeat("é", 2000), ""},
		"text refuses 2001 characters":       {Field{Type: FieldText}, strings.Repeat("a", 2001), "must have at most 2000 characters"},
		"choice accepts an option":           {choice, "Firm", ""},
		"choice refuses another string":      {choice, "Medium", "must be one of the field's options"},
		"optional date accepts empty text":   {Field{Type: FieldDate}, "", ""},
		"date accepts a leap day":            {Field{Type: FieldDate}, "1992-02-29", ""},
		"date refuses a day that is not one": {Field{Type: FieldDate}, "1991-02-29", "must be a date in the format YYYY-MM-DD"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, test.field.findAnswerProblem(test.answer))
		})
	}
}

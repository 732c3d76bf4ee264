package httpapi

import (
	"cmp"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

const (
	// bodyField is the field name of a problem with the request body as a whole.
	bodyField = "body"
	// These limits keep the work and the response small for a large invalid body.
	maxProblemCount    = 20
	maxFieldPathLength = 200

	// Every time in this range has a four-digit year in every time zone, as RFC 3339 requires.
	minYear = 1900
	maxYear = 2999
)

var schemaValidationOptions = []openapi3.SchemaValidationOption{
	openapi3.VisitAsRequest(),
	openapi3.MultiErrors(),
	// The details quote the rejected value, which can be a waiver answer.
	openapi3.DisableSchemaErrorDetails(),
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
		"date":      newTimeValidator(time.DateOnly, "2030-01-31"),
		"date-time": newTimeValidator(time.RFC3339, "2030-01-31T18:00:00+01:00"),
	}),
}

func newTimeValidator(layout, example string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(value string) error {
		parsed, err := time.Parse(layout, value)
		if err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
			return fmt.Errorf("expected a value such as %s in the years %d to %d", example, minYear, maxYear)
		}
		return nil
	})
}

// fieldProblems maps a field's path, such as "companions.0.email", to its first problem.
type fieldProblems map[string]string

func (p fieldProblems) add(field, problem string) {
	field = cmp.Or(field, bodyField)
	if _, exists := p[field]; !exists && len(p) < maxProblemCount {
		p[field] = problem
	}
}

// validateText refuses the text that PostgreSQL cannot store.
func (p fieldProblems) validateText(field, text string) {
	if strings.ContainsRune(text, 0) || !utf8.ValidString(text) {
		p.add(field, "must be UTF-8 text without U+0000")
	}
}

// addValidationError adds each problem in an error of kin-openapi. A nil err adds nothing.
func (p fieldProblems) addValidationError(field string, err error) {
	if multiErr, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, member := range multiErr {
			p.addValidationError(field, member)
		}
	} else if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		p.addSchemaError(field, schemaErr)
	} else if err != nil {
		p.add(field, "is empty or has the wrong type")
	}
}

func (p fieldProblems) addSchemaError(field string, err *openapi3.SchemaError) {
	if len(p) >= maxProblemCount {
		return
	}
	for _, segment := range err.JSONPointer() {
		field = joinFieldPath(field, segment)
	}
	// An unknown property is reported at the object that contains it.
	object, isObject := err.Value.(map[string]any)
	if !isObject || err.SchemaField != "properties" {
		p.add(field, err.Reason)
		return
	}
	for key := range object {
		if err.Schema.Properties[key] == nil {
			p.add(joinFieldPath(field, key), "is not a field of this request")
		}
	}
}

func joinFieldPath(parent, child string) string {
	path := strings.TrimPrefix(parent+"."+child, ".")
	return path[:min(len(path), maxFieldPathLength)]
}

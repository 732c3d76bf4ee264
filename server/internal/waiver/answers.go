package waiver

import (
	"fmt"
	"slices"
	"time"
	"unicode/utf8"
)

const maxAnswerLength = 2000

// Answers maps field keys to decoded JSON values. They can hold health data, so no error message,
// log or notification quotes them.
type Answers map[string]any

// findProblems maps "answers.<key>" to a description of each missing, invalid or unknown answer.
func (a Answers) findProblems(fields []Field) map[string]string {
	problems := map[string]string{}
	for key := range a {
		if !hasField(fields, key) {
			problems["answers."+key] = "is not a field of this waiver"
		}
	}
	for _, field := range fields {
		if problem := field.findAnswerProblem(a[field.Key]); problem != "" {
			problems["answers."+field.Key] = problem
		}
	}
	return problems
}

func (f Field) findAnswerProblem(answer any) string {
	isBlank := answer == nil || answer == ""
	switch {
	case isBlank && f.IsRequired:
		return "is required"
	case isBlank:
		return ""
	case f.Type == FieldBoolean || f.Type == FieldCheckbox:
		return f.findBooleanProblem(answer)
	}
	return f.findStringProblem(answer)
}

func (f Field) findBooleanProblem(answer any) string {
	value, isBoolean := answer.(bool)
	switch {
	case !isBoolean:
		return "must be a boolean"
	case f.Type == FieldCheckbox && f.IsRequired && !value:
		return "must be true"
	}
	return ""
}

func (f Field) findStringProblem(answer any) string {
	value, isString := answer.(string)
	switch {
	case !isString:
		return "must be a string"
	case utf8.RuneCountInString(value) > maxAnswerLength:
		return fmt.Sprintf("must have at most %d characters", maxAnswerLength)
	case f.Type == FieldChoice && !slices.Contains(f.Options, value):
		return "must be one of the field's options"
	case f.Type == FieldDate && !isDate(value):
		return "must be a date in the format YYYY-MM-DD"
	}
	return ""
}

func isDate(value string) bool {
	_, err := time.Parse(time.DateOnly, value)
	return err == nil
}

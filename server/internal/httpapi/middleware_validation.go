package httpapi

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"passfold/server/internal/apperror"
)

const (
	defaultMaxBodyBytes = 64 << 10
	largeMaxBodyBytes   = 1 << 20
)

var maxBodyBytesByOperation = map[string]int64{
	"signWaiver":         largeMaxBodyBytes,
	"createWaiver":       largeMaxBodyBytes,
	"reviseWaiver":       largeMaxBodyBytes,
	"uploadBusinessLogo": largeMaxBodyBytes,
}

// validateRequest checks the parameters and body against openapi.yaml. Handlers receive a JSON body
// with every string trimmed.
func validateRequest(c *gin.Context) {
	operation := getOperation(c)
	problems := fieldProblems{}
	removeEmptyQueryParameters(c.Request.URL, operation.Parameters)
	validateParameters(c, operation.Parameters, problems)

	if operation.RequestBody != nil {
		body, err := readBody(c, cmp.Or(maxBodyBytesByOperation[operation.OperationID], defaultMaxBodyBytes))
		if err != nil {
			WriteError(c, err)
			return
		}
		body = validateBody(body, operation.RequestBody.Value, problems)
		c.Request.Body = io.NopCloser(bytes.NewReader(body))
		c.Set(gin.BodyBytesKey, body)
	}
	if len(problems) > 0 {
		WriteError(c, apperror.NewInvalidFields(problems))
	}
}

// removeEmptyQueryParameters makes "?category=" mean no category, except for a parameter with allowEmptyValue.
func removeEmptyQueryParameters(requestURL *url.URL, parameters openapi3.Parameters) {
	query := requestURL.Query()
	for _, parameter := range parameters {
		if name := parameter.Value.Name; !parameter.Value.AllowEmptyValue && slices.Equal(query[name], []string{""}) {
			query.Del(name)
			requestURL.RawQuery = query.Encode()
		}
	}
}

func validateParameters(c *gin.Context, parameters openapi3.Parameters, problems fieldProblems) {
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: make(map[string]string, len(c.Params)),
		Options:    &openapi3filter.Options{SchemaValidationOptions: schemaValidationOptions},
	}
	for _, pathParameter := range c.Params {
		input.PathParams[pathParameter.Key] = pathParameter.Value
		problems.validateText(pathParameter.Key, pathParameter.Value)
	}
	for name, values := range input.GetQueryParams() {
		problems.validateText(name, values[0])
		if len(values) > 1 {
			problems.add(name, "must be given at most once")
		}
	}
	for _, parameter := range parameters {
		if parameter.Value.In == openapi3.ParameterInHeader {
			problems.validateText(parameter.Value.Name, c.GetHeader(parameter.Value.Name))
		}
		problems.addValidationError(parameter.Value.Name, openapi3filter.ValidateParameter(c, input, parameter.Value))
	}
}

func readBody(c *gin.Context, maxBytes int64) ([]byte, error) {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, apperror.New(apperror.PayloadTooLarge, "the request body exceeds %d bytes", maxBytes)
	}
	if err != nil {
		return nil, apperror.NewInvalidField(bodyField, "is incomplete")
	}
	return body, nil
}

// validateBody returns the body that the handler receives.
func validateBody(body []byte, definition *openapi3.RequestBody, problems fieldProblems) []byte {
	mediaType := definition.Content[gin.MIMEJSON]
	if mediaType == nil || (len(body) == 0 && !definition.Required) {
		return body
	}
	// Every integer in openapi.yaml has a maximum that float64 holds exactly.
	var document any
	if err := json.Unmarshal(body, &document); err != nil {
		problems.add(bodyField, "must be a JSON object")
		return nil
	}
	document = trimStrings(document, "", problems)
	problems.addValidationError("", mediaType.Schema.Value.VisitJSON(document, schemaValidationOptions...))

	trimmedBody, err := json.Marshal(document)
	problems.addValidationError("", err)
	return trimmedBody
}

// trimStrings returns a decoded JSON value without the white space around its strings.
func trimStrings(value any, field string, problems fieldProblems) any {
	switch typed := value.(type) {
	case string:
		problems.validateText(field, typed)
		return strings.TrimSpace(typed)
	case []any:
		for index, item := range typed {
			typed[index] = trimStrings(item, joinFieldPath(field, strconv.Itoa(index)), problems)
		}
	case map[string]any:
		for key, item := range typed {
			problems.validateText(field, key)
			typed[key] = trimStrings(item, joinFieldPath(field, key), problems)
		}
	}
	return value
}

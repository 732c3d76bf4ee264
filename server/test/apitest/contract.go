package apitest

import (
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"passfold/server/api"
)

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// validateResponse checks a response against openapi.yaml. It accepts any response of a route that
// the file does not define, such as the fake gateway's.
func validateResponse(request *http.Request, response *Response) error {
	router, err := loadSpecRouter()
	if err != nil {
		return err
	}
	route, _, _ := router.FindRoute(request)
	if route == nil {
		return nil
	}

	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	}
	if err := openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body)); err != nil {
		return fmt.Errorf("response contradicts openapi.yaml: %w", err)
	}
	return nil
}

package httpapi

import (
	"bytes"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"passfold/server/internal/database"
	"passfold/server/internal/idempotency"
)

// deduplicateRequest implements Idempotency-Key for the staff operations that declare it. The
// handler runs inside the transaction that stores the key, so both commit or neither does.
func (s *Server) deduplicateRequest(c *gin.Context) {
	operation, key := getOperation(c), c.GetHeader(idempotency.HeaderName)
	if key == "" || operation.Parameters.GetByInAndName(openapi3.ParameterInHeader, idempotency.HeaderName) == nil {
		return
	}
	requestID := idempotency.RequestID{BusinessID: getStaffBusiness(c).ID, Operation: operation.OperationID, Key: key}
	requestBody, _ := c.Value(gin.BodyBytesKey).([]byte)

	response, err := database.TransactWithResult(c.Request.Context(), s.DB, func(tx *gorm.DB) (idempotency.Response, error) {
		return idempotency.RunOnce(tx, requestID, requestBody, s.Clock.Now(), func() (idempotency.Response, error) {
			c.Request = c.Request.WithContext(tx.Statement.Context)
			return captureResponse(c)
		})
	})
	if err != nil {
		WriteError(c, err)
		return
	}
	c.Data(response.Status, gin.MIMEJSON, response.Body)
	c.Abort()
}

// captureResponse runs the handler without sending its response to the client.
func captureResponse(c *gin.Context) (idempotency.Response, error) {
	writer := &bufferedWriter{ResponseWriter: c.Writer}
	c.Writer = writer
	defer func() { c.Writer = writer.ResponseWriter }()

	c.Next()
	if failure := c.Errors.Last(); failure != nil {
		return idempotency.Response{}, failure.Err
	}
	return idempotency.Response{Status: writer.Status(), Body: writer.body.Bytes()}, nil
}

// bufferedWriter holds back the body. Gin itself holds back the status until the first real write.
type bufferedWriter struct {
	gin.ResponseWriter
	body bytes.Buffer
}

func (w *bufferedWriter) Write(data []byte) (int, error) {
	return w.body.Write(data)
}

package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"passfold/server/api"
	"passfold/server/internal/apperror"
	"passfold/server/internal/database"
)

var statusesByCode = map[apperror.Code]int{
	apperror.InvalidRequest:        http.StatusBadRequest,
	apperror.InvalidAuthCode:       http.StatusUnauthorized,
	apperror.Unauthenticated:       http.StatusUnauthorized,
	apperror.CardDeclined:          http.StatusPaymentRequired,
	apperror.Forbidden:             http.StatusForbidden,
	apperror.NotFound:              http.StatusNotFound,
	apperror.SessionFull:           http.StatusConflict,
	apperror.SessionClosed:         http.StatusConflict,
	apperror.AlreadyBooked:         http.StatusConflict,
	apperror.AlreadyWaitlisted:     http.StatusConflict,
	apperror.SessionNotFull:        http.StatusConflict,
	apperror.HoldExpired:           http.StatusConflict,
	apperror.OfferExpired:          http.StatusConflict,
	apperror.PriceChanged:          http.StatusConflict,
	apperror.RefundChanged:         http.StatusConflict,
	apperror.ChargeRequestExpired:  http.StatusConflict,
	apperror.CheckinWindowClosed:   http.StatusConflict,
	apperror.WaiverUnsigned:        http.StatusConflict,
	apperror.WaiverVersionOutdated: http.StatusConflict,
	apperror.BookingCancelled:      http.StatusConflict,
	apperror.InvalidState:          http.StatusConflict,
	apperror.PayloadTooLarge:       http.StatusRequestEntityTooLarge,
	apperror.InvalidParty:          http.StatusUnprocessableEntity,
	apperror.InvalidVoucher:        http.StatusUnprocessableEntity,
	apperror.InsufficientCredit:    http.StatusUnprocessableEntity,
	apperror.RateLimited:           http.StatusTooManyRequests,
	apperror.InternalError:         http.StatusInternalServerError,
	apperror.ServiceUnavailable:    http.StatusServiceUnavailable,
}

// WriteError ends the request with the API's representation of err.
func WriteError(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
	if c.Writer.Written() {
		return
	}

	appErr := toAppError(err)
	if appErr.Code == apperror.RateLimited {
		c.Header("Retry-After", strconv.Itoa(max(1, int(math.Ceil(appErr.RetryAfter.Seconds())))))
	}
	body := api.Error{Code: api.ErrorCode(appErr.Code), Message: appErr.Message}
	if len(appErr.Details) > 0 {
		body.Details = &appErr.Details
	}
	c.JSON(statusesByCode[appErr.Code], body)
}

// toAppError hides the text of unexpected errors from the client.
func toAppError(err error) *apperror.Error {
	if appErr, ok := errors.AsType[*apperror.Error](err); ok {
		return appErr
	}
	if errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) {
		return apperror.New(apperror.ServiceUnavailable, "the request was cancelled or exceeded %s", requestTimeout)
	}
	if database.IsConnectionError(err) {
		return apperror.NewUnavailable("the database", err)
	}
	return apperror.New(apperror.InternalError, "the server failed to handle the request")
}

// writeBindingError reports a request that passed validation and still does not fit its Go type.
// The error's text is withheld, because it can quote the request.
func writeBindingError(c *gin.Context, _ error) {
	WriteError(c, apperror.NewInvalidField(bodyField, "has a value that is out of range for its type"))
}

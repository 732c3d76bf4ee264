package apperror

// Code identifies a kind of failure. Clients depend on these values.
type Code string

// The values of the ErrorCode schema in openapi.yaml.
const (
	InvalidRequest        Code = "invalid_request"
	InvalidAuthCode       Code = "invalid_auth_code"
	Unauthenticated       Code = "unauthenticated"
	CardDeclined          Code = "card_declined"
	Forbidden             Code = "forbidden"
	NotFound              Code = "not_found"
	SessionFull           Code = "session_full"
	SessionClosed         Code = "session_closed"
	AlreadyBooked         Code = "already_booked"
	AlreadyWaitlisted     Code = "already_waitlisted"
	SessionNotFull        Code = "session_not_full"
	HoldExpired           Code = "hold_expired"
	OfferExpired          Code = "offer_expired"
	PriceChanged          Code = "price_changed"
	RefundChanged         Code = "refund_changed"
	ChargeRequestExpired  Code = "charge_request_expired"
	CheckinWindowClosed   Code = "checkin_window_closed"
	WaiverUnsigned        Code = "waiver_unsigned"
	WaiverVersionOutdated Code = "waiver_version_outdated"
	BookingCancelled      Code = "booking_cancelled"
	InvalidState          Code = "invalid_state"
	PayloadTooLarge       Code = "payload_too_large"
	InvalidParty          Code = "invalid_party"
	InvalidVoucher        Code = "invalid_voucher"
	InsufficientCredit    Code = "insufficient_credit"
	RateLimited           Code = "rate_limited"
	InternalError         Code = "internal_error"
	ServiceUnavailable    Code = "service_unavailable"
)

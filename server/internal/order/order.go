// Package order owns orders, their receipts and their refunds. Every booking, product and approved
// charge request is paid through an order.
package order

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/payment"
	"passfold/server/internal/pricing"
	"passfold/server/internal/wallet"
)

// Kind says what an order pays for.
type Kind string

// The kinds of the Order schema in openapi.yaml.
const (
	KindBooking       Kind = "booking"
	KindProduct       Kind = "product"
	KindChargeRequest Kind = "charge_request"
)

// Status moves from pending to paid or failed, and from paid to refunded.
type Status string

// An order stays StatusPaid when only some of its lines are refunded.
const (
	StatusPending  Status = "pending"
	StatusPaid     Status = "paid"
	StatusRefunded Status = "refunded"
	StatusFailed   Status = "failed"
)

// Order has exactly one of BookingID, ProductID and ChargeRequestID.
type Order struct {
	ID              uuid.UUID
	BusinessID      uuid.UUID
	UserID          uuid.UUID
	Title           string
	BookingID       *uuid.UUID
	ProductID       *uuid.UUID
	ChargeRequestID *uuid.UUID
	// EntitlementID is what a paid product order issued.
	EntitlementID *uuid.UUID
	Status        Status
	// Breakdown holds list prices and no payments until the order is paid.
	pricing.Breakdown
	// IntentID and Card identify the card payment, if there is one.
	IntentID *uuid.UUID
	Card     *payment.CardSummary `gorm:"serializer:json"`
	Refunds  Refunds              `gorm:"serializer:json"`
	// RefundedParticipantIDs names the lines that RefundLine has refunded.
	RefundedParticipantIDs []uuid.UUID `gorm:"column:refunded_participant_ids;serializer:json"`
	ReceiptNo              *int64
	CreatedAt              time.Time
	PaidAt                 *time.Time
}

// GetKind returns what the order pays for.
func (o Order) GetKind() Kind {
	switch {
	case o.BookingID != nil:
		return KindBooking
	case o.ProductID != nil:
		return KindProduct
	default:
		return KindChargeRequest
	}
}

// WithoutCard returns the order as a business may see it.
func (o Order) WithoutCard() Order {
	o.Card = nil
	o.Refunds = slices.Clone(o.Refunds)
	for index := range o.Refunds {
		o.Refunds[index].Card = nil
	}
	return o
}

func (o Order) getWalletKey() wallet.Key {
	return wallet.Key{UserID: o.UserID, BusinessID: o.BusinessID}
}

// CreateForBooking inserts a pending order in one statement. The booking need not exist yet.
func CreateForBooking(
	tx *gorm.DB, scope business.Scope, bookingID uuid.UUID, title string, items []pricing.Item, now time.Time,
) (Order, error) {
	return createPending(tx, scope, Order{BookingID: &bookingID, Title: title}, pricing.Basket{Items: items}, now)
}

// CreateForProduct inserts a pending order for one product.
func CreateForProduct(
	tx *gorm.DB, scope business.Scope, productID uuid.UUID, name string, price int64, now time.Time,
) (Order, error) {
	return createPending(tx, scope, Order{ProductID: &productID, Title: name}, pricing.NewSingleItemBasket(price), now)
}

// CreateForChargeRequest inserts the pending order of a charge request.
func CreateForChargeRequest(
	tx *gorm.DB, scope business.Scope, requestID uuid.UUID, reason string, amount int64, now time.Time,
) (Order, error) {
	return createPending(tx, scope, Order{ChargeRequestID: &requestID, Title: reason}, pricing.NewSingleItemBasket(amount), now)
}

func createPending(tx *gorm.DB, scope business.Scope, pending Order, basket pricing.Basket, now time.Time) (Order, error) {
	atListPrice := pricing.PriceBasket(basket, pricing.Funds{})
	pending.ID = database.NewID()
	pending.BusinessID, pending.UserID = scope.Business.ID, scope.UserID
	pending.Status = StatusPending
	pending.Lines, pending.Total = atListPrice.Lines, atListPrice.Total
	pending.CreatedAt = now
	return pending, tx.Create(&pending).Error
}

// Fail ends those of the orders that are pending.
func Fail(tx *gorm.DB, orderIDs []uuid.UUID) error {
	if len(orderIDs) == 0 {
		return nil
	}
	return failPending(tx.Where("id IN ?", orderIDs))
}

// FailAllPending ends the user's pending orders at every business.
func FailAllPending(tx *gorm.DB, userID uuid.UUID) error {
	return failPending(tx.Where("user_id = ?", userID))
}

func failPending(query *gorm.DB) error {
	return query.Model(&Order{}).Where("status = ?", StatusPending).Update("status", StatusFailed).Error
}

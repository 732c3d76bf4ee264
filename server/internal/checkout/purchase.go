package checkout

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/auth"
	"passfold/server/internal/business"
	"passfold/server/internal/order"
	"passfold/server/internal/pricing"
	"passfold/server/internal/reservation"
)

// purchase is what a pending order pays for. It hides the kind of order from the payment flow.
type purchase struct {
	order  order.Order
	basket pricing.Basket
	// isVoucher marks the sale of a gift voucher.
	isVoucher bool
	// refundedOrderIDs lists the other orders that fulfil changes, so that all are locked together.
	refundedOrderIDs []uuid.UUID
	// fulfil delivers what was bought. paid has its final Breakdown.
	fulfil func(paid *order.Order) error
}

// getPurchase returns an apperror when the order can no longer be paid.
func getPurchase(db *gorm.DB, scope business.Scope, pending order.Order, now time.Time) (purchase, error) {
	found, err := loadPurchase(db, scope, pending, reservation.GetPayable, now)
	if err != nil {
		return purchase{}, err
	}
	return found, requirePending(pending)
}

// lockPurchase is getPurchase under the locks that completing the order needs: the user, the session
// or charge request, the orders and the wallets.
func lockPurchase(tx *gorm.DB, scope business.Scope, pending order.Order, now time.Time) (purchase, error) {
	if err := auth.LockUser(tx, scope.UserID); err != nil {
		return purchase{}, err
	}
	found, err := loadPurchase(tx, scope, pending, reservation.LockPayable, now)
	if err != nil {
		return purchase{}, err
	}
	lockedOrders, err := order.Lock(tx, append([]uuid.UUID{pending.ID}, found.refundedOrderIDs...))
	if err != nil {
		return purchase{}, err
	}
	for _, locked := range lockedOrders {
		if locked.ID == pending.ID {
			found.order = locked
		}
	}
	return found, requirePending(found.order)
}

func loadPurchase(
	tx *gorm.DB, scope business.Scope, pending order.Order, loadPayable payableLoader, now time.Time,
) (purchase, error) {
	switch pending.GetKind() {
	case order.KindBooking:
		return loadBookingPurchase(tx, scope, pending, loadPayable, now)
	case order.KindProduct:
		return loadProductPurchase(tx, scope, pending, now)
	default:
		return loadChargePurchase(tx, scope, pending, now)
	}
}

func requirePending(target order.Order) error {
	if target.Status != order.StatusPending {
		return apperror.New(apperror.InvalidState, "order %s is %s", target.ID, target.Status)
	}
	return nil
}

// complete is the only way in which an order becomes paid. The purchase comes from lockPurchase.
func (p purchase) complete(tx *gorm.DB, breakdown pricing.Breakdown, now time.Time) error {
	p.order.Breakdown = breakdown
	if err := p.order.DebitWallet(tx, now); err != nil {
		return err
	}
	if err := p.fulfil(&p.order); err != nil {
		return err
	}
	return p.order.MarkPaid(tx, now)
}

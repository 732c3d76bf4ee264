package order

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/payment"
	"passfold/server/internal/pricing"
	"passfold/server/internal/wallet"
)

// RefundCause decides which restored entitlements become valid for at least 14 more days.
type RefundCause int

const (
	// CancelledByUser extends only a voucher that has expired.
	CancelledByUser RefundCause = iota
	// CancelledByBusiness extends every restored pack and voucher.
	CancelledByBusiness
)

// RefundAll calls Lock, and returns all that the paid orders among orderIDs still hold to what they
// were paid with. The result is keyed by order id.
func RefundAll(tx *gorm.DB, orderIDs []uuid.UUID, cause RefundCause, now time.Time) (map[uuid.UUID]Refunds, error) {
	orders, err := Lock(tx, orderIDs)
	if err != nil {
		return nil, err
	}
	refundsByOrderID := map[uuid.UUID]Refunds{}
	for _, locked := range orders {
		if locked.Status != StatusPaid {
			continue
		}
		refunds := locked.ListRefundable()
		locked.Status = StatusRefunded
		if err := locked.applyRefunds(tx, refunds, cause, now); err != nil {
			return nil, err
		}
		refundsByOrderID[locked.ID] = refunds
	}
	return refundsByOrderID, nil
}

// RefundLine calls Lock, and returns what one participant's line of a paid order took. A line
// is refunded only once.
func RefundLine(tx *gorm.DB, orderID, participantID uuid.UUID, now time.Time) (Refunds, error) {
	orders, err := Lock(tx, []uuid.UUID{orderID})
	if err != nil || len(orders) == 0 {
		return nil, err
	}
	locked := orders[0]
	refunds := locked.ListRefundableForLine(participantID)
	locked.RefundedParticipantIDs = append(locked.RefundedParticipantIDs, participantID)
	return refunds, locked.applyRefunds(tx, refunds, CancelledByUser, now)
}

func (o Order) applyRefunds(tx *gorm.DB, refunds Refunds, cause RefundCause, now time.Time) error {
	for _, refund := range refunds {
		if err := o.returnToSource(tx, refund, cause, now); err != nil {
			return err
		}
		refund.At = &now
		o.Refunds = append(o.Refunds, refund)
	}
	wallet.PublishChange(tx, o.getWalletKey())
	return tx.Select("status", "refunds", "refunded_participant_ids").Updates(&o).Error
}

func (o Order) returnToSource(tx *gorm.DB, refund Refund, cause RefundCause, now time.Time) error {
	reason := o.Title + " refund"
	switch refund.Method {
	case pricing.MethodCard:
		return payment.EnqueueRefund(tx, *o.IntentID, refund.Amount, now)
	case pricing.MethodCredit:
		change := wallet.LedgerChange{Kind: wallet.KindCredit, Delta: refund.Amount, Reason: reason, OrderID: &o.ID}
		_, err := wallet.AddLedgerEntry(tx, o.getWalletKey(), change, now)
		return err
	default:
		change := wallet.BalanceChange{EntitlementID: refund.EntitlementID, Delta: refund.Amount, Reason: reason, OrderID: o.ID}
		return restoreEntitlement(tx, change, cause, now)
	}
}

func restoreEntitlement(tx *gorm.DB, change wallet.BalanceChange, cause RefundCause, now time.Time) error {
	entitlement, err := wallet.ChangeBalance(tx, change, now)
	if err != nil {
		return err
	}
	isExpiredVoucher := entitlement.Type == wallet.TypeVoucher && entitlement.IsExpiredAt(now)
	if cause == CancelledByBusiness || isExpiredVoucher {
		return wallet.ExtendValidity(tx, entitlement.ID, now)
	}
	return nil
}

package order

import (
	"time"

	"gorm.io/gorm"

	"passfold/server/internal/pricing"
	"passfold/server/internal/wallet"
)

// DebitWallet takes the pack credits, voucher value and account credit of the order's Breakdown.
// The caller has called Lock. It returns an apperror when the wallet no longer holds them.
func (o Order) DebitWallet(tx *gorm.DB, now time.Time) error {
	for _, debit := range o.ListDebits() {
		if err := o.takeDebit(tx, debit, now); err != nil {
			return err
		}
	}
	return nil
}

func (o Order) takeDebit(tx *gorm.DB, debit pricing.Payment, now time.Time) (err error) {
	if debit.Method == pricing.MethodVoucher {
		if _, err := wallet.ClaimVoucher(tx, debit.EntitlementID, o.UserID, now); err != nil {
			return err
		}
	}
	switch debit.Method {
	case pricing.MethodPack, pricing.MethodVoucher:
		change := wallet.BalanceChange{EntitlementID: debit.EntitlementID, Delta: -debit.Amount, Reason: o.Title, OrderID: o.ID}
		_, err = wallet.ChangeBalance(tx, change, now)
	case pricing.MethodCredit:
		change := wallet.LedgerChange{Kind: wallet.KindCredit, Delta: -debit.Amount, Reason: o.Title, OrderID: &o.ID}
		_, err = wallet.AddLedgerEntry(tx, o.getWalletKey(), change, now)
	case pricing.MethodCard:
		// The gateway has already taken it.
	}
	return err
}

// MarkPaid stores the order as paid, under the business's next receipt number. All payments at a
// business queue for its receipt counter, so this is a transaction's last step.
func (o Order) MarkPaid(tx *gorm.DB, now time.Time) error {
	var receiptNo int64
	err := tx.Raw(`
		INSERT INTO receipt_counters (business_id, last_receipt_no) VALUES (?, 1)
		ON CONFLICT (business_id) DO UPDATE SET last_receipt_no = receipt_counters.last_receipt_no + 1
		RETURNING last_receipt_no`, o.BusinessID,
	).Scan(&receiptNo).Error
	if err != nil {
		return err
	}
	o.Status, o.ReceiptNo, o.PaidAt = StatusPaid, &receiptNo, &now
	wallet.PublishChange(tx, o.getWalletKey())
	return tx.Select("status", "lines", "total", "payments", "intent_id", "card", "entitlement_id", "receipt_no", "paid_at").
		Updates(&o).Error
}

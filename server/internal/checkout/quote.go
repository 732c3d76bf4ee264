package checkout

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
	"passfold/server/internal/order"
	"passfold/server/internal/pricing"
	"passfold/server/internal/wallet"
)

// Options is what the user has chosen in Checkout.
type Options struct {
	VoucherCode string
	ApplyCredit bool
	PreferPass  bool
}

// Quote prices a pending order and takes nothing.
func (s *Service) Quote(
	ctx context.Context, scope business.Scope, orderID uuid.UUID, options Options,
) (order.Order, pricing.Quote, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	pending, err := order.Get(db, scope, orderID)
	if err != nil {
		return order.Order{}, pricing.Quote{}, err
	}
	quoted, err := getPurchase(db, scope, pending, now)
	if err != nil {
		return order.Order{}, pricing.Quote{}, err
	}
	userQuoter, err := s.newQuoter(ctx, scope, options, now)
	if err != nil {
		return order.Order{}, pricing.Quote{}, err
	}
	quote, err := userQuoter.quotePurchase(db, quoted)
	return pending, quote, err
}

// quoter prices a purchase from one user's wallet and options.
type quoter struct {
	scope   business.Scope
	options Options
	voucher *wallet.Entitlement
	now     time.Time
}

// newQuoter looks up the voucher, which must happen outside the payment's transaction. If the voucher
// is spent in between, its debit refuses the payment.
func (s *Service) newQuoter(ctx context.Context, scope business.Scope, options Options, now time.Time) (quoter, error) {
	if options.VoucherCode == "" {
		return quoter{scope: scope, options: options, now: now}, nil
	}
	voucher, err := wallet.LookUpVoucher(ctx, s.DB, scope, options.VoucherCode, now)
	return quoter{scope: scope, options: options, voucher: &voucher, now: now}, err
}

func (q quoter) quotePurchase(db *gorm.DB, quoted purchase) (pricing.Quote, error) {
	if quoted.order.GetKind() == order.KindChargeRequest {
		return pricing.Quote{}, apperror.New(apperror.InvalidState, "order %s is paid by approving its charge request", quoted.order.ID)
	}
	if err := q.requireApplicableVoucher(quoted); err != nil {
		return pricing.Quote{}, err
	}
	entitlements, err := wallet.ListEntitlements(db, q.scope)
	if err != nil {
		return pricing.Quote{}, err
	}
	funds := pricing.Funds{Entitlements: entitlements, PreferPass: q.options.PreferPass, Voucher: q.voucher}
	if q.options.ApplyCredit {
		balances, err := wallet.GetBalances(db, q.scope)
		if err != nil {
			return pricing.Quote{}, err
		}
		funds.Credit = balances.CreditBalance
	}
	return pricing.PriceBasket(quoted.basket, funds), nil
}

func (q quoter) requireApplicableVoucher(quoted purchase) error {
	if q.voucher == nil {
		return nil
	}
	if err := wallet.RequireUsableVoucher(*q.voucher, q.scope.UserID, q.now); err != nil {
		return err
	}
	// A voucher that is sold below its value could otherwise buy more of itself without end.
	if quoted.isVoucher || !q.voucher.CoversCategory(quoted.basket.Category) {
		return wallet.NewVoucherError(wallet.VoucherNotApplicable)
	}
	return nil
}

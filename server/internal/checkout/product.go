package checkout

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/notification"
	"passfold/server/internal/order"
	"passfold/server/internal/pricing"
	"passfold/server/internal/product"
	"passfold/server/internal/wallet"
)

// CreateProductOrder returns a new pending order for a product that is on sale.
func (s *Service) CreateProductOrder(ctx context.Context, scope business.Scope, productID uuid.UUID) (order.Order, error) {
	db := s.DB.WithContext(ctx)
	onSale, err := product.GetOnSale(db, scope.Business, productID)
	if err != nil {
		return order.Order{}, err
	}
	return order.CreateForProduct(db, scope, onSale.ID, onSale.Name, onSale.Price, s.Clock.Now())
}

func loadProductPurchase(tx *gorm.DB, scope business.Scope, pending order.Order, now time.Time) (purchase, error) {
	onSale, err := product.GetOnSale(tx, scope.Business, *pending.ProductID)
	if err != nil {
		return purchase{}, err
	}
	found := purchase{
		order:     pending,
		basket:    pricing.NewSingleItemBasket(onSale.Price),
		isVoucher: onSale.Type == wallet.TypeVoucher,
	}
	found.fulfil = func(paid *order.Order) error {
		entitlement, err := onSale.IssueTo(tx, scope, now)
		if err != nil {
			return err
		}
		paid.EntitlementID = &entitlement.ID
		return sendReceipt(tx, scope, *paid, "Purchase confirmed", paid.Title+" is in your wallet.", now)
	}
	return found, nil
}

func sendReceipt(tx *gorm.DB, scope business.Scope, paid order.Order, title, summary string, now time.Time) error {
	return notification.Send(tx, notification.Message{
		UserID:     paid.UserID,
		BusinessID: paid.BusinessID,
		Type:       notification.TypeConfirmation,
		Title:      title,
		Body:       strings.TrimSpace(summary + " " + paid.DescribePayment(scope.Business.Currency)),
		OrderID:    &paid.ID,
	}, now)
}

// Package product owns the packs, passes, memberships and gift vouchers that a business sells.
package product

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/wallet"
)

// Product is an entitlement on sale. Its terms and price never change; staff archive it and create
// another.
type Product struct {
	ID         uuid.UUID
	BusinessID uuid.UUID
	Details
	IsArchived bool
}

// Details is what staff state about a product.
type Details struct {
	wallet.Terms
	Description string
	Price       int64
	// ValidityDays counts from the purchase. Without it the entitlement does not expire.
	ValidityDays *int
}

// Create puts a product on sale.
func Create(tx *gorm.DB, businessID uuid.UUID, details Details) (Product, error) {
	if details.Type == wallet.TypeVoucher && details.InitialBalance == 0 {
		return Product{}, apperror.NewInvalidField("valueLeft", "must be more than 0")
	}
	created := Product{ID: database.NewID(), BusinessID: businessID, Details: details}
	return created, tx.Create(&created).Error
}

// Archive takes a product off sale.
func Archive(tx *gorm.DB, seller business.Business, productID uuid.UUID) (Product, error) {
	found, err := getProduct(tx, seller, productID)
	if err != nil {
		return Product{}, err
	}
	err = tx.Model(&found).Update("is_archived", true).Error
	return found, err
}

// ListAll returns the business's products, cheapest first.
func ListAll(db *gorm.DB, businessID uuid.UUID) ([]Product, error) {
	var products []Product
	err := db.Where("business_id = ?", businessID).Order("price, id").Find(&products).Error
	return products, err
}

// ListOnSale is ListAll without archived products.
func ListOnSale(db *gorm.DB, businessID uuid.UUID) ([]Product, error) {
	return ListAll(db.Where("NOT is_archived"), businessID)
}

// GetOnSale returns one of the seller's products, or an InvalidState error when it is archived.
func GetOnSale(db *gorm.DB, seller business.Business, productID uuid.UUID) (Product, error) {
	found, err := getProduct(db, seller, productID)
	if err == nil && found.IsArchived {
		return Product{}, apperror.New(apperror.InvalidState, "product %s is archived", productID)
	}
	return found, err
}

// IssueTo creates the entitlement that the scope's user has bought. A voucher has no owner yet, so
// that its code can be given away.
func (p Product) IssueTo(tx *gorm.DB, scope business.Scope, now time.Time) (wallet.Entitlement, error) {
	params := wallet.IssueParams{Terms: p.Terms, PurchaserID: &scope.UserID}
	if p.Type != wallet.TypeVoucher {
		params.UserID = &scope.UserID
	}
	if p.ValidityDays != nil {
		params.ValidTo = new(scope.Business.ToLocalTime(now).AddDate(0, 0, *p.ValidityDays))
	}
	return wallet.Issue(tx, p.BusinessID, params, now)
}

func getProduct(db *gorm.DB, seller business.Business, productID uuid.UUID) (Product, error) {
	found, err := database.GetByID[Product](db, "product", productID)
	if err != nil {
		return Product{}, err
	}
	return found, seller.RequireOwnership(found.BusinessID)
}

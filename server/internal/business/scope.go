package business

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/auth"
	"passfold/server/internal/database"
)

// Scope is one user at one business.
type Scope struct {
	Business  Business `gorm:"embedded"`
	UserID    uuid.UUID
	UserName  string
	UserEmail string
	// CustomerID is zero when the user has no link to the business.
	CustomerID uuid.UUID
	// CustomerName is the name that staff entered, if any.
	CustomerName string
	MemberTier   string
	// IsProfileShared reports whether staff may see the user's own name and phone.
	IsProfileShared bool
}

const scopeColumns = `
	businesses.*, users.id AS user_id, users.name AS user_name, users.email AS user_email,
	customers.id AS customer_id, customers.name AS customer_name, customers.member_tier,
	customers.linked_at IS NOT NULL AS is_profile_shared`

// RequireOwnership returns a Forbidden error unless a record's businessID and userID are the scope's.
func (s Scope) RequireOwnership(businessID, userID uuid.UUID) error {
	if userID != s.UserID {
		return apperror.New(apperror.Forbidden, "the record does not belong to user %s", s.UserID)
	}
	return s.Business.RequireOwnership(businessID)
}

// AuthorizeScope checks in one query that the auth session has not been revoked (Unauthenticated)
// and that its user is linked to the business (Forbidden).
func AuthorizeScope(db *gorm.DB, authSessionID, businessID uuid.UUID) (Scope, error) {
	var scope Scope
	err := db.Raw(`
		SELECT `+scopeColumns+`
		FROM auth_sessions
		JOIN users ON users.id = auth_sessions.user_id
		LEFT JOIN customers ON customers.user_id = users.id AND customers.business_id = ? AND NOT customers.is_hidden
		LEFT JOIN businesses ON businesses.id = customers.business_id
		WHERE auth_sessions.id = ?`,
		businessID, authSessionID,
	).Take(&scope).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return Scope{}, auth.ErrInvalidToken
	case err == nil && scope.CustomerID == uuid.Nil:
		return Scope{}, apperror.New(apperror.Forbidden, "the user is not linked to business %s", businessID)
	}
	return scope, err
}

// LoadScope returns the scope for work that the user did not request, such as a job or a refund.
// It authorizes nothing: the user may be unlinked or deleted.
func LoadScope(db *gorm.DB, businessID, userID uuid.UUID) (Scope, error) {
	var scope Scope
	err := db.Raw(`
		SELECT `+scopeColumns+`
		FROM businesses
		CROSS JOIN users
		LEFT JOIN customers ON customers.user_id = users.id AND customers.business_id = businesses.id
		WHERE businesses.id = ? AND users.id = ?`,
		businessID, userID,
	).Take(&scope).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Scope{}, apperror.New(apperror.NotFound, "business %s does not exist", businessID)
	}
	return scope, err
}

// LoadCustomerScope resolves the customerId of a staff request. It returns a NotFound error for an
// unknown id, and a Forbidden error for another business's customer.
func LoadCustomerScope(db *gorm.DB, business Business, customerID uuid.UUID) (Scope, error) {
	row, err := database.GetByID[customerRow](db, "customer", customerID)
	if err != nil {
		return Scope{}, err
	}
	if err := business.RequireOwnership(row.BusinessID); err != nil {
		return Scope{}, err
	}
	return LoadScope(db, business.ID, row.UserID)
}

// ListLinkedScopes returns a scope for each business in the user's list, by business name.
func ListLinkedScopes(db *gorm.DB, userID uuid.UUID) ([]Scope, error) {
	return ListAllScopes(db.Where("NOT customers.is_hidden"), userID)
}

// ListAllScopes is ListLinkedScopes with the businesses that the user has removed, whose wallets remain.
func ListAllScopes(db *gorm.DB, userID uuid.UUID) ([]Scope, error) {
	var scopes []Scope
	err := db.Table("customers").Select(scopeColumns).
		Joins("JOIN businesses ON businesses.id = customers.business_id").
		Joins("JOIN users ON users.id = customers.user_id").
		Where("customers.user_id = ?", userID).
		Order("businesses.search_text, businesses.id").
		Find(&scopes).Error
	return scopes, err
}

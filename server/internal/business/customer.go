package business

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"passfold/server/internal/auth"
	"passfold/server/internal/database"
)

// Customer is a user as the staff of one business see them. Until LinkedAt is set, Name is the one
// that staff entered and Phone is empty.
type Customer struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Email      string
	Name       string
	Phone      string
	MemberTier string
	LinkedAt   *time.Time
	CreatedAt  time.Time
}

// CustomerInput is what staff enter. A nil MemberTier keeps the tier of an existing customer.
type CustomerInput struct {
	Email      string
	Name       string
	MemberTier *string
}

// UpsertCustomer adds the customer with the input's email, who need not have signed in, or updates
// the existing one. It does not restore a business that the user has removed.
func UpsertCustomer(
	tx *gorm.DB, businessID uuid.UUID, input CustomerInput, now time.Time,
) (customer Customer, isCreated bool, err error) {
	email, err := auth.ParseEmail(input.Email)
	if err != nil {
		return Customer{}, false, err
	}
	user, err := auth.FindOrCreateUser(tx, email, now)
	if err != nil {
		return Customer{}, false, err
	}

	row := customerRow{ID: database.NewID(), BusinessID: businessID, UserID: user.ID, Name: input.Name, CreatedAt: now}
	updatedColumns := []string{"name"}
	if input.MemberTier != nil {
		row.MemberTier = *input.MemberTier
		updatedColumns = append(updatedColumns, "member_tier")
	}
	upsert := clause.OnConflict{Columns: customerKeyColumns, DoUpdates: clause.AssignmentColumns(updatedColumns)}
	if err := tx.Clauses(upsert).Create(&row).Error; err != nil {
		return Customer{}, false, err
	}

	err = selectCustomers(tx, businessID).Where("customers.user_id = ?", user.ID).Take(&customer).Error
	return customer, customer.ID == row.ID, err
}

// ListCustomers returns the business's customers, newest first. A non-empty email selects one.
func ListCustomers(
	db *gorm.DB, businessID uuid.UUID, email string, request database.PageRequest,
) (database.Page[Customer], error) {
	query := selectCustomers(db, businessID)
	if email != "" {
		query = query.Where("users.email = ?", auth.NormalizeEmail(email))
	}
	return database.FindPage(query, request, "customers.created_at", "customers.id",
		func(customer Customer) (time.Time, uuid.UUID) { return customer.CreatedAt, customer.ID })
}

// FindCustomerIDs maps each of userIDs that is a customer of the business to its customer id.
func FindCustomerIDs(db *gorm.DB, businessID uuid.UUID, userIDs []uuid.UUID) (map[uuid.UUID]uuid.UUID, error) {
	var rows []customerRow
	if err := db.Where("business_id = ? AND user_id IN ?", businessID, userIDs).Find(&rows).Error; err != nil {
		return nil, err
	}
	customerIDs := make(map[uuid.UUID]uuid.UUID, len(rows))
	for _, row := range rows {
		customerIDs[row.UserID] = row.ID
	}
	return customerIDs, nil
}

func selectCustomers(db *gorm.DB, businessID uuid.UUID) *gorm.DB {
	return db.Table("customers").
		Select(`
			customers.id, customers.user_id, customers.member_tier, customers.linked_at, customers.created_at,
			users.email,
			CASE WHEN linked_at IS NOT NULL AND users.name <> '' THEN users.name ELSE customers.name END AS name,
			CASE WHEN linked_at IS NOT NULL THEN users.phone ELSE '' END AS phone`).
		Joins("JOIN users ON users.id = customers.user_id").
		Where("customers.business_id = ?", businessID)
}

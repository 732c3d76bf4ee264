package business

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Filter selects the records of one business for a list: all of them, or those of UserID.
type Filter struct {
	BusinessID uuid.UUID
	UserID     *uuid.UUID
}

// ToFilter returns the filter that selects the scope's own records.
func (s Scope) ToFilter() Filter {
	return Filter{BusinessID: s.Business.ID, UserID: &s.UserID}
}

// Apply restricts a query on a table with the columns business_id and user_id.
func (f Filter) Apply(db *gorm.DB) *gorm.DB {
	query := db.Where("business_id = ?", f.BusinessID)
	if f.UserID != nil {
		query = query.Where("user_id = ?", *f.UserID)
	}
	return query
}

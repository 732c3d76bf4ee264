package httpapi

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
)

// newStaffFilter selects the records of the staff key's business, or of one of its customers.
func (s *Server) newStaffFilter(ctx context.Context, customerID *uuid.UUID) (business.Filter, error) {
	if customerID == nil {
		return business.Filter{BusinessID: getStaffBusiness(ctx).ID}, nil
	}
	scope, err := s.loadCustomerScope(ctx, *customerID)
	return scope.ToFilter(), err
}

func (s *Server) loadCustomerScope(ctx context.Context, customerID uuid.UUID) (business.Scope, error) {
	return business.LoadCustomerScope(s.DB.WithContext(ctx), getStaffBusiness(ctx), customerID)
}

// toStaffItems converts records with their customer ids, which it reads in one query. The id is nil
// for a record without a user, or whose user has been deleted.
func toStaffItems[Record, Item any](
	db *gorm.DB, owner business.Business, records []Record,
	getUserID func(Record) uuid.UUID, convert func(record Record, customerID *uuid.UUID) Item,
) ([]Item, error) {
	customerIDs, err := business.FindCustomerIDs(db, owner.ID, mapSlice(records, getUserID))
	if err != nil {
		return nil, err
	}
	return mapSlice(records, func(record Record) Item {
		return convert(record, toOptional(customerIDs[getUserID(record)]))
	}), nil
}

package httpapi

import (
	"strings"
	"time"

	"passfold/server/api"
	"passfold/server/internal/apperror"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
)

// toOptional returns nil for the zero value, so that the response omits the field.
func toOptional[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// fromOptional returns the zero value for a field that the request omits.
func fromOptional[T any](optional *T) T {
	var value T
	assignOptional(&value, optional)
	return value
}

// assignOptional leaves target unchanged for a field that the request omits.
func assignOptional[T any](target, optional *T) {
	if optional != nil {
		*target = *optional
	}
}

// mapSlice never returns nil, which JSON would encode as null.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

func newPageRequest(cursor *api.Cursor, limit *api.Limit) database.PageRequest {
	return database.PageRequest{Cursor: fromOptional(cursor), Limit: fromOptional(limit)}
}

func toOptionalLocalTime(instant *time.Time, owner business.Business) *time.Time {
	if instant == nil {
		return nil
	}
	return new(owner.ToLocalTime(*instant))
}

func toMoney(amount int64, owner business.Business) api.Money {
	return api.Money{Amount: amount, Currency: owner.Currency}
}

// parseMoney returns the amount of the request field named field, which must be in the business's currency.
func parseMoney(field string, input api.MoneyInput, owner business.Business) (int64, error) {
	if !strings.EqualFold(input.Currency, owner.Currency) {
		return 0, apperror.NewInvalidField(field+".currency", "must be the business's currency %s", owner.Currency)
	}
	return input.Amount, nil
}

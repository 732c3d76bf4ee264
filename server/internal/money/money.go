// Package money formats amounts, which are integers in a currency's ISO 4217 minor unit.
package money

import (
	"fmt"

	"github.com/bojanz/currency"
)

var formatter = currency.NewFormatter(currency.NewLocale("en"))

// IsCurrency reports whether currencyCode is an upper-case ISO 4217 code.
func IsCurrency(currencyCode string) bool {
	_, ok := currency.GetDigits(currencyCode)
	return ok
}

// GetDigits returns the number of minor-unit digits: 2 for GBP, 0 for JPY, 3 for KWD.
func GetDigits(currencyCode string) int {
	digits, _ := currency.GetDigits(currencyCode)
	return int(digits)
}

// Format returns amount as users read it: 1050 is "£10.50" in GBP and "¥1,050" in JPY.
func Format(amount int64, currencyCode string) string {
	value, err := currency.NewAmountFromInt64(amount, currencyCode)
	if err != nil {
		// ISO 4217 has withdrawn the code since the business was created.
		return fmt.Sprintf("%d minor units of %s", amount, currencyCode)
	}
	return formatter.Format(value)
}

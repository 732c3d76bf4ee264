package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"passfold/server/internal/money"
)

func TestFormatUsesCurrencyExponent(t *testing.T) {
	assert.Equal(t, "£10.50", money.Format(1050, "GBP"))
	assert.Equal(t, "¥1,050", money.Format(1050, "JPY"))
	assert.Equal(t, "KWD\u00a01.050", money.Format(1050, "KWD"))
}

func TestGetDigitsFollowsISO4217(t *testing.T) {
	for currencyCode, expected := range map[string]int{"GBP": 2, "JPY": 0, "KWD": 3, "HUF": 2, "IDR": 2} {
		assert.Equal(t, expected, money.GetDigits(currencyCode), currencyCode)
	}
}

func TestIsCurrencyRefusesUnknownCodes(t *testing.T) {
	for _, currencyCode := range []string{"", "gbp", "ZZZ"} {
		assert.False(t, money.IsCurrency(currencyCode), currencyCode)
	}
}

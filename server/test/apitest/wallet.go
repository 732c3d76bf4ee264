package apitest

import (
	"maps"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
)

// GBP returns an amount in pence.
func GBP(amount int64) api.Money {
	return api.Money{Amount: amount, Currency: "GBP"}
}

// MergeJSON returns the fields of defaults, replaced by those of overrides.
func MergeJSON(defaults JSON, overrides ...JSON) JSON {
	merged := maps.Clone(defaults)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}

// IssuePack gives the customer a "10-class pack" for their own lines in every category.
func (b *Business) IssuePack(customer *Customer, creditsLeft int, overrides ...JSON) api.Entitlement {
	b.T.Helper()
	pack := JSON{"type": "pack", "name": "10-class pack", "creditsTotal": 10, "creditsLeft": creditsLeft}
	return b.issueToCustomer(customer, MergeJSON(pack, overrides...))
}

// IssuePass gives the customer a "Monthly pass" for their own lines in every category.
func (b *Business) IssuePass(customer *Customer, overrides ...JSON) api.Entitlement {
	b.T.Helper()
	return b.issueToCustomer(customer, MergeJSON(JSON{"type": "pass", "name": "Monthly pass"}, overrides...))
}

// IssueMembership gives the customer a "Gold membership" for their own lines in every category.
func (b *Business) IssueMembership(customer *Customer, overrides ...JSON) api.Entitlement {
	b.T.Helper()
	return b.issueToCustomer(customer, MergeJSON(JSON{"type": "membership", "name": "Gold membership"}, overrides...))
}

// IssueVoucher creates a "Gift voucher" that has no owner.
func (b *Business) IssueVoucher(valueLeft int64, overrides ...JSON) api.Entitlement {
	b.T.Helper()
	body := MergeJSON(JSON{"type": "voucher", "name": "Gift voucher", "valueLeft": GBP(valueLeft)}, overrides...)
	return Decode[api.Entitlement](b.Post("/staff/entitlements", body), http.StatusCreated)
}

func (b *Business) issueToCustomer(customer *Customer, fields JSON) api.Entitlement {
	b.T.Helper()
	body := MergeJSON(JSON{"customerId": customer.CustomerID, "coversCompanions": false}, fields)
	return Decode[api.Entitlement](b.Post("/staff/entitlements", body), http.StatusCreated)
}

// AddCredit tops up the customer's account credit.
func (b *Business) AddCredit(customer *Customer, amount int64) api.LedgerEntry {
	b.T.Helper()
	body := JSON{"customerId": customer.CustomerID, "kind": "credit", "delta": amount, "reason": "Top-up at the desk"}
	return Decode[api.LedgerEntry](b.Post("/staff/ledger-entries", body), http.StatusCreated)
}

// CreateProduct puts a "5-class pack" on sale for 60.00, valid for 30 days.
func (b *Business) CreateProduct(overrides ...JSON) api.Product {
	b.T.Helper()
	body := MergeJSON(JSON{
		"type": "pack", "name": "5-class pack", "creditsTotal": 5, "coversCompanions": false,
		"price": GBP(6000), "validityDays": 30,
	}, overrides...)
	return Decode[api.Product](b.Post("/staff/products", body), http.StatusCreated)
}

// CreateChargeRequest asks the customer for 20.00 of account credit within 24 hours.
func (b *Business) CreateChargeRequest(customer *Customer, overrides ...JSON) api.ChargeRequest {
	b.T.Helper()
	return Decode[api.ChargeRequest](b.TryCreateChargeRequest(customer, overrides...), http.StatusCreated)
}

// TryCreateChargeRequest is CreateChargeRequest for a request that the server may refuse.
func (b *Business) TryCreateChargeRequest(customer *Customer, overrides ...JSON) *Response {
	b.T.Helper()
	return b.Post("/staff/charge-requests", MergeJSON(JSON{
		"customerId": customer.CustomerID, "amount": GBP(2000), "reason": "Grip socks and towel",
		"method": "credit", "expiresAt": b.Server.Clock.Now().Add(24 * time.Hour),
	}, overrides...))
}

// GetWallet returns the wallet of the client's user at its business.
func (c *Client) GetWallet() api.Wallet {
	c.T.Helper()
	return Get[api.Wallet](c, "/wallet")
}

// GetEntitlement returns the current state of an entitlement, which must be in the wallet.
func (c *Client) GetEntitlement(entitlementID uuid.UUID) api.Entitlement {
	c.T.Helper()
	entitlements := c.GetWallet().Entitlements
	index := slices.IndexFunc(entitlements, func(held api.Entitlement) bool { return held.ID == entitlementID })
	require.GreaterOrEqual(c.T, index, 0, "entitlement %s is not in the wallet", entitlementID)
	return entitlements[index]
}

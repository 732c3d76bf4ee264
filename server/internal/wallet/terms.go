package wallet

import (
	"slices"

	"passfold/server/internal/apperror"
)

// EntitlementType selects the pricing step in which an entitlement applies.
type EntitlementType string

// The values of the EntitlementType schema in openapi.yaml.
const (
	TypePack       EntitlementType = "pack"
	TypePass       EntitlementType = "pass"
	TypeMembership EntitlementType = "membership"
	TypeVoucher    EntitlementType = "voucher"
)

// Terms is what an entitlement grants, whether staff issue it or a user buys it.
type Terms struct {
	Type EntitlementType
	Name string
	// Categories covers every category when it is empty.
	Categories       []string `gorm:"serializer:json"`
	CoversCompanions bool
	// InitialBalance is the credits of a pack or the minor units of a voucher, and otherwise 0.
	InitialBalance int64
}

// TermsInput is Terms as staff state them. Type decides which of the optional fields are required.
type TermsInput struct {
	Type             EntitlementType
	Name             string
	Categories       []string
	CoversCompanions *bool
	CreditsTotal     *int
	ValueLeft        *int64
}

// ParseTerms returns an InvalidRequest error that names each missing or inapplicable field.
func ParseTerms(input TermsInput) (Terms, error) {
	problems := map[string]string{}
	validatePresence := func(field string, isPresent, isRequired bool) {
		if isRequired && !isPresent {
			problems[field] = "is required for a " + string(input.Type)
		} else if isPresent && !isRequired {
			problems[field] = "does not apply to a " + string(input.Type)
		}
	}
	validatePresence("creditsTotal", input.CreditsTotal != nil, input.Type == TypePack)
	validatePresence("valueLeft", input.ValueLeft != nil, input.Type == TypeVoucher)
	if input.Type != TypeVoucher {
		validatePresence("coversCompanions", input.CoversCompanions != nil, true)
	}
	if len(problems) > 0 {
		return Terms{}, apperror.NewInvalidFields(problems)
	}

	terms := Terms{
		Type:       input.Type,
		Name:       input.Name,
		Categories: removeDuplicates(input.Categories),
		// A voucher pays towards the total, whoever the lines are for.
		CoversCompanions: input.Type == TypeVoucher || *input.CoversCompanions,
	}
	if input.CreditsTotal != nil {
		terms.InitialBalance = int64(*input.CreditsTotal)
	}
	if input.ValueLeft != nil {
		terms.InitialBalance = *input.ValueLeft
	}
	return terms, nil
}

func removeDuplicates(values []string) []string {
	distinct := []string{}
	for _, value := range values {
		if !slices.Contains(distinct, value) {
			distinct = append(distinct, value)
		}
	}
	return distinct
}

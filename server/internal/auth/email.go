package auth

import (
	"net/mail"
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"

	"passfold/server/internal/apperror"
)

// publicDomainPattern excludes what RFC 5322 allows and no customer has: a domain without a dot,
// and an IP address in brackets.
var publicDomainPattern = regexp.MustCompile(`@([\pL\pM\pN-]+\.)+[\pL\pM\pN-]{2,}$`)

// NormalizeEmail returns the form in which emails are stored and compared.
func NormalizeEmail(input string) string {
	return norm.NFC.String(strings.ToLower(strings.TrimSpace(input)))
}

// ParseEmail returns the normalized input, or an InvalidRequest error for the field "email".
func ParseEmail(input string) (string, error) {
	email := NormalizeEmail(input)
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || !publicDomainPattern.MatchString(email) {
		return "", apperror.NewInvalidField("email", "must be an address such as name@example.com")
	}
	return email, nil
}

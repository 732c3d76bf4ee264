package apitest

import (
	"net/http"
	"regexp"
)

// TryRequestSignInCode is RequestSignInCode for a request that the server may refuse.
func (s *Server) TryRequestSignInCode(email string) *Response {
	s.t.Helper()
	return s.Anonymous.Post("/auth/code", JSON{"email": email})
}

// RequestSignInCode returns the code in the email that the request caused.
func (s *Server) RequestSignInCode(email string) string {
	s.t.Helper()
	s.TryRequestSignInCode(email).RequireStatus(http.StatusNoContent)
	return regexp.MustCompile(`\d{6}`).FindString(s.Fakes.SMTP.ListEmails("")[0].Subject)
}

// TryVerifySignInCode asks the server to exchange a code for a token.
func (s *Server) TryVerifySignInCode(email, code string) *Response {
	s.t.Helper()
	return s.Anonymous.Post("/auth/verify", JSON{"email": email, "code": code})
}

package auth

import "passfold/server/internal/apperror"

// ErrInvalidToken is the one answer to every token that cannot be used.
var ErrInvalidToken = apperror.New(apperror.Unauthenticated, "the bearer token is missing, invalid, expired or revoked")

package auth

import (
	"context"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/database"
	"passfold/server/internal/realtime"
)

const tokenLifetime = 90 * 24 * time.Hour

// ErrInvalidToken is the one answer to every token that cannot be used.
var ErrInvalidToken = apperror.New(apperror.Unauthenticated, "the bearer token is missing, invalid, expired or revoked")

// authSession is one sign-in. Deleting it revokes its token.
type authSession struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Claims is the content of a token.
type Claims struct {
	jwt.RegisteredClaims
	UserID        uuid.UUID `json:"uid"`
	AuthSessionID uuid.UUID `json:"sid"`
}

// Credentials is the result of a sign-in.
type Credentials struct {
	Token string
	User  User
}

// SignIn starts an auth session for a normalized email whose ownership the caller has verified.
func (s *Service) SignIn(ctx context.Context, email string) (Credentials, error) {
	now := s.Clock.Now()
	return database.TransactWithResult(ctx, s.DB, func(tx *gorm.DB) (Credentials, error) {
		user, err := FindOrCreateUser(tx, email, now)
		if err != nil {
			return Credentials{}, err
		}
		session := authSession{ID: database.NewID(), UserID: user.ID, ExpiresAt: now.Add(tokenLifetime)}
		if err := tx.Create(&session).Error; err != nil {
			return Credentials{}, err
		}
		token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, Claims{
			RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)},
			UserID:           user.ID,
			AuthSessionID:    session.ID,
		}).SignedString(s.TokenSecret)
		return Credentials{Token: token, User: user}, err
	})
}

// ParseToken checks the signature and expiry. AuthorizeUser checks revocation.
func (s *Service) ParseToken(token string) (Claims, error) {
	var claims Claims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.TokenSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Clock.Now),
	)
	if err != nil {
		return Claims{}, ErrInvalidToken
	}
	return claims, nil
}

// AuthorizeUser returns the user of an auth session, or ErrInvalidToken once it has been revoked.
func AuthorizeUser(db *gorm.DB, authSessionID uuid.UUID) (User, error) {
	var user User
	err := db.Where("id = (SELECT user_id FROM auth_sessions WHERE id = ?)", authSessionID).Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrInvalidToken
	}
	return user, err
}

// SignOut revokes the token with the given claims, and the push tokens that it registered.
func (s *Service) SignOut(ctx context.Context, claims Claims) error {
	return s.DB.Transact(ctx, func(tx *gorm.DB) error {
		realtime.ReauthorizeAfterCommit(tx, claims.UserID)
		return tx.Where("id = ?", claims.AuthSessionID).Delete(&authSession{}).Error
	})
}

package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"passfold/server/internal/apperror"
	"passfold/server/internal/auth"
	"passfold/server/internal/business"
)

const businessIDHeader = "X-Business-Id"

// The context keys of what authorizeRequest resolves. A handler that reads a value which its
// operation's security schemes do not provide panics, so it never acts on a zero id.
type (
	claimsKey        struct{}
	userKey          struct{}
	scopeKey         struct{}
	staffBusinessKey struct{}
)

// getUser returns the caller of an operation whose only security scheme is userToken.
func getUser(ctx context.Context) auth.User {
	return ctx.Value(userKey{}).(auth.User)
}

// getClaims returns the token of an operation whose only security scheme is userToken.
func getClaims(ctx context.Context) auth.Claims {
	return ctx.Value(claimsKey{}).(auth.Claims)
}

// getScope returns the caller of an operation with the userToken and businessId security schemes.
func getScope(ctx context.Context) business.Scope {
	return ctx.Value(scopeKey{}).(business.Scope)
}

// getStaffBusiness returns the caller of an operation with the staffKey security scheme.
func getStaffBusiness(ctx context.Context) business.Business {
	return ctx.Value(staffBusinessKey{}).(business.Business)
}

// authorizeRequest enforces the security schemes that openapi.yaml lists for the operation, in one query.
func (s *Server) authorizeRequest(c *gin.Context) {
	ctx, err := s.resolveCaller(c.Request.Context(), c.Request.Header)
	if err != nil {
		WriteError(c, err)
		return
	}
	c.Request = c.Request.WithContext(ctx)
}

func (s *Server) resolveCaller(ctx context.Context, header http.Header) (context.Context, error) {
	operation := getOperation(ctx)
	if operation.Security == nil {
		return nil, fmt.Errorf("operation %s declares no security", operation.OperationID)
	}
	if len(*operation.Security) == 0 {
		return ctx, nil
	}
	schemes := (*operation.Security)[0]

	if _, ok := schemes["staffKey"]; ok {
		staffBusiness, err := business.AuthorizeStaff(s.DB.WithContext(ctx), getBearerToken(header))
		return context.WithValue(ctx, staffBusinessKey{}, staffBusiness), err
	}
	claims, err := s.Auth.ParseToken(getBearerToken(header))
	if err != nil {
		return nil, err
	}
	if _, ok := schemes["businessId"]; ok {
		businessID, err := uuid.Parse(header.Get(businessIDHeader))
		if err != nil {
			return nil, apperror.NewInvalidField(businessIDHeader, "must be the UUID of a business")
		}
		scope, err := business.AuthorizeScope(s.DB.WithContext(ctx), claims.AuthSessionID, businessID)
		return context.WithValue(ctx, scopeKey{}, scope), err
	}
	user, err := auth.AuthorizeUser(s.DB.WithContext(ctx), claims.AuthSessionID)
	return context.WithValue(context.WithValue(ctx, claimsKey{}, claims), userKey{}, user), err
}

func getBearerToken(header http.Header) string {
	scheme, token, _ := strings.Cut(header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

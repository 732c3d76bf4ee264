package httpapi

import (
	"context"

	"passfold/server/api"
	"passfold/server/internal/auth"
)

func (s *Server) SendAuthCode(
	ctx context.Context, request api.SendAuthCodeRequestObject,
) (api.SendAuthCodeResponseObject, error) {
	return api.SendAuthCode204Response{}, s.Auth.SendCode(ctx, request.Body.Email)
}

func (s *Server) VerifyAuthCode(
	ctx context.Context, request api.VerifyAuthCodeRequestObject,
) (api.VerifyAuthCodeResponseObject, error) {
	credentials, err := s.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.VerifyAuthCode200JSONResponse(ToAuthSession(credentials)), nil
}

func (s *Server) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.Auth.SignOut(ctx, getClaims(ctx))
}

func (s *Server) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	return api.GetAccount200JSONResponse(toUser(getUser(ctx))), nil
}

func (s *Server) UpdateAccount(
	ctx context.Context, request api.UpdateAccountRequestObject,
) (api.UpdateAccountResponseObject, error) {
	changes := auth.ProfileChanges{Name: request.Body.Name, Phone: request.Body.Phone}
	user, err := s.Auth.UpdateProfile(ctx, getUser(ctx).ID, changes)
	if err != nil {
		return nil, err
	}
	return api.UpdateAccount200JSONResponse(toUser(user)), nil
}

// ToAuthSession returns the response body of a sign-in.
func ToAuthSession(credentials auth.Credentials) api.AuthSession {
	return api.AuthSession{Token: credentials.Token, User: toUser(credentials.User)}
}

func toUser(user auth.User) api.User {
	return api.User{
		ID:        user.ID,
		Email:     user.Email,
		Name:      user.Name,
		Phone:     toOptional(user.Phone),
		CreatedAt: user.CreatedAt.UTC(),
	}
}

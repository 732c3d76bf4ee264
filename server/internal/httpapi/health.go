package httpapi

import (
	"context"
	"time"

	"passfold/server/api"
	"passfold/server/internal/apperror"
)

const readinessTimeout = 3 * time.Second

func (s *Server) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{Status: "ok"}, nil
}

// GetReadiness checks only PostgreSQL, because booking works without the other services.
func (s *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.DB.Ping(ctx); err != nil {
		return nil, apperror.NewUnavailable("the database", err)
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}

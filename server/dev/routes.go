package main

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/apperror"
	"passfold/server/internal/auth"
	"passfold/server/internal/business"
	"passfold/server/internal/database"
	"passfold/server/internal/httpapi"
	"passfold/server/internal/push"
)

// newDevRouter returns the routes behind the app's dev panel and the end-to-end tests.
// They need no authentication.
func (s *devServer) newDevRouter() http.Handler {
	router := gin.New()
	router.POST("/dev/businesses", handleJSON(http.StatusCreated, s.createBusiness))
	router.POST("/dev/sign-in", handleJSON(http.StatusOK, s.signIn))
	router.POST("/dev/push-messages", handleJSON(http.StatusOK, s.sendPushMessage))
	router.POST("/dev/clock/advance", handleJSON(http.StatusOK, s.advanceClock))
	router.GET("/dev/clock", func(c *gin.Context) {
		c.JSON(http.StatusOK, gin.H{"now": s.clock.Now().UTC()})
	})
	router.GET("/dev/emails", func(c *gin.Context) {
		c.JSON(http.StatusOK, gin.H{"items": s.fakes.SMTP.ListEmails(auth.NormalizeEmail(c.Query("to")))})
	})
	router.GET("/dev/push-messages", func(c *gin.Context) {
		c.JSON(http.StatusOK, gin.H{"items": s.fakes.Push.ListMessages(c.Query("pushToken"))})
	})
	return router
}

// handleJSON adapts a function from a JSON request body to a JSON response body.
func handleJSON[Request any](status int, handle func(context.Context, Request) (any, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		var request Request
		if err := c.ShouldBindJSON(&request); err != nil {
			httpapi.WriteError(c, apperror.NewInvalidField("body", "%v", err))
			return
		}
		response, err := handle(c.Request.Context(), request)
		if err != nil {
			slog.Warn("dev request failed", "route", c.FullPath(), "error", err)
			httpapi.WriteError(c, err)
			return
		}
		c.JSON(status, response)
	}
}

func (s *devServer) createBusiness(ctx context.Context, settings business.Business) (any, error) {
	return database.TransactWithResult(ctx, s.app.DB, func(tx *gorm.DB) (business.StaffCredentials, error) {
		return business.Create(tx, settings)
	})
}

type signInRequest struct {
	Email string `json:"email"`
}

func (s *devServer) signIn(ctx context.Context, request signInRequest) (any, error) {
	email, err := auth.ParseEmail(request.Email)
	if err != nil {
		return nil, err
	}
	credentials, err := s.app.API.Auth.SignIn(ctx, email)
	return httpapi.ToAuthSession(credentials), err
}

func (s *devServer) sendPushMessage(ctx context.Context, message push.Message) (any, error) {
	if message.PushToken == "" {
		return nil, apperror.NewInvalidField("pushToken", "must not be empty")
	}
	message.ID = uuid.NewString()
	err := s.fakes.Push.Send(ctx, message)
	return gin.H{"items": s.fakes.Push.ListMessages(message.PushToken)}, err
}

type advanceClockRequest struct {
	// Seconds is at most ten years.
	Seconds float64 `json:"seconds" binding:"min=0,max=315360000"`
}

func (s *devServer) advanceClock(ctx context.Context, request advanceClockRequest) (any, error) {
	s.clock.Advance(time.Duration(request.Seconds * float64(time.Second)))
	err := s.app.RunDueJobs(ctx)
	return gin.H{"now": s.clock.Now().UTC()}, err
}

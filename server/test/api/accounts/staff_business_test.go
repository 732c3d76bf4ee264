package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/internal/business"
	"passfold/server/test/apitest"
)

func TestBusinessUpdateStoresZeroAndKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()

	studio.Patch("/staff/business", JSON{"pointsPerCheckin": 0}).RequireStatus(http.StatusOK)

	actual := apitest.Get[api.Business](studio, "/staff/business")
	assert.Equal(t, 0, actual.PointsPerCheckin)
	assert.Equal(t, 30, actual.CheckinWindowMin)
}

func TestSearchFindsBusinessByNewTown(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CreateBusiness().Patch("/staff/business", JSON{"town": "Leeds"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Northside Studio"}, listBusinessNames(server.SignIn(userEmail), "/businesses?q=leeds"))
}

func TestBusinessUpdateRefusesUnknownTimezone(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()

	for _, timezone := range []string{"Europe/Atlantis", "Local", ""} {
		studio.Patch("/staff/business", JSON{"timezone": timezone}).RequireInvalidFields("timezone")
	}
}

func TestBusinessUTCOffsetFollowsClockChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	studio := server.CreateBusiness()

	server.AdvanceClockTo(time.Date(2027, time.April, 1, 0, 0, 0, 0, time.UTC))

	assert.Equal(t, "+01:00", apitest.Get[api.Business](studio, "/staff/business").UtcOffset)
}

func TestRotatingStaffKeyRevokesPreviousKey(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	studio := server.CreateBusiness()

	credentials, err := business.RotateStaffKey(server.App.DB.WithContext(t.Context()), studio.ID)

	require.NoError(t, err)
	studio.Get("/staff/business").RequireError(http.StatusUnauthorized, "unauthenticated")
	studio.WithBearerToken(credentials.APIKey).Get("/staff/business").RequireStatus(http.StatusOK)
}

func TestUploadedLogoIsPublicAtLogoURL(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	studio := server.CreateBusiness()
	logo := studio.NewPNG(8, 8)

	updated := apitest.Decode[api.Business](studio.UploadLogo(logo), http.StatusOK)

	response := server.Anonymous.Get(*updated.LogoURL)
	assert.Equal(t, logo, response.Body)
	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
}

func TestReplacingLogoDeletesPreviousFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	studio := server.CreateBusiness()
	studio.UploadLogo(studio.NewPNG(8, 8)).RequireStatus(http.StatusOK)
	previousKeys := server.ListFileKeys()

	studio.UploadLogo(studio.NewPNG(16, 8)).RequireStatus(http.StatusOK)

	assert.Len(t, server.ListFileKeys(), 1)
	assert.NotEqual(t, previousKeys, server.ListFileKeys())
}

func TestLogoUploadRefusesOtherFormatsAndLargeImages(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()

	for _, content := range [][]byte{{}, []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), studio.NewPNG(2049, 8)} {
		studio.UploadLogo(content).RequireInvalidFields("body")
	}
}

func TestLogoUploadDuringStorageOutageChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	studio := server.CreateBusiness()
	server.Fakes.S3.SetUnavailable(true)

	studio.UploadLogo(studio.NewPNG(8, 8)).RequireError(http.StatusServiceUnavailable, "service_unavailable")

	assert.Nil(t, apitest.Get[api.Business](studio, "/staff/business").LogoURL)
}

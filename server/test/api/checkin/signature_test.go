package checkin_test

import (
	"bytes"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

var kneeAnswers = JSON{"answers": JSON{"injuries": "Left knee"}}

func getSignaturePath(waiver api.Waiver) string {
	return "/waivers/" + waiver.ID.String() + "/signature"
}

func TestUserReadsBackAnswersAndImage(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	waiver, image := studio.CreateWaiver(), customer.NewPNG(300, 120)

	customer.SignWaiver(waiver, kneeAnswers, JSON{"signaturePng": image})

	actual := apitest.Get[api.WaiverSignature](customer, getSignaturePath(waiver))
	assert.Equal(t, api.WaiverAnswers{"injuries": "Left knee"}, actual.Answers)
	assert.Equal(t, image, actual.SignaturePng)
}

func TestSignatureKeepsTextOfItsVersion(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	waiver := studio.CreateWaiver(JSON{"body": "First text."})
	customer.SignWaiver(waiver)

	studio.ReviseWaiver(waiver, JSON{"body": "Second text."})

	assert.Equal(t, "First text.", apitest.Get[api.WaiverSignature](customer, getSignaturePath(waiver)).Content.Body)
}

func TestSigningAgainShowsLatestAnswers(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	waiver := studio.CreateWaiver()
	customer.SignWaiver(waiver)

	customer.SignWaiver(waiver, kneeAnswers)

	assert.Equal(t, "Left knee", apitest.Get[api.WaiverSignature](customer, getSignaturePath(waiver)).Answers["injuries"])
}

func TestUserCannotReadOtherUsersSignature(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	waiver := studio.CreateWaiver()

	studio.CreateCustomer().SignWaiver(waiver)

	customer.Get(getSignaturePath(waiver)).RequireError(http.StatusNotFound, "not_found")
}

func TestStaffReadSignaturesOfOneCustomer(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	waiver := studio.CreateWaiver()
	customer.SignWaiver(waiver, kneeAnswers)
	studio.CreateCustomer().SignWaiver(waiver)

	path := fmt.Sprintf("/staff/waivers/%s/signatures?customerId=%s", waiver.ID, customer.CustomerID)
	actual := apitest.Get[api.WaiverSignatureList](studio, path).Items

	require.Len(t, actual, 1)
	assert.Equal(t, &customer.CustomerID, actual[0].CustomerID)
	assert.Equal(t, "Left knee", actual[0].Answers["injuries"])
}

func TestSigningOutdatedVersionIsRefused(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	outdated := studio.CreateWaiver()
	studio.ReviseWaiver(outdated)

	customer.TrySignWaiver(outdated).RequireError(http.StatusConflict, "waiver_version_outdated")
}

func TestSigningNamesEveryInvalidField(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	field := JSON{"key": "contact", "label": "Emergency contact", "type": "text", "required": true}
	waiver := studio.CreateWaiver(JSON{"fields": []JSON{field}})

	response := customer.TrySignWaiver(waiver, JSON{
		"answers":      JSON{"contact": "  ", "shoeSize": "9"},
		"signaturePng": "",
	})

	response.RequireInvalidFields("answers.contact", "answers.shoeSize", "signaturePng")
}

func TestSigningRefusesInvalidImage(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	waiver := studio.CreateWaiver()
	tests := map[string]struct {
		image    any
		expected string
	}{
		"empty":          {"", "is required"},
		"not base64":     {"Alex Morgan", "must be a base64 PNG image"},
		"a GIF":          {[]byte("GIF89a"), "must be a base64 PNG image"},
		"truncated":      {customer.NewPNG(60, 24)[:40], "must be a base64 PNG image"},
		"too wide":       {customer.NewPNG(2049, 1), "is 2049x1 pixels, above the limit of 2048 a side"},
		"too many bytes": {bytes.Repeat([]byte{1}, 262145), "has 262145 bytes, above the limit of 262144"},
	}

	for name, test := range tests {
		response := customer.TrySignWaiver(waiver, JSON{"signaturePng": test.image})

		assert.Equal(t, test.expected, response.RequireError(http.StatusBadRequest, "invalid_request")["signaturePng"], name)
	}
}

func TestSigningDuringStorageOutageStoresNothing(t *testing.T) {
	t.Parallel()
	studio, customer := startStudio(t)
	waiver := studio.CreateWaiver()
	studio.Server.Fakes.S3.SetUnavailable(true)

	customer.TrySignWaiver(waiver).RequireError(http.StatusServiceUnavailable, "service_unavailable")

	assert.Nil(t, apitest.Get[api.WaiverList](customer, "/waivers").Items[0].SignedVersion)
}

func TestSigningSharesProfileWithBusiness(t *testing.T) {
	t.Parallel()
	studio := apitest.NewServer(t).CreateBusiness()
	studio.Post("/staff/customers", JSON{"email": "alex@example.com", "name": "A. R."}).RequireStatus(http.StatusCreated)
	user := studio.Server.SignIn("alex@example.com")
	user.Patch("/account", JSON{"name": "Alex Reid"}).RequireStatus(http.StatusOK)

	user.WithBusiness(studio).SignWaiver(studio.CreateWaiver())

	assert.Equal(t, "Alex Reid", apitest.Get[api.CustomerList](studio, "/staff/customers").Items[0].Name)
}

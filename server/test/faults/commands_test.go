//go:build faults

package faults_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"passfold/server/api"
	"passfold/server/test/apitest"
)

// runStaffKeyCommand returns a client with the staff key that the command prints.
func (d *studioDeployment) runStaffKeyCommand(args ...string) *apitest.Client {
	d.t.Helper()
	output, err := d.NewCommand(args...).CombinedOutput()
	require.NoError(d.t, err, "%s", output)
	var credentials struct{ StaffAPIKey string }
	require.NoError(d.t, json.Unmarshal(output, &credentials))
	return d.Server.Anonymous.WithBearerToken(credentials.StaffAPIKey)
}

func TestCreateBusinessPrintsWorkingStaffKey(t *testing.T) {
	d := startDeployment(t)

	staff := d.runStaffKeyCommand(
		"create-business", "-name", "Harbour Spa", "-town", "Kobe", "-timezone", "Asia/Tokyo", "-currency", "jpy")

	assert.Equal(t, "Harbour Spa", apitest.Get[api.Business](staff, "/staff/business").Name)
}

func TestRotateStaffKeyReplacesKey(t *testing.T) {
	d := startDeployment(t)

	staff := d.runStaffKeyCommand("rotate-staff-key", "-business-id", d.studio.ID.String())

	staff.Get("/staff/business").RequireStatus(http.StatusOK)
	d.studio.Get("/staff/business").RequireStatus(http.StatusUnauthorized)
}

func TestMigrateOnCurrentSchemaKeepsData(t *testing.T) {
	d := startDeployment(t)

	output, err := d.NewCommand("migrate").CombinedOutput()

	require.NoError(t, err, "%s", output)
	d.studio.Get("/staff/business").RequireStatus(http.StatusOK)
}

func TestServeExitsWithNameOfUnsafeSetting(t *testing.T) {
	command := startDeployment(t).NewCommand("serve")
	command.Env = append(command.Env, "TOKEN_SECRET=short")

	output, err := command.CombinedOutput()

	require.Error(t, err)
	assert.Equal(t, "passfold serve: the length of TOKEN_SECRET is 5 and must be at least 32\n", string(output))
}

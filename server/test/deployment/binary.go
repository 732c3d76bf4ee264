package deployment

import (
	"fmt"
	"os/exec"
	"path/filepath"
	"strings"
	"sync"
)

// buildBinary returns the path of cmd/passfold's executable, which it builds into the module's
// ignored bin directory.
var buildBinary = sync.OnceValues(func() (string, error) {
	moduleDirectory, err := exec.Command("go", "list", "-m", "-f", "{{.Dir}}").Output()
	if err != nil {
		return "", fmt.Errorf("find module directory: %w", err)
	}
	binaryPath := filepath.Join(strings.TrimSpace(string(moduleDirectory)), "bin", "passfold-under-test")
	output, err := exec.Command("go", "build", "-o", binaryPath, "passfold/server/cmd/passfold").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build cmd/passfold: %w\n%s", err, output)
	}
	return binaryPath, nil
})

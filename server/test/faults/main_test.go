//go:build faults

// Package faults_test runs the production binary with a real Redis, breaks one dependency at a time,
// and checks that nothing is lost or doubled. It needs redis-server on PATH.
package faults_test

import (
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"passfold/server/test/testdb"
)

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "passfold-faults-")
	if err != nil {
		log.Panic(err)
	}
	defer os.RemoveAll(outputDirectory)

	binaryPath = filepath.Join(outputDirectory, "passfold")
	output, err := exec.Command("go", "build", "-o", binaryPath, "passfold/server/cmd/passfold").CombinedOutput()
	if err != nil {
		log.Panicf("build cmd/passfold: %v\n%s", err, output)
	}
	testdb.RunTests(m)
}

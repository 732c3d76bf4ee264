//go:build faults

package faults_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	recoveryTimeout = time.Minute
	pollInterval    = 50 * time.Millisecond
)

// process is a child process that a test can kill and start again.
type process struct {
	t           *testing.T
	args        []string
	environment []string
	// readyPattern matches the log line after which the process does its work.
	readyPattern *regexp.Regexp

	command    *exec.Cmd
	outputPath string
	// readyMatch holds the submatches of readyPattern from the latest start.
	readyMatch []string
}

func startProcess(t *testing.T, readyPattern string, environment []string, args ...string) *process {
	t.Helper()
	child := &process{t: t, args: args, environment: environment, readyPattern: regexp.MustCompile(readyPattern)}
	child.start()
	return child
}

// start returns once the process is ready. When the test ends, the process is killed, and its
// output is shown if the test failed.
func (p *process) start() {
	p.t.Helper()
	outputFile, err := os.Create(filepath.Join(p.t.TempDir(), "output.log"))
	require.NoError(p.t, err)
	defer outputFile.Close()
	p.outputPath = outputFile.Name()

	p.command = exec.Command(p.args[0], p.args[1:]...)
	p.command.Env, p.command.Stdout, p.command.Stderr = p.environment, outputFile, outputFile
	require.NoError(p.t, p.command.Start())
	p.t.Cleanup(func() {
		p.kill()
		if p.t.Failed() {
			p.t.Logf("output of %v:\n%s", p.args, readOutput(outputFile.Name()))
		}
	})
	waitUntil(p.t, "the process logs "+p.readyPattern.String(), func() bool {
		p.readyMatch = p.readyPattern.FindStringSubmatch(readOutput(p.outputPath))
		return p.readyMatch != nil
	})
}

// kill sends SIGKILL. It does nothing to a process that has ended.
func (p *process) kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

func readOutput(outputPath string) string {
	output, err := os.ReadFile(outputPath)
	if err != nil {
		return err.Error()
	}
	return string(output)
}

// waitUntil polls in the test's goroutine, unlike require.Eventually, so isMet can use require.
func waitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	deadline := time.Now().Add(recoveryTimeout)
	for ticks := time.Tick(pollInterval); !isMet(); {
		require.True(t, (<-ticks).Before(deadline), "timed out after %s waiting until %s", recoveryTimeout, description)
	}
}

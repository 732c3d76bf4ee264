package deployment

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
	waitTimeout  = time.Minute
	pollInterval = 50 * time.Millisecond
)

// Process is a child process that a test can kill and start again.
type Process struct {
	t           testing.TB
	args        []string
	environment []string
	// readyPattern matches the log line after which the process does its work.
	readyPattern *regexp.Regexp

	command    *exec.Cmd
	outputPath string
	// readyMatch holds the submatches of readyPattern from the latest start.
	readyMatch []string
}

func startProcess(t testing.TB, readyPattern string, environment []string, args ...string) *Process {
	t.Helper()
	child := &Process{t: t, args: args, environment: environment, readyPattern: regexp.MustCompile(readyPattern)}
	child.Start()
	return child
}

// Start returns once the process is ready. When the test ends, the process is killed, and its
// output is shown if the test failed.
func (p *Process) Start() {
	p.t.Helper()
	outputFile, err := os.Create(filepath.Join(p.t.TempDir(), "output.log"))
	require.NoError(p.t, err)
	defer outputFile.Close()
	p.outputPath = outputFile.Name()

	p.command = exec.Command(p.args[0], p.args[1:]...)
	p.command.Env, p.command.Stdout, p.command.Stderr = p.environment, outputFile, outputFile
	require.NoError(p.t, p.command.Start())
	p.t.Cleanup(func() {
		p.Kill()
		if p.t.Failed() {
			p.t.Logf("output of %v:\n%s", p.args, readOutput(outputFile.Name()))
		}
	})
	WaitUntil(p.t, "the process logs "+p.readyPattern.String(), func() bool {
		p.readyMatch = p.readyPattern.FindStringSubmatch(p.ReadOutput())
		return p.readyMatch != nil
	})
}

// Kill sends SIGKILL. It does nothing to a process that has ended.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

// PID returns the process id from the latest start.
func (p *Process) PID() int {
	return p.command.Process.Pid
}

// SendSignal sends signal without waiting for the process to end.
func (p *Process) SendSignal(signal os.Signal) error {
	return p.command.Process.Signal(signal)
}

// WaitForExit returns an error unless the process exits with status 0.
func (p *Process) WaitForExit() error {
	return p.command.Wait()
}

// ReadOutput returns what the process has logged since the latest start.
func (p *Process) ReadOutput() string {
	return readOutput(p.outputPath)
}

func readOutput(outputPath string) string {
	output, err := os.ReadFile(outputPath)
	if err != nil {
		return err.Error()
	}
	return string(output)
}

// WaitUntil polls in the test's goroutine, unlike require.Eventually, so isMet can use require.
func WaitUntil(t testing.TB, description string, isMet func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for ticks := time.Tick(pollInterval); !isMet(); {
		require.True(t, (<-ticks).Before(deadline), "timed out after %s waiting until %s", waitTimeout, description)
	}
}

//go:build faults

package faults_test

import (
	"bytes"
	"net"
	"os/exec"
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
	// listenAddress, when set, is where start waits for the process to accept connections.
	listenAddress string

	command *exec.Cmd
	output  bytes.Buffer
}

// startProcess kills the process when the test ends, and shows its output if the test failed.
func startProcess(t *testing.T, listenAddress string, environment []string, args ...string) *process {
	t.Helper()
	child := &process{t: t, args: args, environment: environment, listenAddress: listenAddress}
	t.Cleanup(func() {
		child.kill()
		if t.Failed() {
			t.Logf("output of %v:\n%s", args, child.output.String())
		}
	})
	child.start()
	return child
}

func (p *process) start() {
	p.t.Helper()
	p.command = exec.Command(p.args[0], p.args[1:]...)
	p.command.Env, p.command.Stdout, p.command.Stderr = p.environment, &p.output, &p.output
	require.NoError(p.t, p.command.Start())
	if p.listenAddress != "" {
		waitUntil(p.t, "the process listens on "+p.listenAddress, func() bool { return isListening(p.listenAddress) })
	}
}

// kill sends SIGKILL. It does nothing to a process that is not running.
func (p *process) kill() {
	if p.command.Process != nil {
		_ = p.command.Process.Kill()
		_ = p.command.Wait()
	}
}

func isListening(address string) bool {
	conn, err := net.Dial("tcp", address)
	return err == nil && conn.Close() == nil
}

func findFreeAddress(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}

// waitUntil polls in the test's goroutine, unlike require.Eventually, so isMet can use require.
func waitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	deadline := time.Now().Add(recoveryTimeout)
	for ticks := time.Tick(pollInterval); !isMet(); {
		require.True(t, (<-ticks).Before(deadline), "timed out after %s waiting until %s", recoveryTimeout, description)
	}
}

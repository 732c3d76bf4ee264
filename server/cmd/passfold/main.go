// Command passfold runs the Passfold API and worker, and administers a deployment.
package main

import (
	"context"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

const usage = `Usage: passfold <command> [flags]

Commands:
  serve              serve the HTTP and WebSocket API
  worker             run the periodic jobs and deliver the outbox
  migrate            apply pending database migrations
  create-business    create a business, and print its id and staff API key
  rotate-staff-key   replace a business's staff API key, and print the new one

Settings are environment variables: see docs/deployment.md.
`

var commands = map[string]func(ctx context.Context, args []string) error{
	"serve":            runServe,
	"worker":           runWorker,
	"migrate":          runMigrate,
	"create-business":  runCreateBusiness,
	"rotate-staff-key": runRotateStaffKey,
}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	commandName := os.Args[1]

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := commands[commandName](ctx, os.Args[2:])
	stop()
	if err != nil {
		fmt.Fprintf(os.Stderr, "passfold %s: %v\n", commandName, err)
		os.Exit(1)
	}
}

// parseFlags exits with the command's usage when args has an unknown flag or a positional argument.
func parseFlags(flags *flag.FlagSet, args []string) {
	_ = flags.Parse(args) // Every FlagSet here uses flag.ExitOnError.
	if flags.NArg() > 0 {
		fmt.Fprintf(os.Stderr, "unexpected argument %q: quote a value that contains spaces\n", flags.Arg(0))
		flags.Usage()
		os.Exit(2)
	}
}

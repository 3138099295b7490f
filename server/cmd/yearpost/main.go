// Command yearpost is the release server and its operator commands.
package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"
)

const usage = `Usage: yearpost <command>

  serve                       serve the API and the web pages, and deliver memories
  migrate                     bring the database schema up to date
  ingest-bounce [recipient]   read one bounce report from standard input
  rotate-key                  wrap every key and link again under KEY_SECRET
  verify-storage              authenticate every stored object and name damaged memories

Settings come from the environment: see docs/configuration.md.
`

const (
	exitFailure = 1
	exitUsage   = 2
	// exitTemporaryFailure is EX_TEMPFAIL, on which a mail server delivers the message again later.
	exitTemporaryFailure = 75
)

// process is what a command receives from the operating system.
type process struct {
	arguments   []string
	environment []string
	stdin       io.Reader
	stdout      io.Writer
	stderr      io.Writer
}

type command struct {
	run          func(ctx context.Context, process process) error
	maxArguments int
	failureCode  int
}

var commands = map[string]command{
	"serve":          {run: serve, failureCode: exitFailure},
	"migrate":        {run: migrate, failureCode: exitFailure},
	"ingest-bounce":  {run: ingestBounce, maxArguments: 1, failureCode: exitTemporaryFailure},
	"rotate-key":     {run: rotateKey, failureCode: exitFailure},
	"verify-storage": {run: verifyStorage, failureCode: exitFailure},
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restores the default handling, so that a second signal ends the process at once.
	context.AfterFunc(ctx, stop)
	os.Exit(runCommand(ctx, process{
		arguments: os.Args[1:], environment: os.Environ(), stdin: os.Stdin, stdout: os.Stdout, stderr: os.Stderr,
	}))
}

// runCommand runs the command that the first argument names, and returns the exit code.
func runCommand(ctx context.Context, process process) int {
	var name string
	if len(process.arguments) > 0 {
		name, process.arguments = process.arguments[0], process.arguments[1:]
	}
	if name == "help" || name == "--help" || name == "-h" {
		fmt.Fprint(process.stdout, usage)
		return 0
	}
	command, isKnown := commands[name]
	if !isKnown || len(process.arguments) > command.maxArguments {
		fmt.Fprint(process.stderr, usage)
		return exitUsage
	}
	if err := command.run(ctx, process); err != nil {
		fmt.Fprintf(process.stderr, "yearpost %s: %v\n", name, err)
		return command.failureCode
	}
	return 0
}

package netns

import (
	"os"
	"os/exec"
	"regexp"
	"strings"
	"syscall"
	"testing"
	"time"
)

const isolatedVariable = "WAYFORK_ISOLATED_TEST"

// RunIsolated runs body in a copy of the test process that has a new, empty
// network namespace. Code before the call runs in both processes. Where the
// system allows no namespaces the test is skipped, or fails if CI is "true".
func RunIsolated(t *testing.T, body func(t *testing.T, topology *Topology)) {
	t.Helper()
	if os.Getenv(isolatedVariable) == t.Name() {
		topology, err := NewTopology()
		if err != nil {
			t.Fatal(err)
		}
		t.Cleanup(topology.Close)
		body(t, topology)
		return
	}

	requireNamespaces(t)
	arguments := []string{"-test.v", "-test.run=" + buildRunPattern(t.Name())}
	if deadline, ok := t.Deadline(); ok {
		// The copy must time out first, or its goroutine dump is lost.
		arguments = append(arguments, "-test.timeout="+(time.Until(deadline)*9/10).String())
	}
	command := newIsolatedCommand(os.Args[0], arguments...)
	command.Env = append(os.Environ(), isolatedVariable+"="+t.Name())
	output, err := command.CombinedOutput()
	t.Logf("output of the isolated process:\n%s", output)
	if err != nil || !strings.Contains(string(output), "--- PASS: "+t.Name()+" ") {
		t.Fatalf("the isolated process did not pass: %v", err)
	}
}

func requireNamespaces(t *testing.T) {
	t.Helper()
	output, err := newIsolatedCommand("ip", "link", "add", "type", "veth").CombinedOutput()
	if err == nil {
		return
	}
	report := t.Skipf
	if os.Getenv("CI") == "true" {
		report = t.Fatalf
	}
	report("cannot create a veth pair in a network namespace: %v: %s", err, output)
}

func newIsolatedCommand(name string, arguments ...string) *exec.Cmd {
	attributes := &syscall.SysProcAttr{Cloneflags: syscall.CLONE_NEWNET}
	if os.Geteuid() != 0 {
		attributes.Cloneflags |= syscall.CLONE_NEWUSER
		attributes.UidMappings = []syscall.SysProcIDMap{{ContainerID: 0, HostID: os.Geteuid(), Size: 1}}
		attributes.GidMappings = []syscall.SysProcIDMap{{ContainerID: 0, HostID: os.Getegid(), Size: 1}}
	}
	command := exec.Command(name, arguments...)
	command.SysProcAttr = attributes
	return command
}

// buildRunPattern returns the -test.run pattern that selects only testName.
func buildRunPattern(testName string) string {
	levels := strings.Split(testName, "/")
	for index, level := range levels {
		levels[index] = "^" + regexp.QuoteMeta(level) + "$"
	}
	return strings.Join(levels, "/")
}

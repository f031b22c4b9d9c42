package netns

import (
	"bytes"
	"fmt"
	"os"
	"os/exec"
	"runtime"
	"slices"
	"strings"
	"syscall"
)

// The main thread never exits and stands for the process in /proc, so it must
// not hold a namespace. Locking it to the main goroutine keeps others off it.
func init() {
	runtime.LockOSThread()
}

// Namespace is a network namespace, held by one thread of this process.
type Namespace struct {
	// Path is the namespace's file, as "nsenter --net" takes it.
	Path  string
	calls chan func()
}

// newNamespace runs enter on a new thread, which then holds the namespace.
func newNamespace(enter func() error) (*Namespace, error) {
	n := &Namespace{calls: make(chan func())}
	go func() {
		// The thread stays locked, so it ends with this goroutine and never
		// runs another goroutine in the namespace.
		runtime.LockOSThread()
		for call := range n.calls {
			call()
		}
	}()
	err := n.Call(func() error {
		n.Path = fmt.Sprintf("/proc/%d/task/%d/ns/net", os.Getpid(), syscall.Gettid())
		return enter()
	})
	if err != nil {
		n.close()
		return nil, fmt.Errorf("enter a network namespace: %w", err)
	}
	return n, nil
}

// Call runs function on the namespace's thread, where a socket that it opens
// belongs to the namespace. Calls run one at a time, so function must not block.
func (n *Namespace) Call(function func() error) error {
	result := make(chan error)
	n.calls <- func() { result <- function() }
	return <-result
}

// StartCommand starts command in the namespace. Its process is killed when the
// topology closes.
func (n *Namespace) StartCommand(command *exec.Cmd) error {
	command.SysProcAttr = &syscall.SysProcAttr{Pdeathsig: syscall.SIGKILL}
	command.Env = slices.DeleteFunc(command.Environ(), isProxyVariable)
	return n.Call(command.Start)
}

// RunCommand runs a program in the namespace and returns its standard output.
// The error includes its standard error.
func (n *Namespace) RunCommand(name string, arguments ...string) (string, error) {
	var output, errorOutput bytes.Buffer
	command := exec.Command(name, arguments...)
	command.Stdout, command.Stderr = &output, &errorOutput
	if err := n.StartCommand(command); err != nil {
		return "", err
	}
	if err := command.Wait(); err != nil {
		return output.String(), fmt.Errorf("%s: %w: %s", command, err, &errorOutput)
	}
	return output.String(), nil
}

// SetDNSServer makes address the resolver of the programs that start in the
// namespace afterwards. It mounts over their /etc/resolv.conf and
// /etc/nsswitch.conf, which the host does not see.
func (n *Namespace) SetDNSServer(address string) error {
	return n.Call(func() error {
		if err := syscall.Unshare(syscall.CLONE_NEWNS); err != nil {
			return fmt.Errorf("create a mount namespace: %w", err)
		}
		if err := syscall.Mount("", "/", "", syscall.MS_REC|syscall.MS_PRIVATE, ""); err != nil {
			return fmt.Errorf("make mounts private: %w", err)
		}
		// Other sources, such as systemd-resolved, would resolve on the host.
		if err := mountText("/etc/nsswitch.conf", "hosts: files dns\n"); err != nil {
			return err
		}
		return mountText("/etc/resolv.conf", "nameserver "+address+"\nsearch .\n")
	})
}

func (n *Namespace) close() {
	close(n.calls)
}

func mountText(targetPath, text string) error {
	file, err := os.CreateTemp("", "wayfork-netns-")
	if err != nil {
		return err
	}
	defer os.Remove(file.Name())
	defer file.Close()
	if _, err := file.WriteString(text); err != nil {
		return err
	}
	// An earlier call's file is unlinked, and nothing can be mounted over it.
	syscall.Unmount(targetPath, syscall.MNT_DETACH)
	if err := syscall.Mount(file.Name(), targetPath, "", syscall.MS_BIND, ""); err != nil {
		return fmt.Errorf("mount over %s: %w", targetPath, err)
	}
	return nil
}

func isProxyVariable(entry string) bool {
	name, _, _ := strings.Cut(entry, "=")
	return strings.HasSuffix(strings.ToLower(name), "_proxy")
}

//go:build !linux

package main

import (
	"errors"

	"wayfork.app/dev/testbed"
)

func connectPhone(string) (*testbed.Addresses, error) {
	return nil, errors.New("-phone-namespace needs Linux")
}

package tunnel_test

import (
	"encoding/json"

	"wayfork.app/core/config"
	"wayfork.app/dev/testbed"
)

// The servers of newConfig. The first is selected.
const (
	firstServer   = "shadowsocks"
	secondServer  = "trojan"
	tcpOnlyServer = "https"
)

// Hosts by the route that newConfig gives them.
const (
	proxiedHost = "proxied.example.org"
	directHost  = "direct.example.org"
	blockedHost = "blocked.example.org"
	otherHost   = "other.example.org"
)

type condition struct {
	Type   string   `json:"type"`
	Values []string `json:"values,omitempty"`
}

type rule struct {
	ID         string      `json:"id"`
	Action     string      `json:"action"`
	TargetID   string      `json:"targetId,omitempty"`
	Conditions []condition `json:"conditions"`
}

// testConfig is a tunnel config whose rules a test can edit.
type testConfig struct {
	config.Config
	Rules []rule `json:"rules"`
}

func newRule(id, action, conditionType string, values ...string) rule {
	return rule{ID: id, Action: action, Conditions: []condition{{conditionType, values}}}
}

// newConfig pins the country, so that nothing goes direct unless a test asks.
func newConfig(network *testbed.Testbed) *testConfig {
	return &testConfig{
		Config: config.Config{
			Version: config.Version,
			Servers: []config.Server{
				network.Server(firstServer).Config,
				network.Server(secondServer).Config,
				network.Server(tcpOnlyServer).Config,
			},
			SelectedTargetID: firstServer,
			Mode:             "rule",
			Country:          config.CountryHints{Pinned: "DE"},
			ProbeURL:         testbed.ProbeURL,
			TestURL:          testbed.TestURL,
			AlwaysOn:         true,
		},
		Rules: []rule{
			newRule("block-rule", "reject", "domain", blockedHost),
			newRule("direct-rule", "direct", "domain", directHost),
			newRule("builtin:lan", "direct", "ruleSet", "lan"),
			newRule("builtin:final", "proxy", "final"),
		},
	}
}

func (c *testConfig) prependRule(added rule) {
	c.Rules = append([]rule{added}, c.Rules...)
}

func (c *testConfig) selectFallbackGroup() {
	c.SelectedTargetID = "group"
	c.Groups = []config.Group{{
		ID:          "group",
		Type:        config.GroupFallback,
		MemberIDs:   []string{firstServer, secondServer},
		TestURL:     testbed.TestURL,
		IntervalSec: 60,
	}}
}

func encodeArguments(arguments []any) ([]byte, error) {
	return json.Marshal(append([]any{}, arguments...))
}

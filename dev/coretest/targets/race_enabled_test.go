//go:build race

package targets_test

// Some transports have data races inside their engine: see HasEngineRace.
const includesRacyTransports = false

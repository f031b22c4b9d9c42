package testbed

import "math/rand/v2"

// A testbed takes its ports from one block below the ephemeral range, so the
// system never hands a stopped server's port to another socket. The cover site
// binds the block's first port before anything else and releases it last, which
// keeps other testbeds out of the block.
const (
	firstPort      = 21000
	portBlockSize  = 100
	portBlockCount = 110
	// The first blocks are left to Options.UseStablePorts.
	stableBlockCount = 5
)

// portBlock is the first port of a block.
type portBlock uint16

func (b portBlock) coverPort() uint16 { return uint16(b) }
func (b portBlock) httpPort() uint16  { return uint16(b) + 1 }
func (b portBlock) httpsPort() uint16 { return uint16(b) + 2 }
func (b portBlock) dnsPort() uint16   { return uint16(b) + 3 }

// tailnetControlPort is the port for the tailnet's control server: fixed with
// Options.UseStablePorts, and otherwise 0, which allows several tailnets.
func (t *Testbed) tailnetControlPort() uint16 {
	if !t.options.UseStablePorts {
		return 0
	}
	return uint16(t.ports) + portBlockSize - 1
}

// publicPort is the port in the link of the server at serverIndex.
func (b portBlock) publicPort(serverIndex int) uint16 {
	return uint16(b) + 4 + 2*uint16(serverIndex)
}

// enginePort is where that server's engine listens behind its relays.
func (b portBlock) enginePort(serverIndex int) uint16 {
	return b.publicPort(serverIndex) + 1
}

// listPortBlocks returns the blocks in the order in which to try them.
func listPortBlocks(useStablePorts bool) []portBlock {
	blocks := make([]portBlock, portBlockCount)
	for index := range blocks {
		blocks[index] = portBlock(firstPort + index*portBlockSize)
	}
	if useStablePorts {
		return blocks
	}
	blocks = blocks[stableBlockCount:]
	rand.Shuffle(len(blocks), func(i, j int) { blocks[i], blocks[j] = blocks[j], blocks[i] })
	return blocks
}

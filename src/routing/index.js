export { compileTunnelConfig } from './tunnelConfig';
export { precompileServers } from './targets';
export { resolveConfigGroups } from './configGroups';
export { findRoutingProblems } from './problems';

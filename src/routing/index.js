export { compileTunnelConfig } from './tunnelConfig';
export { resolveConfigGroups } from './configGroups';
export { findRoutingProblems } from './problems';

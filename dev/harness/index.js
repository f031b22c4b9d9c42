export { buildPrograms } from './buildPrograms';
export { startDaemon } from './startDaemon';
export { listTestbedServers, startTestbed } from './startTestbed';
export { waitUntil } from './waitUntil';

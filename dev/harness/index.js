export { buildPrograms } from './buildPrograms';
export { startDaemon } from './startDaemon';
export { startTestbed } from './startTestbed';
export { waitUntil } from './waitUntil';

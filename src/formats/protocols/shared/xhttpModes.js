export const XHTTP_MODES = ['auto', 'packet-up', 'stream-up', 'stream-one'];

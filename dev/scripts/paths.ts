import path from 'node:path';

export const DEV_DIRECTORY = path.dirname(__dirname);
export const SERVER_DIRECTORY = path.join(DEV_DIRECTORY, '..', 'server');

import path from 'node:path';

export const DEV_DIRECTORY = path.dirname(__dirname);
export const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

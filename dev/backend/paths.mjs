import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Returns the directory for the generated files of the backend that belongs to `ports`. */
export function getRunDirectory(ports) {
  return path.join(ROOT_DIRECTORY, '.cache', `backend-${ports.preview}`);
}

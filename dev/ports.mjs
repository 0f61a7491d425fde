/** The `demo-` prefix makes the Firebase CLI refuse to reach any real Google service. */
export const PROJECT_ID = 'demo-nextmost';

export const DEVELOPMENT_PREVIEW_PORT = 8081;
export const TEST_PREVIEW_PORT = 18081;

// All values differ modulo 100, so backends whose preview ports are a multiple of 100 apart can
// run at the same time.
const BASE_PORTS = {
  preview: DEVELOPMENT_PREVIEW_PORT,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2526,
  inbox: 8025,
  appleStub: 8027,
  firestoreWebsocket: 9150,
  hub: 4400,
  logging: 4502,
  eventarc: 9298,
  tasks: 9497,
};

/** Returns every port of the backend that belongs to `previewPort`, keyed by service name. */
export function getPorts(previewPort) {
  const offset = Number(previewPort) - DEVELOPMENT_PREVIEW_PORT;
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([service, port]) => [service, port + offset]),
  );
}

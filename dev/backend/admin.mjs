import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../ports.mjs';

// The Admin SDK reads the emulators' addresses from the environment when a service is first
// requested, so the services are not created on import.
const app = initializeApp({ projectId: PROJECT_ID }, 'local-backend');

export function getAdminAuth() {
  return getAuth(app);
}

export function getAdminFirestore() {
  return getFirestore(app);
}

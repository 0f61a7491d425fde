export { deleteAccount } from './account/deleteAccount.js';
export { requestEmailCode } from './emailCode/requestEmailCode.js';
export { verifyEmailCode } from './emailCode/verifyEmailCode.js';
export { purgeExpiredData } from './purge/purgeExpiredData.js';

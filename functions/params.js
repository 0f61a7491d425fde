import { defineBoolean, defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const smtpHost = defineString('SMTP_HOST');
export const smtpPort = defineInt('SMTP_PORT', { default: 587 });
export const smtpRequireTls = defineBoolean('SMTP_REQUIRE_TLS', { default: true });
export const smtpUser = defineString('SMTP_USER');
export const smtpPassword = defineSecret('SMTP_PASSWORD');
export const emailSenderAddress = defineString('EMAIL_SENDER_ADDRESS');

export const emailCodeKey = defineSecret('EMAIL_CODE_KEY');
export const callerHourlyLimit = defineInt('CALLER_HOURLY_LIMIT', { default: 30 });
export const callerDailyLimit = defineInt('CALLER_DAILY_LIMIT', { default: 100 });

export const appleBaseUrl = defineString('APPLE_BASE_URL', {
  default: 'https://appleid.apple.com',
});
export const appleTeamId = defineString('APPLE_TEAM_ID');
export const appleKeyId = defineString('APPLE_KEY_ID');
export const applePrivateKey = defineSecret('APPLE_PRIVATE_KEY');
export const appleBundleId = defineString('APPLE_BUNDLE_ID');
export const appleServicesId = defineString('APPLE_SERVICES_ID');
export const appleRedirectUri = defineString('APPLE_REDIRECT_URI');

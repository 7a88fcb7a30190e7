/** Well-formed production settings for a Firebase project that does not exist. */
export const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'production',
  FIREBASE_API_KEY: 'example-api-key',
  FIREBASE_APP_ID: '1:123456789012:web:0123456789abcdef',
  FIREBASE_PROJECT_ID: 'hyssop-example',
  HYSSOP_CONTACT_EMAIL: 'support@hyssop.example',
};

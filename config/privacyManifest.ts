import type { ExpoConfig } from 'expo/config';

type PrivacyManifest = NonNullable<ExpoConfig['ios']>['privacyManifests'];

// Apple does not reliably read the manifests of static libraries, so their reasons are repeated.
const REASON_CODES_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

// `isLinked` data is stored under the anonymous uid.
const COLLECTED_DATA = [
  { type: 'NSPrivacyCollectedDataTypeUserID', isLinked: true },
  // Shared prayers, which also reveal a religious belief.
  { type: 'NSPrivacyCollectedDataTypeOtherUserContent', isLinked: true },
  { type: 'NSPrivacyCollectedDataTypeSensitiveInfo', isLinked: true },
  // Prayer marks, reports and daily usage counts.
  { type: 'NSPrivacyCollectedDataTypeProductInteraction', isLinked: true },
  { type: 'NSPrivacyCollectedDataTypePurchaseHistory', isLinked: true },
  { type: 'NSPrivacyCollectedDataTypeCrashData', isLinked: false },
  { type: 'NSPrivacyCollectedDataTypeOtherDiagnosticData', isLinked: false },
];

export const PRIVACY_MANIFEST: PrivacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyAccessedAPITypes: Object.entries(REASON_CODES_BY_API_CATEGORY).map(
    ([category, reasonCodes]) => ({
      NSPrivacyAccessedAPIType: category,
      NSPrivacyAccessedAPITypeReasons: reasonCodes,
    })
  ),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, isLinked }) => ({
    NSPrivacyCollectedDataType: type,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const FIRST_LAUNCH_STATEMENT = 'let delegate = ReactNativeDelegate()';
const DISABLE_CACHE_STATEMENT =
  'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)';

/**
 * On iOS, fetch uses the shared URL cache, which can write a request and its response to an
 * unencrypted Cache.db. For a guidance request, those are the entry and its reflection.
 */
const withoutUrlCache: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;
    if (appDelegate.contents.includes(DISABLE_CACHE_STATEMENT)) return modConfig;
    if (!appDelegate.contents.includes(FIRST_LAUNCH_STATEMENT)) {
      throw new Error(`${appDelegate.path} does not contain "${FIRST_LAUNCH_STATEMENT}"`);
    }
    appDelegate.contents = appDelegate.contents.replace(
      FIRST_LAUNCH_STATEMENT,
      `${DISABLE_CACHE_STATEMENT}\n    ${FIRST_LAUNCH_STATEMENT}`
    );
    return modConfig;
  });

export default withoutUrlCache;

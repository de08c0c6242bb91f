import {
  AndroidConfig,
  type ConfigPlugin,
  withGradleProperties,
} from "expo/config-plugins";

/** Raises AsyncStorage's total limit on Android, which is 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin<{ megabytes: number }> = (
  config,
  { megabytes },
) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return gradleConfig;
  });

export default withAsyncStorageSize;

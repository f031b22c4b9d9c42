// ConnectivityManager.getConnectionOwnerUid needs Android 10.
const MIN_SDK_VERSION = 29;

const ARCHITECTURES = [
  { abi: 'arm64-v8a', goArchitecture: 'arm64' },
  { abi: 'armeabi-v7a', goArchitecture: 'arm' },
  { abi: 'x86_64', goArchitecture: 'amd64' },
];

// gobind appends the Go package's name: Kotlin imports app.wayfork.core.mobile.
const JAVA_PACKAGE_PREFIX = 'app.wayfork.core';
const BINDING_PACKAGE = './mobile';

module.exports = {
  MIN_SDK_VERSION,
  ARCHITECTURES,
  JAVA_PACKAGE_PREFIX,
  BINDING_PACKAGE,
};

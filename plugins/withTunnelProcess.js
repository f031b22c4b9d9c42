const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

const PROCESS_GUARD =
  '    if (Application.getProcessName() != packageName) return';

/** Inserts the guard after the call of `super.methodName`, or throws. */
function guardMethod(source, methodName) {
  return CodeGenerator.mergeContents({
    src: source,
    newSrc: PROCESS_GUARD,
    tag: `wayfork-${methodName}`,
    anchor: new RegExp(`super\\.${methodName}\\(`),
    offset: 1,
    comment: '//',
  }).contents;
}

/** Keeps React Native and Expo out of the tunnel's and watchdog's processes. */
function withTunnelProcess(config) {
  return withMainApplication(config, mod => {
    mod.modResults.contents = ['onCreate', 'onConfigurationChanged'].reduce(
      guardMethod,
      mod.modResults.contents,
    );
    return mod;
  });
}

module.exports = withTunnelProcess;

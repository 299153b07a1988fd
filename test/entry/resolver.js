/** Firestore's React Native build needs XMLHttpRequest. Everything else resolves as it does on a phone. */
module.exports = (name, options) =>
  options.defaultResolver(
    name,
    /firestore|grpc|^uuid/.test(name) ? { ...options, conditions: ['node', 'require'] } : options,
  );

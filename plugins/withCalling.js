const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const SERVICES = {
  'io.wazo.callkeep.VoiceConnectionService': {
    // Without the microphone type, Android 14 silences the agent while the screen is locked.
    $: { 'android:label': '@string/app_name', 'android:foregroundServiceType': 'phoneCall|microphone' },
  },
  'io.wazo.callkeep.RNCallKeepBackgroundMessagingService': { $: { 'android:exported': 'false' } },
  'com.asterinet.react.bgactions.RNBackgroundActionsTask': {
    $: { 'android:exported': 'false', 'android:foregroundServiceType': 'specialUse' },
    property: [
      {
        $: {
          'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
          'android:value': 'Keeps the SIP registration open so that calls ring',
        },
      },
    ],
  },
  // Screen sharing, which Hailwell does not do.
  'com.oney.WebRTCModule.MediaProjectionService': { $: { 'tools:node': 'remove' } },
};

function mendServices(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  const services = new Map(application.service?.map((service) => [service.$['android:name'], service]));
  for (const [name, changes] of Object.entries(SERVICES)) {
    const service = services.get(name);
    services.set(name, { ...service, ...changes, $: { 'android:name': name, ...service?.$, ...changes.$ } });
  }
  application.service = [...services.values()];
  return config;
}

function setBackgroundModes(config) {
  config.modResults.UIBackgroundModes = ['audio', 'remote-notification', 'voip'];
  return config;
}

/** Mends what the calling libraries' own plugins generate. It is listed first, which makes it run last. */
module.exports = (config) => withInfoPlist(withAndroidManifest(config, mendServices), setBackgroundModes);

const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// Android passes the task's first intent again when it restores the activity or reopens it from Recents.
const DISCARD_REPLAY_KOTLIN = `    val isLaunchedFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isLaunchedFromHistory) {
      setIntent(android.content.Intent(this, MainActivity::class.java))
    }`;

// expo-share-intent receives a new intent only while React Native is running, which it is not yet in a restored
// activity. onResume always follows onNewIntent, and device/intake/shares.js then collects the stored intent.
const STORE_SHARE_KOTLIN = `  override fun onNewIntent(intent: android.content.Intent) {
    if (intent.type == null) {
      super.onNewIntent(intent)
    } else {
      expo.modules.shareintent.ExpoShareIntentSingleton.intent = intent
    }
  }`;

const INSERTIONS = [
    { tag: 'slipjai-discard-replay', newSrc: DISCARD_REPLAY_KOTLIN, anchor: /super\.onCreate\(null\)/, offset: 0 },
    { tag: 'slipjai-store-share', newSrc: STORE_SHARE_KOTLIN, anchor: /^class MainActivity\b/, offset: 1 },
];

/** Makes Android deliver each link and share exactly once, also after the system has killed the app's process. */
module.exports = function withIntentDelivery(config) {
    return withMainActivity(config, (modConfig) => {
        for (const insertion of INSERTIONS) {
            const src = modConfig.modResults.contents;
            modConfig.modResults.contents = CodeGenerator.mergeContents({ ...insertion, src, comment: '//' }).contents;
        }
        return modConfig;
    });
};

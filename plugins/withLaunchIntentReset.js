const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const RESET_STATEMENT = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.setDataAndType(null, null)`;

/**
 * Android recreates an activity with the intent that first launched it. Unless that intent is cleared, a return from
 * Recents or a change of font size delivers an old link or share again, and a dictation link starts the microphone.
 */
module.exports = function withLaunchIntentReset(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: RESET_STATEMENT,
      tag: 'daymark-launch-intent-reset',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });
};

// Replaces the config plugin of react-native-health-connect, which routes Health Connect's privacy link
// to MainActivity. Play review requires that the link shows the privacy policy.
const fs = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withStringsXml,
} = require('expo/config-plugins');

const ACTIVITY_NAME = '.PrivacyPolicyActivity';
const ALIAS_NAME = 'ViewPermissionUsageActivity';

const createActivitySource = (packageName) => `package ${packageName}

import android.app.Activity
import android.content.ActivityNotFoundException
import android.content.Intent
import android.net.Uri
import android.os.Bundle
import android.widget.Toast

class PrivacyPolicyActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val url = getString(R.string.privacy_policy_url)
    try {
      startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(url)))
    } catch (error: ActivityNotFoundException) {
      Toast.makeText(this, url, Toast.LENGTH_LONG).show()
    }
    finish()
  }
}
`;

const createNamedNode = (name) => ({ $: { 'android:name': name } });

/** A prebuild without `--clean` runs on the previous manifest. */
function replaceNode(nodes = [], newNode) {
  return [...nodes.filter(({ $ }) => $['android:name'] !== newNode.$['android:name']), newNode];
}

function declareActivity(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  // Android 13 and earlier.
  application.activity = replaceNode(application.activity, {
    $: {
      'android:name': ACTIVITY_NAME,
      'android:exported': 'true',
      'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
    },
    'intent-filter': [{ action: [createNamedNode('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')] }],
  });
  // Android 14 and later.
  application['activity-alias'] = replaceNode(application['activity-alias'], {
    $: {
      'android:name': ALIAS_NAME,
      'android:exported': 'true',
      'android:targetActivity': ACTIVITY_NAME,
      'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
    },
    'intent-filter': [
      {
        action: [createNamedNode('android.intent.action.VIEW_PERMISSION_USAGE')],
        category: [createNamedNode('android.intent.category.HEALTH_PERMISSIONS')],
      },
    ],
  });
  return config;
}

function storePolicyUrl(config) {
  const url = process.env.EXPO_PUBLIC_PRIVACY_URL;
  if (!url) throw new Error('EXPO_PUBLIC_PRIVACY_URL must be set to generate the Android project');
  const item = { $: { name: 'privacy_policy_url', translatable: 'false', formatted: 'false' }, _: url };
  config.modResults = AndroidConfig.Strings.setStringItem([item], config.modResults);
  return config;
}

async function writeActivity(config) {
  const javaDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/java');
  const directory = path.join(javaDirectory, ...config.android.package.split('.'));
  await fs.mkdir(directory, { recursive: true });
  await fs.writeFile(
    path.join(directory, 'PrivacyPolicyActivity.kt'),
    createActivitySource(config.android.package),
  );
  return config;
}

module.exports = function withHealthPrivacyPolicy(config) {
  config = withAndroidManifest(config, declareActivity);
  config = withStringsXml(config, storePolicyUrl);
  return withDangerousMod(config, ['android', writeActivity]);
};

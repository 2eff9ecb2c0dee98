// The build settings, for Metro, Gradle, CocoaPods and Xcode alike.
const path = require('node:path');
const dotenv = require('dotenv');

dotenv.config({ path: path.join(__dirname, '../.env'), quiet: true });

const { API_URL = '', MAPBOX_TOKEN = '', BUGSNAG_KEY = '' } = process.env;
const api = URL.parse(API_URL);
const PASSKEY_DOMAIN =
  process.env.PASSKEY_DOMAIN || api?.hostname || 'localhost';

function checkForRelease() {
  if (api?.protocol !== 'https:') {
    throw new Error(
      "A release build needs API_URL, the server's https:// address. Set it in app/.env or the environment.",
    );
  }
}

module.exports = {
  settings: { API_URL, MAPBOX_TOKEN, BUGSNAG_KEY, PASSKEY_DOMAIN },
  checkForRelease,
};

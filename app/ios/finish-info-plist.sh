#!/bin/sh
# Xcode runs this on the built app's Info.plist, before it signs the app.
set -eu

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

cd "$SRCROOT/.."
bugsnag_key=$("$NODE_BINARY" --print 'require("./scripts/settings").settings.BUGSNAG_KEY')
plutil -replace RotalightBugsnagKey -string "$bugsnag_key" "$plist"

# Plain HTTP is for Metro and the dev server alone.
if [ "$CONFIGURATION" != Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$plist"
fi

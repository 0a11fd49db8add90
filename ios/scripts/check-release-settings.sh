#!/bin/bash
# Xcode build phase: fails a Release build whose settings are incomplete or out of date.
set -e
[ "$CONFIGURATION" = Release ] || exit 0

# Both files set NODE_BINARY.
source "$SRCROOT/.xcode.env"
if [ -f "$SRCROOT/.xcode.env.local" ]; then
  source "$SRCROOT/.xcode.env.local"
fi

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx release/checkSettings.ts ios

checksum=$(shasum -a 256 release/settings.json | cut -d ' ' -f 1)
if [ "$checksum" != "$TABAWAY_SETTINGS_CHECKSUM" ]; then
  echo "error: ios/Settings.xcconfig does not match release/settings.json. Run 'bundle exec pod install' in ios/." >&2
  exit 1
fi

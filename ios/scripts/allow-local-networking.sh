#!/bin/bash
# Xcode build phase: lets a Debug build reach Metro and the Firebase emulators over HTTP.
set -e
[ "$CONFIGURATION" = Debug ] || exit 0

plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"

#!/bin/bash
# Xcode build phase: lets a debug build reach Metro and the emulators over HTTP. It edits the built
# Info.plist, so release builds keep App Transport Security without exceptions.
set -e

if [[ "$CONFIGURATION" != *Debug* ]]; then
  exit 0
fi

info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist_path"
plutil -replace NSLocalNetworkUsageDescription \
  -string 'This debug build connects to the development servers on your computer.' \
  "$info_plist_path"

# React Native reads Metro's host from ip.txt. Its default is the first network interface.
if [[ -n "$DEV_HOST" ]]; then
  echo "$DEV_HOST" > "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/ip.txt"
fi

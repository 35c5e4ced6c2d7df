#!/bin/bash
# Xcode build phase: fails a release build if release-settings.json is incomplete.
set -e

if [[ "$CONFIGURATION" == *Debug* ]]; then
  exit 0
fi

# Sets NODE_BINARY from .xcode.env and .xcode.env.local.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/release/checkSettings.ts

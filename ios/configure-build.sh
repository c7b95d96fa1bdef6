#!/bin/bash
# The "Configure build" phase. It edits the built Info.plist, before code signing.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi
cd "$SRCROOT/.."

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
version="$("$NODE_BINARY" --print "require('./package.json').version")"
plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"
plutil -replace CFBundleVersion -string "${DOTLEAF_BUILD_NUMBER:-1}" "$info_plist"

if [[ "$CONFIGURATION" == Debug ]]; then
  # Metro and the development API use HTTP.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsArbitraryLoads":true}' "$info_plist"
else
  "$NODE_BINARY" --import tsx scripts/checkReleaseEnv.ts
fi

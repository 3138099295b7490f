#!/bin/sh
# Xcode build phase: lets a Debug build reach Metro and the dev server over http.
# It edits the built Info.plist, so the source plist and Release builds have no such exception.
set -eu
[ "$CONFIGURATION" = Debug ] || exit 0

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"

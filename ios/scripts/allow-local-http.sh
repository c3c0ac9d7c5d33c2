#!/bin/sh
# Metro and the stand-in speak plain HTTP. The exception is added to the built debug app, so that
# the Info.plist that a release ships never holds it.

[ "$CONFIGURATION" = Debug ] || exit 0

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"

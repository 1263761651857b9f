#!/bin/bash
# Xcode build phase of the Sunisle target.
set -e

if [ "$CONFIGURATION" != Release ]; then
  exit 0
fi

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/checkReleaseConfig.ts "$ENVFILE"

# Only Metro and the development server need plain HTTP on the local network.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"

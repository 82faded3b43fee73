#!/bin/sh
# A build phase: debug builds may reach a local server in cleartext, and no other build may.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit
fi

cd "$SRCROOT/.."
if ! grep -Eq "^API_URL *= *[\"']?https://" "${ENVFILE:-.env}"; then
  echo "error: A release build needs an API_URL that starts with https." >&2
  exit 1
fi

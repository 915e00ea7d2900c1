#!/bin/sh
set -e
[ "$CONFIGURATION" = Debug ] && exit 0

if ! printf '%s\n' "$RIFQ_SERVER_URL" | grep -Eq '^https://[^/[:space:]][^[:space:]]*$'; then
  echo 'error: A release build needs RIFQ_SERVER_URL to be an https:// address. Export it in ios/.xcode.env.local.' >&2
  exit 1
fi

# Plain HTTP to the local network is only for Metro and a development server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"

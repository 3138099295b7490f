#!/bin/sh
# Xcode build phase: fails a Release build unless API_URL in apps/mobile/.env is an https URL.
set -eu
[ "$CONFIGURATION" = Release ] || exit 0

# react-native-config uses the last assignment of a key.
assignment=$(grep -sE '^(export +)?API_URL *=' "$SRCROOT/../.env" | tail -n 1)
if ! printf '%s\n' "$assignment" | grep -qE "^[^=]+= *[\"']?https://[A-Za-z0-9]"; then
  echo "error: API_URL in apps/mobile/.env must be an https:// URL, but is '${assignment#*=}'." >&2
  exit 1
fi

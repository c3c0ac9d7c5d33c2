#!/bin/sh
# Stops a release that would have no platform to talk to.

[ "$CONFIGURATION" = Debug ] && exit 0

case "$API_URL" in
  https://*) ;;
  *)
    echo "error: A release needs the environment variable API_URL, starting with https://. See docs/building.md." >&2
    exit 1
    ;;
esac

#!/bin/bash
set -e
source "$SRCROOT/scripts/environment.sh"

export PROJECT_ROOT="$(dirname "$SRCROOT")"
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$(resolve_package_directory expo)/bin/cli"
export BUNDLE_COMMAND=export:embed
if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
fi

/bin/bash "$(resolve_package_directory @sentry/react-native)/scripts/sentry-xcode.sh" \
  "$(resolve_package_directory react-native)/scripts/react-native-xcode.sh"

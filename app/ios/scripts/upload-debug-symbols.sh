#!/bin/bash
set -e
source "$SRCROOT/scripts/environment.sh"

/bin/bash "$(resolve_package_directory @sentry/react-native)/scripts/sentry-xcode-debug-files.sh"

# Sourced by the other scripts in this directory.

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

if [[ -z "$SENTRY_AUTH_TOKEN" ]]; then
  export SENTRY_DISABLE_AUTO_UPLOAD=true
fi

# npm workspaces can install a package in app/node_modules or in the repository root.
resolve_package_directory() {
  "$NODE_BINARY" --print "require('path').dirname(require.resolve('$1/package.json'))"
}

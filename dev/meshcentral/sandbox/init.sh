# PID 1 of the agent's network, mount and PID namespaces. Every process in them ends when it exits.
# Usage: init.sh NODE_PATH PORT SETPRIV_FLAG...
set -eu
node_path=$1
port=$2
shift 2

ip link set lo up

# Hides the host's systemd and D-Bus sockets, so that even the real systemctl reaches nothing.
mount -n -t tmpfs tmpfs /run
mkdir -p /run/systemd/system

start_agent() {
  read -r _listening
  cd agent
  exec setpriv --no-new-privs --inh-caps=-all --ambient-caps=-all --bounding-set=-all "$@" ./meshagent </dev/null >&2
}

# The relay exits with the process that started the sandbox, and this shell with the relay.
"$node_path" relay.mjs "$port" > >(start_agent "$@")

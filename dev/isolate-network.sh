#!/usr/bin/env bash
# Runs a command in a new network namespace that has loopback and no route out.
set -euo pipefail

for program in unshare ip; do
  if ! command -v "$program" >/dev/null; then
    echo "$program is missing. This command needs Linux with util-linux and iproute2." >&2
    exit 1
  fi
done

exec unshare --map-root-user --net bash -c \
  'ip link set lo up && echo "0 0" >/proc/sys/net/ipv4/ping_group_range && exec "$@"' bash "$@"

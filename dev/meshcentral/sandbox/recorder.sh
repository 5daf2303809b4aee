#!/bin/sh
# Stands in for systemctl, shutdown and their relatives. It reports two services whose state never changes,
# and appends every other invocation to commands.log as tab-separated arguments.
case "$*" in
  *list-unit-files*) printf '%s\n' 'cron.service enabled enabled' 'cups.service disabled enabled' ;;
  *list-units*) echo 'cron.service loaded active running Scheduler' ;;
  show*' cron') printf '%s\n' LoadState=loaded ActiveState=active ;;
  show*' cups') printf '%s\n' LoadState=loaded ActiveState=inactive ;;
  show*) printf '%s\n' LoadState=not-found ActiveState=inactive ;;
  status* | is-*) exit 3 ;;
  *)
    IFS=$(printf '\t')
    set -- "$(basename "$0")" "$@"
    printf '%s\n' "$*" >>"$(dirname "$0")/../commands.log"
    ;;
esac

#!/usr/bin/env bash
# Checks the syntax and style of the phone projects. It needs no phone SDK, so it
# cannot detect a wrong API call.
set -euo pipefail
cd "$(dirname "$0")/../.."

for tool in ktlint groovy xmllint; do
  if ! command -v "$tool" >/dev/null; then
    echo "$tool is not on PATH; see docs/android.md" >&2
    exit 1
  fi
done

ktlint --relative 'android/app/src/**/*.kt'
groovy test/projects/android/parseGradleFiles.groovy android/*.gradle android/app/*.gradle
find android/app/src -name '*.xml' -exec xmllint --noout {} +

bash test/projects/ios/lint.sh

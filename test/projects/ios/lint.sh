#!/usr/bin/env bash
# Checks the syntax and format of the iOS project without Xcode.
set -euo pipefail
cd "$(dirname "$0")/../../.."

for tool in node xmllint clang-format-19; do
  if ! command -v "$tool" >/dev/null; then
    echo "$tool is required to lint the iOS project, but is not on PATH." >&2
    exit 1
  fi
done

find ios/Pingtone ios/Pingtone.xcodeproj -type f \
  \( -name '*.plist' -o -name '*.xcprivacy' -o -name '*.storyboard' -o -name '*.xcscheme' \) \
  -exec xmllint --noout --nonet {} +

find ios/Pingtone -type f \( -name '*.[chm]' -o -name '*.mm' \) \
  -exec clang-format-19 --dry-run --Werror {} +

# Without --liftoff-only, V8 spends seconds optimizing the Swift grammar.
find ios/Pingtone -type f \( -name '*.[chm]' -o -name '*.mm' -o -name '*.swift' \) \
  -exec node --liftoff-only test/projects/ios/checkSyntax.js \
  Gemfile ios/Podfile cpp/PingtoneCore.podspec {} +

#!/usr/bin/env bash
# Checks the format of the portable C++, and runs clang-tidy on it.
set -euo pipefail
cd "$(dirname "$0")/.."
source test/network/prerequisites.sh

readonly BUILD_DIRECTORY=build/lint
readonly SOURCE_DIRECTORIES=(cpp dev/engine test/network bench/engine)

require_program clang-format-19 clang-format-19
require_program clang-tidy-19 clang-tidy-19
require_build_prerequisites

find "${SOURCE_DIRECTORIES[@]}" \( -name '*.cpp' -o -name '*.h' \) -print0 |
  xargs -0 clang-format-19 --dry-run --Werror

configure_build "$BUILD_DIRECTORY" address -DCMAKE_DISABLE_PRECOMPILE_HEADERS=ON
cmake --build "$BUILD_DIRECTORY" --target codegen -- --quiet

run_clang_tidy() {
  xargs -0 -n 1 -P "$(nproc)" clang-tidy-19 -p "$BUILD_DIRECTORY" --quiet \
    --extra-arg=-fno-caret-diagnostics "$@"
}

find "${SOURCE_DIRECTORIES[@]}" -name '*.cpp' ! -name '*.test.cpp' -print0 | run_clang_tidy
# The path-sensitive analyzer takes minutes on GoogleTest's macros.
find "${SOURCE_DIRECTORIES[@]}" -name '*.test.cpp' -print0 | run_clang_tidy --checks='-clang-analyzer-*'

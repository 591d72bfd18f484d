# shellcheck shell=bash
# Shared by run.sh and cpp/lint.sh, which run from the repository root.

fail() {
  echo "$1" >&2
  exit 1
}

require_program() {
  command -v "$1" >/dev/null || fail "$1 is missing. Install the package $2."
}

require_library() {
  pkg-config --exists "$1" || fail "The library $1 is missing. Install the package $2."
}

require_build_prerequisites() {
  require_program cmake cmake
  require_program ninja ninja-build
  require_program clang++-19 clang-19
  require_program pkg-config pkg-config
  require_library gtest libgtest-dev
  require_library gmock libgmock-dev
  require_library javascriptcoregtk-4.1 libjavascriptcoregtk-4.1-dev
  [[ -f "$(clang++-19 -print-resource-dir)/include/sanitizer/allocator_interface.h" ]] ||
    fail 'The sanitizer runtime is missing. Install the package libclang-rt-19-dev.'
  [[ -d node_modules/react-native ]] || fail 'node_modules is missing. Run npm ci.'
}

configure_build() {
  local build_directory=$1 sanitizers=$2
  cmake -S test/network -B "$build_directory" -G Ninja --log-level=WARNING \
    -DCMAKE_CXX_COMPILER=clang++-19 -DSANITIZERS="$sanitizers" "${@:3}" >/dev/null
}

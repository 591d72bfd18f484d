#!/usr/bin/env bash
# Builds and runs the native tests. Each runs in a network namespace with no route out.
set -euo pipefail
cd "$(dirname "$0")/../.."
source test/network/prerequisites.sh

readonly BUILD_ROOT=build/native
readonly FUZZ_SECONDS=10
# The tests mostly wait for deadlines, so this does not depend on the number of cores.
readonly SHARD_COUNT=3

run_isolated() {
  bash dev/isolate-network.sh "$@"
}

run_engine_tests() {
  local shard_index process_ids=() has_failed=false
  for ((shard_index = 0; shard_index < SHARD_COUNT; shard_index++)); do
    GTEST_TOTAL_SHARDS=$SHARD_COUNT GTEST_SHARD_INDEX=$shard_index \
      run_isolated "$1/engine-tests" --gtest_brief=1 &
    process_ids+=($!)
  done
  for process_id in "${process_ids[@]}"; do
    wait "$process_id" || has_failed=true
  done
  [[ $has_failed == false ]] || fail "$1/engine-tests failed."
}

run_module_tests() {
  # JavaScriptCore is not instrumented, so the sanitizers cannot see its locks or its heap.
  # Its concurrent collector suspends threads with a signal, which deadlocks under TSan.
  Malloc=1 JSC_useConcurrentGC=0 JSC_useJIT=0 \
    LSAN_OPTIONS=suppressions=$PWD/test/network/jsi/leak-suppressions.txt:print_suppressions=0 \
    TSAN_OPTIONS=ignore_noninstrumented_modules=1 \
    run_isolated bash -c 'ip route add unreachable 192.0.2.3 && exec "$@"' bash \
    timeout --verbose --signal=KILL 120 "$1/jsi-host" "$BUILD_ROOT/modules.test.js"
}

run_fuzzer() {
  run_isolated "$BUILD_ROOT/address/$1" -max_total_time=$FUZZ_SECONDS -verbosity=0 \
    -dict=test/network/fuzz/tokens.dict -artifact_prefix="$BUILD_ROOT/$1-" \
    2>"$BUILD_ROOT/$1.log" || fail "$(cat "$BUILD_ROOT/$1.log")"
}

require_build_prerequisites
require_program ip iproute2
require_program ping iputils-ping
run_isolated true || fail 'Unprivileged user and network namespaces are not available.'
[[ -r /dev/net/tun && -w /dev/net/tun ]] || fail '/dev/net/tun is missing or not accessible.'

npx esbuild test/network/jsi/modules.test.ts --bundle --log-level=warning \
  --outfile="$BUILD_ROOT/modules.test.js"

for sanitizers in address,undefined thread; do
  build_directory=$BUILD_ROOT/${sanitizers%,*}
  echo "== Building with -fsanitize=$sanitizers"
  configure_build "$build_directory" "$sanitizers"
  cmake --build "$build_directory" --parallel "${CMAKE_BUILD_PARALLEL_LEVEL:-$(nproc)}" -- --quiet
  echo '== Engine and synthesizer'
  run_engine_tests "$build_directory"
  echo '== TurboModules on JavaScriptCore'
  run_module_tests "$build_directory"
done

echo '== Fuzzing the parsers'
run_fuzzer fuzz-datagram
run_fuzzer fuzz-ping-output

echo '== Preview server'
run_isolated node --import tsx --test --test-reporter=spec dev/engine/*.test.ts

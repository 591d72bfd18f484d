#include <cmath>
#include <cstdint>
#include <cstdlib>

#include "icmp/PingOutput.h"

// NOLINTNEXTLINE(readability-identifier-naming): libFuzzer's entry point.
extern "C" int LLVMFuzzerTestOneInput(const uint8_t* data, size_t size) {
  const auto outcome = pingtone::parsePingOutput({reinterpret_cast<const char*>(data), size});
  if (outcome && (!std::isfinite(outcome->rttMs) || outcome->rttMs < 0 || outcome->bytes < 0)) {
    std::abort();
  }
  return 0;
}

#pragma once

#include <cstddef>
#include <cstdint>
#include <span>
#include <string>
#include <vector>

namespace pingtone {

/** Equals `SAMPLE_RATE_HZ` in src/services/AudioOutput.ts. */
inline constexpr double kSampleRateHz = 48000;
inline constexpr int kFullScale = 32767;

/** Mono 16-bit samples at `kSampleRateHz`. */
using Pcm = std::vector<std::int16_t>;

/** The number of whole samples in `durationMs`, which must not be negative. */
constexpr std::size_t getSampleCount(double durationMs) {
  return static_cast<std::size_t>(durationMs * kSampleRateHz / 1000);
}

/** The largest magnitude in `samples`, or 0 when there are none. */
int getPeak(std::span<const std::int16_t> samples);

/** Padded base64 of the samples in little-endian byte order. */
std::string encodeBase64(std::span<const std::int16_t> samples);

}  // namespace pingtone

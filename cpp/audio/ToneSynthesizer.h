#pragma once

#include <string>
#include <string_view>

#include "audio/OverlapLimiter.h"

namespace pingtone {

/**
 * Renders the sonar's tones for one audio output. Not thread-safe.
 *
 * Both methods return base64 of mono 16-bit little-endian PCM at 48 kHz, or an
 * empty string for a tone that is silent or dropped to prevent clipping.
 * `volume` is from 0 to 1, and `timeMs` is the caller's monotonic time. An
 * out-of-range argument throws `std::invalid_argument`.
 */
class ToneSynthesizer {
 public:
  /**
   * `voice` is sine, triangle, square or pluck. `frequencyHz` is from 200 to
   * 4000, and `durationMs` from 20 to 200.
   */
  std::string renderTone(std::string_view voice, double frequencyHz, double durationMs,
                         double volume, double timeMs);

  /** A 200 ms tone that falls from 80 Hz. */
  std::string renderLossTone(double volume, double timeMs);

 private:
  OverlapLimiter limiter_;
};

}  // namespace pingtone

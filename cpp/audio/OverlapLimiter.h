#pragma once

#include <cstddef>
#include <vector>

#include "audio/Pcm.h"

namespace pingtone {

/**
 * Keeps the sum of overlapping tones within full scale, so that an output can
 * add them without a limiter of its own.
 */
class OverlapLimiter {
 public:
  static constexpr std::size_t kMaxOverlapCount = 4;
  /** The output delays of any two tones may differ by this much. */
  static constexpr double kLatencyMarginMs = 100;

  /**
   * Returns `samples`, attenuated to the headroom that earlier tones leave at
   * monotonic time `timeMs`. Returns no samples when the tone is dropped.
   */
  Pcm limitTone(Pcm samples, double timeMs);

 private:
  struct ActiveTone {
    Pcm samples;
    double startTimeMs;
  };

  std::vector<ActiveTone> activeTones_;
};

}  // namespace pingtone

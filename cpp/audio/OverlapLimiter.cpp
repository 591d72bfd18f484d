#include "audio/OverlapLimiter.h"

#include <algorithm>

namespace pingtone {
namespace {

/** A tone that needs more attenuation would be masked by the earlier ones. */
constexpr double kMinGain = 0.2;

/** The samples that may still play `elapsedMs` after their tone was limited. */
std::span<const std::int16_t> getRemainingSamples(const Pcm& samples, double elapsedMs) {
  const double durationMs = static_cast<double>(samples.size()) * 1000 / kSampleRateHz;
  const double playedMs = std::max(elapsedMs - OverlapLimiter::kLatencyMarginMs, 0.0);
  // A negative `elapsedMs` means that the caller restarted, with a new clock.
  if (elapsedMs < 0 || playedMs >= durationMs) {
    return {};
  }
  return std::span(samples).subspan(getSampleCount(playedMs));
}

}  // namespace

Pcm OverlapLimiter::limitTone(Pcm samples, double timeMs) {
  std::erase_if(activeTones_, [timeMs](const ActiveTone& tone) {
    return getRemainingSamples(tone.samples, timeMs - tone.startTimeMs).empty();
  });
  int headroom = kFullScale;
  for (const ActiveTone& tone : activeTones_) {
    headroom -= getPeak(getRemainingSamples(tone.samples, timeMs - tone.startTimeMs));
  }

  const int peak = getPeak(samples);
  if (peak == 0 || headroom < peak * kMinGain || activeTones_.size() == kMaxOverlapCount) {
    return {};
  }
  if (peak > headroom) {
    for (std::int16_t& sample : samples) {
      sample = static_cast<std::int16_t>(sample * headroom / peak);
    }
  }
  activeTones_.push_back({.samples = samples, .startTimeMs = timeMs});
  return samples;
}

}  // namespace pingtone

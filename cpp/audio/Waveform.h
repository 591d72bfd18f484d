#pragma once

#include "audio/Pcm.h"
#include "audio/Timbre.h"

namespace pingtone {

/** The frequency changes exponentially from its start to its end value. */
struct Tone {
  Timbre timbre;
  double startFrequencyHz;
  double endFrequencyHz;
  double durationMs;
};

/**
 * Renders `tone` with an envelope that starts and ends at zero. At `gain` 1
 * every timbre has the same RMS level, unless its peak would near full scale.
 */
Pcm renderWaveform(const Tone& tone, double gain);

}  // namespace pingtone

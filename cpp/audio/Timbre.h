#pragma once

#include <cstddef>
#include <string_view>
#include <vector>

namespace pingtone {

/** A sinusoid at `harmonicNumber` times the fundamental frequency. */
struct Overtone {
  std::size_t harmonicNumber;
  /** Relative to the fundamental. */
  double amplitude;
  /** In periods of this overtone; not negative. */
  double phase;
};

/** Decay rates are in nepers per tone duration: 1 ends at 1/e of the start. */
struct Timbre {
  std::vector<Overtone> overtones;
  double decayRate;
  /** Applies to the overtones in addition to `decayRate`. */
  double overtoneDecayRate;
};

/**
 * The band-limited timbre of `voice` at `frequencyHz`. Throws
 * `std::invalid_argument` unless `voice` is sine, triangle, square or pluck.
 */
Timbre createVoiceTimbre(std::string_view voice, double frequencyHz);

Timbre createLossTimbre(double frequencyHz);

}  // namespace pingtone

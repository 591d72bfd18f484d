#include "audio/Timbre.h"

#include <cmath>
#include <stdexcept>
#include <string>

namespace pingtone {
namespace {

constexpr std::size_t kMaxHarmonicNumber = 15;
constexpr double kMaxOvertoneHz = 12000;
/** Above this, the harmonics of a tone that repeats for minutes sound harsh. */
constexpr double kVoiceCutoffHz = 5000;
constexpr double kVoiceDecayRate = 2;

struct HarmonicSeries {
  /** 1 selects every harmonic, and 2 the odd ones. */
  std::size_t step;
  /** Harmonic n has amplitude 1 / n^exponent before the low-pass filter. */
  double exponent;
  /** Harmonic n is shifted by `dispersion` * (n^2 - 1) periods. */
  double dispersion = 0;
  /** The corner of a second-order Butterworth low-pass response. */
  double cutoffHz = kVoiceCutoffHz;
};

std::vector<Overtone> createOvertones(const HarmonicSeries& series, double frequencyHz) {
  std::vector<Overtone> overtones;
  for (std::size_t harmonicNumber = 1 + series.step; harmonicNumber <= kMaxHarmonicNumber;
       harmonicNumber += series.step) {
    const auto ratio = static_cast<double>(harmonicNumber);
    const double overtoneHz = ratio * frequencyHz;
    if (overtoneHz > kMaxOvertoneHz) {
      break;
    }
    const double filterGain = 1 / std::sqrt(1 + std::pow(overtoneHz / series.cutoffHz, 4));
    overtones.push_back({
        .harmonicNumber = harmonicNumber,
        .amplitude = filterGain / std::pow(ratio, series.exponent),
        .phase = series.dispersion * ((ratio * ratio) - 1),
    });
  }
  return overtones;
}

}  // namespace

Timbre createVoiceTimbre(std::string_view voice, double frequencyHz) {
  if (voice == "sine") {
    return {.overtones = {}, .decayRate = kVoiceDecayRate, .overtoneDecayRate = 0};
  }
  if (voice == "triangle") {
    return {
        .overtones = createOvertones({.step = 2, .exponent = 2}, frequencyHz),
        .decayRate = kVoiceDecayRate,
        .overtoneDecayRate = 0,
    };
  }
  if (voice == "square") {
    return {
        .overtones = createOvertones({.step = 2, .exponent = 1}, frequencyHz),
        .decayRate = kVoiceDecayRate,
        .overtoneDecayRate = 0,
    };
  }
  if (voice == "pluck") {
    // As on a string, the overtones decay faster than the fundamental.
    return {
        .overtones = createOvertones({.step = 1, .exponent = 1}, frequencyHz),
        .decayRate = 3,
        .overtoneDecayRate = 5,
    };
  }
  throw std::invalid_argument("voice must be sine, triangle, square or pluck, received \"" +
                              std::string(voice) + "\"");
}

Timbre createLossTimbre(double frequencyHz) {
  // Phone speakers reproduce little below 300 Hz, so the overtones carry the
  // pitch. The dispersion lowers the peak that they would reach in phase.
  return {
      .overtones = createOvertones(
          {.step = 1, .exponent = 0.4, .dispersion = 0.05, .cutoffHz = 600}, frequencyHz),
      .decayRate = 3,
      .overtoneDecayRate = 1,
  };
}

}  // namespace pingtone

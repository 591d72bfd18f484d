#include "audio/Waveform.h"

#include <algorithm>
#include <cmath>
#include <numbers>

namespace pingtone {
namespace {

constexpr std::size_t kTableSize = 1024;
constexpr double kAttackMs = 4;
constexpr double kReleaseFraction = 0.35;
constexpr double kRmsLevel = 0.2;
/** Leaves headroom for the end of the previous tone. */
constexpr double kMaxPeakLevel = 0.88;

/** One period in `kTableSize` samples. */
using Wavetable = std::vector<double>;

const Wavetable& getSineTable() {
  static const Wavetable sineTable = [] {
    Wavetable table(kTableSize);
    for (std::size_t index = 0; index < kTableSize; ++index) {
      table[index] = std::sin(2 * std::numbers::pi * static_cast<double>(index) / kTableSize);
    }
    return table;
  }();
  return sineTable;
}

Wavetable createOvertoneTable(const std::vector<Overtone>& overtones) {
  const Wavetable& sineTable = getSineTable();
  Wavetable table(kTableSize);
  for (const Overtone& overtone : overtones) {
    const auto offset = static_cast<std::size_t>(overtone.phase * kTableSize);
    for (std::size_t index = 0; index < kTableSize; ++index) {
      table[index] +=
          overtone.amplitude * sineTable[((index * overtone.harmonicNumber) + offset) % kTableSize];
    }
  }
  return table;
}

/** Interpolates linearly. `phase` is in periods. */
double readTable(const Wavetable& table, double phase) {
  const double position = phase * kTableSize;
  const auto index = static_cast<std::size_t>(position);
  const double current = table[index % kTableSize];
  const double next = table[(index + 1) % kTableSize];
  return current + ((next - current) * (position - static_cast<double>(index)));
}

std::vector<double> renderOscillator(const Tone& tone) {
  std::vector<double> samples(getSampleCount(tone.durationMs));
  const auto sampleCount = static_cast<double>(samples.size());
  const Wavetable& sineTable = getSineTable();
  const Wavetable overtoneTable = createOvertoneTable(tone.timbre.overtones);
  const double decayFactor = std::exp(-tone.timbre.decayRate / sampleCount);
  const double overtoneDecayFactor = std::exp(-tone.timbre.overtoneDecayRate / sampleCount);
  const double sweepFactor = std::pow(tone.endFrequencyHz / tone.startFrequencyHz, 1 / sampleCount);

  double phase = 0;
  double phaseIncrement = tone.startFrequencyHz / kSampleRateHz;
  double level = 1;
  double overtoneLevel = 1;
  for (double& sample : samples) {
    sample =
        level * (readTable(sineTable, phase) + (overtoneLevel * readTable(overtoneTable, phase)));
    phase += phaseIncrement;
    phaseIncrement *= sweepFactor;
    level *= decayFactor;
    overtoneLevel *= overtoneDecayFactor;
  }
  return samples;
}

/** Smoothstep: its slope is zero at both ends, so a fade causes no click. */
double getFadeGain(std::size_t index, std::size_t fadeLength) {
  const double progress = static_cast<double>(index) / static_cast<double>(fadeLength);
  return progress * progress * (3 - (2 * progress));
}

void applyFades(std::vector<double>& samples, double durationMs) {
  const std::size_t attackLength = getSampleCount(kAttackMs);
  for (std::size_t index = 0; index < attackLength; ++index) {
    samples[index] *= getFadeGain(index, attackLength);
  }
  const std::size_t releaseLength = getSampleCount(durationMs * kReleaseFraction);
  for (std::size_t index = 0; index < releaseLength; ++index) {
    samples[samples.size() - 1 - index] *= getFadeGain(index, releaseLength);
  }
}

double getNormalizationGain(const std::vector<double>& samples) {
  double energy = 0;
  double peak = 0;
  for (const double sample : samples) {
    energy += sample * sample;
    peak = std::max(peak, std::abs(sample));
  }
  const double rms = std::sqrt(energy / static_cast<double>(samples.size()));
  return std::min(kRmsLevel / rms, kMaxPeakLevel / peak);
}

}  // namespace

Pcm renderWaveform(const Tone& tone, double gain) {
  std::vector<double> samples = renderOscillator(tone);
  applyFades(samples, tone.durationMs);
  const double scale = getNormalizationGain(samples) * gain * kFullScale;
  Pcm pcm(samples.size());
  for (std::size_t index = 0; index < samples.size(); ++index) {
    pcm[index] = static_cast<std::int16_t>(samples[index] * scale);
  }
  return pcm;
}

}  // namespace pingtone

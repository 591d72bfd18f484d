#pragma once

#include <cmath>
#include <complex>
#include <numbers>
#include <span>
#include <string_view>
#include <vector>

#include "audio/Pcm.h"

namespace pingtone::test {

/** Samples relative to full scale. */
using Signal = std::vector<double>;

inline Signal decodeSignal(std::string_view base64) {
  constexpr std::string_view kAlphabet =
      "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/";
  std::vector<unsigned> bytes;
  unsigned bits = 0;
  unsigned bitCount = 0;
  for (const char character : base64.substr(0, base64.find('='))) {
    bits = (bits << 6U) | static_cast<unsigned>(kAlphabet.find(character));
    bitCount += 6;
    if (bitCount >= 8) {
      bitCount -= 8;
      bytes.push_back((bits >> bitCount) & 255U);
    }
  }
  Signal signal;
  for (std::size_t index = 0; index + 1 < bytes.size(); index += 2) {
    const auto sample = static_cast<std::int16_t>(bytes[index] | (bytes[index + 1] << 8U));
    signal.push_back(static_cast<double>(sample) / kFullScale);
  }
  return signal;
}

inline std::span<const double> sliceSignal(const Signal& signal, double startMs, double endMs) {
  return std::span(signal).subspan(getSampleCount(startMs), getSampleCount(endMs - startMs));
}

inline double toDecibels(double amplitudeRatio) {
  return 20 * std::log10(amplitudeRatio);
}

inline double measurePeak(std::span<const double> signal) {
  double peak = 0;
  for (const double sample : signal) {
    peak = std::fmax(peak, std::abs(sample));
  }
  return peak;
}

inline double measureRms(std::span<const double> signal) {
  double energy = 0;
  for (const double sample : signal) {
    energy += sample * sample;
  }
  return std::sqrt(energy / static_cast<double>(signal.size()));
}

/** One bin of the Fourier transform, scaled to the amplitude of a sinusoid. */
inline double measureAmplitude(std::span<const double> signal, double frequencyHz) {
  const auto rotation = std::polar(1.0, -2 * std::numbers::pi * frequencyHz / kSampleRateHz);
  std::complex<double> sum;
  for (const double sample : signal) {
    sum = (sum * rotation) + sample;
  }
  return 2 * std::abs(sum) / static_cast<double>(signal.size());
}

/** The RMS level of the components from `minHz` to `maxHz`. */
inline double measureBandRms(std::span<const double> signal, double minHz, double maxHz) {
  const double binWidthHz = kSampleRateHz / static_cast<double>(signal.size());
  double power = 0;
  for (int bin = 0; minHz + (bin * binWidthHz) < maxHz; ++bin) {
    power += std::pow(measureAmplitude(signal, minHz + (bin * binWidthHz)), 2) / 2;
  }
  return std::sqrt(power);
}

/** The fundamental from `minHz` to `maxHz`, by normalized autocorrelation. */
inline double measureFundamentalHz(std::span<const double> signal, double minHz, double maxHz) {
  const auto minLag = static_cast<std::size_t>(kSampleRateHz / maxHz);
  const auto maxLag = static_cast<std::size_t>(kSampleRateHz / minHz);
  const auto window = signal.first(signal.size() - maxLag);
  std::size_t bestLag = minLag;
  double bestCorrelation = 0;
  for (std::size_t lag = minLag; lag <= maxLag; ++lag) {
    const auto shifted = signal.subspan(lag, window.size());
    double product = 0;
    for (std::size_t index = 0; index < window.size(); ++index) {
      product += window[index] * shifted[index];
    }
    const double correlation = product / measureRms(shifted);
    if (correlation > bestCorrelation) {
      bestCorrelation = correlation;
      bestLag = lag;
    }
  }
  return kSampleRateHz / static_cast<double>(bestLag);
}

/** The strongest component from 300 to 4,000 Hz, to within 2 Hz. */
inline double measureDominantFrequencyHz(std::span<const double> signal) {
  int dominantHz = 0;
  double maxAmplitude = 0;
  for (int frequencyHz = 300; frequencyHz <= 4000; frequencyHz += 4) {
    const double amplitude = measureAmplitude(signal, frequencyHz);
    if (amplitude > maxAmplitude) {
      maxAmplitude = amplitude;
      dominantHz = frequencyHz;
    }
  }
  return dominantHz;
}

}  // namespace pingtone::test

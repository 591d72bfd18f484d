#include "audio/ToneSynthesizer.h"

#include <cmath>
#include <sstream>
#include <stdexcept>

#include "audio/Waveform.h"

namespace pingtone {
namespace {

constexpr double kLossStartFrequencyHz = 80;
constexpr double kLossEndFrequencyHz = 48;
constexpr double kLossDurationMs = 200;

void checkRange(std::string_view name, double value, double min, double max) {
  if (std::isnan(value) || value < min || value > max) {
    std::ostringstream message;
    message.precision(15);
    message << name << " must be from " << min << " to " << max << ", received " << value;
    throw std::invalid_argument(message.str());
  }
}

void checkTime(double timeMs) {
  if (!std::isfinite(timeMs)) {
    throw std::invalid_argument("timeMs must be finite, received " + std::to_string(timeMs));
  }
}

/** Half the volume is 10 dB less, which is perceived as half as loud. */
double getVolumeGain(double volume) {
  return std::pow(volume, 5.0 / 3);
}

}  // namespace

std::string ToneSynthesizer::renderTone(std::string_view voice, double frequencyHz,
                                        double durationMs, double volume, double timeMs) {
  checkRange("frequencyHz", frequencyHz, 200, 4000);
  checkRange("durationMs", durationMs, 20, 200);
  checkRange("volume", volume, 0, 1);
  checkTime(timeMs);
  const Tone tone{
      .timbre = createVoiceTimbre(voice, frequencyHz),
      .startFrequencyHz = frequencyHz,
      .endFrequencyHz = frequencyHz,
      .durationMs = durationMs,
  };
  return encodeBase64(limiter_.limitTone(renderWaveform(tone, getVolumeGain(volume)), timeMs));
}

std::string ToneSynthesizer::renderLossTone(double volume, double timeMs) {
  checkRange("volume", volume, 0, 1);
  checkTime(timeMs);
  const Tone tone{
      .timbre = createLossTimbre(kLossStartFrequencyHz),
      .startFrequencyHz = kLossStartFrequencyHz,
      .endFrequencyHz = kLossEndFrequencyHz,
      .durationMs = kLossDurationMs,
  };
  return encodeBase64(limiter_.limitTone(renderWaveform(tone, getVolumeGain(volume)), timeMs));
}

}  // namespace pingtone

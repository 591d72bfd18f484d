#include "module/ToneSynthesizerModule.h"

#include <utility>

namespace pingtone {

ToneSynthesizerModule::ToneSynthesizerModule(
    std::shared_ptr<facebook::react::CallInvoker> jsInvoker)
    : NativeToneSynthesizerCxxSpec(std::move(jsInvoker)) {}

std::string ToneSynthesizerModule::renderTone(facebook::jsi::Runtime& /*runtime*/,
                                              const std::string& voice, double frequencyHz,
                                              double durationMs, double volume, double timeMs) {
  return synthesizer_.renderTone(voice, frequencyHz, durationMs, volume, timeMs);
}

std::string ToneSynthesizerModule::renderLossTone(facebook::jsi::Runtime& /*runtime*/,
                                                  double volume, double timeMs) {
  return synthesizer_.renderLossTone(volume, timeMs);
}

}  // namespace pingtone

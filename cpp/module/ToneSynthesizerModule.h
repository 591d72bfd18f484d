#pragma once

#include <PingtoneSpecsJSI.h>

#include <memory>
#include <string>

#include "audio/ToneSynthesizer.h"

namespace pingtone {

/**
 * Implements src/specs/NativeToneSynthesizer.ts. Every call runs on the
 * JavaScript thread, and the runtime converts an exception into an `Error`.
 */
class ToneSynthesizerModule
    : public facebook::react::NativeToneSynthesizerCxxSpec<ToneSynthesizerModule> {
 public:
  explicit ToneSynthesizerModule(std::shared_ptr<facebook::react::CallInvoker> jsInvoker);

  std::string renderTone(facebook::jsi::Runtime& runtime, const std::string& voice,
                         double frequencyHz, double durationMs, double volume, double timeMs);
  std::string renderLossTone(facebook::jsi::Runtime& runtime, double volume, double timeMs);

 private:
  ToneSynthesizer synthesizer_;
};

}  // namespace pingtone

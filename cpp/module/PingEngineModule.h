#pragma once

#include <PingtoneSpecsJSI.h>

#include <memory>
#include <optional>
#include <string>

#include "icmp/Engine.h"

namespace pingtone {

using NativeProbeOutcome =
    facebook::react::NativePingEngineNativeProbeOutcome<std::string, double, double, std::string>;

}  // namespace pingtone

namespace facebook::react {

template <>
struct Bridging<pingtone::NativeProbeOutcome>
    : NativePingEngineNativeProbeOutcomeBridging<pingtone::NativeProbeOutcome> {};

}  // namespace facebook::react

namespace pingtone {

/**
 * Implements src/specs/NativePingEngine.ts. Every call runs on the JavaScript thread, and the
 * runtime converts an exception into an `Error`.
 */
class PingEngineModule : public facebook::react::NativePingEngineCxxSpec<PingEngineModule> {
 public:
  using Runtime = facebook::jsi::Runtime;
  template <typename Value>
  using Promise = facebook::react::AsyncPromise<Value>;

  explicit PingEngineModule(std::shared_ptr<facebook::react::CallInvoker> jsInvoker);

  Promise<std::optional<std::string>> resolveHost(Runtime& runtime, std::string host);
  Promise<bool> openSession(Runtime& runtime, const std::string& ip);
  Promise<NativeProbeOutcome> sendProbe(Runtime& runtime, const std::string& ip, double seq,
                                        double packetBytes, double timeoutMs);
  void handleNetworkChange(Runtime& runtime);
  void closeSession(Runtime& runtime);

  double getMonotonicTimeMs(Runtime& runtime);
  Promise<bool> waitUntil(Runtime& runtime, double waitId, double deadlineMs);
  void cancelWait(Runtime& runtime, double waitId);

 private:
  Engine engine_;
};

}  // namespace pingtone

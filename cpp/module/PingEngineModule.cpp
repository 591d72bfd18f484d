#include "module/PingEngineModule.h"

#include <utility>

namespace pingtone {
namespace {

using facebook::react::AsyncPromise;
using facebook::react::CallInvoker;

/**
 * A callback that resolves `promise` from any thread. The promise owns JSI objects, so it is
 * resolved and released on the JavaScript thread, whichever thread drops the callback last.
 */
template <typename Value>
auto createResolver(const AsyncPromise<Value>& promise, std::shared_ptr<CallInvoker> jsInvoker) {
  auto holder = std::make_shared<std::optional<AsyncPromise<Value>>>(promise);
  return [holder = std::move(holder), jsInvoker = std::move(jsInvoker)](Value value) {
    jsInvoker->invokeAsync([holder, value = std::move(value)](facebook::jsi::Runtime&) {
      if (auto pendingPromise = std::exchange(*holder, std::nullopt)) {
        pendingPromise->resolve(value);
      }
    });
  };
}

NativeProbeOutcome toNativeOutcome(const ProbeOutcome& outcome) {
  return {.status = getStatusName(outcome.status),
          .rttMs = outcome.rttMs,
          .bytes = static_cast<double>(outcome.bytes),
          .reason = getReasonName(outcome.reason)};
}

}  // namespace

PingEngineModule::PingEngineModule(std::shared_ptr<CallInvoker> jsInvoker)
    : NativePingEngineCxxSpec(std::move(jsInvoker)) {}

AsyncPromise<std::optional<std::string>> PingEngineModule::resolveHost(Runtime& runtime,
                                                                       std::string host) {
  Promise<std::optional<std::string>> promise(runtime, jsInvoker_);
  engine_.resolveHost(std::move(host), createResolver(promise, jsInvoker_));
  return promise;
}

AsyncPromise<bool> PingEngineModule::openSession(Runtime& runtime, const std::string& ip) {
  Promise<bool> promise(runtime, jsInvoker_);
  engine_.openSession(ip, createResolver(promise, jsInvoker_));
  return promise;
}

AsyncPromise<NativeProbeOutcome> PingEngineModule::sendProbe(Runtime& runtime,
                                                             const std::string& ip, double seq,
                                                             double packetBytes, double timeoutMs) {
  Promise<NativeProbeOutcome> promise(runtime, jsInvoker_);
  engine_.sendProbe(ip, seq, packetBytes, timeoutMs,
                    [resolve = createResolver(promise, jsInvoker_)](const ProbeOutcome& outcome) {
                      resolve(toNativeOutcome(outcome));
                    });
  return promise;
}

void PingEngineModule::handleNetworkChange(Runtime& /*runtime*/) {
  engine_.handleNetworkChange();
}

void PingEngineModule::closeSession(Runtime& /*runtime*/) {
  engine_.closeSession();
}

double PingEngineModule::getMonotonicTimeMs(Runtime& /*runtime*/) {
  return toMilliseconds(getMonotonicTime());
}

AsyncPromise<bool> PingEngineModule::waitUntil(Runtime& runtime, double waitId, double deadlineMs) {
  Promise<bool> promise(runtime, jsInvoker_);
  engine_.waitUntil(waitId, deadlineMs, createResolver(promise, jsInvoker_));
  return promise;
}

void PingEngineModule::cancelWait(Runtime& /*runtime*/, double waitId) {
  engine_.cancelWait(waitId);
}

}  // namespace pingtone

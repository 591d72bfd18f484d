#pragma once

#include <functional>
#include <map>
#include <memory>
#include <mutex>
#include <optional>
#include <string>

#include "icmp/EventLoop.h"
#include "icmp/HostResolver.h"
#include "icmp/Platform.h"
#include "icmp/ProbeSession.h"

namespace pingtone {

struct EngineOptions {
  LookupFunction lookUp = lookUpAddress;
  bool derivesNat64Address = platform::needsNat64Derivation();
};

/**
 * ICMP echo for one session at a time, and timers; see `PingProbe.ts` and `Clock.ts` for the
 * contract. Any thread may call it, and calls take effect in order. Callbacks run on the engine's
 * thread and must not throw. Numbers are doubles because they come from JavaScript unchecked: an
 * argument out of range throws `std::invalid_argument`.
 */
class Engine {
 public:
  explicit Engine(EngineOptions options = {});
  /** Discards the pending probes. Unfinished lookups and waits get no callback. */
  ~Engine();

  void resolveHost(std::string host, std::function<void(std::optional<std::string>)> onResult);
  /** Closes the previous session first. */
  void openSession(const std::string& ip, std::function<void(bool isPermitted)> onResult);
  void sendProbe(const std::string& ip, double seq, double packetBytes, double timeoutMs,
                 ProbeCallback onOutcome);
  void handleNetworkChange();
  void closeSession();

  /** `deadlineMs` is on the clock of `getMonotonicTime`. Cancels a wait with the same `waitId`. */
  void waitUntil(double waitId, double deadlineMs, std::function<void(bool isDue)> onResult);
  void cancelWait(double waitId);

 private:
  struct Wait {
    EventLoop::TimerHandle timer;
    std::function<void(bool isDue)> onResult;
  };

  void startSession(const IpAddress& address, const std::function<void(bool)>& onResult);
  void deriveDestination(Task onDerived);
  void completeWait(int64_t waitId, bool isDue);

  EngineOptions options_;

  // The session as callers see it, ahead of the event loop.
  std::mutex callMutex_;
  std::optional<std::string> sessionIp_;

  // Accessed on the event loop only.
  HostResolver resolver_;
  IpAddress sessionAddress_;
  std::unique_ptr<ProbeSession> session_;
  uint64_t latestDerivationId_ = 0;
  std::map<int64_t, Wait> waits_;

  // Declared last, so that its thread ends before the other members are destroyed.
  EventLoop loop_;
};

}  // namespace pingtone

#pragma once

#include <gtest/gtest.h>

#include <memory>
#include <string>

#include "icmp/Engine.h"
#include "support/AsyncResult.h"
#include "support/OutcomePrinter.h"
#include "support/TunResponder.h"

namespace pingtone::test {

/** The best transport that the system permits the engine. */
enum class Permission : uint8_t { datagramSocket, rawSocket, pingProcess, none };

/** For a probe that is expected to complete before its deadline. */
inline constexpr int kLongTimeoutMs = 10000;
inline constexpr ProbeOutcome kTimeout{.status = ProbeStatus::timeout};
inline constexpr ProbeOutcome kDiscarded{.status = ProbeStatus::discarded};

/** An engine and a responder in a network namespace of their own. */
class EngineFixture : public testing::Test {
 protected:
  EngineFixture();

  void startEngine(Permission permission, EngineOptions options = {});
  bool openSession(const std::string& ip);
  AsyncResult<ProbeOutcome> sendProbe(double seq, int timeoutMs = kLongTimeoutMs,
                                      int packetBytes = 56);
  /** Sends a probe that the responder answers at once. */
  ProbeOutcome exchangeProbe(double seq, int packetBytes = 56);
  std::optional<std::string> resolveHost(const std::string& host);
  /** Returns once the engine has run every earlier call. */
  void flushEngine();

  std::unique_ptr<TunResponder> responder_;
  std::unique_ptr<Engine> engine_;
  std::string sessionIp_;
};

size_t countDescriptors();
size_t countThreads();
bool hasChildProcess();
/** Linux starts to timestamp arrivals shortly after the first socket has asked for it. */
bool isKernelTimestampingActive();

}  // namespace pingtone::test

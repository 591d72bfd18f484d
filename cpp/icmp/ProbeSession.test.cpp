// The failures that a Linux kernel cannot produce on demand. test/network covers the others.
#include "icmp/ProbeSession.h"

#include <gtest/gtest.h>

#include <cerrno>

#include "support/AsyncResult.h"
#include "support/IpPackets.h"
#include "support/OutcomePrinter.h"

namespace pingtone::test {
namespace {

struct TransportState {
  int sendError = 0;
  bool isDefunct = false;
  int sentCount = 0;
};

class FakeTransport final : public Transport {
 public:
  explicit FakeTransport(TransportState& state) : state_(state) {}

  int sendRequest(const EchoRequest& /*request*/) override {
    state_.sentCount += state_.sendError == 0 ? 1 : 0;
    return state_.sendError;
  }
  std::vector<EchoResponse> readResponses() override { return {}; }
  void releaseRequest(uint16_t /*wireSeq*/) override {}
  [[nodiscard]] bool isDefunct() const override { return state_.isDefunct; }

 private:
  TransportState& state_;
};

class ProbeSessionTest : public testing::Test {
 protected:
  ProbeSessionTest() {
    runOnLoop([this] {
      session_ = std::make_unique<ProbeSession>(
          parseAddress("192.0.2.2"), loop_, [this](const IpAddress&, const Task&) {
            return std::make_unique<FakeTransport>(transports_.at(openCount_++));
          });
    });
  }

  ~ProbeSessionTest() override {
    loop_.postTask([this] { session_.reset(); });
  }

  void runOnLoop(const Task& task) {
    const AsyncResult<bool> isDone;
    loop_.postTask([&task, onDone = isDone.getCallback()] {
      task();
      onDone(true);
    });
    std::ignore = isDone.waitForValue();
  }

  AsyncResult<ProbeOutcome> sendProbe(uint16_t wireSeq, int timeoutMs = 10000) {
    AsyncResult<ProbeOutcome> outcome;
    runOnLoop([&] {
      session_->sendProbe({.wireSeq = wireSeq, .timeoutMs = timeoutMs}, outcome.getCallback());
    });
    return outcome;
  }

  ProbeOutcome failProbe(int errorNumber) {
    runOnLoop([&] { transports_[0].sendError = errorNumber; });
    return sendProbe(1, 1).waitForValue();
  }

  std::array<TransportState, 2> transports_;
  size_t openCount_ = 0;
  std::unique_ptr<ProbeSession> session_;
  EventLoop loop_{[] {}};
};

TEST_F(ProbeSessionTest, TimesOutAnOfflineSend) {
  for (const int errorNumber : {ENETDOWN, ENETUNREACH, EADDRNOTAVAIL}) {
    EXPECT_EQ(failProbe(errorNumber).status, ProbeStatus::timeout) << errorNumber;
  }
}

TEST_F(ProbeSessionTest, ReportsTheReasonOfAnyOtherSendError) {
  EXPECT_EQ(failProbe(EHOSTUNREACH), ProbeOutcome::createError(ErrorReason::unreachable));
  EXPECT_EQ(failProbe(EMSGSIZE), ProbeOutcome::createError(ErrorReason::tooLarge));
  EXPECT_EQ(failProbe(EPERM), ProbeOutcome::createError(ErrorReason::notPermitted));
  EXPECT_EQ(failProbe(ENOBUFS), ProbeOutcome::createError(ErrorReason::sendFailed));
}

TEST_F(ProbeSessionTest, DiscardsAProbeWhoseTransportIsDefunct) {
  const auto probe = sendProbe(1);
  transports_[0] = {.sendError = EPIPE, .isDefunct = true};
  sendProbe(2);
  EXPECT_EQ(probe.waitForValue().status, ProbeStatus::discarded);
}

TEST_F(ProbeSessionTest, SendsOnANewTransportWhenTheFirstIsDefunct) {
  transports_[0] = {.sendError = EPIPE, .isDefunct = true};
  sendProbe(1);
  EXPECT_EQ(transports_[1].sentCount, 1);
}

TEST_F(ProbeSessionTest, SendsOnANewTransportWhenTheFirstFailsAfterANetworkChange) {
  sendProbe(1);
  transports_[0].sendError = ENETUNREACH;
  runOnLoop([this] { session_->handleNetworkChange(); });
  sendProbe(2);
  EXPECT_EQ(transports_[1].sentCount, 1);
}

TEST_F(ProbeSessionTest, DiscardsAPendingProbeWhoseWireSequenceNumberIsReused) {
  const auto probe = sendProbe(1);
  sendProbe(1);
  EXPECT_EQ(probe.waitForValue().status, ProbeStatus::discarded);
}

}  // namespace
}  // namespace pingtone::test

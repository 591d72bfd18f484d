#include <tuple>

#include "support/EngineFixture.h"
#include "support/NetworkNamespace.h"

namespace pingtone::test {
namespace {

using std::chrono::milliseconds;
using Configuration = std::tuple<Permission, IpVersion>;

class EveryTransport : public EngineFixture, public testing::WithParamInterface<Configuration> {
 protected:
  void SetUp() override {
    startEngine(std::get<Permission>(GetParam()));
    ASSERT_TRUE(openSession(isIpv4() ? kHostIpv4 : kHostIpv6));
  }

  static bool isIpv4() { return std::get<IpVersion>(GetParam()) == IpVersion::v4; }
  static bool isPingProcess() {
    return std::get<Permission>(GetParam()) == Permission::pingProcess;
  }
  /** For a probe that must be sent and then time out. A process needs time to start. */
  static int getShortTimeoutMs() { return isPingProcess() ? 2000 : 200; }

  /** The outcome of a probe whose only response is its reply after `alterReply`. */
  ProbeOutcome exchangeAlteredReply(const std::function<void(IcmpPacket&)>& alterReply) {
    const auto probe = sendProbe(1, getShortTimeoutMs());
    IcmpPacket reply = createReply(responder_->receiveRequest());
    alterReply(reply);
    responder_->sendPacket(reply);
    return probe.waitForValue();
  }

  ProbeOutcome exchangeError(double seq, ErrorReason reason) {
    const auto probe = sendProbe(seq);
    responder_->sendPacket(createError(responder_->receiveRequest(), reason));
    return probe.waitForValue();
  }
};

class SocketTransports : public EveryTransport {};

TEST_P(EveryTransport, ReportsThePayloadPlusTheIcmpHeader) {
  EXPECT_EQ(exchangeProbe(1).bytes, 64);
}

TEST_P(EveryTransport, MeasuresTheDelayOfAReply) {
  const Nanoseconds startTime = getMonotonicTime();
  const auto probe = sendProbe(1);
  const IcmpPacket request = responder_->receiveRequest();
  std::this_thread::sleep_for(milliseconds(50));
  responder_->sendPacket(createReply(request));

  const double rttMs = probe.waitForValue().rttMs;
  EXPECT_GE(rttMs, 50);
  // `ping` rounds to three digits.
  EXPECT_LE(rttMs, 1.01 * toMilliseconds(getMonotonicTime() - startTime));
}

TEST_P(EveryTransport, TimesOutALostProbeNoSoonerThanItsDeadline) {
  const Nanoseconds startTime = getMonotonicTime();
  EXPECT_EQ(sendProbe(1, 200).waitForValue(), kTimeout);
  EXPECT_GE(getMonotonicTime() - startTime, milliseconds(200));
}

TEST_P(EveryTransport, MatchesReorderedReplies) {
  const auto first = sendProbe(1, kLongTimeoutMs, 100);
  const IcmpPacket firstRequest = responder_->receiveRequest();
  EXPECT_EQ(exchangeProbe(2, 200).bytes, 208);
  responder_->sendPacket(createReply(firstRequest));
  EXPECT_EQ(first.waitForValue().bytes, 108);
}

TEST_P(EveryTransport, IgnoresADuplicateReply) {
  const auto first = sendProbe(1);
  const IcmpPacket reply = createReply(responder_->receiveRequest());
  const auto second = sendProbe(2);
  const IcmpPacket secondRequest = responder_->receiveRequest();
  responder_->sendPacket(reply);
  responder_->sendPacket(reply);
  responder_->sendPacket(createError(secondRequest, ErrorReason::ttlExceeded));

  EXPECT_EQ(first.waitForValue().status, ProbeStatus::ok);
  EXPECT_EQ(second.waitForValue(), ProbeOutcome::createError(ErrorReason::ttlExceeded));
}

TEST_P(EveryTransport, IgnoresALateReply) {
  const auto first = sendProbe(1, getShortTimeoutMs());
  const IcmpPacket lateReply = createReply(responder_->receiveRequest());
  ASSERT_EQ(first.waitForValue(), kTimeout);

  const auto second = sendProbe(2);
  const IcmpPacket request = responder_->receiveRequest();
  responder_->sendPacket(lateReply);
  responder_->sendPacket(createError(request, ErrorReason::ttlExceeded));
  EXPECT_EQ(second.waitForValue(), ProbeOutcome::createError(ErrorReason::ttlExceeded));
}

TEST_P(EveryTransport, IgnoresAReplyToThePreviousSession) {
  sendProbe(1);
  const IcmpPacket staleReply = createReply(responder_->receiveRequest());
  ASSERT_TRUE(openSession(sessionIp_));
  EXPECT_EQ(exchangeAlteredReply([&](IcmpPacket& reply) { reply = staleReply; }), kTimeout);
}

TEST_P(EveryTransport, IgnoresAReplyFromAnotherAddress) {
  const IpAddress otherHost = parseAddress(isIpv4() ? "192.0.2.3" : "2001:db8::3");
  EXPECT_EQ(exchangeAlteredReply([&](IcmpPacket& reply) { reply.source = otherHost; }), kTimeout);
}

TEST_P(SocketTransports, IgnoresAReplyWithAnotherIdentifier) {
  EXPECT_EQ(exchangeAlteredReply([](IcmpPacket& reply) { ++reply.identifier; }), kTimeout);
}

TEST_P(SocketTransports, IgnoresAReplyWithAnotherSequenceNumber) {
  EXPECT_EQ(exchangeAlteredReply([](IcmpPacket& reply) { ++reply.wireSeq; }), kTimeout);
}

// iputils 20221126 prints such a reply like any other when it uses a raw IPv4 socket.
TEST_P(SocketTransports, IgnoresAReplyWithAnInvalidChecksum) {
  EXPECT_EQ(exchangeAlteredReply([](IcmpPacket& reply) { reply.hasValidChecksum = false; }),
            kTimeout);
}

TEST_P(EveryTransport, IgnoresAReplyWithAnAlteredPayload) {
  EXPECT_EQ(exchangeAlteredReply([](IcmpPacket& reply) { ++reply.payload.back(); }), kTimeout);
}

TEST_P(EveryTransport, IgnoresATruncatedReply) {
  EXPECT_EQ(exchangeAlteredReply([](IcmpPacket& reply) { reply.payload.resize(20); }), kTimeout);
}

TEST_P(EveryTransport, ReportsTheReasonOfEachIcmpError) {
  std::vector reasons{ErrorReason::unreachable, ErrorReason::ttlExceeded};
  // IPv4 requests permit fragmentation, so Linux keeps this error from a datagram socket.
  if (GetParam() != Configuration(Permission::datagramSocket, IpVersion::v4)) {
    reasons.push_back(ErrorReason::tooLarge);
  }
  int seq = 0;
  for (const ErrorReason reason : reasons) {
    EXPECT_EQ(exchangeError(++seq, reason), ProbeOutcome::createError(reason));
  }
}

TEST_P(SocketTransports, SendsWhileAnEarlierIcmpErrorIsUnread) {
  const auto first = sendProbe(1);
  const IcmpPacket error = createError(responder_->receiveRequest(), ErrorReason::unreachable);
  const AsyncResult<ProbeOutcome> second;
  // Both calls are queued from the engine's thread, so it reads nothing between them.
  engine_->resolveHost("127.0.0.1", [&](const auto& /*ip*/) {
    engine_->resolveHost("127.0.0.1", [&](const auto& /*ip*/) { responder_->sendPacket(error); });
    engine_->sendProbe(sessionIp_, 2, 56, kLongTimeoutMs, second.getCallback());
  });
  responder_->sendPacket(createReply(responder_->receiveRequest()));

  EXPECT_EQ(first.waitForValue(), ProbeOutcome::createError(ErrorReason::unreachable));
  EXPECT_EQ(second.waitForValue().status, ProbeStatus::ok);
}

TEST_P(SocketTransports, ExcludesTheEngineThreadsDelayFromTheRtt) {
  ASSERT_TRUE(waitUntil(isKernelTimestampingActive));
  const Nanoseconds startTime = getMonotonicTime();
  const auto probe = sendProbe(1);
  const IcmpPacket reply = createReply(responder_->receiveRequest());
  const AsyncResult<Nanoseconds> arrivalTime;
  engine_->resolveHost("127.0.0.1", [&](const auto& /*ip*/) {
    responder_->sendPacket(reply);
    arrivalTime.getCallback()(getMonotonicTime());
    std::this_thread::sleep_for(milliseconds(300));
  });

  const double rttMs = probe.waitForValue().rttMs;
  EXPECT_GT(rttMs, 0);
  EXPECT_LE(rttMs, toMilliseconds(arrivalTime.waitForValue() - startTime));
}

TEST_P(EveryTransport, TimesOutWhileTheLinkIsDownAndRecovers) {
  TunResponder::setLinkDown();
  const Nanoseconds startTime = getMonotonicTime();
  EXPECT_EQ(sendProbe(1, 300).waitForValue(), kTimeout);
  EXPECT_GE(getMonotonicTime() - startTime, milliseconds(300));

  TunResponder::setLinkUp();
  EXPECT_EQ(exchangeProbe(2).status, ProbeStatus::ok);
}

TEST_P(EveryTransport, ReportsAnUnreachableRoute) {
  runIp("route add unreachable " + sessionIp_);
  EXPECT_EQ(sendProbe(1).waitForValue(), ProbeOutcome::createError(ErrorReason::unreachable));
}

TEST_P(EveryTransport, ReportsAProhibitedRoute) {
  runIp("route add prohibit " + sessionIp_);
  EXPECT_EQ(sendProbe(1).waitForValue(), ProbeOutcome::createError(ErrorReason::notPermitted));
}

TEST_P(EveryTransport, MeasuresAnEmptyPayload) {
  EXPECT_EQ(exchangeProbe(1, 0).bytes, isPingProcess() ? 24 : 8);
}

TEST_P(EveryTransport, MeasuresTheLargestPayloadInFragments) {
  runIp("link set lo mtu 1280");
  ASSERT_TRUE(openSession(isIpv4() ? "127.0.0.1" : "::1"));
  EXPECT_EQ(sendProbe(1, kLongTimeoutMs, 1472).waitForValue().bytes, 1480);
}

TEST_P(EveryTransport, ContinuesAcrossTheSequenceWrap) {
  for (int seq = 65534; seq <= 65538; ++seq) {
    EXPECT_EQ(exchangeProbe(seq).status, ProbeStatus::ok) << "seq " << seq;
  }
}

TEST_P(EveryTransport, DiscardsPendingProbesOnClose) {
  const auto probe = sendProbe(1);
  engine_->closeSession();
  EXPECT_EQ(probe.waitForValue(), kDiscarded);
}

TEST_P(EveryTransport, ReleasesDescriptorsAndProcessesOnClose) {
  engine_->closeSession();
  flushEngine();
  const size_t descriptorCount = countDescriptors();

  ASSERT_TRUE(openSession(sessionIp_));
  for (int seq = 1; seq <= 5; ++seq) {
    sendProbe(seq);
  }
  engine_->closeSession();
  flushEngine();
  EXPECT_EQ(countDescriptors(), descriptorCount);
  EXPECT_FALSE(hasChildProcess());
}

std::string formatConfiguration(const testing::TestParamInfo<Configuration>& info) {
  const std::array<std::string, 3> names{"Datagram", "Raw", "Ping"};
  const auto [permission, version] = info.param;
  return names.at(static_cast<size_t>(permission)) + (version == IpVersion::v4 ? "Ipv4" : "Ipv6");
}

INSTANTIATE_TEST_SUITE_P(, EveryTransport,
                         testing::Combine(testing::Values(Permission::datagramSocket,
                                                          Permission::rawSocket,
                                                          Permission::pingProcess),
                                          testing::Values(IpVersion::v4, IpVersion::v6)),
                         formatConfiguration);

INSTANTIATE_TEST_SUITE_P(, SocketTransports,
                         testing::Combine(testing::Values(Permission::datagramSocket,
                                                          Permission::rawSocket),
                                          testing::Values(IpVersion::v4, IpVersion::v6)),
                         formatConfiguration);

}  // namespace
}  // namespace pingtone::test

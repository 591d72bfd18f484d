#include <gmock/gmock.h>

#include <atomic>
#include <cmath>
#include <latch>

#include "support/EngineFixture.h"
#include "support/NetworkNamespace.h"

namespace pingtone::test {
namespace {

using testing::StrEq;
using testing::ThrowsMessage;

class Session : public EngineFixture {
 protected:
  void SetUp() override { startEngine(Permission::datagramSocket); }

  std::string getProbeError(double seq, double packetBytes, double timeoutMs) {
    try {
      engine_->sendProbe(kHostIpv4, seq, packetBytes, timeoutMs, [](const ProbeOutcome&) {});
    } catch (const std::invalid_argument& error) {
      return error.what();
    }
    return "";
  }
};

TEST_F(Session, RejectsAnOutOfRangePacketSize) {
  EXPECT_EQ(getProbeError(1, 2000, 500),
            "packetBytes must be an integer from 0 to 1472, received 2000");
}

TEST_F(Session, RejectsAFractionalSequenceNumber) {
  EXPECT_EQ(getProbeError(1.5, 56, 500),
            "seq must be an integer from 1 to 9007199254740991, received 1.5");
}

TEST_F(Session, RejectsANanTimeout) {
  EXPECT_EQ(getProbeError(1, 56, NAN),
            "timeoutMs must be an integer from 1 to 10000, received nan");
}

TEST_F(Session, RejectsAProbeToAnotherAddress) {
  ASSERT_TRUE(openSession("127.0.0.1"));
  EXPECT_EQ(getProbeError(1, 56, 500),
            R"(ip must be the address of the open session, received "192.0.2.2")");
}

TEST_F(Session, RejectsANameAsTheAddress) {
  EXPECT_THAT([&] { openSession("localhost"); },
              ThrowsMessage<std::invalid_argument>(
                  StrEq(R"(ip must be an IPv4 or IPv6 address, received "localhost")")));
}

TEST_F(Session, CompletesFiftyOverlappingProbesOfTheLargestSize) {
  ASSERT_TRUE(openSession(kHostIpv4));
  std::vector<AsyncResult<ProbeOutcome>> probes;
  std::vector<IcmpPacket> requests;
  for (int seq = 1; seq <= 50; ++seq) {
    probes.push_back(sendProbe(seq, kLongTimeoutMs, 1472));
    requests.push_back(responder_->receiveRequest());
  }
  for (const IcmpPacket& request : requests) {
    responder_->sendPacket(createReply(request));
  }
  for (const auto& probe : probes) {
    EXPECT_EQ(probe.waitForValue().bytes, 1480);
  }
}

TEST_F(Session, RunsOverlappingCallsInOrder) {
  engine_->openSession(kHostIpv6, [](bool /*isPermitted*/) {});
  engine_->closeSession();
  engine_->openSession(kHostIpv4, [](bool /*isPermitted*/) {});
  sessionIp_ = kHostIpv4;
  EXPECT_EQ(exchangeProbe(1).status, ProbeStatus::ok);
}

TEST_F(Session, KeepsAPendingProbeAcrossANetworkChange) {
  ASSERT_TRUE(openSession(kHostIpv4));
  const auto probe = sendProbe(1);
  const IcmpPacket request = responder_->receiveRequest();
  engine_->handleNetworkChange();
  ASSERT_EQ(exchangeProbe(2).status, ProbeStatus::ok);
  responder_->sendPacket(createReply(request));
  EXPECT_EQ(probe.waitForValue().status, ProbeStatus::ok);
}

TEST_F(Session, ReachesALinkLocalAddressThroughItsZone) {
  runIp("address add fe80::1/64 nodad dev lo");
  runIp("route replace local fe80::1 dev lo");
  ASSERT_TRUE(openSession("fe80::1%lo"));
  EXPECT_EQ(sendProbe(1).waitForValue().status, ProbeStatus::ok);
}

TEST_F(Session, DiscardsPendingProbesWhenTheEngineIsDestroyed) {
  ASSERT_TRUE(openSession(kHostIpv4));
  const auto probe = sendProbe(1);
  engine_.reset();
  EXPECT_EQ(probe.waitForValue(), kDiscarded);
}

using Permissions = EngineFixture;

TEST_F(Permissions, FailsToOpenWhenNoTransportIsPermitted) {
  startEngine(Permission::none);
  EXPECT_FALSE(openSession(kHostIpv4));
}

/** Lookups block until `releaseLookups`, and then return `kHostIpv6`. */
class SlowResolver : public EngineFixture {
 protected:
  void SetUp() override {
    startEngine(Permission::datagramSocket, {.lookUp =
                                                 [latch = latch_](const std::string& /*host*/) {
                                                   latch->wait();
                                                   return parseAddress(kHostIpv6);
                                                 },
                                             .derivesNat64Address = true});
  }

  void releaseLookups() { latch_->count_down(); }

 private:
  std::shared_ptr<std::latch> latch_ = std::make_shared<std::latch>(1);
};

TEST_F(SlowResolver, ProbesWhileALookupBlocks) {
  const AsyncResult<std::optional<std::string>> ip;
  engine_->resolveHost("slow.test", ip.getCallback());
  ASSERT_TRUE(openSession(kHostIpv6));
  EXPECT_EQ(exchangeProbe(1).status, ProbeStatus::ok);
  releaseLookups();
  EXPECT_EQ(ip.waitForValue(), kHostIpv6);
}

TEST_F(SlowResolver, DestroysTheEngineWhileALookupBlocks) {
  engine_->resolveHost("slow.test", [](const auto& /*ip*/) { ADD_FAILURE(); });
  engine_.reset();
  const size_t threadCount = countThreads();
  releaseLookups();
  EXPECT_TRUE(waitUntil([&] { return countThreads() < threadCount; }));
}

TEST_F(SlowResolver, DerivesNoNat64AddressForAPrivateOne) {
  // A derivation would block until the lookups are released. No probe is sent.
  EXPECT_TRUE(openSession("192.168.1.1"));
  releaseLookups();
}

TEST_F(SlowResolver, IgnoresTheNat64AddressOfAClosedSession) {
  const AsyncResult<bool> isPermitted;
  engine_->openSession(kHostIpv4, isPermitted.getCallback());
  engine_->closeSession();
  ASSERT_TRUE(openSession("2001:db8::7"));
  releaseLookups();
  EXPECT_TRUE(isPermitted.waitForValue());

  sendProbe(1);
  EXPECT_EQ(responder_->receiveRequest().destination.toString(), "2001:db8::7");
}

class Nat64 : public EngineFixture {
 protected:
  void SetUp() override {
    startEngine(Permission::datagramSocket,
                {.lookUp =
                     [isIpv6Only = isIpv6Only_](const std::string& host) {
                       return parseAddress(*isIpv6Only ? "2001:db8::" + host : host);
                     },
                 .derivesNat64Address = true});
    ASSERT_TRUE(openSession(kHostIpv4));
  }

  std::shared_ptr<std::atomic<bool>> isIpv6Only_ = std::make_shared<std::atomic<bool>>(true);
};

TEST_F(Nat64, ProbesAnIpv4SessionAtItsSynthesizedAddress) {
  const auto probe = sendProbe(1);
  const IcmpPacket request = responder_->receiveRequest();
  responder_->sendPacket(createReply(request));
  EXPECT_EQ(request.destination.toString(), "2001:db8::c000:202");
  EXPECT_EQ(probe.waitForValue().status, ProbeStatus::ok);
}

TEST_F(Nat64, DerivesTheAddressAgainAfterANetworkChange) {
  *isIpv6Only_ = false;
  engine_->handleNetworkChange();
  int seq = 0;
  EXPECT_TRUE(waitUntil([&] {
    sendProbe(++seq);
    return responder_->receiveRequest().destination.toString() == kHostIpv4;
  }));
}

using Resolution = Session;

TEST_F(Resolution, ResolvesLocalhost) {
  EXPECT_THAT(resolveHost("localhost"), testing::Optional(testing::AnyOf("127.0.0.1", "::1")));
}

TEST_F(Resolution, ReturnsALiteralInCanonicalForm) {
  EXPECT_EQ(resolveHost("2001:DB8:0::2"), kHostIpv6);
}

TEST_F(Resolution, ReturnsNothingForAnUnknownName) {
  // Without any route, a query fails at once wherever the name server is.
  responder_.reset();
  EXPECT_EQ(resolveHost("pingtone.invalid"), std::nullopt);
}

TEST_F(Resolution, ReturnsNothingForANameWithANulCharacter) {
  EXPECT_EQ(resolveHost(std::string("localhost\0x", 11)), std::nullopt);
}

class Waits : public Session {
 protected:
  AsyncResult<bool> startWait(double waitId, double delayMs) {
    AsyncResult<bool> isDue;
    engine_->waitUntil(waitId, toMilliseconds(getMonotonicTime()) + delayMs, isDue.getCallback());
    return isDue;
  }
};

TEST_F(Waits, EndsNoSoonerThanTheDeadline) {
  const Nanoseconds startTime = getMonotonicTime();
  EXPECT_TRUE(startWait(1, 30).waitForValue());
  EXPECT_GE(getMonotonicTime() - startTime, std::chrono::milliseconds(30));
}

TEST_F(Waits, EndsAnEarlierDeadlineWhileALaterOneIsPending) {
  startWait(1, 3600000);
  flushEngine();
  EXPECT_TRUE(startWait(2, 1).waitForValue());
}

TEST_F(Waits, ReportsCancellation) {
  const auto wait = startWait(1, 3600000);
  engine_->cancelWait(1);
  EXPECT_FALSE(wait.waitForValue());
}

TEST_F(Waits, DoesNotTreatAPastDeadlineAsASuspension) {
  ASSERT_TRUE(openSession(kHostIpv4));
  const auto probe = sendProbe(1);
  const IcmpPacket request = responder_->receiveRequest();
  ASSERT_TRUE(startWait(1, -5000).waitForValue());
  responder_->sendPacket(createReply(request));
  EXPECT_EQ(probe.waitForValue().status, ProbeStatus::ok);
}

TEST_F(Waits, RejectsAnInfiniteDeadline) {
  EXPECT_THAT([&] { startWait(1, INFINITY); },
              ThrowsMessage<std::invalid_argument>(
                  StrEq("deadlineMs must be a number from -1e12 to 1e12, received inf")));
}

}  // namespace
}  // namespace pingtone::test
